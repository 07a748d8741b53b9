import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../locales/i18n';
import { useStores } from '../../store/StoreProvider';

/** Keeps the language of `useTranslation` equal to the language setting. */
export default function LanguageProvider({ children }) {
  const { settings } = useStores();
  const [i18n] = useState(() => createI18n(settings.getState().language));

  useEffect(
    () =>
      settings.subscribe(({ language }) => {
        if (language !== i18n.language) i18n.changeLanguage(language);
      }),
    [i18n, settings],
  );

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
