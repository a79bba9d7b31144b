import {setMostRecent} from '../../utils/setMostRecent';

const MAX_SOURCE_COUNT = 128;
export const MAX_STREAMS_PER_SOURCE = 64;

/**
 * The streams this phone has seen. Entries do not expire, so a replayed stream
 * stays a duplicate, and one source can evict only its own.
 */
export const createStreamTable = () => {
  const sources = new Map();

  /** Adds `stream`, or marks it as the most recently used. */
  const touchStream = stream => {
    const streams = sources.get(stream.srcId) ?? new Map();
    setMostRecent(sources, stream.srcId, streams, MAX_SOURCE_COUNT)?.forEach(
      evicted => evicted.stopTimers(),
    );
    setMostRecent(
      streams,
      stream.id,
      stream,
      MAX_STREAMS_PER_SOURCE,
    )?.stopTimers();
  };

  return {
    touchStream,
    getStream: (srcId, streamId) => sources.get(srcId)?.get(streamId),
    listStreams: () =>
      [...sources.values()].flatMap(streams => [...streams.values()]),
  };
};
