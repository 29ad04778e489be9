import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { OverviewMark } from '@lineproof/shared/highlight/types';
import { listRowIndexes } from '@lineproof/shared/viewport/createRowGeometry';
import { MAX_MOUNTED_ROW_COUNT } from '@lineproof/shared/viewport/planRowWindow';
import { HEADER_INDEX, type RowSource } from '@lineproof/shared/viewport/types';

import type { RowWindowHandle } from '../../hooks/diff/useRowWindow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { OVERVIEW_STRIP_WIDTH, OverviewStrip } from './OverviewStrip';

const KEEP_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };
const NO_MARKS: readonly OverviewMark[] = [];

interface WindowedListProps {
  rowWindow: RowWindowHandle<RowSource>;
  /** The first row, when the rows have a header. */
  header: ReactNode;
  /** Covers the top of the list once the header has scrolled away. */
  stickyBar: ReactNode;
  overviewMarks?: readonly OverviewMark[];
  bottomPadding?: number;
  renderRow(rowIndex: number): ReactNode;
}

/** A FlatList over the bounded window of rows that `createRowWindow` selects. */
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
  const listRef = useRef<FlatList<number>>(null);
  const rowIndexes = useMemo(() => listRowIndexes(window), [window]);
  const isHeaderVisible = visibleRange.startIndex === HEADER_INDEX;
  const hasStickyBar = rows.hasHeader && !isHeaderVisible;

  useEffect(
    () =>
      controller.attachList((offset) =>
        listRef.current?.scrollToOffset({ offset, animated: false }),
      ),
    [controller],
  );

  /** A list that is being replaced can still deliver events. */
  function isMounted(): boolean {
    return controller.getState().mountKey === mountKey;
  }

  function renderItem({ item: rowIndex }: { item: number }): ReactElement {
    return (
      <View
        style={rowIndex !== HEADER_INDEX && styles.row}
        onLayout={({ nativeEvent }) => {
          if (isMounted()) controller.handleRowLayout(rowIndex, nativeEvent.layout.height);
        }}
      >
        {rowIndex === HEADER_INDEX ? header : renderRow(rowIndex)}
      </View>
    );
  }

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => controller.handleViewportLayout(nativeEvent.layout.height)}
    >
      <FlatList
        key={mountKey}
        ref={listRef}
        testID="line-list"
        data={rowIndexes}
        keyExtractor={String}
        renderItem={renderItem}
        // The window is the virtualisation: every row in it is mounted, so that it is measured.
        initialNumToRender={MAX_MOUNTED_ROW_COUNT}
        removeClippedSubviews={false}
        maintainVisibleContentPosition={KEEP_FIRST_VISIBLE_ROW}
        onContentSizeChange={(_width, height) => {
          if (isMounted()) controller.handleContentLayout(height);
        }}
        onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
          if (isMounted()) controller.handleScroll(contentOffset.y, contentSize.height);
        }}
        scrollEventThrottle={16}
        // The system indicator and the status-bar tap would act on the window, not on the list.
        showsVerticalScrollIndicator={false}
        scrollsToTop={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomPadding }}
      />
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
        {!isHeaderVisible && (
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
  row: { borderRightWidth: OVERVIEW_STRIP_WIDTH, borderRightColor: colors.track },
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
