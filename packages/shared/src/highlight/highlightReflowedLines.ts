import { createWorkMeter } from './createWorkMeter';
import { findTokenEdits } from './findTokenEdits';
import { tokenizeLine, type Token } from './tokenizeLine';
import type { TextSpan } from './types';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions } from '../types/diff';

/** The tokens of consecutive lines, and the line of each. */
interface TokenSequence {
  tokens: Token[];
  positions: number[];
}

/**
 * Compares the words of the lines in `region`, regardless of line breaks and spacing. Returns the
 * spans by position; a line whose words only changed position has none.
 */
export function* highlightReflowedLines(
  texts: readonly string[],
  region: Region,
  options: ComparisonOptions,
): SlicedTask<Map<number, TextSpan[]>> {
  const source = yield* tokenizeLines(texts, region.sourceStart, region.sourceEnd);
  const revised = yield* tokenizeLines(texts, region.revisedStart, region.revisedEnd);
  const edits = yield* findTokenEdits(source.tokens, revised.tokens, options);
  const spansByPosition = new Map<number, TextSpan[]>();
  yield;
  for (const edit of edits ?? []) {
    appendSpans(spansByPosition, source, edit.sourceStart, edit.sourceEnd);
    appendSpans(spansByPosition, revised, edit.revisedStart, edit.revisedEnd);
  }
  return spansByPosition;
}

function* tokenizeLines(
  texts: readonly string[],
  startIndex: number,
  endIndex: number,
): SlicedTask<TokenSequence> {
  const sequence: TokenSequence = { tokens: [], positions: [] };
  const recordWork = createWorkMeter();
  for (let position = startIndex; position < endIndex; position++) {
    const text = texts[position];
    for (const token of yield* tokenizeLine(text)) {
      sequence.tokens.push(token);
      sequence.positions.push(position);
    }
    if (recordWork(text)) yield;
  }
  return sequence;
}

/** Appends one span to each line that holds tokens from `startIndex` to `endIndex`. */
function appendSpans(
  spansByPosition: Map<number, TextSpan[]>,
  { tokens, positions }: TokenSequence,
  startIndex: number,
  endIndex: number,
): void {
  let index = startIndex;
  while (index < endIndex) {
    const position = positions[index];
    const { start } = tokens[index];
    while (index < endIndex && positions[index] === position) index++;
    const spans = spansByPosition.get(position) ?? [];
    spans.push({ start, end: tokens[index - 1].end });
    spansByPosition.set(position, spans);
  }
}
