import { findBlockIndex } from '../highlight/findBlockIndex';
import type { ChangeBlock } from '../highlight/types';

/** The line indexes of the first, middle and last visible rows. */
export interface VisibleLines {
  first: number;
  middle: number;
  last: number;
}

export interface ChangePosition {
  /** Null when the reader is between two blocks. */
  currentIndex: number | null;
  previousIndex: number;
  nextIndex: number;
}

/**
 * The current block is the one at or after `selectedLineIndex` while it is visible, else the
 * first one in the upper half of the viewport. Stepping wraps at both ends.
 */
export function findChangePosition(
  blocks: readonly ChangeBlock[],
  selectedLineIndex: number | null,
  visibleLines: VisibleLines,
): ChangePosition {
  const firstIndex = findBlockIndex(blocks, visibleLines.first);
  const selectedIndex = selectedLineIndex === null ? -1 : findBlockIndex(blocks, selectedLineIndex);

  let currentIndex: number | null = null;
  if (selectedIndex >= firstIndex && blocks[selectedIndex]?.startIndex <= visibleLines.last) {
    currentIndex = selectedIndex;
  } else if (blocks[firstIndex]?.startIndex <= visibleLines.middle) {
    currentIndex = firstIndex;
  }

  const previousIndex = (currentIndex ?? firstIndex) - 1;
  const nextIndex = currentIndex === null ? firstIndex : currentIndex + 1;
  return {
    currentIndex,
    previousIndex: previousIndex < 0 ? blocks.length - 1 : previousIndex,
    nextIndex: nextIndex < blocks.length ? nextIndex : 0,
  };
}
