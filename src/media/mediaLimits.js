// Sizes are binary, so that a file which any system labels "20 MB" is accepted.
export const BYTES_PER_MIB = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * BYTES_PER_MIB;
export const FREE_PHOTO_SIDE_PX = 1280;
export const PREMIUM_PHOTO_SIDE_PX = 2560;
export const THUMBNAIL_SIDE_PX = 32;
export const MAX_THUMBNAIL_BYTES = 3000;
export const MAX_WAVEFORM_LENGTH = 64;
export const MAX_VOICE_DURATION_MS = 125000;
