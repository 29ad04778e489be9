import { findTokenEdits } from './findTokenEdits';
import { tokenizeLine, type Token } from './tokenizeLine';
import type { TextSpan } from './types';
import { createLineKey } from '../diff/createLineKey';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions } from '../types/diff';

export interface PairSpans {
  sourceSpans: TextSpan[];
  revisedSpans: TextSpan[];
}

/** The text between two common tokens, or between one and an edge of the line. */
interface Gap extends TextSpan {
  /** In a gap without tokens, both hold the whole gap. */
  leadingSpace: string;
  trailingSpace: string;
  hasTokens: boolean;
}

interface TokenizedLine {
  text: string;
  tokens: Token[];
  /** The part of the line that the whitespace mode does not ignore. */
  content: TextSpan;
}

const GAPS_PER_YIELD = 500;

/**
 * Compares two versions of a line. Whitespace takes no part in the token diff, where it would
 * outvote the words; it is compared afterwards, gap by gap.
 */
export function* highlightLinePair(
  sourceText: string,
  revisedText: string,
  options: ComparisonOptions,
): SlicedTask<PairSpans> {
  const source = yield* prepareLine(sourceText, options);
  const revised = yield* prepareLine(revisedText, options);
  const spans: PairSpans = { sourceSpans: [], revisedSpans: [] };
  const edits = yield* findTokenEdits(source.tokens, revised.tokens, options);
  if (edits === null) return spans;

  let editIndex = 0;
  let sourceStart = 0;
  let revisedStart = 0;
  for (let gapCount = 1; sourceStart <= source.tokens.length; gapCount++) {
    const edit = edits[editIndex]?.sourceStart === sourceStart ? edits[editIndex++] : undefined;
    const sourceEnd = edit?.sourceEnd ?? sourceStart;
    const revisedEnd = edit?.revisedEnd ?? revisedStart;
    const sourceGap = getGap(source, sourceStart, sourceEnd);
    const revisedGap = getGap(revised, revisedStart, revisedEnd);
    if (edit || sourceGap.leadingSpace !== revisedGap.leadingSpace) {
      appendSpan(spans.sourceSpans, source, sourceGap, revisedGap);
      appendSpan(spans.revisedSpans, revised, revisedGap, sourceGap);
    }
    sourceStart = sourceEnd + 1;
    revisedStart = revisedEnd + 1;
    if (gapCount % GAPS_PER_YIELD === 0) yield;
  }
  return spans;
}

function* prepareLine(text: string, options: ComparisonOptions): SlicedTask<TokenizedLine> {
  const tokens = yield* tokenizeLine(text);
  const contentText = createLineKey(text, { ...options, caseMode: 'sensitive' });
  const contentStart = text.indexOf(contentText);
  // A token can start or end with a space, when that space is part of a grapheme cluster.
  const start = Math.min(contentStart, tokens[0]?.start ?? contentStart);
  const end = Math.max(contentStart + contentText.length, tokens.at(-1)?.end ?? 0);
  return { text, tokens, content: { start, end } };
}

/** Returns the gap that holds the tokens from `startIndex` to `endIndex`. */
function getGap(line: TokenizedLine, startIndex: number, endIndex: number): Gap {
  const { text, tokens, content } = line;
  const start = startIndex > 0 ? tokens[startIndex - 1].end : content.start;
  const end = endIndex < tokens.length ? tokens[endIndex].start : content.end;
  const hasTokens = endIndex > startIndex;
  const leadingSpace = text.slice(start, hasTokens ? tokens[startIndex].start : end);
  const trailingSpace = hasTokens ? text.slice(tokens[endIndex - 1].end, end) : leadingSpace;
  return { start, end, leadingSpace, trailingSpace, hasTokens };
}

/** Appends `gap` less the whitespace that `otherGap` also has or that merely separates words. */
function appendSpan(spans: TextSpan[], line: TokenizedLine, gap: Gap, otherGap: Gap): void {
  let { start, end } = gap;
  const hasSameLeadingSpace = gap.leadingSpace === otherGap.leadingSpace;
  const hasSameTrailingSpace = gap.trailingSpace === otherGap.trailingSpace;
  if (gap.hasTokens) {
    if (hasSameLeadingSpace || (gap.leadingSpace === ' ' && start > 0)) {
      start += gap.leadingSpace.length;
    }
    if (hasSameTrailingSpace || (gap.trailingSpace === ' ' && end < line.text.length)) {
      end -= gap.trailingSpace.length;
    }
  } else if (hasSameLeadingSpace || hasSameTrailingSpace) {
    return;
  }
  if (start < end) spans.push({ start, end });
}
