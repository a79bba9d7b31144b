import {createDataView} from '../utils/bytes';
import {createTaskQueue} from '../utils/createTaskQueue';
import {
  ACK_INTERVAL_CHUNKS,
  createWindowEstimator,
} from './createWindowEstimator';
import {CHUNK_BYTES, getChunkCount, getPrefixBytes} from './transferFormat';

/**
 * Requests the chunks of one file and writes them in order, so that the file's
 * length is all the state a restart needs. A path keeps order, so a gap proves
 * a loss; a new session id then makes the source go back.
 */
export const createChunkReceiver = (
  {services: {clock, files, random}, mesh, channel},
  {mediaId, path, sizeBytes, storedBytes, onStored, onError},
) => {
  const chunkCount = getChunkCount(sizeBytes);
  const runInOrder = createTaskQueue();
  let storedCount =
    storedBytes >= sizeBytes
      ? chunkCount
      : Math.floor(storedBytes / CHUNK_BYTES);
  let expectedIndex = storedCount;
  let acknowledgedCount = storedCount;
  let endIndex = 0;
  let source = null;
  let sessionId = null;
  let estimator = null;
  let isClosed = false;

  const startSession = () => {
    sessionId = createDataView(random.getBytes(4)).getUint32(0);
    estimator = createWindowEstimator(clock);
    endIndex = storedCount;
  };

  const sendRequest = isProbe => {
    const hops = mesh.getRoute(source.peerId)?.hops ?? 0;
    const windowSize = estimator.getWindowSize(hops);
    estimator.recordRequest(endIndex, storedCount);
    acknowledgedCount = storedCount;
    endIndex = Math.max(endIndex, storedCount + windowSize);
    channel.sendRequest(
      {mediaId, sessionId, chunkIndex: storedCount, windowSize, isProbe},
      source,
    );
  };

  const storeChunk = async ({chunkIndex, data}) => {
    if (isClosed) {
      return;
    }
    await files.writeBytes(path, data, chunkIndex * CHUNK_BYTES);
    storedCount = chunkIndex + 1;
    estimator.recordChunk(chunkIndex);
    if (
      storedCount === chunkCount ||
      storedCount - acknowledgedCount >= ACK_INTERVAL_CHUNKS
    ) {
      sendRequest(false);
    }
    onStored();
  };

  const isExpectedChunk = ({chunkIndex, data}) =>
    chunkIndex === expectedIndex &&
    chunkIndex < Math.min(endIndex, chunkCount) &&
    chunkIndex * CHUNK_BYTES + data.length ===
      getPrefixBytes(sizeBytes, chunkIndex + 1);

  const isCurrentSession = (packet, peerId) =>
    !isClosed && packet.sessionId === sessionId && peerId === source.peerId;

  const handleChunk = (chunk, peerId) => {
    if (!isCurrentSession(chunk, peerId)) {
      return;
    }
    if (isExpectedChunk(chunk)) {
      expectedIndex += 1;
      runInOrder(() =>
        storeChunk(chunk).catch(error => {
          isClosed = true;
          onError(error);
        }),
      );
    } else if (chunk.chunkIndex > expectedIndex) {
      startSession();
      sendRequest(false);
    }
  };

  return {
    isCurrentSession,
    handleChunk,
    getStoredCount: () => storedCount,
    isComplete: () => storedCount === chunkCount,
    /** Asks `nextSource` to continue, or to say how far it has sent. */
    probeSource: nextSource => {
      if (nextSource.peerId !== source?.peerId) {
        startSession();
      }
      source = nextSource;
      sendRequest(true);
    },
    /** Resolves once no write is in progress. */
    close: () => {
      isClosed = true;
      return runInOrder(() => {});
    },
  };
};
