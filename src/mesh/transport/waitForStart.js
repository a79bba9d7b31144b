import {AppError} from '../../utils/AppError';

const START_TIMEOUT_MS = 20000;

/**
 * Waits for a Nearby call that starts advertising or discovery. Its task can
 * stay pending indefinitely, which would block every later start and stop.
 */
export const waitForStart = (clock, startPromise) =>
  new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimer(START_TIMEOUT_MS, () =>
      reject(
        new AppError(
          'START_FAILED',
          `Nearby did not start within timeoutMs=${START_TIMEOUT_MS}`,
        ),
      ),
    );
    startPromise.then(resolve, reject).finally(cancelTimeout);
  });
