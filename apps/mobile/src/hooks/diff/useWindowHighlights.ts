import { useCallback } from 'react';

import type { DiffRow, LineHighlight } from '@lineproof/shared/highlight/types';
import type { SlicedTask } from '@lineproof/shared/scheduling/slicedTask';

import { useSlicedTask } from '../useSlicedTask';
import type { DiffAnalysis } from './useDiffAnalysis';
import type { DiffRows } from './useDiffRows';
import type { RowWindowHandle } from './useRowWindow';

export type HighlightsByLineIndex = ReadonlyMap<number, LineHighlight>;

const NO_HIGHLIGHTS: HighlightsByLineIndex = new Map();

/** Computes the word highlights of the mounted rows only. */
export function useWindowHighlights(
  { lines, highlighter }: DiffAnalysis,
  { rows, window }: RowWindowHandle<DiffRows>,
): HighlightsByLineIndex {
  const computeHighlights = useCallback(
    function* (): SlicedTask<HighlightsByLineIndex> {
      const highlights = new Map<number, LineHighlight>();
      for (let rowIndex = Math.max(0, window.startIndex); rowIndex < window.endIndex; rowIndex++) {
        for (const lineIndex of listLineIndexes(rows.getRow(rowIndex))) {
          if (lines[lineIndex].type === 'equal') continue;
          highlights.set(lineIndex, yield* highlighter.computeHighlight(lineIndex));
        }
      }
      return highlights;
    },
    [lines, highlighter, rows, window],
  );
  return useSlicedTask(computeHighlights).result ?? NO_HIGHLIGHTS;
}

function listLineIndexes(row: DiffRow): number[] {
  if (row.kind === 'omitted') return [];
  if (row.kind === 'line') return [row.lineIndex];
  return [row.sourceLineIndex, row.revisedLineIndex].filter((lineIndex) => lineIndex !== null);
}
