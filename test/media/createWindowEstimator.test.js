import {
  createWindowEstimator,
  MAX_WINDOW_CHUNKS,
} from '../../src/media/createWindowEstimator';

/** Each round trip is `[durationMs, deliveredChunkCount]`. */
const getWindowAfter = roundTrips => {
  let nowMs = 0;
  const estimator = createWindowEstimator({getMonotonicMs: () => nowMs});
  for (const [durationMs, chunkCount] of roundTrips) {
    estimator.recordRequest(chunkCount - 1, 0);
    nowMs += durationMs;
    estimator.recordChunk(chunkCount - 1);
  }
  return estimator.getWindowSize(3);
};

test('starts at 20 chunks across 3 relays', () => {
  expect(getWindowAfter([])).toBe(20);
});

test('grows while round trips stay short', () => {
  expect(
    getWindowAfter([
      [400, 1],
      [400, 20],
    ]),
  ).toBeGreaterThan(30);
});

test('does not grow while chunks queue at a relay', () => {
  expect(
    getWindowAfter([
      [400, 1],
      [800, 20],
    ]),
  ).toBe(20);
});

test('never exceeds its limit', () => {
  expect(getWindowAfter([[10, 90]])).toBe(MAX_WINDOW_CHUNKS);
});

test('fits a fast path within its first round trip', () => {
  let nowMs = 0;
  const estimator = createWindowEstimator({getMonotonicMs: () => nowMs});
  estimator.recordRequest(0, 0);

  for (let chunkIndex = 0; chunkIndex < 20; chunkIndex += 1) {
    nowMs = 400 + 10 * chunkIndex;
    estimator.recordChunk(chunkIndex);
  }

  expect(estimator.getWindowSize(3)).toBeGreaterThan(40);
});

test('shrinks by one acknowledgement interval for each slow round trip', () => {
  expect(
    getWindowAfter([
      [10, 90],
      [800, 20],
    ]),
  ).toBe(MAX_WINDOW_CHUNKS - 4);
});
