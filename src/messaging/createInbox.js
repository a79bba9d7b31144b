import {BROADCAST_ID, PacketType} from '../mesh/packetTypes';
import {TOMBSTONE} from '../storage/messageStorage';
import {AppError} from '../utils/AppError';
import {decodeJson} from '../utils/json';
import {
  getConversationPeerId,
  getDirectConversationId,
  getGroupConversationId,
} from './conversationIds';
import {createStorageQuota} from './createStorageQuota';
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
import {canReachPeer} from './watchReachability';

export const MAX_STRANGER_CONVERSATION_COUNT = 200;

/** Stores received messages exactly once, and acknowledges every copy. */
export const createInbox = dependencies => {
  const {
    clock,
    logger,
    ownId,
    mesh,
    peers,
    history,
    receipts,
    session,
    events,
  } = dependencies;
  const logError = logger.logErrorIn('inbox');
  const reserveSpace = createStorageQuota(clock);
  let mediaHandler = null;

  const isTrusted = peerId => {
    const peer = peers.getPeer(peerId);
    return Boolean(peer) && isTrustedPeer(peer);
  };

  const isStrangerConversation = ({id, lastMessageId}) => {
    const peerId = getConversationPeerId(id);
    return peerId !== null && lastMessageId !== null && !isTrusted(peerId);
  };

  const hasRoomForConversation = ({id, lastMessageId}, senderId) =>
    lastMessageId !== null ||
    getConversationPeerId(id) === null ||
    isTrusted(senderId) ||
    history.listConversations().filter(isStrangerConversation).length <
      MAX_STRANGER_CONVERSATION_COUNT;

  const requireSpace = (conversation, senderId, payloadBytes) => {
    const request = {senderId, payloadBytes, isTrusted: isTrusted(senderId)};
    if (
      !hasRoomForConversation(conversation, senderId) ||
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

  const acknowledgeDelivery = async (delivery, wireId) => {
    const {packet, isFlooded, isFromStore} = delivery;
    const peerId = packet.srcId;
    const isReachable = canReachPeer(mesh, peerId);
    const isDirect = packet.dstId !== BROADCAST_ID;
    if (!isDirect) {
      await receipts.queueReceipts(peerId, [wireId], 'delivered');
    } else if (isReachable || !isFromStore) {
      const options = {isFlooded: isFlooded || !isReachable};
      receipts
        .sendReceipt(peerId, {delivered: [wireId]}, options)
        .catch(logError);
    }
    // The stored receipt of a carried message also removes the carried copies.
    if (isFromStore && (isDirect || !isReachable)) {
      await receipts.storeReceipt(peerId, wireId, packet.storage.version);
    }
  };

  const acknowledgeEnvelope = ({packet, isFlooded}, wireId) => {
    const options = {isFlooded: isFlooded && packet.dstId !== BROADCAST_ID};
    receipts
      .sendReceipt(packet.srcId, {envelope: [wireId]}, options)
      .catch(logError);
  };

  const handleMessage = async delivery => {
    const {packet, payload, publicKey} = delivery;
    const fields = decodeJson(MESSAGE_PAYLOAD_SCHEMA, payload);
    if (!fields || packet.srcId === ownId) {
      return;
    }
    const conversationId =
      packet.dstId === BROADCAST_ID
        ? getGroupConversationId(session.getChannel().id)
        : getDirectConversationId(packet.srcId);
    const {message, isNew} = await history.editConversation(
      conversationId,
      async editor => {
        if (!peers.getPeer(packet.srcId)) {
          await peers.recordPeer({
            id: packet.srcId,
            ...fields.sender,
            publicKey,
          });
        }
        return storeMessage(editor, delivery, fields);
      },
    );
    if (isNew) {
      events.emit('messageReceived', message);
    }
    if (!isMediaMessage(fields.content)) {
      await acknowledgeDelivery(delivery, fields.id);
      return;
    }
    if (message && isMediaMessage(message)) {
      await mediaHandler?.(message);
    }
    acknowledgeEnvelope(delivery, fields.id);
  };

  /** Sends the receipt of a media message whose file is complete and verified. */
  const confirmMediaReceived = async message => {
    const {conversationId, senderId, wireId, peerId} = message;
    await receipts.queueReceipts(senderId, [wireId], 'delivered');
    if (peerId) {
      await history.editConversation(conversationId, editor =>
        editor.addUnseenId(wireId),
      );
    }
  };

  /** Marks a conversation read, and tells its other person. */
  const markConversationRead = id =>
    history.editConversation(id, async editor => {
      const {unreadCount, unseenWireIds} = editor.conversation;
      if (unseenWireIds.length > 0) {
        const peerId = getConversationPeerId(id);
        await receipts.queueReceipts(peerId, unseenWireIds, 'read');
      }
      if (unreadCount > 0 || unseenWireIds.length > 0) {
        editor.markRead();
        events.emit('conversationRead', id);
      }
    });

  mesh.onPacket(PacketType.MSG, Subtype.CONTENT, delivery =>
    handleMessage(delivery).catch(error => {
      events.emit('receiveFailed', error);
      throw error;
    }),
  );
  history.on('changed', ({summary: {id}}) => {
    const {unreadCount, unseenWireIds} = history.getConversation(id);
    if (unreadCount + unseenWireIds.length > 0 && session.isBeingRead(id)) {
      markConversationRead(id).catch(logError);
    }
  });

  return {
    confirmMediaReceived,
    markConversationRead,
    setMediaHandler: handler => {
      mediaHandler = handler;
    },
  };
};
