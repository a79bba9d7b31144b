import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {showNotice} from '../../../src/redux/appSlice';
import {RADIOS_OFF} from '../../fakes/radio/createFakeNearby';
import {renderPhone} from './renderPhone';

const RADIOS_HINT = /Turn on Bluetooth and Wi-Fi/;

const getOnlineSwitch = app => app.getByRole('switch', {name: 'Online'});

test('the switch takes the phone online', async () => {
  const app = await renderPhone();

  await app.pressControl('Online');

  expect(getOnlineSwitch(app)).toBeChecked();
  expect(app.getByText('Looking for people…')).toBeOnTheScreen();
});

test('with both radios off, the switch turns itself off and shows the hint', async () => {
  const app = await renderPhone();
  await app.runInAct(() => app.fakes.nearby.setRadioState(RADIOS_OFF));

  await app.pressControl('Online');

  expect(getOnlineSwitch(app)).not.toBeChecked();
  expect(app.getByText(RADIOS_HINT)).toBeOnTheScreen();
});

test('"Stay offline" keeps an interrupted phone from resuming', async () => {
  const app = await renderPhone({isOnline: true});
  await app.runInAct(() => app.fakes.nearby.setRadioState(RADIOS_OFF));
  await app.waitForText(RADIOS_HINT);

  await app.pressControl('Stay offline');
  await app.runInAct(() =>
    app.fakes.nearby.setRadioState({isBluetoothOn: true}),
  );
  await app.advanceTime(5000);

  expect(getOnlineSwitch(app)).not.toBeChecked();
  expect(app.queryByText(RADIOS_HINT)).toBeNull();
});

test('shows the hint on Nearby too', async () => {
  const app = await renderPhone();
  await app.runInAct(() => app.fakes.nearby.setRadioState(RADIOS_OFF));
  await app.pressControl('0 nearby');

  await app.pressControl('Go online');

  expect(app.getByText(RADIOS_HINT)).toBeOnTheScreen();
});

test('the hint leaves once a radio is on again', async () => {
  const app = await renderPhone();
  await app.runInAct(() => app.fakes.nearby.setRadioState(RADIOS_OFF));
  await app.pressControl('Online');

  await app.runInAct(() => app.fakes.nearby.setRadioState({isWifiOn: true}));

  expect(app.queryByText(RADIOS_HINT)).toBeNull();
});

test('names Location when that is the permission which Nearby misses', async () => {
  const app = await renderPhone({permissionStatus: 'denied'});
  app.fakes.nearby.startErrorCode = 'MISSING_PERMISSION';

  await app.pressControl('Online');

  expect(app.getByText(/^Allow Location/)).toBeOnTheScreen();
});

test('labels a channel without a passphrase Public', async () => {
  const app = await renderPhone();

  expect(app.getByText('Public')).toBeOnTheScreen();
});

test('does not label a channel with a passphrase Public', async () => {
  const app = await renderPhone({passphrase: 'owl'});

  expect(app.queryByText('Public')).toBeNull();
});

test('offers help after 30 s online and alone, and not before', async () => {
  const app = await renderPhone({isOnline: true});

  await app.advanceTime(29000);
  expect(app.queryByText(/only with Android phones/)).toBeNull();
  await app.advanceTime(1000);

  expect(app.getByText(/only with Android phones/)).toBeOnTheScreen();
});

test('offers power saving at 20% battery', async () => {
  const app = await renderPhone({isOnline: true});
  await app.runInAct(() =>
    app.fakes.system.updateDeviceState({batteryLevel: 0.2}),
  );

  await app.pressControl('Turn on');

  expect(app.phone.getState().settings.powerSave).toBe(true);
  expect(app.queryByText(/Battery is low/)).toBeNull();
});

test('gives the tab bar’s room to the keyboard, and keeps SOS', async () => {
  const app = await renderPhone();
  const event = {endCoordinates: {screenY: 480, height: 300}};

  await app.runInAct(() => DeviceEventEmitter.emit('keyboardDidShow', event));

  expect(app.queryAllByRole('tab')).toEqual([]);
  expect(app.getControl('SOS')).toBeOnTheScreen();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', event));
});

test('a shortcut returns from a stack screen to its tab', async () => {
  const app = await renderPhone();
  await app.openRoute('ConnectionCheck');

  await app.runInAct(() => app.fakes.system.emit('launchAction', 'walkie'));

  expect(app.getByRole('tab', {name: 'Walkie'})).toBeSelected();
  expect(
    app.queryByText('Connection check', {includeHiddenElements: true}),
  ).toBeNull();
});

test('the snackbar leaves by itself', async () => {
  const app = await renderPhone();
  await app.dispatch(showNotice({key: 'invite.copied'}));
  expect(app.getByText('Passphrase copied')).toBeOnTheScreen();

  await app.advanceTime(5000);

  expect(app.queryByText('Passphrase copied')).toBeNull();
});
