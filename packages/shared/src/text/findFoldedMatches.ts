import { findFoldBoundary } from './findFoldBoundary';
import { foldSearchText } from './foldSearchText';

/** UTF-16 offsets. `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

/** One fold boundary, as an offset into the original text and into the folded text. */
interface FoldPosition {
  offset: number;
  foldedOffset: number;
}

/** Long steps skip text with few calls; the last step advances by one character. */
const STEP_LENGTHS = [512, 24, 1];

/**
 * Finds the first `maxCount` occurrences of `foldedQuery`, a result of `foldSearchText`. The ranges
 * are sorted, disjoint and refer to the original `text`.
 */
export function findFoldedMatches(
  text: string,
  foldedQuery: string,
  maxCount: number,
): MatchRange[] {
  if (foldedQuery === '') return [];
  const foldedRanges = findOccurrences(foldSearchText(text), foldedQuery, maxCount);
  return foldedRanges.length === 0 || preservesOffsets(text)
    ? foldedRanges
    : mapToOriginalRanges(text, foldedRanges);
}

function findOccurrences(text: string, query: string, maxCount: number): MatchRange[] {
  const ranges: MatchRange[] = [];
  let start = text.indexOf(query);
  while (start !== -1 && ranges.length < maxCount) {
    const end = start + query.length;
    ranges.push({ start, end });
    start = text.indexOf(query, end);
  }
  return ranges;
}

/** Equal total lengths are not sufficient: one character can grow while another shrinks. */
function preservesOffsets(text: string): boolean {
  const lowercaseText = text.toLowerCase();
  return lowercaseText.length === text.length && lowercaseText.normalize('NFC') === lowercaseText;
}

/** Widens each range to whole characters with their combining marks. */
function mapToOriginalRanges(text: string, foldedRanges: MatchRange[]): MatchRange[] {
  const ranges: MatchRange[] = [];
  let position: FoldPosition = { offset: 0, foldedOffset: 0 };
  for (const foldedRange of foldedRanges) {
    // The previous range already covers this one.
    if (foldedRange.end <= position.foldedOffset) continue;
    const start = seekBoundary(text, position, foldedRange.start);
    position = seekBoundary(text, start, foldedRange.end);
    if (position.foldedOffset < foldedRange.end) position = advancePosition(text, position, 1);
    ranges.push({ start: start.offset, end: position.offset });
  }
  return ranges;
}

/** Advances from `start` to the last boundary whose folded offset is at most `foldedOffset`. */
function seekBoundary(text: string, start: FoldPosition, foldedOffset: number): FoldPosition {
  let position = start;
  for (const stepLength of STEP_LENGTHS) {
    while (position.foldedOffset + stepLength <= foldedOffset && position.offset < text.length) {
      const nextPosition = advancePosition(text, position, stepLength);
      if (nextPosition.foldedOffset > foldedOffset) break;
      position = nextPosition;
    }
  }
  return position;
}

function advancePosition(text: string, position: FoldPosition, minLength: number): FoldPosition {
  const offset = findFoldBoundary(text, position.offset + minLength);
  const foldedLength = foldSearchText(text.slice(position.offset, offset)).length;
  return { offset, foldedOffset: position.foldedOffset + foldedLength };
}
