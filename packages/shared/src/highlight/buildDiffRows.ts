import { createRowTable, type RowTable } from './createRowTable';
import type { ChangeBlock, DiffFilter, DiffRowModel, LineRange } from './types';
import type { DiffLine } from '../types/diff';

export interface DiffRowOptions {
  filter: DiffFilter;
  isSideBySide: boolean;
  /** The result of `pairAllLines`. With null, the sides of a block are aligned by index. */
  partnerIndexes: Int32Array | null;
  /** The equal lines that the `changes` filter shows. The ranges can overlap. */
  expandedRanges: readonly LineRange[];
}

export function buildDiffRows(
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
  options: DiffRowOptions,
): DiffRowModel {
  const { filter, partnerIndexes } = options;
  const hasPairRows = options.isSideBySide && (filter === 'all' || filter === 'changes');
  const table = createRowTable(lines.length, hasPairRows);
  const isExpanded = new Uint8Array(lines.length);
  for (const range of options.expandedRanges) {
    isExpanded.fill(1, Math.max(0, range.startIndex), Math.max(0, range.endIndex));
  }

  function addEqualRun(startIndex: number, endIndex: number): void {
    if (filter === 'changes') addCollapsibleRun(table, isExpanded, startIndex, endIndex);
    else if (filter === 'all' || filter === 'equal') table.addLines(startIndex, endIndex);
    else table.skipLines(startIndex, endIndex);
  }

  function addChangedRun(type: DiffLine['type'], startIndex: number, endIndex: number): void {
    const isShown = filter === 'all' || filter === 'changes' || filter === type;
    if (isShown) table.addLines(startIndex, endIndex);
    else table.skipLines(startIndex, endIndex);
  }

  let equalStartIndex = 0;
  for (const block of blocks) {
    addEqualRun(equalStartIndex, block.startIndex);
    if (hasPairRows) {
      addAlignedBlock(table, block, partnerIndexes);
    } else {
      addChangedRun('delete', block.startIndex, block.insertStartIndex);
      addChangedRun('insert', block.insertStartIndex, block.endIndex);
    }
    equalStartIndex = block.endIndex;
  }
  addEqualRun(equalStartIndex, lines.length);
  return table.createModel();
}

function addCollapsibleRun(
  table: RowTable,
  isExpanded: Uint8Array,
  startIndex: number,
  endIndex: number,
): void {
  let partStartIndex = startIndex;
  while (partStartIndex < endIndex) {
    const flag = isExpanded[partStartIndex];
    let partEndIndex = partStartIndex + 1;
    while (partEndIndex < endIndex && isExpanded[partEndIndex] === flag) partEndIndex++;
    if (flag === 1) table.addLines(partStartIndex, partEndIndex);
    else table.omitLines(partStartIndex, partEndIndex);
    partStartIndex = partEndIndex;
  }
}

/** Partners in one block share a row. The unpaired lines between two pairs share rows by index. */
function addAlignedBlock(
  table: RowTable,
  block: ChangeBlock,
  partnerIndexes: Int32Array | null,
): void {
  let sourceStart = block.startIndex;
  let revisedStart = block.insertStartIndex;
  for (let index = sourceStart; partnerIndexes && index < block.insertStartIndex; index++) {
    const partnerIndex = partnerIndexes[index];
    const isAligned = index - sourceStart === partnerIndex - revisedStart;
    const isInBlock = partnerIndex >= block.insertStartIndex && partnerIndex < block.endIndex;
    if (!isInBlock || isAligned) continue;
    table.addPairs(sourceStart, index, revisedStart, partnerIndex);
    sourceStart = index;
    revisedStart = partnerIndex;
  }
  table.addPairs(sourceStart, block.insertStartIndex, revisedStart, block.endIndex);
}
