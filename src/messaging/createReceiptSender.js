import {PacketType, Priority} from '../mesh/packetTypes';
import {
  readPendingReceipts,
  writePendingReceipts,
} from '../storage/receiptStorage';
import {decodeJson} from '../utils/json';
import {createReceiptPacket} from './createReceiptPacket';
import {createRetryQueue} from './createRetryQueue';
import {
  CONFIRMATION_PAYLOAD_SCHEMA,
  MAX_RECEIPT_BATCH_SIZE,
  Subtype,
} from './payloads';
import {canReachPeer, watchReachability} from './watchReachability';

const MAX_PENDING_RECEIPT_COUNT = 500;
const MAX_PENDING_PEER_COUNT = 200;
const BATCH_ID_RANGE = 2 ** 31;

const getWireIds = (receipts, expectedStatus) => {
  const wireIds = receipts
    .filter(([, status]) => status === expectedStatus)
    .map(([wireId]) => wireId);
  return wireIds.length > 0 ? wireIds : undefined;
};

/**
 * Sends this phone's receipts. A direct message is repeated until acknowledged,
 * so its receipt is sent once. Nothing prompts a read, group or media receipt
 * again, so those are stored and repeated until their peer confirms them.
 */
export const createReceiptSender = async dependencies => {
  const {clock, random, logger, database, mesh} = dependencies;
  const logError = logger.logErrorIn('receipts');
  const pendingByPeerId = await readPendingReceipts(database);
  // By peer id: the {batchId, receipts} that awaits a confirmation.
  const batches = new Map();

  /** Sends `receipt` once. Resolves true if it was written to a link. */
  const sendReceipt = async (peerId, receipt, {isFlooded}) =>
    mesh.isOnline() &&
    mesh.sendPacket(createReceiptPacket(mesh, peerId, receipt), {
      priority: Priority.TEXT,
      isFlooded,
    });

  const sendBatch = (peerId, options) => {
    if (!batches.has(peerId)) {
      batches.set(peerId, {
        batchId: Math.floor(random.getFloat() * BATCH_ID_RANGE),
        receipts: [...pendingByPeerId.get(peerId)].slice(
          0,
          MAX_RECEIPT_BATCH_SIZE,
        ),
      });
    }
    const {batchId, receipts} = batches.get(peerId);
    const delivered = getWireIds(receipts, 'delivered');
    const read = getWireIds(receipts, 'read');
    return sendReceipt(peerId, {delivered, read, batchId}, options).catch(
      logError,
    );
  };

  const queue = createRetryQueue({
    clock,
    canSend: peerId => canReachPeer(mesh, peerId),
    sendItem: sendBatch,
  });

  const savePeer = peerId =>
    writePendingReceipts(database, pendingByPeerId, peerId);

  const evictOldestPeer = () => {
    const [peerId] = pendingByPeerId.keys();
    pendingByPeerId.delete(peerId);
    batches.delete(peerId);
    queue.removeItem(peerId, peerId);
    savePeer(peerId).catch(logError);
  };

  /** Repeats `status` (`delivered` or `read`) until `peerId` confirms it. */
  const queueReceipts = (peerId, wireIds, status) => {
    const pending = new Map(pendingByPeerId.get(peerId));
    wireIds
      .filter(wireId => pending.get(wireId) !== 'read')
      .forEach(wireId => pending.set(wireId, status));
    pendingByPeerId.set(
      peerId,
      new Map([...pending].slice(-MAX_PENDING_RECEIPT_COUNT)),
    );
    if (pendingByPeerId.size > MAX_PENDING_PEER_COUNT) {
      evictOldestPeer();
    }
    queue.addItem(peerId, peerId);
    return savePeer(peerId);
  };

  const handleConfirmation = async ({packet: {srcId: peerId}, payload}) => {
    const confirmation = decodeJson(CONFIRMATION_PAYLOAD_SCHEMA, payload);
    const batch = batches.get(peerId);
    if (!batch || batch.batchId !== confirmation?.batchId) {
      return;
    }
    const pending = pendingByPeerId.get(peerId);
    batch.receipts
      .filter(([wireId, status]) => pending.get(wireId) === status)
      .forEach(([wireId]) => pending.delete(wireId));
    batches.delete(peerId);
    queue.removeItem(peerId, peerId);
    if (pending.size > 0) {
      queue.addItem(peerId, peerId);
    } else {
      pendingByPeerId.delete(peerId);
    }
    await savePeer(peerId);
  };

  pendingByPeerId.forEach((pending, peerId) => queue.addItem(peerId, peerId));
  mesh.onPacket(PacketType.ACK, Subtype.CONFIRMATION, handleConfirmation);
  watchReachability(dependencies, queue.refreshDestinations);

  return {queueReceipts, sendReceipt};
};
