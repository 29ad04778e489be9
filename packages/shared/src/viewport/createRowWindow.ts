import { createObservableState, type ObservableState } from '../state/createObservableState';
import { createRowGeometry } from './createRowGeometry';
import { planInitialWindow, planNextWindow } from './planRowWindow';
import { HEADER_INDEX, type RowRange, type RowSource, type ScrollTarget } from './types';

/** Layout and scroll events round heights differently. */
const HEIGHT_TOLERANCE = 2;

export interface RowWindowState<Rows> {
  rows: Rows;
  /** The rows to mount. */
  window: RowRange;
  visibleRange: RowRange;
  /** The list is remounted, at offset 0, when this changes. */
  mountKey: number;
}

export interface RowWindow<Rows> extends ObservableState<RowWindowState<Rows>> {
  /** Replaces the rows and keeps the same line at the same position in the viewport. */
  setRows(rows: Rows): void;
  jumpTo(target: ScrollTarget): void;
  /** Connects the mounted list. Returns a function that disconnects it. */
  attachList(scrollToOffset: (offset: number) => void): () => void;
  handleViewportLayout(height: number): void;
  handleContentLayout(height: number): void;
  handleRowLayout(rowIndex: number, height: number): void;
  handleScroll(offset: number, contentHeight: number): void;
}

/**
 * Gives a list of rows of unknown height a bounded window that follows the viewport. A near jump
 * scrolls; a far jump remounts the list around the target and scrolls once the rows are measured.
 * The list must keep its visible rows in position when rows are added or removed above them.
 */
