import { createClusterMask, findClusterEnd, findClusterStart } from './graphemes';
import type { LineSegment } from './types';

/** In UTF-16 code units. Only a single grapheme cluster can exceed it. */
export const MAX_SEGMENT_BLOCK_LENGTH = 1_500;
/** How far before the limit a block can end in order to end with a space. */
const MAX_SPACE_DISTANCE = 200;

/** Cuts a long line into blocks, because iOS renders a very tall `Text` blank. */
export function splitSegments(segments: readonly LineSegment[]): LineSegment[][] {
  const cuts = findCuts(segments.map((segment) => segment.text).join(''));
  const blocks: LineSegment[][] = [[]];
  let offset = 0;
  for (const segment of segments) {
    let { text } = segment;
    let cut = cuts[blocks.length - 1];
    for (; cut !== undefined && cut < offset + text.length; cut = cuts[blocks.length - 1]) {
      if (cut > offset) {
        // The label follows the last part of its segment.
        blocks.at(-1)!.push({ ...segment, text: text.slice(0, cut - offset), label: null });
      }
      blocks.push([]);
      text = text.slice(cut - offset);
      offset = cut;
    }
    blocks.at(-1)!.push({ ...segment, text });
    offset += text.length;
  }
  return blocks;
}

function findCuts(text: string): number[] {
  const cuts: number[] = [];
  if (text.length <= MAX_SEGMENT_BLOCK_LENGTH) return cuts;
  const mask = createClusterMask(text);
  for (let start = 0; text.length - start > MAX_SEGMENT_BLOCK_LENGTH;) {
    const limit = start + MAX_SEGMENT_BLOCK_LENGTH;
    const spaceEnd = text.lastIndexOf(' ', limit - 1) + 1;
    const cut = findClusterStart(mask, limit - spaceEnd <= MAX_SPACE_DISTANCE ? spaceEnd : limit);
    start = cut > start ? cut : findClusterEnd(mask, limit);
    if (start < text.length) cuts.push(start);
  }
  return cuts;
}
