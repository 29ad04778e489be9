import type { RowGeometry } from './createRowGeometry';
import type { RowRange } from './types';

export const MAX_MOUNTED_ROW_COUNT = 200;

/** The preferred margin of mounted rows on each side of the viewport, in viewport heights. */
const MARGIN_VIEWPORT_COUNT = 2;
/** A margin is reset when it falls below or rises above these multiples of the preferred one. */
const MIN_MARGIN_RATIO = 0.6;
const MAX_MARGIN_RATIO = 1.3;

/** The rows to mount after a jump: few, so that they appear quickly, but enough to scroll. */
export function planInitialWindow(
  geometry: RowGeometry,
  rowIndex: number,
  inset: number,
  viewportHeight: number,
): RowRange {
  const maxRowCount = MAX_MOUNTED_ROW_COUNT / 2;
  const afterTargetIndex = Math.min(rowIndex + 1, geometry.bounds.endIndex);
  const endIndex = geometry.findEndIndex(afterTargetIndex, viewportHeight, maxRowCount - 1);
  const startIndex = Math.min(
    geometry.findStartIndex(rowIndex, Math.max(0, inset) + viewportHeight / 8, maxRowCount),
    // Near the end of the list, the rows above the target have to fill the viewport.
    geometry.findStartIndex(endIndex, 1.25 * viewportHeight, maxRowCount),
  );
  return { startIndex, endIndex };
}

/**
 * Returns `window` with at most one edge moved to follow `visibleRange`. Moving one edge always
 * changes the content height, which tells scroll events from before and after the change apart.
 */
export function planNextWindow(
  geometry: RowGeometry,
  window: RowRange,
  visibleRange: RowRange,
  viewportHeight: number,
): RowRange {
  const distance = MARGIN_VIEWPORT_COUNT * viewportHeight;
  const spareRowCount = MAX_MOUNTED_ROW_COUNT - (visibleRange.endIndex - visibleRange.startIndex);
  const maxRowCount = Math.floor(spareRowCount / (2 * MAX_MARGIN_RATIO));
  const startIndex = geometry.findStartIndex(visibleRange.startIndex, distance, maxRowCount);
  const endIndex = geometry.findEndIndex(visibleRange.endIndex, distance, maxRowCount);

  // NaN at an end of the list, where both margins are 0. Every comparison is then false.
  const startRatio =
    (visibleRange.startIndex - window.startIndex) / (visibleRange.startIndex - startIndex);
  const endRatio = (window.endIndex - visibleRange.endIndex) / (endIndex - visibleRange.endIndex);

  // Trimming comes first, so that the row count stays bounded during a fast scroll.
  if (startRatio > MAX_MARGIN_RATIO) return { ...window, startIndex };
  if (endRatio > MAX_MARGIN_RATIO) return { ...window, endIndex };
  if (endRatio < MIN_MARGIN_RATIO) return { ...window, endIndex };
  if (startRatio < MIN_MARGIN_RATIO) return { ...window, startIndex };
  return window;
}
