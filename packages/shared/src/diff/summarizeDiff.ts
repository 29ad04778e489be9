import type { Summary } from '../types/diff';

/** Rounded to one decimal. Two empty texts are 100% similar. */
export function calculateSimilarityPct(
  equal: number,
  sourceLines: number,
  revisedLines: number,
): number {
  const totalLineCount = sourceLines + revisedLines;
  return totalLineCount === 0 ? 100 : Math.round((2000 * equal) / totalLineCount) / 10;
}

/** An equal row uses one line of each side, and every other row uses one line. */
export function summarizeDiff(
  sourceLines: number,
  revisedLines: number,
  rowCount: number,
  elapsedMs: number,
): Summary {
  const equal = sourceLines + revisedLines - rowCount;
  return {
    sourceLines,
    revisedLines,
    inserted: revisedLines - equal,
    deleted: sourceLines - equal,
    equal,
    similarityPct: calculateSimilarityPct(equal, sourceLines, revisedLines),
    elapsedMs: Math.round(elapsedMs),
  };
}
