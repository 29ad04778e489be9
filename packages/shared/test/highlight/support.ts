import * as fc from 'fast-check';

import { compareTexts } from '../../src/diff/compareTexts';
import { createHighlighter } from '../../src/highlight/createHighlighter';
import { findChangeBlocks } from '../../src/highlight/findChangeBlocks';
import { renderWordDiff } from '../../src/highlight/renderWordDiff';
import { runToCompletion } from '../../src/scheduling/slicedTask';
import { CASE_MODES, WHITESPACE_MODES, type ComparisonInput } from '../../src/types/diff';

export const PROPERTY_PARAMETERS = { seed: 2027, numRuns: 300 };

const scheduler = {
  getTimeMs: () => 0,
  yieldToUi: async () => {},
  isCancelled: () => false,
  reportProgress: () => {},
};

/** A text is a string or an array of lines. */
export async function createDiff(source, revised, options = {}) {
  const input: ComparisonInput = {
    sourceText: Array.isArray(source) ? source.map((line) => `${line}\n`).join('') : source,
    revisedText: Array.isArray(revised) ? revised.map((line) => `${line}\n`).join('') : revised,
    caseMode: 'sensitive',
    whitespaceMode: 'exact',
    ...options,
  };
  const outcome = await compareTexts(input, scheduler);
  if (outcome.status !== 'completed') throw new Error(`The status is ${outcome.status}`);
  const { lines } = outcome;
  const blocks = findChangeBlocks(lines);
  return { input, lines, blocks, highlighter: createHighlighter(lines, blocks, input) };
}

export async function renderWords(source, revised, options = {}) {
  const { lines, input } = await createDiff(source, revised, options);
  return renderWordDiff(lines, input);
}

export function computeAllHighlights({ lines, highlighter }) {
  return lines.map((_, lineIndex) => runToCompletion(highlighter.computeHighlight(lineIndex)));
}

/** `Intl.Segmenter` is independent of the segmenter that the app uses. */
export function getClusterBoundaries(text) {
  const segments = new Intl.Segmenter('en', { granularity: 'grapheme' }).segment(text);
  return new Set([...Array.from(segments, ({ index }) => index), text.length]);
}

const WORDS = ['the ', 'The ', 'rent ', 'is ', 'payable ', 'monthly ', '12,000.50', "don't", '7'];
const SEPARATORS = [' ', '  ', '\t', ',', '.', '\u00a0', '\u200b', '\u0007'];
const CLUSTERS = ['支', '払', 'é', 'e\u0301', '\u0301', '👩‍💻', '🇯🇵', '🇯', '1️⃣', '𠮷', 'مُ'];
const JOINERS = ['\u200d', '\u200c', '\u0600', '\u1112\u1161', 'क्षि'];

export const lineArbitrary = fc
  .array(fc.constantFrom(...WORDS, ...WORDS, ...SEPARATORS, ...CLUSTERS, ...JOINERS), {
    maxLength: 12,
  })
  .map((parts) => parts.join(''));

/** The arguments of `createDiff`. Each source line is kept, edited, split, replaced or deleted. */
export const diffArgumentsArbitrary = fc
  .tuple(
    fc.array(fc.tuple(fc.oneof(lineArbitrary, fc.constant('')), lineArbitrary, fc.nat(6)), {
      maxLength: 14,
    }),
    fc.record({
      caseMode: fc.constantFrom(...CASE_MODES),
      whitespaceMode: fc.constantFrom(...WHITESPACE_MODES),
    }),
  )
  .map(([entries, options]) => {
    const revised = entries.flatMap(
      ([line, other, choice]) =>
        [[line], [line + other], [other + line], line.split(' '), [other], [], [other, line]][
          choice
        ],
    );
    return [entries.map(([line]) => line), revised, options] as const;
  });
