import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectCheckRows, selectFailedCheckCount} from '../../redux/checksSlice';
import {refreshChecks} from '../../redux/checksThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import ListRow from '../kit/ListRow';
import Notice from '../kit/Notice';
import Panel from '../kit/Panel';
import ScreenLayout from '../kit/ScreenLayout';
import AlarmTestRow from '../sos/AlarmTestRow';
import MicrophoneTestRow from '../walkie/MicrophoneTestRow';
import CheckRow from './CheckRow';

const ConnectionCheckScreen = () => {
  const {t} = useTranslation();
  const {system} = useServices();
  const runThunk = useRunThunk();
  const rows = useSelector(selectCheckRows);
  const failedCount = useSelector(selectFailedCheckCount);
  const device = useSelector(state => state.checks.deviceState);

  useEffect(() => {
    runThunk(refreshChecks());
  }, [runThunk]);

  return (
    <ScreenLayout isScrollable title={t('checks.title')}>
      {!device.hasPlayServices && (
        <Notice
          variant="danger"
          title={t('checks.playServices')}
          message={t('errors.NO_PLAY_SERVICES')}
        />
      )}
      {failedCount > 0 && (
        <Notice
          variant="danger"
          title={t('checks.failedTitle', {count: failedCount})}
          message={t('checks.failedMessage')}
        />
      )}
      {failedCount === 0 && device.hasPlayServices && (
        <Notice
          variant="success"
          title={t('checks.passedTitle')}
          message={t('checks.passedMessage')}
        />
      )}
      <Panel>
        {rows.map(row => (
          <CheckRow key={row.id} {...row} />
        ))}
      </Panel>
      {!device.canUseFullScreenIntent && (
        <Notice
          icon="screen-lock-portrait"
          title={t('checks.fullScreenTitle')}
          message={t('checks.fullScreenMessage')}
          actionLabel={t('common.openSettings')}
          onAction={() =>
            runThunk(() => system.openSettings('fullScreenIntent'))
          }
        />
      )}
      <Panel title={t('checks.tests')}>
        <AlarmTestRow />
        <MicrophoneTestRow />
      </Panel>
      <Panel title={t('checks.thisPhone')}>
        <ListRow
          accessible
          icon="smartphone"
          title={device.deviceName}
          subtitle={t(
            device.isCharging ? 'checks.batteryCharging' : 'common.battery',
            {level: device.batteryLevel},
          )}
        />
      </Panel>
    </ScreenLayout>
  );
};

export default ConnectionCheckScreen;
