import fc from 'fast-check';

import {PacketType} from '../../src/mesh/packetTypes';
import {MAX_UNTRUSTED_CONVERSATION_COUNT} from '../../src/messaging/createInbox';
import {getDirectConversationId} from '../../src/messaging/conversationIds';
import {
  createPair,
  createTextPayload,
  createThreePhoneChain,
  deliverText,
  getMessaging,
  readAllMessages,
  readBodies,
  sendRawPacket,
  sendTextTo,
} from './messagingHelpers';

describe('faulty payloads', () => {
  test.each([
    ['oversized text', {content: {kind: 'text', body: 'x'.repeat(4001)}}],
    ['a latitude out of range', {content: {kind: 'location', lat: 91, lon: 0}}],
    ['an SOS entry', {content: {kind: 'sos'}}],
    ['a path as id', {id: '../../keys'}],
    ['an empty name', {sender: {name: ' ', color: 0}}],
    ['a negative counter', {lamport: -1}],
  ])('drops a message with %s', async (_, overrides) => {
    const {network, ana, ben} = await createPair();

    sendRawPacket(ana, {value: createTextPayload(ana, 'hello', overrides)});
    await network.advanceTime(1000);

    expect(await readBodies(ben)).toEqual([]);
  });

  test('a sender cannot set local fields', async () => {
    const {network, ana, ben} = await createPair();
    const content = {kind: 'text', body: 'hi', mediaPath: '/', isWaiting: true};

    sendRawPacket(ana, {value: createTextPayload(ana, 'hi', {content})});
    await network.advanceTime(1000);

    expect(await readAllMessages(ben)).toMatchObject([
      {mediaPath: null, isWaiting: false},
    ]);
  });

  test('the largest counter does not stop a conversation', async () => {
    const {network, ana, ben} = await createPair();
    const lamport = Number.MAX_SAFE_INTEGER;
    sendRawPacket(ana, {value: createTextPayload(ana, 'first', {lamport})});
    await network.advanceTime(1000);

    await deliverText(network, ben, null, 'second');
    await deliverText(network, ana, null, 'third');

    expect(await readBodies(ben)).toEqual(['first', 'second', 'third']);
  });

  test('arbitrary field values cause no error', async () => {
    const {network, ana, ben} = await createPair();
    const fieldNames = Object.keys(createTextPayload(ana, ''));
    const samples = fc.sample(
      fc.tuple(
        fc.constantFrom(PacketType.MSG, PacketType.ACK, PacketType.READ),
        fc.constantFrom(...fieldNames, 'replyTo', 'read', 'batchId'),
        fc.oneof(fc.jsonValue({maxDepth: 2}), fc.maxSafeInteger()),
      ),
      {seed: 1, numRuns: 300},
    );

    for (const [type, name, fieldValue] of samples) {
      const value = createTextPayload(ana, 'hello', {[name]: fieldValue});
      sendRawPacket(ana, {type, dstId: ben.id, value});
      await network.advanceTime(200);
    }

    expect([...ana.loggedErrors, ...ben.loggedErrors]).toEqual([]);
  });
});

describe('storage limits', () => {
  test('one sender runs out of quota, and others still get through', async () => {
    const {network, ana, eve, cy} = await createThreePhoneChain();
    const body = '語'.repeat(4000);
    for (let index = 0; index < 350; index += 1) {
      sendRawPacket(eve, {
        dstId: cy.id,
        value: createTextPayload(eve, body),
        isFlooded: false,
      });
      await network.advanceTime(250);
    }

    await deliverText(network, ana, cy, 'hello');

    expect((await readBodies(cy, eve)).length).toBeLessThan(310);
    expect(cy.loggedErrors.at(-1).error.code).toBe('QUOTA_EXCEEDED');
  });

  test('untrusted peers can open only a limited number of chats', async () => {
    const {network, ana, ben} = await createPair();
    for (let index = 0; index < MAX_UNTRUSTED_CONVERSATION_COUNT; index += 1) {
      await getMessaging(ben).addLocalMessage({
        conversationId: getDirectConversationId(`untrusted${index}`),
        kind: 'text',
      });
    }

    await sendTextTo(ana, ben, 'hello');
    await network.advanceTime(1000);

    expect(await readBodies(ben, ana)).toEqual([]);
  });
});
