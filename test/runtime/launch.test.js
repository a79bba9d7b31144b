import {createTestNetwork} from '../support/createTestNetwork';

test('launches a fresh install offline on channel 1', async () => {
  const phone = await createTestNetwork().addNewPhone({name: 'A'});

  expect(phone.loggedErrors).toEqual([]);
  expect(phone.getState()).toMatchObject({
    app: {launchStatus: 'ready'},
    connection: {status: 'offline', channel: {number: 1, passphrase: null}},
  });
});

test('goes online again after the process was killed while online', async () => {
  const network = createTestNetwork();
  const phone = await network.addPhone({name: 'A'});

  await phone.restart();
  await network.advanceTime(1000);

  expect(phone.loggedErrors).toEqual([]);
  expect(phone.getState().connection.status).toBe('online');
});
