import type { ChangeBlock } from './types';

/** Returns the index of the first block that ends after `lineIndex`, or `blocks.length`. */
export function findBlockIndex(blocks: readonly ChangeBlock[], lineIndex: number): number {
  let lowIndex = 0;
  let highIndex = blocks.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (blocks[middleIndex].endIndex > lineIndex) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
