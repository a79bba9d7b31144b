import {MINUTE_MS, SECOND_MS} from '../utils/time';
import {createGuardedEvents} from './createGuardedEvents';

export const ALARM_TIMEOUT_MS = 10 * MINUTE_MS;
const SOUND_RETRY_MS = 3 * SECOND_MS;
// Morse code for SOS, as off and on durations.
const ALARM_PATTERN_MS = [
  600, 150, 150, 150, 150, 150, 400, 450, 150, 450, 150, 450, 400, 150, 150,
  150, 150, 150,
];

/**
 * The alarm's sound and vibration. It stops after `ALARM_TIMEOUT_MS`, so that an
 * unattended phone keeps its battery for relaying. Event: `changed(isRinging)`.
 */
export const createAlarm = ({services: {clock, sounds, vibrator}, logger}) => {
  const events = createGuardedEvents(logger);
  let isRinging = false;
  let cancelTimeout = null;
  let cancelRetry = null;
  let releaseWakeLock = null;

  const startSound = async () => {
    try {
      await sounds.startAlarm();
    } catch (error) {
      logger.logError('alarm', error);
      if (isRinging) {
        cancelRetry = clock.startTimer(SOUND_RETRY_MS, startSound);
      }
    }
  };

  const stopAlarm = () => {
    if (!isRinging) {
      return;
    }
    isRinging = false;
    cancelTimeout();
    cancelRetry?.();
    sounds.stopAlarm().catch(logger.logErrorIn('alarm'));
    vibrator.cancel();
    releaseWakeLock();
    events.emit('changed', false);
  };

  const startAlarm = (timeoutMs = ALARM_TIMEOUT_MS) => {
    cancelTimeout?.();
    cancelTimeout = clock.startTimer(timeoutMs, stopAlarm);
    if (!isRinging) {
      isRinging = true;
      releaseWakeLock = clock.acquireWakeLock();
      // Voice stops first, since its end cue would replace the vibration.
      events.emit('changed', true);
      startSound();
      vibrator.vibrate(ALARM_PATTERN_MS, {isAlarm: true});
    }
  };

  /** Vibrates once, unless that would interrupt the alarm. */
  const vibrateOnce = patternMs => {
    if (!isRinging) {
      vibrator.vibrate(patternMs, {isAlarm: false});
    }
  };

  return {startAlarm, stopAlarm, vibrateOnce, on: events.on};
};
