import {clampValue} from '../utils/numbers';
import {ACK_INTERVAL_CHUNKS, MAX_WINDOW_CHUNKS} from './createWindowEstimator';
import {CHUNK_BYTES} from './transferFormat';

const NO_DATA = new Uint8Array(0);

/**
 * Serves one file to one phone, never past the window of its last request.
 * `getAvailableCount` grows while this phone is still receiving the file.
 */
export const createUpload = (
  {services: {files}, channel},
  {peerId, path, getAvailableCount, onError},
) => {
  const stream = channel.openChunkStream(peerId);
  let sessionId = null;
  let nextIndex = 0;
  let endIndex = 0;
  let isFlooded = false;
  let isProbed = false;
  let isSending = false;
  let isClosed = false;

  const getSendableCount = () =>
    Math.min(endIndex, getAvailableCount()) - nextIndex;

  /** Sends `chunkCount` chunks, or the answer to a probe if that is zero. */
  const sendBatch = async chunkCount => {
    const batch = {sessionId, chunkIndex: nextIndex};
    nextIndex += chunkCount;
    isProbed = false;
    const bytes =
      chunkCount > 0
        ? await files.readBytes(
            path,
            batch.chunkIndex * CHUNK_BYTES,
            chunkCount * CHUNK_BYTES,
          )
        : NO_DATA;
    if (isClosed) {
      return;
    }
    const chunks = Array.from(
      {length: Math.max(1, chunkCount)},
      (_, index) => ({
        sessionId: batch.sessionId,
        chunkIndex: batch.chunkIndex + index,
        data: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
      }),
    );
    await Promise.all(chunks.map(chunk => stream.sendChunk(chunk, isFlooded)));
  };

  const sendChunks = async () => {
    if (isSending) {
      return;
    }
    isSending = true;
    try {
      while (!isClosed && (isProbed || getSendableCount() > 0)) {
        await sendBatch(clampValue(getSendableCount(), 0, ACK_INTERVAL_CHUNKS));
      }
    } catch (error) {
      onError(error);
    } finally {
      isSending = false;
    }
  };

  return {
    sendChunks,
    handleRequest: (request, origin) => {
      const {chunkIndex, windowSize} = request;
      nextIndex =
        request.sessionId === sessionId
          ? Math.max(nextIndex, chunkIndex)
          : chunkIndex;
      endIndex = chunkIndex + Math.min(windowSize, MAX_WINDOW_CHUNKS);
      sessionId = request.sessionId;
      isProbed ||= request.isProbe;
      isFlooded = origin.isFlooded;
      // Chunks pause behind live voice. This shows that the path still works.
      if (request.isProbe) {
        channel.sendKeepalive({sessionId}, origin);
      }
      sendChunks();
    },
    close: () => {
      isClosed = true;
      stream.close();
    },
  };
};
