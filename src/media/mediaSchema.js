import * as v from 'valibot';

import {sanitizeFileName} from './fileNames';
import {
  MAX_FILE_BYTES,
  MAX_THUMBNAIL_BYTES,
  MAX_VOICE_DURATION_MS,
  MAX_WAVEFORM_LENGTH,
  PREMIUM_PHOTO_SIDE_PX,
} from './mediaLimits';

const MAX_NAME_LENGTH = 1024;
const MAX_THUMBNAIL_LENGTH = Math.ceil(MAX_THUMBNAIL_BYTES / 3) * 4;

const createIntegerSchema = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const SIDE_SCHEMA = createIntegerSchema(1, PREMIUM_PHOTO_SIDE_PX);

/** The description of an attachment, as sent in a message and as stored. */
export const MEDIA_SCHEMA = v.object({
  name: v.pipe(
    v.string(),
    v.maxLength(MAX_NAME_LENGTH),
    v.transform(sanitizeFileName),
  ),
  mimeType: v.fallback(
    v.pipe(v.string(), v.regex(/^[\w.+-]{1,40}\/[\w.+-]{1,120}$/)),
    'application/octet-stream',
  ),
  sizeBytes: createIntegerSchema(1, MAX_FILE_BYTES),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  width: v.optional(SIDE_SCHEMA),
  height: v.optional(SIDE_SCHEMA),
  thumbnail: v.optional(
    v.pipe(v.string(), v.maxLength(MAX_THUMBNAIL_LENGTH), v.base64()),
  ),
  durationMs: v.optional(createIntegerSchema(0, MAX_VOICE_DURATION_MS)),
  waveform: v.optional(
    v.pipe(
      v.array(createIntegerSchema(0, 255)),
      v.maxLength(MAX_WAVEFORM_LENGTH),
    ),
  ),
});
