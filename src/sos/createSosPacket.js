import {BROADCAST_ID, PacketType, StorageClass} from '../mesh/packetTypes';
import {encodeJson} from '../utils/json';
import {SOS_SLOT_ID, SOS_SUBTYPE} from './sosPayloads';

/** Returns the signed packet that carries `sos` to everyone and into the stores. */
export const createSosPacket = (mesh, version, sos) =>
  mesh.createPacket({
    type: PacketType.SOS,
    subtype: SOS_SUBTYPE,
    dstId: BROADCAST_ID,
    payload: encodeJson(sos),
    storage: {storageClass: StorageClass.SOS, slotId: SOS_SLOT_ID, version},
  });
