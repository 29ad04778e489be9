import { describeInvisibleCharacter } from './describeInvisibleCharacter';
import { findClusterStart, type ClusterMask } from './graphemes';
import type { InvisibleCharacter, TextSpan } from './types';

/** Consecutive occurrences of one invisible character. */
export interface InvisibleRun extends TextSpan {
  character: InvisibleCharacter;
  count: number;
}

const SPACE = 0x20;
const DELETE = 0x7f;
const EMOJI_PATTERN = /^(?:\p{Extended_Pictographic}|[#*0-9]\ufe0f\u20e3)/u;
/** A black flag followed by tags is the flag of a region, such as Wales. */
const TAG_SEQUENCE_BASE = '\u{1f3f4}';

/**
 * Finds the invisible characters within `span`. It leaves out the parts of an emoji and a single
 * space between two other characters.
 */
export function findInvisibleRuns(text: string, mask: ClusterMask, span: TextSpan): InvisibleRun[] {
  const runs: InvisibleRun[] = [];
  let clusterStart = findClusterStart(mask, span.start);
  for (let start = span.start, end = start; start < span.end; start = end) {
    if (mask[start] === 0) clusterStart = start;
    const codePoint = text.codePointAt(start)!;
    end = start + (codePoint > 0xffff ? 2 : 1);
    if (codePoint > SPACE && codePoint < DELETE) continue;
    if (codePoint === SPACE && isWordSeparator(text, start)) continue;
    const character = describeInvisibleCharacter(codePoint);
    if (!character) continue;
    if (clusterStart < start && isEmojiPart(text, clusterStart, character)) continue;

    const previousRun = runs.at(-1);
    if (previousRun?.end === start && previousRun.character === character) {
      previousRun.end = end;
      previousRun.count++;
    } else {
      runs.push({ start, end, character, count: 1 });
    }
  }
  return runs;
}

function isWordSeparator(text: string, offset: number): boolean {
  const isAtEdge = offset === 0 || offset === text.length - 1;
  return !isAtEdge && text[offset - 1] !== ' ' && text[offset + 1] !== ' ';
}

function isEmojiPart(text: string, clusterStart: number, character: InvisibleCharacter): boolean {
  if (character.nameKey === 'tag') return text.startsWith(TAG_SEQUENCE_BASE, clusterStart);
  return (
    (character.nameKey === 'zeroWidthJoiner' || character.nameKey === 'variationSelector') &&
    EMOJI_PATTERN.test(text.slice(clusterStart, clusterStart + 3))
  );
}
