import {getConversationPeerId} from './conversationIds';

/** Marks conversations read, and sends the receipts that depend on the user. */
export const createReadState = ({
  logger,
  history,
  receipts,
  session,
  events,
}) => {
  const needsMarking = ({unreadCount, unseenWireIds}) =>
    unreadCount > 0 || unseenWireIds.length > 0;

  // The receipts are stored first, so that a crash in between loses none.
  const markRead = async editor => {
    const {id, unseenWireIds} = editor.conversation;
    if (unseenWireIds.length > 0) {
      const peerId = getConversationPeerId(id);
      await receipts.queueReceipts(peerId, unseenWireIds, 'read');
    }
    if (needsMarking(editor.conversation)) {
      editor.markRead();
      events.emit('conversationRead', id);
    }
  };

  /** Marks a conversation read if the user can see it now. */
  const markReadIfVisible = id => {
    if (needsMarking(history.getConversation(id)) && session.isBeingRead(id)) {
      history
        .editConversation(id, markRead)
        .catch(logger.logErrorIn('markRead'));
    }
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

  history.on('changed', ({summary}) => markReadIfVisible(summary.id));

  return {confirmMediaReceived, markReadIfVisible};
};
