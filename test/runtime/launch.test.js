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

test('starts the language although the database does not open', async () => {
  const phone = await createTestNetwork().addNewPhone({name: 'A'});
  phone.fakes.keyValueStore.entries.set('schemaVersion', '999');
  phone.fakes.system.languageTags = ['de-DE'];

  await phone.restart();

  expect(phone.getState().app.launchErrorCode).toBe('STORAGE_TOO_NEW');
  expect(phone.runtime.context.i18n.language).toBe('de');
});
