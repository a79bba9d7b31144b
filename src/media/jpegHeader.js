import {createDataView} from '../utils/bytes';

const START_OF_IMAGE = 0xffd8;
const MARKER_PREFIX = 0xff;
// Baseline, extended and progressive frames: the kinds that Android decodes.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const TABLE_MARKERS = [0xc4, 0xdb, 0xdd];
const FIRST_APPLICATION_MARKER = 0xe0;
const FRAME_HEADER_BYTES = 9;

const canPrecedeFrame = marker =>
  TABLE_MARKERS.includes(marker) ||
  (marker >= FIRST_APPLICATION_MARKER && marker < MARKER_PREFIX);

/** Returns the declared `{width, height}`, or null if `bytes` is not a JPEG. */
export const readJpegSize = bytes => {
  const view = createDataView(bytes);
  if (bytes.length < 2 || view.getUint16(0) !== START_OF_IMAGE) {
    return null;
  }
  let offset = 2;
  while (
    offset + FRAME_HEADER_BYTES <= bytes.length &&
    bytes[offset] === MARKER_PREFIX
  ) {
    const marker = bytes[offset + 1];
    if (FRAME_MARKERS.includes(marker)) {
      const height = view.getUint16(offset + 5);
      const width = view.getUint16(offset + 7);
      return width > 0 && height > 0 ? {width, height} : null;
    }
    if (!canPrecedeFrame(marker)) {
      return null;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
};

/** Returns true if `bytes` starts a JPEG with no side over `maxSidePx`. */
export const isJpegWithin = (bytes, maxSidePx) => {
  const size = readJpegSize(bytes);
  return size !== null && Math.max(size.width, size.height) <= maxSidePx;
};
