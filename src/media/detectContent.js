const SIGNATURE_BYTES = 12;

// Each is `[offset, text]`, with one character for each byte.
const PHOTO_SIGNATURES = [
  [0, '\xff\xd8\xff'], // JPEG
  [0, '\x89PNG'],
  [8, 'WEBP'],
  [0, 'GIF8'],
  [0, 'II*\0'], // TIFF, and most raw formats
  [0, 'MM\0*'],
  [4, 'JXL '],
  ...['heic', 'heix', 'mif1', 'msf1', 'avif', 'avis', 'crx '].map(brand => [
    4,
    `ftyp${brand}`,
  ]),
];
const VIDEO_SIGNATURES = [
  [4, 'ftyp'], // MP4, 3GP and QuickTime, with or without a picture
  [0, '\0\0\0\x08wide'], // QuickTime without a brand
  [0, '\x1a\x45\xdf\xa3'], // Matroska and WebM
  [8, 'AVI '],
];
// Vector drawings and vendors' document formats are not photos.
const PHOTO_MIME_TYPE = /^image\/(?!svg|vnd\.)/;

/**
 * Returns `photo`, `video` or `other`. Content decides before the declared
 * type, since a renamed photo or video still holds its location.
 */
export const detectContent = async (files, {path, mimeType}) => {
  const header = String.fromCharCode(
    ...(await files.readBytes(path, 0, SIGNATURE_BYTES)),
  );
  const hasSignature = ([offset, text]) => header.startsWith(text, offset);
  if (PHOTO_SIGNATURES.some(hasSignature)) {
    return 'photo';
  }
  if (VIDEO_SIGNATURES.some(hasSignature) || mimeType?.startsWith('video/')) {
    return 'video';
  }
  return PHOTO_MIME_TYPE.test(mimeType ?? '') ? 'photo' : 'other';
};
