import {createNanoEvents} from 'nanoevents';

const HEALTHY_DEVICE_STATE = {
  deviceName: 'Pixel 8',
  batteryLevel: 0.82,
  isCharging: false,
  isLocationOn: true,
  isBatteryOptimized: false,
  hasPlayServices: true,
  canUseFullScreenIntent: true,
  isDeviceLocked: false,
  hasInternet: true,
};

/** The `system` service. `onRestartRequest` relaunches the fake phone. */
export const createFakeSystem = ({onRestartRequest}) => {
  const events = createNanoEvents();
  let isForeground = true;
  const system = {
    deviceState: HEALTHY_DEVICE_STATE,
    languageTags: ['en-US'],
    openedTargets: [],
    isRecentsHidden: false,
    isShownOverLockScreen: false,
    isScreenKeptOn: false,
    isOnline: false,
    isRightToLeft: false,
    on: events.on.bind(events),
    getDeviceState: async () => system.deviceState,
    getAppVersion: () => '1.0.0',
    getLanguageTags: () => system.languageTags,
    uses24HourClock: () => false,
    isForeground: () => isForeground,
    openSettings: async page => {
      system.openedTargets.push(`settings:${page}`);
    },
    openUrl: async url => {
      system.openedTargets.push(url);
    },
    openDialer: async () => {
      system.openedTargets.push('dialer');
    },
    setRecentsHidden: isHidden => {
      system.isRecentsHidden = isHidden;
    },
    setShownOverLockScreen: isShown => {
      system.isShownOverLockScreen = isShown;
    },
    setScreenKeptOn: isOn => {
      system.isScreenKeptOn = isOn;
    },
    requestUnlock: async () => {
      system.updateDeviceState({isDeviceLocked: false});
      return true;
    },
    setOnlineState: (isOnline, isInterrupted) => {
      system.isOnline = isOnline && !isInterrupted;
    },
    setLanguage: (languageTag, isRightToLeft) => {
      const needsRestart = system.isRightToLeft !== isRightToLeft;
      system.isRightToLeft = isRightToLeft;
      return needsRestart;
    },
    restartApp: onRestartRequest,

    emit: events.emit.bind(events),
    setForeground: value => {
      isForeground = value;
      events.emit('foregroundChanged', value);
    },
    updateDeviceState: changes => {
      system.deviceState = {...system.deviceState, ...changes};
      events.emit('deviceStateChanged');
    },
  };
  return system;
};
