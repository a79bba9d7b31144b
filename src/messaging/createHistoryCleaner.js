import {getConversationPeerId} from './conversationIds';
import {getExportDirectory} from './createHistoryReader';

const BATCH_SIZE = 32;

const readFirstKeys = editor => editor.index.readKeysAfter(null, BATCH_SIZE);

// What the old key never received is sent again, as a new version.
const readdressMessage = (message, conversationId) => ({
  ...message,
  conversationId,
  peerId: getConversationPeerId(conversationId),
  retryCount: message.retryCount + 1,
  ...(message.status === 'sent' && {status: 'queued', isWaiting: true}),
});

/** Deletes and moves messages in batches. Each batch is atomic. */
export const createHistoryCleaner = ({
  history,
  files,
  packetStore,
  onMessageDeleted,
}) => {
  // Files and packets go first: they need no free space, and a record that
  // outlives a crash lets the deletion be repeated.
  const removeAttachments = async message => {
    if (message.mediaPath) {
      await files.deletePath(message.mediaPath);
    }
    await packetStore.removePacket(message.senderId, message.wireId);
  };

  /** Resolves true if `readKeys(editor)` gave anything to delete. */
  const deleteBatch = async (conversationId, readKeys) => {
    const deletedMessages = await history.editConversation(
      conversationId,
      async editor => {
        const orderKeys = await readKeys(editor);
        if (orderKeys.length === 0) {
          return null;
        }
        const messages = await editor.readMessages(orderKeys);
        await Promise.all(messages.map(removeAttachments));
        await editor.removeMessages(orderKeys, messages);
        return messages;
      },
    );
    deletedMessages?.forEach(onMessageDeleted);
    return deletedMessages !== null;
  };

  const deleteAllBatches = async (conversationId, readKeys) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await deleteBatch(conversationId, readKeys);
    }
  };

  const deleteExport = () => files.deletePath(getExportDirectory(files));

  const deleteMessage = async (conversationId, id) => {
    await deleteBatch(conversationId, async editor => {
      const message = await editor.readMessage(id);
      return message ? [message.orderKey] : [];
    });
  };

  const deleteConversation = async id => {
    await deleteAllBatches(id, readFirstKeys);
    await history.editConversation(id, editor =>
      editor.updateConversation({draft: '', waitingIds: []}),
    );
    await deleteExport();
  };

  /** Deletes every message that this phone stored before `cutoffMs`. */
  const deleteExpiredMessages = async cutoffMs => {
    for (const {id} of history.listConversations()) {
      await deleteAllBatches(id, editor =>
        editor.index.readExpiredKeys(cutoffMs, BATCH_SIZE),
      );
    }
  };

  const moveBatch = async (source, target) => {
    const orderKeys = await readFirstKeys(source);
    if (orderKeys.length === 0) {
      const {draft} = source.conversation;
      target.updateConversation({draft: target.conversation.draft || draft});
      source.updateConversation({draft: ''});
      return false;
    }
    const messages = await source.readMessages(orderKeys);
    await source.detachMessages(orderKeys, messages);
    for (const message of messages) {
      await target.insertMessage(
        readdressMessage(message, target.conversation.id),
        {isUnread: source.isUnread(message)},
      );
    }
    return true;
  };

  /** Merges one direct conversation into another. */
  const moveConversation = async (sourceId, targetId) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await history.editConversations(
        [sourceId, targetId],
        moveBatch,
      );
    }
  };

  return {
    deleteConversation,
    deleteExpiredMessages,
    deleteExport,
    deleteMessage,
    moveConversation,
  };
};
