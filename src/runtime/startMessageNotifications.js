import {createRateLimiter} from '../mesh/createRateLimiter';
import {
  selectConversation,
  selectIsBeingRead,
  selectUnreadConversationIds,
} from '../redux/conversationsSlice';
import {describeMessage} from '../redux/describeMessage';
import {selectPeerById, selectPeerLabel} from '../redux/peersSlice';
import {SECOND_MS} from '../utils/time';
import {watchLockEnabled} from './watchLockEnabled';

// A history sync can bring hundreds of messages at once, and Android drops an
// app's notifications above 5 a second.
const MIN_UPDATE_INTERVAL_MS = SECOND_MS;
const SOUND_RATE_LIMIT = {burstCount: 1, countPerSecond: 1 / 5};

const getRoute = ({peerId}) =>
  peerId
    ? {name: 'DirectChat', params: {peerId}}
    : {name: 'Home', params: {screen: 'Group'}};

const getContent = (t, state, message) => {
  if (state.settings.lock) {
    return [t('messages.hiddenTitle'), t('messages.hiddenBody')];
  }
  const sender = selectPeerLabel(state, message.senderId);
  const text = describeMessage(t, message);
  const [name, body] = message.peerId
    ? [sender, text]
    : [
        t('common.channel', {number: message.channel}),
        t('messages.fromSender', {name: sender, text}),
      ];
  const count = selectConversation(state, message.conversationId).unreadCount;
  return [count > 1 ? t('messages.unreadTitle', {name, count}) : name, body];
};

/** Shows one notification per conversation with unread messages. */
export const startMessageNotifications = (context, messaging) => {
  const {services, store, i18n, logger} = context;
  const {clock, notifier} = services;
  const logError = logger.logErrorIn('messageNotifications');
  // By conversation id: the update that waits for the interval to pass, if any.
  const nextUpdates = new Map();
  const shownMessageIds = new Map();
  const takeSoundToken = createRateLimiter(clock, SOUND_RATE_LIMIT);

  const showUpdate = ({message, isAudible}) => {
    const id = message.conversationId;
    const [title, body] = getContent(i18n.t, store.getState(), message);
    const isSilent = !(isAudible && takeSoundToken(id));
    notifier
      .show('message', title, body, {id, route: getRoute(message), isSilent})
      .catch(logError);
    shownMessageIds.set(id, message.id);
    nextUpdates.set(id, null);
    clock.startTimer(MIN_UPDATE_INTERVAL_MS, () => {
      const update = nextUpdates.get(id);
      nextUpdates.delete(id);
      if (update) {
        showUpdate(update);
      }
    });
  };

  const handleMessage = message => {
    const state = store.getState();
    const id = message.conversationId;
    if (selectIsBeingRead(state, id)) {
      return;
    }
    const isAudible =
      !selectPeerById(state, message.senderId)?.muted ||
      Boolean(nextUpdates.get(id)?.isAudible);
    if (nextUpdates.has(id)) {
      nextUpdates.set(id, {message, isAudible});
    } else {
      showUpdate({message, isAudible});
    }
  };

  const cancelNotification = id => {
    if (nextUpdates.has(id)) {
      nextUpdates.set(id, null);
    }
    shownMessageIds.delete(id);
    notifier.cancel(id).catch(logError);
  };

  // A notification outlives the process, so an unknown one counts as shown.
  const mayShowDeletedText = (id, removedIds) =>
    removedIds.length > 0 &&
    (!shownMessageIds.has(id) ||
      removedIds.includes(shownMessageIds.get(id)) ||
      removedIds.includes(nextUpdates.get(id)?.message.id));

  messaging.on('messageReceived', handleMessage);
  messaging.on('conversationRead', cancelNotification);
  messaging.on('conversationChanged', ({summary: {id}, removedIds}) => {
    if (mayShowDeletedText(id, removedIds)) {
      cancelNotification(id);
    }
  });
  watchLockEnabled(store, () =>
    selectUnreadConversationIds(store.getState()).forEach(cancelNotification),
  );
};
