import {formatTranscript} from './formatTranscript';
import {
  conversationClosed,
  conversationOpened,
  newerMessagesLoaded,
  olderMessagesLoaded,
  pageFailed,
  pageLoaded,
  selectConversation,
  selectGroupConversationId,
  selectOpenPage,
  unreadMarkerMoved,
  visibilityChanged,
} from './conversationsSlice';
import {requirePremium} from './premiumThunks';

const loadPage =
  (id, options) =>
  async (dispatch, getState, {messaging, logger}) => {
    try {
      dispatch(pageLoaded({id, ...(await messaging.readPage(id, options))}));
    } catch (error) {
      logger.logError('loadPage', error);
      dispatch(pageFailed(id));
    }
  };

/**
 * Loads the messages around `aroundMessageId`, else around the first unread
 * one, else the latest. Pair each call with `closeConversation`.
 */
export const openConversation =
  (id, {aroundMessageId} = {}) =>
  (dispatch, getState) => {
    const firstUnreadId = selectConversation(getState(), id)?.firstUnreadId;
    dispatch(conversationOpened(id));
    return dispatch(
      loadPage(id, {aroundMessageId: aroundMessageId ?? firstUnreadId}),
    );
  };

export const closeConversation = conversationClosed;

/** Moves an open conversation to its latest messages. */
export const loadLatestMessages = id => loadPage(id, {});

/** Moves an open conversation to `messageId`, such as a quoted message. */
export const loadMessagesAround = (id, messageId) =>
  loadPage(id, {aroundMessageId: messageId});

export const loadOlderMessages =
  id =>
  async (dispatch, getState, {messaging}) => {
    const {messages, hasOlder} = selectOpenPage(getState(), id);
    if (hasOlder) {
      const orderKey = messages[0]?.orderKey;
      const range = await messaging.readOlderMessages(id, orderKey);
      dispatch(olderMessagesLoaded({id, orderKey, ...range}));
    }
  };

export const loadNewerMessages =
  id =>
  async (dispatch, getState, {messaging}) => {
    const {messages, hasNewer} = selectOpenPage(getState(), id);
    if (hasNewer) {
      const orderKey = messages.at(-1)?.orderKey;
      const range = await messaging.readNewerMessages(id, orderKey);
      dispatch(newerMessagesLoaded({id, orderKey, ...range}));
    }
  };

/** A visible conversation is marked read while the app is open and unlocked. */
export const setConversationVisible = (id, isVisible) =>
  visibilityChanged({id, isVisible});

/** Stores and queues a text, and clears the draft that held it. */
export const sendText =
  ({conversationId, text, replyToId}) =>
  async (dispatch, getState, {messaging}) => {
    const message = await messaging.submitMessage({
      conversationId,
      kind: 'text',
      body: text,
      replyToId,
    });
    const {firstUnreadId, hasNewer} = selectOpenPage(
      getState(),
      conversationId,
    );
    if (firstUnreadId) {
      dispatch(unreadMarkerMoved({id: conversationId, messageId: null}));
    }
    if (hasNewer) {
      await dispatch(loadLatestMessages(conversationId));
    }
    return message;
  };

export const saveDraft =
  (id, text) =>
  (dispatch, getState, {messaging}) =>
    messaging.saveDraft(id, text);

/** Call on every keystroke; the typing packets are rate-limited. */
export const reportTyping =
  id =>
  (dispatch, getState, {messaging}) =>
    messaging.reportTyping(id);

export const retryMessage =
  (conversationId, id) =>
  (dispatch, getState, {messaging}) =>
    messaging.retryMessage(conversationId, id);

/** Deletes a message from this phone, and cancels it if it is still waiting. */
export const deleteMessage =
  (conversationId, id) =>
  (dispatch, getState, {messaging}) =>
    messaging.deleteMessage(conversationId, id);

export const deleteConversation =
  id =>
  (dispatch, getState, {messaging}) =>
    messaging.deleteConversation(id);

/**
 * Resolves the newest matches in `conversationId`, or else in the current group
 * and all direct conversations. An aborted `signal` ends the search early.
 */
export const searchMessages =
  ({query, conversationId, signal}) =>
  async (dispatch, getState, {messaging}) => {
    await dispatch(requirePremium());
    const directIds = Object.values(getState().conversations.summaries)
      .filter(summary => summary.peerId)
      .map(summary => summary.id);
    const conversationIds = conversationId
      ? [conversationId]
      : [selectGroupConversationId(getState()), ...directIds];
    return messaging.searchMessages({query, conversationIds, signal});
  };

/** Shares a conversation as a text file. Resolves false if cancelled. */
export const exportConversation =
  id =>
  async (dispatch, getState, {messaging, i18n, services}) => {
    await dispatch(requirePremium());
    const file = await messaging.exportConversation(id, messages =>
      formatTranscript(i18n.t, getState(), messages),
    );
    return services.sharing.shareFile(file);
  };
