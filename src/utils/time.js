export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Resolves after `delayMs` on the `clock` service. */
export const waitForDelay = (clock, delayMs) =>
  new Promise(resolve => clock.startTimer(delayMs, resolve));

/** Calls `callback` every `intervalMs`. Returns a function that stops it. */
export const startInterval = (clock, intervalMs, callback) => {
  let cancelTimer;
  const scheduleCall = () => {
    cancelTimer = clock.startTimer(intervalMs, () => {
      scheduleCall();
      callback();
    });
  };
  scheduleCall();
  return () => cancelTimer();
};
