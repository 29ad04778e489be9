import type { Region } from './types';
import { processInChunks } from '../scheduling/processInChunks';
import type { SlicedTask } from '../scheduling/slicedTask';

const CHUNK_KEY_COUNT = 1024;
const SLOTS_PER_KEY = 4;
const MAX_PROBE_COUNT = 3;

export const ABSENT_ID = 0;

/** A key's ID is 1 + the index of its first occurrence in the source. */
export interface InternedKeys {
  sourceIds: Int32Array;
  /** `ABSENT_ID` for a key that the source does not contain. */
  revisedIds: Int32Array;
}

/** Returns the ID of `key`. An absent key is added with `newId`, unless that is `ABSENT_ID`. */
type KeyInterner = (key: string, newId: number) => number;

/** Replaces the keys in `region` with integers that match exactly when the keys match. */
export function* internKeys(
  sourceKeys: readonly string[],
  revisedKeys: readonly string[],
  { sourceStart, sourceEnd, revisedStart, revisedEnd }: Region,
): SlicedTask<InternedKeys> {
  const sourceIds = new Int32Array(sourceEnd - sourceStart);
  const revisedIds = new Int32Array(revisedEnd - revisedStart);
  const internKey = createKeyInterner(sourceKeys, sourceStart, sourceIds.length);

  yield* processInChunks(sourceIds.length, CHUNK_KEY_COUNT, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      sourceIds[index] = internKey(sourceKeys[sourceStart + index], index + 1);
    }
  });

  // Most revised keys continue a run of source keys, which one comparison confirms.
  const sourceLength = sourceIds.length;
  let predictedIndex = 0;
  yield* processInChunks(revisedIds.length, CHUNK_KEY_COUNT, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const key = revisedKeys[revisedStart + index];
      if (predictedIndex < sourceLength && key === sourceKeys[sourceStart + predictedIndex]) {
        revisedIds[index] = sourceIds[predictedIndex++];
      } else {
        const id = internKey(key, ABSENT_ID);
        revisedIds[index] = id;
        predictedIndex = id === ABSENT_ID ? predictedIndex + 1 : id;
      }
    }
  });
  return { sourceIds, revisedIds };
}

/**
 * `Map` hashes every character and inserts slowly on Hermes. An open-addressing table that hashes
 * only the length and three characters therefore holds most keys. A key whose slots are all taken
 * goes to a `Map`, so lines that agree in those characters still take constant time each.
 */
function createKeyInterner(
  sourceKeys: readonly string[],
  sourceStart: number,
  keyCount: number,
): KeyInterner {
  const hashRange = keyCount * SLOTS_PER_KEY + 1;
  const slotIds = new Int32Array(hashRange + MAX_PROBE_COUNT);
  const overflowIds = new Map<string, number>();

  return (key, newId) => {
    const { length } = key;
    const hash =
      length === 0
        ? 0
        : length * 7 +
          key.charCodeAt(length >> 3) * 1_021 +
          key.charCodeAt(length >> 1) * 104_729 +
          key.charCodeAt((length * 15) >> 4) * 15_485_863;
    let slot = hash % hashRange;
    for (const endSlot = slot + MAX_PROBE_COUNT; slot < endSlot; slot++) {
      const id = slotIds[slot];
      if (id === ABSENT_ID) {
        slotIds[slot] = newId;
        return newId;
      }
      if (sourceKeys[sourceStart + id - 1] === key) return id;
    }

    const overflowId = overflowIds.get(key);
    if (overflowId !== undefined) return overflowId;
    if (newId !== ABSENT_ID) overflowIds.set(key, newId);
    return newId;
  };
}
