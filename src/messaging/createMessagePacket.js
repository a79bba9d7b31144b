import {BROADCAST_ID, PacketType} from '../mesh/packetTypes';
import {encodeMessagePayload, Subtype} from './payloads';

/** Returns a new packet for one attempt to send an own `message`. */
export const createMessagePacket = ({clock, mesh, session}, message, storage) =>
  mesh.createPacket({
    type: PacketType.MSG,
    subtype: Subtype.CONTENT,
    dstId: message.peerId ?? BROADCAST_ID,
    payload: encodeMessagePayload(
      message,
      session.getProfile(),
      clock.getWallClockMs(),
    ),
    storage,
  });
