import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { DiffFilter, FindMatch, LineRange } from '@lineproof/shared/highlight/types';
import type { ComparisonInput, DiffLine } from '@lineproof/shared/types/diff';
import type { VisibleLines } from '@lineproof/shared/viewport/findChangePosition';
import { HEADER_INDEX } from '@lineproof/shared/viewport/types';

import { useChangeNavigation, type ChangeNavigation } from './useChangeNavigation';
import { useDiffAnalysis, type DiffAnalysis } from './useDiffAnalysis';
import { useDiffFind, type DiffFind } from './useDiffFind';
import { useDiffRows, type DiffRows } from './useDiffRows';
import { useRowWindow, type RowWindowHandle } from './useRowWindow';
import { useWindowHighlights, type HighlightsByLineIndex } from './useWindowHighlights';

/** The context that stays visible above a line after a jump, in points. */
const CONTEXT_HEIGHT = 72;
/** The bar that covers the top of the list once a scrolling header has left the viewport. */
const STICKY_BAR_HEIGHT = 52;
const NO_RANGES: readonly LineRange[] = [];

type OpenSheet = { kind: 'viewOptions' } | { kind: 'line'; lineIndex: number };

/** Stable across renders, so that memoised rows do not render again. */
export interface DiffRowActions {
  inspectLine(lineIndex: number): void;
  showMovedLine(lineIndex: number): void;
  expandRange(range: LineRange): void;
}

export interface DiffViewer {
  analysis: DiffAnalysis;
  rowWindow: RowWindowHandle<DiffRows>;
  highlights: HighlightsByLineIndex;
  filter: DiffFilter;
  changes: ChangeNavigation;
  find: DiffFind;
  sheet: OpenSheet | null;
  rowActions: DiffRowActions;
  selectFilter(filter: DiffFilter): void;
  openViewOptions(): void;
  closeSheet(): void;
}

interface DiffViewerParameters {
  input: ComparisonInput;
  lines: DiffLine[];
  /** True when the screen's header is the list's first row instead of being fixed above it. */
  hasScrollingHeader: boolean;
  opensAtFirstChange: boolean;
}

/** The state of the diff that Results and Snapshot detail share. */
export function useDiffViewer({
  input,
  lines,
  hasScrollingHeader,
  opensAtFirstChange,
}: DiffViewerParameters): DiffViewer {
  const analysis = useDiffAnalysis(input, lines);
  const [filter, setFilter] = useState<DiffFilter>('all');
  const [expandedRanges, setExpandedRanges] = useState(NO_RANGES);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [selectedLineIndex, setSelectedLineIndex] = useState(
    opensAtFirstChange ? (analysis.blocks.at(0)?.startIndex ?? null) : null,
  );

  const inset = CONTEXT_HEIGHT + (hasScrollingHeader ? STICKY_BAR_HEIGHT : 0);
  const rowWindow = useRowWindow(
    useDiffRows(analysis, filter, expandedRanges, hasScrollingHeader),
    {
      lineIndex: selectedLineIndex ?? HEADER_INDEX,
      inset,
    },
  );
  const { controller, rows } = rowWindow;
  const visibleLines = getVisibleLines(rowWindow);

  const showLine = useCallback(
    (lineIndex: number, rowFraction?: number) => {
      setSelectedLineIndex(lineIndex);
      controller.jumpTo({ lineIndex, inset, rowFraction });
    },
    [controller, inset],
  );
  const showMatch = useCallback(
    ({ lineIndex, start }: FindMatch) => showLine(lineIndex, start / lines[lineIndex].text.length),
    [lines, showLine],
  );

  const rowActions = useMemo<DiffRowActions>(
    () => ({
      inspectLine(lineIndex) {
        Keyboard.dismiss();
        setSheet({ kind: 'line', lineIndex });
      },
      showMovedLine(lineIndex) {
        // A filter for one type hides the other end of a move.
        setFilter((current) => (current === 'changes' ? current : 'all'));
        showLine(lineIndex);
      },
      expandRange: (range) => setExpandedRanges((ranges) => [...ranges, range]),
    }),
    [showLine],
  );

  return {
    analysis,
    rowWindow,
    highlights: useWindowHighlights(analysis, rowWindow),
    filter,
    changes: useChangeNavigation({
      blocks: analysis.blocks,
      filter,
      rows,
      selectedLineIndex,
      visibleLines,
      showLine,
    }),
    find: useDiffFind(lines, filter, visibleLines.first, showMatch),
    sheet,
    rowActions,
    selectFilter(selectedFilter) {
      setFilter(selectedFilter);
      setExpandedRanges(NO_RANGES);
    },
    openViewOptions: () => setSheet({ kind: 'viewOptions' }),
    closeSheet: () => setSheet(null),
  };
}

function getVisibleLines({ rows, visibleRange }: RowWindowHandle<DiffRows>): VisibleLines {
  const { startIndex, endIndex } = visibleRange;
  const [first, middle, last] = [
    startIndex,
    Math.floor((startIndex + endIndex - 1) / 2),
    endIndex - 1,
  ].map((rowIndex) =>
    rowIndex < 0 || rowIndex >= rows.rowCount ? HEADER_INDEX : rows.getLineIndex(rowIndex),
  );
  return { first, middle, last };
}
