import { useCallback, useMemo } from 'react';

import { buildDiffRows } from '@lineproof/shared/highlight/buildDiffRows';
import type { DiffFilter, DiffRowModel, LineRange } from '@lineproof/shared/highlight/types';
import type { RowSource } from '@lineproof/shared/viewport/types';

import { useSettings } from '../../providers/SettingsProvider';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useScreenSize } from '../useScreenSize';
import { useSlicedTask } from '../useSlicedTask';
import type { DiffAnalysis } from './useDiffAnalysis';
import { useLineHeightEstimator } from './useLineHeightEstimator';

export interface DiffRows extends DiffRowModel, RowSource {
  isSideBySide: boolean;
}

export function useDiffRows(
  { lines, blocks, highlighter }: DiffAnalysis,
  filter: DiffFilter,
  expandedRanges: readonly LineRange[],
  hasHeader: boolean,
): DiffRows {
  const { diffLayout } = useSettings().settings;
  const { isWide } = useScreenSize();
  const estimateLineHeight = useLineHeightEstimator();
  const prefersSideBySide = diffLayout === 'automatic' ? isWide : diffLayout === 'sideBySide';
  const isSideBySide = prefersSideBySide && (filter === 'all' || filter === 'changes');

  const pairAllLines = useCallback(() => highlighter.pairAllLines(), [highlighter]);
  const partnerIndexes = useSlicedTask(prefersSideBySide ? pairAllLines : null).result;

  return useMemo(() => {
    const options = { filter, isSideBySide, partnerIndexes, expandedRanges };
    const model = buildDiffRows(lines, blocks, options);
    return {
      ...model,
      isSideBySide,
      hasHeader,
      estimateRowHeight(rowIndex) {
        if (model.getRow(rowIndex).kind === 'omitted') return MIN_TARGET_SIZE;
        return estimateLineHeight(lines[model.getLineIndex(rowIndex)].text);
      },
    };
  }, [
    lines,
    blocks,
    filter,
    isSideBySide,
    partnerIndexes,
    expandedRanges,
    hasHeader,
    estimateLineHeight,
  ]);
}
