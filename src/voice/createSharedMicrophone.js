import {createDeadlineTimer} from '../utils/createDeadlineTimer';
import {createTaskQueue} from '../utils/createTaskQueue';
import {measureLevel} from './audioFormat';

// Long enough for a Bluetooth headset to open its voice link.
const FRAME_TIMEOUT_MS = 4000;

const getErrorCode = ({code}) =>
  code === 'MICROPHONE_DENIED' ? code : 'MICROPHONE_BUSY';

/** Keeps the microphone open exactly while it has a consumer. */
export const createSharedMicrophone = ({services, logger}) => {
  const {microphone, clock} = services;
  const consumers = new Set();
  const runInOrder = createTaskQueue();
  let session = null;

  const runTask = task => runInOrder(task).catch(logger.logErrorIn('voice'));

  const stopSession = () => {
    session = null;
    frameTimer.clearDeadline();
    runTask(() => microphone.stop());
  };

  const failConsumers = error => {
    const failedConsumers = [...consumers];
    consumers.clear();
    stopSession();
    failedConsumers.forEach(({onError}) => onError(getErrorCode(error)));
  };

  const frameTimer = createDeadlineTimer(clock, () => failConsumers({}));

  const expectFrame = () =>
    frameTimer.setDeadline(clock.getMonotonicMs() + FRAME_TIMEOUT_MS);

  // Each session restarts the capture, so it gets no audio of the one before.
  const startSession = () => {
    const started = {isCapturing: false};
    session = started;
    expectFrame();
    runTask(async () => {
      if (session === started) {
        started.isCapturing = true;
        await microphone
          .start()
          .catch(error => session === started && failConsumers(error));
      }
    });
  };

  microphone.on('error', failConsumers);
  microphone.on('frame', pcmFrame => {
    if (session?.isCapturing) {
      expectFrame();
      const capture = {pcmFrame, level: measureLevel(pcmFrame)};
      [...consumers].forEach(({onCapture}) => onCapture(capture));
    }
  });

  /**
   * Calls `onCapture({pcmFrame, level})` until the returned function is called,
   * or until `onError(code)`.
   */
  const openMicrophone = consumer => {
    consumers.add(consumer);
    if (!session) {
      startSession();
    }
    return () => {
      if (consumers.delete(consumer) && consumers.size === 0) {
        stopSession();
      }
    };
  };

  return {openMicrophone};
};
