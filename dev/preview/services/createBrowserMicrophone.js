import {createNanoEvents} from 'nanoevents';

import {startInterval} from '../../../src/utils/time';
import {FRAME_MS, FRAME_SAMPLE_COUNT} from '../../../src/voice/audioFormat';
import {createNativeError} from '../../../test/fakes/createNativeError';
import {createSampleFrame} from './createSampleFrame';

const MAX_QUEUED_FRAME_COUNT = 25;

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

  // Frames are passed on in the scheduler's time, which lags on a busy computer.
  const captureMicrophone = async () => {
    const frames = [];
    const closeMicrophone = await hardware.openMicrophone(pcmFrame => {
      frames.push(pcmFrame);
      frames.splice(0, frames.length - MAX_QUEUED_FRAME_COUNT);
    });
    const stopInterval = startInterval(scheduler, FRAME_MS, () =>
      emitFrame(frames.shift() ?? new Int16Array(FRAME_SAMPLE_COUNT)),
    );
    return () => {
      stopInterval();
      closeMicrophone();
    };
  };

  const openSource = async () => {
    try {
      return hardware.usesSample ? playSample() : await captureMicrophone();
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
