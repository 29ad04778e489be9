import { classifyCharacter } from './classifyCharacter';
import type { LineProfile } from './createLineProfile';
import type { Token } from './tokenizeLine';
import type { SlicedTask } from '../scheduling/slicedTask';

/** One side of a region, with one flag per line. */
export interface BreakAnalysis {
  profiles: readonly LineProfile[];
  /** The line is beside a moved break, or holds the words around one of the other side. */
  isReflowed: Uint8Array;
  /** The break between the previous non-blank line and this line is absent on the other side. */
  followsMovedBreak: Uint8Array;
}

/** The shortest phrase that is evidence, such as " it in " with its spaces. */
const MIN_PHRASE_LENGTH = 7;
const SENTENCE_END_PATTERN = /[.!?:。]["')*]*$/;

/**
 * Finds the line breaks that moved: the words around a break on one side are adjacent within a line
 * of the other. Lists and tables have no such break, however similar their lines are.
 */
export function* findMovedBreaks(
  sourceProfiles: readonly LineProfile[],
  revisedProfiles: readonly LineProfile[],
): SlicedTask<[source: BreakAnalysis, revised: BreakAnalysis]> {
  const source = createAnalysis(sourceProfiles);
  const revised = createAnalysis(revisedProfiles);
  if (sourceProfiles.length > 1 || revisedProfiles.length > 1) {
    const sourceText = joinLines(sourceProfiles);
    yield;
    const revisedText = joinLines(revisedProfiles);
    yield* flagMovedBreaks(source, sourceText, revised, revisedText);
    yield* flagMovedBreaks(revised, revisedText, source, sourceText);
  }
  return [source, revised];
}

function createAnalysis(profiles: readonly LineProfile[]): BreakAnalysis {
  const { length } = profiles;
  return {
    profiles,
    isReflowed: new Uint8Array(length),
    followsMovedBreak: new Uint8Array(length),
  };
}

function* flagMovedBreaks(
  side: BreakAnalysis,
  text: string,
  otherSide: BreakAnalysis,
  otherText: string,
): SlicedTask<void> {
  const { profiles } = side;
  let previousIndex = -1;
  for (let index = 0; index < profiles.length; index++) {
    if (index % 8 === 0) yield;
    if (profiles[index].words.length === 0) continue;
    if (previousIndex !== -1) {
      const phrase = getBreakPhrase(profiles[previousIndex], profiles[index]);
      const offset = phrase.length < MIN_PHRASE_LENGTH ? -1 : otherText.indexOf(phrase);
      // A phrase that also occurs within a line of its own side is a repetition, not evidence.
      if (offset !== -1 && !text.includes(phrase)) {
        side.followsMovedBreak[index] = 1;
        side.isReflowed.fill(1, previousIndex, index + 1);
        otherSide.isReflowed[otherText.slice(0, offset).split('\n').length - 1] = 1;
      }
    }
    previousIndex = index;
  }
}

/** One word from each side suffices within a sentence. Elsewhere two can be adjacent by chance. */
function getBreakPhrase(before: LineProfile, after: LineProfile): string {
  const isSentenceEnd = SENTENCE_END_PATTERN.test(before.compactText.slice(-3));
  const wordCount = isSentenceEnd || isIdeograph(after.words[0]) ? 2 : 1;
  return joinWords([...before.words.slice(-wordCount), ...after.words.slice(0, wordCount)]);
}

function isIdeograph(word: Token): boolean {
  return classifyCharacter(word.text.codePointAt(0)!) === 'ideograph';
}

function joinLines(profiles: readonly LineProfile[]): string {
  return profiles.map((profile) => joinWords(profile.words)).join('\n');
}

/** The outer spaces make a search match whole words only. */
function joinWords(words: readonly Token[]): string {
  return ` ${words.map((word) => word.text).join(' ')} `;
}
