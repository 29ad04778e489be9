import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDiff, diffArgumentsArbitrary, PROPERTY_PARAMETERS } from './support';
import { buildDiffRows } from '../../src/highlight/buildDiffRows';
import { runToCompletion } from '../../src/scheduling/slicedTask';

// Lines 0 to 3 are equal, 4 is deleted, 5 and 6 are inserted, and 7 is equal.
const diff = await createDiff('a\nb\nc\nd\nrent is 5\nz', 'a\nb\nc\nd\nPreamble\nrent is 6\nz');

function buildRows({ lines, blocks }, options) {
  const defaults = { filter: 'all', isSideBySide: false, partnerIndexes: null, expandedRanges: [] };
  return buildDiffRows(lines, blocks, { ...defaults, ...options });
}

function listRows(model) {
  return Array.from({ length: model.rowCount }, (_, rowIndex) => model.getRow(rowIndex));
}

function formatRows(options) {
  return listRows(buildRows(diff, options)).map((row) => {
    if (row.kind === 'omitted') return `omitted ${row.startIndex}-${row.endIndex}`;
    return row.kind === 'line' ? row.lineIndex : [row.sourceLineIndex, row.revisedLineIndex];
  });
}

function listLineIndexes(row) {
  if (row.kind === 'line') return [row.lineIndex];
  if (row.kind === 'omitted') {
    return Array.from({ length: row.endIndex - row.startIndex }, (_, i) => row.startIndex + i);
  }
  return [...new Set([row.sourceLineIndex, row.revisedLineIndex])].filter((i) => i !== null);
}

describe('buildDiffRows', () => {
  it('shows every line in order', () => {
    expect(formatRows({})).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it('omits each run of equal lines for the changes filter', () => {
    expect(formatRows({ filter: 'changes' })).toEqual(['omitted 0-4', 4, 5, 6, 'omitted 7-8']);
  });

  it('splits an omitted run around an expanded range', () => {
    const rows = formatRows({
      filter: 'changes',
      expandedRanges: [{ startIndex: 1, endIndex: 2 }],
    });
    expect(rows.slice(0, 3)).toEqual(['omitted 0-1', 1, 'omitted 2-4']);
  });

  it('gives line rows for a one-type filter, also side by side', () => {
    expect(formatRows({ filter: 'insert', isSideBySide: true })).toEqual([5, 6]);
  });

  it('aligns the sides by index without partners', () => {
    expect(formatRows({ isSideBySide: true }).slice(4, 6)).toEqual([
      [4, 5],
      [null, 6],
    ]);
  });

  it('aligns partners', () => {
    const partnerIndexes = runToCompletion(diff.highlighter.pairAllLines());
    expect(formatRows({ isSideBySide: true, partnerIndexes }).slice(4, 6)).toEqual([
      [null, 5],
      [4, 6],
    ]);
  });

  it('maps a hidden line to the next row, else to the last row', () => {
    const model = buildRows(diff, { filter: 'insert' });
    expect([0, 4, 6, 7].map((lineIndex) => model.getRowIndex(lineIndex))).toEqual([0, 0, 1, 1]);
  });

  it('covers every line once, in the row that getRowIndex returns', () => {
    const optionsArbitrary = fc.record({
      filter: fc.constantFrom('all', 'changes'),
      isSideBySide: fc.boolean(),
      expandedRanges: fc.array(fc.record({ startIndex: fc.nat(20), endIndex: fc.nat(40) })),
    });
    return fc.assert(
      fc.asyncProperty(diffArgumentsArbitrary, optionsArbitrary, async (args, options) => {
        const randomDiff = await createDiff(...args);
        const partnerIndexes = runToCompletion(randomDiff.highlighter.pairAllLines());
        const model = buildRows(randomDiff, { ...options, partnerIndexes });
        const rowLines = listRows(model).map(listLineIndexes);
        expect(rowLines.flat().sort((a, b) => a - b)).toEqual([...randomDiff.lines.keys()]);
        rowLines.forEach((lineIndexes, rowIndex) => {
          expect(model.getLineIndex(rowIndex)).toBe(lineIndexes[0]);
          for (const lineIndex of lineIndexes) expect(model.getRowIndex(lineIndex)).toBe(rowIndex);
        });
      }),
      PROPERTY_PARAMETERS,
    );
  });
});
