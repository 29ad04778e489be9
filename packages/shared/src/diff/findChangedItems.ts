import { discardOneSidedItems, restoreDiscardedItems } from './discardOneSidedItems';
import { findShortestScript } from './findShortestScript';
import { internKeys } from './internKeys';
import { trimCommonEnds } from './trimCommonEnds';
import type { ChangedItems, Region } from './types';
import { scaleProgress } from '../scheduling/scaleProgress';
import type { SlicedTask } from '../scheduling/slicedTask';

const RAW_SEARCH_END_FRACTION = 0.05;

/**
 * Finds a shortest edit script between two key sequences. Returns null when it has more than
 * `maxEditDistance` insertions and deletions.
 */
export function* findChangedItems(
  sourceKeys: readonly string[],
  revisedKeys: readonly string[],
  maxEditDistance: number,
): SlicedTask<ChangedItems | null> {
  const region = trimCommonEnds(sourceKeys, revisedKeys, createRegion(sourceKeys, revisedKeys));
  const itemCount = region.sourceEnd - region.sourceStart + region.revisedEnd - region.revisedStart;

  // Interning costs O(N) and the search O(D²), so a small D is found sooner on the raw keys.
  const maxRawDistance = Math.min(maxEditDistance, 2 * Math.sqrt(itemCount));
  const rawSearch = findShortestScript(sourceKeys, revisedKeys, region, maxRawDistance);
  const rawChanges = yield* scaleProgress(rawSearch, 0, RAW_SEARCH_END_FRACTION);
  if (rawChanges !== null) return rawChanges;

  const internedKeys = yield* internKeys(sourceKeys, revisedKeys, region);
  const { source, revised, maxMatchCount } = yield* discardOneSidedItems(internedKeys);
  if (itemCount - 2 * maxMatchCount > maxEditDistance) return null;

  const discardedCount = itemCount - source.ids.length - revised.ids.length;
  const search = findShortestScript(
    source.ids,
    revised.ids,
    createRegion(source.ids, revised.ids),
    maxEditDistance - discardedCount,
  );
  const changes = yield* scaleProgress(search, RAW_SEARCH_END_FRACTION, 1);
  if (changes === null) return null;

  const sourceChanged = new Uint8Array(sourceKeys.length);
  const revisedChanged = new Uint8Array(revisedKeys.length);
  sourceChanged.set(restoreDiscardedItems(source, changes.sourceChanged), region.sourceStart);
  revisedChanged.set(restoreDiscardedItems(revised, changes.revisedChanged), region.revisedStart);
  return { sourceChanged, revisedChanged };
}

function createRegion(source: ArrayLike<unknown>, revised: ArrayLike<unknown>): Region {
  return { sourceStart: 0, sourceEnd: source.length, revisedStart: 0, revisedEnd: revised.length };
}
