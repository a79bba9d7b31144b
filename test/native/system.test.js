import {createNativeError} from '../fakes/createNativeError';
import {installAndroid, startServices} from './support/installAndroid';

const LOCATION = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];
const BLUETOOTH = [
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
];

describe('permissions', () => {
  test.each([
    [26, LOCATION],
    [31, [...BLUETOOTH, ...LOCATION]],
    [33, [...BLUETOOTH, 'NEARBY_WIFI_DEVICES']],
  ])('requests what Nearby needs on API %d', async (apiLevel, expected) => {
    const {permissions, native} = await startServices(
      installAndroid({apiLevel}),
    );

    await permissions.request('nearby');

    expect(native.RNPermissions.requestMultiple).toHaveBeenCalledWith(
      expected.map(name => `android.permission.${name}`),
    );
  });

  test('is blocked if one permission of a group is', async () => {
    const {permissions, native} = await startServices();
    native.RNPermissions.statuses['android.permission.BLUETOOTH_SCAN'] =
      'blocked';

    expect(await permissions.request('nearby')).toBe('blocked');
  });
});

describe('system', () => {
  test('combines the device state of Kotlin and the library', async () => {
    const {system} = await startServices();

    expect(await system.getDeviceState()).toEqual({
      deviceName: 'Pixel 8',
      batteryLevel: 0.2,
      isCharging: true,
      isLocationOn: true,
      isBatteryOptimized: false,
      hasPlayServices: true,
      canUseFullScreenIntent: true,
      isDeviceLocked: false,
      hasInternet: true,
    });
  });

  test('gives the action that launched the app to the first listener', async () => {
    const android = installAndroid();
    android.native.EarshotLaunch.takeAction.mockReturnValueOnce('sos');
    const {system} = await startServices(android);
    const listener = jest.fn();

    system.on('launchAction', listener);

    expect(listener.mock.calls).toEqual([['sos']]);
  });

  test('emits an action that arrives while the app runs', async () => {
    const {system, native, emitEvent, flushPromises} = await startServices();
    const listener = jest.fn();
    system.on('launchAction', listener);
    native.EarshotLaunch.takeAction.mockReturnValueOnce('goOffline');

    emitEvent('EarshotLaunch.actionPending');
    await flushPromises();

    expect(listener.mock.calls).toEqual([['goOffline']]);
  });

  test('reports a fatal error without ending the process', async () => {
    const {system, defaultErrorHandler} = await startServices();
    const listener = jest.fn();
    const error = new Error('Callback failed');
    system.on('uncaughtError', listener);

    global.ErrorUtils.reportFatalError(error);

    expect(listener).toHaveBeenCalledWith(error);
    expect(defaultErrorHandler).toHaveBeenCalledWith(error, false);
  });

  test("opens the app's settings if the phone lacks a page", async () => {
    const {system, native} = await startServices();
    const {openSettings} = native.EarshotIntent;
    openSettings.mockRejectedValueOnce(createNativeError('NO_SETTINGS_PAGE'));

    await system.openSettings('fullScreenIntent');

    expect(openSettings.mock.lastCall).toEqual([
      'android.settings.APPLICATION_DETAILS_SETTINGS',
      true,
    ]);
  });

  test.each([
    ['de', false],
    ['ar', true],
  ])('needs a restart for "%s": %s', async (tag, isRightToLeft) => {
    const {system} = await startServices();

    expect(system.setLanguage(tag, isRightToLeft)).toBe(isRightToLeft);
  });
});

describe('biometrics', () => {
  test('accepts the screen lock', async () => {
    const {biometrics, native} = await startServices();
    const {simplePrompt} = native.ReactNativeBiometrics;
    simplePrompt.mockResolvedValue({success: true});

    expect(await biometrics.authenticate('Unlock')).toBe(true);
    expect(simplePrompt.mock.lastCall[0].allowDeviceCredentials).toBe(true);
  });

  test('resolves false when Android closes the prompt', async () => {
    const {biometrics, native} = await startServices();
    native.ReactNativeBiometrics.simplePrompt.mockRejectedValue(
      new Error('Too many attempts'),
    );

    expect(await biometrics.authenticate('Unlock')).toBe(false);
  });
});

test("reports the phone's time format", async () => {
  const {system} = await startServices();

  expect(system.uses24HourClock()).toBe(true);
});
