import {StorageClass} from '../mesh/packetTypes';
import {DAY_MS, MINUTE_MS} from '../utils/time';

const PUBLIC_MESSAGE_TIMEOUT_MS = 15 * MINUTE_MS;
// Anyone can join a public channel later, so these are not kept for them.
const UNSYNCED_PUBLIC_KINDS = ['location', 'photo'];

/** Returns how long an own message may still wait for its first receiver. */
export const getRemainingWaitMs = ({isPublic, queuedAt}, wallClockMs) => {
  const ageMs = Math.max(0, wallClockMs - queuedAt);
  return isPublic ? Math.max(0, PUBLIC_MESSAGE_TIMEOUT_MS - ageMs) : Infinity;
};

const getGroupStorageClass = ({kind, isPublic}) => {
  if (!isPublic) {
    return StorageClass.GROUP;
  }
  return UNSYNCED_PUBLIC_KINDS.includes(kind)
    ? null
    : StorageClass.PUBLIC_GROUP;
};

/**
 * Returns the `storage` header under which other phones keep an own message,
 * or undefined if they must not. A direct copy expires after a day, so each day
 * of waiting has its own version. Even versions are left for withdrawals.
 */
export const getStorageHeader = (message, wallClockMs) => {
  const {scope, kind, wireId: slotId, retryCount, queuedAt} = message;
  if (scope === 'group') {
    const storageClass = getGroupStorageClass(message);
    return storageClass === null
      ? undefined
      : {storageClass, slotId, version: retryCount + 1};
  }
  const dayCount = Math.floor(Math.max(0, wallClockMs - queuedAt) / DAY_MS);
  const version = 2 * (dayCount + retryCount) + 1;
  return kind === 'text' || kind === 'location'
    ? {storageClass: StorageClass.DIRECT, slotId, version}
    : undefined;
};

/** Returns the header of the empty packet that replaces a removed copy. */
export const getWithdrawalHeader = ({slotId, version}) => ({
  storageClass: StorageClass.RECEIPT,
  slotId,
  version: version + 1,
});

/**
 * Returns the header of a carried receipt. The sender chose `slotId`, and may
 * have picked a slot that this phone uses; version 0 replaces nothing there.
 */
export const getReceiptHeader = slotId => ({
  storageClass: StorageClass.RECEIPT,
  slotId,
  version: 0,
});
