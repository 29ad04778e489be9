// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { catalogs } from './catalogs';

/** `languageTag` is a BCP 47 tag. It selects the catalog and the number formats. */
export function createTranslator(languageTag: string): i18n {
  const translator = createInstance();
  void translator.init({
    resources: catalogs,
    lng: languageTag,
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    // React Native renders strings as text, and the HTML report escapes its own output.
    interpolation: { escapeValue: false },
  });
  return translator;
}
