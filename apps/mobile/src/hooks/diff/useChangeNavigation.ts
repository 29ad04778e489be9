import { useMemo } from 'react';

import type { ChangeBlock, DiffFilter } from '@lineproof/shared/highlight/types';
import {
  findChangePosition,
  type VisibleLines,
} from '@lineproof/shared/viewport/findChangePosition';

import type { DiffRows } from './useDiffRows';

export interface ChangeNavigation {
  /** The number of blocks that the filter shows. */
  blockCount: number;
  currentIndex: number | null;
  currentBlock: ChangeBlock | null;
  showPrevious(): void;
  showNext(): void;
}

interface ChangeNavigationParameters {
  blocks: ChangeBlock[];
  filter: DiffFilter;
  rows: DiffRows;
  selectedLineIndex: number | null;
  visibleLines: VisibleLines;
  showLine(lineIndex: number): void;
}

export function useChangeNavigation({
  blocks,
  filter,
  rows,
  selectedLineIndex,
  visibleLines,
  showLine,
}: ChangeNavigationParameters): ChangeNavigation {
  const shownBlocks = useMemo(
    () => blocks.filter((block) => isBlockShown(block, filter)),
    [blocks, filter],
  );
  const position = findChangePosition(shownBlocks, selectedLineIndex, visibleLines);

  function showBlock({ startIndex, insertStartIndex, endIndex }: ChangeBlock): void {
    // Side by side, an unpaired insertion can come before the block's first deletion.
    const startsWithInsertion =
      insertStartIndex < endIndex &&
      rows.getRowIndex(insertStartIndex) < rows.getRowIndex(startIndex);
    showLine(startsWithInsertion ? insertStartIndex : startIndex);
  }

  return {
    blockCount: shownBlocks.length,
    currentIndex: position.currentIndex,
    currentBlock: position.currentIndex === null ? null : shownBlocks[position.currentIndex],
    showPrevious: () => showBlock(shownBlocks[position.previousIndex]),
    showNext: () => showBlock(shownBlocks[position.nextIndex]),
  };
}

function isBlockShown(block: ChangeBlock, filter: DiffFilter): boolean {
  if (filter === 'delete') return block.insertStartIndex > block.startIndex;
  if (filter === 'insert') return block.endIndex > block.insertStartIndex;
  return filter !== 'equal';
}
