import {selectReachableCount} from '../redux/peersSlice';
import {createTaskQueue} from '../utils/createTaskQueue';
import {watchState} from './watchState';

const INTERRUPTION_NOTIFICATION_ID = 'connection-interrupted';

/** Keeps the foreground service, the tile and the interruption alert current. */
export const startConnectionNotifications = ({
  services: {notifier, system},
  store,
  i18n,
  logger,
}) => {
  const runInOrder = createTaskQueue();
  const logFailure = logger.logErrorIn('notifier');
  let usesLocation = false;
  let shownContent = null;

  // The service also runs during an interruption: Android would refuse to start
  // it again from the background when a radio returns.
  const getOngoingContent = () => {
    const state = store.getState();
    const {status, channel, isInterrupted} = state.connection;
    if (isInterrupted) {
      return {
        title: i18n.t('notifications.offlineTitle'),
        body: i18n.t('notifications.resuming'),
        usesLocation,
      };
    }
    if (status === 'offline' || !state.settings.online) {
      return null;
    }
    return {
      title: i18n.t('notifications.onlineTitle', {number: channel.number}),
      body: i18n.t('common.nearbyCount', {count: selectReachableCount(state)}),
      usesLocation,
    };
  };

  const showOngoingContent = async () => {
    const content = getOngoingContent();
    if (JSON.stringify(content) !== JSON.stringify(shownContent)) {
      await notifier.setOngoing(content !== null, content ?? {});
      shownContent = content;
    }
  };

  const updateOngoing = () => runInOrder(showOngoingContent).catch(logFailure);

  const updateAlert = isInterrupted => {
    const body = i18n.t(`errors.${store.getState().connection.errorCode}`);
    const update = isInterrupted
      ? notifier.show('alert', i18n.t('notifications.offlineTitle'), body, {
          id: INTERRUPTION_NOTIFICATION_ID,
          route: {name: 'ConnectionCheck'},
        })
      : notifier.cancel(INTERRUPTION_NOTIFICATION_ID);
    update.catch(logFailure);
  };

  const updateTile = () => {
    const {settings, connection} = store.getState();
    system.setOnlineState(settings.online, connection.isInterrupted);
  };

  for (const selectInput of [
    state => state.connection,
    state => state.settings.online,
    state => state.app.isForeground,
    selectReachableCount,
  ]) {
    watchState(store, selectInput, updateOngoing);
  }
  i18n.on('languageChanged', updateOngoing);
  watchState(store, state => state.connection.isInterrupted, updateAlert);
  watchState(store, state => state.connection.isInterrupted, updateTile);
  watchState(store, state => state.settings.online, updateTile);

  return {
    setUsesLocation: value => {
      usesLocation = value;
      return updateOngoing();
    },
  };
};
