import {HOUR_MS} from '../utils/time';

const RECORD_OVERHEAD_BYTES = 1000;
export const SENDER_QUOTA = {capacityBytes: 4e6, bytesPerHour: 250e3};
// New identities are free, so everyone the user does not know shares one quota.
export const STRANGERS_QUOTA = {capacityBytes: 16e6, bytesPerHour: 1e6};
const MAX_BUCKET_COUNT = 1000;

/** Token buckets that bound how fast other phones can fill this one's storage. */
export const createStorageQuota = clock => {
  const senderBuckets = new Map();

  const createBucket = quota => ({
    quota,
    availableBytes: quota.capacityBytes,
    refilledAtMs: clock.getMonotonicMs(),
  });

  const strangersBucket = createBucket(STRANGERS_QUOTA);

  const refillBucket = bucket => {
    const {capacityBytes, bytesPerHour} = bucket.quota;
    const nowMs = clock.getMonotonicMs();
    const addedBytes = ((nowMs - bucket.refilledAtMs) / HOUR_MS) * bytesPerHour;
    bucket.availableBytes = Math.min(
      capacityBytes,
      bucket.availableBytes + addedBytes,
    );
    bucket.refilledAtMs = nowMs;
  };

  const getSenderBucket = senderId => {
    const bucket = senderBuckets.get(senderId) ?? createBucket(SENDER_QUOTA);
    senderBuckets.delete(senderId);
    senderBuckets.set(senderId, bucket);
    if (senderBuckets.size > MAX_BUCKET_COUNT) {
      senderBuckets.delete(senderBuckets.keys().next().value);
    }
    return bucket;
  };

  /** Returns true, and charges the quotas, if the message may be stored. */
  const reserveSpace = ({senderId, isTrusted, payloadBytes}) => {
    const costBytes = payloadBytes + RECORD_OVERHEAD_BYTES;
    const buckets = [getSenderBucket(senderId)].concat(
      isTrusted ? [] : strangersBucket,
    );
    buckets.forEach(refillBucket);
    if (buckets.some(bucket => bucket.availableBytes < costBytes)) {
      return false;
    }
    for (const bucket of buckets) {
      bucket.availableBytes -= costBytes;
    }
    return true;
  };

  return {reserveSpace};
};
