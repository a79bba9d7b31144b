import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import {encodeUtf8} from './bytes';

export const MAX_NAME_LENGTH = 24;
// A grapheme can hold any number of combining marks, so bytes have a limit too.
export const MAX_NAME_BYTES = 255;
export const PROFILE_COLOR_COUNT = 12;

const CONTROL_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const VISIBLE_CHARACTER = /[^\p{Z}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Returns `name` on one line, in NFC, without bidirectional overrides. */
export const normalizeName = name =>
  name
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(CONTROL_CHARACTERS, '')
    .trim();

export const getNameLength = name => countGraphemes(normalizeName(name));

export const getInitial = name =>
  [...splitGraphemes(name)][0]?.toUpperCase() ?? '';

/** Validates names from the user and from peers. Messages are error codes. */
export const NAME_SCHEMA = v.pipe(
  v.string(),
  v.transform(normalizeName),
  v.regex(VISIBLE_CHARACTER, 'NAME_EMPTY'),
  v.check(
    name =>
      encodeUtf8(name).length <= MAX_NAME_BYTES &&
      countGraphemes(name) <= MAX_NAME_LENGTH,
    'NAME_TOO_LONG',
  ),
);

export const COLOR_SCHEMA = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(PROFILE_COLOR_COUNT - 1),
);

export const PROFILE_SCHEMA = v.object({
  name: NAME_SCHEMA,
  color: COLOR_SCHEMA,
});
