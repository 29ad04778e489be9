import { expect, test } from 'vitest';

import { catalogs } from '../../src/i18n/catalogs';
import { createTranslator } from '../../src/i18n/createTranslator';

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return Array.from(message.matchAll(/{{(\w+)/g), (match) => match[1]).sort();
}

// Japanese has only the plural category "other".
const englishMessages = new Map(
  listMessages(catalogs.en.translation).filter(([key]) => !key.endsWith('_one')),
);
const japaneseMessages = new Map(listMessages(catalogs.ja.translation));

test('both catalogs have the same keys', () => {
  expect([...japaneseMessages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
});

test('each translation has the placeholders of its English message', () => {
  for (const [key, message] of englishMessages) {
    expect(listPlaceholders(japaneseMessages.get(key)), key).toEqual(listPlaceholders(message));
  }
});

test.each([
  ['en', 1, 'Show 1 unchanged line'],
  ['en', 1200, 'Show 1,200 unchanged lines'],
  ['ja-JP', 1, '変更のない1行を表示'],
])('%s selects the plural form for %i', (languageTag, count, expectedMessage) => {
  expect(createTranslator(languageTag).t('diff.showUnchanged', { count })).toBe(expectedMessage);
});

test('catalog syntax in user text is not interpreted', () => {
  const title = '{{title}} $t(common.ok) $& <b>';
  expect(createTranslator('en').t('records.deleteTitle', { title })).toBe(`Delete “${title}”?`);
});
