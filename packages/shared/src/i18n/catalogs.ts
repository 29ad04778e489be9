import enApp from './locales/en/app.json';
import enCharacters from './locales/en/characters.json';
import enErrors from './locales/en/errors.json';
import enReport from './locales/en/report.json';
import jaApp from './locales/ja/app.json';
import jaCharacters from './locales/ja/characters.json';
import jaErrors from './locales/ja/errors.json';
import jaReport from './locales/ja/report.json';

export const catalogs = {
  en: { translation: { ...enApp, characters: enCharacters, errors: enErrors, report: enReport } },
  ja: { translation: { ...jaApp, characters: jaCharacters, errors: jaErrors, report: jaReport } },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof catalogs)['en'];
  }
}
