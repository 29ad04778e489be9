import { expect, it } from 'vitest';

import { findFoldBoundary } from '../../src/text/findFoldBoundary';

it.each([
  ['keeps an offset between two letters', 'abc', 1],
  ['skips combining marks', 'e\u0323\u0301x', 3],
  ['skips the second half of a surrogate pair', '😀x', 2],
  ['stops at the end of the text', '', 0],
])('%s', (_behaviour, text, expectedOffset) => {
  expect(findFoldBoundary(text, 1)).toBe(expectedOffset);
});

it('never splits the canonical decomposition of a character', () => {
  const splitCodePoints = [];
  for (let codePoint = 0; codePoint <= 0x2ffff; codePoint++) {
    const decomposition = String.fromCodePoint(codePoint).normalize('NFD');
    if (findFoldBoundary(decomposition, 1) < decomposition.length) splitCodePoints.push(codePoint);
  }
  expect(splitCodePoints).toEqual([]);
});
