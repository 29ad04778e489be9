import type { ChangedItems } from './types';
import type { DiffLine } from '../types/diff';

export function buildDiffLines(
  sourceLines: readonly string[],
  revisedLines: readonly string[],
  { sourceChanged, revisedChanged }: ChangedItems,
): DiffLine[] {
  const lines: DiffLine[] = [];
  let x = 0;
  let y = 0;
  while (x < sourceLines.length || y < revisedLines.length) {
    if (sourceChanged[x] === 1) {
      lines.push({
        type: 'delete',
        sourceLineNo: x + 1,
        revisedLineNo: null,
        text: sourceLines[x++],
      });
    } else if (revisedChanged[y] === 1) {
      lines.push({
        type: 'insert',
        sourceLineNo: null,
        revisedLineNo: y + 1,
        text: revisedLines[y++],
      });
    } else {
      lines.push({
        type: 'equal',
        sourceLineNo: ++x,
        revisedLineNo: y + 1,
        text: revisedLines[y++],
      });
    }
  }
  return lines;
}
