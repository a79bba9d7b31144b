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
  let isOpen = false;

  const failConsumers = error => {
    const failedConsumers = [...consumers];
    consumers.clear();
    updateCapture();
    failedConsumers.forEach(({onError}) => onError(getErrorCode(error)));
  };

  const frameTimer = createDeadlineTimer(clock, () => failConsumers({}));

  const expectFrame = () =>
    frameTimer.setDeadline(clock.getMonotonicMs() + FRAME_TIMEOUT_MS);

  const updateCapture = () =>
    runInOrder(async () => {
      if (consumers.size > 0 && !isOpen) {
        isOpen = true;
        expectFrame();
        await microphone.start().catch(failConsumers);
      } else if (consumers.size === 0 && isOpen) {
        isOpen = false;
        frameTimer.clearDeadline();
        await microphone.stop();
      }
    }).catch(logger.logErrorIn('voice'));

  microphone.on('error', failConsumers);
  microphone.on('frame', pcmFrame => {
    if (isOpen && consumers.size > 0) {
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
    updateCapture();
    return () => {
      consumers.delete(consumer);
      updateCapture();
    };
  };

  return {openMicrophone};
};
