import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { findFoldedMatches } from '../../src/text/findFoldedMatches';

function findMatchedTexts(text, foldedQuery) {
  return findFoldedMatches(text, foldedQuery, Infinity).map(({ start, end }) =>
    text.slice(start, end),
  );
}

it('returns non-overlapping ranges in order', () => {
  expect(findFoldedMatches('aAaAa', 'aa', 10)).toEqual([
    { start: 0, end: 2 },
    { start: 2, end: 4 },
  ]);
});

it('stops at maxCount', () => {
  expect(findFoldedMatches('aaaa', 'a', 3)).toHaveLength(3);
});

it.each(['', 'z'])('finds nothing for %j', (foldedQuery) => {
  expect(findFoldedMatches('abc', foldedQuery, 10)).toEqual([]);
});

it('includes the combining mark of a decomposed letter', () => {
  expect(findMatchedTexts('un CAFE\u0301 noir', 'café')).toEqual(['CAFE\u0301']);
});

it('maps offsets when growth and shrinkage cancel out', () => {
  expect(findMatchedTexts('İ Word e\u0301', 'word')).toEqual(['Word']);
});

it('widens a match to the whole character that folding expanded', () => {
  expect(findMatchedTexts('aİb', 'ai')).toEqual(['aİ']);
});

it('reports one range for several matches inside one character', () => {
  expect(findFoldedMatches('İ\u0307', '\u0307', 10)).toEqual([{ start: 0, end: 2 }]);
});

it('locates every occurrence among characters that change length', () => {
  const fillerArbitrary = fc
    .tuple(
      fc.constantFrom('a', 'İ', 'E\u0301', '\u0958', '\u1112\u1161\u11ab', '😀', 'Σ', '\u{2f800}'),
      fc.nat(700),
    )
    .map(([character, count]) => character.repeat(count));
  const partArbitrary = fc.oneof(fillerArbitrary, fc.constantFrom('Né', 'NE\u0301'));
  fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const expectedRanges = parts.flatMap((part, index) => {
        const start = parts.slice(0, index).join('').length;
        return part.startsWith('N') ? [{ start, end: start + part.length }] : [];
      });
      expect(findFoldedMatches(parts.join(''), 'né', Infinity)).toEqual(expectedRanges);
    }),
    { seed: 1, numRuns: 300 },
  );
});
