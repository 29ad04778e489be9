import { useCallback, useEffect, useMemo, useState } from 'react';

import { findInDiff } from '@lineproof/shared/highlight/findInDiff';
import type { DiffFilter, FindMatch } from '@lineproof/shared/highlight/types';
import type { DiffLine } from '@lineproof/shared/types/diff';

import { useSlicedTask } from '../useSlicedTask';

export interface DiffFind {
  isOpen: boolean;
  query: string;
  /** Null while there is no query, or its search is still running. */
  matches: FindMatch[] | null;
  matchesByLineIndex: ReadonlyMap<number, FindMatch[]>;
  currentIndex: number;
  currentMatch: FindMatch | undefined;
  open(): void;
  close(): void;
  setQuery(query: string): void;
  step(direction: 1 | -1): void;
}

/** The first current match is the first one at or after the line where the search was opened. */
export function useDiffFind(
  lines: DiffLine[],
  filter: DiffFilter,
  firstVisibleLineIndex: number,
  showMatch: (match: FindMatch) => void,
): DiffFind {
  const [search, setSearch] = useState<{ query: string; originLineIndex: number } | null>(null);
  const [selectedMatch, setSelectedMatch] = useState<FindMatch | null>(null);
  const query = search?.query ?? '';
  const originLineIndex = search?.originLineIndex ?? 0;

  const findMatches = useCallback(() => findInDiff(lines, query, filter), [lines, query, filter]);
  const { result, isCurrent } = useSlicedTask(query ? findMatches : null);
  const matches = isCurrent ? result : null;

  const currentIndex = useMemo(() => {
    if (!matches) return 0;
    const selectedIndex = selectedMatch ? matches.indexOf(selectedMatch) : -1;
    if (selectedIndex !== -1) return selectedIndex;
    return Math.max(
      0,
      matches.findIndex((match) => match.lineIndex >= originLineIndex),
    );
  }, [matches, selectedMatch, originLineIndex]);

  const currentMatch = matches?.[currentIndex];
  useEffect(() => {
    if (currentMatch) showMatch(currentMatch);
  }, [currentMatch, showMatch]);

  return {
    isOpen: search !== null,
    query,
    matches,
    matchesByLineIndex: useMemo(() => groupByLineIndex(matches ?? []), [matches]),
    currentIndex,
    currentMatch,
    open: () => setSearch({ query: '', originLineIndex: firstVisibleLineIndex }),
    close: () => setSearch(null),
    setQuery: (newQuery) => setSearch({ query: newQuery, originLineIndex }),
    step(direction) {
      if (!matches?.length) return;
      const match = matches[(currentIndex + direction + matches.length) % matches.length];
      // A single match does not change, so the effect would not return to it.
      if (match === currentMatch) showMatch(match);
      setSelectedMatch(match);
    },
  };
}

function groupByLineIndex(matches: FindMatch[]): Map<number, FindMatch[]> {
  const matchesByLineIndex = new Map<number, FindMatch[]>();
  for (const match of matches) {
    const lineMatches = matchesByLineIndex.get(match.lineIndex);
    if (lineMatches) lineMatches.push(match);
    else matchesByLineIndex.set(match.lineIndex, [match]);
  }
  return matchesByLineIndex;
}
