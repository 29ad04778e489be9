import type { LineRange } from './types';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { DiffLine } from '../types/diff';

// The bounds of a region that is aligned as a whole.
const MAX_PAIR_COUNT = 3_600;
const MAX_LINE_COUNT = 400;
const MAX_CHARACTER_COUNT = 40_000;

const PROBE_LINE_COUNT = 4;
const PROBE_LENGTH = 16;
const PROBE_WORD_PATTERN = /[^\s!-/:-@[-`{-~]{5,16}/g;
const CHARACTERS_PER_YIELD = 50_000;

/**
 * Splits a region that is too large to align into two that can be aligned independently, or returns
 * null. Applied recursively, it reaches one line's region without analysing the rest of its block.
 */
export function* splitRegion(
  lines: readonly DiffLine[],
  region: Region,
): SlicedTask<[Region, Region] | null> {
  const source = { startIndex: region.sourceStart, endIndex: region.sourceEnd };
  const revised = { startIndex: region.revisedStart, endIndex: region.revisedEnd };
  if (isWithinBounds(lines, source, revised)) return null;

  let sourceCut: number;
  let revisedCut: number;
  if (countLines(source) <= countLines(revised)) {
    [sourceCut, revisedCut] = yield* findCut(lines, source, revised);
  } else {
    [revisedCut, sourceCut] = yield* findCut(lines, revised, source);
  }
  return [
    { ...region, sourceEnd: sourceCut, revisedEnd: revisedCut },
    { ...region, sourceStart: sourceCut, revisedStart: revisedCut },
  ];
}

function isWithinBounds(
  lines: readonly DiffLine[],
  source: LineRange,
  revised: LineRange,
): boolean {
  const pairCount = countLines(source) * countLines(revised);
  if (pairCount <= 1) return true;
  return (
    pairCount <= MAX_PAIR_COUNT &&
    countLines(source) + countLines(revised) <= MAX_LINE_COUNT &&
    sumLengths(lines, source) + sumLengths(lines, revised) <= MAX_CHARACTER_COUNT
  );
}

/**
 * Returns an index into each range. It cuts near the middle of `shorter`, before two lines that
 * share text which no other line of either range has, and otherwise in the middle of both.
 */
function* findCut(
  lines: readonly DiffLine[],
  shorter: LineRange,
  longer: LineRange,
): SlicedTask<[number, number]> {
  const shorterMiddle = (shorter.startIndex + shorter.endIndex) >>> 1;
  const longerMiddle = (longer.startIndex + longer.endIndex) >>> 1;
  const probeEndIndex = Math.min(shorter.endIndex, shorterMiddle + PROBE_LINE_COUNT);
  let match: [number, number] | undefined;
  for (const { lineIndex, probe } of listProbes(lines, shorterMiddle, probeEndIndex)) {
    const longerIndex = yield* findOnlyLine(lines, longer, probe);
    if (longerIndex !== null && (yield* findOnlyLine(lines, shorter, probe)) !== null) {
      match = [lineIndex, longerIndex];
      break;
    }
  }
  if (countLines(shorter) > 1) return match ?? [shorterMiddle, longerMiddle];
  // A single line cannot be cut. It goes with the half that holds its match.
  const isInSecondHalf = match !== undefined && match[1] >= longerMiddle;
  return [isInSecondHalf ? shorter.startIndex : shorter.endIndex, longerMiddle];
}

/** Line starts come first, because a cut there is also correct for reflowed paragraphs. */
function listProbes(
  lines: readonly DiffLine[],
  startIndex: number,
  endIndex: number,
): { lineIndex: number; probe: string }[] {
  const texts = lines.slice(startIndex, endIndex).map((line) => line.text.trim());
  const extractors = [
    (text: string) => text.slice(0, PROBE_LENGTH),
    (text: string) => text.slice(-PROBE_LENGTH),
    (text: string) => text.slice(0, 200).match(PROBE_WORD_PATTERN)?.[0] ?? '',
    (text: string) => text.slice(-200).match(PROBE_WORD_PATTERN)?.at(-1) ?? '',
  ];
  return extractors
    .flatMap((extractProbe) =>
      texts.map((text, offset) => ({ lineIndex: startIndex + offset, probe: extractProbe(text) })),
    )
    .filter(({ probe }) => probe !== '');
}

/** Returns the index of the line that contains `probe`, or null unless exactly one does. */
function* findOnlyLine(
  lines: readonly DiffLine[],
  range: LineRange,
  probe: string,
): SlicedTask<number | null> {
  let foundIndex: number | null = null;
  let characterCount = 0;
  for (let index = range.startIndex; index < range.endIndex; index++) {
    const { text } = lines[index];
    if (text.includes(probe)) {
      if (foundIndex !== null) return null;
      foundIndex = index;
    }
    characterCount += text.length + PROBE_LENGTH;
    if (characterCount >= CHARACTERS_PER_YIELD) {
      characterCount = 0;
      yield;
    }
  }
  yield;
  return foundIndex;
}

function countLines(range: LineRange): number {
  return range.endIndex - range.startIndex;
}

function sumLengths(lines: readonly DiffLine[], range: LineRange): number {
  let length = 0;
  for (let index = range.startIndex; index < range.endIndex; index++) {
    length += lines[index].text.length;
  }
  return length;
}
