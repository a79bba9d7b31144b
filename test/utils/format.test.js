import {createI18n} from '../../src/locales/createI18n';
import {createFormatters} from '../../src/utils/format';

const NOW_MS = new Date(2027, 0, 10, 0, 5).getTime();

const createPhoneFormatters = ({
  languageTag = 'en-US',
  is24Hour = false,
} = {}) =>
  createFormatters(createI18n(), {
    clock: {getWallClockMs: () => NOW_MS},
    system: {
      getLanguageTags: () => [languageTag],
      uses24HourClock: () => is24Hour,
    },
  });

const formatters = createPhoneFormatters();

test.each([
  [true, /^17:05$/],
  [false, /^5:05\sPM$/],
])('follows a 24-hour setting of %s', (is24Hour, expected) => {
  const {formatTime} = createPhoneFormatters({is24Hour});

  expect(formatTime(new Date(2027, 0, 10, 17, 5))).toMatch(expected);
});

test.each([
  ['en-GB', '24 Dec 2026'],
  ['de-DE', 'Dec 24, 2026'],
])(
  'writes an English date on a phone set to %s as %s',
  (languageTag, expected) => {
    const {formatDate} = createPhoneFormatters({languageTag});

    expect(formatDate(new Date(2026, 11, 24))).toBe(expected);
  },
);

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 6), 'Wednesday'],
  [new Date(2027, 0, 2), 'Jan 2'],
  [new Date(2026, 11, 24), 'Dec 24, 2026'],
])('names the day of %s as %s', (date, expected) => {
  expect(formatters.formatDay(date.getTime())).toBe(expected);
});

test.each([
  [-5000, 'just now'],
  [59999, 'just now'],
  [60000, '1 min ago'],
  [7200000, '2 h ago'],
  [86400000, '1 day ago'],
])('shows an age of %d ms as %s', (ageMs, expected) => {
  expect(formatters.formatAge(ageMs)).toBe(expected);
});

test('writes times and numbers with the same digits', () => {
  const {formatTime} = createPhoneFormatters({languageTag: 'en-u-nu-arab'});

  expect(formatTime(NOW_MS)).toMatch(/^12:05/);
});

test('pads the seconds of a duration', () => {
  expect(formatters.formatDuration(64900)).toBe('1:04');
});

test.each([
  [1, '1 kB'],
  [999001, '1 MB'],
  [4240000, '4.2 MB'],
])('shows %d bytes as %s', (byteCount, expected) => {
  expect(formatters.formatBytes(byteCount)).toBe(expected);
});
