import {BROADCAST_ID, PacketType, Priority} from '../../src/mesh/packetTypes';
import {Subtype} from '../../src/messaging/payloads';
import {
  sendText,
  setConversationVisible,
} from '../../src/redux/conversationThunks';
import {createUuid} from '../../src/utils/createUuid';
import {encodeJson} from '../../src/utils/json';
import {createChain} from '../support/createTestNetwork';
import {canReach, OUT_OF_RANGE_M} from '../support/reachability';
import {getConversationId, readAllMessages} from '../support/readConversations';

export {getConversationId, readAllMessages};

export const getMessaging = phone => phone.runtime.context.messaging;

export const sendTextTo = (phone, other, text, replyToId) =>
  phone.dispatch(
    sendText({
      conversationId: getConversationId(phone, other),
      text,
      replyToId,
    }),
  );

export const readBodies = async (phone, other) =>
  (await readAllMessages(phone, other)).map(message => message.body);

export const reloadMessage = (phone, {conversationId, id}) =>
  getMessaging(phone).getMessage(conversationId, id);

export const getStatus = async (phone, message) =>
  (await reloadMessage(phone, message)).status;

export const waitForStatus = (network, phone, message, status, timeoutMs) =>
  network.waitUntil(
    async () => (await getStatus(phone, message)) === status,
    timeoutMs,
  );

/** Sends a text and resolves it once it is delivered. */
export const deliverText = async (network, phone, other, text, replyToId) => {
  const message = await sendTextTo(phone, other, text, replyToId);
  await waitForStatus(network, phone, message, 'delivered');
  return message;
};

/** Moves `phone` far away, and waits until every link to it has timed out. */
export const moveOutOfRange = async (network, phone, x = OUT_OF_RANGE_M) => {
  phone.moveTo(x, 0);
  await network.waitUntil(() =>
    network.phones.every(
      other => !canReach(other, phone) && !canReach(phone, other),
    ),
  );
};

/** Sends any JSON `value`, as a faulty phone with a valid identity could. */
export const sendRawPacket = (
  phone,
  {type, dstId, value, isFlooded = true},
) => {
  const {mesh} = phone.runtime.context;
  const packet = mesh.createPacket({
    type: type ?? PacketType.MSG,
    subtype: Subtype.CONTENT,
    dstId: dstId ?? BROADCAST_ID,
    payload: encodeJson(value),
  });
  mesh.sendPacket(packet, {priority: Priority.TEXT, isFlooded});
  return packet;
};

export const createTextPayload = (phone, body, overrides) => ({
  id: createUuid(phone.fakes.random),
  lamport: phone.fakes.clock.getWallClockMs(),
  sentAt: phone.fakes.clock.getWallClockMs(),
  ageMs: 0,
  sender: {name: phone.name, color: 0},
  content: {kind: 'text', body},
  ...overrides,
});

/** Stores one local entry per body, without using the radio. */
export const addLocalTexts = async (phone, other, bodies) => {
  const messages = [];
  for (const body of bodies) {
    messages.push(
      await getMessaging(phone).addLocalMessage({
        conversationId: getConversationId(phone, other),
        kind: 'text',
        body,
      }),
    );
  }
  return messages;
};

export const createNumberedBodies = count =>
  Array.from({length: count}, (_, index) => `message ${index}`);

export const createPair = async options => {
  const {network, phones} = await createChain([
    {name: 'Ana', ...options},
    {name: 'Ben', ...options},
  ]);
  return {network, ana: phones[0], ben: phones[1]};
};

export const createSeparatedPair = async () => {
  const pair = await createPair();
  await moveOutOfRange(pair.network, pair.ben);
  return pair;
};

export const showConversation = (phone, other) =>
  phone.dispatch(setConversationVisible(getConversationId(phone, other), true));

/** Returns a chain in which Eve relays between Ana and Cy. */
export const createThreePhoneChain = async () => {
  const {network, phones} = await createChain(['Ana', 'Eve', 'Cy']);
  return {network, ana: phones[0], eve: phones[1], cy: phones[2]};
};
