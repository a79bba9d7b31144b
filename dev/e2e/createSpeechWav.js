import {FRAME_MS, SAMPLE_RATE_HZ} from '../../src/voice/audioFormat';
import {createSampleFrame} from '../preview/services/createSampleFrame';
import {encodeWav} from '../sounds/encodeWav';

const DURATION_MS = 3000;

/** Returns a WAV file of synthesized vowels, for Chromium's fake microphone. */
export const createSpeechWav = () => {
  const frames = Array.from({length: DURATION_MS / FRAME_MS}, (_, index) => [
    ...createSampleFrame(index),
  ]);
  return encodeWav(Int16Array.from(frames.flat()), SAMPLE_RATE_HZ);
};
