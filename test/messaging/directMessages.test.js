import {changeChannel} from '../../src/redux/connectionThunks';
import {
  selectConversation,
  selectIsTyping,
  selectWaitingMessages,
} from '../../src/redux/conversationsSlice';
import {deleteMessage, reportTyping} from '../../src/redux/conversationThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {DAY_MS, MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {canReach} from '../support/reachability';
import {
  createNumberedBodies,
  createPair,
  createSeparatedPair,
  showConversation,
  deliverText,
  getConversationId,
  getStatus,
  moveOutOfRange,
  readAllMessages,
  readBodies,
  sendTextTo,
  waitForStatus,
} from './messagingHelpers';

describe('delivery', () => {
  test('delivers through a relay that stores no readable copy', async () => {
    const {network, phones} = await createChain(['Ana', 'Ben', 'Cy']);
    const [ana, ben, cy] = phones;

    await deliverText(network, ana, cy, 'meet at the hut');

    expect(await readBodies(cy, ana)).toEqual(['meet at the hut']);
    const relayRecords = [...ben.fakes.keyValueStore.entries.values()];
    expect(relayRecords.join()).not.toContain('hut');
  });

  test('keeps a message queued while the recipient is out of range', async () => {
    const {network, ana, ben} = await createSeparatedPair();

    const message = await sendTextTo(ana, ben, 'hello');
    await network.advanceTime(MINUTE_MS);

    expect(await getStatus(ana, message)).toBe('queued');
    expect(
      selectConversation(ana.getState(), message.conversationId).waitingCount,
    ).toBe(1);
  });

  test('delivers waiting messages on return, in order and with their original time', async () => {
    const {network, ana, ben} = await createSeparatedPair();
    const sent = [];
    for (const body of createNumberedBodies(20)) {
      sent.push(await sendTextTo(ana, ben, body));
      await network.advanceTime(20000);
    }

    ben.moveTo(40, 0);
    await waitForStatus(network, ana, sent.at(-1), 'delivered');

    const getTimeline = messages => messages.map(m => [m.body, m.createdAt]);
    expect(getTimeline(await readAllMessages(ben, ana))).toEqual(
      getTimeline(sent),
    );
  });

  test('shows a sent message as queued again when the recipient becomes unreachable', async () => {
    const {network, ana, ben} = await createPair();
    ben.moveTo(1000, 0);
    const message = await sendTextTo(ana, ben, 'hello');
    await waitForStatus(network, ana, message, 'sent');

    await moveOutOfRange(network, ben);

    expect(await getStatus(ana, message)).toBe('queued');
  });

  test('retries a message lost in an outage that did not close the link', async () => {
    const {network, ana, ben} = await createPair();
    ben.moveTo(1000, 0);
    const message = await sendTextTo(ana, ben, 'hello');
    await network.advanceTime(5000);

    ben.moveTo(40, 0);
    await waitForStatus(network, ana, message, 'delivered', 10000);

    expect(await readBodies(ben, ana)).toEqual(['hello']);
  });

  test('sends a waiting message after a restart, days later', async () => {
    const {network, ana, ben} = await createSeparatedPair();
    const message = await sendTextTo(ana, ben, 'hello');
    [ana, ben].forEach(phone => phone.fakes.clock.shiftWallClock(3 * DAY_MS));
    await ana.restart();

    ben.moveTo(40, 0);
    await waitForStatus(network, ana, message, 'delivered');

    expect(await readBodies(ben, ana)).toEqual(['hello']);
  });

  test('sends a waiting message on another channel', async () => {
    const {network, ana, ben} = await createPair();
    await ben.dispatch(changeChannel({number: 9, passphrase: null}));
    const message = await sendTextTo(ana, ben, 'hello');

    await ana.dispatch(changeChannel({number: 9, passphrase: null}));
    await waitForStatus(network, ana, message, 'delivered');

    expect(await readBodies(ben, ana)).toEqual(['hello']);
  });

  test('floods around a relay that blocks the sender', async () => {
    const {network, phones} = await createChain([
      {name: 'Ana', x: 0, y: 0},
      {name: 'North', x: 35, y: 30},
      {name: 'South', x: 35, y: -30},
      {name: 'Cy', x: 70, y: 0},
    ]);
    const [ana, , , cy] = phones;
    await network.advanceTime(30000);
    const {nextHopId} = ana.runtime.context.mesh.getRoute(cy.id);
    const relay = phones.find(phone => phone.id === nextHopId);
    await relay.dispatch(updatePeer(ana.id, {blocked: true}));

    await deliverText(network, ana, cy, 'hello');

    expect(await readBodies(cy, ana)).toEqual(['hello']);
  });

  test('a carrier delivers a message and brings its receipt back', async () => {
    const {network, phones} = await createChain(['Ana', 'Ben', 'Cy']);
    const [ana, ben, cy] = phones;
    await moveOutOfRange(network, cy, 1000);
    const message = await sendTextTo(ana, cy, 'hello');
    await network.waitUntil(() => ben.getState().connection.carriedCount === 1);

    await moveOutOfRange(network, ben, 500);
    ben.moveTo(960, 0);
    await network.waitUntil(async () => (await readBodies(cy, ana)).length > 0);
    await network.advanceTime(5000);
    expect(await getStatus(ana, message)).toBe('queued');

    await moveOutOfRange(network, ben, 500);
    ben.moveTo(40, 0);
    await waitForStatus(network, ana, message, 'delivered');
    expect(canReach(ana, cy)).toBe(false);
  });
});

