import {AppError} from '../utils/AppError';
import {areBytesEqual, encodeUtf8} from '../utils/bytes';
import {FRAME_MS} from './audioFormat';
import {PREMIUM_MESSAGE_MS} from './voiceLimits';

export const VOICE_FILE_EXTENSION = 'voice';
export const VOICE_MIME_TYPE = 'audio/x-earshot-voice';

const SIGNATURE = encodeUtf8('ESV1');
const MAX_FRAME_COUNT = PREMIUM_MESSAGE_MS / FRAME_MS;
const MAX_FILE_BYTES = 512 * 1024;

/** Each frame is stored behind its length. A lost frame is null, of length 0. */
export const encodeVoiceFile = frames => {
  const bytes = new Uint8Array(
    frames.reduce(
      (byteCount, frame) => byteCount + 1 + (frame?.length ?? 0),
      SIGNATURE.length,
    ),
  );
  bytes.set(SIGNATURE);
  let offset = SIGNATURE.length;
  for (const frame of frames) {
    bytes[offset] = frame?.length ?? 0;
    bytes.set(frame ?? [], offset + 1);
    offset += 1 + bytes[offset];
  }
  return bytes;
};

/** Returns the frames, or null if `bytes` is not a voice file with audio. */
export const decodeVoiceFile = bytes => {
  if (!areBytesEqual(bytes.subarray(0, SIGNATURE.length), SIGNATURE)) {
    return null;
  }
  const frames = [];
  let offset = SIGNATURE.length;
  while (offset < bytes.length && frames.length < MAX_FRAME_COUNT) {
    const endOffset = offset + 1 + bytes[offset];
    frames.push(bytes[offset] ? bytes.subarray(offset + 1, endOffset) : null);
    offset = endOffset;
  }
  return offset === bytes.length && frames.length > 0 ? frames : null;
};

/** @throws {AppError} VOICE_UNPLAYABLE, for a missing or malformed file. */
export const readVoiceFile = async (files, path) => {
  const sizeBytes = await files.getSize(path);
  const frames =
    sizeBytes > 0 &&
    sizeBytes <= MAX_FILE_BYTES &&
    decodeVoiceFile(await files.readBytes(path, 0, sizeBytes));
  if (!frames) {
    throw new AppError(
      'VOICE_UNPLAYABLE',
      `Not a voice file, sizeBytes=${sizeBytes}`,
    );
  }
  return frames;
};

/** @throws {AppError} STORAGE_FULL. No partial file remains. */
export const writeVoiceFile = async (files, path, frames) => {
  try {
    await files.writeBytes(path, encodeVoiceFile(frames), 0);
  } catch (cause) {
    await files.deletePath(path);
    throw new AppError(
      'STORAGE_FULL',
      `Writing ${frames.length} voice frames failed`,
      {cause},
    );
  }
};
