import {createI18n} from '../../src/locales/createI18n';

const ISOLATED_TEXT = /[\u2066-\u2068](.*?)\u2069/;

test.each([
  ['en', 'نور'],
  ['ar', 'Rin'],
])('a line in "%s" isolates the name %s', async (languageTag, name) => {
  const i18n = createI18n();
  await i18n.changeLanguage(languageTag);

  const line = i18n.t('walkie.button.waiting', {name});

  expect(line.match(ISOLATED_TEXT)?.[1]).toBe(name);
});
