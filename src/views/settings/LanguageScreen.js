import {useTranslation} from 'react-i18next';

import {LANGUAGES} from '../../locales/languages';
import OptionRow from '../kit/OptionRow';
import Panel from '../kit/Panel';
import ScreenLayout from '../kit/ScreenLayout';
import {useSettings} from './useSettings';

const LanguageScreen = () => {
  const {t} = useTranslation();
  const [settings, saveSettings] = useSettings();
  const options = [{tag: null, name: t('settings.system')}, ...LANGUAGES];

  return (
    <ScreenLayout isScrollable title={t('settings.language')}>
      <Panel dividerInset={16}>
        {options.map(({tag, name}) => (
          <OptionRow
            key={tag ?? 'system'}
            title={name}
            isSelected={tag === settings.language}
            onPress={() => saveSettings({language: tag})}
          />
        ))}
      </Panel>
    </ScreenLayout>
  );
};

export default LanguageScreen;
