import type { DiffRowModel } from '../highlight/types';

/** Both the row index and the line index of a list's scrolling header. */
export const HEADER_INDEX = -1;

export interface RowSource extends Omit<DiffRowModel, 'getRow'> {
  hasHeader: boolean;
  /** Used until the row is measured. It should not exceed the real height. */
  estimateRowHeight(rowIndex: number): number;
}

/** `endIndex` is exclusive. */
export interface RowRange {
  startIndex: number;
  endIndex: number;
}

export interface ScrollTarget {
  lineIndex: number;
  /** The distance from the top of the viewport to the top of the row. */
  inset: number;
  /** The part of the row, from 0 to 1, that must be visible when the row is very tall. */
  rowFraction?: number;
}
