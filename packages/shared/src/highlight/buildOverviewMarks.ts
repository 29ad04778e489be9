import type { ChangeBlock, DiffRowModel, OverviewMark } from './types';
import type { DiffLine } from '../types/diff';

/**
 * Returns the marks of the changed lines that `rowModel` shows, in block order. The strip is
 * divided into `maxMarkCount / 2` buckets, and marks of one type that start in one bucket merge.
 */
export function buildOverviewMarks(
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
  rowModel: DiffRowModel,
  maxMarkCount: number,
): OverviewMark[] {
  const { rowCount } = rowModel;
  const bucketCount = Math.max(1, Math.floor(maxMarkCount / 2));
  const marks: OverviewMark[] = [];

  function createMarkAppender(type: OverviewMark['type']): (start: number, end: number) => void {
    let mark: OverviewMark | undefined;
    let markBucketIndex = -1;
    const isShown = showsLineType(lines, rowModel, type);
    return (startIndex, endIndex) => {
      if (!isShown || startIndex === endIndex) return;
      const startFraction = rowModel.getRowIndex(startIndex) / rowCount;
      const endFraction = (rowModel.getRowIndex(endIndex - 1) + 1) / rowCount;
      const bucketIndex = Math.floor(startFraction * bucketCount);
      if (mark && bucketIndex === markBucketIndex) {
        mark.endFraction = endFraction;
      } else {
        mark = { type, startFraction, endFraction };
        markBucketIndex = bucketIndex;
        marks.push(mark);
      }
    };
  }

  const appendDeletion = createMarkAppender('delete');
  const appendInsertion = createMarkAppender('insert');
  for (const block of blocks) {
    appendDeletion(block.startIndex, block.insertStartIndex);
    appendInsertion(block.insertStartIndex, block.endIndex);
  }
  return marks;
}

/** A filter shows either every line of a changed type or none, so the first line decides. */
function showsLineType(
  lines: readonly DiffLine[],
  rowModel: DiffRowModel,
  type: OverviewMark['type'],
): boolean {
  const lineIndex = lines.findIndex((line) => line.type === type);
  if (lineIndex === -1 || rowModel.rowCount === 0) return false;
  const row = rowModel.getRow(rowModel.getRowIndex(lineIndex));
  return row.kind === 'pair' || (row.kind === 'line' && row.lineIndex === lineIndex);
}
