import type { ChangedItems, Region } from './types';

/** Groups the flags into maximal runs of changes, in order. A match separates any two blocks. */
export function groupChangedItems({ sourceChanged, revisedChanged }: ChangedItems): Region[] {
  const blocks: Region[] = [];
  let sourceEnd = 0;
  let revisedEnd = 0;
  let nextDeletionIndex = findNextChange(sourceChanged, 0);
  let nextInsertionIndex = findNextChange(revisedChanged, 0);
  while (nextDeletionIndex !== Infinity || nextInsertionIndex !== Infinity) {
    const matchCount = Math.min(nextDeletionIndex - sourceEnd, nextInsertionIndex - revisedEnd);
    const sourceStart = sourceEnd + matchCount;
    const revisedStart = revisedEnd + matchCount;
    sourceEnd = sourceStart;
    revisedEnd = revisedStart;
    while (sourceChanged[sourceEnd] === 1) sourceEnd++;
    while (revisedChanged[revisedEnd] === 1) revisedEnd++;
    if (sourceEnd > sourceStart) nextDeletionIndex = findNextChange(sourceChanged, sourceEnd);
    if (revisedEnd > revisedStart) nextInsertionIndex = findNextChange(revisedChanged, revisedEnd);
    blocks.push({ sourceStart, sourceEnd, revisedStart, revisedEnd });
  }
  return blocks;
}

function findNextChange(changed: Uint8Array, startIndex: number): number {
  const index = changed.indexOf(1, startIndex);
  return index === -1 ? Infinity : index;
}
