/**
 * Runs `runTask` once for any number of `scheduleRun` calls, after the delay of
 * the first. The CPU stays awake until then.
 */
export const createCoalescedTask = (clock, runTask) => {
  let releaseTimer = null;

  const cancelRun = () => {
    releaseTimer?.();
    releaseTimer = null;
  };

  const scheduleRun = delayMs => {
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

  return {scheduleRun, cancelRun};
};
