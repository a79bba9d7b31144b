import {AppError} from '../utils/AppError';
import {decodeBase64, encodeBase64} from '../utils/bytes';
import {isJpegWithin, readJpegSize} from './jpegHeader';
import {MAX_THUMBNAIL_BYTES, THUMBNAIL_SIDE_PX} from './mediaLimits';
import {readPngSize} from './pngHeader';

const PHOTO_QUALITY = 80;
const THUMBNAIL_QUALITY = 50;
const HEADER_BYTES = 512 * 1024;
// Phone cameras reach 200 megapixels.
const MAX_SOURCE_PIXEL_COUNT = 250e6;

const checkSourceSize = async (files, path) => {
  const header = await files.readBytes(path, 0, HEADER_BYTES);
  const size = readJpegSize(header) ?? readPngSize(header);
  if (size && size.width * size.height > MAX_SOURCE_PIXEL_COUNT) {
    throw new AppError(
      'IMAGE_TOO_LARGE',
      `Image declares ${size.width} x ${size.height} pixels`,
    );
  }
};

const createThumbnail = async ({files, imageResizer}, photoPath) => {
  const {path, sizeBytes} = await imageResizer.resizeToJpeg(photoPath, {
    maxSidePx: THUMBNAIL_SIDE_PX,
    quality: THUMBNAIL_QUALITY,
  });
  try {
    return sizeBytes <= MAX_THUMBNAIL_BYTES
      ? encodeBase64(await files.readBytes(path, 0, sizeBytes))
      : undefined;
  } finally {
    await files.deletePath(path);
  }
};

/**
 * Re-encodes an image without its metadata, and returns `{path, media}`. The
 * name is new too, because cameras put the time of the shot in theirs.
 */
export const preparePhoto = async (services, sourcePath, {maxSidePx, id}) => {
  const {files, imageResizer} = services;
  await checkSourceSize(files, sourcePath);
  const {path, width, height} = await imageResizer.resizeToJpeg(sourcePath, {
    maxSidePx,
    quality: PHOTO_QUALITY,
  });
  // The resizer fails on a strip so thin that its thumbnail has no pixels.
  const thumbnail = await createThumbnail(services, path).catch(
    () => undefined,
  );
  const name = `Earshot-${id.slice(0, 8)}.jpg`;
  return {
    path,
    media: {name, mimeType: 'image/jpeg', width, height, thumbnail},
  };
};

/** Returns a URI for a received thumbnail, or null if it is unsafe to decode. */
export const getThumbnailUri = thumbnail =>
  thumbnail && isJpegWithin(decodeBase64(thumbnail), THUMBNAIL_SIDE_PX)
    ? `data:image/jpeg;base64,${thumbnail}`
    : null;
