import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OverviewMark } from '@lineproof/shared/highlight/types';
import { HEADER_INDEX, type RowSource } from '@lineproof/shared/viewport/types';

import type { RowWindowHandle } from '../../hooks/diff/useRowWindow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { OverviewStrip } from './OverviewStrip';
import { HeaderContext, RenderRowContext, RowList } from './RowList';

const NO_MARKS: readonly OverviewMark[] = [];

interface WindowedListProps {
  rowWindow: RowWindowHandle<RowSource>;
  /** The first row, when the rows have a header. */
  header: ReactNode;
  /** Covers the top of the list once the header has scrolled away. */
  stickyBar: ReactNode;
  overviewMarks?: readonly OverviewMark[];
  bottomPadding?: number;
  /** Memoise it: the screen renders at each scroll, and a new function re-renders every row. */
  renderRow(rowIndex: number): ReactNode;
}

/** A list of any length, with its overview strip. It mounts the rows that `rowWindow` selects. */
export function WindowedList({
  rowWindow: { controller, rows, window, visibleRange, mountKey },
  header,
  stickyBar,
  overviewMarks = NO_MARKS,
  bottomPadding = space.lg,
  renderRow,
}: WindowedListProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isHeaderVisible = visibleRange.startIndex === HEADER_INDEX;
  const hasHiddenRows = visibleRange.endIndex - visibleRange.startIndex < rows.rowCount;
  const hasStickyBar = rows.hasHeader && !isHeaderVisible;

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => controller.handleViewportLayout(nativeEvent.layout.height)}
    >
      <HeaderContext value={header}>
        <RenderRowContext value={renderRow}>
          <RowList
            controller={controller}
            window={window}
            mountKey={mountKey}
            bottomPadding={bottomPadding}
          />
        </RenderRowContext>
      </HeaderContext>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {hasStickyBar && (
          <View style={styles.stickyBar}>
            <IconButton
              icon="arrow-up"
              color="accent"
              label={t('diff.scrollToTop')}
              onPress={() => controller.jumpTo({ lineIndex: HEADER_INDEX, inset: 0 })}
            />
            <View style={styles.fill}>{stickyBar}</View>
          </View>
        )}
        {!isHeaderVisible && hasHiddenRows && (
          <OverviewStrip
            marks={overviewMarks}
            rowCount={rows.rowCount}
            visibleRange={visibleRange}
            onSelectRow={(rowIndex) =>
              controller.jumpTo({ lineIndex: rows.getLineIndex(rowIndex), inset: 0 })
            }
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  overlay: { pointerEvents: 'box-none' },
  stickyBar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
