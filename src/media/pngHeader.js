import {createDataView, encodeHex} from '../utils/bytes';

// The signature, then the length and type of the IHDR chunk, which comes first.
const PREFIX_HEX = '89504e470d0a1a0a0000000d49484452';
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
const HEADER_BYTES = 24;

/** Returns the declared `{width, height}`, or null if `bytes` is not a PNG. */
export const readPngSize = bytes => {
  if (
    bytes.length < HEADER_BYTES ||
    encodeHex(bytes.subarray(0, WIDTH_OFFSET)) !== PREFIX_HEX
  ) {
    return null;
  }
  const view = createDataView(bytes);
  return {
    width: view.getUint32(WIDTH_OFFSET),
    height: view.getUint32(HEIGHT_OFFSET),
  };
};
