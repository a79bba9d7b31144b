import {MINUTE_MS} from '../utils/time';

export const MAX_RECEIVER_COUNT = 200;
const ACCURATE_FIX_M = 25;
const OUTDATED_FIX_MS = 2 * MINUTE_MS;

export const isAccurateFix = fix => fix.accuracyM <= ACCURATE_FIX_M;

/** Returns true if `fix` should not wait for the next regular update. */
export const isUrgentFix = (fix, sentFix) =>
  sentFix === null ||
  fix.measuredAtMs - sentFix.measuredAtMs > OUTDATED_FIX_MS ||
  (!isAccurateFix(sentFix) && fix.accuracyM <= sentFix.accuracyM / 2);

/**
 * Returns `receivers` with `receiver` recorded, or the same array if that is no
 * news. People on their way come first, so a full list drops them last.
 */
export const addReceiver = (receivers, receiver) => {
  const known = receivers.find(({id}) => id === receiver.id);
  if (known && receiver.version <= known.version) {
    return receivers;
  }
  const all = [...receivers.filter(other => other !== known), receiver];
  const kept = [
    ...all.filter(({isOnWay}) => isOnWay),
    ...all.filter(({isOnWay}) => !isOnWay),
  ].slice(0, MAX_RECEIVER_COUNT);
  return kept.includes(receiver) ? kept : receivers;
};

/**
 * Returns true if the author of `reply` would not learn the state of `own` by
 * itself: it holds a higher version than the updates have, or missed the end.
 */
export const isReceiverOutOfSync = (own, {sosId, sosVersion}) => {
  if (sosVersion > own.version) {
    // The user has not ended an SOS that this phone does not remember.
    return own.isActive || sosId === own.sosId;
  }
  return sosVersion < own.version && !own.isActive;
};

/** Returns `own` with its times moved along with a clock that was set. */
export const shiftOwnTimes = (own, stepMs) => ({
  ...own,
  startedAtMs: own.startedAtMs + stepMs,
  fix: own.fix && {...own.fix, measuredAtMs: own.fix.measuredAtMs + stepMs},
});
