import fc from 'fast-check';

import {isJpegWithin, readJpegSize} from '../../src/media/jpegHeader';
import {getThumbnailUri} from '../../src/media/preparePhoto';
import {encodeBase64, encodeUtf8} from '../../src/utils/bytes';
import {createOversizedJpeg, createPhotoFile} from './support/photoFiles';

test('reads the size that follows the metadata', () => {
  const {bytes} = createPhotoFile({width: 40, height: 24});

  expect(readJpegSize(bytes)).toEqual({width: 40, height: 24});
});

test('finds no size in another format', () => {
  expect(readJpegSize(encodeUtf8('GIF89a and more bytes'))).toBeNull();
});

test('finds no size when the header leaves the height for later', () => {
  expect(readJpegSize(createOversizedJpeg(0))).toBeNull();
});

test.each([
  [2560, true],
  [2561, false],
])('a side of %i px is within 2560 px: %s', (sidePx, expected) => {
  expect(isJpegWithin(createOversizedJpeg(sidePx), 2560)).toBe(expected);
});

test('gives no URI for a thumbnail that declares huge dimensions', () => {
  expect(getThumbnailUri(encodeBase64(createOversizedJpeg(60000)))).toBeNull();
});

test('returns null or a positive size for any damaged header', () => {
  const original = createPhotoFile().bytes;
  const edit = fc.tuple(fc.nat(300), fc.nat(255));

  fc.assert(
    fc.property(fc.array(edit), fc.nat(400), (edits, length) => {
      const bytes = original.slice();
      edits.forEach(([index, value]) => bytes.set([value], index));
      const size = readJpegSize(bytes.subarray(0, length));
      return size === null || (size.width > 0 && size.height > 0);
    }),
    {seed: 1, numRuns: 3000},
  );
});
