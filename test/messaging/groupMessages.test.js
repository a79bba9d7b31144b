import {changeChannel} from '../../src/redux/connectionThunks';
import {retryMessage} from '../../src/redux/conversationThunks';
import {selectPeerById, selectPeerLabel} from '../../src/redux/peersSlice';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {canReach} from '../support/reachability';
import {
  deliverText,
  getConversationId,
  getMessaging,
  getStatus,
  moveOutOfRange,
  readAllMessages,
  readBodies,
  reloadMessage,
  sendTextTo,
  waitForStatus,
} from './messagingHelpers';

const createGroup = (names, passphrase = null) =>
  createChain(names.map(name => ({name, passphrase})));

const sendLocation = phone =>
  getMessaging(phone).submitMessage({
    conversationId: getConversationId(phone),
    kind: 'location',
    lat: 46.5,
    lon: 8,
    accuracyM: 10,
    fixAgeMs: 0,
  });

const returnToRange = async (network, phone, x) => {
  phone.moveTo(x, 0);
  await network.waitUntil(() => canReach(phone, network.phones[0]));
  await network.advanceTime(10000);
};

test('counts and lists each distinct receiver', async () => {
  const {network, phones} = await createGroup(['Ana', 'Ben', 'Cy']);
  const [ana, ben, cy] = phones;

  const message = await sendTextTo(ana, null, 'hello');
  await network.advanceTime(2 * MINUTE_MS);

  expect(await reloadMessage(ana, message)).toMatchObject({
    receivedCount: 2,
    receiverIds: [ben.id, cy.id],
  });
});

test('sends a message written while alone when someone appears', async () => {
  const {network, phones} = await createGroup(['Ana']);
  const message = await sendTextTo(phones[0], null, 'anyone?');
  await network.advanceTime(MINUTE_MS);
  expect(await getStatus(phones[0], message)).toBe('queued');

  const ben = await network.addPhone({name: 'Ben', x: 40});
  await waitForStatus(network, phones[0], message, 'delivered');

  expect(await readBodies(ben)).toEqual(['anyone?']);
});

test('someone who returns gets what they missed, and the count grows', async () => {
  const {network, phones} = await createGroup(['Ana', 'Ben', 'Cy']);
  const [ana, , cy] = phones;
  await moveOutOfRange(network, cy);
  const message = await deliverText(network, ana, null, 'we went left');

  await returnToRange(network, cy, 80);

  expect(await readBodies(cy)).toEqual(['we went left']);
  expect((await reloadMessage(ana, message)).receivedCount).toBe(2);
});

test('a joining phone learns the name of a sender who has left', async () => {
  const {network, phones} = await createGroup(['Ana', 'Ben']);
  await deliverText(network, phones[0], null, 'hello');
  await moveOutOfRange(network, phones[0]);

  const cy = await network.addPhone({name: 'Cy', x: 80});
  await network.waitUntil(async () => (await readBodies(cy)).length > 0);

  expect(selectPeerLabel(cy.getState(), phones[0].id)).toBe('Ana');
});

test('a carrier brings the receipts of synced messages to their sender', async () => {
  const {network, phones} = await createGroup(['Ana', 'Ben']);
  const [ana, ben] = phones;
  const first = await deliverText(network, ana, null, 'first');
  const second = await deliverText(network, ana, null, 'second');
  await moveOutOfRange(network, ben, 1000);
  const cy = await network.addPhone({name: 'Cy', x: 1040});
  await network.advanceTime(MINUTE_MS);

  await moveOutOfRange(network, ben, 500);
  await returnToRange(network, ben, 40);

  for (const message of [first, second]) {
    expect((await reloadMessage(ana, message)).receiverIds).toEqual([
      ben.id,
      cy.id,
    ]);
  }
});

test('a receipt lost in an outage is repeated', async () => {
  const {network, phones} = await createGroup(['Ana', 'Ben', 'Cy']);
  const [ana, , cy] = phones;
  const message = await sendTextTo(ana, null, 'hello');
  getMessaging(cy).on('messageReceived', () => cy.moveTo(1000, 0));
  await network.advanceTime(2000);
  expect((await reloadMessage(ana, message)).receivedCount).toBe(1);

  await returnToRange(network, cy, 80);

  expect((await reloadMessage(ana, message)).receivedCount).toBe(2);
});

test('a waiting message is never sent on another channel', async () => {
  const {network, phones} = await createGroup(['Ana'], 'owl');
  const [ana] = phones;
  const message = await sendTextTo(ana, null, 'secret');

  await ana.dispatch(changeChannel({number: 5, passphrase: null}));
  const ben = await network.addPhone({name: 'Ben', x: 40});
  await returnToRange(network, ben, 40);

  expect(await readBodies(ben)).toEqual([]);
  expect(await getStatus(ana, message)).toBe('queued');
});

test('a shared location becomes the last location of its sender', async () => {
  const {network, phones} = await createGroup(['Ana', 'Ben']);
  const [ana, ben] = phones;

  const {createdAt} = await sendLocation(ana);
  await network.advanceTime(1000);

  expect(selectPeerById(ben.getState(), ana.id).lastLocation).toEqual({
    lat: 46.5,
    lon: 8,
    accuracyM: 10,
    measuredAtMs: createdAt,
  });
});

test.each([
  ['public', null, []],
  ['private', 'owl', ['location']],
])(
  'history sync of a location on a %s channel',
  async (_, passphrase, kinds) => {
    const {network, phones} = await createGroup(
      ['Ana', 'Ben', 'Cy'],
      passphrase,
    );
    const [ana, , cy] = phones;
    await moveOutOfRange(network, cy);
    await waitForStatus(network, ana, await sendLocation(ana), 'delivered');

    await returnToRange(network, cy, 80);

    expect((await readAllMessages(cy)).map(({kind}) => kind)).toEqual(kinds);
  },
);

describe('a message that reached nobody', () => {
  const sendAlone = async (passphrase, durationMs) => {
    const {network, phones} = await createGroup(['Ana'], passphrase);
    const message = await sendTextTo(phones[0], null, 'anyone?');
    await network.advanceTime(durationMs);
    return {network, ana: phones[0], message};
  };

  test('fails after 15 minutes on a public channel', async () => {
    const {ana, message} = await sendAlone(null, 15 * MINUTE_MS);

    expect(await getStatus(ana, message)).toBe('failed');
  });

  test('notifies its sender when it fails', async () => {
    const {ana} = await sendAlone(null, 15 * MINUTE_MS);

    expect(ana.fakes.notifier.calls.at(-1).title).toBe('Message not sent');
  });

  test('fails at launch if the time ran out while the app was closed', async () => {
    const {network, ana, message} = await sendAlone(null, 0);

    ana.fakes.clock.shiftWallClock(HOUR_MS);
    await ana.restart();
    await network.advanceTime(0);

    expect(await getStatus(ana, message)).toBe('failed');
  });

  test('keeps waiting on a private channel', async () => {
    const {ana, message} = await sendAlone('owl', HOUR_MS);

    expect(await getStatus(ana, message)).toBe('queued');
  });

  test('can be retried after it failed', async () => {
    const {network, ana, message} = await sendAlone(null, 15 * MINUTE_MS);
    const ben = await network.addPhone({name: 'Ben', x: 40});

    await ana.dispatch(retryMessage(message.conversationId, message.id));
    await waitForStatus(network, ana, message, 'delivered');

    expect(await readBodies(ben)).toEqual(['anyone?']);
  });
});
