import {getConversationPeerId} from './conversationIds';
import {createOrderKey} from './messageOrder';
import {getExcerpt} from './textRules';

export const MEDIA_KINDS = ['photo', 'voice', 'file'];
const MAX_RECEIVER_COUNT = 500;

export const isMediaMessage = ({kind}) => MEDIA_KINDS.includes(kind);

/** Returns the id under which this phone stores a sender's `wireId`. */
export const getLocalMessageId = (ownId, senderId, wireId) =>
  senderId === ownId ? wireId : `${senderId}-${wireId}`;

/** Returns a complete message. `fields` holds its identity, order and content. */
export const createMessage = ({ownId, ...fields}) => {
  const {conversationId, senderId, wireId, lamport} = fields;
  const id = getLocalMessageId(ownId, senderId, wireId);
  const peerId = getConversationPeerId(conversationId);
  return {
    body: '',
    status: 'delivered',
    isWaiting: false,
    isEnvelopeReceived: false,
    retryCount: 0,
    receivedCount: 0,
    receiverIds: [],
    replyTo: null,
    lat: null,
    lon: null,
    accuracyM: null,
    fixAgeMs: null,
    media: null,
    mediaPath: null,
    mediaError: null,
    unreadEpoch: null,
    ...Object.fromEntries(
      Object.entries(fields).filter(([, value]) => value !== undefined),
    ),
    id,
    scope: peerId ? 'direct' : 'group',
    peerId,
    isOwn: senderId === ownId,
    orderKey: createOrderKey(lamport, id),
  };
};

/** Returns what a reply keeps of the message that it quotes. */
export const createQuote = ({
  id,
  wireId,
  senderId,
  kind,
  body,
  receivedAt,
}) => ({
  id,
  wireId,
  senderId,
  kind,
  body: getExcerpt(body),
  receivedAt,
});

/** Returns when this phone stored the oldest text of `message`, quote included. */
export const getOldestReceivedAt = ({receivedAt, replyTo}) =>
  Math.min(receivedAt, replyTo?.receivedAt ?? Infinity);

/**
 * Returns the changes that a signed receipt from `peerId` makes to `message`,
 * or null. `status` is `envelope`, `delivered` or `read`. A status never goes
 * back, and a late receipt corrects `failed`.
 */
export const getReceiptChanges = (message, peerId, status) => {
  const isDirect = message.scope === 'direct';
  if (!message.isOwn || (isDirect && message.peerId !== peerId)) {
    return null;
  }
  if (status === 'envelope') {
    const isExpected = message.isWaiting && isMediaMessage(message);
    // A direct file stays in the outbox until its recipient has all of it.
    return isExpected
      ? {isWaiting: isDirect, isEnvelopeReceived: true, status: 'sent'}
      : null;
  }
  const isRead = isDirect && (status === 'read' || message.status === 'read');
  const nextStatus = isRead ? 'read' : 'delivered';
  const isNewReceiver =
    !message.receiverIds.includes(peerId) &&
    message.receiverIds.length < MAX_RECEIVER_COUNT;
  if (!isNewReceiver && nextStatus === message.status) {
    return null;
  }
  const receiverIds = isNewReceiver
    ? [...message.receiverIds, peerId]
    : message.receiverIds;
  return {
    isWaiting: false,
    status: nextStatus,
    receiverIds,
    receivedCount: receiverIds.length,
  };
};
