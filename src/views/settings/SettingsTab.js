import {useTranslation} from 'react-i18next';

import {useServices} from '../hooks/useServices';
import AppText from '../kit/AppText';
import ScrollBody from '../kit/ScrollBody';
import AboutPanel from './AboutPanel';
import AppearancePanel from './AppearancePanel';
import ConnectionPanel from './ConnectionPanel';
import MessagesPanel from './MessagesPanel';
import PrivacyPanel from './PrivacyPanel';
import ProfilePanel from './ProfilePanel';

const SettingsTab = () => {
  const {t} = useTranslation();
  const {system} = useServices();
  return (
    <ScrollBody>
      <ProfilePanel />
      <ConnectionPanel />
      <AppearancePanel />
      <PrivacyPanel />
      <MessagesPanel />
      <AboutPanel />
      <AppText variant="caption" tone="secondaryText" isCentered>
        {t('settings.version', {version: system.getAppVersion()})}
      </AppText>
    </ScrollBody>
  );
};

export default SettingsTab;
