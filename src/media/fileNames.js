import {splitGraphemes} from 'unicode-segmenter/grapheme';

import {encodeUtf8} from '../utils/bytes';

const MAX_STEM_BYTES = 120;
const DEFAULT_STEM = 'file';
const EXTENSION = /\.[a-z0-9]{1,10}$/i;
// Bidirectional controls can make "gpj.apk" read as "kpa.jpg".
const HIDDEN_CHARACTERS =
  /[\p{Cc}\p{Cs}\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/gu;
const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;

const truncateToBytes = (text, maxBytes) => {
  let result = '';
  for (const grapheme of splitGraphemes(text)) {
    if (encodeUtf8(result + grapheme).length > maxBytes) {
      break;
    }
    result += grapheme;
  }
  return result;
};

const trimDotsAndSpaces = text => text.replace(/^[.\s]+|[.\s]+$/g, '');

/** Returns the extension with its dot, or '' if `name` has none. */
const getExtension = name => EXTENSION.exec(name)?.[0] ?? '';

/** Returns a non-empty, visible name that is one path segment on any system. */
export const sanitizeFileName = name => {
  const cleanName = name
    .replace(HIDDEN_CHARACTERS, '')
    .replace(RESERVED_CHARACTERS, '_')
    .normalize('NFC')
    .replace(/[.\s]+$/, '');
  const extension = getExtension(cleanName);
  const stem = cleanName.slice(0, cleanName.length - extension.length);
  const shortStem = truncateToBytes(trimDotsAndSpaces(stem), MAX_STEM_BYTES);
  return (trimDotsAndSpaces(shortStem) || DEFAULT_STEM) + extension;
};
