import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {requestRoute} from '../../redux/appSlice';
import {fixCheck} from '../../redux/checksThunks';
import {goOffline, goOnline} from '../../redux/connectionThunks';
import {useErrorText} from '../hooks/useErrorText';
import {useRunThunk} from '../hooks/useRunThunk';
import PillButton from '../kit/PillButton';
import HomeNotice from './HomeNotice';

const openConnectionCheck = () => requestRoute({name: 'ConnectionCheck'});

const FIX_ACTIONS = {
  RADIOS_OFF: openConnectionCheck,
  NO_PLAY_SERVICES: openConnectionCheck,
  LOCATION_OFF: () => fixCheck('location'),
  NEARBY_DENIED: () =>
    requestRoute({name: 'PermissionRationale', params: {permission: 'nearby'}}),
};

/** Says why the phone is offline against the user's will, and how to fix it. */
const ConnectionHint = () => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const getErrorText = useErrorText();
  const errorCode = useSelector(state => state.connection.errorCode);
  const isInterrupted = useSelector(state => state.connection.isInterrupted);
  if (!errorCode) {
    return null;
  }

  const createFixAction = FIX_ACTIONS[errorCode];
  const stayOffline = () => runThunk(goOffline());
  return (
    <HomeNotice
      variant="danger"
      message={getErrorText(errorCode)}
      actionLabel={t(createFixAction ? 'common.fix' : 'common.retry')}
      onAction={() => runThunk((createFixAction ?? goOnline)())}
      onDismiss={isInterrupted ? undefined : stayOffline}
    >
      {isInterrupted && (
        <PillButton
          label={t('home.stayOffline')}
          variant="text"
          isCompact
          onPress={stayOffline}
        />
      )}
    </HomeNotice>
  );
};

export default ConnectionHint;
