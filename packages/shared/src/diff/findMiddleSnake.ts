// The bidirectional search of E. Myers, "An O(ND) Difference Algorithm and Its Variations" (1986),
// section 4b. It takes O((N + M) × D) time and O(D) space.
//
// The paper stores the furthest x of each diagonal k in V[k]. This file stores the same point as
// the match count of a path with a given number of deletions and insertions:
//
//   d = deletions + insertions    x = deletions + matches
//   k = deletions − insertions    y = insertions + matches

import type { Region } from './types';

/** The number of forward rounds that are kept for backtracking, in about 130 KB. */
const MAX_TRACED_ROUND_COUNT = 256;

/** The furthest-reaching paths from one corner of the region. */
interface Frontier {
  /** 1 from the start of the region, −1 from its end. */
  direction: 1 | -1;
  /** The indexes of the first items in that direction. */
  sourceOrigin: number;
  revisedOrigin: number;
  /** The d of the current round. */
  editCount: number;
  /** The next path to extend. A round visits the deletion counts in descending order. */
  deletionCount: number;
  /** Indexed by deletion count + 1. Element 0 is a sentinel. */
  matchCounts: Int32Array;
  maxMatchCount: number;
}

/** The end of the middle snake, as the counts of the forward path that leads to it. */
export interface SplitPoint {
  deletionCount: number;
  insertionCount: number;
  matchCount: number;
}

export interface MiddleSnakeSearch {
  source: ArrayLike<unknown>;
  revised: ArrayLike<unknown>;
  sourceLength: number;
  revisedLength: number;
  /** A path with more deletions or insertions cannot end within the maximum edit distance. */
  maxDeletionCount: number;
  maxInsertionCount: number;
  forward: Frontier;
  backward: Frontier;
  /** `forward.matchCounts` after round 0, round 1 and so on. */
  forwardTrace: Int32Array[];
}

/** The number of item comparisons that remain before the caller must yield. */
export interface WorkBudget {
  remainingStepCount: number;
}

/** `region` must be non-empty on both sides and have no common prefix or suffix. */
export function createMiddleSnakeSearch<Item>(
  source: ArrayLike<Item>,
  revised: ArrayLike<Item>,
  region: Region,
  maxEditDistance: number,
): MiddleSnakeSearch {
  const sourceLength = region.sourceEnd - region.sourceStart;
  const revisedLength = region.revisedEnd - region.revisedStart;
  const delta = sourceLength - revisedLength;
  const maxDeletionCount = Math.min(sourceLength, Math.floor((maxEditDistance + delta) / 2));
  const pathCount = Math.max(0, maxDeletionCount) + 1;
  return {
    source,
    revised,
    sourceLength,
    revisedLength,
    maxDeletionCount,
    maxInsertionCount: maxDeletionCount - delta,
    forward: createFrontier(1, region.sourceStart, region.revisedStart, pathCount),
    backward: createFrontier(-1, region.sourceEnd - 1, region.revisedEnd - 1, pathCount),
    forwardTrace: [],
  };
}

/** Continues `search` until it has a result or `budget` is exhausted. */
export function findMiddleSnake(
  search: MiddleSnakeSearch,
  budget: WorkBudget,
): SplitPoint | 'tooDistant' | 'suspended' {
  const { forward, backward, maxDeletionCount, maxInsertionCount } = search;
  if (maxDeletionCount < 0 || maxInsertionCount < 0) return 'tooDistant';

  // The rounds alternate, forward first.
  let frontier = forward.editCount > backward.editCount ? forward : backward;
  while (extendPaths(search, frontier, budget)) {
    const splitPoint = findOverlap(search);
    if (splitPoint !== null) return splitPoint;
    if (forward.editCount + backward.editCount >= maxDeletionCount + maxInsertionCount) {
      return 'tooDistant';
    }
    frontier = frontier === forward ? backward : forward;
    const editCount = ++frontier.editCount;
    frontier.deletionCount = editCount < maxDeletionCount ? editCount : maxDeletionCount;
    if (frontier === forward && editCount <= MAX_TRACED_ROUND_COUNT) {
      search.forwardTrace.push(forward.matchCounts.slice(0, editCount + 2));
    }
  }
  return 'suspended';
}

/** Estimates the completed fraction of `search`. It never decreases. */
export function estimateSearchProgress(search: MiddleSnakeSearch): number {
  const { forward, backward } = search;
  const editCount = forward.editCount + backward.editCount;
  const coveredItemCount = editCount + 2 * (forward.maxMatchCount + backward.maxMatchCount);
  const coverage = Math.min(1, coveredItemCount / (search.sourceLength + search.revisedLength));
  return coverage * coverage;
}

