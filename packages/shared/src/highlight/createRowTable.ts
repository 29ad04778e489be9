import type { DiffRow, DiffRowModel } from './types';

/** Appends rows in display order. Each line is passed to exactly one call. */
export interface RowTable {
  addLines(startIndex: number, endIndex: number): void;
  /** Aligns the two ranges by index. The shorter side ends in empty cells. */
  addPairs(sourceStart: number, sourceEnd: number, revisedStart: number, revisedEnd: number): void;
  omitLines(startIndex: number, endIndex: number): void;
  skipLines(startIndex: number, endIndex: number): void;
  createModel(): DiffRowModel;
}

const NO_LINE = -1;

/** Stores rows in typed arrays, so that 100,000 rows allocate no object. */
export function createRowTable(lineCount: number, hasPairRows: boolean): RowTable {
  // The source and revised line of a row, or the start and end index of an omitted row.
  const firstIndexes = new Int32Array(lineCount);
  const secondIndexes = new Int32Array(lineCount);
  const isOmitted = new Uint8Array(lineCount);
  const rowIndexes = new Int32Array(lineCount);
  let rowCount = 0;

  function addLines(startIndex: number, endIndex: number): void {
    let rowIndex = rowCount;
    for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
      firstIndexes[rowIndex] = lineIndex;
      secondIndexes[rowIndex] = lineIndex;
      rowIndexes[lineIndex] = rowIndex++;
    }
    rowCount = rowIndex;
  }

  function addPairs(
    sourceStart: number,
    sourceEnd: number,
    revisedStart: number,
    revisedEnd: number,
  ): void {
    let sourceIndex = sourceStart;
    let revisedIndex = revisedStart;
    for (; sourceIndex < sourceEnd || revisedIndex < revisedEnd; rowCount++) {
      firstIndexes[rowCount] = sourceIndex < sourceEnd ? sourceIndex : NO_LINE;
      secondIndexes[rowCount] = revisedIndex < revisedEnd ? revisedIndex : NO_LINE;
      if (sourceIndex < sourceEnd) rowIndexes[sourceIndex++] = rowCount;
      if (revisedIndex < revisedEnd) rowIndexes[revisedIndex++] = rowCount;
    }
  }

  function skipLines(startIndex: number, endIndex: number): void {
    rowIndexes.fill(rowCount, startIndex, endIndex);
  }

  function omitLines(startIndex: number, endIndex: number): void {
    rowIndexes.fill(rowCount, startIndex, endIndex);
    firstIndexes[rowCount] = startIndex;
    secondIndexes[rowCount] = endIndex;
    isOmitted[rowCount++] = 1;
  }

  function getRow(rowIndex: number): DiffRow {
    const firstIndex = firstIndexes[rowIndex];
    const secondIndex = secondIndexes[rowIndex];
    if (isOmitted[rowIndex]) {
      return { kind: 'omitted', startIndex: firstIndex, endIndex: secondIndex };
    }
    if (!hasPairRows) return { kind: 'line', lineIndex: firstIndex };
    return {
      kind: 'pair',
      sourceLineIndex: firstIndex === NO_LINE ? null : firstIndex,
      revisedLineIndex: secondIndex === NO_LINE ? null : secondIndex,
    };
  }

  function getRowIndex(lineIndex: number): number {
    const rowIndex = lineIndex < lineCount ? rowIndexes[lineIndex] : rowCount;
    return Math.max(0, Math.min(rowIndex, rowCount - 1));
  }

  function getLineIndex(rowIndex: number): number {
    return firstIndexes[rowIndex] === NO_LINE ? secondIndexes[rowIndex] : firstIndexes[rowIndex];
  }

  function createModel(): DiffRowModel {
    return { rowCount, getRow, getRowIndex, getLineIndex };
  }

  return { addLines, addPairs, omitLines, skipLines, createModel };
}
