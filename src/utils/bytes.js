import {Buffer} from 'buffer';

// The app passes plain Uint8Arrays. On Hermes, subarray() of a Buffer is not a
// Buffer, so Buffer methods are only called here, on a fresh view.
const createBufferView = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const createPlainView = buffer =>
  new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);

export const encodeUtf8 = text => createPlainView(Buffer.from(text, 'utf8'));

export const decodeUtf8 = bytes => createBufferView(bytes).toString('utf8');

export const encodeHex = bytes => createBufferView(bytes).toString('hex');

export const decodeHex = text => createPlainView(Buffer.from(text, 'hex'));

export const encodeBase64 = bytes => createBufferView(bytes).toString('base64');

export const decodeBase64 = text =>
  createPlainView(Buffer.from(text, 'base64'));

export const concatBytes = (...parts) =>
  createPlainView(Buffer.concat(parts.map(createBufferView)));

/** Returns a negative number, zero or a positive number, in bytewise order. */
export const compareBytes = (first, second) =>
  Buffer.compare(createBufferView(first), createBufferView(second));

export const areBytesEqual = (first, second) =>
  compareBytes(first, second) === 0;

export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
