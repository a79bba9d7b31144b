import {MAX_FILE_BYTES} from '../../src/media/mediaLimits';
import {getThumbnailUri} from '../../src/media/preparePhoto';
import {
  pickFile,
  pickPhoto,
  pickVideo,
  takePhoto,
} from '../../src/redux/mediaThunks';
import {encodeUtf8} from '../../src/utils/bytes';
import {decodeJpeg} from '../fakes/jpegImages';
import {createTestNetwork} from '../support/createTestNetwork';
import {getConversationId} from '../support/readConversations';
import {createLocationBox, createMp4, LOCATION_TEXT} from './support/mp4Files';
import {
  containsText,
  createOversizedJpeg,
  createOversizedPng,
  createPhotoFile,
  GPS_TEXT,
} from './support/photoFiles';
import {createDataFile, listMediaFiles} from './support/transferHelpers';

const VIDEO_BYTES = createMp4({movieBoxes: [createLocationBox('udta')]});

const createSender = async (premium = true) => {
  const network = createTestNetwork();
  const phone = await network.addPhone({name: 'A', premium, isOnline: false});
  await network.advanceTime(0);
  const sendPicked = async (createThunk, file, replyToId) => {
    phone.fakes.pickers.nextFile = file;
    const message = await phone.dispatch(
      createThunk(getConversationId(phone), replyToId),
    );
    return (
      message && {
        ...message,
        bytes: phone.fakes.files.contents.get(message.mediaPath),
      }
    );
  };
  return {phone, sendPicked};
};

test.each([
  [false, 3000, 1280],
  [true, 3000, 2560],
  [true, 600, 600],
])(
  'with premium=%s, a photo %i px wide is sent at %i px',
  async (premium, width, expected) => {
    const {sendPicked} = await createSender(premium);

    const {bytes} = await sendPicked(
      pickPhoto,
      createPhotoFile({width, height: 30}),
    );

    expect(decodeJpeg(bytes).width).toBe(expected);
  },
);

test('a photo is turned upright before its metadata is dropped', async () => {
  const {sendPicked} = await createSender();

  const {bytes} = await sendPicked(
    takePhoto,
    createPhotoFile({orientation: 6}),
  );

  const {width, height, data, exifBuffer} = decodeJpeg(bytes);
  expect({width, height, exifBuffer}).toEqual({width: 48, height: 64});
  const topRightRed = data[(width - 1) * 4];
  expect(topRightRed).toBeGreaterThan(200);
});

test('a photo message carries a placeholder', async () => {
  const {sendPicked} = await createSender();

  const {media} = await sendPicked(pickPhoto, createPhotoFile());

  expect(getThumbnailUri(media.thumbnail)).toMatch(/^data:image\/jpeg/);
});

test('only the re-encoded photo stays on the phone', async () => {
  const {phone, sendPicked} = await createSender();

  const {mediaPath} = await sendPicked(pickPhoto, createPhotoFile());

  expect(listMediaFiles(phone)).toEqual([mediaPath]);
});

test('a photo attached as a file loses its location too', async () => {
  const {sendPicked} = await createSender();
  const file = {...createPhotoFile(), name: 'scan', mimeType: null};

  const {bytes} = await sendPicked(pickFile, file);

  expect(containsText(file.bytes, GPS_TEXT)).toBe(true);
  expect(containsText(bytes, GPS_TEXT)).toBe(false);
});

test.each([
  ['video', pickVideo, 'video/mp4'],
  ['file of unknown type', pickFile, 'application/octet-stream'],
])(
  'a video attached as a %s loses its location',
  async (_, createThunk, mimeType) => {
    const {sendPicked} = await createSender();

    const {bytes} = await sendPicked(createThunk, {
      bytes: VIDEO_BYTES,
      name: 'a.mp4',
      mimeType,
    });

    expect(containsText(bytes, LOCATION_TEXT)).toBe(false);
  },
);

test('a file name with path separators stays a name', async () => {
  const {sendPicked} = await createSender();

  const {media, mediaPath} = await sendPicked(
    pickFile,
    createDataFile(9, '../../a.pdf'),
  );

  expect(media.name).toBe('_.._a.pdf');
  expect(mediaPath).toMatch(/^\/documents\/media\/[0-9a-f]{64}$/);
});

test('a file of exactly 20 MB is accepted', async () => {
  const {sendPicked} = await createSender();
  const file = {...createDataFile(0), bytes: new Uint8Array(MAX_FILE_BYTES)};

  expect((await sendPicked(pickFile, file)).media.sizeBytes).toBe(
    MAX_FILE_BYTES,
  );
});

test.each([
  ['takePhoto', takePhoto, createPhotoFile()],
  ['pickPhoto', pickPhoto, createPhotoFile()],
  ['pickVideo', pickVideo, {bytes: VIDEO_BYTES, name: 'a.mp4'}],
  ['pickFile', pickFile, createDataFile(9)],
])('%s keeps the quote of a reply', async (_, createThunk, file) => {
  const {sendPicked} = await createSender();
  const quoted = await sendPicked(pickFile, createDataFile(9));

  const {replyTo} = await sendPicked(createThunk, file, quoted.id);

  expect(replyTo.id).toBe(quoted.id);
});

test('a cancelled picker sends nothing', async () => {
  const {sendPicked} = await createSender();

  expect(await sendPicked(pickPhoto, null)).toBeNull();
});

test.each([
  ['FILE_TOO_LARGE', pickFile, {bytes: new Uint8Array(MAX_FILE_BYTES + 1)}],
  ['FILE_EMPTY', pickFile, {bytes: new Uint8Array(0)}],
  ['IMAGE_UNREADABLE', pickPhoto, {bytes: encodeUtf8('not an image')}],
  ['IMAGE_TOO_LARGE', pickPhoto, {bytes: createOversizedJpeg(60000)}],
  ['IMAGE_TOO_LARGE', pickFile, {bytes: createOversizedPng(60000)}],
  [
    'VIDEO_UNSUPPORTED',
    pickVideo,
    {bytes: encodeUtf8('webm'), mimeType: 'video/webm'},
  ],
])(
  'refuses with %s, and leaves no file behind',
  async (code, createThunk, file) => {
    const {phone, sendPicked} = await createSender();

    await expect(
      sendPicked(createThunk, {name: 'a', ...file}),
    ).rejects.toMatchObject({code});

    expect(listMediaFiles(phone)).toEqual([]);
  },
);

test('a full disk refuses the send, and leaves no file behind', async () => {
  const {phone, sendPicked} = await createSender();
  phone.fakes.keyValueStore.isFull = true;

  await expect(sendPicked(pickPhoto, createPhotoFile())).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });

  expect(listMediaFiles(phone)).toEqual([]);
});

test('files need Premium', async () => {
  const {sendPicked} = await createSender(false);

  await expect(sendPicked(pickFile, createDataFile(9))).rejects.toMatchObject({
    code: 'PREMIUM_REQUIRED',
  });
});

test('a denied camera opens the rationale screen', async () => {
  const {phone, sendPicked} = await createSender();
  phone.fakes.permissions.statuses.camera = 'blocked';

  await sendPicked(takePhoto, createPhotoFile());

  expect(phone.getState().app.pendingRoute.params).toEqual({
    permission: 'camera',
  });
});
