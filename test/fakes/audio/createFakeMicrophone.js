import {createNanoEvents} from 'nanoevents';

import {FRAME_MS, FRAME_SAMPLE_COUNT} from '../../../src/voice/audioFormat';
import {createNativeError} from '../createNativeError';

export const SPEECH_AMPLITUDE = 6000;

// Uneven syllables, so that level meters and waveforms show a shape.
const getSyllableGain = timeMs =>
  0.15 + 0.85 * Math.abs(Math.sin(timeMs / 110) * Math.sin(timeMs / 370)) ** 2;

/**
 * The `microphone` service. Tests set `amplitude` (0 is silence) or
 * `startErrorCode`, or replace `createFrame(capturedAtMs)`.
 */
export const createFakeMicrophone = ({scheduler, permissions}) => {
  const events = createNanoEvents();
  const captureTimes = new WeakMap();
  let cancelTimer = null;

  const scheduleFrame = () => {
    const capturedAtMs = scheduler.getNowMs();
    cancelTimer = scheduler.startTimer(FRAME_MS, () => {
      const pcmFrame = microphone.createFrame(capturedAtMs);
      captureTimes.set(pcmFrame, capturedAtMs);
      scheduleFrame();
      events.emit('frame', pcmFrame);
    });
  };

  const stopCapture = () => {
    cancelTimer?.();
    microphone.isOpen = false;
  };

  const microphone = {
    on: events.on.bind(events),
    start: async () => {
      if (permissions.statuses.microphone !== 'granted') {
        throw createNativeError('MICROPHONE_DENIED');
      }
      if (microphone.startErrorCode) {
        throw createNativeError(microphone.startErrorCode);
      }
      stopCapture();
      microphone.isOpen = true;
      scheduleFrame();
    },
    stop: async () => stopCapture(),

    isOpen: false,
    amplitude: SPEECH_AMPLITUDE,
    startErrorCode: null,
    createFrame: capturedAtMs =>
      new Int16Array(FRAME_SAMPLE_COUNT).fill(
        microphone.amplitude * getSyllableGain(capturedAtMs),
      ),
    getCaptureTimeMs: pcmFrame => captureTimes.get(pcmFrame),
    failCapture: code => {
      stopCapture();
      events.emit('error', {code});
    },
    handleProcessDeath: stopCapture,
  };
  return microphone;
};
