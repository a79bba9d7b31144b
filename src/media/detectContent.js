import {readBoxType} from './mp4Boxes';

const SIGNATURE_BYTES = 12;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const IMAGE_BRANDS = ['heic', 'heix', 'mif1', 'msf1', 'avif'];

/**
 * Returns `photo`, `video` or `other`. Content decides before the declared
 * type, since a renamed photo or video still holds its location.
 */
export const detectContent = async (files, {path, mimeType}) => {
  const header = await files.readBytes(path, 0, SIGNATURE_BYTES);
  const isIsoMedia = readBoxType(header, 4) === 'ftyp';
  const brand = readBoxType(header, 8);
  if (
    JPEG_SIGNATURE.every((byte, index) => header[index] === byte) ||
    (isIsoMedia && IMAGE_BRANDS.includes(brand))
  ) {
    return 'photo';
  }
  const isVideo =
    mimeType?.startsWith('video/') ||
    (isIsoMedia && !mimeType?.startsWith('audio/'));
  return isVideo ? 'video' : 'other';
};
