import type { ChangeBlock } from './types';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { DiffLine } from '../types/diff';

/**
 * The changed lines, ordered so that each side of a section is one range. A `position` is an index
 * into these arrays, and a `Region` holds positions.
 */
export interface Arrangement {
  texts: string[];
  lineIndexes: number[];
  /** The position of each changed line, by line index. */
  positions: Int32Array;
  /** The section of each block, by block index. */
  sections: Region[];
}

const MAX_SEPARATOR_LINE_COUNT = 3;
const LINES_PER_YIELD = 1_000;

/**
 * A section is a run of blocks that only blank lines separate; those lines appear on both of its
 * sides. The diff matches blank lines arbitrarily, so an inserted paragraph can put the two versions
 * of its neighbours into different blocks.
 */
export function* arrangeSections(
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
): SlicedTask<Arrangement> {
  const positions = new Int32Array(lines.length);
  const arrangement: Arrangement = { texts: [], lineIndexes: [], positions, sections: [] };
  const { texts, lineIndexes, sections } = arrangement;

  function appendLines(startIndex: number, endIndex: number, skippedType: DiffLine['type']): void {
    for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
      if (lines[lineIndex].type === skippedType) continue;
      positions[lineIndex] = texts.length;
      texts.push(lines[lineIndex].text);
      lineIndexes.push(lineIndex);
    }
  }

  let yieldPosition = LINES_PER_YIELD;
  while (sections.length < blocks.length) {
    let lastBlockIndex = sections.length;
    const { startIndex } = blocks[lastBlockIndex];
    while (isBlankBetween(lines, blocks[lastBlockIndex], blocks[lastBlockIndex + 1])) {
      if (++lastBlockIndex % LINES_PER_YIELD === 0) yield;
    }
    const { endIndex } = blocks[lastBlockIndex];
    const sideEnds = [texts.length];
    for (const skippedType of ['insert', 'delete'] as const) {
      for (let index = startIndex; index < endIndex; index += LINES_PER_YIELD) {
        appendLines(index, Math.min(endIndex, index + LINES_PER_YIELD), skippedType);
        if (texts.length < yieldPosition) continue;
        yieldPosition = texts.length + LINES_PER_YIELD;
        yield;
      }
      sideEnds.push(texts.length);
    }
    const [sourceStart, sourceEnd, revisedEnd] = sideEnds;
    const section = { sourceStart, sourceEnd, revisedStart: sourceEnd, revisedEnd };
    while (sections.length <= lastBlockIndex) sections.push(section);
  }
  return arrangement;
}

function isBlankBetween(
  lines: readonly DiffLine[],
  block: ChangeBlock,
  nextBlock: ChangeBlock | undefined,
): boolean {
  if (!nextBlock || nextBlock.startIndex - block.endIndex > MAX_SEPARATOR_LINE_COUNT) return false;
  for (let index = block.endIndex; index < nextBlock.startIndex; index++) {
    if (lines[index].text.trim() !== '') return false;
  }
  return true;
}
