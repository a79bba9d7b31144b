import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import {createTaskQueue} from '../utils/createTaskQueue';

const {ANDROID} = PERMISSIONS;

const ANDROID_12 = 31;
const ANDROID_13 = 33;
const LOCATION_PERMISSIONS = [
  ANDROID.ACCESS_COARSE_LOCATION,
  ANDROID.ACCESS_FINE_LOCATION,
];
const BLUETOOTH_PERMISSIONS = [
  ANDROID.BLUETOOTH_ADVERTISE,
  ANDROID.BLUETOOTH_CONNECT,
  ANDROID.BLUETOOTH_SCAN,
];

/** Before Android 13, scanning for nearby phones counts as location access. */
export const isScanLocationAccess = () => Platform.Version < ANDROID_13;

const getNearbyPermissions = () => [
  ...(Platform.Version >= ANDROID_12 ? BLUETOOTH_PERMISSIONS : []),
  ...(isScanLocationAccess()
    ? LOCATION_PERMISSIONS
    : [ANDROID.NEARBY_WIFI_DEVICES]),
];

const getAndroidPermissions = name =>
  ({
    nearby: getNearbyPermissions(),
    location: LOCATION_PERMISSIONS,
    microphone: [ANDROID.RECORD_AUDIO],
    camera: [ANDROID.CAMERA],
  }[name]);

const combineStatuses = statusesByPermission => {
  const statuses = Object.values(statusesByPermission);
  if (statuses.every(status => status === RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.BLOCKED) ? 'blocked' : 'denied';
};

const getStatus = async name =>
  name === 'notifications'
    ? combineStatuses([(await checkNotifications()).status])
    : combineStatuses(await checkMultiple(getAndroidPermissions(name)));

const requestPermission = async name =>
  name === 'notifications'
    ? combineStatuses([(await requestNotifications()).status])
    : combineStatuses(await requestMultiple(getAndroidPermissions(name)));

/** The `permissions` service. */
export const createPermissions = () => {
  // Android denies a request that is made while another dialog is open.
  const runInOrder = createTaskQueue();
  return {
    getStatus,
    request: name => runInOrder(() => requestPermission(name)),
  };
};
