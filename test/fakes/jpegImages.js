import {Buffer} from 'buffer';
import jpeg from 'jpeg-js';

import {createDataView} from '../../src/utils/bytes';

// The encoder returns its result through the global, which browsers lack.
globalThis.Buffer ??= Buffer;

const ORIENTATION_TAG = 0x0112;
// jpeg-js leaves the second zero of "Exif\0\0" in front of the TIFF header.
const TIFF_OFFSET = 1;
const ENTRY_BYTES = 12;

// For EXIF orientations 1-8: where an upright point (0-1) lies in the stored image.
const SOURCE_POINTS = [
  (x, y) => [x, y],
  (x, y) => [1 - x, y],
  (x, y) => [1 - x, 1 - y],
  (x, y) => [x, 1 - y],
  (x, y) => [y, x],
  (x, y) => [y, 1 - x],
  (x, y) => [1 - y, 1 - x],
  (x, y) => [1 - y, x],
];

const readOrientation = exifBuffer => {
  if (!exifBuffer) {
    return 1;
  }
  const view = createDataView(exifBuffer.subarray(TIFF_OFFSET));
  const isLittleEndian = view.getUint8(0) === 0x49;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryOffset = Array.from(
    {length: view.getUint16(directoryOffset, isLittleEndian)},
    (_, index) => directoryOffset + 2 + index * ENTRY_BYTES,
  ).find(offset => view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG);
  return (entryOffset && view.getUint16(entryOffset + 8, isLittleEndian)) || 1;
};

/** Returns `{width, height, data, exifBuffer}`, with RGBA `data`. */
export const decodeJpeg = bytes =>
  jpeg.decode(bytes, {useTArray: true, maxMemoryUsageInMB: 1024});

export const encodeJpeg = (image, quality) =>
  new Uint8Array(jpeg.encode(image, quality).data);

/** Returns a decoded image upright, without metadata, and within `maxSidePx`. */
export const redrawImage = (source, maxSidePx) => {
  const orientation = readOrientation(source.exifBuffer);
  const getSourcePoint = SOURCE_POINTS[orientation - 1];
  const sides = [source.width, source.height];
  const scale = Math.min(1, maxSidePx / Math.max(...sides));
  const [width, height] = (orientation > 4 ? sides.reverse() : sides).map(
    side => Math.max(1, Math.round(side * scale)),
  );
  const sourcePixels = new Uint32Array(source.data.buffer);
  const pixels = new Uint32Array(width * height).map((_, index) => {
    const [x, y] = getSourcePoint(
      ((index % width) + 0.5) / width,
      (Math.floor(index / width) + 0.5) / height,
    );
    return sourcePixels[
      Math.floor(y * source.height) * source.width +
        Math.floor(x * source.width)
    ];
  });
  return {width, height, data: new Uint8Array(pixels.buffer)};
};
