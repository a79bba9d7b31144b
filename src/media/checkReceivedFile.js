import {isJpegWithin} from './jpegHeader';
import {PREMIUM_PHOTO_SIDE_PX} from './mediaLimits';

const JPEG_HEADER_BYTES = 128 * 1024;

/** Returns the error code of a complete file that must not be used, or null. */
export const checkReceivedFile = async (files, path, {kind, media}) => {
  if ((await files.hashFile(path)) !== media.sha256) {
    return 'TRANSFER_CORRUPT';
  }
  if (kind === 'photo') {
    const header = await files.readBytes(path, 0, JPEG_HEADER_BYTES);
    if (!isJpegWithin(header, PREMIUM_PHOTO_SIDE_PX)) {
      return 'IMAGE_UNREADABLE';
    }
  }
  return null;
};
