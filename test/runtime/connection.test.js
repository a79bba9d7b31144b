import {goOffline, goOnline} from '../../src/redux/connectionThunks';
import {updateSettings} from '../../src/redux/settingsThunks';
import {RADIOS_OFF} from '../fakes/radio/createFakeNearby';
import {createChain, createSinglePhone} from '../support/createTestNetwork';
import {delayWrites} from '../support/delayWrites';
import {canReach} from '../support/reachability';

const createSettledPhone = async options => {
  const {network, phone} = await createSinglePhone(options);
  await network.advanceTime(1000);
  return {network, phone};
};

const createInterruptedPhone = async () => {
  const {network, phone} = await createSettledPhone();
  phone.fakes.nearby.setRadioState(RADIOS_OFF);
  await network.advanceTime(1000);
  return {network, phone};
};

const getConnection = phone => phone.getState().connection;

test('shows the channel and peer count in the ongoing notification', async () => {
  const {network, phones} = await createChain(['A', 'B']);
  await network.advanceTime(2000);

  expect(phones[0].fakes.notifier.ongoing).toMatchObject({
    title: 'Online on channel 5',
    body: '1 nearby',
  });
});

test('stops the foreground service on going offline', async () => {
  const {network, phone} = await createSettledPhone();

  await phone.dispatch(goOffline());
  await network.advanceTime(0);

  expect(phone.fakes.notifier.ongoing).toBeNull();
});

test('stays offline with the hint when both radios are off', async () => {
  const {phone} = await createSettledPhone({isOnline: false});
  phone.fakes.nearby.setRadioState(RADIOS_OFF);

  expect(await phone.dispatch(goOnline())).toBe(false);
  expect(getConnection(phone)).toMatchObject({
    status: 'offline',
    errorCode: 'RADIOS_OFF',
  });
});

test('stays offline when the nearby permission is refused', async () => {
  const {phone} = await createSettledPhone({
    isOnline: false,
    permissionStatus: 'blocked',
  });

  await phone.dispatch(goOnline());

  expect(getConnection(phone)).toMatchObject({
    status: 'offline',
    errorCode: 'NEARBY_DENIED',
  });
});

test('goes online although the disk is full', async () => {
  const {phone} = await createSettledPhone({isOnline: false});
  phone.fakes.keyValueStore.isFull = true;

  expect(await phone.dispatch(goOnline())).toBe(true);
});

test('notifies when the radios go off while online', async () => {
  const {phone} = await createInterruptedPhone();

  expect([...phone.fakes.notifier.visible.values()]).toMatchObject([
    {kind: 'alert', title: 'Earshot went offline'},
  ]);
});

test('goes online again when a radio returns', async () => {
  const {network, phone} = await createInterruptedPhone();

  phone.fakes.nearby.setRadioState({isBluetoothOn: true});
  await network.advanceTime(5000);

  expect(getConnection(phone).status).toBe('online');
});

test('stays offline when a radio returns after the user went offline', async () => {
  const {network, phone} = await createInterruptedPhone();
  await phone.dispatch(goOffline());

  phone.fakes.nearby.setRadioState({isBluetoothOn: true});
  await network.advanceTime(5000);

  expect(getConnection(phone).status).toBe('offline');
});

test('retries when Nearby fails to start after a relaunch', async () => {
  const {network, phone} = await createSettledPhone();
  phone.fakes.nearby.startErrorCode = 'STATUS_ERROR';
  await phone.restart();
  await network.advanceTime(1000);

  phone.fakes.nearby.startErrorCode = null;
  await network.advanceTime(30000);

  expect(getConnection(phone).status).toBe('online');
});

test('reconnects with low power when power saving is switched on', async () => {
  const {network, phones} = await createChain(['A', 'B']);

  await phones[0].dispatch(updateSettings({powerSave: true}));
  await network.waitUntil(() => canReach(...phones));

  expect(phones[0].fakes.nearby.device.advertisement.isLowPower).toBe(true);
});

test('goes online from the tile', async () => {
  const {network, phone} = await createSettledPhone({isOnline: false});

  phone.fakes.system.emit('launchAction', 'goOnline');
  await network.advanceTime(1000);

  expect(phone.fakes.system.isOnline).toBe(true);
});

test('counts as interrupted if the radios went off while the choice was being saved', async () => {
  const {network, phone} = await createSettledPhone({isOnline: false});
  delayWrites(phone, 100);
  phone.dispatch(goOnline());
  await network.waitUntil(() => getConnection(phone).status === 'online');
  phone.fakes.nearby.setRadioState(RADIOS_OFF);
  await network.advanceTime(1000);

  expect(getConnection(phone).isInterrupted).toBe(true);
});

test('shows the tile as offline during an interruption', async () => {
  const {phone} = await createInterruptedPhone();

  expect(phone.fakes.system.isOnline).toBe(false);
});
