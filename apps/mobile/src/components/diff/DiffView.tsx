import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { buildOverviewMarks } from '@lineproof/shared/highlight/buildOverviewMarks';
import type { DiffRowModel } from '@lineproof/shared/highlight/types';
import { SIDES } from '@lineproof/shared/types/diff';

import type { DiffViewer } from '../../hooks/diff/useDiffViewer';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { FilterChips } from './FilterChips';
import { OVERVIEW_STRIP_WIDTH } from './OverviewStrip';
import { useDiffRowRenderer } from './useDiffRowRenderer';
import { WindowedList } from './WindowedList';

const MAX_OVERVIEW_MARK_COUNT = 120;

interface DiffViewProps {
  viewer: DiffViewer;
  /** The screen's cards. The filters follow them, or stand beside them when `isHeaderInline`. */
  header: ReactNode;
  isHeaderInline?: boolean;
  bottomPadding?: number;
}

/** The filters and the list of diff lines, for Results and Snapshot detail. */
export function DiffView({
  viewer,
  header,
  isHeaderInline = false,
  bottomPadding,
}: DiffViewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { lines, blocks } = viewer.analysis;
  const { rows } = viewer.rowWindow;
  const renderRow = useDiffRowRenderer(viewer);
  // The rows appear first, and their marks in a later render.
  const markedRows = useDeferredValue<DiffRowModel | null>(rows, null);
  const overviewMarks = useMemo(
    () =>
      markedRows ? buildOverviewMarks(lines, blocks, markedRows, MAX_OVERVIEW_MARK_COUNT) : [],
    [lines, blocks, markedRows],
  );

  function renderFilters(horizontalPadding: number): ReactNode {
    return (
      <FilterChips
        selectedFilter={viewer.filter}
        horizontalPadding={horizontalPadding}
        onSelect={viewer.selectFilter}
      />
    );
  }

  const fullHeader = (
    <>
      <View style={[styles.header, isHeaderInline && styles.inlineHeader]}>
        <View style={isHeaderInline && styles.fill}>{header}</View>
        {renderFilters(space.lg)}
      </View>
      {rows.isSideBySide && rows.rowCount > 0 && (
        <View style={styles.columnTitles}>
          {SIDES.map((side) => (
            <AppText
              key={side}
              variant="captionStrong"
              color="mutedText"
              style={styles.columnTitle}
            >
              {t(`sides.${side}`)}
            </AppText>
          ))}
        </View>
      )}
    </>
  );

  if (rows.rowCount === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {fullHeader}
        <View style={styles.emptyMessage}>
          <EmptyDiffMessage viewer={viewer} />
        </View>
      </ScrollView>
    );
  }

  return (
    <>
      {!rows.hasHeader && fullHeader}
      <WindowedList
        rowWindow={viewer.rowWindow}
        header={fullHeader}
        stickyBar={renderFilters(space.xs)}
        overviewMarks={overviewMarks}
        bottomPadding={bottomPadding}
        renderRow={renderRow}
      />
    </>
  );
}

function EmptyDiffMessage({ viewer }: { viewer: DiffViewer }): ReactNode {
  const { t } = useTranslation();
  if (viewer.analysis.lines.length === 0) {
    return (
      <StatusMessage
        icon="document-outline"
        title={t('diff.bothEmpty.title')}
        hint={t('diff.bothEmpty.hint')}
      />
    );
  }
  if (viewer.filter === 'all') return null;
  return (
    <StatusMessage icon="funnel-outline" title={t(`diff.emptyFilter.${viewer.filter}`)}>
      <Button
        variant="secondary"
        label={t('diff.showAll')}
        onPress={() => viewer.selectFilter('all')}
      />
    </StatusMessage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: { gap: 6, paddingBottom: 6, borderBottomWidth: 1, borderBottomColor: colors.border },
  inlineHeader: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingBottom: space.md },
  columnTitles: { flexDirection: 'row', paddingRight: OVERVIEW_STRIP_WIDTH },
  columnTitle: { flex: 1, paddingHorizontal: space.md, paddingVertical: 6 },
  emptyContent: { flexGrow: 1 },
  emptyMessage: { flexGrow: 1, justifyContent: 'center' },
}));
