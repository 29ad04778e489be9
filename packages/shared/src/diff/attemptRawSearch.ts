// Interning costs O(N + M) and the search about D² ÷ 3 steps, so a small D is found sooner on the
// raw keys. The constants below affect only speed: a completed attempt is exactly minimal.

import { findShortestScript } from './findShortestScript';
import { countRegionItems } from './regions';
import type { ChangedItems, Region } from './types';
import type { SlicedTask } from '../scheduling/slicedTask';

/** The number of search steps per item that take about as long as interning. */
const MAX_STEPS_PER_ITEM = 10;
/** Times √(N + M), the largest D that is found in that many steps. */
const MAX_DISTANCE_FACTOR = 4;
/** The projection is checked at each yield of the search. */
const STEPS_PER_ITEM_PER_YIELD = 0.25;
const MIN_STEP_COUNT_PER_YIELD = 256;

/** Returns null as soon as the search is projected to take longer than interning. */
export function* attemptRawSearch(
  sourceKeys: readonly string[],
  revisedKeys: readonly string[],
  region: Region,
  maxEditDistance: number,
): SlicedTask<ChangedItems | null> {
  const itemCount = countRegionItems(region);
  const stepCountPerYield = Math.max(
    MIN_STEP_COUNT_PER_YIELD,
    STEPS_PER_ITEM_PER_YIELD * itemCount,
  );
  const search = findShortestScript(sourceKeys, revisedKeys, region, {
    maxEditDistance: Math.min(maxEditDistance, MAX_DISTANCE_FACTOR * Math.sqrt(itemCount)),
    stepCountPerYield,
  });

  for (let stepCount = stepCountPerYield; ; stepCount += stepCountPerYield) {
    const { done, value } = search.next();
    if (done) return value;
    const projectedStepCount = stepCount / value;
    if (projectedStepCount > MAX_STEPS_PER_ITEM * itemCount) return null;
    yield;
  }
}
