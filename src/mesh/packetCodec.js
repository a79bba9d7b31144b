import {parse as parseUuid, stringify as stringifyUuid} from 'uuid';

import {NONCE_BYTES, TAG_BYTES} from '../crypto/encryption';
import {
  PEER_ID_BYTES,
  PUBLIC_KEY_BYTES,
  SIGNATURE_BYTES,
} from '../crypto/signatures';
import {concatBytes, createDataView, decodeHex} from '../utils/bytes';
import {decodeFields, encodeUint} from './binaryFields';
import {
  BROADCAST_ID,
  MAX_PAYLOAD_BYTES,
  MAX_TTL,
  PacketType,
  PROTOCOL_VERSION,
  StorageClass,
  STREAM_ID_BYTES,
} from './packetTypes';

const UUID_BYTES = 16;
const COUNTER_BYTES = 4;
const Flag = {DIRECT: 1, STREAM: 2, STORAGE: 4, PUBLIC_KEY: 8};
const PACKET_TYPES = new Set(Object.values(PacketType));
const STORAGE_CLASSES = new Set(Object.values(StorageClass));

/** A group stream saves 12 bytes a packet by deriving its nonces. */
export const hasDerivedNonce = ({dstId, stream}) =>
  Boolean(stream) && dstId === BROADCAST_ID;

/** Returns the random stream id with the sequence number XORed into its end. */
export const deriveStreamNonce = stream => {
  const nonce = decodeHex(stream.id);
  const view = createDataView(nonce);
  const offset = NONCE_BYTES - COUNTER_BYTES;
  view.setUint32(offset, view.getUint32(offset) ^ stream.sequenceNumber);
  return nonce;
};

export const getStreamPacketId = stream =>
  `${stream.id}:${stream.sequenceNumber}`;

const encodeId = (name, hexId, byteCount) => {
  const bytes = decodeHex(hexId);
  if (bytes.length !== byteCount) {
    throw new RangeError(
      `${name} must be ${byteCount} bytes in hex, received ${hexId}`,
    );
  }
  return bytes;
};

const encodeStream = stream => [
  encodeId('stream.id', stream.id, STREAM_ID_BYTES),
  encodeUint(stream.sequenceNumber, COUNTER_BYTES),
];

const encodeStorage = storage => [
  encodeUint(storage.storageClass, 1),
  parseUuid(storage.slotId),
  encodeUint(storage.version, COUNTER_BYTES),
];

/** Returns the header: every field but `ttl`, `payload` and `signature`. */
export const encodeHeader = fields => {
  const {dstId, stream, storage, publicKey} = fields;
  const isDirect = dstId !== BROADCAST_ID;
  const flags =
    (isDirect ? Flag.DIRECT : 0) |
    (stream ? Flag.STREAM : 0) |
    (storage ? Flag.STORAGE : 0) |
    (publicKey ? Flag.PUBLIC_KEY : 0);
  return concatBytes(
    Uint8Array.of((PROTOCOL_VERSION << 4) | flags, fields.type),
    encodeUint(fields.subtype, 1),
    encodeUint(fields.channel, 1),
    encodeId('srcId', fields.srcId, PEER_ID_BYTES),
    ...(isDirect ? [encodeId('dstId', dstId, PEER_ID_BYTES)] : []),
    ...(stream ? encodeStream(stream) : [parseUuid(fields.id)]),
    ...(storage ? encodeStorage(storage) : []),
    ...(publicKey ? [publicKey] : []),
    ...(hasDerivedNonce(fields) ? [] : [fields.nonce]),
  );
};

/** Uses the packet's encoded `header`, so a copy can change only `ttl`. */
export const encodePacket = ({ttl, header, payload, signature}) =>
  concatBytes(Uint8Array.of(ttl), header, payload, signature);

const readStream = reader => ({
  id: reader.readHex(STREAM_ID_BYTES),
  sequenceNumber: reader.readUint(COUNTER_BYTES),
});

const readStorage = reader => ({
  storageClass: reader.readUint(1),
  slotId: stringifyUuid(reader.readBytes(UUID_BYTES)),
  version: reader.readUint(COUNTER_BYTES),
});

const readPacket = (reader, bytes) => {
  const [ttl, flags, type, subtype, channel] = reader.readBytes(5);
  if (flags >> 4 !== PROTOCOL_VERSION) {
    return null;
  }
  const srcId = reader.readHex(PEER_ID_BYTES);
  const dstId =
    flags & Flag.DIRECT ? reader.readHex(PEER_ID_BYTES) : BROADCAST_ID;
  const stream = flags & Flag.STREAM ? readStream(reader) : null;
  return {
    ttl,
    type,
    subtype,
    channel,
    srcId,
    dstId,
    stream,
    id: stream
      ? getStreamPacketId(stream)
      : stringifyUuid(reader.readBytes(UUID_BYTES)),
    storage: flags & Flag.STORAGE ? readStorage(reader) : null,
    publicKey:
      flags & Flag.PUBLIC_KEY ? reader.readBytes(PUBLIC_KEY_BYTES) : null,
    nonce: hasDerivedNonce({dstId, stream})
      ? deriveStreamNonce(stream)
      : reader.readBytes(NONCE_BYTES),
    header: bytes.subarray(1, reader.getOffset()),
    payload: reader.readBytes(reader.getRemainingCount() - SIGNATURE_BYTES),
    signature: reader.readBytes(SIGNATURE_BYTES),
  };
};

const isWellFormed = ({ttl, type, payload, storage, stream}) =>
  ttl <= MAX_TTL &&
  PACKET_TYPES.has(type) &&
  payload.length >= TAG_BYTES &&
  payload.length <= MAX_PAYLOAD_BYTES + TAG_BYTES &&
  (!storage || (!stream && STORAGE_CLASSES.has(storage.storageClass)));

/** Returns the unverified packet in `bytes`, or null if it is malformed. */
export const decodePacket = bytes => {
  const packet = decodeFields(bytes, reader => readPacket(reader, bytes));
  return packet && isWellFormed(packet) ? packet : null;
};
