import type { Region } from '../diff/types';

export function containsPosition(region: Region, position: number): boolean {
  return (
    (position >= region.sourceStart && position < region.sourceEnd) ||
    (position >= region.revisedStart && position < region.revisedEnd)
  );
}

export function listPositions(region: Region): number[] {
  const positions: number[] = [];
  for (let index = region.sourceStart; index < region.sourceEnd; index++) positions.push(index);
  for (let index = region.revisedStart; index < region.revisedEnd; index++) positions.push(index);
  return positions;
}

export function hasBothSides(region: Region): boolean {
  return region.sourceStart < region.sourceEnd && region.revisedStart < region.revisedEnd;
}

/** Returns the parts of `region` before, between and after `pairs`, including the empty ones. */
export function listRegionsBetweenPairs(
  region: Region,
  pairs: readonly { sourceIndex: number; revisedIndex: number }[],
): Region[] {
  const regions: Region[] = [];
  let { sourceStart, revisedStart } = region;
  for (const { sourceIndex, revisedIndex } of pairs) {
    regions.push({ sourceStart, sourceEnd: sourceIndex, revisedStart, revisedEnd: revisedIndex });
    sourceStart = sourceIndex + 1;
    revisedStart = revisedIndex + 1;
  }
  regions.push({ ...region, sourceStart, revisedStart });
  return regions;
}
