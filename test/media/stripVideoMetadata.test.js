import fc from 'fast-check';

import {stripVideoMetadata} from '../../src/media/stripVideoMetadata';
import {concatBytes, encodeUtf8} from '../../src/utils/bytes';
import {createFakeFiles} from '../fakes/createFakeFiles';
import {
  createBox,
  createLocationBox,
  createMp4,
  encodeUint32s,
  LOCATION_TEXT,
  PICTURE_TEXT,
} from './support/mp4Files';
import {containsText} from './support/photoFiles';

const PATH = '/cache/video';

const stripBytes = async bytes => {
  const files = createFakeFiles({});
  await files.writeBytes(PATH, bytes, 0);
  await stripVideoMetadata(files, PATH);
  return files.contents.get(PATH);
};

const LARGE_LOCATION_BOX = concatBytes(
  encodeUint32s(1),
  encodeUtf8('uuid'),
  encodeUint32s(0, 16 + LOCATION_TEXT.length),
  encodeUtf8(LOCATION_TEXT),
);

test.each([
  ["Android's user data", {movieBoxes: [createLocationBox('udta')]}],
  ["Apple's metadata keys", {movieBoxes: [createLocationBox('meta')]}],
  ["a track's user data", {trackBoxes: [createLocationBox('udta')]}],
  ['an XMP box', {topBoxes: [createLocationBox('uuid')]}],
  ['a box with a 64-bit size', {topBoxes: [LARGE_LOCATION_BOX]}],
  ["an editor's leftover free box", {topBoxes: [createLocationBox('free')]}],
  ['an unknown box', {movieBoxes: [createLocationBox('abcd')]}],
  ['a timed GPS track', {hasLocationTrack: true}],
])('removes the location in %s, and moves nothing', async (_, options) => {
  const original = createMp4(options);

  const stripped = await stripBytes(original);

  expect(containsText(original, LOCATION_TEXT)).toBe(true);
  expect(containsText(stripped, LOCATION_TEXT.slice(0, 4))).toBe(false);
  expect(stripped).toHaveLength(original.length);
  expect(Buffer.from(stripped).indexOf(PICTURE_TEXT)).toBe(
    Buffer.from(original).indexOf(PICTURE_TEXT),
  );
});

test('leaves a video without metadata unchanged', async () => {
  expect(await stripBytes(createMp4())).toEqual(createMp4());
});

test('leaves a well-formed file behind', async () => {
  const stripped = await stripBytes(
    createMp4({
      hasLocationTrack: true,
      movieBoxes: [createLocationBox('udta')],
    }),
  );

  expect(await stripBytes(stripped)).toEqual(stripped);
});

test.each([
  ['a WebM file', Uint8Array.of(0x1a, 0x45, 0xdf, 0xa3, 1, 0, 0, 0, 0, 0)],
  ['a truncated file', createMp4().subarray(0, -1)],
  ['a file without tracks', createBox('moov')],
  ["a dashcam's GPS index", createMp4({movieBoxes: [createBox('gps ')]})],
  [
    'fragments with a data track',
    createMp4({hasLocationTrack: true, topBoxes: [createBox('moof')]}),
  ],
  [
    'data samples outside the file',
    createMp4({hasLocationTrack: true, locationOffset: 4e9}),
  ],
])('refuses %s', async (_, bytes) => {
  await expect(stripBytes(bytes)).rejects.toMatchObject({
    code: 'VIDEO_UNSUPPORTED',
  });
});

test('refuses a damaged video or keeps its length', async () => {
  const original = createMp4({
    hasLocationTrack: true,
    movieBoxes: [createLocationBox('udta')],
  });
  const edit = fc.tuple(fc.nat(original.length - 1), fc.nat(255));

  await fc.assert(
    fc.asyncProperty(fc.array(edit, {maxLength: 6}), async edits => {
      const bytes = original.slice();
      edits.forEach(([index, value]) => bytes.set([value], index));
      const outcome = await stripBytes(bytes).then(
        ({length}) => length,
        error => error.code ?? error,
      );
      expect([original.length, 'VIDEO_UNSUPPORTED']).toContain(outcome);
    }),
    {seed: 1, numRuns: 2000},
  );
});
