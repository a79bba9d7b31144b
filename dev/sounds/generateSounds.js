import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {encodeWav} from './encodeWav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/res/raw');
const SAMPLE_RATE_HZ = 22050;
const FADE_MS = 6;
const CUE_GAIN = 0.35;

const countSamples = durationMs =>
  Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);

/** A sweep from `startHz` to `endHz`. `drive` above 1 adds odd harmonics. */
const createTone = (
  durationMs,
  startHz,
  {endHz = startHz, gain = CUE_GAIN, drive = 1} = {},
) => {
  const sampleCount = countSamples(durationMs);
  let phase = 0;
  return Array.from({length: sampleCount}, (_, index) => {
    const frequencyHz = startHz + ((endHz - startHz) * index) / sampleCount;
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    const edgeDistance = Math.min(index, sampleCount - 1 - index);
    const envelope = Math.min(1, edgeDistance / countSamples(FADE_MS));
    const shape = Math.tanh(drive * Math.sin(phase)) / Math.tanh(drive);
    return gain * envelope * shape;
  });
};

const createPause = durationMs => new Array(countSamples(durationMs)).fill(0);

// Phone speakers and human hearing are both most efficient at 1-3 kHz. Each
// sweep starts and ends at zero, so the file loops without a click.
const createAlarm = () => {
  const loudness = {gain: 0.98, drive: 3};
  const shortSweep = createTone(250, 1300, {...loudness, endHz: 2900});
  return [
    shortSweep,
    shortSweep,
    shortSweep,
    shortSweep,
    createTone(500, 900, {...loudness, endHz: 2600}),
    createTone(500, 2600, {...loudness, endHz: 900}),
  ];
};

const SEGMENTS_BY_NAME = {
  roger_classic: [createTone(140, 1200)],
  roger_double: [createTone(70, 1500), createPause(40), createTone(70, 1500)],
  roger_chirp: [createTone(160, 900, {endHz: 2100})],
  roger_chime: [
    createTone(70, 1568),
    createTone(70, 1319),
    createTone(110, 1047),
  ],
  talk_start: [createTone(50, 880), createTone(70, 1320)],
  talk_denied: [
    createTone(110, 440, {drive: 2}),
    createPause(40),
    createTone(160, 330, {drive: 2}),
  ],
  sos_alarm: createAlarm(),
};

for (const [name, segments] of Object.entries(SEGMENTS_BY_NAME)) {
  const samples = Int16Array.from(segments.flat(), value => value * 32767);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    encodeWav(samples, SAMPLE_RATE_HZ),
  );
}
