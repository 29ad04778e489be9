import { describe, expect, it } from 'vitest';

import { createDiff } from './support';
import { findInDiff, MAX_FIND_MATCH_COUNT } from '../../src/highlight/findInDiff';
import { runToCompletion } from '../../src/scheduling/slicedTask';

async function findInText(text, query) {
  const { lines } = await createDiff(text, text);
  return runToCompletion(findInDiff(lines, query, 'all'));
}

describe('findInDiff', () => {
  it('ignores case and the style of quotes', async () => {
    expect(await findInText('x\nIt’s due', "it's")).toEqual([{ lineIndex: 1, start: 0, end: 4 }]);
  });

  it('returns offsets into the original text when lowercasing changes its length', async () => {
    expect(await findInText('İİ rent', 'rent')).toEqual([{ lineIndex: 0, start: 3, end: 7 }]);
  });

  it('treats the query as a literal', async () => {
    expect(await findInText('abc a.c', 'a.c')).toEqual([{ lineIndex: 0, start: 4, end: 7 }]);
  });

  it('finds nothing for an empty query', async () => {
    expect(await findInText('rent', '')).toEqual([]);
  });

  it('stops at MAX_FIND_MATCH_COUNT', async () => {
    expect(await findInText('aaa\n'.repeat(500), 'a')).toHaveLength(MAX_FIND_MATCH_COUNT);
  });

  it.each([
    ['all', [0, 1, 2]],
    ['changes', [1, 2]],
    ['equal', [0]],
    ['delete', [1]],
    ['insert', [2]],
  ] as const)('searches the lines of the %s filter', async (filter, expectedLineIndexes) => {
    const { lines } = await createDiff('rent\nrent 5', 'rent\nrent 6');
    const matches = runToCompletion(findInDiff(lines, 'rent', filter));
    expect(matches.map((match) => match.lineIndex)).toEqual(expectedLineIndexes);
  });
});
