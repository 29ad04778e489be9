import type { Region } from './types';

/** Returns `region` without the items that match at its start and at its end. */
export function trimCommonEnds<Item>(
  source: ArrayLike<Item>,
  revised: ArrayLike<Item>,
  region: Region,
): Region {
  let { sourceStart, sourceEnd, revisedStart, revisedEnd } = region;
  while (
    sourceStart < sourceEnd &&
    revisedStart < revisedEnd &&
    source[sourceStart] === revised[revisedStart]
  ) {
    sourceStart++;
    revisedStart++;
  }
  while (
    sourceStart < sourceEnd &&
    revisedStart < revisedEnd &&
    source[sourceEnd - 1] === revised[revisedEnd - 1]
  ) {
    sourceEnd--;
    revisedEnd--;
  }
  return { sourceStart, sourceEnd, revisedStart, revisedEnd };
}
