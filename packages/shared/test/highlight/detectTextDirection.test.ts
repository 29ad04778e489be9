import { expect, it } from 'vitest';

import { detectTextDirection } from '../../src/highlight/detectTextDirection';

it.each([
  ['מחיר 100 USD', 'rtl'],
  ['1. "ترقيم" MAJOR', 'rtl'],
  ['USD מחיר', 'ltr'],
  ['支払 מחיר', 'ltr'],
  ['\u200fUSD', 'rtl'],
  ['\u200eמחיר', 'ltr'],
  ['١٢٣ USD', 'ltr'],
  ['12 + 3', 'ltr'],
  ['', 'ltr'],
])('detectTextDirection(%j) is %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});
