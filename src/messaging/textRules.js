import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import {encodeJson} from '../utils/json';

export const MAX_TEXT_LENGTH = 4000;
const MAX_PHRASE_LENGTH = 200;
export const MAX_PHRASE_COUNT = 100;
// A grapheme can hold any number of code points, and a text must fit a packet.
const MAX_TEXT_BYTES = 18000;
export const MAX_EXCERPT_CODE_UNITS = 200;

const MAX_JSON_BYTES_PER_CODE_UNIT = 6;
const COMBINING_ACCENTS =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670/g;
// Letters that have no Unicode decomposition to their unaccented form.
const BASE_LETTERS = {ß: 'ss', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ'};
const FOLDED_LETTERS = /[ßøđłıς]/g;

const isWithinByteLimit = text =>
  text.length * MAX_JSON_BYTES_PER_CODE_UNIT < MAX_TEXT_BYTES ||
  (text.length <= MAX_TEXT_BYTES && encodeJson(text).length <= MAX_TEXT_BYTES);

const isWithinLength = (text, maxLength) =>
  isWithinByteLimit(text) &&
  (text.length <= maxLength || countGraphemes(text) <= maxLength);

const createTextSchema = (maxLength, emptyCode, tooLongCode) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyCode),
    v.check(text => isWithinLength(text, maxLength), tooLongCode),
  );

/** Validates typed and received text. Messages are error codes. */
export const TEXT_SCHEMA = createTextSchema(
  MAX_TEXT_LENGTH,
  'TEXT_EMPTY',
  'TEXT_TOO_LONG',
);

export const PHRASE_SCHEMA = createTextSchema(
  MAX_PHRASE_LENGTH,
  'PHRASE_EMPTY',
  'PHRASE_TOO_LONG',
);

/** Returns the start of `text` on one line, cut between graphemes. */
export const getExcerpt = text => {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= MAX_EXCERPT_CODE_UNITS) {
    return line;
  }
  let excerpt = '';
  for (const grapheme of splitGraphemes(line)) {
    if (excerpt.length + grapheme.length >= MAX_EXCERPT_CODE_UNITS) {
      break;
    }
    excerpt += grapheme;
  }
  return `${excerpt}…`;
};

/** Returns `text` without case, accents or repeated spaces, for matching. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(FOLDED_LETTERS, letter => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .normalize('NFC');
