import {sumValues} from '../utils/numbers';
import {DAY_MS} from '../utils/time';
import {BYTES_PER_MIB} from './mediaLimits';

export const MAX_DAILY_BYTES_PER_SENDER = 100 * BYTES_PER_MIB;
export const MAX_DAILY_BYTES = 300 * BYTES_PER_MIB;
export const MAX_PENDING_PER_SENDER = 50;
export const MAX_PENDING_COUNT = 200;
export const MAX_PENDING_MS = 7 * DAY_MS;
const AUTOMATIC_RESERVE_BYTES = 200 * BYTES_PER_MIB;
const MANUAL_RESERVE_BYTES = 10 * BYTES_PER_MIB;
// Small files count as this much, which bounds their number too.
const MIN_CHARGED_BYTES = 64 * 1024;

const MAX_ACTIVE_COUNT = 16;
const MAX_ACTIVE_PER_QUEUE = 2;
const LARGE_FILE_BYTES = BYTES_PER_MIB;

const getCurrentUsage = (usage, nowMs) =>
  usage && Math.abs(nowMs - usage.startMs) < DAY_MS
    ? usage
    : {startMs: nowMs, bytesBySender: {}};

/** Returns the day's `usage` with the file of `message` added. */
export const addUsage = (usage, {senderId, media}, nowMs) => {
  const {startMs, bytesBySender} = getCurrentUsage(usage, nowMs);
  const byteCount =
    (bytesBySender[senderId] ?? 0) +
    Math.max(MIN_CHARGED_BYTES, media.sizeBytes);
  return {startMs, bytesBySender: {...bytesBySender, [senderId]: byteCount}};
};

/**
 * Returns the error code that keeps `message` from downloading, or null.
 * `usage` includes it. A download that the user asks for needs only space.
 */
export const getDownloadRefusal = ({
  message,
  pendingMessages,
  usage,
  freeBytes,
  isManual,
}) => {
  const sizes = [message, ...pendingMessages].map(({media}) => media.sizeBytes);
  if (freeBytes - sizes[0] < MANUAL_RESERVE_BYTES) {
    return 'STORAGE_FULL';
  }
  const {senderId} = message;
  const isOverQuota =
    freeBytes - sumValues(sizes) < AUTOMATIC_RESERVE_BYTES ||
    usage.bytesBySender[senderId] > MAX_DAILY_BYTES_PER_SENDER ||
    sumValues(Object.values(usage.bytesBySender)) > MAX_DAILY_BYTES ||
    pendingMessages.length >= MAX_PENDING_COUNT ||
    pendingMessages.filter(each => each.senderId === senderId).length >=
      MAX_PENDING_PER_SENDER;
  return isOverQuota && !isManual ? 'DOWNLOAD_PAUSED' : null;
};

const getQueueKey = ({senderId, media}) =>
  `${senderId}:${media.sizeBytes > LARGE_FILE_BYTES}`;

/**
 * Each sender has a queue for large files and one for small ones, so that a
 * voice message never waits behind a video, or behind someone else's files.
 */
export const hasFreeSlot = (message, activeMessages) =>
  activeMessages.length < MAX_ACTIVE_COUNT &&
  activeMessages.filter(active => getQueueKey(active) === getQueueKey(message))
    .length < MAX_ACTIVE_PER_QUEUE;
