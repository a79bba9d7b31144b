import {createRateLimiter} from '../mesh/createRateLimiter';
import {ringingChanged, selectUnseenAlert} from '../redux/sosSlice';
import {createAlarm} from '../sos/createAlarm';
import {createTaskQueue} from '../utils/createTaskQueue';
import {SECOND_MS} from '../utils/time';
import {watchState} from './watchState';

const TEST_DURATION_MS = 4 * SECOND_MS;
const REPLY_PATTERN_MS = [0, 200, 120, 200];
const REPLY_NOTIFICATION_RATE = {burstCount: 5, countPerSecond: 1 / 60};
const HOME_ROUTE = {name: 'Home'};
// One notification of each kind, however many phones send an SOS.
const ALARM_NOTIFICATION_ID = 'sos-alarm';
const ENDED_NOTIFICATION_ID = 'sos-ended';
const REPLY_NOTIFICATION_ID = 'sos-reply';
const STALLED_NOTIFICATION_ID = 'sos-stalled';

// The quick-settings tile can take the phone offline without showing Home.
const selectIsStalled = ({sos, settings}) =>
  sos.own !== null && !settings.online;

const selectHasUnseenAlert = state => Boolean(selectUnseenAlert(state));

// Of the automatic receipts, only the first is worth a notification.
const getReplyKey = (reply, previous, own) => {
  if (reply.isOnWay !== Boolean(previous?.isOnWay)) {
    return reply.isOnWay ? 'sos.own.isOnWay' : 'sos.own.cannotCome';
  }
  return !previous && own.receivers.length === 1 ? 'sos.own.hasReceived' : null;
};

const createNotifications = ({services: {notifier}, logger}) => {
  const runInOrder = createTaskQueue();
  const runTask = task => runInOrder(task).catch(logger.logErrorIn('notifier'));
  return {
    // Android launches a full-screen intent for a new notification only.
    showNotification: (kind, id, title, body) =>
      runTask(async () => {
        await notifier.cancel(id);
        await notifier.show(kind, title, body, {id, route: HOME_ROUTE});
      }),
    cancelNotification: id => runTask(() => notifier.cancel(id)),
  };
};

/**
 * Gets the user's attention. The sound, the vibration, the notification and the
 * screen do not depend on each other, since Android can withhold any of them.
 */
export const startSosAlarm = (context, {sender, receiver}) => {
  const {services, store, i18n, voice} = context;
  const alarm = createAlarm(context);
  const {showNotification, cancelNotification} = createNotifications(context);

  const takeReplyToken = createRateLimiter(
    services.clock,
    REPLY_NOTIFICATION_RATE,
  );

  const raiseAlarm = ({name}) => {
    const title = i18n.t('sos.alert.title', {name});
    const body = i18n.t('sos.alert.notification');
    cancelNotification(ENDED_NOTIFICATION_ID);
    showNotification('sos', ALARM_NOTIFICATION_ID, title, body);
    alarm.startAlarm();
  };

  const reportEnd = ({name}) => {
    const title = i18n.t('sos.alert.safeTitle', {name});
    const body = i18n.t('sos.alert.safeMessage');
    showNotification('alert', ENDED_NOTIFICATION_ID, title, body);
  };

  const reportReply = (reply, previous) => {
    const key = getReplyKey(reply, previous, store.getState().sos.own);
    if (key && takeReplyToken(reply.id)) {
      const title = i18n.t(key, {name: reply.name});
      const body = i18n.t('sos.own.title');
      showNotification('alert', REPLY_NOTIFICATION_ID, title, body);
      alarm.vibrateOnce(REPLY_PATTERN_MS);
    }
  };

  const reportStall = isStalled => {
    if (isStalled) {
      const title = i18n.t('sos.own.notSending');
      const body = i18n.t('sos.own.offline');
      showNotification('alert', STALLED_NOTIFICATION_ID, title, body);
    } else {
      cancelNotification(STALLED_NOTIFICATION_ID);
    }
  };

  alarm.on('changed', isRinging => store.dispatch(ringingChanged(isRinging)));
  alarm.on('changed', isRinging => voice.setSuspended(isRinging));
  receiver.on('alarmed', raiseAlarm);
  receiver.on('ended', reportEnd);
  sender.on('replied', reportReply);

  watchState(store, selectIsStalled, reportStall);
  watchState(store, selectHasUnseenAlert, hasUnseenAlert => {
    if (!hasUnseenAlert) {
      alarm.stopAlarm();
      cancelNotification(ALARM_NOTIFICATION_ID);
    }
  });
  watchState(
    store,
    state => state.sos.own === null,
    hasEnded => hasEnded && cancelNotification(REPLY_NOTIFICATION_ID),
  );
  watchState(
    store,
    state => state.sos.openSenderId !== null,
    services.system.setShownOverLockScreen,
  );

  // The process may have died while the alarm was ringing.
  const unseenAlert = selectUnseenAlert(store.getState());
  if (unseenAlert) {
    raiseAlarm(unseenAlert);
  }

  return {
    vibrateOnce: alarm.vibrateOnce,
    silenceAlarm: () => {
      receiver.markAllSeen();
      alarm.stopAlarm();
    },
    testAlarm: () => {
      if (!store.getState().sos.isRinging) {
        alarm.startAlarm(TEST_DURATION_MS);
      }
    },
  };
};
