import {getMessagePosition} from '../sos/sosPayloads';
import {requestRoute, showNotice} from './appSlice';
import {unlockApp} from './appThunks';
import {fixCheck} from './checksThunks';
import {goOnline} from './connectionThunks';
import {updatePeer} from './peerThunks';
import {selectVisibleAlerts, setOpenAlert, setSosStatusOpen} from './sosSlice';

/** Opens the own SOS if one is active. Otherwise goes online while counting. */
export const startSosCountdown =
  () =>
  async (dispatch, getState, {sos, logger}) => {
    if (getState().sos.own) {
      dispatch(setSosStatusOpen(true));
    } else {
      sos.startCountdown();
    }
    await dispatch(goOnline()).catch(logger.logErrorIn('sos'));
  };

export const cancelSosCountdown =
  () =>
  (dispatch, getState, {sos}) =>
    sos.cancelCountdown();

/** Goes online if need be, since others keep the alert until they hear of it. */
export const endSos =
  () =>
  async (dispatch, getState, {sos}) => {
    sos.endSos();
    const isOnline = await dispatch(goOnline());
    dispatch(
      showNotice({key: isOnline ? 'sos.own.ended' : 'sos.own.endWaits'}),
    );
  };

const CHECK_IDS_BY_ERROR_CODE = {
  NEARBY_DENIED: 'nearby',
  RADIOS_OFF: 'bluetooth',
  LOCATION_OFF: 'location',
};

// Nearby also reports a missing permission when only location is refused.
const findFailingCheckId = ({connection: {errorCode}, checks}) =>
  errorCode === 'NEARBY_DENIED' && checks.permissions.nearby === 'granted'
    ? 'location'
    : CHECK_IDS_BY_ERROR_CODE[errorCode];

/** Opens the setting that keeps the phone offline, if any, and tries again. */
export const fixSosConnection = () => async (dispatch, getState) => {
  const checkId = findFailingCheckId(getState());
  if (checkId) {
    await dispatch(fixCheck(checkId));
  }
  await dispatch(goOnline());
};

export const silenceAlarm =
  () =>
  (dispatch, getState, {sos}) =>
    sos.silenceAlarm();

export const testAlarm =
  () =>
  (dispatch, getState, {sos}) =>
    sos.testAlarm();

export const showAlert = senderId => dispatch => {
  dispatch(silenceAlarm());
  dispatch(setOpenAlert(senderId));
};

/** Says whether the user is coming. The answer waits until the phone is online. */
export const answerSos =
  (senderId, isOnWay) =>
  async (dispatch, getState, {sos}) => {
    sos.silenceAlarm();
    sos.answerSos(senderId, isOnWay);
    await dispatch(goOnline());
  };

// An alert shows over the phone's lock screen, with the chats right beneath it,
// so everything that takes it away goes through here first.
const unlockToLeave =
  () =>
  (dispatch, getState, {sos, services}) => {
    sos.silenceAlarm();
    return services.system.requestUnlock();
  };

/** Leaves the alert on Home, and opens `route` if one is given. */
export const closeAlert = route => async dispatch => {
  if (await dispatch(unlockToLeave())) {
    dispatch(setOpenAlert(null));
    if (route) {
      dispatch(requestRoute(route));
    }
  }
};

const openNextAlert = () => (dispatch, getState) => {
  const [nextAlert] = selectVisibleAlerts(getState());
  dispatch(setOpenAlert(nextAlert?.senderId ?? null));
};

/** Removes alerts from Home. A new SOS from the same people alarms again. */
export const dismissAlerts =
  senderIds =>
  async (dispatch, getState, {sos}) => {
    if (await dispatch(unlockToLeave())) {
      const wasOpen = getState().sos.openSenderId !== null;
      sos.dismissAlerts(senderIds);
      if (wasOpen) {
        dispatch(openNextAlert());
      }
    }
  };

/** Blocking lasts, so it takes the app lock as well. */
export const blockSosSender = senderId => async (dispatch, getState) => {
  const isAllowed =
    (await dispatch(unlockToLeave())) &&
    (!getState().app.isLocked || (await dispatch(unlockApp())));
  if (isAllowed) {
    await dispatch(updatePeer(senderId, {blocked: true}));
    dispatch(openNextAlert());
  }
};

/** Sends `fix` to a conversation with its accuracy and age. */
export const shareLocation =
  (conversationId, fix, replyToId) =>
  (dispatch, getState, {messaging, services}) =>
    messaging.submitMessage({
      conversationId,
      kind: 'location',
      replyToId,
      ...getMessagePosition(fix, services.clock.getWallClockMs()),
    });

export const openDialer =
  () =>
  (dispatch, getState, {services}) =>
    services.system.openDialer();
