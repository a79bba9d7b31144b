import {errorCodes, pick, types} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../utils/AppError';
import {createUuid} from '../utils/createUuid';
import {reportUncaughtError} from './reportUncaughtError';

const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
const PHOTO_OPTIONS = {mediaType: 'photo', selectionLimit: 1};
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** Resolves null for a cancelled system document picker. */
export const ignoreCancellation = error => {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return null;
};

/** The `pickers` service. */
export const createPickers = ({files, permissions, random}) => {
  const pickedDirectory = `${files.cacheDirectory}/picked`;

  const createPickedPath = async () => {
    await files.createDirectory(pickedDirectory);
    return `${pickedDirectory}/${createUuid(random)}`;
  };

  // react-native-image-picker leaves extra copies, with their GPS metadata.
  const deleteImagePickerCopies = async () => {
    const names = await files.listDirectory(files.cacheDirectory);
    await Promise.all(
      names
        .filter(name => name.startsWith(IMAGE_PICKER_FILE_PREFIX))
        .map(name => files.deletePath(`${files.cacheDirectory}/${name}`)),
    );
  };

  const keepPhoto = async ({uri, fileName, type, fileSize}) => {
    const path = await createPickedPath();
    await files.moveFile(uri, path);
    return {path, name: fileName, mimeType: type, sizeBytes: fileSize};
  };

  const runImagePicker = async (launchPicker, failureCode) => {
    try {
      const {didCancel, errorCode, assets} = await launchPicker(PHOTO_OPTIONS);
      if (errorCode) {
        throw new AppError(failureCode, `Image picker failed: ${errorCode}`);
      }
      return didCancel ? null : await keepPhoto(assets[0]);
    } finally {
      await deleteImagePickerCopies();
    }
  };

  const takePhoto = async () => {
    if ((await permissions.getStatus('camera')) !== 'granted') {
      throw new AppError('CAMERA_DENIED', 'Permission "camera" is denied');
    }
    return runImagePicker(launchCamera, 'CAMERA_UNAVAILABLE');
  };

  // A provider can report no size, or a wrong one, so the copy is measured.
  const copyDocument = async (uri, maxBytes) => {
    const path = await createPickedPath();
    try {
      await files.copyFile(uri, path);
    } catch (error) {
      await files.deletePath(path);
      throw error;
    }
    const sizeBytes = await files.getSize(path);
    if (sizeBytes > maxBytes) {
      await files.deletePath(path);
      return {path: null, sizeBytes};
    }
    return {path, sizeBytes};
  };

  const pickDocument = async (mimeFilter, maxBytes) => {
    const documents = await pick({type: mimeFilter}).catch(ignoreCancellation);
    if (!documents) {
      return null;
    }
    const [{uri, name, type, size}] = documents;
    return {
      name: name ?? '',
      mimeType: type ?? UNKNOWN_MIME_TYPE,
      ...(size > maxBytes
        ? {path: null, sizeBytes: size}
        : await copyDocument(uri, maxBytes)),
    };
  };

  // An earlier process can have ended in the middle of a pick.
  files
    .deletePath(pickedDirectory)
    .then(deleteImagePickerCopies)
    .catch(reportUncaughtError);

  return {
    takePhoto,
    pickPhoto: () => runImagePicker(launchImageLibrary, 'IMAGE_UNREADABLE'),
    // The image picker would copy a video three times before revealing its size.
    pickVideo: ({maxBytes}) => pickDocument(types.video, maxBytes),
    pickFile: ({maxBytes}) => pickDocument(types.allFiles, maxBytes),
  };
};
