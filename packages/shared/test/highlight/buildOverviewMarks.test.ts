import { describe, expect, it } from 'vitest';

import { createDiff } from './support';
import { buildDiffRows } from '../../src/highlight/buildDiffRows';
import { buildOverviewMarks } from '../../src/highlight/buildOverviewMarks';

async function buildMarks(source, revised, options = {}) {
  const { lines, blocks } = await createDiff(source, revised);
  const rowModel = buildDiffRows(lines, blocks, {
    filter: 'all',
    isSideBySide: false,
    partnerIndexes: null,
    expandedRanges: [],
    ...options,
  });
  return buildOverviewMarks(lines, blocks, rowModel, 100);
}

describe('buildOverviewMarks', () => {
  it('positions each side of a block by its rows', async () => {
    expect(await buildMarks('a\nb\nc', 'a\nB\nc')).toEqual([
      { type: 'delete', startFraction: 0.25, endFraction: 0.5 },
      { type: 'insert', startFraction: 0.5, endFraction: 0.75 },
    ]);
  });

  it('gives both sides of a side-by-side row one position', async () => {
    expect(await buildMarks('a\nb', 'a\nB', { isSideBySide: true })).toEqual([
      { type: 'delete', startFraction: 0.5, endFraction: 1 },
      { type: 'insert', startFraction: 0.5, endFraction: 1 },
    ]);
  });

  it.each([
    ['insert', ['insert']],
    ['delete', ['delete']],
    ['equal', []],
  ])('marks only the lines that the %s filter shows', async (filter, expectedTypes) => {
    const marks = await buildMarks('a\nb\nc', 'a\nB\nc', { filter });
    expect(marks.map((mark) => mark.type)).toEqual(expectedTypes);
  });

  it('merges marks to stay within maxMarkCount', async () => {
    const source = Array.from({ length: 2_000 }, (_, index) => `line ${index}`);
    const revised = source.map((line, index) => (index % 2 === 1 ? `${line}!` : line));
    const marks = await buildMarks(source, revised);
    expect(marks).toHaveLength(100);
    expect(marks.at(-1)?.endFraction).toBe(1);
  });
});
