import {countGraphemes} from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import {parseJson} from '../utils/json';

export const MIN_CHANNEL_NUMBER = 1;
export const MAX_CHANNEL_NUMBER = 99;
const MAX_PASSPHRASE_LENGTH = 100;
// Keeps an invite within what a QR code holds.
const MAX_PASSPHRASE_CODE_UNITS = 400;
const INVITE_PREFIX = 'earshot-invite:';

// The zero of each script whose keypad types its own digits.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50,
  0xff10,
];

const convertDigit = digit => {
  const values = ZERO_CODE_POINTS.map(zero => digit.codePointAt(0) - zero);
  return values.find(value => value >= 0 && value <= 9) ?? digit;
};

const parseTypedNumber = text => {
  const digits = text.trim().replace(/\p{Nd}/gu, convertDigit);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
};

/** Accepts a number or typed text. Messages are error codes. */
export const CHANNEL_NUMBER_SCHEMA = v.pipe(
  v.unknown(),
  v.transform(value =>
    typeof value === 'string' ? parseTypedNumber(value) : value,
  ),
  v.check(
    number =>
      Number.isInteger(number) &&
      number >= MIN_CHANNEL_NUMBER &&
      number <= MAX_CHANNEL_NUMBER,
    'CHANNEL_INVALID',
  ),
);

/** Outputs the trimmed NFC passphrase, or null for none. */
export const PASSPHRASE_SCHEMA = v.pipe(
  v.nullish(v.string(), ''),
  v.transform(text => text.normalize('NFC').trim()),
  v.check(
    text =>
      text.length <= MAX_PASSPHRASE_CODE_UNITS &&
      countGraphemes(text) <= MAX_PASSPHRASE_LENGTH,
    'PASSPHRASE_TOO_LONG',
  ),
  v.transform(text => text || null),
);

export const CHANNEL_SCHEMA = v.object({
  number: CHANNEL_NUMBER_SCHEMA,
  passphrase: PASSPHRASE_SCHEMA,
});

export const encodeInvite = ({number, passphrase}) =>
  INVITE_PREFIX + JSON.stringify({number, passphrase});

/** Returns `{number, passphrase}`, or null if `text` is not an invite. */
export const decodeInvite = text =>
  text.startsWith(INVITE_PREFIX)
    ? parseJson(CHANNEL_SCHEMA, text.slice(INVITE_PREFIX.length))
    : null;
