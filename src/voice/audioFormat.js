import {SECOND_MS} from '../utils/time';

export const SAMPLE_RATE_HZ = 16000;
export const FRAME_MS = 20;
export const FRAME_SAMPLE_COUNT = (SAMPLE_RATE_HZ * FRAME_MS) / SECOND_MS;
export const MAX_LEVEL = 255;

const FULL_SCALE = 32768;
const LEVEL_RANGE_DB = 60;

/** Returns the size of one constant-bitrate Opus frame. */
export const getFrameBytes = bitsPerSecond =>
  (bitsPerSecond * FRAME_MS) / SECOND_MS / 8;

/** Maps -60..0 dBFS to a level of 0..MAX_LEVEL. */
export const convertDecibelsToLevel = decibels =>
  Math.round(Math.max(0, 1 + decibels / LEVEL_RANGE_DB) * MAX_LEVEL);

/** Returns the RMS level of a PCM frame, 0..MAX_LEVEL. */
export const measureLevel = pcmFrame => {
  let squareSum = 0;
  for (let index = 0; index < pcmFrame.length; index++) {
    squareSum += pcmFrame[index] * pcmFrame[index];
  }
  const rms = Math.sqrt(squareSum / pcmFrame.length);
  return convertDecibelsToLevel(20 * Math.log10(rms / FULL_SCALE));
};

/** Reduces `levels` to at most `barCount` values, each the peak of its range. */
export const downsampleLevels = (levels, barCount) => {
  const count = Math.min(barCount, levels.length);
  const getStart = index => Math.floor((index * levels.length) / count);
  return Array.from({length: count}, (_, index) =>
    Math.max(...levels.slice(getStart(index), getStart(index + 1))),
  );
};
