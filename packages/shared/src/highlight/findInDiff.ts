import { createWorkMeter } from './createWorkMeter';
import type { DiffFilter, FindMatch } from './types';
import type { SlicedTask } from '../scheduling/slicedTask';
import { findFoldedMatches } from '../text/findFoldedMatches';
import { foldSearchText } from '../text/foldSearchText';
import type { DiffLine } from '../types/diff';

export const MAX_FIND_MATCH_COUNT = 1_000;

/** Finds the literal `query` in the lines that `filter` shows, folded as in Library search. */
export function* findInDiff(
  lines: readonly DiffLine[],
  query: string,
  filter: DiffFilter,
): SlicedTask<FindMatch[]> {
  const matches: FindMatch[] = [];
  const foldedQuery = foldSearchText(query);
  if (foldedQuery === '') return matches;

  const recordWork = createWorkMeter();
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const { type, text } = lines[lineIndex];
    const isShown =
      filter === 'all' || filter === type || (filter === 'changes' && type !== 'equal');
    if (isShown) {
      const remainingCount = MAX_FIND_MATCH_COUNT - matches.length;
      for (const { start, end } of findFoldedMatches(text, foldedQuery, remainingCount)) {
        matches.push({ lineIndex, start, end });
      }
      if (matches.length === MAX_FIND_MATCH_COUNT) break;
    }
    if (recordWork(isShown ? text : '')) yield lineIndex / lines.length;
  }
  return matches;
}
