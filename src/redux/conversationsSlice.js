import {createSelector, createSlice, original} from '@reduxjs/toolkit';

import {getGroupConversationId} from '../messaging/conversationIds';
import {
  addNewerMessages,
  addOlderMessages,
  applyPageChanges,
} from '../messaging/openPage';

const LOADING_PAGE = {
  status: 'loading',
  messages: [],
  hasOlder: false,
  hasNewer: false,
  firstUnreadId: null,
};

const updatePage = (state, conversationId, getNextPage) => {
  const page = original(state).pages[conversationId];
  if (page) {
    state.pages[conversationId] = getNextPage(page);
  }
};

const setMembership = (flagsById, id, isMember) => {
  if (isMember) {
    flagsById[id] = true;
  } else {
    delete flagsById[id];
  }
};

const conversationsSlice = createSlice({
  name: 'conversations',
  initialState: {
    summaries: {},
    pages: {},
    openCounts: {},
    visibleIds: {},
    typingPeerIds: {},
    waitingMessages: [],
  },
  reducers: {
    summariesLoaded: (state, {payload: summaries}) => {
      for (const summary of summaries) {
        state.summaries[summary.id] = summary;
      }
    },
    conversationChanged: (state, {payload}) => {
      const {summary, savedMessages, removedIds} = payload;
      state.summaries[summary.id] = summary;
      updatePage(state, summary.id, page => ({
        ...applyPageChanges(page, savedMessages, removedIds),
        firstUnreadId: summary.firstUnreadId ?? page.firstUnreadId,
      }));
    },
    waitingMessagesChanged: (state, {payload: messages}) => {
      state.waitingMessages = messages;
    },
    conversationOpened: (state, {payload: id}) => {
      state.openCounts[id] = (state.openCounts[id] ?? 0) + 1;
      const firstUnreadId = state.summaries[id]?.firstUnreadId ?? null;
      const page = original(state).pages[id];
      state.pages[id] =
        page?.status === 'ready' ? page : {...LOADING_PAGE, firstUnreadId};
    },
    conversationClosed: (state, {payload: id}) => {
      state.openCounts[id] -= 1;
      if (!(state.openCounts[id] > 0)) {
        delete state.openCounts[id];
        delete state.pages[id];
        delete state.visibleIds[id];
      }
    },
    pageLoaded: (state, {payload: {id, ...range}}) =>
      updatePage(state, id, page => ({...page, ...range, status: 'ready'})),
    pageFailed: (state, {payload: id}) =>
      updatePage(state, id, page => ({...page, status: 'error'})),
    // A range that no longer touches the page would leave a hidden gap.
    olderMessagesLoaded: (state, {payload: {id, orderKey, ...range}}) =>
      updatePage(state, id, page =>
        page.messages[0]?.orderKey === orderKey
          ? addOlderMessages(page, range)
          : page,
      ),
    newerMessagesLoaded: (state, {payload: {id, orderKey, ...range}}) =>
      updatePage(state, id, page =>
        page.messages.at(-1)?.orderKey === orderKey
          ? addNewerMessages(page, range)
          : page,
      ),
    unreadMarkerMoved: (state, {payload: {id, messageId}}) =>
      updatePage(state, id, page => ({...page, firstUnreadId: messageId})),
    visibilityChanged: (state, {payload: {id, isVisible}}) =>
      setMembership(state.visibleIds, id, isVisible),
    typingChanged: (state, {payload: {peerId, isTyping}}) =>
      setMembership(state.typingPeerIds, peerId, isTyping),
  },
});

export const {
  conversationChanged,
  conversationClosed,
  conversationOpened,
  newerMessagesLoaded,
  olderMessagesLoaded,
  pageFailed,
  pageLoaded,
  summariesLoaded,
  typingChanged,
  unreadMarkerMoved,
  visibilityChanged,
  waitingMessagesChanged,
} = conversationsSlice.actions;

const selectSummaries = state => state.conversations.summaries;

/** `{id, peerId, lastMessage, unreadCount, waitingCount, draft}`, if any. */
export const selectConversation = (state, id) => selectSummaries(state)[id];

/** The direct conversations that hold a message or a draft, newest first. */
export const selectDirectConversations = createSelector(
  [selectSummaries],
  summaries =>
    Object.values(summaries)
      .filter(
        ({peerId, lastMessage, draft}) => peerId && (lastMessage || draft),
      )
      .sort((first, second) => second.updatedAt - first.updatedAt),
);

export const selectDirectUnreadCount = createSelector(
  [selectDirectConversations],
  summaries => summaries.reduce((sum, {unreadCount}) => sum + unreadCount, 0),
);

export const selectUnreadConversationIds = state =>
  Object.values(selectSummaries(state))
    .filter(({unreadCount}) => unreadCount > 0)
    .map(({id}) => id);

export const selectGroupConversationId = state =>
  getGroupConversationId(state.connection.channel.id);

export const selectGroupUnreadCount = state =>
  selectConversation(state, selectGroupConversationId(state))?.unreadCount ?? 0;

/** The loaded range of a conversation, oldest message first. */
export const selectOpenPage = (state, id) =>
  state.conversations.pages[id] ?? LOADING_PAGE;

/** True if the user can see the conversation at this moment. */
export const selectIsBeingRead = (state, id) =>
  id in state.conversations.visibleIds &&
  state.app.isForeground &&
  !state.app.isLocked;

export const selectIsTyping = (state, peerId) =>
  peerId in state.conversations.typingPeerIds;

/** Own messages that nobody has acknowledged yet, oldest first. */
export const selectWaitingMessages = state =>
  state.conversations.waitingMessages;

export default conversationsSlice.reducer;
