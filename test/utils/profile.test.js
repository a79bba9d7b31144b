import {parseInput} from '../../src/utils/parseInput';
import {getInitial, NAME_SCHEMA} from '../../src/utils/profile';

const parseName = name => parseInput(NAME_SCHEMA, name, 'name');

test('counts a name by grapheme', () => {
  expect(parseName('👍🏽'.repeat(24))).toBe('👍🏽'.repeat(24));
});

test('takes a whole emoji as the initial', () => {
  expect(getInitial('👩‍🚒 Ana')).toBe('👩‍🚒');
});

test('puts a pasted name on one line without direction overrides', () => {
  expect(parseName(' Ana\n\u202eLu ')).toBe('Ana Lu');
});

test.each(['', '   ', '\u200b', '\u3164'])(
  'refuses the blank name %j',
  name => {
    expect(() => parseName(name)).toThrow('NAME_EMPTY');
  },
);

test.each(['a'.repeat(25), `a${'\u0301'.repeat(300)}`])(
  'refuses an over-long name (%#)',
  name => {
    expect(() => parseName(name)).toThrow('NAME_TOO_LONG');
  },
);
