import {SECOND_MS} from '../utils/time';

// Leaves room in the 32-bit version for updates under an absurd clock.
const MAX_CLOCK_VERSION = 2 ** 32 - 2 ** 24;

/**
 * Returns the version of the next packet in a slot. It is at least the time in
 * seconds, so it still rises after a restart that lost the stored version.
 */
export const getNextVersion = (previousVersion, nowMs) =>
  Math.max(
    previousVersion + 1,
    Math.min(Math.floor(nowMs / SECOND_MS), MAX_CLOCK_VERSION),
  );

/** Returns `version`, raised above a receiver's `heldVersion` if that leaves room. */
export const getVersionAbove = (version, heldVersion) =>
  Math.max(version, Math.min(heldVersion + 1, MAX_CLOCK_VERSION));
