import {encodeUint} from '../../../src/mesh/binaryFields';
import {
  concatBytes,
  createDataView,
  decodeHex,
  encodeUtf8,
} from '../../../src/utils/bytes';
import {encodeJpeg} from '../../fakes/jpegImages';

export const GPS_TEXT = 'GPS-FIX-46.5586N';
const RED = 0xff0000ff;
const BLUE = 0xffff0000;

// A big-endian TIFF whose first directory has an orientation and a GPS
// directory. That one holds GPS_TEXT as its processing method.
const createExif = orientation =>
  concatBytes(
    encodeUtf8('Exif\0\0'),
    decodeHex('4d4d002a00000008' + '0002'),
    decodeHex(`0112000300000001000${orientation}0000`),
    decodeHex('882500040000000100000026' + '00000000'),
    decodeHex('0001' + '001b00070000001000000038' + '00000000'),
    encodeUtf8(GPS_TEXT),
  );

/** Returns a picked camera photo: stored left half red, right half blue. */
export const createPhotoFile = ({
  width = 64,
  height = 48,
  orientation = 1,
} = {}) => {
  const pixels = new Uint32Array(width * height).fill(BLUE);
  for (let row = 0; row < height; row += 1) {
    pixels.fill(RED, row * width, row * width + width / 2);
  }
  const data = new Uint8Array(pixels.buffer);
  const bytes = encodeJpeg(
    {width, height, data, exifBuffer: createExif(orientation)},
    70,
  );
  return {bytes, name: 'IMG_20270110_094100.jpg', mimeType: 'image/jpeg'};
};

/** Returns a small JPEG whose header declares another size. */
export const createOversizedJpeg = sidePx => {
  const bytes = encodeJpeg(
    {width: 8, height: 8, data: new Uint8Array(256)},
    50,
  );
  const frameOffset = Buffer.from(bytes).indexOf('ffc0', 0, 'hex');
  createDataView(bytes).setUint16(frameOffset + 5, sidePx);
  createDataView(bytes).setUint16(frameOffset + 7, sidePx);
  return bytes;
};

/** Returns the signature and header chunk of a square PNG. */
export const createOversizedPng = sidePx =>
  concatBytes(
    decodeHex('89504e470d0a1a0a' + '0000000d' + '49484452'),
    encodeUint(sidePx, 4),
    encodeUint(sidePx, 4),
  );

export const containsText = (bytes, text) => Buffer.from(bytes).includes(text);
