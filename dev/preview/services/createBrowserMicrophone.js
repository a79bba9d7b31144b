import {createNanoEvents} from 'nanoevents';

import {startInterval} from '../../../src/utils/time';
import {FRAME_MS} from '../../../src/voice/audioFormat';
import {createNativeError} from '../../../test/fakes/createNativeError';
import {createSampleFrame} from './createSampleFrame';

/** The `microphone` service: the computer's, or a sample if there is none. */
export const createBrowserMicrophone = ({hardware, scheduler, isAllowed}) => {
  const events = createNanoEvents();
  let capture = Promise.resolve(null);

  const emitFrame = pcmFrame => events.emit('frame', pcmFrame);

  const playSample = () => {
    let frameIndex = 0;
    return startInterval(scheduler, FRAME_MS, () =>
      emitFrame(createSampleFrame(frameIndex++)),
    );
  };

  const openSource = async () => {
    try {
      return hardware.usesSample
        ? playSample()
        : await hardware.openMicrophone(emitFrame);
    } catch {
      hardware.usesSample = true;
      return playSample();
    }
  };

  const stopMicrophone = async () => {
    const previousCapture = capture;
    capture = Promise.resolve(null);
    const stopCapture = await previousCapture;
    stopCapture?.();
  };

  const startMicrophone = async () => {
    if (!isAllowed()) {
      throw createNativeError('MICROPHONE_DENIED');
    }
    capture = stopMicrophone().then(openSource);
    await capture;
  };

  return {
    start: startMicrophone,
    stop: stopMicrophone,
    on: events.on.bind(events),
    handleProcessDeath: stopMicrophone,
  };
};
