import {NativeModules} from 'react-native';

const {EarshotAlarm} = NativeModules;

const getTotalMs = patternMs =>
  patternMs.reduce((totalMs, durationMs) => totalMs + durationMs, 0);

/** The `vibrator` service. Other vibrations do not interrupt an alarm. */
export const createVibrator = ({clock}) => {
  let cancelRestart = null;

  // Android cancels an app's vibration when the screen turns off.
  const repeatAlarm = patternMs => {
    EarshotAlarm.vibrate(patternMs, true);
    cancelRestart = clock.startTimer(getTotalMs(patternMs), () =>
      repeatAlarm(patternMs),
    );
  };

  return {
    vibrate: (patternMs, {isAlarm = false} = {}) => {
      if (isAlarm) {
        cancelRestart?.();
        repeatAlarm(patternMs);
      } else if (!cancelRestart) {
        EarshotAlarm.vibrate(patternMs, false);
      }
    },

    cancel: () => {
      cancelRestart?.();
      cancelRestart = null;
      EarshotAlarm.cancelVibration();
    },
  };
};
