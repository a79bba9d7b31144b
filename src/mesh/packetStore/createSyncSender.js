import {splitIntoBatches} from '../../utils/splitIntoBatches';
import {MINUTE_MS, SECOND_MS} from '../../utils/time';
import {FrameType, Priority, StorageClass} from '../packetTypes';
import {
  compareForHandOver,
  createOfferItem,
  encodeForHandOver,
  isImprovement,
} from './entries';
import {
  Answer,
  encodeOffer,
  encodeStoredPacket,
  MAX_OFFER_ITEM_COUNT,
} from './syncCodec';

const MIN_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const OFFER_NUMBER_COUNT = 2 ** 16;

const isSos = entry => entry.storageClass === StorageClass.SOS;

const getPriority = entry => (isSos(entry) ? Priority.SOS : Priority.SYNC);

// An offer has one priority, so SOS has offers of its own.
const splitIntoOffers = entries =>
  [entries.filter(isSos), entries.filter(entry => !isSos(entry))].flatMap(
    group => splitIntoBatches(group, MAX_OFFER_ITEM_COUNT),
  );

/**
 * Offers stored packets to the neighbor `peerId` until it declines each, which
 * it does once it holds the packet. Two phones that agree exchange nothing.
 */
export const createSyncSender = ({
  clock,
  mesh,
  peerId,
  listEntries,
  isStillHeld,
}) => {
  // Keyed by entry object, so a changed or deleted entry drops out by itself.
  const settledEntries = new WeakSet();
  let offeredEntries = new WeakSet();
  const openOffers = new Map();
  let nextOfferNumber = 0;
  let activeSendCount = 0;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let cancelRetryTimer = null;
  let isClosed = false;

  const sendFrame = async (bytes, priority) => {
    activeSendCount += 1;
    const isWritten = await mesh.sendFrame(
      peerId,
      FrameType.STORE_SYNC,
      bytes,
      {priority},
    );
    activeSendCount -= 1;
    return isWritten;
  };

  const sendOffer = entries => {
    const offerNumber = nextOfferNumber++ % OFFER_NUMBER_COUNT;
    openOffers.set(offerNumber, entries);
    entries.forEach(entry => offeredEntries.add(entry));
    sendFrame(
      encodeOffer(offerNumber, entries.map(createOfferItem)),
      getPriority(entries[0]),
    );
  };

  const retryOffers = () => {
    cancelRetryTimer = null;
    if (activeSendCount === 0) {
      openOffers.clear();
      offeredEntries = new WeakSet();
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    offerEntries();
  };

  const offerEntries = () => {
    const unsettledEntries = listEntries().filter(
      entry => !settledEntries.has(entry),
    );
    if (isClosed || unsettledEntries.length === 0) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    const newEntries = unsettledEntries
      .filter(entry => !offeredEntries.has(entry))
      .sort(compareForHandOver);
    splitIntoOffers(newEntries).forEach(sendOffer);
    cancelRetryTimer ??= clock.startTimer(retryDelayMs, retryOffers);
  };

  const sendPackets = async entries => {
    for (const entry of entries) {
      if (!isClosed && isStillHeld(entry)) {
        const ageMs = clock.getMonotonicMs() - entry.createdAtMs;
        await sendFrame(
          encodeStoredPacket(ageMs, encodeForHandOver(entry)),
          getPriority(entry),
        );
      }
    }
  };

  const handleAnswer = async ({offerNumber, answers}) => {
    const entries = openOffers.get(offerNumber) ?? [];
    openOffers.delete(offerNumber);
    const findAnswered = answer =>
      entries.filter((entry, index) => answers[index] === answer);
    findAnswered(Answer.DECLINE).forEach(entry => settledEntries.add(entry));
    await sendPackets(findAnswered(Answer.SEND));
  };

  return {
    offerEntries,
    handleAnswer,
    /** Records that the neighbor holds `item`, so `entry` may need no offer. */
    recordHeldByNeighbor: (entry, item) => {
      if (!isImprovement(createOfferItem(entry), item)) {
        settledEntries.add(entry);
      }
    },
    stopOffering: () => {
      isClosed = true;
      cancelRetryTimer?.();
    },
  };
};
