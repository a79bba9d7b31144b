import {createNativeError} from '../../../test/fakes/createNativeError';
import {drawSamplePhoto} from './drawSamplePhoto';

const OBJECT_URL_LIFETIME_MS = 60000;

const chooseFile = accept =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept});
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

const createPickers = (writeCacheFile, isCameraAllowed) => {
  const copyToCache = async (file, maxBytes = Infinity) =>
    file && {
      path: file.size > maxBytes ? null : await writeCacheFile(file),
      name: file.name,
      mimeType: file.type || 'application/octet-stream',
      sizeBytes: file.size,
    };

  return {
    takePhoto: async () => {
      if (!isCameraAllowed()) {
        throw createNativeError('CAMERA_DENIED');
      }
      return copyToCache(await drawSamplePhoto());
    },
    pickPhoto: async () => copyToCache(await chooseFile('image/*')),
    pickVideo: async () => copyToCache(await chooseFile('video/*')),
    pickFile: async ({maxBytes}) => copyToCache(await chooseFile(''), maxBytes),
  };
};

const createResizer = (readBlob, writeCacheFile) => ({
  resizeToJpeg: async (sourcePath, {maxSidePx, quality}) => {
    const image = await createImageBitmap(readBlob(sourcePath)).catch(() => {
      throw createNativeError('IMAGE_UNREADABLE');
    });
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    const path = await writeCacheFile(blob);
    return {path, width, height, sizeBytes: blob.size};
  },
});

const createSharing = readBlob => {
  const downloadFile = async ({path, name}) => {
    const href = URL.createObjectURL(readBlob(path));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
    return true;
  };
  return {
    shareFile: downloadFile,
    openFile: downloadFile,
    saveFile: downloadFile,
    // A click inside a phone gives the focus to its frame, not to this page.
    copyText: text => {
      const frameWindow = document.activeElement.contentWindow ?? window;
      frameWindow.navigator.clipboard.writeText(text);
    },
  };
};

/** `pickers`, `imageResizer` and `sharing`. Whatever leaves is downloaded. */
export const createBrowserMedia = (files, isCameraAllowed) => {
  const readBlob = path => new Blob([files.contents.get(path)]);
  const writeCacheFile = async blob => {
    const path = `${files.cacheDirectory}/${window.crypto.randomUUID()}`;
    await files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()), 0);
    return path;
  };
  return {
    pickers: createPickers(writeCacheFile, isCameraAllowed),
    imageResizer: createResizer(readBlob, writeCacheFile),
    sharing: createSharing(readBlob),
  };
};
