import {MINUTE_MS, SECOND_MS, startInterval} from '../utils/time';
import {createGuardedEvents} from './createGuardedEvents';

export const COUNTDOWN_SECONDS = 3;
const TICK_PATTERN_MS = [0, 80];
const FINISH_PATTERN_MS = [0, 600];
const MAX_RESUME_AGE_MS = 15 * MINUTE_MS;

/** Returns true if a countdown that died with its process should run again. */
export const shouldResumeCountdown = (startedAtMs, nowMs) =>
  startedAtMs !== null && Math.abs(nowMs - startedAtMs) < MAX_RESUME_AGE_MS;

/**
 * The seconds in which an SOS can be cancelled. It finishes with the screen off
 * too, and gives GPS a head start. Events: `changed(secondsLeft | null)`,
 * `pulse(patternMs)` and `finished`.
 */
export const createCountdown = ({services: {clock}, logger}, positionFeed) => {
  const events = createGuardedEvents(logger);
  let cleanups = [];

  const cancelCountdown = () => {
    cleanups.forEach(runCleanup => runCleanup());
    cleanups = [];
    events.emit('changed', null);
  };

  const reportTick = secondsLeft => {
    if (secondsLeft > 0) {
      events.emit('changed', secondsLeft);
      events.emit('pulse', TICK_PATTERN_MS);
    } else {
      events.emit('finished');
      events.emit('pulse', FINISH_PATTERN_MS);
      cancelCountdown();
    }
  };

  const startCountdown = () => {
    if (cleanups.length > 0) {
      return;
    }
    let secondsLeft = COUNTDOWN_SECONDS;
    cleanups = [
      clock.acquireWakeLock(),
      startInterval(clock, SECOND_MS, () => reportTick(--secondsLeft)),
      positionFeed.subscribe(() => {}),
    ];
    reportTick(secondsLeft);
  };

  return {startCountdown, cancelCountdown, on: events.on};
};
