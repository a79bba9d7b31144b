import {BROADCAST_ID, PacketType, Priority} from '../mesh/packetTypes';
import {
  decodeFloorSignal,
  encodeFloorSignal,
  VoiceSubtype,
} from './voicePackets';

/**
 * Sends and receives floor signals.
 * @param onSignal Called with the signal and the sender's claim.
 */
export const createFloorSignals = ({mesh, logger}, onSignal) => {
  mesh.onPacket(PacketType.PTT, VoiceSubtype.FLOOR, ({packet, payload}) => {
    const message = decodeFloorSignal(payload);
    if (message) {
      onSignal(message.signal, {
        speakerId: packet.srcId,
        recipientId: packet.dstId === BROADCAST_ID ? null : packet.dstId,
        counter: message.counter,
      });
    }
  });

  const sendPacket = async (dstId, payload) => {
    const type = PacketType.PTT;
    const subtype = VoiceSubtype.FLOOR;
    await mesh.sendPacket(mesh.createPacket({type, subtype, dstId, payload}), {
      priority: Priority.CONTROL,
    });
  };

  /** A null `recipientId` addresses everyone. */
  const sendSignal = (signal, {recipientId, counter = 0}) => {
    if (mesh.isOnline() && (!recipientId || mesh.getRoute(recipientId))) {
      sendPacket(
        recipientId ?? BROADCAST_ID,
        encodeFloorSignal({signal, counter}),
      ).catch(logger.logErrorIn('voice'));
    }
  };

  return {sendSignal};
};
