import {cancelTransfer} from '../../../src/redux/mediaThunks';
import {restorePremium} from '../../../src/redux/premiumThunks';
import {createOversizedJpeg} from '../../../test/media/support/photoFiles';
import {
  createDataFile,
  readCopy,
  sendFile,
  sendPhoto,
} from '../../../test/media/support/transferHelpers';
import {drawSamplePhoto} from '../../preview/services/drawSamplePhoto';

const SLOW_BYTES_PER_SECOND = 5000;
const DELIVERY_MS = 3000;

export const createSamplePhoto = async (
  resizeWidth = 800,
  resizeHeight = 600,
) => {
  const image = await createImageBitmap(await drawSamplePhoto(), {
    resizeWidth,
    resizeHeight,
  });
  const canvas = new OffscreenCanvas(resizeWidth, resizeHeight);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({type: 'image/jpeg'});
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return {bytes, name: 'ridge.jpg', mimeType: blob.type};
};

const openChat = async stage => {
  const {rin, aiko} = await stage.addCast(['aiko'], {premium: true});
  aiko.fakes.billing.ownership = 'owned';
  await aiko.dispatch(restorePremium());
  await stage.openRoute('DirectChat', {peerId: aiko.id});
  return {rin, aiko};
};

const updateCopy = async (phone, message, changes) => {
  const {conversationId, id} = await readCopy(phone, message);
  await phone.runtime.context.messaging.updateMessage(
    conversationId,
    id,
    changes,
  );
};

const openViewer = async stage => {
  const {rin, aiko} = await openChat(stage);
  await sendPhoto(aiko, rin, await createSamplePhoto());
  await stage.advanceTime(DELIVERY_MS);
  await stage.press(stage.t('messages.kinds.photo'));
};

const receiveDamagedPhoto = async stage => {
  const {rin, aiko} = await openChat(stage);
  const message = await sendPhoto(aiko, rin, await createSamplePhoto());
  await stage.advanceTime(DELIVERY_MS);
  const mediaPath = '/documents/media/damaged';
  await rin.fakes.files.writeBytes(mediaPath, createOversizedJpeg(0), 0);
  await updateCopy(rin, message, {mediaPath});
  await stage.showApp();
  return {rin, aiko};
};

export default {
  photos: async stage => {
    const {rin, aiko} = await openChat(stage);
    await sendPhoto(aiko, rin, await createSamplePhoto());
    await stage.advanceTime(DELIVERY_MS);
    await sendPhoto(rin, aiko, await createSamplePhoto(600, 800));
    await stage.advanceTime(DELIVERY_MS);
  },
  'photos-on-the-way': async stage => {
    const {rin, aiko} = await openChat(stage);
    aiko.fakes.nearby.setBytesPerSecond(SLOW_BYTES_PER_SECOND);
    await sendPhoto(aiko, rin, await createSamplePhoto());
    await stage.advanceTime(DELIVERY_MS);
    await stage.moveOutOfRange(aiko);
    await sendPhoto(rin, aiko, await createSamplePhoto());
  },
  'photo-blurred': async stage => {
    const {aiko} = await stage.addCast(['aiko']);
    await sendPhoto(aiko, null, await createSamplePhoto());
    await stage.advanceTime(DELIVERY_MS);
  },
  'photo-errors': async stage => {
    const {rin, aiko} = await receiveDamagedPhoto(stage);
    rin.fakes.files.freeBytes = 1e6;
    await sendPhoto(aiko, rin, await createSamplePhoto(800, 300));
    await stage.advanceTime(DELIVERY_MS);
    await rin.dispatch(
      cancelTransfer(
        await sendPhoto(rin, aiko, await createSamplePhoto(800, 300)),
      ),
    );
  },
  files: async stage => {
    const {rin, aiko} = await openChat(stage);
    await sendFile(aiko, rin, createDataFile(48000, 'hut-booking.pdf'));
    await stage.advanceTime(DELIVERY_MS);
    await sendFile(rin, aiko, createDataFile(9000, 'ridge-loop.gpx'));
    await stage.advanceTime(DELIVERY_MS);
    await sendFile(rin, aiko, createDataFile(420000));
    await sendFile(aiko, rin, createDataFile(1300000, 'first-aid.pdf'));
    await stage.advanceTime(5000);
  },
  'file-errors': async stage => {
    const {rin, aiko} = await openChat(stage);
    await rin.dispatch(
      cancelTransfer(await sendFile(rin, aiko, createDataFile(420000))),
    );
    const message = await sendFile(
      aiko,
      rin,
      createDataFile(420000, 'permit.pdf'),
    );
    await stage.advanceTime(500);
    await aiko.dispatch(cancelTransfer(message));
    for (const freeBytes of [100e6, 1e6]) {
      rin.fakes.files.freeBytes = freeBytes;
      await sendFile(aiko, rin, createDataFile(420000, 'weather.pdf'));
      await stage.advanceTime(DELIVERY_MS);
    }
  },
  'file-too-large': async stage => {
    const {rin} = await openChat(stage);
    rin.fakes.pickers.nextFile = {
      bytes: new Uint8Array(25e6),
      name: 'hike.zip',
    };
    await stage.press(stage.t('composer.attach'));
    await stage.press(stage.t('messages.kinds.file'));
    await stage.advanceTime(500);
  },
  viewer: openViewer,
  'viewer-zoomed': async stage => {
    await openViewer(stage);
    await stage.press(stage.t('media.zoomIn'));
  },
  'viewer-error': async stage => {
    await receiveDamagedPhoto(stage);
    await stage.press(stage.t('messages.kinds.photo'));
  },
};
