import {BROADCAST_ID} from '../mesh/packetTypes';
import {createCarriedReceipts} from './createCarriedReceipts';
import {isMediaMessage} from './message';
import {canReachPeer} from './watchReachability';

/** Chooses how the receipt of each received copy travels back. */
export const createAcknowledger = dependencies => {
  const {logger, mesh, receipts} = dependencies;
  const carried = createCarriedReceipts(dependencies);

  // A flooded copy means that the route failed, so its receipt is flooded too.
  const sendOnce = ({packet: {srcId, dstId}, isFlooded}, receipt) => {
    const needsFlood = isFlooded || !canReachPeer(mesh, srcId);
    receipts
      .sendReceipt(srcId, receipt, {
        isFlooded: needsFlood && dstId !== BROADCAST_ID,
      })
      .catch(logger.logErrorIn('acknowledger'));
  };

  const acknowledgeGroupMessage = async ({packet, isFromStore}, wireId) => {
    await receipts.queueReceipts(packet.srcId, [wireId], 'delivered');
    if (isFromStore) {
      carried.carryGroupReceipt(packet.srcId, wireId);
    }
  };

  const acknowledgeDirectMessage = async (delivery, wireId) => {
    const {packet, isFromStore} = delivery;
    if (!isFromStore || canReachPeer(mesh, packet.srcId)) {
      sendOnce(delivery, {delivered: [wireId]});
    }
    if (isFromStore) {
      await carried.carryDirectReceipt(packet.srcId, wireId);
    }
  };

  /** Acknowledges a stored message. Of media, only the envelope has arrived. */
  return async (delivery, {id: wireId, content}) => {
    if (isMediaMessage(content)) {
      sendOnce(delivery, {envelope: [wireId]});
    } else if (delivery.packet.dstId === BROADCAST_ID) {
      await acknowledgeGroupMessage(delivery, wireId);
    } else {
      await acknowledgeDirectMessage(delivery, wireId);
    }
  };
};
