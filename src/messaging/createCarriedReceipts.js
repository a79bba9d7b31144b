import {createUuid} from '../utils/createUuid';
import {SECOND_MS} from '../utils/time';
import {createReceiptPacket} from './createReceiptPacket';
import {MAX_RECEIPT_BATCH_SIZE} from './payloads';
import {getReceiptHeader} from './storagePolicy';
import {canReachPeer} from './watchReachability';

// Long enough for a history sync to bring more, and for routes to arrive.
const BATCH_DELAY_MS = 2 * SECOND_MS;

/** Hands delivery receipts to the packet store, so that other phones carry them. */
export const createCarriedReceipts = dependencies => {
  const {clock, random, logger, mesh, packetStore, session} = dependencies;
  const batchesByPeerId = new Map();

  const storeReceipt = async (peerId, delivered, slotId) => {
    if (mesh.isOnline()) {
      const {name, color} = session.getProfile();
      const receipt = {delivered, sender: {name, color}};
      await packetStore.addPacket(
        createReceiptPacket(mesh, peerId, receipt, getReceiptHeader(slotId)),
      );
    }
  };

  /** The receipt takes the message's slot id, which removes its carried copies. */
  const carryDirectReceipt = (peerId, wireId) =>
    storeReceipt(peerId, [wireId], wireId);

  const startBatch = peerId => {
    const wireIds = [];
    batchesByPeerId.set(peerId, wireIds);
    clock.startTimer(BATCH_DELAY_MS, () => {
      if (batchesByPeerId.get(peerId) === wireIds) {
        batchesByPeerId.delete(peerId);
      }
      if (!canReachPeer(mesh, peerId)) {
        storeReceipt(peerId, wireIds, createUuid(random)).catch(
          logger.logErrorIn('carriedReceipts'),
        );
      }
    });
    return wireIds;
  };

  /** Joins one receipt per sender, which is stored if they stay unreachable. */
  const carryGroupReceipt = (peerId, wireId) => {
    const batch = batchesByPeerId.get(peerId);
    const hasCapacity = batch?.length < MAX_RECEIPT_BATCH_SIZE;
    (hasCapacity ? batch : startBatch(peerId)).push(wireId);
  };

  return {carryDirectReceipt, carryGroupReceipt};
};
