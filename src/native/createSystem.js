import {
  AppState,
  DeviceEventEmitter,
  I18nManager,
  Linking,
  NativeModules,
} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {getLocales, uses24HourClock} from 'react-native-localize';
import {createBufferedEvents} from './createBufferedEvents';
import {openSettings} from './openSettings';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotDevice, EarshotLaunch, EarshotWindow} = NativeModules;

const CHARGING_STATES = ['charging', 'full'];
const DEVICE_STATE_EVENTS = [
  'EarshotDevice.stateChanged',
  'RNDeviceInfo_batteryLevelDidChange',
  'RNDeviceInfo_powerStateDidChange',
];

const getDeviceState = async () => {
  const [state, deviceName, powerState, isLocationOn] = await Promise.all([
    EarshotDevice.getState(),
    DeviceInfo.getDeviceName(),
    DeviceInfo.getPowerState(),
    DeviceInfo.isLocationEnabled(),
  ]);
  return {
    ...state,
    deviceName,
    isLocationOn,
    // A Java float reports 20% as 0.20000000298.
    batteryLevel: Math.round(powerState.batteryLevel * 100) / 100,
    isCharging: CHARGING_STATES.includes(powerState.batteryState),
  };
};

// By default one failing callback ends the process, and with it the relay and
// any active SOS. Reporting it as non-fatal still shows it in a debug build.
const forwardUncaughtErrors = events => {
  const handleByDefault = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler(error => {
    events.emitOrBuffer('uncaughtError', error);
    handleByDefault(error, false);
  });
};

const forwardLaunchActions = events => {
  const takeAction = () =>
    EarshotLaunch.takeAction()
      .then(action => action && events.emitOrBuffer('launchAction', action))
      .catch(reportUncaughtError);
  DeviceEventEmitter.addListener('EarshotLaunch.actionPending', takeAction);
  takeAction();
};

/** The `system` service. */
export const createSystem = () => {
  const events = createBufferedEvents();
  forwardUncaughtErrors(events);
  forwardLaunchActions(events);
  AppState.addEventListener('change', state =>
    events.emit('foregroundChanged', state === 'active'),
  );
  DEVICE_STATE_EVENTS.forEach(eventName =>
    DeviceEventEmitter.addListener(eventName, () =>
      events.emit('deviceStateChanged'),
    ),
  );

  return {
    on: events.on,
    getDeviceState,
    getAppVersion: () => DeviceInfo.getVersion(),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    uses24HourClock,
    isForeground: () => AppState.currentState === 'active',
    openSettings,
    openUrl: url => Linking.openURL(url),
    openDialer: () => Linking.openURL('tel:'),
    setRecentsHidden: isHidden => EarshotWindow.setRecentsHidden(isHidden),
    setScreenKeptOn: isOn => EarshotWindow.setScreenKeptOn(isOn),
    setShownOverLockScreen: isShown =>
      EarshotWindow.setShownOverLockScreen(isShown),
    requestUnlock: () => EarshotWindow.requestUnlock(),
    setOnlineState: (isOnline, isInterrupted) =>
      EarshotLaunch.setOnlineState(isOnline, isInterrupted),
    setLanguage: (languageTag, isRightToLeft = false) => {
      EarshotLaunch.setLanguage(languageTag, isRightToLeft);
      return I18nManager.isRTL !== isRightToLeft;
    },
    restartApp: () => EarshotLaunch.restartApp(),
  };
};
