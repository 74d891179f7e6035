import { createInstance } from 'i18next';
import { CHINESE, ENGLISH } from '../config/constants';
import en from './en';
import zhHant from './zh-Hant';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: ENGLISH,
    resources: {
      [ENGLISH]: { translation: en },
      [CHINESE]: { translation: zhHant },
    },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
