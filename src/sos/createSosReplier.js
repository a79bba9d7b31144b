import {PacketType, Priority, StorageClass} from '../mesh/packetTypes';
import {encodeJson} from '../utils/json';
import {SECOND_MS} from '../utils/time';
import {SOS_REPLY_SUBTYPE} from './sosPayloads';

const MIN_REPLY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Tells the sender of an SOS that it arrived, and whether help is on the way.
 * Each regular update is answered again, which repairs a lost reply.
 */
export const createSosReplier = (
  {services: {clock}, logger, mesh, packetStore},
  getSenderDetails,
) => {
  const lastReplyTimesMs = new Map();

  const transmitReply = async ({senderId, sosId, isOnWay}) => {
    const {name, color} = getSenderDetails();
    const packet = mesh.createPacket({
      type: PacketType.ACK,
      subtype: SOS_REPLY_SUBTYPE,
      dstId: senderId,
      payload: encodeJson({sosId, name, color, isOnWay}),
      storage: {
        storageClass: StorageClass.RECEIPT,
        slotId: sosId,
        version: isOnWay ? 2 : 1,
      },
    });
    await Promise.all([
      mesh.sendPacket(packet, {priority: Priority.SOS, isFlooded: isOnWay}),
      packetStore.addPacket(packet),
    ]);
  };

  const sendReply = (alert, {isUrgent}) => {
    const nowMs = clock.getMonotonicMs();
    const lastReplyMs = lastReplyTimesMs.get(alert.senderId) ?? -Infinity;
    const isDue = isUrgent || nowMs - lastReplyMs >= MIN_REPLY_INTERVAL_MS;
    if (isDue && mesh.isOnline()) {
      lastReplyTimesMs.set(alert.senderId, nowMs);
      transmitReply(alert).catch(logger.logErrorIn('sos'));
    }
  };

  return {
    sendReply,
    forgetSender: senderId => lastReplyTimesMs.delete(senderId),
  };
};
