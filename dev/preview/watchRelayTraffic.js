import {decodePacket} from '../../src/mesh/packetCodec';
import {BROADCAST_ID, FrameType, PacketType} from '../../src/mesh/packetTypes';
import {encodeHex} from '../../src/utils/bytes';

const MAX_ENTRY_COUNT = 50;
const PACKET_FRAME_TYPES = [FrameType.ROUTED_PACKET, FrameType.FLOODED_PACKET];

const getTypeName = type =>
  Object.keys(PacketType).find(name => PacketType[name] === type);

const isForOthers = (packet, phone) =>
  ![BROADCAST_ID, phone.id].includes(packet.dstId);

/**
 * Returns a live list of the one-to-one packets that reach `phone`'s radio on
 * their way to someone else, newest first. A stream makes one entry.
 */
export const watchRelayTraffic = phone => {
  const entries = [];

  const recordPacket = ({id, stream, type, srcId, dstId, payload}) => {
    const key = stream?.id ?? id;
    const entry = entries.find(other => other.key === key);
    if (entry) {
      entry.byteCount += payload.length;
      return;
    }
    entries.unshift({
      key,
      srcId,
      dstId,
      typeName: getTypeName(type),
      byteCount: payload.length,
      payloadHex: encodeHex(payload),
    });
    entries.splice(MAX_ENTRY_COUNT);
  };

  phone.fakes.nearby.on('payloadReceived', ({bytes}) => {
    const packet =
      PACKET_FRAME_TYPES.includes(bytes[0]) && decodePacket(bytes.subarray(1));
    if (packet && isForOthers(packet, phone)) {
      recordPacket(packet);
    }
  });
  return entries;
};
