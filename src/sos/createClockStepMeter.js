import {SECOND_MS} from '../utils/time';

const MIN_STEP_MS = 5 * SECOND_MS;

/**
 * Returns a function that tells how far the wall clock was set since its last
 * call, in milliseconds, or 0.
 * @param lastKnownMs A past wall-clock time from before this process started.
 * A clock that is earlier than that counts as set back.
 */
export const createClockStepMeter = (clock, lastKnownMs) => {
  const getOffsetMs = () =>
    Math.round(clock.getWallClockMs() - clock.getMonotonicMs());
  let offsetMs =
    getOffsetMs() + Math.max(0, lastKnownMs - clock.getWallClockMs());

  return () => {
    const stepMs = getOffsetMs() - offsetMs;
    offsetMs += stepMs;
    return Math.abs(stepMs) < MIN_STEP_MS ? 0 : stepMs;
  };
};
