import { createWorkMeter } from './createWorkMeter';
import { findTokenEdits } from './findTokenEdits';
import { tokenizeLine, type Token } from './tokenizeLine';
import type { TextSpan } from './types';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions, DiffLine } from '../types/diff';

/** The tokens of consecutive lines, and the line of each. */
interface TokenSequence {
  tokens: Token[];
  lineIndexes: number[];
}

/**
 * Compares the words of the lines in `region`, regardless of line breaks and spacing. Returns the
 * spans by line index; a line whose words only changed position has none.
 */
export function* highlightReflowedLines(
  lines: readonly DiffLine[],
  region: Region,
  options: ComparisonOptions,
): SlicedTask<Map<number, TextSpan[]>> {
  const source = yield* tokenizeLines(lines, region.sourceStart, region.sourceEnd);
  const revised = yield* tokenizeLines(lines, region.revisedStart, region.revisedEnd);
  const edits = yield* findTokenEdits(source.tokens, revised.tokens, options);
  const spansByLineIndex = new Map<number, TextSpan[]>();
  yield;
  for (const edit of edits ?? []) {
    appendSpans(spansByLineIndex, source, edit.sourceStart, edit.sourceEnd);
    appendSpans(spansByLineIndex, revised, edit.revisedStart, edit.revisedEnd);
  }
  return spansByLineIndex;
}

function* tokenizeLines(
  lines: readonly DiffLine[],
  startIndex: number,
  endIndex: number,
): SlicedTask<TokenSequence> {
  const sequence: TokenSequence = { tokens: [], lineIndexes: [] };
  const recordWork = createWorkMeter();
  for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
    const { text } = lines[lineIndex];
    for (const token of yield* tokenizeLine(text)) {
      sequence.tokens.push(token);
      sequence.lineIndexes.push(lineIndex);
    }
    if (recordWork(text)) yield;
  }
  return sequence;
}

/** Appends one span to each line that holds tokens from `startIndex` to `endIndex`. */
function appendSpans(
  spansByLineIndex: Map<number, TextSpan[]>,
  { tokens, lineIndexes }: TokenSequence,
  startIndex: number,
  endIndex: number,
): void {
  let index = startIndex;
  while (index < endIndex) {
    const lineIndex = lineIndexes[index];
    const { start } = tokens[index];
    while (index < endIndex && lineIndexes[index] === lineIndex) index++;
    const spans = spansByLineIndex.get(lineIndex) ?? [];
    spans.push({ start, end: tokens[index - 1].end });
    spansByLineIndex.set(lineIndex, spans);
  }
}
