import { expect, it } from 'vitest';

import { foldSearchText } from '../../src/text/foldSearchText';

it.each([
  ['lowercases any script', 'Договор ÉTÉ', 'договор été'],
  ['composes combining marks', 'E\u0301', 'é'],
  ['writes final sigma as σ', 'ΟΔΟΣ οδος', 'οδοσ οδοσ'],
  ['straightens curly quotes', '‘a’ “b”', `'a' "b"`],
  ['keeps accents, whitespace and line breaks', ' é\t\r\n', ' é\t\r\n'],
])('%s', (_behaviour, text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});
