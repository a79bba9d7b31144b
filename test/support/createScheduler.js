import TinyQueue from 'tinyqueue';

const compareTimers = (first, second) =>
  first.dueAtMs - second.dueAtMs || first.order - second.order;

const flushWithImmediate = () => new Promise(resolve => setImmediate(resolve));

/**
 * Virtual time, shared by all phones of a test or a simulation.
 * `flushMicrotasks` runs after each timer, so promise chains take no time.
 */
export const createScheduler = (flushMicrotasks = flushWithImmediate) => {
  const timers = new TinyQueue([], compareTimers);
  let nowMs = 0;
  let timerCount = 0;

  const startTimer = (delayMs, callback) => {
    const dueAtMs = nowMs + Math.max(0, delayMs);
    const timer = {dueAtMs, order: timerCount++, callback};
    timers.push(timer);
    return () => {
      timer.callback = null;
    };
  };

  const advanceTime = async durationMs => {
    const endMs = nowMs + durationMs;
    await flushMicrotasks();
    while (timers.length > 0 && timers.peek().dueAtMs <= endMs) {
      const {dueAtMs, callback} = timers.pop();
      if (callback) {
        nowMs = dueAtMs;
        callback();
        await flushMicrotasks();
      }
    }
    nowMs = endMs;
  };

  return {getNowMs: () => nowMs, startTimer, advanceTime};
};
