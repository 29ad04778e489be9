import type { InternedKeys } from './internKeys';
import type { SlicedTask } from '../scheduling/slicedTask';

export interface ReducedSide {
  /** The retained items. */
  ids: Int32Array;
  /** The index that each retained item had before. */
  originalIndexes: Int32Array;
  /** One flag per original item: 1 if it was discarded. */
  discarded: Uint8Array;
}

export interface ReducedSides {
  source: ReducedSide;
  revised: ReducedSide;
  /** The size of the multiset intersection, which no common subsequence can exceed. */
  maxMatchCount: number;
}

/**
 * Removes the items that the other side does not contain. They are in no common subsequence, so
 * the script stays minimal while the search has a smaller N and D.
 */
export function* discardOneSidedItems(keys: InternedKeys): SlicedTask<ReducedSides> {
  const { sourceIds, revisedIds } = keys;
  const idCount = sourceIds.length + 1;
  const sourceCounts = countIds(sourceIds, idCount);
  const revisedCounts = countIds(revisedIds, idCount);
  yield;
  const source = reduceSide(sourceIds, revisedCounts);
  const revised = reduceSide(revisedIds, sourceCounts);
  yield;
  return { source, revised, maxMatchCount: sumMinimums(sourceCounts, revisedCounts) };
}

/** Converts the changed flags of the retained items into flags for the original items. */
export function restoreDiscardedItems(side: ReducedSide, changed: Uint8Array): Uint8Array {
  const originalChanged = side.discarded.slice();
  for (let index = changed.indexOf(1); index !== -1; index = changed.indexOf(1, index + 1)) {
    originalChanged[side.originalIndexes[index]] = 1;
  }
  return originalChanged;
}

function countIds(ids: Int32Array, idCount: number): Int32Array {
  const counts = new Int32Array(idCount);
  for (let index = 0, { length } = ids; index < length; index++) counts[ids[index]]++;
  return counts;
}

function reduceSide(originalIds: Int32Array, otherSideCounts: Int32Array): ReducedSide {
  const { length } = originalIds;
  const ids = new Int32Array(length);
  const originalIndexes = new Int32Array(length);
  const discarded = new Uint8Array(length);
  let retainedCount = 0;
  for (let index = 0; index < length; index++) {
    const id = originalIds[index];
    if (otherSideCounts[id] === 0) {
      discarded[index] = 1;
    } else {
      ids[retainedCount] = id;
      originalIndexes[retainedCount++] = index;
    }
  }
  return { ids: ids.subarray(0, retainedCount), originalIndexes, discarded };
}

function sumMinimums(sourceCounts: Int32Array, revisedCounts: Int32Array): number {
  let sum = 0;
  for (let id = 1, { length } = sourceCounts; id < length; id++) {
    const sourceCount = sourceCounts[id];
    const revisedCount = revisedCounts[id];
    sum += sourceCount < revisedCount ? sourceCount : revisedCount;
  }
  return sum;
}
