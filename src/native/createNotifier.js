import notifee, {EventType} from '@notifee/react-native';
import {createTaskQueue} from '../utils/createTaskQueue';
import {createBufferedEvents} from './createBufferedEvents';
import {createForegroundService} from './createForegroundService';
import {
  createChannel,
  createNotification,
  getNotificationRoute,
} from './notificationContent';

/** The `notifier` service. */
export const createNotifier = ({clock, permissions, system}) => {
  const events = createBufferedEvents();
  // Notifee works on a thread pool, where a cancel could overtake its show.
  const runInOrder = createTaskQueue();

  const handleEvent = async ({type, detail}) => {
    const route =
      type === EventType.PRESS && getNotificationRoute(detail.notification);
    if (route) {
      events.emitOrBuffer('press', {route});
    }
  };

  // A press that launches the app arrives as a background event.
  // getInitialNotification() is avoided because it trusts any app's intent.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    on: events.on,
    setOngoing: createForegroundService({clock, permissions, system}),
    configureChannels: namesByKind =>
      runInOrder(() =>
        notifee.createChannels(
          Object.entries(namesByKind).map(entry => createChannel(...entry)),
        ),
      ),
    show: (kind, title, body, options = {}) =>
      runInOrder(() =>
        notifee.displayNotification(
          createNotification(kind, title, body, options),
        ),
      ),
    cancel: id => runInOrder(() => notifee.cancelDisplayedNotification(id)),
    cancelAll: () => runInOrder(() => notifee.cancelDisplayedNotifications()),
  };
};