export function createRowWindow<Rows extends RowSource>(
  initialRows: Rows,
  initialTarget: ScrollTarget,
  estimatedViewportHeight: number,
): RowWindow<Rows> {
  const emptyRange = { startIndex: 0, endIndex: 0 };
  const { getState, subscribe, updateState } = createObservableState<RowWindowState<Rows>>({
    rows: initialRows,
    window: emptyRange,
    visibleRange: emptyRange,
    mountKey: 0,
  });

  let geometry = createRowGeometry(initialRows);
  let scrollToOffset: ((offset: number) => void) | null = null;
  let viewportHeight = estimatedViewportHeight;
  /** Null from a change of the window until the list has laid it out. */
  let contentHeight: number | null = null;
  let offset = 0;
  /** False from a change that moves the content until a scroll event reports the new offset. */
  let isOffsetConfirmed = true;
  let lastScrollEvent: { offset: number; contentHeight: number } | null = null;
  let lastTarget = initialTarget;
  let isTargetPending = true;

  function getRowIndex(lineIndex: number, rows: Rows = getState().rows): number {
    if (lineIndex === HEADER_INDEX || rows.rowCount === 0) return geometry.bounds.startIndex;
    return rows.getRowIndex(lineIndex);
  }

  function getRowOffset(rowIndex: number): number {
    return geometry.sumHeights({ startIndex: getState().window.startIndex, endIndex: rowIndex });
  }

  function hasRowsAbove(): boolean {
    return getState().window.startIndex > geometry.bounds.startIndex;
  }

  /** The last target while it is visible, else the first visible row. */
  function getCurrentPosition(): ScrollTarget {
    if (isTargetPending) return lastTarget;
    const { rows, visibleRange } = getState();
    const targetRowIndex = getRowIndex(lastTarget.lineIndex);
    if (containsRow(visibleRange, targetRowIndex)) {
      return { lineIndex: lastTarget.lineIndex, inset: getRowOffset(targetRowIndex) - offset };
    }
    const rowIndex = visibleRange.startIndex;
    const lineIndex = rowIndex === HEADER_INDEX ? HEADER_INDEX : rows.getLineIndex(rowIndex);
    return { lineIndex, inset: getRowOffset(rowIndex) - offset };
  }

  function remount(target: ScrollTarget, rows: Rows = getState().rows): void {
    if (rows === getState().rows) geometry.invalidateHeights();
    else geometry = createRowGeometry(rows);
    contentHeight = null;
    offset = 0;
    lastScrollEvent = null;
    lastTarget = target;
    isTargetPending = true;
    const rowIndex = getRowIndex(target.lineIndex, rows);
    updateState({
      rows,
      window: planInitialWindow(geometry, rowIndex, target.inset, viewportHeight),
      visibleRange: { startIndex: rowIndex, endIndex: Math.min(rowIndex + 1, rows.rowCount) },
      mountKey: getState().mountKey + 1,
    });
  }

  function getTargetOffset({ lineIndex, inset, rowFraction = 0 }: ScrollTarget): number {
    const rowIndex = getRowIndex(lineIndex);
    const offsetInRow = rowFraction * geometry.getHeight(rowIndex);
    return getRowOffset(rowIndex) - inset + (offsetInRow > viewportHeight / 3 ? offsetInRow : 0);
  }

  function scrollToTarget(maxOffset: number): void {
    const targetOffset = Math.max(0, Math.min(getTargetOffset(lastTarget), maxOffset));
    isTargetPending = false;
    isOffsetConfirmed = Math.abs(targetOffset - offset) < 1;
    lastScrollEvent = null;
    offset = targetOffset;
    updateVisibleRange();
    if (!isOffsetConfirmed) scrollToOffset?.(targetOffset);
  }

  function jumpTo(target: ScrollTarget): void {
    const { window } = getState();
    const isSettled = !isTargetPending && isOffsetConfirmed && geometry.isMeasured(window);
    if (isSettled && contentHeight !== null && containsRow(window, getRowIndex(target.lineIndex))) {
      const maxOffset = contentHeight - viewportHeight;
      const targetOffset = getTargetOffset(target);
      const hasRoomAbove = targetOffset > 0 || !hasRowsAbove();
      const hasRoomBelow = targetOffset < maxOffset || window.endIndex === geometry.bounds.endIndex;
      if (hasRoomAbove && hasRoomBelow) {
        lastTarget = target;
        return scrollToTarget(maxOffset);
      }
    }
    remount(target);
  }

  function updateVisibleRange(): void {
    const { window, visibleRange } = getState();
    const rowCount = window.endIndex - window.startIndex;
    const top = Math.max(0, offset);
    const firstEndIndex = geometry.findEndIndex(window.startIndex, top + 1, rowCount);
    const startIndex = Math.max(window.startIndex, firstEndIndex - 1);
    const endIndex = geometry.findEndIndex(window.startIndex, top + viewportHeight, rowCount);
    if (startIndex !== visibleRange.startIndex || endIndex !== visibleRange.endIndex) {
      updateState({ visibleRange: { startIndex, endIndex } });
    }
  }

  function followViewport(): void {
    const { window, visibleRange } = getState();
    const nextWindow = planNextWindow(geometry, window, visibleRange, viewportHeight);
    if (nextWindow === window) return;
    // A scroll that outran the window has stopped at offset 0, where it cannot be anchored.
    if (offset <= 0 && nextWindow.startIndex < window.startIndex) {
      return remount(getCurrentPosition());
    }
    contentHeight = null;
    if (nextWindow.startIndex !== window.startIndex) {
      offset -= getWindowShift(window.startIndex, nextWindow.startIndex);
      isOffsetConfirmed = false;
      lastScrollEvent = null;
    }
    updateState({ window: nextWindow });
  }

  function getWindowShift(oldStartIndex: number, newStartIndex: number): number {
    return newStartIndex > oldStartIndex
      ? geometry.sumHeights({ startIndex: oldStartIndex, endIndex: newStartIndex })
      : -geometry.sumHeights({ startIndex: newStartIndex, endIndex: oldStartIndex });
  }

  /** Layout and scroll events arrive in any order, so each one calls this. */
  function synchronize(): void {
    if (contentHeight === null || !geometry.isMeasured(getState().window)) return;
    if (isTargetPending) {
      scrollToTarget(contentHeight - viewportHeight);
    } else if (lastScrollEvent) {
      const heightDifference = Math.abs(lastScrollEvent.contentHeight - contentHeight);
      if (heightDifference <= HEIGHT_TOLERANCE) isOffsetConfirmed = true;
      if (isOffsetConfirmed) offset = lastScrollEvent.offset;
    }
    if (!isOffsetConfirmed) return;
    updateVisibleRange();
    followViewport();
  }

  remount(initialTarget);

  return {
    getState,
    subscribe,
    jumpTo,
    setRows(rows) {
      if (rows !== getState().rows) remount(getCurrentPosition(), rows);
    },
    attachList(scrollList) {
      scrollToOffset = scrollList;
      return () => {
        scrollToOffset = null;
        remount(getCurrentPosition());
      };
    },
    handleViewportLayout(height) {
      // A screen that is covered by another one can report a height of 0.
      if (height === 0) return;
      viewportHeight = height;
      synchronize();
    },
    handleContentLayout(height) {
      if (height === 0) return;
      contentHeight = height;
      synchronize();
    },
    handleRowLayout(rowIndex, height) {
      if (height === 0) return;
      geometry.setHeight(rowIndex, height);
      synchronize();
    },
    handleScroll(eventOffset, eventContentHeight) {
      lastScrollEvent = { offset: eventOffset, contentHeight: eventContentHeight };
      synchronize();
    },
  };
}

function containsRow(range: RowRange, rowIndex: number): boolean {
  return rowIndex >= range.startIndex && rowIndex < range.endIndex;
}
