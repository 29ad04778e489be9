import { expect, test } from 'vitest';

import { createTranslator } from '../../src/i18n/createTranslator';
import { formatByteCount, formatRelativeDate, formatSimilarity } from '../../src/i18n/formatters';

const { t } = createTranslator('en-GB');

test.each([
  ['57.1%', { similarityPct: 57.1, inserted: 2, deleted: 1 }],
  ['100.0%', { similarityPct: 100, inserted: 0, deleted: 0 }],
  ['>99.9%', { similarityPct: 100, inserted: 1, deleted: 0 }],
])('formats the similarity %s', (expectedText, summary) => {
  expect(formatSimilarity(summary, t)).toBe(expectedText);
});

test.each([
  [1023, '1,023 B'],
  [6500, '6.4 KB'],
  [2_097_152, '2 MB'],
  [2_097_153, '2.01 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount, t)).toBe(expectedText);
});

test.each([
  ['14:05', new Date(2027, 0, 10, 14, 5)],
  ['Yesterday', new Date(2027, 0, 9, 23, 59)],
  ['6 Jan', new Date(2027, 0, 6)],
  ['19 Dec 2026', new Date(2026, 11, 19)],
])('formats the relative date %s', (expectedText, date) => {
  const nowMs = new Date(2027, 0, 10, 18).getTime();
  expect(formatRelativeDate(date.getTime(), nowMs, t)).toBe(expectedText);
});
