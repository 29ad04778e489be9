import type { LineProfile } from './createLineProfile';
import type { Token } from './tokenizeLine';
import type { ChangedItems } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';

/** The weight of the words taken from each side of a line break. */
const MIN_CONTEXT_WEIGHT = 4;

/**
 * Flags the lines at which a line break moved: the words around a break on one side are adjacent
 * within a line on the other. Lists and tables have no such break, however similar their lines.
 */
export function* findReflowedLines(
  source: readonly LineProfile[],
  revised: readonly LineProfile[],
): SlicedTask<ChangedItems> {
  const sourceChanged = new Uint8Array(source.length);
  const revisedChanged = new Uint8Array(revised.length);
  yield* flagMovedBreaks(source, sourceChanged, revised, revisedChanged);
  yield* flagMovedBreaks(revised, revisedChanged, source, sourceChanged);
  return { sourceChanged, revisedChanged };
}

function* flagMovedBreaks(
  profiles: readonly LineProfile[],
  flags: Uint8Array,
  otherProfiles: readonly LineProfile[],
  otherFlags: Uint8Array,
): SlicedTask<void> {
  if (profiles.length < 2) return;
  const otherText = otherProfiles.map((profile) => joinWords(profile.words)).join('\n');
  const text = profiles.map((profile) => joinWords(profile.words)).join('\n');
  let previousIndex = -1;
  for (let index = 0; index < profiles.length; index++) {
    if (profiles[index].words.length === 0) continue;
    if (previousIndex !== -1) {
      const phrase = getBreakPhrase(profiles[previousIndex].words, profiles[index].words);
      const offset = otherText.indexOf(phrase);
      // A phrase that also occurs within a line of its own side is a repetition, not evidence.
      if (offset !== -1 && !text.includes(phrase)) {
        flags.fill(1, previousIndex, index + 1);
        otherFlags[otherText.slice(0, offset).split('\n').length - 1] = 1;
      }
    }
    previousIndex = index;
    if (index % 8 === 0) yield;
  }
}

function getBreakPhrase(wordsBefore: readonly Token[], wordsAfter: readonly Token[]): string {
  let start = wordsBefore.length;
  for (let weight = 0; start > 0 && weight < MIN_CONTEXT_WEIGHT;) {
    weight += wordsBefore[--start].weight;
  }
  let end = 0;
  for (let weight = 0; end < wordsAfter.length && weight < MIN_CONTEXT_WEIGHT;) {
    weight += wordsAfter[end++].weight;
  }
  return joinWords([...wordsBefore.slice(start), ...wordsAfter.slice(0, end)]);
}

/** The outer spaces make a search match whole words only. */
function joinWords(words: readonly Token[]): string {
  return ` ${words.map((word) => word.text).join(' ')} `;
}
