import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineRange } from '@lineproof/shared/highlight/types';
import type { Side } from '@lineproof/shared/types/diff';

import type { DiffViewer } from '../../hooks/diff/useDiffViewer';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DiffLineCell } from './DiffLineCell';

interface DiffRowViewProps {
  viewer: DiffViewer;
  rowIndex: number;
  digitCounts: Record<Side, number>;
  showsLabels: boolean;
}

export function DiffRowView({
  viewer,
  rowIndex,
  digitCounts,
  showsLabels,
}: DiffRowViewProps): ReactNode {
  const styles = useStyles();
  const { analysis, rowWindow, find, changes, rowActions } = viewer;
  const row = rowWindow.rows.getRow(rowIndex);
  if (row.kind === 'omitted') return <OmittedRow range={row} onExpand={rowActions.expandRange} />;

  function renderCell(lineIndex: number | null, side: Side | null): ReactNode {
    if (lineIndex === null) return <View style={styles.absentLine} />;
    const move = analysis.annotations?.movesByLineIndex.get(lineIndex);
    const moveTargetIndex = move?.isFirstLine ? move.targetLineIndex : undefined;
    const moveTarget = moveTargetIndex === undefined ? null : analysis.lines[moveTargetIndex];
    const currentMatch = find.matches?.[find.currentIndex];
    return (
      <DiffLineCell
        line={analysis.lines[lineIndex]}
        lineIndex={lineIndex}
        side={side}
        digitCounts={digitCounts}
        highlight={viewer.highlights.get(lineIndex)}
        ignoredSourceText={analysis.annotations?.ignoredSourceTextsByLineIndex.get(lineIndex)}
        moveTargetIndex={moveTargetIndex}
        moveTargetLineNo={moveTarget?.revisedLineNo ?? moveTarget?.sourceLineNo ?? undefined}
        matches={find.matchesByLineIndex.get(lineIndex)}
        currentMatch={currentMatch?.lineIndex === lineIndex ? currentMatch : undefined}
        showsLabels={showsLabels}
        actions={rowActions}
      />
    );
  }

  const firstLineIndex = rowWindow.rows.getLineIndex(rowIndex);
  const block = changes.currentBlock;
  const isCurrent = block && firstLineIndex >= block.startIndex && firstLineIndex < block.endIndex;
  return (
    <View testID={isCurrent ? 'current-change-row' : 'diff-row'} style={styles.row}>
      {row.kind === 'line' ? (
        <View style={styles.column}>{renderCell(row.lineIndex, null)}</View>
      ) : (
        <>
          <View style={styles.column}>{renderCell(row.sourceLineIndex, 'source')}</View>
          <View style={styles.divider} />
          <View style={styles.column}>{renderCell(row.revisedLineIndex, 'revised')}</View>
        </>
      )}
      {isCurrent && <View style={styles.currentMarker} />}
    </View>
  );
}

interface OmittedRowProps {
  range: LineRange;
  onExpand(range: LineRange): void;
}

function OmittedRow({ range, onExpand }: OmittedRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('diff.showUnchanged', { count: range.endIndex - range.startIndex });
  return (
    <Touchable aria-label={label} onPress={() => onExpand(range)} style={styles.omitted}>
      <Icon name="chevron-expand-outline" size={16} color="accent" />
      <AppText variant="small" color="accent" style={styles.column}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
  divider: { width: 1, backgroundColor: colors.border },
  absentLine: { flexGrow: 1, backgroundColor: colors.surface },
  currentMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  omitted: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accentTint,
  },
}));
