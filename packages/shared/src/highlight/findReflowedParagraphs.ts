import type { LineProfile, TextProfile } from './createLineProfile';
import type { BreakAnalysis } from './findMovedBreaks';
import { pairProfiles } from './pairProfiles';
import { hasBothSides } from './regions';
import type { LineRange } from './types';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';

const MIN_WRAPPED_WORD_COUNT = 7;

/**
 * Returns the similar paragraphs of `gap`, as pairs of line ranges, or null when `gap` is not
 * wrapped text.
 */
export function* findReflowedParagraphs(
  source: BreakAnalysis,
  revised: BreakAnalysis,
  gap: Region,
): SlicedTask<Region[] | null> {
  const sourceRange = { startIndex: gap.sourceStart, endIndex: gap.sourceEnd };
  const revisedRange = { startIndex: gap.revisedStart, endIndex: gap.revisedEnd };
  if (!hasBothSides(gap)) return null;
  if (!isWrapped(source, sourceRange) && !isWrapped(revised, revisedRange)) return null;

  const sourceParagraphs = splitParagraphs(source, sourceRange);
  const revisedParagraphs = splitParagraphs(revised, revisedRange);
  const pairs = yield* pairProfiles(
    yield* mergeProfiles(source.profiles, sourceParagraphs),
    yield* mergeProfiles(revised.profiles, revisedParagraphs),
  );
  return pairs.map(({ sourceIndex, revisedIndex }) => ({
    sourceStart: sourceParagraphs[sourceIndex].startIndex,
    sourceEnd: sourceParagraphs[sourceIndex].endIndex,
    revisedStart: revisedParagraphs[revisedIndex].startIndex,
    revisedEnd: revisedParagraphs[revisedIndex].endIndex,
  }));
}

/** True when a line break of `range` moved or lies in the middle of a sentence. */
function isWrapped({ profiles, isReflowed }: BreakAnalysis, range: LineRange): boolean {
  for (let index = range.startIndex; index < range.endIndex; index++) {
    if (isReflowed[index]) return true;
    const hasNextLine = index + 1 < range.endIndex;
    if (hasNextLine && continuesSentence(profiles[index], profiles[index + 1])) return true;
  }
  return false;
}

/** The first line is prose that ends with a word or a comma, and the second starts in lowercase. */
function continuesSentence(line: LineProfile, nextLine: LineProfile): boolean {
  const firstCharacter = nextLine.text.trimStart().charAt(0);
  return (
    firstCharacter !== firstCharacter.toUpperCase() &&
    /[a-z\u00df-\u04ff],?$/.test(line.text.slice(-2)) &&
    line.text.trim().split(' ', MIN_WRAPPED_WORD_COUNT).length === MIN_WRAPPED_WORD_COUNT
  );
}

/** Splits at blank lines, except where the other side has the two parts in one paragraph. */
function splitParagraphs(side: BreakAnalysis, range: LineRange): LineRange[] {
  const paragraphs: LineRange[] = [];
  for (let index = range.startIndex; index < range.endIndex; index++) {
    if (side.profiles[index].text.trim() === '') continue;
    const paragraph = paragraphs.at(-1);
    if (paragraph && (paragraph.endIndex === index || side.followsMovedBreak[index])) {
      paragraph.endIndex = index + 1;
    } else {
      paragraphs.push({ startIndex: index, endIndex: index + 1 });
    }
  }
  return paragraphs;
}

function* mergeProfiles(
  profiles: readonly LineProfile[],
  paragraphs: readonly LineRange[],
): SlicedTask<TextProfile[]> {
  const mergedProfiles: TextProfile[] = [];
  for (const { startIndex, endIndex } of paragraphs) {
    const merged: TextProfile = { features: new Map(), featureWeight: 0, compactText: '' };
    for (const profile of profiles.slice(startIndex, endIndex)) {
      profile.features.forEach((weight, feature) => {
        if (!merged.features.has(feature)) merged.featureWeight += weight;
        merged.features.set(feature, weight);
      });
      merged.compactText += profile.compactText;
      yield;
    }
    mergedProfiles.push(merged);
  }
  return mergedProfiles;
}
