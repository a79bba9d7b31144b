import * as v from 'valibot';

import {PEER_ID_BYTES} from '../../crypto/signatures';
import {
  concatBytes,
  decodeHex,
  decodeUtf8,
  encodeUtf8,
} from '../../utils/bytes';
import {MAX_NAME_BYTES, PROFILE_SCHEMA} from '../../utils/profile';
import {decodeFields, decodeList, encodeUint} from '../binaryFields';
import {encodePacket} from '../packetCodec';
import {MAX_LINK_COUNT} from '../packetTypes';
import {TOKEN_BYTES} from '../transport/advertisement';

const SEQUENCE_BYTES = 6;
const LENGTH_BYTES = 2;

/** Returns the plaintext of a presence packet. */
export const encodePresence = ({
  sequenceNumber,
  token,
  color,
  name,
  neighborIds,
}) =>
  concatBytes(
    encodeUint(sequenceNumber, SEQUENCE_BYTES),
    decodeHex(token),
    Uint8Array.of(color, neighborIds.length),
    ...neighborIds.map(decodeHex),
    encodeUtf8(name),
  );

const readPresence = reader => {
  const sequenceNumber = reader.readUint(SEQUENCE_BYTES);
  const token = reader.readHex(TOKEN_BYTES);
  const [color, neighborCount] = reader.readBytes(2);
  const neighborIds = Array.from({length: neighborCount}, () =>
    reader.readHex(PEER_ID_BYTES),
  );
  const nameBytes = reader.readBytes(reader.getRemainingCount());
  if (neighborCount > MAX_LINK_COUNT || nameBytes.length > MAX_NAME_BYTES) {
    return null;
  }
  const profile = v.parse(PROFILE_SCHEMA, {name: decodeUtf8(nameBytes), color});
  return {sequenceNumber, token, neighborIds, ...profile};
};

export const decodePresence = bytes => decodeFields(bytes, readPresence);

export const encodeSummary = records =>
  concatBytes(
    ...records.flatMap(({id, sequenceNumber}) => [
      decodeHex(id),
      encodeUint(sequenceNumber, SEQUENCE_BYTES),
    ]),
  );

/** Returns `[peerId, sequenceNumber]` pairs, or null. */
export const decodeSummary = bytes =>
  decodeList(bytes, reader => [
    reader.readHex(PEER_ID_BYTES),
    reader.readUint(SEQUENCE_BYTES),
  ]);

/** Returns `packet` as an entry of a records frame. */
export const encodeRecordEntry = packet => {
  const bytes = encodePacket(packet);
  return concatBytes(encodeUint(bytes.length, LENGTH_BYTES), bytes);
};

/** Returns the encoded packets in a records frame, or null. */
export const splitRecordEntries = bytes =>
  decodeList(bytes, reader => reader.readBytes(reader.readUint(LENGTH_BYTES)));
