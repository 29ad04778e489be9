// A block that only deletes or only inserts can slide down by one line when its first line equals
// the line after it, and up when its last line equals the line before it. Sliding keeps the length
// of the script, so it selects the most readable of the shortest scripts.

import type { Region } from './types';
import { processInChunks } from '../scheduling/processInChunks';
import type { SlicedTask } from '../scheduling/slicedTask';

const CHUNK_BLOCK_COUNT = 256;
const BLANK_LINE_PATTERN = /^[ \t]*$/;

interface LineKeys {
  source: readonly string[];
  revised: readonly string[];
}

/** Joins each block to a neighbour if it can, else ends it on a blank line if it can. */
export function* slideChangeBlocks(
  blocks: readonly Region[],
  keys: LineKeys,
): SlicedTask<Region[]> {
  const slidBlocks: Region[] = [];
  yield* processInChunks(blocks.length, CHUNK_BLOCK_COUNT, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      appendBlock(slidBlocks, blocks[index], keys);
    }
  });
  yield* processInChunks(slidBlocks.length, CHUNK_BLOCK_COUNT, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      slidBlocks[index] = slideToBlankLine(slidBlocks[index], keys);
    }
  });
  return slidBlocks;
}

/** Appends `block`, joined with each preceding block that it can meet. */
function appendBlock(blocks: Region[], block: Region, keys: LineKeys): void {
  let current = block;
  while (blocks.length > 0) {
    const previous = blocks[blocks.length - 1];
    const gap = current.sourceStart - previous.sourceEnd;
    const upDistance = measureSlide(current, -1, gap, keys);
    const downDistance = measureSlide(previous, 1, gap - upDistance, keys);
    if (upDistance + downDistance < gap) break;
    blocks.pop();
    current = {
      sourceStart: previous.sourceStart + downDistance,
      sourceEnd: current.sourceEnd - upDistance,
      revisedStart: previous.revisedStart + downDistance,
      revisedEnd: current.revisedEnd - upDistance,
    };
  }
  blocks.push(current);
}

/** Selects the last position that ends on a blank line, else the last position. */
function slideToBlankLine(block: Region, keys: LineKeys): Region {
  const downDistance = measureSlide(block, 1, Infinity, keys);
  const upDistance = measureSlide(block, -1, Infinity, keys);
  if (downDistance === 0 && upDistance === 0) return block;

  const isDeletion = block.sourceEnd > block.sourceStart;
  const sideKeys = isDeletion ? keys.source : keys.revised;
  const lastIndex = (isDeletion ? block.sourceEnd : block.revisedEnd) - 1;
  for (let distance = downDistance; distance >= -upDistance; distance--) {
    if (BLANK_LINE_PATTERN.test(sideKeys[lastIndex + distance])) return shiftBlock(block, distance);
  }
  return shiftBlock(block, downDistance);
}

/** Counts the lines, up to `maxDistance`, that `block` can slide up (−1) or down (1). */
function measureSlide(
  block: Region,
  direction: 1 | -1,
  maxDistance: number,
  keys: LineKeys,
): number {
  const isDeletion = block.sourceEnd > block.sourceStart;
  if (isDeletion && block.revisedEnd > block.revisedStart) return 0;

  const sideKeys = isDeletion ? keys.source : keys.revised;
  const start = isDeletion ? block.sourceStart : block.revisedStart;
  const length = (isDeletion ? block.sourceEnd : block.revisedEnd) - start;
  let index = direction === 1 ? start : start - 1;
  let distance = 0;
  // Beyond either end of the text, exactly one of the two keys is undefined.
  while (distance < maxDistance && sideKeys[index] === sideKeys[index + length]) {
    index += direction;
    distance++;
  }
  return distance;
}

function shiftBlock(block: Region, distance: number): Region {
  return {
    sourceStart: block.sourceStart + distance,
    sourceEnd: block.sourceEnd + distance,
    revisedStart: block.revisedStart + distance,
    revisedEnd: block.revisedEnd + distance,
  };
}
