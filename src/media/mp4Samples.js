import {createDataView} from '../utils/bytes';
import {createVideoError, findBox, readUint64} from './mp4Boxes';

const MAX_ENTRY_COUNT = 100000;

/** Reads a table whose 32-bit entry count is at `countOffset` of the body. */
const readTable = (box, countOffset, entryBytes, readEntry) => {
  const firstOffset = countOffset + 4;
  if (!box || box.body.length < firstOffset) {
    throw createVideoError('a sample table is missing');
  }
  const view = createDataView(box.body);
  const length = view.getUint32(countOffset);
  if (
    length > MAX_ENTRY_COUNT ||
    firstOffset + length * entryBytes > box.body.length
  ) {
    throw createVideoError(`${box.type} declares ${length} entries`);
  }
  return Array.from({length}, (_, index) =>
    readEntry(view, firstOffset + index * entryBytes),
  );
};

const readUint32 = (view, offset) => view.getUint32(offset);

const readChunkOffsets = table => {
  const largeOffsets = findBox(table, 'co64');
  return largeOffsets
    ? readTable(largeOffsets, 4, 8, readUint64)
    : readTable(findBox(table, 'stco'), 4, 4, readUint32);
};

const readSampleSizes = table => {
  const box = findBox(table, 'stsz');
  const commonSize =
    box?.body.length >= 8 ? createDataView(box.body).getUint32(4) : 0;
  return commonSize > 0
    ? readTable(box, 8, 0, () => commonSize)
    : readTable(box, 8, 4, readUint32);
};

/** Returns the `{start, end}` file range of each chunk of a track's samples. */
export const listSampleRanges = track => {
  const table = findBox(track, 'mdia', 'minf', 'stbl');
  const sizes = readSampleSizes(table);
  const runs = readTable(findBox(table, 'stsc'), 4, 12, (view, offset) => ({
    firstChunk: view.getUint32(offset),
    sampleCount: view.getUint32(offset + 4),
  }));
  let runIndex = 0;
  let sampleIndex = 0;
  const ranges = readChunkOffsets(table).map((start, chunkIndex) => {
    if (runs[runIndex + 1]?.firstChunk === chunkIndex + 1) {
      runIndex += 1;
    }
    const sampleCount = runs[runIndex]?.sampleCount ?? 0;
    const chunkSizes = sizes.slice(sampleIndex, sampleIndex + sampleCount);
    sampleIndex += sampleCount;
    return {start, end: chunkSizes.reduce((end, size) => end + size, start)};
  });
  if (sampleIndex !== sizes.length) {
    throw createVideoError(
      `chunks hold ${sampleIndex} of ${sizes.length} samples`,
    );
  }
  return ranges;
};
