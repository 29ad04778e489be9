import { listRowIndexes } from '../../src/viewport/createRowGeometry';
import { createRowWindow } from '../../src/viewport/createRowWindow';

export const VIEWPORT_HEIGHT = 500;

export function createRows(rowCount, { hasHeader = false, lineStep = 1 } = {}) {
  return {
    rowCount,
    hasHeader,
    getRowIndex: (lineIndex) => Math.min(rowCount - 1, Math.ceil(lineIndex / lineStep)),
    getLineIndex: (rowIndex) => rowIndex * lineStep,
    estimateRowHeight: () => 20,
  };
}

/**
 * Behaves like a FlatList with `maintainVisibleContentPosition`: it lays out the window, keeps the
 * visible rows in position when the window's start moves, and then reports the new offset.
 */
export function createSimulatedList(rows, initialTarget, getRowHeight) {
  const rowWindow = createRowWindow(rows, initialTarget, VIEWPORT_HEIGHT);
  let mounted = null;
  let offset = 0;
  let hasUnreportedScroll = false;
  let maxMountedRowCount = 0;

  const sumHeights = (startIndex, endIndex) =>
    listRowIndexes({ startIndex, endIndex }).reduce((sum, index) => sum + getRowHeight(index), 0);
  const getContentHeight = () => sumHeights(mounted.window.startIndex, mounted.window.endIndex);

  function setOffset(requestedOffset) {
    const newOffset = Math.max(0, Math.min(requestedOffset, getContentHeight() - VIEWPORT_HEIGHT));
    hasUnreportedScroll ||= newOffset !== offset;
    offset = newOffset;
  }

  function mount(state) {
    const previous = mounted;
    mounted = state;
    const { startIndex, endIndex } = state.window;
    maxMountedRowCount = Math.max(maxMountedRowCount, endIndex - startIndex);
    if (previous?.mountKey === state.mountKey) {
      const previousStart = previous.window.startIndex;
      setOffset(
        offset + sumHeights(startIndex, previousStart) - sumHeights(previousStart, startIndex),
      );
    } else {
      offset = 0;
      hasUnreportedScroll = false;
    }
    listRowIndexes(state.window).forEach((index) =>
      rowWindow.handleRowLayout(index, getRowHeight(index)),
    );
    rowWindow.handleContentLayout(getContentHeight());
  }

  function deliverEvents() {
    for (let eventCount = 0; eventCount < 100; eventCount++) {
      const state = rowWindow.getState();
      if (hasUnreportedScroll) {
        hasUnreportedScroll = false;
        rowWindow.handleScroll(offset, getContentHeight());
      } else if (state.window !== mounted?.window) {
        mount(state);
      } else {
        return;
      }
    }
    throw new Error('The window did not settle within 100 events.');
  }

  rowWindow.attachList(setOffset);
  deliverEvents();

  return {
    rowWindow,
    getMaxMountedRowCount: () => maxMountedRowCount,
    /** The distance from the top of the viewport to the row. */
    getRowInset: (rowIndex) => sumHeights(mounted.window.startIndex, rowIndex) - offset,
    jumpTo(target) {
      rowWindow.jumpTo(target);
      deliverEvents();
    },
    setRows(newRows) {
      rowWindow.setRows(newRows);
      deliverEvents();
    },
    scrollBy(distance) {
      setOffset(offset + distance);
      deliverEvents();
    },
  };
}
