import {
  concatBytes,
  createDataView,
  encodeUtf8,
} from '../../../src/utils/bytes';

export const LOCATION_TEXT = '+46.5586+008.5610/';
export const PICTURE_TEXT = 'picture-samples';

export const encodeUint32s = (...values) => {
  const bytes = new Uint8Array(values.length * 4);
  values.forEach((value, index) =>
    createDataView(bytes).setUint32(index * 4, value),
  );
  return bytes;
};

export const createBox = (type, ...parts) => {
  const body = concatBytes(...parts);
  const typeBytes = Uint8Array.from(type, character => character.charCodeAt(0));
  return concatBytes(encodeUint32s(body.length + 8), typeBytes, body);
};

export const createLocationBox = type =>
  createBox(type, createBox('\xa9xyz', encodeUtf8(LOCATION_TEXT)));

const FILE_TYPE_BOX = createBox('ftyp', encodeUtf8('mp42'), encodeUint32s(0));
const SAMPLES_OFFSET = FILE_TYPE_BOX.length + 8;

const createTrack = (handlerType, offset, sizeBytes, ...extraBoxes) =>
  createBox(
    'trak',
    createBox('tkhd', new Uint8Array(84)),
    createBox(
      'mdia',
      createBox('hdlr', encodeUint32s(0, 0), encodeUtf8(handlerType)),
      createBox(
        'minf',
        createBox(
          'stbl',
          createBox('stsc', encodeUint32s(0, 1, 1, 2, 1)),
          createBox('stsz', encodeUint32s(0, 0, 2, 1, sizeBytes - 1)),
          createBox('stco', encodeUint32s(0, 1, offset)),
        ),
      ),
    ),
    ...extraBoxes,
  );

/** Returns an MP4 file with one picture track, plus the given boxes. */
export const createMp4 = ({
  topBoxes = [],
  movieBoxes = [],
  trackBoxes = [],
  hasLocationTrack = false,
  locationOffset = SAMPLES_OFFSET + PICTURE_TEXT.length,
} = {}) =>
  concatBytes(
    FILE_TYPE_BOX,
    createBox(
      'mdat',
      encodeUtf8(PICTURE_TEXT + (hasLocationTrack ? LOCATION_TEXT : '')),
    ),
    createBox(
      'moov',
      createBox('mvhd', new Uint8Array(100)),
      createTrack('vide', SAMPLES_OFFSET, PICTURE_TEXT.length, ...trackBoxes),
      ...(hasLocationTrack
        ? [createTrack('meta', locationOffset, LOCATION_TEXT.length)]
        : []),
      ...movieBoxes,
    ),
    ...topBoxes,
  );
