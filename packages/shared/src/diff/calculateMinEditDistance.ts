import type { InternedKeys } from './internKeys';

/** A lower bound of D: no common subsequence is larger than the multiset intersection. */
export function calculateMinEditDistance({ sourceIds, revisedIds }: InternedKeys): number {
  const sourceLength = sourceIds.length;
  const revisedLength = revisedIds.length;
  const unmatchedCounts = new Int32Array(sourceLength + 1);
  for (let index = 0; index < sourceLength; index++) unmatchedCounts[sourceIds[index]]++;

  let matchCount = 0;
  for (let index = 0; index < revisedLength; index++) {
    if (unmatchedCounts[revisedIds[index]]-- > 0) matchCount++;
  }
  return sourceLength + revisedLength - 2 * matchCount;
}
