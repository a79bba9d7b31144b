import {randomBytes} from 'node:crypto';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 360, height: 780},
  insets: {top: 24, bottom: 16, left: 0, right: 0},
};

const createSpies = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => null)]));

const createAsyncStorageModule = () => {
  const values = new Map();
  return {
    getValues: async (databaseName, keys) =>
      keys.map(key => ({key, value: values.get(key) ?? null})),
    setValues: async (databaseName, entries) =>
      entries.forEach(({key, value}) => values.set(key, value)),
    removeValues: async (databaseName, keys) =>
      keys.forEach(key => values.delete(key)),
    getKeys: async () => [...values.keys()],
    clearStorage: async () => values.clear(),
  };
};

const createKeychainModule = () => {
  const credentials = new Map();
  return {
    getGenericPasswordForOptions: jest.fn(
      async ({service}) => credentials.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({service, storage}, username, password) => {
        credentials.set(service, {username, password});
        return {service, storage};
      },
    ),
    resetGenericPasswordForOptions: async ({service}) =>
      credentials.delete(service),
  };
};

/** Tests list what is not granted in `statuses`. */
const createPermissionsModule = () => {
  const statuses = {};
  const getStatus = permission => statuses[permission] ?? 'granted';
  const getStatuses = async permissions =>
    Object.fromEntries(permissions.map(name => [name, getStatus(name)]));
  return {
    statuses,
    check: async permission => getStatus(permission),
    request: async permission => getStatus(permission),
    checkMultiple: getStatuses,
    requestMultiple: jest.fn(getStatuses),
    checkNotifications: async () => ({status: 'granted'}),
  };
};

const createSoundModule = () => ({
  ...createSpies('setCategory', 'setLooping', 'play', 'release'),
  prepare: jest.fn((name, key, options, callback) =>
    setImmediate(() => callback(null, {duration: 1})),
  ),
});

const createBase64Module = () => ({
  base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer: text =>
    new Uint8Array(Buffer.from(text, 'base64')).buffer,
});

/** The native modules of the libraries, as their JavaScript calls them. */
export const createLibraryModules = apiLevel => ({
  CompassHeading: createSpies('start', 'stop', 'hasCompass'),
  ImagePicker: createSpies('launchCamera', 'launchImageLibrary'),
  ImageResizer: createSpies('createResizedImage'),
  NotifeeApiModule: {
    ANDROID_API_LEVEL: apiLevel,
    ...createSpies(
      'cancelAllNotificationsWithIds',
      'cancelDisplayedNotifications',
      'createChannels',
      'displayNotification',
      'stopForegroundService',
    ),
  },
  QuickBase64: createBase64Module(),
  ReactNativeBiometrics: createSpies('isSensorAvailable', 'simplePrompt'),
  RNAsyncStorage: createAsyncStorageModule(),
  RNCSafeAreaContext: {
    getConstants: () => ({initialWindowMetrics: WINDOW_METRICS}),
  },
  RNCClipboard: createSpies('setString'),
  RNDeviceInfo: {
    appVersion: '1.0.0',
    getDeviceName: async () => 'Pixel 8',
    getPowerState: async () => ({
      batteryLevel: Math.fround(0.2),
      batteryState: 'full',
    }),
    isLocationEnabled: jest.fn(async () => true),
  },
  RNDocumentPicker: createSpies('pick', 'saveDocument', 'writeDocuments'),
  RNFusedLocation: createSpies('startObserving', 'stopObserving'),
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RNKeychainManager: createKeychainModule(),
  RNLiveAudioStream: createSpies('init', 'start', 'stop'),
  RNLocalize: {
    getLocales: () => [{languageTag: 'en-US'}],
    uses24HourClock: () => true,
  },
  RNPermissions: createPermissionsModule(),
  RNShare: {
    ...createSpies('open', 'isBase64File'),
    getConstants: () => ({}),
  },
  RNSound: createSoundModule(),
});
