import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectFailedCheckCount} from '../../redux/checksSlice';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';
import SwitchRow from '../kit/SwitchRow';
import {useSettings} from './useSettings';

const ConnectionPanel = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [settings, saveSettings] = useSettings();
  const failedCount = useSelector(selectFailedCheckCount);

  return (
    <Panel title={t('settings.connection')}>
      <ListRow
        icon="qr-code-2"
        title={t('invite.open')}
        onPress={() => navigate('Invite')}
      />
      <ListRow
        icon="network-check"
        title={t('checks.title')}
        subtitle={
          failedCount > 0 && t('checks.failedTitle', {count: failedCount})
        }
        onPress={() => navigate('ConnectionCheck')}
      />
      <SwitchRow
        icon="battery-saver"
        title={t('settings.powerSaving')}
        subtitle={t('settings.powerSavingHint')}
        value={settings.powerSave}
        onValueChange={powerSave => saveSettings({powerSave})}
      />
    </Panel>
  );
};

export default ConnectionPanel;
