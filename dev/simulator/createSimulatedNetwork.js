import {createFakeNetwork} from '../../test/support/createFakeNetwork';
import {createScheduler} from '../../test/support/createScheduler';
import {createSharedCrypto} from './createSharedCrypto';

// A tick that a microtask queues runs once all microtasks have, and unlike
// setImmediate it costs no turn of the event loop.
const flushWithTick = () =>
  new Promise(resolve => {
    Promise.resolve().then(() => process.nextTick(resolve));
  });

export const createSimulationScheduler = () => createScheduler(flushWithTick);

/** A test network tuned for many phones. `options` holds `seed` and `radio`. */
export const createSimulatedNetwork = options =>
  createFakeNetwork({
    scheduler: createSimulationScheduler(),
    crypto: createSharedCrypto(),
    ...options,
  });
