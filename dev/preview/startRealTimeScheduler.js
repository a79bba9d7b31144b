import {createScheduler} from '../../test/support/createScheduler';

const TICK_MS = 4;
const MAX_STEP_MS = 1000;

// Unlike setTimeout, a message is neither delayed to 4 ms nor throttled.
const createTaskBoundary = () => {
  const {port1, port2} = new MessageChannel();
  return () =>
    new Promise(resolve => {
      port1.onmessage = resolve;
      port2.postMessage(null);
    });
};

/**
 * The tests' scheduler, advanced along with real time. Timers keep their order
 * when the browser is late, so a busy computer does not look like a bad radio.
 */
export const startRealTimeScheduler = () => {
  const scheduler = createScheduler(createTaskBoundary());
  const startMs = performance.now();

  const catchUp = async () => {
    const lagMs = performance.now() - startMs - scheduler.getNowMs();
    try {
      await scheduler.advanceTime(Math.min(lagMs, MAX_STEP_MS));
    } finally {
      setTimeout(catchUp, TICK_MS);
    }
  };

  catchUp();
  return scheduler;
};
