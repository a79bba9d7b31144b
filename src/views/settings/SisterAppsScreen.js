import {useTranslation} from 'react-i18next';

import {PROFILE_COLOR_COUNT} from '../../utils/profile';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import Avatar from '../kit/Avatar';
import EmptyState from '../kit/EmptyState';
import Icon from '../kit/Icon';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';
import ScreenLayout from '../kit/ScreenLayout';
import {useSisterApps} from './useSisterApps';

const SisterAppsScreen = () => {
  const {t} = useTranslation();
  const {system} = useServices();
  const runThunk = useRunThunk();
  const apps = useSisterApps();

  return (
    <ScreenLayout isScrollable={apps.length > 0} title={t('sisterApps.title')}>
      {apps.length === 0 ? (
        <EmptyState
          icon="apps"
          title={t('sisterApps.emptyTitle')}
          message={t('sisterApps.emptyMessage')}
        />
      ) : (
        <Panel>
          {apps.map(({name, description, url}, index) => (
            <ListRow
              key={name}
              role="link"
              leading={
                <Avatar
                  name={name}
                  color={(index * 5) % PROFILE_COLOR_COUNT}
                  size={36}
                />
              }
              title={name}
              subtitle={description}
              trailing={<Icon name="open-in-new" size={20} />}
              onPress={() => runThunk(() => system.openUrl(url))}
            />
          ))}
        </Panel>
      )}
    </ScreenLayout>
  );
};

export default SisterAppsScreen;
