import {
  createMiddleSnakeSearch,
  estimateSearchProgress,
  findMiddleSnake,
  type MiddleSnakeSearch,
  type SplitPoint,
  type WorkBudget,
} from './findMiddleSnake';
import { countRegionItems } from './regions';
import { trimCommonEnds } from './trimCommonEnds';
import type { ChangedItems, Region } from './types';

export interface SearchLimits {
  maxEditDistance: number;
  /** A step is one comparison of two items. */
  stepCountPerYield: number;
}

interface Subproblem {
  region: Region;
  maxEditDistance: number;
  /** The part of the total progress that this subproblem represents. */
  progressStart: number;
  progressSpan: number;
}

/**
 * The linear-space form of Myers' algorithm: splits `wholeRegion` at its middle snake until each
 * part is trivial. Yields the completed fraction. Returns null when the edit distance exceeds
 * `maxEditDistance`.
 */
export function* findShortestScript<Item>(
  source: ArrayLike<Item>,
  revised: ArrayLike<Item>,
  wholeRegion: Region,
  { maxEditDistance, stepCountPerYield }: SearchLimits,
): Generator<number, ChangedItems | null, void> {
  const sourceChanged = new Uint8Array(source.length);
  const revisedChanged = new Uint8Array(revised.length);
  const changedItems: ChangedItems = { sourceChanged, revisedChanged };
  const budget: WorkBudget = { remainingStepCount: stepCountPerYield };
  const stack: Subproblem[] = [
    { region: wholeRegion, maxEditDistance, progressStart: 0, progressSpan: 1 },
  ];

  for (let subproblem = stack.pop(); subproblem; subproblem = stack.pop()) {
    const region = trimCommonEnds(source, revised, subproblem.region);
    const { sourceStart, sourceEnd, revisedStart, revisedEnd } = region;
    if (sourceStart === sourceEnd || revisedStart === revisedEnd) {
      if (countRegionItems(region) > subproblem.maxEditDistance) return null;
      sourceChanged.fill(1, sourceStart, sourceEnd);
      revisedChanged.fill(1, revisedStart, revisedEnd);
      continue;
    }

    // The search is about half of a subproblem's work, and each remaining part a quarter.
    const { progressStart, progressSpan } = subproblem;
    const search = createMiddleSnakeSearch(source, revised, region, subproblem.maxEditDistance);
    let splitPoint = findMiddleSnake(search, budget);
    while (splitPoint === 'suspended') {
      yield progressStart + (estimateSearchProgress(search) * progressSpan) / 2;
      budget.remainingStepCount = stepCountPerYield;
      splitPoint = findMiddleSnake(search, budget);
    }
    if (splitPoint === 'tooDistant') return null;

    const sourceSplit = sourceStart + splitPoint.deletionCount + splitPoint.matchCount;
    const revisedSplit = revisedStart + splitPoint.insertionCount + splitPoint.matchCount;
    stack.push({
      region: { sourceStart: sourceSplit, sourceEnd, revisedStart: revisedSplit, revisedEnd },
      maxEditDistance: search.backward.editCount,
      progressStart: progressStart + progressSpan * 0.75,
      progressSpan: progressSpan / 4,
    });
    if (search.forwardTrace.length === search.forward.editCount) {
      markTracedPath(search, splitPoint, changedItems);
    } else {
      stack.push({
        region: { sourceStart, sourceEnd: sourceSplit, revisedStart, revisedEnd: revisedSplit },
        maxEditDistance: search.forward.editCount,
        progressStart: progressStart + progressSpan * 0.5,
        progressSpan: progressSpan / 4,
      });
    }
  }
  return changedItems;
}

/** Backtracks from `splitPoint` to the start of the region, which saves searching that part. */
function markTracedPath(
  { forward, forwardTrace }: MiddleSnakeSearch,
  splitPoint: SplitPoint,
  { sourceChanged, revisedChanged }: ChangedItems,
): void {
  let { deletionCount, insertionCount } = splitPoint;
  while (deletionCount + insertionCount > 0) {
    const matchCounts = forwardTrace[deletionCount + insertionCount - 1];
    const matchCountByDeletion = matchCounts[deletionCount];
    const matchCountByInsertion = matchCounts[deletionCount + 1];
    if (insertionCount === 0 || matchCountByDeletion > matchCountByInsertion) {
      sourceChanged[forward.sourceOrigin + --deletionCount + matchCountByDeletion] = 1;
    } else {
      revisedChanged[forward.revisedOrigin + --insertionCount + matchCountByInsertion] = 1;
    }
  }
}
