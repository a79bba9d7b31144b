import {SECOND_MS} from '../utils/time';
import {isAccurateFix} from './senderRules';

const PAUSE_MS = 30 * SECOND_MS;

/**
 * Calls `onFix(fix, isLive)` for as long as an SOS lasts, which can be hours:
 * GPS pauses after each accurate fix, and is retried after an error.
 * @returns A function that stops tracking.
 */
export const trackPosition = (clock, positionFeed, onFix) => {
  let unsubscribe = null;
  let cancelTimer = null;
  let reportedFix = null;

  const stopTracking = () => {
    cancelTimer?.();
    unsubscribe?.();
    unsubscribe = null;
  };

  const handleSnapshot = ({fix, isLive, errorCode}) => {
    if (errorCode) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(PAUSE_MS, positionFeed.restartSensor);
    }
    if (fix && fix !== reportedFix) {
      reportedFix = fix;
      onFix(fix, isLive);
    }
    if (isLive && isAccurateFix(fix)) {
      stopTracking();
      cancelTimer = clock.startTimer(PAUSE_MS, resumeTracking);
    }
  };

  const resumeTracking = () => {
    unsubscribe = positionFeed.subscribe(handleSnapshot);
    handleSnapshot(positionFeed.getSnapshot());
  };

  resumeTracking();
  return stopTracking;
};
