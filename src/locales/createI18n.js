import {createInstance} from 'i18next';

import {isolateForDirection} from '../utils/text';
import en from './en.json';
import {getLanguage} from './languages';
import {TRANSLATION_LOADERS} from './translationLoaders';

const TRANSLATION_BACKEND = {
  type: 'backend',
  init: () => {},
  read: (tag, namespace, callback) =>
    TRANSLATION_LOADERS[tag]().then(
      module => callback(null, module.default),
      callback,
    ),
};

// i18next's own formatter caches by all interpolated values, so it would keep
// an Intl.NumberFormat for each count and name that was ever shown.
const createNumberFormatter = () => {
  const formats = new Map();
  return (value, language, {style}) => {
    const key = `${language}:${style}`;
    if (!formats.has(key)) {
      formats.set(key, new Intl.NumberFormat(language, {style}));
    }
    return formats.get(key).format(value);
  };
};

/**
 * Returns the i18next instance of one phone. It starts in English, and
 * `changeLanguage` loads any other language.
 */
export const createI18n = () => {
  const i18n = createInstance();
  const getLineDirection = () =>
    getLanguage(i18n.language).isRightToLeft ? 'rtl' : 'ltr';
  i18n.use(TRANSLATION_BACKEND).init({
    lng: 'en',
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    partialBundledLanguages: true,
    resources: {en: {translation: en}},
    interpolation: {
      // Nothing is rendered as HTML, so escaping only guards text direction.
      escape: text => isolateForDirection(text, getLineDirection()),
    },
  });
  i18n.services.formatter.add('number', createNumberFormatter());
  return i18n;
};
