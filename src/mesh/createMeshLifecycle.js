import {createTaskQueue} from '../utils/createTaskQueue';
import {waitForDelay} from '../utils/time';
import {hasRadioOn} from './transport/startErrors';

// Nearby can refuse to start for a moment after a radio was switched.
const RESTART_DELAYS_MS = [1000, 3000];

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
  let radioChangeCount = 0;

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

  const restartTransport = async (isCurrent, [delayMs, ...laterDelaysMs]) => {
    const shouldRetry = await runInOrder(async () => {
      if (!isCurrent()) {
        return false;
      }
      try {
        await transport.stop();
        await startTransport(activeOptions);
        return false;
      } catch ({code}) {
        if (code === 'START_FAILED' && delayMs) {
          return true;
        }
        await failMesh(code);
        return false;
      }
    });
    if (shouldRetry) {
      await waitForDelay(clock, delayMs);
      await restartTransport(isCurrent, laterDelaysMs);
    }
  };

  const handleRadioChange = async radioState => {
    const changeNumber = ++radioChangeCount;
    const options = await runInOrder(() => activeOptions);
    const isCurrent = () =>
      options !== null &&
      options === activeOptions &&
      changeNumber === radioChangeCount;
    await restartTransport(
      isCurrent,
      hasRadioOn(radioState) ? RESTART_DELAYS_MS : [],
    );
  };

  nearby.on('radioStateChanged', radioState =>
    handleRadioChange(radioState).catch(error =>
      logger.logError('mesh.restartTransport', error),
    ),
  );

  return {
    start: options => runInOrder(() => startMesh(options)),
    stop: () => runInOrder(stopMesh),
    isOnline: () => activeOptions !== null,
  };
};
