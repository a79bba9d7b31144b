import {createLruCache} from '../utils/createLruCache';
import {SECOND_MS} from '../utils/time';

const MAX_BUCKET_COUNT = 512;

/**
 * One token bucket per key. Returns a function that takes `tokenCount` tokens
 * from the bucket of `key`, or returns false if it holds fewer.
 */
export const createRateLimiter = (clock, {burstCount, countPerSecond}) => {
  const buckets = createLruCache(MAX_BUCKET_COUNT);
  return (key, tokenCount = 1) => {
    const nowMs = clock.getMonotonicMs();
    const bucket =
      buckets.get(key) ??
      buckets.set(key, {tokenCount: burstCount, updatedAtMs: nowMs});
    const refillCount =
      ((nowMs - bucket.updatedAtMs) / SECOND_MS) * countPerSecond;
    bucket.tokenCount = Math.min(burstCount, bucket.tokenCount + refillCount);
    bucket.updatedAtMs = nowMs;
    if (bucket.tokenCount < tokenCount) {
      return false;
    }
    bucket.tokenCount -= tokenCount;
    return true;
  };
};
