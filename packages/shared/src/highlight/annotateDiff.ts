import { findMovedLines } from './findMovedLines';
import { findRewrappedBlocks } from './findRewrappedBlocks';
import { createWorkMeter } from './createWorkMeter';
import type { ChangeBlock, DiffAnnotations, LineEnding } from './types';
import { createLineKey } from '../diff/createLineKey';
import { splitLinesInSlices } from '../diff/splitLinesInSlices';
import type { SlicedTask } from '../scheduling/slicedTask';
import { endsWithLineBreak } from '../text/splitLines';
import type { ComparisonInput, DiffLine } from '../types/diff';

const CHUNK_LENGTH = 65_536;

/** `lines` can disagree with `input`, as in a snapshot whose stored data was altered. */
export function* annotateDiff(
  input: ComparisonInput,
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
): SlicedTask<DiffAnnotations> {
  const movesByLineIndex = yield* findMovedLines(lines, blocks, input);
  yield;
  const ignoredSourceTextsByLineIndex = yield* findIgnoredDifferences(input, lines);
  const rewrappedLineIndexes = yield* findRewrappedBlocks(lines, blocks, input);
  const source = yield* detectLineEnding(input.sourceText);
  const revised = yield* detectLineEnding(input.revisedText);
  return {
    movesByLineIndex,
    ignoredSourceTextsByLineIndex,
    rewrappedLineIndexes,
    lineEndingDifference: source && revised && source !== revised ? { source, revised } : null,
    finalNewlineSide: findFinalNewlineSide(input),
  };
}

function* findIgnoredDifferences(
  input: ComparisonInput,
  lines: readonly DiffLine[],
): SlicedTask<Map<number, string>> {
  const sourceTextsByLineIndex = new Map<number, string>();
  if (input.caseMode === 'sensitive' && input.whitespaceMode === 'exact') {
    return sourceTextsByLineIndex;
  }
  const sourceLines = yield* splitLinesInSlices(input.sourceText);
  yield;
  const recordWork = createWorkMeter();
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const { type, sourceLineNo, text } = lines[lineIndex];
    const sourceText = type === 'equal' ? sourceLines[(sourceLineNo ?? 0) - 1] : undefined;
    if (
      sourceText !== undefined &&
      sourceText !== text &&
      createLineKey(sourceText, input) === createLineKey(text, input)
    ) {
      sourceTextsByLineIndex.set(lineIndex, sourceText);
    }
    if (recordWork(text)) yield;
  }
  return sourceTextsByLineIndex;
}

/** Returns null for a text without a line break. */
function* detectLineEnding(text: string): SlicedTask<LineEnding | null> {
  if (!text.includes('\r')) return text.includes('\n') ? 'lf' : null;
  const endings = new Set<LineEnding>();
  for (const chunk of splitIntoChunks(text)) {
    const remainder = chunk.replaceAll('\r\n', '');
    if (remainder.length < chunk.length) endings.add('crlf');
    if (remainder.includes('\r')) endings.add('cr');
    if (remainder.includes('\n')) endings.add('lf');
    if (endings.size > 1) return 'mixed';
    yield;
  }
  return Array.from(endings)[0];
}

/** Each chunk consists of whole lines with their line breaks. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  const lineBreakPattern = /\r\n?|\n/g;
  for (let start = 0; start < text.length;) {
    lineBreakPattern.lastIndex = start + CHUNK_LENGTH;
    const end = lineBreakPattern.test(text) ? lineBreakPattern.lastIndex : text.length;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function findFinalNewlineSide(input: ComparisonInput): DiffAnnotations['finalNewlineSide'] {
  const { sourceText, revisedText } = input;
  if (sourceText === '' || revisedText === '') return null;
  if (endsWithLineBreak(sourceText) === endsWithLineBreak(revisedText)) return null;
  return endsWithLineBreak(sourceText) ? 'source' : 'revised';
}
