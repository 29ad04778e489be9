import { expect, test } from 'vitest';

import { appendTitleSuffix, getTitleFromFileName } from '../../src/text/titles';

test.each([
  ['Lease v1.2.txt', 'Lease v1.2'],
  ['LICENSE', 'LICENSE'],
  ['.profile', '.profile'],
])('the title of the file %s is %s', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

test('a suffix is appended once', () => {
  expect(appendTitleSuffix(appendTitleSuffix('Lease', ' (2)'), ' (2)')).toBe('Lease (2)');
});

test('a title with a suffix stays within 120 characters', () => {
  expect(appendTitleSuffix('😊'.repeat(120), ' (2)')).toBe(`${'😊'.repeat(116)} (2)`);
});
