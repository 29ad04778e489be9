import type { LineRange } from './types';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';

// The bounds of a region that is aligned as a whole.
const MAX_PAIR_COUNT = 10_000;
const MAX_LINE_COUNT = 400;
const MAX_CHARACTER_COUNT = 40_000;

const PROBE_LINE_COUNT = 4;
const PROBE_LENGTH = 16;
const PROBE_WORD_PATTERN = /[^\s!-/:-@[-`{-~]{5,16}/g;
const CHARACTERS_PER_YIELD = 50_000;

/**
 * Splits a region that is too large to align into two that can be aligned independently, or returns
 * null. Applied recursively, it reaches one line's region without analysing the rest of its section.
 */
export function* splitRegion(
  texts: readonly string[],
  region: Region,
): SlicedTask<[Region, Region] | null> {
  const source = { startIndex: region.sourceStart, endIndex: region.sourceEnd };
  const revised = { startIndex: region.revisedStart, endIndex: region.revisedEnd };
  if (isWithinBounds(texts, source, revised)) return null;

  let sourceCut: number;
  let revisedCut: number;
  if (countLines(source) <= countLines(revised)) {
    [sourceCut, revisedCut] = yield* findCut(texts, source, revised);
  } else {
    [revisedCut, sourceCut] = yield* findCut(texts, revised, source);
  }
  return [
    { ...region, sourceEnd: sourceCut, revisedEnd: revisedCut },
    { ...region, sourceStart: sourceCut, revisedStart: revisedCut },
  ];
}

function isWithinBounds(texts: readonly string[], source: LineRange, revised: LineRange): boolean {
  const pairCount = countLines(source) * countLines(revised);
  if (pairCount <= 1) return true;
  return (
    pairCount <= MAX_PAIR_COUNT &&
    countLines(source) + countLines(revised) <= MAX_LINE_COUNT &&
    sumLengths(texts, source) + sumLengths(texts, revised) <= MAX_CHARACTER_COUNT
  );
}

/**
 * Returns an index into each range. It cuts near the middle of `shorter`, before two lines that
 * share text which no other line of either range has, and otherwise in the middle of both.
 */
function* findCut(
  texts: readonly string[],
  shorter: LineRange,
  longer: LineRange,
): SlicedTask<[number, number]> {
  const shorterMiddle = (shorter.startIndex + shorter.endIndex) >>> 1;
  const longerMiddle = (longer.startIndex + longer.endIndex) >>> 1;
  const probeEndIndex = Math.min(shorter.endIndex, shorterMiddle + PROBE_LINE_COUNT);
  let match: [number, number] | undefined;
  for (const { position, probe } of listProbes(texts, shorterMiddle, probeEndIndex)) {
    const longerIndex = yield* findOnlyLine(texts, longer, probe);
    if (longerIndex !== null && (yield* findOnlyLine(texts, shorter, probe)) !== null) {
      match = [position, longerIndex];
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
  texts: readonly string[],
  startIndex: number,
  endIndex: number,
): { position: number; probe: string }[] {
  const trimmedTexts = texts.slice(startIndex, endIndex).map((text) => text.trim());
  const extractors = [
    (text: string) => text.slice(0, PROBE_LENGTH),
    (text: string) => text.slice(-PROBE_LENGTH),
    (text: string) => text.slice(0, 200).match(PROBE_WORD_PATTERN)?.[0] ?? '',
    (text: string) => text.slice(-200).match(PROBE_WORD_PATTERN)?.pop() ?? '',
  ];
  return extractors
    .flatMap((extractProbe) =>
      trimmedTexts.map((text, offset) => ({
        position: startIndex + offset,
        probe: extractProbe(text),
      })),
    )
    .filter(({ probe }) => probe !== '');
}

/** Returns the index of the line that contains `probe`, or null unless exactly one does. */
function* findOnlyLine(
  texts: readonly string[],
  range: LineRange,
  probe: string,
): SlicedTask<number | null> {
  let foundIndex: number | null = null;
  let characterCount = 0;
  for (let index = range.startIndex; index < range.endIndex; index++) {
    const text = texts[index];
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

function sumLengths(texts: readonly string[], range: LineRange): number {
  let length = 0;
  for (let index = range.startIndex; index < range.endIndex; index++) {
    length += texts[index].length;
  }
  return length;
}
