import { attemptRawSearch } from './attemptRawSearch';
import { calculateMinEditDistance } from './calculateMinEditDistance';
import { discardOneSidedItems, restoreDiscardedItems } from './discardOneSidedItems';
import { findShortestScript } from './findShortestScript';
import { internKeys } from './internKeys';
import { countRegionItems, createWholeRegion } from './regions';
import { trimCommonEnds } from './trimCommonEnds';
import type { ChangedItems } from './types';
import type { SlicedTask } from '../scheduling/slicedTask';

const STEP_COUNT_PER_YIELD = 20_000;

/**
 * Finds a shortest edit script between two key sequences. Returns null when it has more than
 * `maxEditDistance` insertions and deletions.
 */
export function* findChangedItems(
  sourceKeys: readonly string[],
  revisedKeys: readonly string[],
  maxEditDistance: number,
): SlicedTask<ChangedItems | null> {
  const region = trimCommonEnds(
    sourceKeys,
    revisedKeys,
    createWholeRegion(sourceKeys, revisedKeys),
  );
  const rawChanges = yield* attemptRawSearch(sourceKeys, revisedKeys, region, maxEditDistance);
  if (rawChanges !== null) return rawChanges;

  const internedKeys = yield* internKeys(sourceKeys, revisedKeys, region);
  const itemCount = countRegionItems(region);
  if (itemCount > maxEditDistance) {
    if (calculateMinEditDistance(internedKeys) > maxEditDistance) return null;
    yield;
  }

  const { source, revised } = discardOneSidedItems(internedKeys);
  const discardedCount = itemCount - source.ids.length - revised.ids.length;
  const changes = yield* findShortestScript(
    source.ids,
    revised.ids,
    createWholeRegion(source.ids, revised.ids),
    { maxEditDistance: maxEditDistance - discardedCount, stepCountPerYield: STEP_COUNT_PER_YIELD },
  );
  if (changes === null) return null;

  const sourceChanged = new Uint8Array(sourceKeys.length);
  const revisedChanged = new Uint8Array(revisedKeys.length);
  sourceChanged.set(restoreDiscardedItems(source, changes.sourceChanged), region.sourceStart);
  revisedChanged.set(restoreDiscardedItems(revised, changes.revisedChanged), region.revisedStart);
  return { sourceChanged, revisedChanged };
}
