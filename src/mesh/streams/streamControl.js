import {PEER_ID_BYTES} from '../../crypto/signatures';
import {
  concatBytes,
  createDataView,
  decodeHex,
  encodeHex,
} from '../../utils/bytes';
import {STREAM_ID_BYTES} from '../packetTypes';

const HEADER_BYTES = 5;
const STREAM_ID_OFFSET = HEADER_BYTES + PEER_ID_BYTES;
const CONTROL_BYTES = STREAM_ID_OFFSET + STREAM_ID_BYTES;

/** Link-local requests about one stream. */
export const ControlKind = {
  /** Send only copies whose ttl is above `value`. */
  PRUNE: 0,
  /** Undo a prune, and resend from sequence number `value`. */
  RESUME: 1,
  /** The packets below sequence number `value` arrived here. */
  CONFIRM: 2,
  /** A link downstream is too slow for the stream. */
  CONGESTED: 3,
  /** The recipient of a direct stream has reached sequence number `value`. */
  DELIVERED: 4,
};

const KINDS = Object.values(ControlKind);

export const encodeStreamControl = ({kind, value, srcId, streamId}) => {
  const header = new Uint8Array(HEADER_BYTES);
  header[0] = kind;
  createDataView(header).setUint32(1, value);
  return concatBytes(header, decodeHex(srcId), decodeHex(streamId));
};

/** Returns `{kind, value, srcId, streamId}`, or null for malformed bytes. */
export const decodeStreamControl = bytes =>
  bytes.length === CONTROL_BYTES && KINDS.includes(bytes[0])
    ? {
        kind: bytes[0],
        value: createDataView(bytes).getUint32(1),
        srcId: encodeHex(bytes.subarray(HEADER_BYTES, STREAM_ID_OFFSET)),
        streamId: encodeHex(bytes.subarray(STREAM_ID_OFFSET)),
      }
    : null;
