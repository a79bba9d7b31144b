import {ensurePermission} from '../../../src/redux/checksThunks';
import {renderPhone} from './renderPhone';

const renderCheck = async (changeFakes = () => {}) => {
  const app = await renderPhone();
  await app.runInAct(() => changeFakes(app.fakes));
  await app.openRoute('ConnectionCheck');
  return app;
};

const returnFromSettings = app =>
  app.runInAct(() => {
    app.fakes.system.setForeground(false);
    app.fakes.system.setForeground(true);
  });

test('shows a healthy phone as ready, with its name and battery', async () => {
  const app = await renderCheck();

  expect(app.getByText('Your phone is ready')).toBeOnTheScreen();
  expect(app.getByText('Pixel 8')).toBeOnTheScreen();
  expect(app.getByText('Battery 82%')).toBeOnTheScreen();
});

test.each([
  [
    'Bluetooth',
    'bluetooth',
    ({nearby}) => nearby.setRadioState({isBluetoothOn: false}),
  ],
  ['Wi-Fi', 'wifi', ({nearby}) => nearby.setRadioState({isWifiOn: false})],
  [
    'Location',
    'location',
    ({system}) => system.updateDeviceState({isLocationOn: false}),
  ],
  [
    'Battery optimization',
    'battery',
    ({system}) => system.updateDeviceState({isBatteryOptimized: true}),
  ],
  [
    'Nearby devices',
    'app',
    ({permissions}) => Object.assign(permissions.statuses, {nearby: 'blocked'}),
  ],
  [
    'Notifications',
    'notifications',
    ({permissions}) =>
      Object.assign(permissions.statuses, {notifications: 'blocked'}),
  ],
])('"Fix" on %s opens the %s settings', async (title, page, changeFakes) => {
  const app = await renderCheck(changeFakes);

  await app.pressControl(`Fix: ${title}`);

  expect(app.fakes.system.openedTargets).toEqual([`settings:${page}`]);
});

test('checks again on return from the settings', async () => {
  const app = await renderCheck(({permissions}) => {
    permissions.statuses.notifications = 'blocked';
  });
  expect(app.getByText('1 thing to fix')).toBeOnTheScreen();

  app.fakes.permissions.statuses.notifications = 'granted';
  await returnFromSettings(app);

  expect(app.getByText('Your phone is ready')).toBeOnTheScreen();
});

test('does not call a phone without Play services ready', async () => {
  const app = await renderCheck(({system}) =>
    system.updateDeviceState({hasPlayServices: false}),
  );

  expect(app.getByText('Google Play services')).toBeOnTheScreen();
  expect(app.queryByText('Your phone is ready')).toBeNull();
});

test('links to the full-screen alert setting when it is off', async () => {
  const app = await renderCheck(({system}) =>
    system.updateDeviceState({canUseFullScreenIntent: false}),
  );

  await app.pressControl('Open settings');

  expect(app.fakes.system.openedTargets).toEqual(['settings:fullScreenIntent']);
});

test('the rationale for a refused permission closes once it is granted', async () => {
  const app = await renderPhone();
  app.fakes.permissions.statuses.microphone = 'blocked';
  await app.dispatch(ensurePermission('microphone'));
  expect(
    app.getByText('For the walkie-talkie and voice messages.'),
  ).toBeOnTheScreen();

  app.fakes.permissions.statuses.microphone = 'granted';
  await returnFromSettings(app);

  expect(app.getByText('Channel 5')).toBeOnTheScreen();
});

test('the rationale opens the settings when Android no longer asks', async () => {
  const app = await renderPhone();
  app.fakes.permissions.statuses.microphone = 'blocked';
  await app.dispatch(ensurePermission('microphone'));

  await app.pressControl('Allow');

  expect(app.fakes.system.openedTargets).toEqual(['settings:app']);
});
