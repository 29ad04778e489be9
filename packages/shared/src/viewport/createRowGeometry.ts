import { HEADER_INDEX, type RowRange, type RowSource } from './types';

export interface RowGeometry {
  /** Every row of the list, including its header. */
  bounds: RowRange;
  setHeight(rowIndex: number, height: number): void;
  getHeight(rowIndex: number): number;
  isMeasured(range: RowRange): boolean;
  /** Turns the measured heights into estimates, for rows that will be laid out again. */
  invalidateHeights(): void;
  sumHeights(range: RowRange): number;
  /** The start of the rows before `endIndex` that cover `distance`, at most `maxRowCount`. */
  findStartIndex(endIndex: number, distance: number, maxRowCount: number): number;
  /** The end of the rows from `startIndex` that cover `distance`, at most `maxRowCount`. */
  findEndIndex(startIndex: number, distance: number, maxRowCount: number): number;
}

/** Row heights: measured where known, else estimated. */
export function createRowGeometry(rows: RowSource): RowGeometry {
  const bounds = { startIndex: rows.hasHeader ? HEADER_INDEX : 0, endIndex: rows.rowCount };
  const heights = new Map<number, number>();
  const measuredIndexes = new Set<number>();

  function getHeight(rowIndex: number): number {
    return (
      heights.get(rowIndex) ?? (rowIndex === HEADER_INDEX ? 0 : rows.estimateRowHeight(rowIndex))
    );
  }

  return {
    bounds,
    getHeight,
    invalidateHeights: () => measuredIndexes.clear(),
    sumHeights: (range) => listRowIndexes(range).reduce((sum, index) => sum + getHeight(index), 0),

    setHeight(rowIndex, height) {
      heights.set(rowIndex, height);
      measuredIndexes.add(rowIndex);
    },

    isMeasured({ startIndex, endIndex }) {
      // Rows report their layout from the top, so the search for a missing one starts at the end.
      let index = endIndex - 1;
      while (index >= startIndex && measuredIndexes.has(index)) index--;
      return index < startIndex;
    },

    findStartIndex(endIndex, distance, maxRowCount) {
      const minIndex = Math.max(bounds.startIndex, endIndex - maxRowCount);
      let index = endIndex;
      for (let height = 0; height < distance && index > minIndex; index--) {
        height += getHeight(index - 1);
      }
      return index;
    },

    findEndIndex(startIndex, distance, maxRowCount) {
      const maxIndex = Math.min(bounds.endIndex, startIndex + maxRowCount);
      let index = startIndex;
      for (let height = 0; height < distance && index < maxIndex; index++) {
        height += getHeight(index);
      }
      return index;
    },
  };
}

export function listRowIndexes({ startIndex, endIndex }: RowRange): number[] {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset);
}
