import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';
import SwitchRow from '../kit/SwitchRow';
import AppLockRow from './AppLockRow';
import AutoDeleteRow from './AutoDeleteRow';
import EraseDialog from './EraseDialog';
import {useSettings} from './useSettings';

const PrivacyPanel = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [settings, saveSettings] = useSettings();
  const [isErasing, setIsErasing] = useState(false);

  return (
    <>
      <Panel title={t('settings.privacy')}>
        <AppLockRow />
        <SwitchRow
          icon="visibility-off"
          title={t('settings.hideRecents')}
          subtitle={settings.lock && t('settings.hideRecentsLocked')}
          value={settings.hideRecents || settings.lock}
          disabled={settings.lock}
          onValueChange={hideRecents => saveSettings({hideRecents})}
        />
        <AutoDeleteRow />
        <ListRow
          icon="block"
          title={t('people.blockedTitle')}
          onPress={() => navigate('BlockedPeers')}
        />
        <ListRow
          icon="delete-forever"
          tone="danger"
          title={t('settings.erase')}
          trailing={null}
          onPress={() => setIsErasing(true)}
        />
      </Panel>
      <EraseDialog isVisible={isErasing} onClose={() => setIsErasing(false)} />
    </>
  );
};

export default PrivacyPanel;
