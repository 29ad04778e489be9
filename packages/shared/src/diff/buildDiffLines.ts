import type { Region } from './types';
import { processInChunks } from '../scheduling/processInChunks';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { DiffLine } from '../types/diff';

const CHUNK_ROW_COUNT = 4096;

/** The next source line, revised line and block to be written. */
interface Cursor {
  sourceIndex: number;
  revisedIndex: number;
  blockIndex: number;
}

/** Writes one row per line, with the deletions of each block before its insertions. */
export function* buildDiffLines(
  sourceLines: readonly string[],
  revisedLines: readonly string[],
  blocks: readonly Region[],
): SlicedTask<DiffLine[]> {
  const deletedCount = blocks.reduce((sum, block) => sum + block.sourceEnd - block.sourceStart, 0);
  const rows = new Array<DiffLine>(revisedLines.length + deletedCount);
  const cursor: Cursor = { sourceIndex: 0, revisedIndex: 0, blockIndex: 0 };
  yield* processInChunks(rows.length, CHUNK_ROW_COUNT, (startIndex, endIndex) => {
    writeRows(rows, startIndex, endIndex, sourceLines, revisedLines, blocks, cursor);
  });
  return rows;
}

function writeRows(
  rows: DiffLine[],
  startIndex: number,
  endIndex: number,
  sourceLines: readonly string[],
  revisedLines: readonly string[],
  blocks: readonly Region[],
  cursor: Cursor,
): void {
  let { sourceIndex, revisedIndex, blockIndex } = cursor;
  let rowIndex = startIndex;
  while (rowIndex < endIndex) {
    const block: Region | undefined = blocks[blockIndex];
    const equalEnd = block === undefined ? sourceLines.length : block.sourceStart;
    while (sourceIndex < equalEnd && rowIndex < endIndex) {
      const text = revisedLines[revisedIndex];
      rows[rowIndex++] = {
        type: 'equal',
        sourceLineNo: ++sourceIndex,
        revisedLineNo: ++revisedIndex,
        text,
      };
    }
    if (block === undefined) break;

    const { sourceEnd, revisedEnd } = block;
    while (sourceIndex < sourceEnd && rowIndex < endIndex) {
      const text = sourceLines[sourceIndex];
      rows[rowIndex++] = { type: 'delete', sourceLineNo: ++sourceIndex, revisedLineNo: null, text };
    }
    while (revisedIndex < revisedEnd && rowIndex < endIndex) {
      const text = revisedLines[revisedIndex];
      rows[rowIndex++] = {
        type: 'insert',
        sourceLineNo: null,
        revisedLineNo: ++revisedIndex,
        text,
      };
    }
    if (sourceIndex === sourceEnd && revisedIndex === revisedEnd) blockIndex++;
  }
  cursor.sourceIndex = sourceIndex;
  cursor.revisedIndex = revisedIndex;
  cursor.blockIndex = blockIndex;
}
