import { createWorkMeter } from './createWorkMeter';
import type { ChangeBlock } from './types';
import { createLineKey } from '../diff/createLineKey';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions, DiffLine } from '../types/diff';

/**
 * Finds the blocks whose lines were only split, joined or wrapped again. They have no changed word
 * to highlight. Returns the last line index of each.
 */
export function* findRewrappedBlocks(
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
  options: ComparisonOptions,
): SlicedTask<Set<number>> {
  const lastLineIndexes = new Set<number>();
  const recordWork = createWorkMeter();

  /** The non-blank lines, with single spaces between their words. */
  function* joinWords(startIndex: number, endIndex: number): SlicedTask<string> {
    const texts: string[] = [];
    for (let index = startIndex; index < endIndex; index++) {
      const words = createLineKey(lines[index].text, options).split(/[ \t]/).filter(Boolean);
      if (words.length > 0) texts.push(words.join(' '));
      if (recordWork(lines[index].text)) yield;
    }
    return texts.join('\n');
  }

  for (const { startIndex, insertStartIndex, endIndex } of blocks) {
    const hasBothSides = startIndex < insertStartIndex && insertStartIndex < endIndex;
    // One line that replaces one line has no break that could have moved.
    if (!hasBothSides || endIndex - startIndex === 2) continue;
    const source = yield* joinWords(startIndex, insertStartIndex);
    const revised = yield* joinWords(insertStartIndex, endIndex);
    if (source !== revised && source.replaceAll('\n', ' ') === revised.replaceAll('\n', ' ')) {
      lastLineIndexes.add(endIndex - 1);
    }
  }
  return lastLineIndexes;
}
