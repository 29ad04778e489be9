import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createTranslator } from '@lineproof/shared/i18n/createTranslator';
import { selectLanguageTag } from '@lineproof/shared/i18n/selectLanguageTag';

export function TranslationProvider({ children }: PropsWithChildren): ReactNode {
  const languageTag = selectLanguageTag(useLocales());
  const translator = useMemo(() => createTranslator(languageTag), [languageTag]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
