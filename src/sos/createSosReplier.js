import {createRateLimiter} from '../mesh/createRateLimiter';
import {PacketType, Priority, StorageClass} from '../mesh/packetTypes';
import {encodeJson} from '../utils/json';
import {SOS_REPLY_SUBTYPE} from './sosPayloads';

const REPEAT_RATE = {burstCount: 1, countPerSecond: 1 / 30};

// A stored packet spreads to every phone, which in a crowd would square the
// traffic. Receipts from beyond the sender's neighbors only follow the route.
const shouldStoreReply = (answerVersion, route) =>
  answerVersion > 0 || route === null || route.hops === 0;

/**
 * Tells the sender of an SOS that it arrived, and whether help is on the way.
 * Each regular update is answered again, which repairs a lost reply.
 */
export const createSosReplier = (
  {services: {clock}, logger, mesh, packetStore},
  getSenderDetails,
) => {
  const takeRepeatToken = createRateLimiter(clock, REPEAT_RATE);

  const transmitReply = async (
    {senderId, sosId, version, isOnWay, answerVersion},
    isFlooded,
  ) => {
    const {name, color} = getSenderDetails();
    const isStored = shouldStoreReply(answerVersion, mesh.getRoute(senderId));
    const packet = mesh.createPacket({
      type: PacketType.ACK,
      subtype: SOS_REPLY_SUBTYPE,
      dstId: senderId,
      payload: encodeJson({sosId, name, color, isOnWay, sosVersion: version}),
      storage: isStored
        ? {
            storageClass: StorageClass.RECEIPT,
            slotId: sosId,
            version: answerVersion,
          }
        : null,
    });
    await Promise.all([
      mesh.sendPacket(packet, {priority: Priority.SOS, isFlooded}),
      isStored && packetStore.addPacket(packet),
    ]);
  };

  const sendReply = (alert, isFlooded) => {
    if (mesh.isOnline()) {
      transmitReply(alert, isFlooded).catch(logger.logErrorIn('sos'));
    }
  };

  return {
    sendReceipt: (alert, isNew) => {
      if (takeRepeatToken(alert.senderId) || isNew) {
        sendReply(alert, false);
      }
    },
    /** Floods the user's answer, which gets it around a dead link. */
    sendAnswer: alert => sendReply(alert, true),
  };
};
