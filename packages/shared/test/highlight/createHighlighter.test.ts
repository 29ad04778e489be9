import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  computeAllHighlights,
  createDiff,
  diffArgumentsArbitrary,
  getClusterBoundaries,
  PROPERTY_PARAMETERS,
} from './support';
import { createHighlighter } from '../../src/highlight/createHighlighter';
import { findChangeBlocks } from '../../src/highlight/findChangeBlocks';
import { runToCompletion } from '../../src/scheduling/slicedTask';
import type { DiffLine } from '../../src/types/diff';

function assertForAllDiffs(assertDiff) {
  return fc.assert(
    fc.asyncProperty(diffArgumentsArbitrary, async (args) => assertDiff(await createDiff(...args))),
    PROPERTY_PARAMETERS,
  );
}

function listHighlightedTexts(diff) {
  return computeAllHighlights(diff).flatMap(({ spans }, lineIndex) =>
    spans.map(({ start, end }) => diff.lines[lineIndex].text.slice(start, end)),
  );
}

function createRecords(count, suffix) {
  return Array.from({ length: count }, (_, index) => `Town${index},Kent,${index + 5000}${suffix}`);
}

describe('createHighlighter', () => {
  it('caches a highlight once it is computed', async () => {
    const { highlighter } = await createDiff('rent is 5', 'rent is 6');
    const highlight = runToCompletion(highlighter.computeHighlight(0));
    expect(runToCompletion(highlighter.computeHighlight(0))).toBe(highlight);
  });

  it('reports lines that differ only in composition', async () => {
    const diff = await createDiff('the café', 'the cafe\u0301');
    const flags = computeAllHighlights(diff).map((line) => line.differsOnlyInComposition);
    expect(flags).toEqual([true, true]);
  });

  it('does not report composition when a word also changed', async () => {
    const diff = await createDiff('the old café', 'the new cafe\u0301');
    expect(computeAllHighlights(diff)[0].differsOnlyInComposition).toBe(false);
  });

  it('pairs paragraphs that an equal blank line separates', () => {
    const lines: DiffLine[] = [
      { type: 'delete', sourceLineNo: 1, revisedLineNo: null, text: 'The rent is 5 a week' },
      { type: 'insert', sourceLineNo: null, revisedLineNo: 1, text: 'Preamble' },
      { type: 'equal', sourceLineNo: 2, revisedLineNo: 2, text: '' },
      { type: 'insert', sourceLineNo: null, revisedLineNo: 3, text: 'The rent is 6 a week' },
    ];
    const options = { caseMode: 'sensitive', whitespaceMode: 'exact' } as const;
    const highlighter = createHighlighter(lines, findChangeBlocks(lines), options);
    expect(Array.from(runToCompletion(highlighter.pairAllLines()))).toEqual([3, -1, -1, 0]);
  });

  it('pairs every line of a large block whose sides are offset', async () => {
    const preamble = Array.from({ length: 700 }, (_, index) => `note n${index}`);
    const revised = [...preamble, ...createRecords(2_000, ',UK')];
    const { highlighter } = await createDiff(createRecords(2_000, ''), revised);
    const partnerIndexes = runToCompletion(highlighter.pairAllLines()).slice(0, 2_000);
    expect(Array.from(partnerIndexes)).toEqual(Array.from(partnerIndexes, (_, i) => i + 2_700));
  });

  it('finds the partner of one line among thousands', async () => {
    const { highlighter } = await createDiff(['Town1234,Kent,6234'], createRecords(3_000, ',UK'));
    expect(runToCompletion(highlighter.computeHighlight(0)).partnerIndex).toBe(1_235);
  });

  it('highlights one line of a large block without analysing the whole block', async () => {
    const { highlighter } = await createDiff(createRecords(5_000, ''), createRecords(5_000, ',UK'));
    const lineStepCount = Array.from(highlighter.computeHighlight(2_500)).length;
    const remainingStepCount = Array.from(highlighter.pairAllLines()).length;
    expect(lineStepCount).toBeLessThan(remainingStepCount / 5);
  });

  it('highlights only the edit in a reflowed paragraph of 1,000 lines', async () => {
    const text = Array.from({ length: 10_000 }, (_, index) => `word${index}`).join(' ');
    const diff = await createDiff(
      text.match(/\S.{0,90}(?= |$)/g),
      text.replace('word5000', 'edited').match(/\S.{0,70}(?= |$)/g),
    );
    expect(listHighlightedTexts(diff)).toEqual(['word5000', 'edited']);
  });

  it('highlights one character of a 10,000-character line', async () => {
    const half = '支払は三十日以内とす'.repeat(499);
    const diff = await createDiff(`${half}甲${half}`, `${half}乙${half}`);
    expect(listHighlightedTexts(diff)).toEqual(['甲', '乙']);
  });

  it('returns sorted, disjoint and non-empty spans on cluster boundaries', () =>
    assertForAllDiffs((diff) => {
      computeAllHighlights(diff).forEach(({ spans }, lineIndex) => {
        const boundaries = getClusterBoundaries(diff.lines[lineIndex].text);
        const offsets = spans.flatMap(({ start, end }) => [start, end]);
        expect(offsets.filter((offset) => !boundaries.has(offset))).toEqual([]);
        expect(offsets).toEqual([...new Set<number>(offsets)].sort((a, b) => a - b));
      });
    }));

  it('pairs deleted lines with inserted lines without crossing', () =>
    assertForAllDiffs(({ lines, highlighter }) => {
      const partnerIndexes = runToCompletion<Int32Array>(highlighter.pairAllLines());
      let previousPartnerIndex = -1;
      partnerIndexes.forEach((partnerIndex, lineIndex) => {
        if (partnerIndex === -1) return;
        expect(partnerIndexes[partnerIndex]).toBe(lineIndex);
        expect([lines[lineIndex].type, lines[partnerIndex].type].sort()).toEqual([
          'delete',
          'insert',
        ]);
        if (lines[lineIndex].type === 'insert') return;
        expect(partnerIndex).toBeGreaterThan(previousPartnerIndex);
        previousPartnerIndex = partnerIndex;
      });
    }));

  it('returns the same partners from pairAllLines and computeHighlight', () =>
    assertForAllDiffs((diff) => {
      const highlighter = createHighlighter(diff.lines, diff.blocks, diff.input);
      expect(Array.from(runToCompletion(highlighter.pairAllLines()))).toEqual(
        computeAllHighlights(diff).map(({ partnerIndex }) => partnerIndex ?? -1),
      );
    }));

  it('is unaffected by abandoned and interleaved tasks', () =>
    assertForAllDiffs((diff) => {
      const highlighter = createHighlighter(diff.lines, diff.blocks, diff.input);
      const tasks = diff.lines.map((_, lineIndex) => highlighter.computeHighlight(lineIndex));
      for (let round = 0; round < 5; round++) tasks.forEach((task) => task.next());
      tasks.forEach((task) => task.return());
      expect(computeAllHighlights({ ...diff, highlighter })).toEqual(computeAllHighlights(diff));
    }));
});
