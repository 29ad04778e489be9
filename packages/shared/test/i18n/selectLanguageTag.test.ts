import { expect, test } from 'vitest';

import { selectLanguageTag } from '../../src/i18n/selectLanguageTag';

const GERMAN = { languageCode: 'de', regionCode: 'DE' };

test('selects the first preferred language that has a catalog', () => {
  expect(selectLanguageTag([GERMAN, { languageCode: 'ja', regionCode: 'JP' }])).toBe('ja-DE');
});

test('falls back to English with the region of the device', () => {
  expect(selectLanguageTag([GERMAN])).toBe('en-DE');
});

test('omits an unknown region', () => {
  expect(selectLanguageTag([{ languageCode: 'ja', regionCode: null }])).toBe('ja');
});
