import { useCallback } from 'react';

import type { TextSpan } from '@lineproof/shared/highlight/types';
import type { SlicedTask } from '@lineproof/shared/scheduling/slicedTask';
import type { DiffLineType, LineLocation } from '@lineproof/shared/types/diff';

import { useSlicedTask } from '../useSlicedTask';
import type { DiffAnalysis } from './useDiffAnalysis';

export interface LineVersion extends LineLocation {
  text: string;
  type: DiffLineType;
  spans: TextSpan[];
}

export interface LineVersions {
  /** The source version first. An unpaired changed line has one version. */
  versions: LineVersion[];
  note: 'compositionOnly' | 'ignoredDifference' | null;
}

export function useLineVersions(analysis: DiffAnalysis, lineIndex: number): LineVersions | null {
  return useSlicedTask(
    useCallback(() => findLineVersions(analysis, lineIndex), [analysis, lineIndex]),
  ).result;
}

function* findLineVersions(
  { lines, highlighter, annotations }: DiffAnalysis,
  lineIndex: number,
): SlicedTask<LineVersions> {
  const ignoredSourceText = annotations?.ignoredSourceTextsByLineIndex.get(lineIndex);
  const { partnerIndex, differsOnlyInComposition } = yield* highlighter.computeHighlight(lineIndex);
  const lineIndexes = [lineIndex, partnerIndex].filter((index) => index !== null);

  const versions: LineVersion[] = [];
  for (const index of lineIndexes.sort((left, right) => left - right)) {
    const { type, text, sourceLineNo, revisedLineNo } = lines[index];
    const { spans } = yield* highlighter.computeHighlight(index);
    if (sourceLineNo !== null) {
      const sourceText = ignoredSourceText ?? text;
      versions.push({ side: 'source', lineNo: sourceLineNo, text: sourceText, type, spans });
    }
    if (revisedLineNo !== null) {
      versions.push({ side: 'revised', lineNo: revisedLineNo, text, type, spans });
    }
  }

  if (differsOnlyInComposition) return { versions, note: 'compositionOnly' };
  return { versions, note: ignoredSourceText === undefined ? null : 'ignoredDifference' };
}
