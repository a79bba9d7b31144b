import {createNativeError} from './createNativeError';
import {decodeJpeg, encodeJpeg, redrawImage} from './jpegImages';

const createFakePickers = (permissions, writeCacheFile) => {
  const takeNextFile = async ({maxBytes = Infinity} = {}) => {
    const {nextFile} = pickers;
    pickers.nextFile = null;
    if (!nextFile) {
      return null;
    }
    const {bytes, name, mimeType} = nextFile;
    const path = bytes.length > maxBytes ? null : await writeCacheFile(bytes);
    return {path, name, mimeType, sizeBytes: bytes.length};
  };

  const pickers = {
    /** The `{bytes, name, mimeType}` that the user picks next; null cancels. */
    nextFile: null,
    takePhoto: async () => {
      if (permissions.statuses.camera !== 'granted') {
        throw createNativeError('CAMERA_DENIED');
      }
      return takeNextFile();
    },
    pickPhoto: () => takeNextFile(),
    pickVideo: takeNextFile,
    pickFile: takeNextFile,
  };
  return pickers;
};

const createFakeResizer = (files, writeCacheFile) => {
  const readImage = async path => {
    try {
      return decodeJpeg(
        await files.readBytes(path, 0, await files.getSize(path)),
      );
    } catch {
      throw createNativeError('IMAGE_UNREADABLE');
    }
  };

  return {
    resizeToJpeg: async (sourcePath, {maxSidePx, quality}) => {
      const image = redrawImage(await readImage(sourcePath), maxSidePx);
      const bytes = encodeJpeg(image, quality);
      const {width, height} = image;
      const path = await writeCacheFile(bytes);
      return {path, width, height, sizeBytes: bytes.length};
    },
  };
};

const createFakeSharing = () => {
  const sharing = {
    sharedFiles: [],
    openedFiles: [],
    savedFiles: [],
    hasAppForFiles: true,
    clipboardText: null,
    shareFile: async file => sharing.sharedFiles.push(file) > 0,
    saveFile: async file => sharing.savedFiles.push(file) > 0,
    openFile: async file => {
      if (!sharing.hasAppForFiles) {
        throw createNativeError('NO_APP_FOR_FILE');
      }
      return sharing.openedFiles.push(file) > 0;
    },
    copyText: text => {
      sharing.clipboardText = text;
    },
  };
  return sharing;
};

/** The `pickers`, `imageResizer` and `sharing` services. Images must be JPEG. */
export const createFakeMedia = ({files, permissions}) => {
  let fileCount = 0;
  const writeCacheFile = async bytes => {
    const path = `${files.cacheDirectory}/copy-${fileCount++}`;
    await files.deletePath(path);
    await files.writeBytes(path, bytes, 0);
    return path;
  };
  return {
    pickers: createFakePickers(permissions, writeCacheFile),
    imageResizer: createFakeResizer(files, writeCacheFile),
    sharing: createFakeSharing(),
  };
};
