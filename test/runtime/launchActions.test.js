import {COUNTDOWN_MS, getOwnSos} from '../sos/sosHelpers';
import {createTestNetwork} from '../support/createTestNetwork';

const runLaunchAction = async (network, phone, name) => {
  phone.fakes.system.emit('launchAction', name);
  await network.advanceTime(0);
};

test('the tile takes an online phone offline', async () => {
  const network = createTestNetwork();
  const phone = await network.addPhone({name: 'Rin'});

  await runLaunchAction(network, phone, 'goOffline');

  expect(phone.getState().connection.status).toBe('offline');
  expect(phone.fakes.system.isOnline).toBe(false);
});

test('the SOS shortcut starts the countdown instead of sending', async () => {
  const network = createTestNetwork();
  const phone = await network.addPhone({name: 'Rin'});

  await runLaunchAction(network, phone, 'sos');

  expect(phone.getState().sos).toMatchObject({secondsLeft: 3, own: null});
});

test('the SOS shortcut sends nothing before onboarding', async () => {
  const network = createTestNetwork();
  const phone = await network.addNewPhone({name: 'Rin'});

  await runLaunchAction(network, phone, 'sos');
  await network.advanceTime(COUNTDOWN_MS);

  expect(getOwnSos(phone)).toBeNull();
});
