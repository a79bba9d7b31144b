import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotClock} = NativeModules;

const getMonotonicMs = () => EarshotClock.getElapsedRealtimeMs();

/** All timers share one native wake-up, which is set for the earliest. */
const createTimers = () => {
  const timers = new Set();
  let wakeUpAtMs = Infinity;

  const scheduleWakeUp = dueAtMs => {
    if (dueAtMs < wakeUpAtMs) {
      wakeUpAtMs = dueAtMs;
      EarshotClock.scheduleWakeUp(dueAtMs);
    }
  };

  const runTimer = timer => {
    try {
      // An earlier callback of the same wake-up may have cancelled this timer.
      if (timers.delete(timer)) {
        timer.callback();
      }
    } catch (error) {
      reportUncaughtError(error);
    }
  };

  const runDueTimers = () => {
    const nowMs = getMonotonicMs();
    [...timers]
      .filter(timer => timer.dueAtMs <= nowMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)
      .forEach(runTimer);
    wakeUpAtMs = Infinity;
    scheduleWakeUp(
      [...timers].reduce(
        (earliestMs, timer) => Math.min(earliestMs, timer.dueAtMs),
        Infinity,
      ),
    );
  };

  const finishEvent = eventNumber => {
    if (getMonotonicMs() >= wakeUpAtMs) {
      runDueTimers();
    }
    EarshotClock.finishEvent(eventNumber);
  };

  DeviceEventEmitter.addListener('EarshotClock.wakeUp', ({eventNumber}) => {
    runDueTimers();
    finishEvent(eventNumber);
  });
  // Android drops the alarm of an app that it has frozen in the background.
  AppState.addEventListener('change', runDueTimers);

  const startTimer = (delayMs, callback) => {
    const timer = {dueAtMs: getMonotonicMs() + delayMs, callback};
    timers.add(timer);
    scheduleWakeUp(timer.dueAtMs);
    return () => {
      timers.delete(timer);
    };
  };

  return {startTimer, finishEvent};
};

const createWakeLockAcquirer = () => {
  const holders = new Set();
  return () => {
    const holder = {};
    if (holders.add(holder).size === 1) {
      EarshotClock.setWakeLockHeld(true);
    }
    return () => {
      if (holders.delete(holder) && holders.size === 0) {
        EarshotClock.setWakeLockHeld(false);
      }
    };
  };
};

/**
 * Returns the `clock` service; React Native's own timers stop with the activity.
 * `finishEvent(eventNumber)` runs the timers that deep sleep delayed, and ends
 * the wake lock that Kotlin took for a handled event.
 */
export const createClock = () => {
  const {startTimer, finishEvent} = createTimers();
  const clock = {
    getMonotonicMs,
    getWallClockMs: () => Date.now(),
    startTimer,
    acquireWakeLock: createWakeLockAcquirer(),
  };
  return {clock, finishEvent};
};
