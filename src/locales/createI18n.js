import {createInstance} from 'i18next';

import {isolateForDirection} from '../utils/text';
import en from './en';

/** Returns the i18next instance of one phone. */
export const createI18n = () => {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: {en: {translation: en}},
    interpolation: {
      // Nothing is rendered as HTML, so escaping only guards text direction.
      escape: text => isolateForDirection(text, i18n.dir()),
    },
  });
  return i18n;
};
