import {readProjectFile} from '../../dev/androidCheck/projectFiles';
import {installAndroid} from './support/installAndroid';

// Compiles the whole app while this file loads, where no timeout applies.
require('../../App');
require('../../src/runtime/createRuntime');

/** Evaluates index.js, and returns the runtime that it gives to App. */
const launchApp = async android => {
  const {AppRegistry} = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [appName, getRoot] = registerComponent.mock.lastCall;
  const rootElement = getRoot()();
  const {runtime} = rootElement.props;
  await runtime.started;
  await android.flushPromises();
  return {appName, rootElement, ...runtime};
};

const launchOnlineApp = async android => {
  const app = await launchApp(android);
  const {saveProfile} = require('../../src/redux/profileThunks');
  const {updateSettings} = require('../../src/redux/settingsThunks');
  await app.store.dispatch(saveProfile({name: 'Rin', color: 0}));
  await app.store.dispatch(updateSettings({isOnboarded: true}));
  android.native.EarshotLaunch.takeAction.mockReturnValueOnce('goOnline');
  android.emitEvent('EarshotLaunch.actionPending');
  await android.advanceTime(5000);
  return app;
};

test("registers the component that MainActivity's name selects", async () => {
  const {appName} = await launchApp(installAndroid());

  expect(
    readProjectFile('android/app/src/main/java/app/earshot/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('shows onboarding on the first launch', async () => {
  const {rootElement} = await launchApp(installAndroid());
  const {renderAsync} = require('@testing-library/react-native/pure');

  const {getByLabelText, unmountAsync} = await renderAsync(rootElement);

  expect(getByLabelText('Your name')).toBeTruthy();
  await unmountAsync();
});

test('advertises under a foreground service after a tile press', async () => {
  const android = installAndroid();

  await launchOnlineApp(android);

  const {EarshotNearby, NotifeeApiModule} = android.native;
  const [notification] = NotifeeApiModule.displayNotification.mock.lastCall;
  expect(EarshotNearby.startAdvertising).toHaveBeenCalled();
  expect(notification.android.asForegroundService).toBe(true);
});

test('logs no error while it goes online and sends an SOS', async () => {
  const android = installAndroid();
  const {store, context} = await launchOnlineApp(android);
  const {startSosCountdown} = require('../../src/redux/sosThunks');

  await store.dispatch(startSosCountdown());
  await android.advanceTime(10000);

  expect(android.native.RNFusedLocation.startObserving).toHaveBeenCalled();
  expect(await context.logger.readEntries()).toEqual([]);
});

test('keeps location access when the screen goes off in the SOS countdown', async () => {
  const android = installAndroid();
  await launchOnlineApp(android);
  const {AndroidForegroundServiceType} = require('@notifee/react-native');

  android.native.EarshotLaunch.takeAction.mockReturnValueOnce('sos');
  android.emitEvent('EarshotLaunch.actionPending');
  await android.advanceTime(1000);
  android.setForeground(false);
  await android.advanceTime(5000);

  const service = android.native.NotifeeApiModule.displayNotification.mock.calls
    .map(([notification]) => notification.android)
    .findLast(({asForegroundService}) => asForegroundService);
  expect(service.foregroundServiceTypes).toContain(
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  );
});

test('rings for an SOS in the background although notifications fail', async () => {
  const android = installAndroid();
  const {store, context} = await launchOnlineApp(android);
  const {createRawSos} = require('../sos/sosHelpers');
  const {createTestNetwork} = require('../support/createTestNetwork');
  const channel = store.getState().connection.channel.number;
  const sender = await createTestNetwork().addPhone({name: 'Jonas', channel});
  const packet = createRawSos(sender, 1);
  const {EarshotAlarm, NotifeeApiModule, RNSound} = android.native;
  NotifeeApiModule.displayNotification.mockRejectedValue(new Error('Refused'));
  android.setForeground(false);

  context.mesh.verifyPacket(packet);
  await context.mesh.deliverStoredPacket(packet, {ageMs: 0});
  await android.flushPromises();
  await new Promise(setImmediate);

  expect(RNSound.play).toHaveBeenCalled();
  expect(EarshotAlarm.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});
