import {openMessageIndex} from '../storage/messageIndex';
import {
  eraseMessages,
  readMessage,
  readMessageRecord,
  readMessages,
  scanAllMessages,
  setMessage,
} from '../storage/messageStorage';
import {getOldestReceivedAt} from './message';
import {compareOrderKeys, getOrderKeyMessageId} from './messageOrder';

const MAX_UNSEEN_ID_COUNT = 500;

const getMinKey = (first, second) =>
  first !== null && first < second ? first : second;

/**
 * Reads and changes one conversation inside `transaction`, and keeps its record
 * consistent with its messages. `editor.conversation` is the changed record.
 */
export const createConversationEditor = (transaction, conversation) => {
  const index = openMessageIndex(transaction, conversation);

  const updateConversation = changes => {
    editor.conversation = {...editor.conversation, ...changes};
  };

  const isUnread = message =>
    message.unreadEpoch === editor.conversation.unreadEpoch;

  const readConversationMessage = async id => {
    const message = await readMessage(transaction, id);
    return message?.conversationId === conversation.id ? message : null;
  };

  // A message that was unreadable and arrived again can have a second key.
  const readIndexedMessages = async orderKeys => {
    const ids = new Set(orderKeys.map(getOrderKeyMessageId));
    const messages = await readMessages(transaction, [...ids]);
    return messages
      .filter(message => orderKeys.includes(message.orderKey))
      .sort(compareOrderKeys);
  };

  const refreshLastMessage = async () => {
    const [orderKey] = await index.readKeysBefore(null, 1);
    const lastMessageId = orderKey ? getOrderKeyMessageId(orderKey) : null;
    updateConversation({lastMessageId});
  };

  const saveMessage = message => {
    const {waitingIds} = editor.conversation;
    if (message.isWaiting !== waitingIds.includes(message.id)) {
      updateConversation({
        waitingIds: message.isWaiting
          ? [...waitingIds, message.id]
          : waitingIds.filter(id => id !== message.id),
      });
    }
    setMessage(transaction, message);
    editor.savedMessages.push(message);
    return message;
  };

  const insertMessage = async (
    message,
    {isUnread: shouldCount = false} = {},
  ) => {
    const {lamport, unreadCount, unreadEpoch, firstUnreadKey} =
      editor.conversation;
    await index.insertKey(message.orderKey, getOldestReceivedAt(message));
    updateConversation({
      lamport: Math.max(lamport, message.lamport),
      updatedAt: message.receivedAt,
      ...(shouldCount && {
        unreadCount: unreadCount + 1,
        firstUnreadKey: getMinKey(firstUnreadKey, message.orderKey),
      }),
    });
    await refreshLastMessage();
    return saveMessage({
      ...message,
      unreadEpoch: shouldCount ? unreadEpoch : null,
    });
  };

  const findFirstUnreadKey = async (unreadCount, removedKeys) => {
    const {firstUnreadKey} = editor.conversation;
    if (unreadCount === 0) {
      return null;
    }
    return removedKeys.includes(firstUnreadKey)
      ? (await index.readKeysAfter(firstUnreadKey, 1))[0] ?? null
      : firstUnreadKey;
  };

  /** Takes ascending `orderKeys` out of the conversation; their records stay. */
  const detachMessages = async (orderKeys, messages) => {
    const ids = orderKeys.map(getOrderKeyMessageId);
    const wireIds = messages.map(message => message.wireId);
    const {waitingIds, unseenWireIds} = editor.conversation;
    await index.removeKeys(orderKeys);
    await refreshLastMessage();
    const unreadCount = editor.conversation.lastMessageId
      ? editor.conversation.unreadCount - messages.filter(isUnread).length
      : 0;
    updateConversation({
      unreadCount,
      firstUnreadKey: await findFirstUnreadKey(unreadCount, orderKeys),
      waitingIds: waitingIds.filter(id => !ids.includes(id)),
      unseenWireIds: unseenWireIds.filter(id => !wireIds.includes(id)),
    });
    editor.removedIds.push(...ids);
  };

  const removeMessageBatch = async (orderKeys, messages) => {
    await detachMessages(orderKeys, messages);
    await eraseMessages(
      transaction,
      orderKeys.map(getOrderKeyMessageId),
      messages.filter(message => message.isOwn).map(message => message.id),
    );
  };

  const removeQuote = async message => {
    await index.insertKey(message.orderKey, message.receivedAt);
    saveMessage({...message, replyTo: null});
  };

  const addUnseenId = wireId => {
    const {unseenWireIds} = editor.conversation;
    if (!unseenWireIds.includes(wireId)) {
      updateConversation({
        unseenWireIds: [...unseenWireIds, wireId].slice(-MAX_UNSEEN_ID_COUNT),
      });
    }
  };

  const markRead = () =>
    updateConversation({
      unreadCount: 0,
      firstUnreadKey: null,
      unreadEpoch: editor.conversation.unreadEpoch + 1,
      unseenWireIds: [],
    });

  /** Derives the index and the record from the messages themselves. */
  const rebuildConversation = async () => {
    const entries = [];
    const waitingMessages = [];
    let {lamport, updatedAt, unreadEpoch} = editor.conversation;
    await scanAllMessages(transaction, message => {
      if (message.conversationId === conversation.id) {
        entries.push([message.orderKey, getOldestReceivedAt(message)]);
        lamport = Math.max(lamport, message.lamport);
        updatedAt = Math.max(updatedAt, message.receivedAt);
        unreadEpoch = Math.max(unreadEpoch, message.unreadEpoch);
        waitingMessages.push(...(message.isWaiting ? [message] : []));
      }
    });
    entries.sort(([first], [second]) => (first < second ? -1 : 1));
    await index.replaceEntries(entries);
    await refreshLastMessage();
    updateConversation({lamport, updatedAt, unreadEpoch, waitingIds: []});
    if (editor.conversation.unreadCount === 0) {
      markRead();
    }
    waitingMessages.forEach(saveMessage);
  };

  const editor = {
    conversation,
    savedMessages: [],
    removedIds: [],
    index,
    addUnseenId,
    detachMessages,
    insertMessage,
    isUnread,
    markRead,
    readMessage: readConversationMessage,
    readMessageRecord: id => readMessageRecord(transaction, id),
    readMessages: readIndexedMessages,
    rebuildConversation,
    removeMessageBatch,
    removeQuote,
    saveMessage,
    updateConversation,
  };
  return editor;
};