/** Round 0 is already complete, because the first items differ. */
function createFrontier(
  direction: 1 | -1,
  sourceOrigin: number,
  revisedOrigin: number,
  pathCount: number,
): Frontier {
  return {
    direction,
    sourceOrigin,
    revisedOrigin,
    editCount: 0,
    deletionCount: -1,
    matchCounts: new Int32Array(pathCount + 1),
    maxMatchCount: 0,
  };
}

/**
 * Extends each remaining path of the current round by one edit and the snake that follows it
 * (lemma 2). Returns false when the budget is exhausted before the round is complete.
 */
function extendPaths(search: MiddleSnakeSearch, frontier: Frontier, budget: WorkBudget): boolean {
  if (budget.remainingStepCount <= 0) return false;

  const { source, revised, sourceLength, revisedLength, maxInsertionCount } = search;
  const { direction, editCount, matchCounts } = frontier;
  let { deletionCount } = frontier;
  const minDeletionCount = editCount > maxInsertionCount ? editCount - maxInsertionCount : 0;
  let remainingStepCount = budget.remainingStepCount;
  let sourceBase = frontier.sourceOrigin + direction * deletionCount;
  let revisedBase = frontier.revisedOrigin + direction * (editCount - deletionCount);
  let matchCountByDeletion = matchCounts[deletionCount + 1];

  for (; deletionCount >= minDeletionCount; deletionCount--) {
    // The last edit is an insertion, unless a deletion continues a path with more matches.
    let matchCount = matchCountByDeletion;
    matchCountByDeletion = matchCounts[deletionCount];
    if (matchCountByDeletion > matchCount) {
      matchCount = matchCountByDeletion;
      matchCounts[deletionCount + 1] = matchCount;
    }

    // Most paths have no snake, so the region bounds are checked only after a match.
    let offset = direction * matchCount;
    if (source[sourceBase + offset] === revised[revisedBase + offset]) {
      const sourceLimit = sourceLength - deletionCount;
      const revisedLimit = revisedLength - (editCount - deletionCount);
      const matchLimit = sourceLimit < revisedLimit ? sourceLimit : revisedLimit;
      if (matchCount < matchLimit) {
        remainingStepCount += matchCount;
        do {
          matchCount++;
          offset += direction;
        } while (
          matchCount < matchLimit &&
          source[sourceBase + offset] === revised[revisedBase + offset]
        );
        remainingStepCount -= matchCount;
        matchCounts[deletionCount + 1] = matchCount;
        if (matchCount > frontier.maxMatchCount) frontier.maxMatchCount = matchCount;
        if (remainingStepCount <= 0) {
          deletionCount--;
          break;
        }
      }
    }
    sourceBase -= direction;
    revisedBase += direction;
  }

  budget.remainingStepCount = remainingStepCount - (frontier.deletionCount - deletionCount);
  frontier.deletionCount = deletionCount;
  return deletionCount < minDeletionCount;
}

/** Finds a forward and a backward path that meet on one diagonal (lemma 3). */
function findOverlap(search: MiddleSnakeSearch): SplitPoint | null {
  const { forward, backward, sourceLength, revisedLength } = search;
  const editCount = forward.editCount + backward.editCount;
  const requiredMatchCount = (sourceLength + revisedLength - editCount) / 2;
  if (forward.maxMatchCount + backward.maxMatchCount < requiredMatchCount) return null;
  if (!Number.isInteger(requiredMatchCount)) return null;

  const deletionCount = sourceLength - requiredMatchCount;
  const forwardMatchCounts = forward.matchCounts;
  const backwardMatchCounts = backward.matchCounts;
  const minForwardDeletions = Math.max(0, deletionCount - backward.editCount);
  let forwardDeletions = Math.min(deletionCount, forward.editCount);
  for (; forwardDeletions >= minForwardDeletions; forwardDeletions--) {
    const matchCount = forwardMatchCounts[forwardDeletions + 1];
    const backwardMatchCount = backwardMatchCounts[deletionCount - forwardDeletions + 1];
    if (matchCount + backwardMatchCount >= requiredMatchCount) {
      const insertionCount = forward.editCount - forwardDeletions;
      return { deletionCount: forwardDeletions, insertionCount, matchCount };
    }
  }
  return null;
}
