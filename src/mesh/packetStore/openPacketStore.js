import {HOUR_MS, startInterval} from '../../utils/time';
import {BROADCAST_ID, StorageClass} from '../packetTypes';
import {
  createEntry,
  createTombstone,
  getSlotHash,
  isImprovement,
  isReceiptFor,
  isTombstone,
  OWN_TTL,
} from './entries';
import {openEntryTable} from './openEntryTable';
import {isExpired, RETENTION_POLICIES} from './retention';
import {startStoreSync} from './startStoreSync';

/**
 * Keeps signed packets for phones that are out of reach: group history, carried
 * direct messages, their receipts, and SOS. Emits `changed`.
 */
export const openPacketStore = async context => {
  const {services, identity, mesh, channels} = context;
  const {clock, crypto} = services;
  const table = await openEntryTable(context);

  const getChannelId = () => channels.getCurrent().id;

  const getReplyEntry = ({channelId, dstId, slotId}) =>
    table.getEntry(channelId, getSlotHash(crypto, dstId, slotId));

  const hasArrived = entry =>
    entry.storageClass === StorageClass.DIRECT &&
    (entry.dstId === identity.id || isReceiptFor(getReplyEntry(entry), entry));

  const storeEntry = async entry => {
    const heldEntry = table.getEntry(entry.channelId, entry.slotHash);
    if (!isImprovement(entry, heldEntry)) {
      return;
    }
    if (heldEntry?.version === entry.version) {
      await table.saveEntry({...heldEntry, ttl: entry.ttl});
      return;
    }
    const answeredEntry = getReplyEntry(entry);
    await Promise.all([
      table.saveEntry(hasArrived(entry) ? createTombstone(entry) : entry),
      isReceiptFor(entry, answeredEntry) &&
        table.saveEntry(createTombstone(answeredEntry)),
    ]);
  };

  const createEntryOfAge = (
    packet,
    {channelId = getChannelId(), ageMs = 0, ttl = packet.ttl},
  ) =>
    createEntry(crypto, packet, {
      channelId,
      ttl,
      createdAtMs: clock.getMonotonicMs() - ageMs,
    });

  const hasKnownClass = packet =>
    packet.storage.storageClass in RETENTION_POLICIES;

  // The local handler runs first: a packet that is held is never fetched again.
  const acceptPacket = async (packet, {channelId, ageMs, linkPeerId}) => {
    if (
      channelId !== getChannelId() ||
      !hasKnownClass(packet) ||
      !mesh.verifyPacket(packet)
    ) {
      return true;
    }
    const entry = createEntryOfAge(packet, {channelId, ageMs});
    if (isExpired(entry, clock.getMonotonicMs())) {
      return true;
    }
    if (
      packet.srcId !== identity.id &&
      !(await mesh.deliverStoredPacket(packet, {ageMs, linkPeerId}))
    ) {
      return false;
    }
    await storeEntry(entry);
    return true;
  };

  const isCarried = entry =>
    entry.storageClass === StorageClass.DIRECT &&
    entry.srcId !== identity.id &&
    !isTombstone(entry);

  const isRemovedOwnCopy = entry =>
    entry.srcId === identity.id &&
    entry.storageClass === StorageClass.DIRECT &&
    isTombstone(entry) &&
    !isExpired(entry, clock.getMonotonicMs()) &&
    !hasArrived(entry);

  // The user can change the channel while the local handler of a packet runs.
  const isFromOtherChannel = packet =>
    packet.dstId === BROADCAST_ID && mesh.decryptPacket(packet) === null;

  mesh.on('storablePacket', packet => {
    if (hasKnownClass(packet) && !isFromOtherChannel(packet)) {
      storeEntry(createEntryOfAge(packet, {}));
    }
  });
  startStoreSync(context, {table, getChannelId, acceptPacket});
  startInterval(clock, HOUR_MS, table.deleteExpiredEntries);
  await table.deleteExpiredEntries();

  return {
    on: table.on,
    /** Stores an own `packet` that has `storage`, on the current channel. */
    addPacket: (packet, {ageMs} = {}) =>
      storeEntry(createEntryOfAge(packet, {ageMs, ttl: OWN_TTL})),
    removePacket: async (srcId, slotId) => {
      const entries = table.findEntries(
        entry =>
          entry.slotId === slotId &&
          entry.srcId === srcId &&
          !isTombstone(entry),
      );
      await Promise.all(entries.map(createTombstone).map(table.saveEntry));
    },
    /** Own direct packets that were removed here, but may still be carried. */
    listRemovedOwnCopies: () => table.findEntries(isRemovedOwnCopy),
    removePacketsFrom: srcId =>
      table.deleteEntries(table.findEntries(entry => entry.srcId === srcId)),
    /** The number of encrypted direct messages held for other people. */
    getCarriedCount: () => table.findEntries(isCarried).length,
  };
};
