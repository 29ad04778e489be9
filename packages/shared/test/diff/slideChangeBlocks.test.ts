import { describe, expect, it } from 'vitest';

import { formatRows } from './support';
import { buildDiffLines } from '../../src/diff/buildDiffLines';
import { groupChangedItems } from '../../src/diff/groupChangedItems';
import { slideChangeBlocks } from '../../src/diff/slideChangeBlocks';
import { runToCompletion } from '../../src/scheduling/slicedTask';

/** Takes and returns a script as rows that start with a marker. */
function slideRows(rows) {
  const sourceRows = rows.filter((row) => row[0] !== '+');
  const revisedRows = rows.filter((row) => row[0] !== '-');
  const source = sourceRows.map((row) => row.slice(1));
  const revised = revisedRows.map((row) => row.slice(1));
  const blocks = groupChangedItems({
    sourceChanged: Uint8Array.from(sourceRows, (row) => row[0] === '-'),
    revisedChanged: Uint8Array.from(revisedRows, (row) => row[0] === '+'),
  });
  const slidBlocks = runToCompletion(slideChangeBlocks(blocks, { source, revised }));
  return formatRows(runToCompletion(buildDiffLines(source, revised, slidBlocks)));
}

describe('slideChangeBlocks', () => {
  it('slides a block up to join the previous block', () => {
    expect(slideRows(['-x', ' a', '+b', '+a'])).toEqual(['-x', '+a', '+b', ' a']);
  });

  it('slides a block down to join the next block', () => {
    expect(slideRows(['-a', '-b', ' a', '+x'])).toEqual([' a', '-b', '-a', '+x']);
  });

  it('joins two blocks that can meet only between them', () => {
    expect(slideRows(['-a', ' a', ' b', '+b'])).toEqual([' a', '-a', '+b', ' b']);
  });

  it('slides a joined block again', () => {
    expect(slideRows(['-x', ' a', '+b', ' a', '+a'])).toEqual(['-x', '+a', '+b', ' a', ' a']);
  });

  it('prefers joining to ending on a blank line', () => {
    expect(slideRows(['+a', '+', ' a', '-x'])).toEqual([' a', '-x', '+', '+a']);
  });

  it('slides an insertion up to end on a blank line', () => {
    expect(slideRows([' Clause', '+B', '+', '+Clause', ' C'])).toEqual([
      '+Clause',
      '+B',
      '+',
      ' Clause',
      ' C',
    ]);
  });

  it('slides a deletion down to end on a blank line', () => {
    expect(slideRows([' A', '-', '-B', ' ', ' C'])).toEqual([' A', ' ', '-B', '-', ' C']);
  });

  it('treats a line of spaces and tabs as blank', () => {
    expect(slideRows([' a', '+ \t', '+a'])).toEqual(['+a', '+ \t', ' a']);
  });

  it('selects the last position when no other rule applies', () => {
    expect(slideRows(['+a', ' a', ' a'])).toEqual([' a', ' a', '+a']);
  });

  it('keeps a block that both deletes and inserts', () => {
    const rows = [' a', '-x', '+', '+a'];
    expect(slideRows(rows)).toEqual(rows);
  });
});
