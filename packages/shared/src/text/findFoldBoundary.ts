import { isInsideSurrogatePair } from './characters';

/** Combining marks, Hangul vowels and finals, and Kirat Rai vowels. */
const COMPOSING_CHARACTER_PATTERN = /^[\p{M}\u1160-\u11ff\u{16d67}\u{16d68}]/u;

/**
 * Returns the first offset from `minOffset` at which `text` can be split so that folding the two
 * parts separately equals folding the whole. The result is at most `text.length`.
 */
export function findFoldBoundary(text: string, minOffset: number): number {
  let offset = Math.min(minOffset, text.length);
  while (
    isInsideSurrogatePair(text, offset) ||
    COMPOSING_CHARACTER_PATTERN.test(text.slice(offset, offset + 2))
  ) {
    offset += 1;
  }
  return offset;
}
