/** A request acknowledges this many chunks. */
export const ACK_INTERVAL_CHUNKS = 4;
/** This many fit in a relay's send queue. */
export const MAX_WINDOW_CHUNKS = 96;
// Covers the jitter of a round trip, and lets a window that limits the rate grow.
const ROUND_TRIP_MARGIN_MS = 150;

/** One acknowledgement interval for each link's round trip, and one to spare. */
export const getMinWindowSize = hops => (hops + 2) * ACK_INTERVAL_CHUNKS;

/**
 * Sizes one session's window to a little over what its path holds: the rate
 * times the shortest round trip. More would only queue at relays, and be sent
 * again after an interruption.
 */
export const createWindowEstimator = clock => {
  let sample = null;
  let minRoundTripMs = Infinity;
  let targetSize = 0;

  /** `firstNewIndex` is the first chunk that no earlier request allowed. */
  const recordRequest = (firstNewIndex, storedCount) => {
    sample ??= {firstNewIndex, storedCount, startMs: clock.getMonotonicMs()};
  };

  const recordChunk = chunkIndex => {
    if (sample && chunkIndex >= sample.firstNewIndex) {
      const roundTripMs = Math.max(1, clock.getMonotonicMs() - sample.startMs);
      const chunksPerMs = (chunkIndex + 1 - sample.storedCount) / roundTripMs;
      minRoundTripMs = Math.min(minRoundTripMs, roundTripMs);
      targetSize =
        Math.floor(chunksPerMs * (minRoundTripMs + ROUND_TRIP_MARGIN_MS)) +
        ACK_INTERVAL_CHUNKS;
      sample = null;
    }
  };

  const getWindowSize = hops =>
    Math.min(MAX_WINDOW_CHUNKS, Math.max(getMinWindowSize(hops), targetSize));

  return {recordRequest, recordChunk, getWindowSize};
};
