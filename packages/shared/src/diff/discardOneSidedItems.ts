import { ABSENT_ID, type InternedKeys } from './internKeys';

export interface ReducedSide {
  /** The retained items. */
  ids: Int32Array;
  /** The index that each retained item had before. */
  originalIndexes: Int32Array;
  /** One flag per original item: 1 if it was discarded. */
  discarded: Uint8Array;
}

/**
 * Removes the items that the other side does not contain. They are in no common subsequence, so
 * the script stays minimal while the search has a smaller N and D.
 */
export function discardOneSidedItems({ sourceIds, revisedIds }: InternedKeys): {
  source: ReducedSide;
  revised: ReducedSide;
} {
  const isShared = new Uint8Array(sourceIds.length + 1);
  for (let index = 0, { length } = revisedIds; index < length; index++) {
    isShared[revisedIds[index]] = 1;
  }
  isShared[ABSENT_ID] = 0;
  return { source: reduceSide(sourceIds, isShared), revised: reduceSide(revisedIds, isShared) };
}

/** Converts the changed flags of the retained items into flags for the original items. */
export function restoreDiscardedItems(side: ReducedSide, changed: Uint8Array): Uint8Array {
  const originalChanged = side.discarded.slice();
  for (let index = changed.indexOf(1); index !== -1; index = changed.indexOf(1, index + 1)) {
    originalChanged[side.originalIndexes[index]] = 1;
  }
  return originalChanged;
}

function reduceSide(originalIds: Int32Array, isShared: Uint8Array): ReducedSide {
  const { length } = originalIds;
  const ids = new Int32Array(length);
  const originalIndexes = new Int32Array(length);
  const discarded = new Uint8Array(length);
  let retainedCount = 0;
  for (let index = 0; index < length; index++) {
    const id = originalIds[index];
    if (isShared[id] === 0) {
      discarded[index] = 1;
    } else {
      ids[retainedCount] = id;
      originalIndexes[retainedCount++] = index;
    }
  }
  return { ids: ids.subarray(0, retainedCount), originalIndexes, discarded };
}
