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

const openChat = async driver => {
  const {rin, aiko} = await driver.addSamplePhones(['aiko'], {premium: true});
  aiko.fakes.billing.ownership = 'owned';
  await aiko.dispatch(restorePremium());
  await driver.openRoute('DirectChat', {peerId: aiko.id});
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

const openViewer = async driver => {
  const {rin, aiko} = await openChat(driver);
  await sendPhoto(aiko, rin, await createSamplePhoto());
  await driver.advanceTime(DELIVERY_MS);
  await driver.press(driver.t('messages.kinds.photo'));
};

const receiveDamagedPhoto = async driver => {
  const {rin, aiko} = await openChat(driver);
  const message = await sendPhoto(aiko, rin, await createSamplePhoto());
  await driver.advanceTime(DELIVERY_MS);
  const mediaPath = '/documents/media/damaged';
  await rin.fakes.files.writeBytes(mediaPath, createOversizedJpeg(0), 0);
  await updateCopy(rin, message, {mediaPath});
  await driver.showApp();
  return {rin, aiko};
};

export default {
  photos: async driver => {
    const {rin, aiko} = await openChat(driver);
    await sendPhoto(aiko, rin, await createSamplePhoto());
    await driver.advanceTime(DELIVERY_MS);
    await sendPhoto(rin, aiko, await createSamplePhoto(600, 800));
    await driver.advanceTime(DELIVERY_MS);
  },
  'photos-on-the-way': async driver => {
    const {rin, aiko} = await openChat(driver);
    aiko.fakes.nearby.setBytesPerSecond(SLOW_BYTES_PER_SECOND);
    await sendPhoto(aiko, rin, await createSamplePhoto());
    await driver.advanceTime(DELIVERY_MS);
    await driver.moveOutOfRange(aiko);
    await sendPhoto(rin, aiko, await createSamplePhoto());
  },
  'photo-blurred': async driver => {
    const {aiko} = await driver.addSamplePhones(['aiko']);
    await sendPhoto(aiko, null, await createSamplePhoto());
    await driver.advanceTime(DELIVERY_MS);
  },
  'photo-errors': async driver => {
    const {rin, aiko} = await receiveDamagedPhoto(driver);
    rin.fakes.files.freeBytes = 1e6;
    await sendPhoto(aiko, rin, await createSamplePhoto(800, 300));
    await driver.advanceTime(DELIVERY_MS);
    await rin.dispatch(
      cancelTransfer(
        await sendPhoto(rin, aiko, await createSamplePhoto(800, 300)),
      ),
    );
  },
  files: async driver => {
    const {rin, aiko} = await openChat(driver);
    await sendFile(aiko, rin, createDataFile(48000, 'hut-booking.pdf'));
    await driver.advanceTime(DELIVERY_MS);
    await sendFile(rin, aiko, createDataFile(9000, 'ridge-loop.gpx'));
    await driver.advanceTime(DELIVERY_MS);
    await sendFile(rin, aiko, createDataFile(420000));
    await sendFile(aiko, rin, createDataFile(1300000, 'first-aid.pdf'));
    await driver.advanceTime(5000);
  },
  'file-errors': async driver => {
    const {rin, aiko} = await openChat(driver);
    await rin.dispatch(
      cancelTransfer(await sendFile(rin, aiko, createDataFile(420000))),
    );
    const message = await sendFile(
      aiko,
      rin,
      createDataFile(420000, 'permit.pdf'),
    );
    await driver.advanceTime(500);
    await aiko.dispatch(cancelTransfer(message));
    for (const freeBytes of [100e6, 1e6]) {
      rin.fakes.files.freeBytes = freeBytes;
      await sendFile(aiko, rin, createDataFile(420000, 'weather.pdf'));
      await driver.advanceTime(DELIVERY_MS);
    }
  },
  'file-too-large': async driver => {
    const {rin} = await openChat(driver);
    rin.fakes.pickers.nextFile = {
      bytes: new Uint8Array(25e6),
      name: 'hike.zip',
    };
    await driver.press(driver.t('composer.attach'));
    await driver.press(driver.t('messages.kinds.file'));
    await driver.advanceTime(500);
  },
  viewer: openViewer,
  'viewer-zoomed': async driver => {
    await openViewer(driver);
    await driver.press(driver.t('media.zoomIn'));
  },
  'viewer-error': async driver => {
    await receiveDamagedPhoto(driver);
    await driver.press(driver.t('messages.kinds.photo'));
  },
};
