import {requestRoute} from '../../redux/appSlice';
import {fixCheck, openRationale} from '../../redux/checksThunks';
import {goOnline} from '../../redux/connectionThunks';

const createProblem = (messageKey, fixAction, fixKey = 'common.fix') => ({
  messageKey,
  fixAction,
  fixKey,
});

const openCheck = () => requestRoute({name: 'ConnectionCheck'});

// Nearby also reports a missing permission when only location is refused.
const getPermissionProblem = ({nearby, location}) => {
  if (nearby !== 'granted') {
    return createProblem('errors.NEARBY_DENIED', openRationale('nearby'));
  }
  return location === 'granted'
    ? null
    : createProblem('home.locationDenied', openRationale('location'));
};

/**
 * Returns `{messageKey, fixKey, fixAction}` for the connection's `errorCode`,
 * or null if there is none or `checks` shows that its cause is gone.
 */
export const getConnectionProblem = (
  errorCode,
  {permissions, radioState, deviceState},
) => {
  switch (errorCode) {
    case null:
      return null;
    case 'NEARBY_DENIED':
      return getPermissionProblem(permissions);
    case 'RADIOS_OFF':
      return radioState.isBluetoothOn || radioState.isWifiOn
        ? null
        : createProblem('errors.RADIOS_OFF', openCheck());
    case 'LOCATION_OFF':
      return deviceState.isLocationOn && permissions.location === 'granted'
        ? null
        : createProblem('errors.LOCATION_OFF', fixCheck('location'));
    case 'NO_PLAY_SERVICES':
      return createProblem('errors.NO_PLAY_SERVICES', openCheck());
    default:
      return createProblem('errors.START_FAILED', goOnline(), 'common.retry');
  }
};
