import {encodeUint} from '../mesh/binaryFields';
import {
  concatBytes,
  createDataView,
  decodeHex,
  encodeHex,
} from '../utils/bytes';

export const CHUNK_BYTES = 2400;

/** A chunk is a MSG stream packet. The others are ACK packets. */
export const TransferSubtype = {
  CHUNK: 16,
  REQUEST: 16,
  STOP: 17,
  KEEPALIVE: 18,
};
export const StopReason = {CANCELLED: 0, MISSING: 1};

const SESSION_ID_BYTES = 4;
const MEDIA_ID_BYTES = 32;
const REQUEST_HEADER_BYTES = 8;
const CHUNK_HEADER_BYTES = 6;
const MEDIA_ID_PARTS = /^(.{32})(.{8})(.{4})(.{4})(.{4})(.{12})$/;

export const getChunkCount = sizeBytes => Math.ceil(sizeBytes / CHUNK_BYTES);

/** Returns the length of the first `chunkCount` chunks of a file. */
export const getPrefixBytes = (sizeBytes, chunkCount) =>
  Math.min(sizeBytes, chunkCount * CHUNK_BYTES);

/** Returns 64 hex digits that name a message's file on every phone. */
export const getMediaId = ({senderId, wireId}) =>
  senderId + wireId.replaceAll('-', '').toLowerCase();

export const parseMediaId = mediaId => {
  const [, senderId, ...uuidParts] = MEDIA_ID_PARTS.exec(mediaId);
  return {senderId, wireId: uuidParts.join('-')};
};

const encodeHeader = ({sessionId, chunkIndex}) =>
  concatBytes(
    encodeUint(sessionId, SESSION_ID_BYTES),
    encodeUint(chunkIndex, 2),
  );

const readHeader = bytes => ({
  sessionId: createDataView(bytes).getUint32(0),
  chunkIndex: createDataView(bytes).getUint16(4),
});

/** Acknowledges the chunks before `chunkIndex`, and allows `windowSize` more. */
export const encodeRequest = request =>
  concatBytes(
    encodeHeader(request),
    Uint8Array.of(request.windowSize, Number(request.isProbe)),
    decodeHex(request.mediaId),
  );

export const decodeRequest = bytes =>
  bytes.length === REQUEST_HEADER_BYTES + MEDIA_ID_BYTES
    ? {
        ...readHeader(bytes),
        windowSize: bytes[6],
        isProbe: bytes[7] === 1,
        mediaId: encodeHex(bytes.subarray(REQUEST_HEADER_BYTES)),
      }
    : null;

/** A chunk with empty `data` answers a probe with the next index to be sent. */
export const encodeChunk = chunk =>
  concatBytes(encodeHeader(chunk), chunk.data);

export const decodeChunk = bytes =>
  bytes.length >= CHUNK_HEADER_BYTES
    ? {...readHeader(bytes), data: bytes.subarray(CHUNK_HEADER_BYTES)}
    : null;

export const encodeStop = ({reason, mediaId}) =>
  concatBytes(Uint8Array.of(reason), decodeHex(mediaId));

export const decodeStop = bytes =>
  bytes.length === 1 + MEDIA_ID_BYTES
    ? {reason: bytes[0], mediaId: encodeHex(bytes.subarray(1))}
    : null;

export const encodeKeepalive = ({sessionId}) =>
  encodeUint(sessionId, SESSION_ID_BYTES);

export const decodeKeepalive = bytes =>
  bytes.length === SESSION_ID_BYTES
    ? {sessionId: createDataView(bytes).getUint32(0)}
    : null;
