import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';

import type { OverviewMark } from '@lineproof/shared/highlight/types';
import type { RowRange } from '@lineproof/shared/viewport/types';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

export const OVERVIEW_STRIP_WIDTH = 12;
const MIN_INDICATOR_HEIGHT = 24;
const TRACK_HIT_SLOP = { left: 8 };

interface OverviewStripProps {
  marks: readonly OverviewMark[];
  rowCount: number;
  visibleRange: RowRange;
  /** Asks for `rowIndex` to become the first visible row. */
  onSelectRow(rowIndex: number): void;
}

/**
 * Shows where the changes and the viewport are. Only the viewport's handle has the full target
 * width: a wide track would capture the thumb that scrolls the list.
 */
export function OverviewStrip({
  marks,
  rowCount,
  visibleRange: { startIndex, endIndex },
  onSelectRow,
}: OverviewStripProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [trackHeight, setTrackHeight] = useState(0);
  const dragRef = useRef({ startPageY: 0, startRowIndex: 0, lastRowIndex: 0 });

  const visibleCount = endIndex - startIndex;
  const rowHeight = trackHeight / Math.max(1, rowCount);
  const indicatorHeight = Math.max(MIN_INDICATOR_HEIGHT, visibleCount * rowHeight);
  const handleHeight = Math.max(MIN_TARGET_SIZE, indicatorHeight);
  const center = (startIndex + visibleCount / 2) * rowHeight;
  const handleTop = clamp(center - handleHeight / 2, 0, trackHeight - handleHeight);
  const indicatorTop = clamp(center - indicatorHeight / 2, 0, trackHeight - indicatorHeight);

  function selectRow(rowIndex: number): void {
    onSelectRow(clamp(Math.round(rowIndex), 0, rowCount - 1));
  }

  function startDrag({ nativeEvent }: GestureResponderEvent, startRowIndex: number): void {
    dragRef.current = { startPageY: nativeEvent.pageY, startRowIndex, lastRowIndex: startRowIndex };
  }

  function startDragOnTrack(event: GestureResponderEvent): void {
    const rowIndex = event.nativeEvent.locationY / rowHeight - visibleCount / 2;
    startDrag(event, rowIndex);
    selectRow(rowIndex);
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const drag = dragRef.current;
    const rowIndex = drag.startRowIndex + (nativeEvent.pageY - drag.startPageY) / rowHeight;
    if (Math.abs(rowIndex - drag.lastRowIndex) < 1) return;
    drag.lastRowIndex = rowIndex;
    selectRow(rowIndex);
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove: continueDrag,
  };

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setTrackHeight(nativeEvent.layout.height)}
    >
      <View
        testID="overview-track"
        aria-hidden
        tabIndex={-1}
        hitSlop={TRACK_HIT_SLOP}
        style={styles.track}
        onResponderGrant={startDragOnTrack}
        {...responderProps}
      >
        <Marks marks={marks} />
      </View>
      <View style={[styles.indicator, { top: indicatorTop, height: indicatorHeight }]} />
      <View
        accessible
        role="slider"
        aria-label={t('diff.overview')}
        aria-valuemin={1}
        aria-valuemax={rowCount}
        aria-valuenow={startIndex + 1}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectRow(startIndex + (actionName === 'increment' ? visibleCount : -visibleCount))
        }
        style={[styles.handle, { top: handleTop, height: handleHeight }]}
        onResponderGrant={(event) => startDrag(event, startIndex)}
        {...responderProps}
      />
    </View>
  );
}

const Marks = memo(function Marks({ marks }: Pick<OverviewStripProps, 'marks'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marks}>
      {marks.map(({ type, startFraction, endFraction }, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            styles[type],
            { top: `${startFraction * 100}%`, height: `${(endFraction - startFraction) * 100}%` },
          ]}
        />
      ))}
    </View>
  );
});

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

const EDGE = { position: 'absolute', right: 0, width: OVERVIEW_STRIP_WIDTH } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, pointerEvents: 'box-none' },
  track: { ...EDGE, top: 0, bottom: 0, overflow: 'hidden', backgroundColor: colors.track },
  marks: { ...StyleSheet.absoluteFill, bottom: 3, pointerEvents: 'none' },
  // Deletions keep to the left and insertions to the right, so colour is not the only signal.
  mark: { position: 'absolute', width: 5, minHeight: 3, borderRadius: 1.5 },
  delete: { left: 1, backgroundColor: colors.deleteMark },
  insert: { right: 1, backgroundColor: colors.insertMark },
  indicator: {
    ...EDGE,
    borderWidth: 1,
    borderColor: colors.mutedText,
    borderRadius: 3,
    backgroundColor: colors.viewportIndicator,
    pointerEvents: 'none',
  },
  handle: { ...EDGE, width: MIN_TARGET_SIZE },
}));
