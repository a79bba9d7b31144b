import {settingsChanged} from '../redux/settingsSlice';
import {updateSettings} from '../redux/settingsThunks';
import {
  alertsChanged,
  countdownChanged,
  ownSosChanged,
  selectLocationErrorCode,
  setSosStatusOpen,
  sosWriteFinished,
} from '../redux/sosSlice';
import {
  COUNTDOWN_SECONDS,
  createCountdown,
  shouldResumeCountdown,
} from '../sos/createCountdown';
import {createHeadingFeed} from '../sos/createHeadingFeed';
import {createPositionFeed} from '../sos/createPositionFeed';
import {createSosReceiver} from '../sos/createSosReceiver';
import {createSosSender} from '../sos/createSosSender';
import {openSosRecords} from '../storage/openSosRecords';
import {startSosAlarm} from './startSosAlarm';
import {startSosHistory} from './startSosHistory';
import {watchState} from './watchState';

// The countdown counts: Android grants a service location access only while the
// app is on screen, and the phone may be in a pocket 3 s later.
const selectIsSharingPosition = state =>
  (state.sos.own !== null || state.sos.secondsLeft !== null) &&
  selectLocationErrorCode(state) === null;

const readSenderDetails = ({profile, checks}) => ({
  name: profile.name,
  color: profile.color,
  batteryLevel: checks.deviceState.batteryLevel,
});

// An SOS counts as the choice to be online, so a mesh that cannot start now
// starts by itself later. The choice applies even if it cannot be stored.
const keepOnline = ({store, connection, logger}) => {
  store.dispatch(settingsChanged({online: true}));
  store
    .dispatch(updateSettings({online: true}))
    .catch(logger.logErrorIn('sos'));
  connection.resumeConnection();
};

const connectSender = (context, {records, positionFeed, getSenderDetails}) => {
  const {store, connection} = context;
  const {storedSos} = records;
  store.dispatch(ownSosChanged(storedSos));
  const sender = createSosSender(context, {
    storedSos,
    positionFeed,
    getSenderDetails,
  });
  sender.on('changed', own => {
    records.saveOwn(own);
    store.dispatch(ownSosChanged(own));
  });
  watchState(store, selectIsSharingPosition, connection.setUsesLocation);
  return sender;
};

const connectReceiver = (context, {records, getSenderDetails}) => {
  const {store, peers} = context;
  const {storedAlerts, flushStorage} = records;
  store.dispatch(alertsChanged(storedAlerts));
  const receiver = createSosReceiver(context, {
    storedAlerts,
    flushStorage,
    getSenderDetails,
  });
  receiver.on('changed', alerts => {
    records.saveAlerts(alerts);
    store.dispatch(alertsChanged(alerts));
  });
  receiver.on('located', ({senderId, fix}) =>
    peers.recordLocation(senderId, fix),
  );
  return receiver;
};

const connectCountdown = (context, {records, positionFeed}) => {
  const {
    services: {clock},
    store,
  } = context;
  const countdown = createCountdown(context, positionFeed);
  countdown.on('changed', secondsLeft => {
    if (secondsLeft === COUNTDOWN_SECONDS) {
      records.saveCountdownStart(clock.getWallClockMs());
    } else if (secondsLeft === null) {
      records.saveCountdownStart(null);
    }
    store.dispatch(countdownChanged(secondsLeft));
  });
  return countdown;
};

/** Starts SOS, and the position and heading feeds that the views share. */
export const startSos = async context => {
  const {services, store} = context;
  const positionFeed = createPositionFeed(context);
  const parts = {
    positionFeed,
    getSenderDetails: () => readSenderDetails(store.getState()),
    records: await openSosRecords(context, hasSucceeded =>
      store.dispatch(sosWriteFinished(hasSucceeded)),
    ),
  };
  const sender = connectSender(context, parts);
  const receiver = connectReceiver(context, parts);
  const alarm = startSosAlarm(context, {sender, receiver});
  const countdown = connectCountdown(context, parts);
  startSosHistory(context, {sender, receiver});

  const sendSos = () => {
    try {
      keepOnline(context);
    } finally {
      sender.startSos();
    }
    store.dispatch(setSosStatusOpen(true));
  };

  countdown.on('pulse', alarm.vibrateOnce);
  countdown.on('finished', sendSos);
  watchState(store, selectLocationErrorCode, positionFeed.restartSensor);
  const nowMs = services.clock.getWallClockMs();
  if (shouldResumeCountdown(parts.records.storedCountdownStartMs, nowMs)) {
    countdown.startCountdown();
  }

  return {
    positionFeed,
    headingFeed: createHeadingFeed(context, positionFeed),
    startCountdown: countdown.startCountdown,
    cancelCountdown: countdown.cancelCountdown,
    sendSos,
    endSos: sender.endSos,
    answerSos: receiver.answerSos,
    dismissAlerts: receiver.dismissAlerts,
    silenceAlarm: alarm.silenceAlarm,
    testAlarm: alarm.testAlarm,
    onAlarm: listener => receiver.on('alarmed', listener),
  };
};
