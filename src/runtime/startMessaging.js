import {createMessaging} from '../messaging/createMessaging';
import {
  conversationChanged,
  selectIsBeingRead,
  selectOpenPage,
  summariesLoaded,
  typingChanged,
  waitingMessagesChanged,
} from '../redux/conversationsSlice';
import {loadLatestMessages} from '../redux/conversationThunks';
import {loadPhrases} from '../redux/phraseThunks';
import {DAY_MS, HOUR_MS, startInterval} from '../utils/time';
import {startFailureNotifications} from './startFailureNotifications';
import {startLateMessageNotices} from './startLateMessageNotices';
import {startMessageNotifications} from './startMessageNotifications';
import {watchState} from './watchState';

const ACTIONS_BY_EVENT_NAME = {
  conversationChanged,
  summariesLoaded,
  typingChanged,
  waitingChanged: waitingMessagesChanged,
};

const createSession = ({getState}) => ({
  getProfile: () => getState().profile,
  getChannel: () => getState().connection.channel,
  listChannels: () => {
    const {channel, recentChannels} = getState().connection;
    return [channel, ...recentChannels];
  },
  isBeingRead: id => selectIsBeingRead(getState(), id),
});

const startReadTracking = (store, messaging) => {
  const markVisibleConversations = () =>
    Object.keys(store.getState().conversations.visibleIds).forEach(
      messaging.markReadIfVisible,
    );
  watchState(
    store,
    state => state.conversations.visibleIds,
    markVisibleConversations,
  );
  watchState(store, state => state.app, markVisibleConversations);
};

// Deletions can empty the loaded range of a conversation that has more.
const refillEmptyPage = (store, id) => {
  const {messages, hasOlder, hasNewer} = selectOpenPage(store.getState(), id);
  if (messages.length === 0 && (hasOlder || hasNewer)) {
    store.dispatch(loadLatestMessages(id));
  }
};

const startAutoDelete = ({services: {clock}, store, logger}, messaging) => {
  const deleteOldMessages = () => {
    const {autoDeleteDays} = store.getState().settings;
    if (autoDeleteDays !== null) {
      messaging
        .runAutoDelete(clock.getWallClockMs() - autoDeleteDays * DAY_MS)
        .catch(logger.logErrorIn('autoDelete'));
    }
  };
  // The first run waits for the parts that listen for `autoDelete`.
  watchState(
    store,
    ({app, settings}) =>
      app.launchStatus === 'ready' && settings.autoDeleteDays,
    dayCount => dayCount && deleteOldMessages(),
  );
  startInterval(clock, HOUR_MS, deleteOldMessages);
};

/** Keeps `state.conversations` in step with messaging. Returns messaging. */
export const startMessaging = async context => {
  const {store} = context;
  const messaging = await createMessaging(context, createSession(store));
  for (const [name, createAction] of Object.entries(ACTIONS_BY_EVENT_NAME)) {
    messaging.on(name, payload => store.dispatch(createAction(payload)));
  }
  messaging.on('conversationChanged', ({summary}) =>
    refillEmptyPage(store, summary.id),
  );
  await messaging.startMessaging();
  await store.dispatch(loadPhrases());
  startMessageNotifications(context, messaging);
  startFailureNotifications(context, messaging);
  startLateMessageNotices(context, messaging);
  startReadTracking(store, messaging);
  startAutoDelete(context, messaging);
  return messaging;
};
