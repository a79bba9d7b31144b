import {createDataView} from '../../utils/bytes';
import {createRateLimiter} from '../createRateLimiter';
import {decodePacket} from '../packetCodec';
import {BROADCAST_ID, PacketType} from '../packetTypes';
import {getLinkCount} from './graph';
import {decodePresence, encodeRecordEntry} from './presenceCodec';

export const MAX_RECORD_COUNT = 300;
const SOURCE_RATE_LIMIT = {burstCount: 10, countPerSecond: 1};

const isPresencePacket = packet =>
  packet?.type === PacketType.PRESENCE &&
  packet.dstId === BROADCAST_ID &&
  !packet.stream &&
  !packet.storage;

/**
 * The newest verified presence record of each phone, this one included.
 * `onSequenceConflict(sequenceNumber)` runs when a record that this phone
 * signed before a restart would hide its current one.
 */
export const createPresenceTable = ({
  clock,
  ownId,
  packetCrypto,
  onSequenceConflict,
}) => {
  const records = new Map();
  const takeSourceToken = createRateLimiter(clock, SOURCE_RATE_LIMIT);

  const setRecord = (
    packet,
    {sequenceNumber, token, name, color, neighborIds},
  ) => {
    const record = {
      sequenceNumber,
      token,
      name,
      color,
      neighborIds,
      id: packet.srcId,
      packetId: packet.id,
      publicKey: new Uint8Array(packet.publicKey),
      fingerprint: createDataView(packet.nonce).getInt32(0),
      // A copy, so that the record does not keep a larger buffer alive.
      entryBytes: encodeRecordEntry(packet).slice(),
    };
    records.delete(record.id);
    records.set(record.id, record);
  };

  /**
   * Stores the encoded packet if it is authentic and newer. Returns
   * `{id, sequenceNumber, isNew}`, or null if it is not a presence record.
   */
  const receiveRecord = bytes => {
    const packet = decodePacket(bytes);
    if (!isPresencePacket(packet)) {
      return null;
    }
    const id = packet.srcId;
    const current = records.get(id);
    if (current?.packetId === packet.id) {
      return {id, sequenceNumber: current.sequenceNumber, isNew: false};
    }
    const plaintext = packetCrypto.decryptPacket(packet);
    const presence = plaintext && decodePresence(plaintext);
    if (!presence) {
      return null;
    }
    const {sequenceNumber} = presence;
    const heldNumber = current?.sequenceNumber ?? -1;
    const isAdmitted = () =>
      packetCrypto.isAuthentic(packet) && takeSourceToken(id);
    if (id === ownId && sequenceNumber >= heldNumber && isAdmitted()) {
      onSequenceConflict(sequenceNumber);
    }
    const isNew = id !== ownId && sequenceNumber > heldNumber && isAdmitted();
    if (isNew) {
      setRecord(packet, presence);
    }
    return {id, sequenceNumber, isNew};
  };

  /**
   * Drops records beyond the limit: those without a path, oldest first, then
   * the farthest. Returns true if it dropped any.
   */
  const trimRecords = paths => {
    if (records.size <= MAX_RECORD_COUNT) {
      return false;
    }
    const getRank = id => Math.min(getLinkCount(paths, id), records.size);
    [...records.keys()]
      .sort((first, second) => getRank(second) - getRank(first))
      .slice(0, -MAX_RECORD_COUNT)
      .forEach(id => records.delete(id));
    return true;
  };

  return {records, setRecord, receiveRecord, trimRecords};
};
