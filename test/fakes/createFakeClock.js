export const START_WALL_CLOCK_MS = Date.UTC(2027, 0, 10, 9, 41);

/** The `clock` service on a scheduler. It also measures wake lock time. */
export const createFakeClock = ({
  scheduler,
  clockOffsetMs = 0,
  startWallClockMs = START_WALL_CLOCK_MS,
}) => {
  let wallClockBaseMs = startWallClockMs + clockOffsetMs;
  let processStartMs = scheduler.getNowMs();
  let processNumber = 0;
  const wakeLocks = new Set();
  let lockedSinceMs = 0;
  let lockedTotalMs = 0;

  const getOpenLockMs = () =>
    wakeLocks.size > 0 ? scheduler.getNowMs() - lockedSinceMs : 0;

  const recordLockTime = () => {
    lockedTotalMs += getOpenLockMs();
    lockedSinceMs = scheduler.getNowMs();
  };

  return {
    getMonotonicMs: () => scheduler.getNowMs() - processStartMs,
    getWallClockMs: () => Math.round(wallClockBaseMs + scheduler.getNowMs()),
    startTimer: (delayMs, callback) => {
      const ownerProcessNumber = processNumber;
      return scheduler.startTimer(delayMs, () => {
        if (ownerProcessNumber === processNumber) {
          callback();
        }
      });
    },
    acquireWakeLock: () => {
      const wakeLock = {};
      recordLockTime();
      wakeLocks.add(wakeLock);
      return () => {
        recordLockTime();
        wakeLocks.delete(wakeLock);
      };
    },

    getWakeLockTotalMs: () => lockedTotalMs + getOpenLockMs(),
    shiftWallClock: offsetMs => {
      wallClockBaseMs += offsetMs;
    },
    handleProcessDeath: () => {
      recordLockTime();
      wakeLocks.clear();
      processNumber += 1;
      processStartMs = scheduler.getNowMs();
    },
  };
};
