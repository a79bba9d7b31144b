import {MINUTE_MS} from '../utils/time';

export const MAX_ALERT_COUNT = 128;
export const MAX_ALARMS_PER_WINDOW = 5;
export const ALARM_WINDOW_MS = 10 * MINUTE_MS;
const MISSED_UPDATES_MS = 3 * MINUTE_MS;

/** Returns true if an active SOS has missed several of its regular updates. */
export const isAlertStale = ({isActive, updatedAtMs}, nowMs) =>
  isActive && nowMs - updatedAtMs > MISSED_UPDATES_MS;

const createFix = ({ageMs, ...position}, sentAtMs) => ({
  ...position,
  measuredAtMs: sentAtMs - ageMs,
});

// `answerVersion` is 0 until the user answers, and rises with each answer.
const NO_ANSWER = {isOnWay: false, answerVersion: 0};

const getUserState = (previous, {sosId, isActive}) => {
  if (!isActive) {
    // "Is safe" is news only to someone who still has the SOS on screen.
    const isDismissed = previous?.isDismissed ?? true;
    return {...NO_ANSWER, hasAlarmed: true, isUnseen: false, isDismissed};
  }
  if (previous?.isActive && previous.sosId === sosId) {
    const {isOnWay, answerVersion, hasAlarmed, isUnseen, isDismissed} =
      previous;
    return {isOnWay, answerVersion, hasAlarmed, isUnseen, isDismissed};
  }
  const isUnseen = previous?.isUnseen ?? false;
  return {...NO_ANSWER, hasAlarmed: false, isUnseen, isDismissed: false};
};

/**
 * Returns the alert of one sender after an SOS packet, or null if the packet is
 * not newer than `previous`.
 * @param sentAtMs When the packet was made, on this phone's clock.
 */
export const applySosPacket = (
  previous,
  {senderId, version, sos, sentAtMs},
) => {
  if (previous && version <= previous.version) {
    return null;
  }
  const {ageMs, fix, ...details} = sos;
  return {
    ...details,
    ...getUserState(previous, sos),
    senderId,
    version,
    startedAtMs: sentAtMs - ageMs,
    updatedAtMs: sentAtMs,
    fix: fix && sos.isActive ? createFix(fix, sentAtMs) : null,
    alarmTimesMs: previous?.alarmTimesMs ?? [],
  };
};

/**
 * Returns `alert` with its alarm raised, or unchanged if none is due. An alarm
 * over the sender's limit stays due, and is raised by a later update.
 */
export const raiseDueAlarm = (alert, nowMs) => {
  const recentTimesMs = alert.alarmTimesMs.filter(
    timeMs => Math.abs(nowMs - timeMs) < ALARM_WINDOW_MS,
  );
  if (alert.hasAlarmed || recentTimesMs.length >= MAX_ALARMS_PER_WINDOW) {
    return alert;
  }
  return {
    ...alert,
    hasAlarmed: true,
    isUnseen: true,
    isDismissed: false,
    alarmTimesMs: [...recentTimesMs, nowMs],
  };
};

const getImportance = ({isActive, isDismissed, isOnWay}) =>
  Number(isActive) + Number(!isDismissed) + Number(isOnWay);

/**
 * Returns the alert to forget when the table is full: the least important, and
 * of those the last one added, so that a flood of senders displaces itself.
 */
export const findAlertToEvict = alerts =>
  alerts.reduce((least, alert) =>
    getImportance(alert) <= getImportance(least) ? alert : least,
  );
