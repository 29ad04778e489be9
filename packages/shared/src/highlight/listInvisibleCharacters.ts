import { findInvisibleRuns } from './findInvisibleRuns';
import { createClusterMask } from './graphemes';
import type { InvisibleCharacter } from './types';

export type InvisibleCharacterCount = InvisibleCharacter & { count: number };

/**
 * Counts the invisible characters of a line, in order of first occurrence. A space counts only at
 * an edge of the line or beside another space.
 */
export function listInvisibleCharacters(text: string): InvisibleCharacterCount[] {
  const counts = new Map<InvisibleCharacter, number>();
  const runs = findInvisibleRuns(text, createClusterMask(text), { start: 0, end: text.length });
  for (const { character, count } of runs) {
    counts.set(character, (counts.get(character) ?? 0) + count);
  }
  return Array.from(counts, ([character, count]) => ({ ...character, count }));
}
