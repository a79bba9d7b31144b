import {HOUR_MS, MINUTE_MS} from '../../utils/time';
import {StorageClass} from '../packetTypes';

const BYTES_PER_KB = 1000;

const createPolicy = (lifetimeMs, maxCount, maxKilobytes) => ({
  lifetimeMs,
  maxCount,
  maxBytes: maxKilobytes * BYTES_PER_KB,
});

/** How long each class of packet is kept, and how much of it. */
export const RETENTION_POLICIES = {
  [StorageClass.GROUP]: createPolicy(24 * HOUR_MS, 1000, 1500),
  [StorageClass.PUBLIC_GROUP]: createPolicy(15 * MINUTE_MS, 300, 500),
  [StorageClass.DIRECT]: createPolicy(24 * HOUR_MS, 500, 1000),
  [StorageClass.RECEIPT]: createPolicy(24 * HOUR_MS, 1000, 500),
  [StorageClass.SOS]: createPolicy(24 * HOUR_MS, 200, 200),
};

export const isExpired = ({storageClass, createdAtMs}, nowMs) =>
  nowMs - createdAtMs >= RETENTION_POLICIES[storageClass].lifetimeMs;

const sumBytes = entries =>
  entries.reduce((total, entry) => total + entry.byteCount, 0);

const findLargestSource = (entries, getWeight) => {
  const weights = new Map();
  entries.forEach(entry =>
    weights.set(
      entry.srcId,
      (weights.get(entry.srcId) ?? 0) + getWeight(entry),
    ),
  );
  const maxWeight = Math.max(...weights.values());
  return entries.filter(entry => weights.get(entry.srcId) === maxWeight);
};

const findOldest = entries =>
  entries.reduce((oldest, entry) =>
    entry.createdAtMs < oldest.createdAtMs ? entry : oldest,
  );

/**
 * Returns the entry to evict from `entries` of one class, or null within the
 * quota. It is the oldest of the source that takes the most, so that one phone
 * cannot push out the packets of others.
 */
export const chooseEviction = (entries, {maxCount, maxBytes}) => {
  if (entries.length > maxCount) {
    return findOldest(findLargestSource(entries, () => 1));
  }
  if (sumBytes(entries) > maxBytes) {
    return findOldest(findLargestSource(entries, entry => entry.byteCount));
  }
  return null;
};