describe('cancelling', () => {
  test('a deleted waiting message is never sent', async () => {
    const {network, ana, ben} = await createSeparatedPair();
    const {conversationId, id} = await sendTextTo(ana, ben, 'never mind');

    await ana.dispatch(deleteMessage(conversationId, id));
    ben.moveTo(40, 0);
    await deliverText(network, ana, ben, 'hello');

    expect(await readBodies(ben, ana)).toEqual(['hello']);
    expect(selectWaitingMessages(ana.getState())).toEqual([]);
  });
});

describe('read receipts', () => {
  test('an unopened message stays delivered', async () => {
    const {network, ana, ben} = await createPair();
    const message = await deliverText(network, ana, ben, 'hello');

    await network.advanceTime(MINUTE_MS);

    expect(await getStatus(ana, message)).toBe('delivered');
  });

  test('a message that arrives in the visible chat is read', async () => {
    const {network, ana, ben} = await createPair();
    showConversation(ben, ana);

    const message = await sendTextTo(ana, ben, 'hello');
    await network.advanceTime(1000);

    expect(await getStatus(ana, message)).toBe('read');
  });

  test('a visible chat is read only once the app is in the foreground', async () => {
    const {network, ana, ben} = await createPair();
    showConversation(ben, ana);
    ben.fakes.system.setForeground(false);
    const message = await deliverText(network, ana, ben, 'hello');
    await network.advanceTime(5000);
    expect(await getStatus(ana, message)).toBe('delivered');

    ben.fakes.system.setForeground(true);
    await network.advanceTime(1000);

    expect(await getStatus(ana, message)).toBe('read');
  });

  test('a read receipt survives being out of range and a restart', async () => {
    const {network, ana, ben} = await createPair();
    const message = await deliverText(network, ana, ben, 'hello');
    await moveOutOfRange(network, ben);
    showConversation(ben, ana);
    await network.advanceTime(1000);
    await ben.restart();

    ben.moveTo(40, 0);
    await network.advanceTime(MINUTE_MS);

    expect(await getStatus(ana, message)).toBe('read');
  });

  test('a confirmed read receipt leaves nothing in storage', async () => {
    const {network, ana, ben} = await createPair();
    showConversation(ben, ana);

    await sendTextTo(ana, ben, 'hello');
    await network.advanceTime(2000);

    expect(await ben.runtime.context.database.listKeys('receipt:')).toEqual([]);
  });
});

describe('typing', () => {
  const startTyping = async () => {
    const {network, ana, ben} = await createPair();
    ana.dispatch(reportTyping(getConversationId(ana, ben)));
    await network.waitUntil(() => selectIsTyping(ben.getState(), ana.id));
    return {network, ana, ben};
  };

  test('the typing line times out', async () => {
    const {network, ana, ben} = await startTyping();

    await network.advanceTime(5000);

    expect(selectIsTyping(ben.getState(), ana.id)).toBe(false);
  });

  test('the message ends the typing line', async () => {
    const {network, ana, ben} = await startTyping();

    await deliverText(network, ana, ben, 'hello');

    expect(selectIsTyping(ben.getState(), ana.id)).toBe(false);
  });
});
