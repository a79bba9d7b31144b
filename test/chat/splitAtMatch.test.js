import {splitAtMatch} from '../../src/views/chat/search/splitAtMatch';

test.each([
  ['another case', 'Meet at the BRIDGE now', 'bridge', 'BRIDGE'],
  ['a precomposed accent', 'Meet at the café now', 'cafe', 'café'],
  ['a combining accent', 'Meet at the cafe\u0301 now', 'cafe', 'cafe\u0301'],
  ['a letter that folds to two', 'Große Straße', 'strasse', 'Straße'],
  ['a script without spaces', '二つ目の橋で会おう', '橋', '橋'],
  ['an emoji', 'Tent ⛺ or 🏠?', '🏠', '🏠'],
  ['a line break', 'second\nbridge', 'second bridge', 'second bridge'],
  ['words in another order', 'the second bridge', 'bridge second', 'bridge'],
])('finds the match in text with %s', (_, text, query, expected) => {
  expect(splitAtMatch(text, query).match).toBe(expected);
});

test('cuts a long start between words', () => {
  const {before} = splitAtMatch(
    'We took the left fork, toward the water',
    'water',
  );

  expect(before).toBe('…left fork, toward the ');
});

test('returns the whole text without a match', () => {
  expect(splitAtMatch('Photo', 'water')).toEqual({
    before: '',
    match: '',
    after: 'Photo',
  });
});
