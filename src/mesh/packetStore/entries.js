import {decodeBase64, encodeBase64, encodeUtf8} from '../../utils/bytes';
import {decodePacket, encodePacket} from '../packetCodec';
import {MAX_TTL, StorageClass} from '../packetTypes';
import {SLOT_HASH_BYTES} from './syncCodec';

// Handing over an own packet is not a relay, so it is held one above the limit.
export const OWN_TTL = MAX_TTL + 1;

/** Names the one packet that `srcId` may keep in the stores under `slotId`. */
export const getSlotHash = (crypto, srcId, slotId) =>
  crypto
    .createHash('sha256')
    .update(encodeUtf8(`${srcId}:${slotId}`))
    .digest('hex')
    .slice(0, SLOT_HASH_BYTES * 2);

/** Returns the store's record of `packet`. `createdAtMs` is monotonic time. */
export const createEntry = (crypto, packet, {channelId, createdAtMs, ttl}) => {
  const {srcId, dstId, storage} = packet;
  const bytes = encodePacket(packet);
  return {
    channelId,
    slotHash: getSlotHash(crypto, srcId, storage.slotId),
    srcId,
    dstId,
    storageClass: storage.storageClass,
    slotId: storage.slotId,
    version: storage.version,
    ttl,
    createdAtMs,
    byteCount: bytes.length,
    packetBase64: encodeBase64(bytes),
  };
};

/** Returns `entry` without its packet. It keeps the packet from coming back. */
export const createTombstone = entry => ({
  ...entry,
  byteCount: 0,
  packetBase64: null,
});

export const isTombstone = entry => entry.packetBase64 === null;

export const canHandOver = entry => !isTombstone(entry) && entry.ttl > 0;

/** What a neighbor holds after receiving `entry`: one relay fewer. */
export const createOfferItem = ({slotHash, version, ttl}) => ({
  slotHash,
  version,
  ttl: ttl - 1,
});

export const encodeForHandOver = entry =>
  encodePacket({
    ...decodePacket(decodeBase64(entry.packetBase64)),
    ttl: entry.ttl - 1,
  });

/** Returns true if `candidate` is newer than `held`, or travels further. */
export const isImprovement = (candidate, held) =>
  !held ||
  candidate.version > held.version ||
  (candidate.version === held.version && candidate.ttl > held.ttl);

/** Returns true if `receipt` is the recipient's receipt for `direct`. */
export const isReceiptFor = (receipt, direct) =>
  receipt?.storageClass === StorageClass.RECEIPT &&
  direct?.storageClass === StorageClass.DIRECT &&
  receipt.slotId === direct.slotId &&
  receipt.srcId === direct.dstId &&
  receipt.dstId === direct.srcId;

// Receipts go before the packets that they make unnecessary.
const CLASS_ORDERS = {[StorageClass.SOS]: 0, [StorageClass.RECEIPT]: 1};
const DEFAULT_CLASS_ORDER = 2;

const getClassOrder = ({storageClass}) =>
  CLASS_ORDERS[storageClass] ?? DEFAULT_CLASS_ORDER;

/** Orders SOS first, then receipts, then the rest from the oldest. */
export const compareForHandOver = (first, second) =>
  getClassOrder(first) - getClassOrder(second) ||
  first.createdAtMs - second.createdAtMs;
