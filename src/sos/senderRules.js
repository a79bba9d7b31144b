import {MINUTE_MS, SECOND_MS} from '../utils/time';

export const MAX_RECEIVER_COUNT = 200;
const ACCURATE_FIX_M = 25;
const OUTDATED_FIX_MS = 2 * MINUTE_MS;
// Leaves room in the 32-bit version for updates under an absurd clock.
const MAX_CLOCK_VERSION = 2 ** 32 - 2 ** 24;

/**
 * Returns the version of the next packet. It is at least the time in seconds,
 * so it still rises after a restart that lost the stored version.
 */
export const getNextVersion = (previousVersion, nowMs) =>
  Math.max(
    previousVersion + 1,
    Math.min(Math.floor(nowMs / SECOND_MS), MAX_CLOCK_VERSION),
  );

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
  if (known && (known.isOnWay || !receiver.isOnWay)) {
    return receivers;
  }
  const all = [...receivers.filter(other => other !== known), receiver];
  const kept = [
    ...all.filter(({isOnWay}) => isOnWay),
    ...all.filter(({isOnWay}) => !isOnWay),
  ].slice(0, MAX_RECEIVER_COUNT);
  return kept.includes(receiver) ? kept : receivers;
};
