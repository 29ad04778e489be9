import type { Region } from './types';

export function createWholeRegion(source: ArrayLike<unknown>, revised: ArrayLike<unknown>): Region {
  return { sourceStart: 0, sourceEnd: source.length, revisedStart: 0, revisedEnd: revised.length };
}

/** N + M. */
export function countRegionItems(region: Region): number {
  return region.sourceEnd - region.sourceStart + (region.revisedEnd - region.revisedStart);
}
