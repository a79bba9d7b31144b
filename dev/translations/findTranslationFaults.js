const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
const MIN_SENTENCE_WORD_COUNT = 3;
const PROPER_NAME_KEYS = ['checks.playServices'];

/** Returns `{'a.b': text}` for the nested `{a: {b: text}}`. */
const flattenTranslation = (translation, prefix = '') =>
  Object.fromEntries(
    Object.entries(translation).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenTranslation(value, `${prefix}${key}.`)),
    ),
  );

/** Maps each key that `tag` needs, plural forms included, to its English text. */
const getExpectedTexts = (tag, englishTexts) => {
  const {pluralCategories} = new Intl.PluralRules(tag).resolvedOptions();
  return Object.fromEntries(
    Object.entries(englishTexts).flatMap(([key, text]) => {
      if (!PLURAL_SUFFIX.test(key)) {
        return [[key, text]];
      }
      const baseKey = key.replace(PLURAL_SUFFIX, '');
      return pluralCategories.map(category => [
        `${baseKey}_${category}`,
        englishTexts[`${baseKey}_other`],
      ]);
    }),
  );
};

// A form that stands for one number only, such as the Arabic dual, may omit it.
const isSingleNumberForm = (tag, key) => {
  const rules = new Intl.PluralRules(tag);
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  const counts = Array.from({length: 200}, (_, count) => count);
  return counts.filter(count => rules.select(count) === category).length === 1;
};

const hasSamePlaceholders = (tag, key, text, englishText) => {
  const canOmitCount = PLURAL_SUFFIX.test(key) && isSingleNumberForm(tag, key);
  const listPlaceholders = value =>
    [...new Set(value.match(PLACEHOLDER))]
      .filter(
        placeholder => !(canOmitCount && placeholder === COUNT_PLACEHOLDER),
      )
      .sort()
      .join();
  return listPlaceholders(text) === listPlaceholders(englishText);
};

const isEnglishSentence = (tag, key, text, englishText) =>
  tag !== 'en' &&
  text === englishText &&
  !PROPER_NAME_KEYS.includes(key) &&
  (text.replace(PLACEHOLDER, '').match(/[A-Za-z]{2,}/g) ?? []).length >=
    MIN_SENTENCE_WORD_COUNT;

const findTextFault = (tag, key, text, englishText) => {
  if (!text?.trim()) {
    return `missing: ${key} = ${JSON.stringify(englishText)}`;
  }
  if (!hasSamePlaceholders(tag, key, text, englishText)) {
    return `placeholders differ: ${key}`;
  }
  return isEnglishSentence(tag, key, text, englishText)
    ? `untranslated: ${key}`
    : null;
};

/** Returns one line for each way in which `translation` does not match `english`. */
export const findTranslationFaults = (tag, translation, english) => {
  const texts = flattenTranslation(translation);
  const expectedTexts = getExpectedTexts(tag, flattenTranslation(english));
  return [
    ...Object.entries(expectedTexts).map(([key, englishText]) =>
      findTextFault(tag, key, texts[key], englishText),
    ),
    ...Object.keys(texts).map(key =>
      key in expectedTexts ? null : `unused: ${key}`,
    ),
  ].filter(Boolean);
};
