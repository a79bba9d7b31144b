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
  return i18n;
};
