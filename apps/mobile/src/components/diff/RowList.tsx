import {
  createContext,
  memo,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { FlatList, View } from 'react-native';

import { listRowIndexes } from '@lineproof/shared/viewport/createRowGeometry';
import type { RowWindow } from '@lineproof/shared/viewport/createRowWindow';
import { MAX_MOUNTED_ROW_COUNT } from '@lineproof/shared/viewport/planRowWindow';
import { HEADER_INDEX, type RowRange, type RowSource } from '@lineproof/shared/viewport/types';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { OVERVIEW_STRIP_WIDTH } from './OverviewStrip';

const KEEP_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };
/** Lets FlatList skip unchanged cells. The prop is missing from its TypeScript declarations. */
const MEMOIZE_CELLS = { strictMode: true };

// Contexts deliver the content, so that a change to it does not re-render the list and its cells.
export const HeaderContext = createContext<ReactNode>(null);
export const RenderRowContext = createContext<(rowIndex: number) => ReactNode>(() => null);

interface RowListProps {
  controller: RowWindow<RowSource>;
  window: RowRange;
  mountKey: number;
  bottomPadding: number;
}

/** The FlatList of the rows in `window`. It reports their layout and its offset to `controller`. */
export const RowList = memo(function RowList({
  controller,
  window,
  mountKey,
  bottomPadding,
}: RowListProps): ReactNode {
  const listRef = useRef<FlatList<number>>(null);
  const rowIndexes = useMemo(() => listRowIndexes(window), [window]);

  useEffect(
    () =>
      controller.attachList((offset) =>
        listRef.current?.scrollToOffset({ offset, animated: false }),
      ),
    [controller],
  );

  // A list that is being replaced can still deliver events.
  const isCurrentList = useCallback(
    () => controller.getState().mountKey === mountKey,
    [controller, mountKey],
  );

  const reportHeight = useCallback(
    (rowIndex: number, height: number) => {
      if (isCurrentList()) controller.handleRowLayout(rowIndex, height);
    },
    [controller, isCurrentList],
  );
  const renderItem = useCallback(
    ({ item }: { item: number }) => <MeasuredRow rowIndex={item} onHeight={reportHeight} />,
    [reportHeight],
  );

  return (
    <FlatList
      key={mountKey}
      ref={listRef}
      testID="line-list"
      data={rowIndexes}
      keyExtractor={String}
      renderItem={renderItem}
      {...MEMOIZE_CELLS}
      // The window is the virtualisation: every row in it is mounted, so that it is measured.
      initialNumToRender={MAX_MOUNTED_ROW_COUNT}
      removeClippedSubviews={false}
      maintainVisibleContentPosition={KEEP_FIRST_VISIBLE_ROW}
      onContentSizeChange={(_width, height) => {
        if (isCurrentList()) controller.handleContentLayout(height);
      }}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        if (isCurrentList()) controller.handleScroll(contentOffset.y, contentSize.height);
      }}
      scrollEventThrottle={16}
      // The system indicator and the status-bar tap would act on the window, not on the whole list.
      showsVerticalScrollIndicator={false}
      scrollsToTop={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
});

interface MeasuredRowProps {
  rowIndex: number;
  onHeight(rowIndex: number, height: number): void;
}

const MeasuredRow = memo(function MeasuredRow({ rowIndex, onHeight }: MeasuredRowProps): ReactNode {
  const styles = useStyles();
  const isHeader = rowIndex === HEADER_INDEX;
  return (
    <View
      style={!isHeader && styles.row}
      onLayout={({ nativeEvent }) => onHeight(rowIndex, nativeEvent.layout.height)}
    >
      {isHeader ? <HeaderContent /> : <RowContent rowIndex={rowIndex} />}
    </View>
  );
});

function HeaderContent(): ReactNode {
  return useContext(HeaderContext);
}

function RowContent({ rowIndex }: { rowIndex: number }): ReactNode {
  return useContext(RenderRowContext)(rowIndex);
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderRightWidth: OVERVIEW_STRIP_WIDTH,
    borderRightColor: colors.track,
  },
}));
