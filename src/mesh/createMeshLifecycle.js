import {createTaskQueue} from '../utils/createTaskQueue';
import {waitForDelay} from '../utils/time';

// Nearby can refuse to start for a moment after a radio was switched.
const RESTART_DELAYS_MS = [1000, 3000];

const areRadioStatesEqual = (first, second) =>
  first?.isBluetoothOn === second.isBluetoothOn &&
  first?.isWifiOn === second.isWifiOn;

/**
 * Starts and stops the mesh, one request at a time, and restarts the transport
 * when a radio is switched, because Nearby's links do not survive that.
 * Emits `started`, `stopped` and `failed({code})` on `events`.
 */
export const createMeshLifecycle = ({
  services: {clock, nearby},
  logger,
  events,
  transport,
  openChannel,
  closeChannel,
}) => {
  const runInOrder = createTaskQueue();
  let activeOptions = null;
  let radioState = null;

  const startTransport = ({channelNumber, passHash, isPowerSaving}) =>
    transport.start(channelNumber, passHash, {isPowerSaving});

  const stopMesh = async () => {
    if (activeOptions) {
      activeOptions = null;
      await transport.stop();
      closeChannel();
      events.emit('stopped');
    }
  };

  const startMesh = async options => {
    await stopMesh();
    radioState = await nearby.getRadioState().catch(() => null);
    await openChannel(options);
    try {
      await startTransport(options);
    } catch (error) {
      closeChannel();
      throw error;
    }
    activeOptions = {...options};
    events.emit('started');
  };

  const failMesh = async code => {
    await stopMesh();
    events.emit('failed', {code});
  };

  /** Resolves false if Nearby refused and `canRetry` is set. */
  const restartTransport = async canRetry => {
    try {
      await transport.stop();
      await startTransport(activeOptions);
    } catch ({code}) {
      if (code === 'START_FAILED' && canRetry) {
        return false;
      }
      await failMesh(code);
    }
    return true;
  };

  const handleRadioChange = async nextState => {
    if (areRadioStatesEqual(radioState, nextState)) {
      return;
    }
    radioState = nextState;
    const options = await runInOrder(() => activeOptions);
    const isObsolete = () =>
      options === null || options !== activeOptions || radioState !== nextState;
    const attemptRestart = canRetry =>
      runInOrder(() => isObsolete() || restartTransport(canRetry));
    for (const delayMs of RESTART_DELAYS_MS) {
      if (await attemptRestart(true)) {
        return;
      }
      await waitForDelay(clock, delayMs);
    }
    await attemptRestart(false);
  };

  nearby.on('radioStateChanged', nextState =>
    handleRadioChange(nextState).catch(error =>
      logger.logError('mesh.restartTransport', error),
    ),
  );

  return {
    start: options => runInOrder(() => startMesh(options)),
    stop: () => runInOrder(stopMesh),
    isOnline: () => activeOptions !== null,
  };
};
