import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {createTaskQueue} from '../utils/createTaskQueue';
import {waitForDelay} from '../utils/time';
import {isScanLocationAccess} from './createPermissions';
import {createNotification} from './notificationContent';
import {reportUncaughtError} from './reportUncaughtError';

const BASE_TYPES = [
  AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
  AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
];
const LOCATION_TYPES = [
  ...BASE_TYPES,
  AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
];

// Notifee stops asynchronously, and a late stop would end the next service too.
const RESTART_DELAY_MS = 1000;

// A service without the location type has no location access in the background.
const needsLocationType = ({usesLocation}) =>
  usesLocation || isScanLocationAccess();

/** Returns the `notifier.setOngoing` function. */
export const createForegroundService = ({clock, permissions, system}) => {
  const runInOrder = createTaskQueue();
  let content = null;
  let serviceTypes = BASE_TYPES;
  let finishTask = null;
  let restartAllowedAtMs = 0;

  // Android throws inside the service, which ends the process, if the location
  // type is requested from the background or without the permission.
  const chooseServiceTypes = async () => {
    const needsLocation =
      needsLocationType(content) &&
      (await permissions.getStatus('location')) === 'granted';
    if (!system.isForeground()) {
      return serviceTypes;
    }
    return needsLocation ? LOCATION_TYPES : BASE_TYPES;
  };

  const waitForRestart = async () => {
    const delayMs = restartAllowedAtMs - clock.getMonotonicMs();
    if (delayMs > 0) {
      await waitForDelay(clock, delayMs);
    }
  };

  const showService = async newContent => {
    await waitForRestart();
    content = newContent;
    const {title, body} = content;
    const foregroundServiceTypes = await chooseServiceTypes();
    const notification = createNotification('ongoing', title, body, {});
    await notifee.displayNotification({
      ...notification,
      android: {
        ...notification.android,
        asForegroundService: true,
        foregroundServiceTypes,
      },
    });
    serviceTypes = foregroundServiceTypes;
  };

  const stopService = async () => {
    if (!content) {
      return;
    }
    content = null;
    serviceTypes = BASE_TYPES;
    await notifee.stopForegroundService();
    finishTask?.();
    restartAllowedAtMs = clock.getMonotonicMs() + RESTART_DELAY_MS;
  };

  const applyDeferredTypes = () =>
    content && needsLocationType(content) && serviceTypes !== LOCATION_TYPES
      ? showService(content)
      : null;

  // The service lives until this promise resolves.
  notifee.registerForegroundService(async () => {
    if (content) {
      await new Promise(resolve => {
        finishTask = resolve;
      });
    }
  });
  system.on('foregroundChanged', isForeground => {
    if (isForeground) {
      runInOrder(applyDeferredTypes).catch(reportUncaughtError);
    }
  });

  return (isOn, newContent) =>
    runInOrder(() => (isOn ? showService(newContent) : stopService()));
};
