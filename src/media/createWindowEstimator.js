/** A request acknowledges this many chunks. */
export const ACK_INTERVAL_CHUNKS = 4;
/** This many fit in a relay's send queue. */
export const MAX_WINDOW_CHUNKS = 96;
// Covers the jitter of a round trip, and lets a window that limits the rate grow.
const ROUND_TRIP_MARGIN_MS = 150;
// A first window is sent back to back, so it arrives at the rate of the path.
const FIRST_BURST_CHUNKS = 12;

/** One acknowledgement interval for each link's round trip, and one to spare. */
const getMinWindowSize = hops => (hops + 2) * ACK_INTERVAL_CHUNKS;

/**
 * Sizes one session's window to a little over what its path holds: the rate
 * times the shortest round trip. More would only queue at relays, and be sent
 * again after an interruption.
 */
export const createWindowEstimator = clock => {
  let sample = null;
  let minRoundTripMs = Infinity;
  let targetSize = 0;
  let firstChunkAtMs = null;
  let chunkCount = 0;

  const getElapsedMs = startMs => Math.max(1, clock.getMonotonicMs() - startMs);

  // A sample trails a change of the window, so the window shrinks in steps.
  const recordRate = chunksPerMs => {
    const pathSize = chunksPerMs * (minRoundTripMs + ROUND_TRIP_MARGIN_MS);
    targetSize = Math.min(
      MAX_WINDOW_CHUNKS,
      Math.max(
        Math.floor(pathSize) + ACK_INTERVAL_CHUNKS,
        targetSize - ACK_INTERVAL_CHUNKS,
      ),
    );
  };

  /** `firstNewIndex` is the first chunk that no earlier request allowed. */
  const recordRequest = (firstNewIndex, storedCount) => {
    sample ??= {firstNewIndex, storedCount, startMs: clock.getMonotonicMs()};
  };

  const recordChunk = chunkIndex => {
    if (sample && chunkIndex >= sample.firstNewIndex) {
      const roundTripMs = getElapsedMs(sample.startMs);
      minRoundTripMs = Math.min(minRoundTripMs, roundTripMs);
      recordRate((chunkIndex + 1 - sample.storedCount) / roundTripMs);
      sample = null;
    }
    firstChunkAtMs ??= clock.getMonotonicMs();
    chunkCount += 1;
    if (chunkCount === FIRST_BURST_CHUNKS) {
      recordRate((chunkCount - 1) / getElapsedMs(firstChunkAtMs));
    }
  };

  const getWindowSize = hops => Math.max(getMinWindowSize(hops), targetSize);

  return {recordRequest, recordChunk, getWindowSize};
};
