import {SECOND_MS} from '../../utils/time';

const INITIAL_BYTES_PER_SECOND = 20000;
const SAMPLE_DECAY = 0.85;
// The time of a smaller write is mostly call overhead.
const MIN_SAMPLE_BYTES = 128;
const MIN_SAMPLE_MS = 0.01;

/** A moving average of the rate at which writes complete. */
export const createRateEstimator = () => {
  let totalBytes = 0;
  let totalMs = 0;
  return {
    addSample: (byteCount, durationMs) => {
      if (byteCount >= MIN_SAMPLE_BYTES) {
        totalBytes = totalBytes * SAMPLE_DECAY + byteCount;
        totalMs = totalMs * SAMPLE_DECAY + Math.max(MIN_SAMPLE_MS, durationMs);
      }
    },
    getBytesPerSecond: () =>
      totalMs > 0
        ? (totalBytes / totalMs) * SECOND_MS
        : INITIAL_BYTES_PER_SECOND,
  };
};
