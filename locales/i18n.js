import { createInstance } from 'i18next';

import en from './en.json';
import ja from './ja.json';

export const LANGUAGES = ['ja', 'en'];

/** Returns an i18next instance that is ready at once, since both tables are bundled. */
export function createI18n(language) {
  const i18n = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n;
}
