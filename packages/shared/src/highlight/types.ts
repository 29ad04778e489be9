import type { SlicedTask } from '../scheduling/slicedTask';
import type { DiffLine } from '../types/diff';
import type characterNames from '../i18n/locales/en/characters.json';

// A `lineIndex` is an index into the `DiffLine[]`. Every end index and end offset is exclusive.

/** UTF-16 offsets into a line's text. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface LineRange {
  startIndex: number;
  endIndex: number;
}

/** A maximal run of changed lines: deletions up to `insertStartIndex`, then insertions. */
export interface ChangeBlock {
  startIndex: number;
  insertStartIndex: number;
  endIndex: number;
}

export interface LineHighlight {
  /** Sorted and disjoint. Empty for a line that is unrelated to the other side. */
  spans: TextSpan[];
  /** The other version of this line. It can be in a block that only blank lines separate. */
  partnerIndex: number | null;
  differsOnlyInComposition: boolean;
}

/** Computes highlights on demand. Its tasks can be interleaved or abandoned. */
export interface Highlighter {
  /** The result for a line is the same object on every call. */
  computeHighlight(lineIndex: number): SlicedTask<LineHighlight>;
  /** Returns the `partnerIndex` of every line, with -1 for null. Pairs never cross. */
  pairAllLines(): SlicedTask<Int32Array>;
}

export interface InvisibleCharacter {
  /** Language-independent abbreviation, such as `NBSP`. */
  label: string;
  /** Key in the `characters` catalog. */
  nameKey: keyof typeof characterNames;
  codePoint: number;
}

/** A run of a line's text with uniform styling. The segments concatenate to the original text. */
export interface LineSegment {
  text: string;
  isChanged: boolean;
  /** Index into the `matchSpans` argument, when the segment is part of a find match. */
  matchIndex: number | null;
  /** Drawn beside `text`, such as `NBSP` or `SP×3`. */
  label: string | null;
}

export interface LineMove {
  /** The corresponding line at the other location. */
  targetLineIndex: number;
  /** True for the first line of a moved run, which carries the label. */
  isFirstLine: boolean;
}

export type LineEnding = 'lf' | 'crlf' | 'cr' | 'mixed';

/** Results that require a pass over the whole diff. */
export interface DiffAnnotations {
  movesByLineIndex: Map<number, LineMove>;
  /** The source spelling of each equal line that matches only under the options. */
  ignoredSourceTextsByLineIndex: Map<number, string>;
  /** The last line of each block in which only the line breaks moved. */
  rewrappedLineIndexes: Set<number>;
  lineEndingDifference: { source: LineEnding; revised: LineEnding } | null;
  /** The only side that ends with a line break, when both sides are non-empty. */
  finalNewlineSide: 'source' | 'revised' | null;
}

export type DiffFilter = 'all' | 'changes' | DiffLine['type'];

export type DiffRow =
  | { kind: 'line'; lineIndex: number }
  /** Side by side. An equal line has the same index on both sides. */
  | { kind: 'pair'; sourceLineIndex: number | null; revisedLineIndex: number | null }
  | { kind: 'omitted'; startIndex: number; endIndex: number };

export interface DiffRowModel {
  rowCount: number;
  getRow(rowIndex: number): DiffRow;
  /** The row that contains `lineIndex`, else the next row, else the last row. */
  getRowIndex(lineIndex: number): number;
  /** The first line that the row shows or omits. */
  getLineIndex(rowIndex: number): number;
}

export interface FindMatch extends TextSpan {
  lineIndex: number;
}

/** A run of rows in the overview strip, as fractions of the row count. */
export interface OverviewMark {
  type: 'insert' | 'delete';
  startFraction: number;
  endFraction: number;
}
