import fs from 'node:fs';
import path from 'node:path';

import en from '../../src/locales/en.json';
import {LANGUAGES} from '../../src/locales/languages';
import {TRANSLATION_LOADERS} from '../../src/locales/translationLoaders';
import {findTranslationFaults} from '../../dev/translations/findTranslationFaults';

const RESOURCE_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/res',
);
const ANDROID_QUALIFIERS = {
  fil: 'b+fil',
  he: 'iw',
  id: 'in',
  'zh-Hans': 'b+zh+Hans',
  'zh-Hant': 'b+zh+Hant',
};
const TRANSLATED_TAGS = LANGUAGES.map(({tag}) => tag).filter(
  tag => tag !== 'en',
);

const readAndroidStrings = directoryName =>
  fs.readFileSync(
    path.join(RESOURCE_DIRECTORY, directoryName, 'strings.xml'),
    'utf8',
  );

const listTranslatableNames = xml =>
  [...xml.matchAll(/<string name="(\w+)">/g)].map(([, name]) => name).sort();

test('offers 40 languages', () => {
  expect(new Set(LANGUAGES.map(({tag}) => tag)).size).toBe(40);
});

describe.each(TRANSLATED_TAGS)('%s', tag => {
  const readTranslatedStrings = () =>
    readAndroidStrings(`values-${ANDROID_QUALIFIERS[tag] ?? tag}`);

  test('has every key, plural form and placeholder', async () => {
    const {default: translation} = await TRANSLATION_LOADERS[tag]();

    expect(findTranslationFaults(tag, translation, en)).toEqual([]);
  });

  test("has each of Android's own strings", () => {
    expect(listTranslatableNames(readTranslatedStrings())).toEqual(
      listTranslatableNames(readAndroidStrings('values')),
    );
  });

  test('escapes apostrophes for the Android resource compiler', () => {
    expect(readTranslatedStrings()).not.toMatch(/[^\\]'/);
  });
});

describe('findTranslationFaults', () => {
  const english = {
    hops_one: '{{count, number}} hop',
    hops_other: '{{count, number}} hops',
  };

  test('reports a missing plural form', () => {
    const polish = {
      hops_one: 'a',
      hops_few: '{{count, number}} b',
      hops_other: '{{count, number}} c',
    };

    expect(findTranslationFaults('pl', polish, english)).toEqual([
      expect.stringContaining('missing: hops_many'),
    ]);
  });

  test('reports a lost placeholder', () => {
    expect(
      findTranslationFaults('ja', {hops_other: 'ホップ'}, english),
    ).toEqual(['placeholders differ: hops_other']);
  });

  test('reports a sentence left in English', () => {
    const texts = {hint: 'Turn it on.'};

    expect(findTranslationFaults('de', texts, texts)).toEqual([
      'untranslated: hint',
    ]);
  });
});
