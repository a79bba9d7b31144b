import {decryptBytes, encryptBytes, NONCE_BYTES} from '../crypto/encryption';
import {AppError} from '../utils/AppError';
import {concatBytes} from '../utils/bytes';
import {createUuid} from '../utils/createUuid';
import {
  deriveStreamNonce,
  encodeHeader,
  getStreamPacketId,
  hasDerivedNonce,
} from './packetCodec';
import {
  BROADCAST_ID,
  MAX_PAYLOAD_BYTES,
  MAX_TTL,
  PacketType,
} from './packetTypes';

const SELF_VERIFYING_TYPES = [
  PacketType.MSG,
  PacketType.SOS,
  PacketType.PRESENCE,
];

/** Returns true for packets that must verify where their source is unknown. */
const needsPublicKey = ({type, storage, stream}) =>
  Boolean(storage) || (!stream && SELF_VERIFYING_TYPES.includes(type));

/** Seals, signs, verifies and opens the packets of one channel. */
export const createPacketCrypto = ({
  services: {crypto, random},
  identity,
  keyring,
  channelNumber,
  groupKey,
}) => {
  const createHeaderFields = ({
    type,
    subtype = 0,
    dstId,
    storage = null,
    stream = null,
  }) => ({
    id: stream ? getStreamPacketId(stream) : createUuid(random),
    srcId: identity.id,
    dstId,
    channel: channelNumber,
    type,
    subtype,
    storage,
    stream,
    publicKey: needsPublicKey({type, storage, stream})
      ? identity.publicKey
      : null,
    nonce: hasDerivedNonce({dstId, stream})
      ? deriveStreamNonce(stream)
      : random.getBytes(NONCE_BYTES),
  });

  /**
   * Returns a signed packet with its `payload` sealed for `dstId`. A stream
   * must never use a sequence number for two different payloads.
   * @throws {AppError} PEER_KEY_UNKNOWN
   */
  const createPacket = options => {
    const {dstId, payload: plaintext} = options;
    if (plaintext.length > MAX_PAYLOAD_BYTES) {
      throw new RangeError(
        `payload must be at most ${MAX_PAYLOAD_BYTES} bytes, received ${plaintext.length}`,
      );
    }
    const key = dstId === BROADCAST_ID ? groupKey : keyring.getDirectKey(dstId);
    if (!key) {
      throw new AppError(
        'PEER_KEY_UNKNOWN',
        'No public key is known for dstId',
      );
    }
    const fields = createHeaderFields(options);
    const header = encodeHeader(fields);
    const payload = encryptBytes(
      crypto,
      {key, nonce: fields.nonce, associatedData: header},
      plaintext,
    );
    const signature = identity.signBytes(concatBytes(header, payload));
    return {...fields, ttl: MAX_TTL, header, payload, signature};
  };

  const isAuthentic = packet =>
    packet.channel === channelNumber &&
    packet.ttl >= 0 &&
    packet.ttl <= MAX_TTL &&
    (Boolean(packet.publicKey) || !needsPublicKey(packet)) &&
    keyring.isSignedBy({
      peerId: packet.srcId,
      claimedKey: packet.publicKey,
      bytes: concatBytes(packet.header, packet.payload),
      signature: packet.signature,
    });

  const getDecryptionKey = ({srcId, dstId, publicKey}) => {
    if (dstId === BROADCAST_ID) {
      return groupKey;
    }
    return dstId === identity.id
      ? keyring.getDirectKey(srcId, publicKey)
      : null;
  };

  /** Returns the plaintext, or null if this phone cannot open `packet`. */
  const decryptPacket = packet => {
    const key = getDecryptionKey(packet);
    const {nonce, header, payload} = packet;
    return (
      key && decryptBytes(crypto, {key, nonce, associatedData: header}, payload)
    );
  };

  return {createPacket, isAuthentic, decryptPacket};
};
