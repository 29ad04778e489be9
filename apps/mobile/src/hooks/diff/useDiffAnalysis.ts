import { useCallback, useMemo } from 'react';

import { annotateDiff } from '@lineproof/shared/highlight/annotateDiff';
import { createHighlighter } from '@lineproof/shared/highlight/createHighlighter';
import { findChangeBlocks } from '@lineproof/shared/highlight/findChangeBlocks';
import type { ChangeBlock, DiffAnnotations, Highlighter } from '@lineproof/shared/highlight/types';
import type { ComparisonInput, DiffLine } from '@lineproof/shared/types/diff';

import { useSlicedTask } from '../useSlicedTask';

export interface DiffAnalysis {
  lines: DiffLine[];
  blocks: ChangeBlock[];
  highlighter: Highlighter;
  /** Null until the pass over the whole diff has finished. */
  annotations: DiffAnnotations | null;
}

export function useDiffAnalysis(input: ComparisonInput, lines: DiffLine[]): DiffAnalysis {
  const blocks = useMemo(() => findChangeBlocks(lines), [lines]);
  const highlighter = useMemo(
    () => createHighlighter(lines, blocks, input),
    [lines, blocks, input],
  );
  const annotations = useSlicedTask(
    useCallback(() => annotateDiff(input, lines, blocks), [input, lines, blocks]),
  ).result;
  return useMemo(
    () => ({ lines, blocks, highlighter, annotations }),
    [lines, blocks, highlighter, annotations],
  );
}
