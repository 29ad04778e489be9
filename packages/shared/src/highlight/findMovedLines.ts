import { classifyCharacter } from './classifyCharacter';
import { createWorkMeter } from './createWorkMeter';
import type { ChangeBlock, LineMove } from './types';
import { createLineKey } from '../diff/createLineKey';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions, DiffLine } from '../types/diff';

/** The letters and digits that a run needs. An ideograph counts twice. */
const MIN_MOVE_WEIGHT = 12;
/** The deleted occurrences of a line that are tried, which keeps repeated lines linear. */
const MAX_CANDIDATE_COUNT = 8;
/** Bounds the work on a long line that has no letters. */
const MAX_WEIGHED_LENGTH = 200;
const MAX_LINES_PER_YIELD = 1_000;

interface Occurrences {
  deletedIndexes: number[];
  /** Every entry of `deletedIndexes` before this position is part of a move. */
  firstUnusedPosition: number;
  insertedCount: number;
}

/**
 * The unmoved changed lines by line index. Lines with equal keys share one `Occurrences` object, so
 * lines are compared by identity.
 */
interface ChangedLines {
  deleted: (Occurrences | undefined)[];
  inserted: (Occurrences | undefined)[];
}

/** Finds the runs of lines that were deleted in one location and inserted unchanged in another. */
export function* findMovedLines(
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
  options: ComparisonOptions,
): SlicedTask<Map<number, LineMove>> {
  const moves = new Map<number, LineMove>();
  // A minimal diff has no line on both sides of one block.
  if (blocks.length < 2) return moves;

  const changedLines = yield* indexChangedLines(lines, blocks, options);
  const { deleted, inserted } = changedLines;
  const recordWork = createWorkMeter();
  for (const block of blocks) {
    for (
      let insertedIndex = block.insertStartIndex;
      insertedIndex < block.endIndex;
      insertedIndex++
    ) {
      const occurrences = inserted[insertedIndex];
      if (recordWork(lines[insertedIndex].text)) yield;
      if (!occurrences || measureWeight(lines, insertedIndex, 1) === 0) continue;

      const run = findLongestRun(changedLines, occurrences, insertedIndex);
      let { lineCount } = run;
      while (lineCount > 1 && lines[insertedIndex + lineCount - 1].text.trim() === '') lineCount--;
      const isRepeated = occurrences.deletedIndexes.length > 1 || occurrences.insertedCount > 1;
      if (lineCount === 1 && isRepeated) continue;
      if (measureWeight(lines, insertedIndex, lineCount) < MIN_MOVE_WEIGHT) continue;

      for (let offset = 0; offset < lineCount; offset++) {
        const isFirstLine = offset === 0;
        const sourceIndex = run.deletedIndex + offset;
        const revisedIndex = insertedIndex + offset;
        moves.set(sourceIndex, { targetLineIndex: revisedIndex, isFirstLine });
        moves.set(revisedIndex, { targetLineIndex: sourceIndex, isFirstLine });
        deleted[sourceIndex] = undefined;
        inserted[revisedIndex] = undefined;
        if ((offset + 1) % MAX_LINES_PER_YIELD === 0) yield;
      }
    }
  }
  return moves;
}

/** Leaves out the inserted lines that equal no deleted line. */
function* indexChangedLines(
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
  options: ComparisonOptions,
): SlicedTask<ChangedLines> {
  const { length } = lines;
  const changedLines: ChangedLines = { deleted: new Array(length), inserted: new Array(length) };
  const occurrencesByKey = new Map<string, Occurrences>();
  const recordWork = createWorkMeter();
  for (const block of blocks) {
    for (let index = block.startIndex; index < block.insertStartIndex; index++) {
      const key = createLineKey(lines[index].text, options);
      let occurrences = occurrencesByKey.get(key);
      if (!occurrences) {
        occurrences = { deletedIndexes: [], firstUnusedPosition: 0, insertedCount: 0 };
        occurrencesByKey.set(key, occurrences);
      }
      occurrences.deletedIndexes.push(index);
      changedLines.deleted[index] = occurrences;
      if (recordWork(key)) yield;
    }
  }
  for (const block of blocks) {
    for (let index = block.insertStartIndex; index < block.endIndex; index++) {
      const key = createLineKey(lines[index].text, options);
      const occurrences = occurrencesByKey.get(key);
      if (occurrences) occurrences.insertedCount++;
      changedLines.inserted[index] = occurrences;
      if (recordWork(key)) yield;
    }
  }
  return changedLines;
}

function findLongestRun(
  { deleted, inserted }: ChangedLines,
  occurrences: Occurrences,
  insertedIndex: number,
): { deletedIndex: number; lineCount: number } {
  const { deletedIndexes } = occurrences;
  let position = occurrences.firstUnusedPosition;
  while (position < deletedIndexes.length && !deleted[deletedIndexes[position]]) position++;
  occurrences.firstUnusedPosition = position;

  let longestRun = { deletedIndex: -1, lineCount: 0 };
  for (const deletedIndex of deletedIndexes.slice(position, position + MAX_CANDIDATE_COUNT)) {
    let lineCount = 0;
    while (
      deleted[deletedIndex + lineCount] &&
      deleted[deletedIndex + lineCount] === inserted[insertedIndex + lineCount]
    ) {
      lineCount++;
    }
    if (lineCount > longestRun.lineCount) longestRun = { deletedIndex, lineCount };
  }
  return longestRun;
}

/** Counts letters and digits, and stops at `MIN_MOVE_WEIGHT`. */
function measureWeight(lines: readonly DiffLine[], startIndex: number, lineCount: number): number {
  let weight = 0;
  for (let index = startIndex; index < startIndex + lineCount; index++) {
    for (const character of lines[index].text.trim().slice(0, MAX_WEIGHED_LENGTH)) {
      const characterClass = classifyCharacter(character.codePointAt(0)!);
      if (characterClass !== 'other') weight += characterClass === 'ideograph' ? 2 : 1;
      if (weight >= MIN_MOVE_WEIGHT) return weight;
    }
  }
  return weight;
}
