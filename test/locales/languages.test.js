import {chooseLanguage, LANGUAGES} from '../../src/locales/languages';

test.each([
  [['de-AT', 'en-US'], 'de'],
  [['eu-ES', 'es-ES'], 'es'],
  [['iw-IL'], 'he'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['xx'], 'en'],
])('chooses for the system languages %j the language %s', (tags, expected) => {
  expect(chooseLanguage(tags).tag).toBe(expected);
});

test('writes Arabic, Persian, Hebrew and Urdu right to left', () => {
  const tags = LANGUAGES.filter(language => language.isRightToLeft).map(
    ({tag}) => tag,
  );

  expect(tags).toEqual(['ar', 'fa', 'he', 'ur']);
});
