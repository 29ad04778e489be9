import type { Token } from './tokenizeLine';
import type { Region } from '../diff/types';

const CLOSING_PUNCTUATION = '.,;:!?)]”。、！？）」،؟';

/**
 * Shifts each pure insertion or deletion that has equivalent positions to the one with the most
 * natural boundaries: `One{+. Two+}.` becomes `One. {+Two.+}`.
 */
export function slideTokenEdits(
  edits: readonly Region[],
  source: readonly Token[],
  revised: readonly Token[],
): Region[] {
  const slidEdits: Region[] = [];
  edits.forEach((edit, index) => {
    const { sourceStart, sourceEnd, revisedStart, revisedEnd } = edit;
    // At least one common token stays between two edits.
    const minShift = (slidEdits.at(-1)?.sourceEnd ?? -1) + 1 - sourceStart;
    const maxShift = (edits[index + 1]?.sourceStart ?? source.length + 1) - 1 - sourceEnd;
    let shift = 0;
    if (sourceStart === sourceEnd) {
      shift = findBestShift(revised, revisedStart, revisedEnd, minShift, maxShift);
    } else if (revisedStart === revisedEnd) {
      shift = findBestShift(source, sourceStart, sourceEnd, minShift, maxShift);
    }
    slidEdits.push({
      sourceStart: sourceStart + shift,
      sourceEnd: sourceEnd + shift,
      revisedStart: revisedStart + shift,
      revisedEnd: revisedEnd + shift,
    });
  });
  return slidEdits;
}

/** Among equal scores the last position wins, so that an edit follows what it repeats. */
function findBestShift(
  tokens: readonly Token[],
  start: number,
  end: number,
  minShift: number,
  maxShift: number,
): number {
  let shift = 0;
  while (shift > minShift && tokens[start + shift - 1].text === tokens[end + shift - 1].text)
    shift--;
  let bestShift = shift;
  for (let bestScore = 0; ; shift++) {
    const score = scoreBoundary(tokens, start + shift) + scoreBoundary(tokens, end + shift);
    if (score >= bestScore) {
      bestScore = score;
      bestShift = shift;
    }
    if (shift >= maxShift || tokens[start + shift].text !== tokens[end + shift].text)
      return bestShift;
  }
}

function scoreBoundary(tokens: readonly Token[], index: number): number {
  if (index === 0 || index === tokens.length) return 3;
  const previousToken = tokens[index - 1];
  const punctuationScore = CLOSING_PUNCTUATION.includes(previousToken.text) ? 1 : 0;
  return punctuationScore + (previousToken.end === tokens[index].start ? 0 : 2);
}
