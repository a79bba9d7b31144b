import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import appConfig from '../../../app.json';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';

const AboutPanel = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {system} = useServices();
  const runThunk = useRunThunk();
  const hasInternet = useSelector(
    state => state.checks.deviceState.hasInternet,
  );

  const openPrivacyPolicy = () =>
    appConfig.privacyPolicyUrl && hasInternet
      ? runThunk(() => system.openUrl(appConfig.privacyPolicyUrl))
      : navigate('PrivacyPolicy');

  return (
    <Panel title={t('settings.about')}>
      <ListRow
        icon="policy"
        title={t('privacyPolicy.title')}
        onPress={openPrivacyPolicy}
      />
      <ListRow
        icon="description"
        title={t('licenses.title')}
        onPress={() => navigate('Licenses')}
      />
      <ListRow
        icon="bug-report"
        title={t('crashLog.title')}
        onPress={() => navigate('CrashLog')}
      />
      <ListRow
        icon="apps"
        title={t('sisterApps.title')}
        onPress={() => navigate('SisterApps')}
      />
    </Panel>
  );
};

export default AboutPanel;
