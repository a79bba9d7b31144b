import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {ThemeProvider} from 'styled-components/native';

import {createTheme} from '../../assets/themes';
import {selectSettings} from '../../redux/settingsSlice';
import {createFormatters} from '../../utils/format';
import {FormatContext} from '../hooks/useFormat';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from '../hooks/useReducedMotion';
import {useServices} from '../hooks/useServices';

/** Provides the theme, the formatters and the reduce-motion setting. */
const PreferencesProvider = ({children}) => {
  const {t, i18n} = useTranslation();
  const services = useServices();
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReducedMotion();
  const paletteIndex = useSelector(state => selectSettings(state).theme);
  const scheme = useSelector(state => state.settings.dark);
  const textScale = useSelector(state => state.settings.textScale);
  const isDark = (scheme === 'system' ? systemScheme : scheme) === 'dark';
  const {language} = i18n;
  const isRightToLeft = i18n.dir(language) === 'rtl';

  const theme = useMemo(
    () => createTheme({paletteIndex, isDark, textScale, isRightToLeft}),
    [paletteIndex, isDark, textScale, isRightToLeft],
  );
  const formatters = useMemo(
    () => createFormatters({t, language}, services),
    [t, language, services],
  );

  return (
    <ThemeProvider theme={theme}>
      <FormatContext value={formatters}>
        <ReducedMotionContext value={isMotionReduced}>
          {children}
        </ReducedMotionContext>
      </FormatContext>
    </ThemeProvider>
  );
};

export default PreferencesProvider;
