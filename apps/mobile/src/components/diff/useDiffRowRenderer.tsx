import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiffLine, Side } from '@lineproof/shared/types/diff';

import type { DiffViewer } from '../../hooks/diff/useDiffViewer';
import { useSettings } from '../../providers/SettingsProvider';
import { DiffRowView, type DiffRowContent } from './DiffRowView';

/** Returns a `renderRow` whose identity changes only when the content of a row can change. */
export function useDiffRowRenderer(viewer: DiffViewer): (rowIndex: number) => ReactNode {
  const { t } = useTranslation();
  const showsLabels = useSettings().settings.showsCharacterLabels;
  const { analysis, highlights, rowActions } = viewer;
  const { rows } = viewer.rowWindow;
  const { currentBlock } = viewer.changes;
  const { matchesByLineIndex, currentMatch } = viewer.find;
  const digitCounts = useMemo(() => countLineNumberDigits(analysis.lines), [analysis.lines]);

  return useMemo(() => {
    const content: DiffRowContent = {
      analysis,
      highlights,
      rowActions,
      rows,
      currentBlock,
      matchesByLineIndex,
      currentMatch,
      digitCounts,
      showsLabels,
      t,
    };
    return function renderRow(rowIndex) {
      return <DiffRowView content={content} rowIndex={rowIndex} />;
    };
  }, [
    analysis,
    highlights,
    rowActions,
    rows,
    currentBlock,
    matchesByLineIndex,
    currentMatch,
    digitCounts,
    showsLabels,
    t,
  ]);
}

function countLineNumberDigits(lines: DiffLine[]): Record<Side, number> {
  const lastSourceLine = lines.findLast((line) => line.sourceLineNo !== null);
  const lastRevisedLine = lines.findLast((line) => line.revisedLineNo !== null);
  return {
    source: String(lastSourceLine?.sourceLineNo ?? 0).length,
    revised: String(lastRevisedLine?.revisedLineNo ?? 0).length,
  };
}
