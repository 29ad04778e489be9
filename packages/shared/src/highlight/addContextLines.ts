import type { Region } from '../diff/types';

const CONTEXT_LINE_COUNT = 2;

/**
 * Extends a reflowed `paragraph` where an edge of `leaf` cuts through it. The words at such a cut
 * can lie before it on one side and after it on the other, and would otherwise count as edits.
 */
export function addContextLines(
  texts: readonly string[],
  paragraph: Region,
  leaf: Region,
  section: Region,
): Region {
  /** Counts the non-blank lines from `position` towards `limit`, which is exclusive. */
  function countContextLines(position: number, limit: number, step: 1 | -1): number {
    const maxCount = Math.min(CONTEXT_LINE_COUNT, Math.abs(limit - position));
    let count = 0;
    while (count < maxCount && texts[position + count * step].trim() !== '') count++;
    return count;
  }

  const context = { ...paragraph };
  if (paragraph.sourceStart === leaf.sourceStart && paragraph.revisedStart === leaf.revisedStart) {
    context.sourceStart -= countContextLines(leaf.sourceStart - 1, section.sourceStart - 1, -1);
    context.revisedStart -= countContextLines(leaf.revisedStart - 1, section.revisedStart - 1, -1);
  }
  if (paragraph.sourceEnd === leaf.sourceEnd && paragraph.revisedEnd === leaf.revisedEnd) {
    context.sourceEnd += countContextLines(leaf.sourceEnd, section.sourceEnd, 1);
    context.revisedEnd += countContextLines(leaf.revisedEnd, section.revisedEnd, 1);
  }
  return context;
}
