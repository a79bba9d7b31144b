import {
  FRAME_SAMPLE_COUNT,
  SAMPLE_RATE_HZ,
} from '../../../src/voice/audioFormat';

const SYLLABLE_SECONDS = 0.26;
const HARMONIC_COUNT = 18;
const FORMANT_WIDTH_HZ = 160;
const PEAK_AMPLITUDE = 5000;
// A pitch and the first two formants of a vowel, in Hz. Null is a pause.
const SYLLABLES = [
  [150, 730, 1090],
  [170, 530, 1840],
  [135, 570, 840],
  [160, 300, 2290],
  [120, 320, 870],
  null,
];

const computeSample = seconds => {
  const position = seconds / SYLLABLE_SECONDS;
  const syllable = SYLLABLES[Math.floor(position) % SYLLABLES.length];
  if (!syllable) {
    return 0;
  }
  const [pitchHz, ...formantsHz] = syllable;
  let sum = 0;
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const frequencyHz = pitchHz * harmonic;
    for (const formantHz of formantsHz) {
      const detuning = (frequencyHz - formantHz) / FORMANT_WIDTH_HZ;
      sum +=
        Math.sin(2 * Math.PI * frequencyHz * seconds) / (1 + detuning ** 2);
    }
  }
  return sum * Math.sin(Math.PI * (position % 1)) * PEAK_AMPLITUDE;
};

/** Returns frame `frameIndex` of an endless run of synthesized vowels. */
export const createSampleFrame = frameIndex =>
  Int16Array.from({length: FRAME_SAMPLE_COUNT}, (_, index) =>
    computeSample((frameIndex * FRAME_SAMPLE_COUNT + index) / SAMPLE_RATE_HZ),
  );
