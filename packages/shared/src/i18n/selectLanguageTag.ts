import { catalogs } from './catalogs';

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/**
 * Returns the first preferred language that has a catalog, else English, with the device's region,
 * which selects the date and number formats.
 */
export function selectLanguageTag(locales: readonly DeviceLocale[]): string {
  const supportedLocale = locales.find(({ languageCode }) => (languageCode ?? '') in catalogs);
  const languageCode = supportedLocale?.languageCode ?? 'en';
  const regionCode = locales[0]?.regionCode;
  return regionCode ? `${languageCode}-${regionCode}` : languageCode;
}
