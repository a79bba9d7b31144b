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
  isEnvelopeReceived: false,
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

  const eraseMessages = async (editor, orderKeys, messages) => {
    if (orderKeys.length > 0) {
      await Promise.all(messages.map(removeAttachments));
      await editor.removeMessageBatch(orderKeys, messages);
    }
    return messages;
  };

  // A recent reply to an expired message loses only its quote.
  const eraseExpiredText = async (editor, orderKeys, messages, cutoffMs) => {
    const replies = messages.filter(({receivedAt}) => receivedAt >= cutoffMs);
    const replyKeys = replies.map(reply => reply.orderKey);
    for (const reply of replies) {
      await editor.removeQuote(reply);
    }
    return eraseMessages(
      editor,
      orderKeys.filter(key => !replyKeys.includes(key)),
      messages.filter(message => !replies.includes(message)),
    );
  };

  /**
   * Runs `eraseBatch(editor, orderKeys, messages)`, which resolves the deleted
   * messages, until `readKeys(editor)` gives no more.
   */
  const deleteInBatches = async (id, readKeys, eraseBatch = eraseMessages) => {
    let deletedMessages = [];
    while (deletedMessages) {
      deletedMessages = await history.editConversation(id, async editor => {
        const orderKeys = await readKeys(editor);
        return orderKeys.length > 0
          ? eraseBatch(editor, orderKeys, await editor.readMessages(orderKeys))
          : null;
      });
      deletedMessages?.forEach(onMessageDeleted);
    }
  };

  const deleteExport = () => files.deletePath(getExportDirectory(files));

  const deleteMessage = async (conversationId, id) => {
    await deleteInBatches(conversationId, async editor => {
      const message = await editor.readMessage(id);
      return message ? [message.orderKey] : [];
    });
    await deleteExport();
  };

  const deleteConversation = async id => {
    await deleteInBatches(id, readFirstKeys);
    await history.editConversation(id, editor =>
      editor.updateConversation({draft: '', waitingIds: []}),
    );
    await deleteExport();
  };

  const deleteExpiredDraft = (id, cutoffMs) =>
    history.editConversation(id, editor => {
      const {draft, draftSavedAt} = editor.conversation;
      if (draft && draftSavedAt < cutoffMs) {
        editor.updateConversation({draft: ''});
      }
    });

  /** Deletes the messages, quotes and drafts stored before `cutoffMs`. */
  const deleteExpiredMessages = async cutoffMs => {
    for (const {id} of history.listConversations()) {
      await deleteInBatches(
        id,
        editor => editor.index.readExpiredKeys(cutoffMs, BATCH_SIZE),
        (editor, orderKeys, messages) =>
          eraseExpiredText(editor, orderKeys, messages, cutoffMs),
      );
      await deleteExpiredDraft(id, cutoffMs);
    }
  };

  const moveBatch = async (source, target) => {
    const orderKeys = await readFirstKeys(source);
    if (orderKeys.length === 0) {
      const {draft, draftSavedAt} = source.conversation;
      if (!target.conversation.draft) {
        target.updateConversation({draft, draftSavedAt});
      }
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
