import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {LANGUAGES} from '../../locales/languages';
import {TEXT_SCALES} from '../../redux/settingsSlice';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';
import ChoiceRow from './ChoiceRow';
import ThemeRow from './ThemeRow';
import {useSettings} from './useSettings';

const TEXT_SIZE_NAMES = ['small', 'default', 'large', 'largest'];

const AppearancePanel = () => {
  const {t, i18n} = useTranslation();
  const {navigate} = useNavigation();
  const [settings, saveSettings] = useSettings();

  return (
    <Panel title={t('settings.appearance')}>
      <ThemeRow />
      <ChoiceRow
        icon="dark-mode"
        title={t('settings.darkMode')}
        options={[
          {value: 'system', label: t('settings.system')},
          {value: 'dark', label: t('common.on')},
          {value: 'light', label: t('common.off')},
        ]}
        value={settings.dark}
        onChange={dark => saveSettings({dark})}
      />
      <ChoiceRow
        icon="text-fields"
        title={t('settings.textSize')}
        options={TEXT_SCALES.map((value, index) => ({
          value,
          label: t(`settings.textSizes.${TEXT_SIZE_NAMES[index]}`),
        }))}
        value={settings.textScale}
        onChange={textScale => saveSettings({textScale})}
      />
      <ListRow
        icon="translate"
        title={t('settings.language')}
        value={LANGUAGES.find(({tag}) => tag === i18n.language).name}
        onPress={() => navigate('Language')}
      />
    </Panel>
  );
};

export default AppearancePanel;
