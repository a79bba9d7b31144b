import {encodeUtf8} from '../utils/bytes';
import {
  checkChildCount,
  createVideoError,
  findBox,
  LARGE_BOX_HEADER_BYTES,
  listChildBoxes,
  parseBoxHeader,
  readBoxType,
} from './mp4Boxes';
import {listSampleRanges} from './mp4Samples';

// Vendors invent boxes for locations, so only those needed to play are kept.
const KEPT_CHILD_TYPES = new Map([
  ['file', ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'ssix', 'styp']],
  ['moov', ['mvhd', 'iods', 'mvex', 'trak']],
  ['trak', ['tkhd', 'tapt', 'edts', 'mdia']],
  ['mdia', ['mdhd', 'hdlr', 'elng', 'minf']],
  ['minf', ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl']],
  ['moof', ['mfhd', 'traf']],
  ['traf', ['tfhd', 'tfdt', 'trun', 'sbgp', 'sgpd', 'sdtp', 'subs']],
]);
const PLAYABLE_HANDLER_TYPES = ['vide', 'soun'];
const HANDLER_TYPE_OFFSET = 8;
const MAX_CONTAINER_BYTES = 4 * 1024 * 1024;
const MAX_BLANKED_RANGE_COUNT = 20000;
const WRITE_BYTES = 64 * 1024;

const readTopBoxes = async (files, path, sizeBytes) => {
  const boxes = [];
  for (let start = 0; start < sizeBytes; start = boxes.at(-1).end) {
    const header = await files.readBytes(path, start, LARGE_BOX_HEADER_BYTES);
    const box = parseBoxHeader(header, start, sizeBytes);
    if (['moov', 'moof'].includes(box.type)) {
      if (box.end - start > MAX_CONTAINER_BYTES) {
        throw createVideoError(`${box.type} has ${box.end - start} bytes`);
      }
      box.body = await files.readBytes(
        path,
        box.bodyStart,
        box.end - box.bodyStart,
      );
    }
    boxes.push(box);
    checkChildCount(boxes);
  }
  return boxes;
};

/** Action cameras and drones record a GPS log as a track of its own. */
const isDataTrack = box => {
  if (box.type !== 'trak') {
    return false;
  }
  const handler = findBox(box, 'mdia', 'hdlr');
  const type = handler && readBoxType(handler.body, HANDLER_TYPE_OFFSET);
  return !PLAYABLE_HANDLER_TYPES.includes(type);
};

const listRemovedBoxes = (parentType, boxes) =>
  boxes.flatMap(box => {
    if (
      !KEPT_CHILD_TYPES.get(parentType).includes(box.type) ||
      isDataTrack(box)
    ) {
      return [box];
    }
    return KEPT_CHILD_TYPES.has(box.type)
      ? listRemovedBoxes(box.type, listChildBoxes(box))
      : [];
  });

const listDataRanges = (topBoxes, removedBoxes, sizeBytes) => {
  const dataTracks = removedBoxes.filter(box => box.body && isDataTrack(box));
  const isFragmented = topBoxes.some(({type}) => type === 'moof');
  if (
    removedBoxes.some(({type}) => type === 'gps ') ||
    (isFragmented && dataTracks.length > 0)
  ) {
    throw createVideoError('it has data samples outside the sample tables');
  }
  const ranges = [];
  let totalBytes = 0;
  const dataBoxes = topBoxes.filter(({type}) => type === 'mdat');
  for (const track of dataTracks) {
    for (const {start, end} of listSampleRanges(track)) {
      ranges.push({start, end});
      totalBytes += end - start;
      if (
        totalBytes > sizeBytes ||
        ranges.length > MAX_BLANKED_RANGE_COUNT ||
        !dataBoxes.some(box => start >= box.bodyStart && end <= box.end)
      ) {
        throw createVideoError(`data samples at ${start}-${end} are invalid`);
      }
    }
  }
  return ranges;
};

const writeZeros = async (files, path, start, end) => {
  for (let position = start; position < end; position += WRITE_BYTES) {
    const byteCount = Math.min(WRITE_BYTES, end - position);
    await files.writeBytes(path, new Uint8Array(byteCount), position);
  }
};

/**
 * Blanks everything but picture and sound in an MP4, 3GP or QuickTime file.
 * Removed boxes become zeroed `free` boxes, so no sample offset changes.
 * @throws {AppError} VIDEO_UNSUPPORTED, before any write.
 */
export const stripVideoMetadata = async (files, path) => {
  const sizeBytes = await files.getSize(path);
  const topBoxes = await readTopBoxes(files, path, sizeBytes);
  const movie = topBoxes.find(({type}) => type === 'moov');
  if (!movie || !findBox(movie, 'trak')) {
    throw createVideoError('it has no moov box with a track');
  }
  const removedBoxes = listRemovedBoxes('file', topBoxes);
  for (const {start, end} of listDataRanges(
    topBoxes,
    removedBoxes,
    sizeBytes,
  )) {
    await writeZeros(files, path, start, end);
  }
  for (const {start, bodyStart, end} of removedBoxes) {
    await files.writeBytes(path, encodeUtf8('free'), start + 4);
    await writeZeros(files, path, bodyStart, end);
  }
};
