import {BROADCAST_ID, PacketType} from '../mesh/packetTypes';
import {TOMBSTONE} from '../storage/messageStorage';
import {AppError} from '../utils/AppError';
import {decodeJson} from '../utils/json';
import {
  getConversationPeerId,
  getDirectConversationId,
  getGroupConversationId,
} from './conversationIds';
import {createAcknowledger} from './createAcknowledger';
import {createStorageQuota} from './createStorageQuota';
import {limitPendingPackets} from './limitPendingPackets';
import {
  createMessage,
  createQuote,
  getLocalMessageId,
  isMediaMessage,
} from './message';
import {sanitizeLamport} from './messageOrder';
import {getDisplayTime} from './messageTime';
import {MESSAGE_PAYLOAD_SCHEMA, Subtype} from './payloads';
import {isTrustedPeer} from './peerRules';

export const MAX_UNTRUSTED_CONVERSATION_COUNT = 200;

/** Stores received messages exactly once, and acknowledges every copy. */
export const createInbox = dependencies => {
  const {clock, ownId, mesh, peers, history, session, events} = dependencies;
  const acknowledgeMessage = createAcknowledger(dependencies);
  const reserveSpace = createStorageQuota(clock);
  let mediaHandler = null;

  const isTrusted = peerId => {
    const peer = peers.getPeer(peerId);
    return Boolean(peer) && isTrustedPeer(peer);
  };

  const isUntrustedConversation = ({id, lastMessageId}) => {
    const peerId = getConversationPeerId(id);
    return peerId !== null && lastMessageId !== null && !isTrusted(peerId);
  };

  const hasCapacityForConversation = ({id, lastMessageId}, senderId) =>
    lastMessageId !== null ||
    getConversationPeerId(id) === null ||
    isTrusted(senderId) ||
    history.listConversations().filter(isUntrustedConversation).length <
      MAX_UNTRUSTED_CONVERSATION_COUNT;

  const requireSpace = (conversation, senderId, payloadBytes) => {
    const request = {senderId, payloadBytes, isTrusted: isTrusted(senderId)};
    if (
      !hasCapacityForConversation(conversation, senderId) ||
      !reserveSpace(request)
    ) {
      throw new AppError(
        'QUOTA_EXCEEDED',
        `A message of payloadBytes=${payloadBytes} exceeds its sender's quota`,
      );
    }
  };

  // The own copy of a quoted message wins, so that a sender cannot misquote it.
  const resolveQuote = async (editor, replyTo) => {
    const id = getLocalMessageId(ownId, replyTo.senderId, replyTo.id);
    const quoted = await editor.readMessage(id);
    return createQuote(quoted ?? {...replyTo, id, wireId: replyTo.id});
  };

  const createReceivedMessage = async (editor, delivery, fields) => {
    const ageMs = fields.ageMs + Math.round(delivery.ageMs);
    const receivedAt = clock.getWallClockMs();
    return createMessage({
      ...fields.content,
      ownId,
      conversationId: editor.conversation.id,
      senderId: delivery.packet.srcId,
      wireId: fields.id,
      channel: delivery.packet.channel,
      lamport: sanitizeLamport(fields.lamport, editor.conversation.lamport),
      createdAt: getDisplayTime({sentAt: fields.sentAt, ageMs, receivedAt}),
      receivedAt,
      replyTo: fields.replyTo && (await resolveQuote(editor, fields.replyTo)),
    });
  };

  /** Resolves `{message, isNew}`; `message` is null if the user deleted it. */
  const storeMessage = async (editor, delivery, fields) => {
    const {packet, payload} = delivery;
    const record = await editor.readMessageRecord(
      getLocalMessageId(ownId, packet.srcId, fields.id),
    );
    if (record) {
      return {message: record === TOMBSTONE ? null : record, isNew: false};
    }
    requireSpace(editor.conversation, packet.srcId, payload.length);
    const message = await editor.insertMessage(
      await createReceivedMessage(editor, delivery, fields),
      {isUnread: !session.isBeingRead(editor.conversation.id)},
    );
    if (message.peerId && !isMediaMessage(message)) {
      editor.addUnseenId(message.wireId);
    }
    return {message, isNew: true};
  };

  const receiveMessage = async (delivery, fields) => {
    const {packet, publicKey, ageMs} = delivery;
    const conversationId =
      packet.dstId === BROADCAST_ID
        ? getGroupConversationId(session.getChannel().id)
        : getDirectConversationId(packet.srcId);
    const {message, isNew} = await history.editConversation(
      conversationId,
      async editor => {
        await peers.recordPeer({
          id: packet.srcId,
          ...fields.sender,
          publicKey,
          ageMs,
        });
        return storeMessage(editor, delivery, fields);
      },
    );
    if (isNew) {
      events.emit('messageReceived', message);
    }
    if (message && isMediaMessage(message)) {
      await mediaHandler?.(message);
    }
    await acknowledgeMessage(delivery, fields);
  };

  const handleMessage = async delivery => {
    const fields = decodeJson(MESSAGE_PAYLOAD_SCHEMA, delivery.payload);
    if (!fields) {
      return;
    }
    try {
      await receiveMessage(delivery, fields);
    } catch (error) {
      events.emit('receiveFailed', error);
      throw error;
    }
  };

  mesh.onPacket(
    PacketType.MSG,
    Subtype.CONTENT,
    limitPendingPackets(handleMessage),
  );

  return {
    setMediaHandler: handler => {
      mediaHandler = handler;
    },
  };
};
