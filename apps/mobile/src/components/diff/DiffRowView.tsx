import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChangeBlock, DiffRowModel, FindMatch } from '@lineproof/shared/highlight/types';
import type { Side } from '@lineproof/shared/types/diff';

import type { DiffViewer } from '../../hooks/diff/useDiffViewer';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { DiffLineCell } from './DiffLineCell';
import { OmittedRow } from './OmittedRow';

/** What the rows show. It excludes the scroll position, so scrolling does not re-render them. */
export interface DiffRowContent extends Pick<DiffViewer, 'analysis' | 'highlights' | 'rowActions'> {
  rows: DiffRowModel;
  currentBlock: ChangeBlock | null;
  matchesByLineIndex: ReadonlyMap<number, FindMatch[]>;
  currentMatch: FindMatch | undefined;
  digitCounts: Record<Side, number>;
  showsLabels: boolean;
  t: TFunction;
}

export function DiffRowView({
  content,
  rowIndex,
}: {
  content: DiffRowContent;
  rowIndex: number;
}): ReactNode {
  const styles = useStyles();
  const { analysis, rows, currentBlock: block, currentMatch, rowActions } = content;
  const row = rows.getRow(rowIndex);
  if (row.kind === 'omitted') {
    const { startIndex, endIndex } = row;
    return (
      <OmittedRow startIndex={startIndex} endIndex={endIndex} actions={rowActions} t={content.t} />
    );
  }

  const firstLineIndex = rows.getLineIndex(rowIndex);
  const isCurrent =
    block !== null && firstLineIndex >= block.startIndex && firstLineIndex < block.endIndex;

  function renderCell(lineIndex: number | null, side: Side | null): ReactNode {
    if (lineIndex === null) return <View style={styles.absentLine} />;
    const move = analysis.annotations?.movesByLineIndex.get(lineIndex);
    const moveTargetIndex = move?.isFirstLine ? move.targetLineIndex : undefined;
    const moveTarget = moveTargetIndex === undefined ? null : analysis.lines[moveTargetIndex];
    return (
      <DiffLineCell
        testID={isCurrent ? 'current-change-row' : 'diff-row'}
        line={analysis.lines[lineIndex]}
        lineIndex={lineIndex}
        side={side}
        digitCounts={content.digitCounts}
        highlight={content.highlights.get(lineIndex)}
        ignoredSourceText={analysis.annotations?.ignoredSourceTextsByLineIndex.get(lineIndex)}
        endsRewrappedBlock={analysis.annotations?.rewrappedLineIndexes.has(lineIndex) ?? false}
        moveTargetIndex={moveTargetIndex}
        moveTargetLineNo={moveTarget?.revisedLineNo ?? moveTarget?.sourceLineNo ?? undefined}
        matches={content.matchesByLineIndex.get(lineIndex)}
        currentMatch={currentMatch?.lineIndex === lineIndex ? currentMatch : undefined}
        showsLabels={content.showsLabels}
        t={content.t}
        actions={rowActions}
      />
    );
  }

  return (
    <>
      {row.kind === 'line' ? (
        renderCell(row.lineIndex, null)
      ) : (
        <>
          {renderCell(row.sourceLineIndex, 'source')}
          <View style={styles.divider} />
          {renderCell(row.revisedLineIndex, 'revised')}
        </>
      )}
      {isCurrent && <View style={styles.currentMarker} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { width: 1, backgroundColor: colors.border },
  absentLine: { flex: 1, backgroundColor: colors.surface },
  currentMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
}));
