import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {PALETTES} from '../../assets/themes';
import {usePremiumGate} from '../hooks/usePremiumGate';
import ListRow from '../kit/ListRow';
import SwatchPicker from '../kit/SwatchPicker';
import {useSettings} from './useSettings';

const ThemeRow = () => {
  const {t} = useTranslation();
  const gateAction = usePremiumGate();
  const [settings, saveSettings] = useSettings();
  const swatches = PALETTES.map(({id, primary}, index) => ({
    color: primary,
    label: t(`settings.themes.${id}`),
    isPremium: index > 0,
  }));

  const saveTheme = theme => saveSettings({theme});
  const selectTheme = index =>
    (swatches[index].isPremium ? gateAction(saveTheme) : saveTheme)(index);

  return (
    <View>
      <ListRow
        accessible
        icon="palette"
        title={t('settings.theme')}
        value={swatches[settings.theme].label}
      />
      <Swatches>
        <SwatchPicker
          label={t('settings.theme')}
          swatches={swatches}
          columnCount={swatches.length}
          selectedIndex={settings.theme}
          onSelect={selectTheme}
        />
      </Swatches>
    </View>
  );
};

const Swatches = styled.View`
  padding: 0 16px 12px;
`;

export default ThemeRow;
