import {PacketType} from '../mesh/packetTypes';
import {encodeJson} from '../utils/json';
import {Subtype} from './payloads';

/** Returns the packet that takes `receipt` to the sender `peerId`. */
export const createReceiptPacket = (mesh, peerId, receipt, storage) =>
  mesh.createPacket({
    type: receipt.read ? PacketType.READ : PacketType.ACK,
    subtype: Subtype.CONTENT,
    dstId: peerId,
    payload: encodeJson(receipt),
    storage,
  });
