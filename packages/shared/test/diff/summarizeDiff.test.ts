import { expect, it } from 'vitest';

import { calculateSimilarityPct } from '../../src/diff/summarizeDiff';

it.each([
  { equal: 0, sourceLines: 0, revisedLines: 0, expected: 100 },
  { equal: 0, sourceLines: 1, revisedLines: 0, expected: 0 },
  { equal: 2, sourceLines: 3, revisedLines: 4, expected: 57.1 },
  { equal: 1, sourceLines: 1, revisedLines: 2, expected: 66.7 },
  { equal: 23, sourceLines: 80, revisedLines: 80, expected: 28.8 },
])(
  '$equal equal lines of $sourceLines and $revisedLines are $expected% similar',
  ({ equal, sourceLines, revisedLines, expected }) => {
    expect(calculateSimilarityPct(equal, sourceLines, revisedLines)).toBe(expected);
  },
);
