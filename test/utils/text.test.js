import {getTextDirection, isolateForDirection} from '../../src/utils/text';

test.each([
  ['12, hello', 'ltr'],
  ['12, שלום hello', 'rtl'],
  ['12 👍', null],
])('finds the direction of %j by its first letter', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

test.each([
  ['نور', 'ltr'],
  ['Noor', 'rtl'],
])('isolates %s in an %s line', (text, lineDirection) => {
  expect(isolateForDirection(text, lineDirection)).toBe(`\u2068${text}\u2069`);
});

test('leaves text of the same direction unchanged', () => {
  expect(isolateForDirection('Noor', 'ltr')).toBe('Noor');
});
