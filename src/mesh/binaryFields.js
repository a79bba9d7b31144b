import {createDataView, encodeHex} from '../utils/bytes';

/** Returns `value` as a big-endian unsigned integer of at most 6 bytes. */
export const encodeUint = (value, byteCount) => {
  if (!Number.isInteger(value) || value < 0 || value >= 256 ** byteCount) {
    throw new RangeError(
      `value must be an unsigned integer of byteCount=${byteCount}, received ${value}`,
    );
  }
  const bytes = new Uint8Array(8);
  const view = createDataView(bytes);
  view.setUint32(0, value / 2 ** 32);
  view.setUint32(4, value);
  return bytes.subarray(-byteCount);
};

const createFieldReader = bytes => {
  let offset = 0;
  const getRemainingCount = () => bytes.length - offset;

  const readBytes = byteCount => {
    if (byteCount < 0 || byteCount > getRemainingCount()) {
      throw new RangeError(
        `byteCount=${byteCount} does not fit at offset=${offset}`,
      );
    }
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  };

  return {
    getOffset: () => offset,
    getRemainingCount,
    readBytes,
    readHex: byteCount => encodeHex(readBytes(byteCount)),
    readUint: byteCount =>
      readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0),
  };
};

/**
 * Returns `readFields(reader)`, or null if that throws, as it does when it
 * reads past the end of `bytes`.
 */
export const decodeFields = (bytes, readFields) => {
  try {
    return readFields(createFieldReader(bytes));
  } catch {
    return null;
  }
};

/** Returns the entries that `readEntry` reads until the end, or null. */
export const decodeList = (bytes, readEntry) =>
  decodeFields(bytes, reader => {
    const entries = [];
    while (reader.getRemainingCount() > 0) {
      entries.push(readEntry(reader));
    }
    return entries;
  });
