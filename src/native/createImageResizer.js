import ImageResizer from '@bam.tech/react-native-image-resizer';
import {AppError} from '../utils/AppError';

const NO_ROTATION = 0;
const CACHE_DIRECTORY = null;
const KEEPS_METADATA = false;

const rethrowResizeError = cause => {
  const code = cause.message.includes('ENOSPC') ? 'ENOSPC' : 'IMAGE_UNREADABLE';
  throw new AppError(code, 'The image could not be resized', {cause});
};

/** The `imageResizer` service. */
export const createImageResizer = ({files}) => ({
  resizeToJpeg: async (sourcePath, {maxSidePx, quality}) => {
    const {path, width, height, size} = await ImageResizer.createResizedImage(
      // With a bare path, the library skips the EXIF orientation.
      files.getUri(sourcePath),
      maxSidePx,
      maxSidePx,
      'JPEG',
      quality,
      NO_ROTATION,
      CACHE_DIRECTORY,
      KEEPS_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    ).catch(rethrowResizeError);
    return {path, width, height, sizeBytes: size};
  },
});
