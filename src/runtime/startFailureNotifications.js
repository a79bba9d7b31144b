import {createRateLimiter} from '../mesh/createRateLimiter';
import {selectIsBeingRead} from '../redux/conversationsSlice';

const STORAGE_ALERT_RATE_LIMIT = {burstCount: 1, countPerSecond: 1 / 3600};
const GROUP_ROUTE = {name: 'Home', params: {screen: 'Group'}};

const getNotificationId = conversationId => `failed-${conversationId}`;

/** Notifies when a group message reached nobody, or the disk refuses messages. */
export const startFailureNotifications = (context, messaging) => {
  const {services, store, i18n, logger} = context;
  const {clock, notifier} = services;
  const logError = logger.logErrorIn('failureNotifications');
  const takeStorageAlertToken = createRateLimiter(
    clock,
    STORAGE_ALERT_RATE_LIMIT,
  );
  // By conversation id: the failed message that its notification is about.
  const failedMessageIds = new Map();

  const showSendFailure = ({conversationId, id}) => {
    if (!selectIsBeingRead(store.getState(), conversationId)) {
      const title = i18n.t('messages.failedTitle');
      failedMessageIds.set(conversationId, id);
      notifier
        .show('message', title, i18n.t('messages.failedBody'), {
          id: getNotificationId(conversationId),
          route: GROUP_ROUTE,
        })
        .catch(logError);
    }
  };

  const cancelResolvedFailure = ({summary, savedMessages, removedIds}) => {
    const resolvedIds = savedMessages
      .filter(({status}) => status !== 'failed')
      .map(({id}) => id)
      .concat(removedIds);
    if (resolvedIds.includes(failedMessageIds.get(summary.id))) {
      failedMessageIds.delete(summary.id);
      notifier.cancel(getNotificationId(summary.id)).catch(logError);
    }
  };

  const showReceiveFailure = error => {
    if (error.code === 'STORAGE_FULL' && takeStorageAlertToken('storage')) {
      const title = i18n.t('messages.storageFullTitle');
      notifier
        .show('alert', title, i18n.t('errors.STORAGE_FULL'), {
          id: 'storageFull',
        })
        .catch(logError);
    }
  };

  messaging.on('messageFailed', showSendFailure);
  messaging.on('conversationChanged', cancelResolvedFailure);
  messaging.on('receiveFailed', showReceiveFailure);
};
