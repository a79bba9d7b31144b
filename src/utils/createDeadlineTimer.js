/**
 * A timer for a deadline that is postponed often. Postponing costs no native
 * call: the pending timer fires early and starts another.
 */
export const createDeadlineTimer = (clock, onDeadline) => {
  let deadlineMs = Infinity;
  let timerDueMs = Infinity;
  let cancelTimer = null;

  const clearDeadline = () => {
    cancelTimer?.();
    cancelTimer = null;
    deadlineMs = Infinity;
    timerDueMs = Infinity;
  };

  const handleTimer = () => {
    const postponedMs = deadlineMs > timerDueMs ? deadlineMs : null;
    cancelTimer = null;
    clearDeadline();
    if (postponedMs === null) {
      onDeadline();
    } else {
      setDeadline(postponedMs);
    }
  };

  /** Replaces the deadline with `atMs` on the monotonic clock. */
  const setDeadline = atMs => {
    deadlineMs = atMs;
    if (atMs < timerDueMs) {
      cancelTimer?.();
      timerDueMs = atMs;
      const delayMs = Math.max(0, atMs - clock.getMonotonicMs());
      cancelTimer = clock.startTimer(delayMs, handleTimer);
    }
  };

  return {setDeadline, clearDeadline, isPending: () => deadlineMs !== Infinity};
};
