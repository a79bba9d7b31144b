import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createScheduler} from '../../support/createScheduler';
import {createCameraHybridObjects} from './createCameraHybridObjects';
import {createCryptoHybridObjects} from './createCryptoHybridObjects';
import {createFileSystemModule} from './createFileSystemModule';
import {createKotlinFakes} from './createKotlinFakes';
import {createLibraryModules} from './createLibraryModules';

const LISTENER_METHODS = {addListener: () => {}, removeListeners: () => {}};
const NITRO_VERSION =
  require('react-native-nitro-modules/package.json').version;

const testDirectory = mkdtempSync(path.join(tmpdir(), 'earshot-test-'));
afterAll(() => rmSync(testDirectory, {recursive: true}));

const createCoreModules = apiLevel => ({
  AppState: {
    getConstants: () => ({initialAppState: 'active'}),
    getCurrentAppState: () => {},
  },
  HeadlessJsTaskSupport: {notifyTaskFinished: jest.fn()},
  PlatformConstants: {
    getConstants: () => ({
      Version: apiLevel,
      isTesting: true,
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
    }),
  },
});

const setKotlinDefaults = (spies, scheduler, emitEvent) => {
  let cancelWakeUp = null;
  spies.EarshotClock.getElapsedRealtimeMs.mockImplementation(
    scheduler.getNowMs,
  );
  spies.EarshotClock.scheduleWakeUp.mockImplementation(dueAtMs => {
    cancelWakeUp?.();
    cancelWakeUp = scheduler.startTimer(dueAtMs - scheduler.getNowMs(), () =>
      emitEvent('EarshotClock.wakeUp', {eventNumber: 1}),
    );
  });
  spies.EarshotAudioRoute.getState.mockReturnValue({
    isCallMode: false,
    isHeadsetLinkOpen: false,
    outputTypes: [],
  });
  spies.EarshotRadio.getState.mockReturnValue({
    isBluetoothOn: true,
    isWifiOn: true,
  });
  spies.EarshotDevice.getState.mockReturnValue({
    isBatteryOptimized: false,
    hasPlayServices: true,
    canUseFullScreenIntent: true,
    isDeviceLocked: false,
    hasInternet: true,
  });
  spies.EarshotBilling.queryPurchases.mockReturnValue([]);
};

/**
 * Starts a new module registry on a fake Android: every library's JavaScript is
 * real, and only what lies beneath it is faked. Require app code afterwards.
 */
export const installAndroid = ({apiLevel = 36} = {}) => {
  jest.resetModules();
  jest.dontMock('react-native/Libraries/AppState/AppState');
  const {DeviceEventEmitter, NativeModules} = require('react-native');
  const emitEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);
  const scheduler = createScheduler();
  const kotlin = createKotlinFakes();
  const libraryModules = {
    ...createCoreModules(apiLevel),
    ...createLibraryModules(apiLevel),
    RNFSManager: createFileSystemModule(mkdtempSync(`${testDirectory}/phone-`)),
  };
  Object.assign(NativeModules, kotlin.modules);
  Object.entries(libraryModules).forEach(([name, nativeModule]) => {
    NativeModules[name] = {...LISTENER_METHODS, ...nativeModule};
  });
  setKotlinDefaults(kotlin.spies, scheduler, emitEvent);

  const hybridObjects = {
    ...createCameraHybridObjects(),
    ...createCryptoHybridObjects(),
  };
  global.NitroModulesProxy = {
    version: NITRO_VERSION,
    createHybridObject: name => hybridObjects[name]?.() ?? {},
  };
  // Hermes has no crypto global, so the polyfill must supply it.
  delete global.crypto;
  // Without this, the polyfill assumes a debugger and skips its native module.
  global.nativeCallSyncHook = () => {};
  const defaultErrorHandler = jest.fn();
  global.ErrorUtils.setGlobalHandler(defaultErrorHandler);

  return {
    native: {...libraryModules, ...kotlin.spies},
    hybridObjects,
    defaultErrorHandler,
    emitEvent,
    advanceTime: scheduler.advanceTime,
    flushPromises: () => scheduler.advanceTime(0),
    setForeground: isForeground =>
      emitEvent('appStateDidChange', {
        app_state: isForeground ? 'active' : 'background',
      }),
  };
};

/** Builds the real services on `android`, and lets their start-up finish. */
export const startServices = async (android = installAndroid()) => {
  require('react-native-get-random-values');
  const {
    createNativeServices,
  } = require('../../../src/native/createNativeServices');
  const services = createNativeServices();
  await android.flushPromises();
  return {...android, ...services, services};
};

// With an empty Jest cache, compiling the libraries can exceed a test's timeout.
// No timeout applies while a test file loads.
installAndroid();
require('../../../src/native/createNativeServices');
