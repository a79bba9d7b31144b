/**
 * Runs `runTask` once for any number of `schedule` calls, after the delay of
 * the first. The CPU stays awake until then.
 */
export const createCoalescedTask = (clock, runTask) => {
  let releaseTimer = null;

  const cancel = () => {
    releaseTimer?.();
    releaseTimer = null;
  };

  const schedule = delayMs => {
    if (releaseTimer) {
      return;
    }
    const releaseWakeLock = clock.acquireWakeLock();
    const cancelTimer = clock.startTimer(delayMs, () => {
      releaseTimer = null;
      try {
        runTask();
      } finally {
        releaseWakeLock();
      }
    });
    releaseTimer = () => {
      cancelTimer();
      releaseWakeLock();
    };
  };

  return {schedule, cancel};
};
