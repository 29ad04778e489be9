import { isInsideSurrogatePair, truncateCharacters } from './characters';
import { findFoldedMatches } from './findFoldedMatches';
import type { Side } from '../types/diff';
import type { SearchExcerpt } from '../types/records';

// The leading context is short so that the match is visible in a narrow list row.
const MAX_BEFORE_LENGTH = 24;
const MAX_MATCH_CHARACTER_COUNT = 120;
const MAX_AFTER_CHARACTER_COUNT = 80;

const LINE_BREAK_PATTERN = /\r\n?|\n/g;
const ELLIPSIS = '…';

/** Extracts the first match with context from its line. An ellipsis marks each truncated end. */
export function buildSearchExcerpt(
  side: Side,
  text: string,
  foldedQuery: string,
): SearchExcerpt | null {
  const [range] = findFoldedMatches(text, foldedQuery, 1);
  if (range === undefined) return null;

  const fullMatch = text.slice(range.start, range.end).replace(LINE_BREAK_PATTERN, ' ');
  const match = truncateCharacters(fullMatch, MAX_MATCH_CHARACTER_COUNT);
  return {
    side,
    before: getTextBefore(text, range.start),
    match,
    after: match === fullMatch ? getTextAfter(text, range.end) : ELLIPSIS,
  };
}

function getTextBefore(text: string, end: number): string {
  const lines = text.slice(Math.max(0, end - MAX_BEFORE_LENGTH - 1), end).split(LINE_BREAK_PATTERN);
  const context = lines[lines.length - 1];
  if (context.length <= MAX_BEFORE_LENGTH) return context.trimStart();
  return ELLIPSIS + context.slice(isInsideSurrogatePair(context, 1) ? 2 : 1).trimStart();
}

function getTextAfter(text: string, start: number): string {
  const maxLength = 2 * MAX_AFTER_CHARACTER_COUNT + 1;
  const [context] = text.slice(start, start + maxLength).split(LINE_BREAK_PATTERN);
  const truncatedContext = truncateCharacters(context, MAX_AFTER_CHARACTER_COUNT);
  return truncatedContext === context ? context : truncatedContext + ELLIPSIS;
}
