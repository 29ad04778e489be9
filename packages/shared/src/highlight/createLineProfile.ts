import { tokenizeLine, type Token } from './tokenizeLine';
import type { SlicedTask } from '../scheduling/slicedTask';
import { foldSearchText } from '../text/foldSearchText';

/** What identifies a text across small edits. Case, spacing and optional marks are removed. */
export interface TextProfile {
  /** The distinct tokens with their weights. */
  features: Map<string, number>;
  featureWeight: number;
  /** The text without whitespace. */
  compactText: string;
}

export interface LineProfile extends TextProfile {
  /** The original line. */
  text: string;
  words: Token[];
}

// Hebrew and Arabic vowel marks, which proofreading adds and removes, and zero-width characters.
const OPTIONAL_CHARACTER_PATTERN =
  /[\u0591-\u05bd\u064b-\u065f]|[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const NON_ASCII_PATTERN = /[^ -~]/;

/** One long word, such as a hash, must not outweigh the rest of its line. */
const MAX_FEATURE_WEIGHT = 8;
const TOKENS_PER_YIELD = 1_000;

export function* createLineProfile(text: string): SlicedTask<LineProfile> {
  const foldedText = NON_ASCII_PATTERN.test(text)
    ? foldSearchText(text).replace(OPTIONAL_CHARACTER_PATTERN, '')
    : text.toLowerCase();
  const tokens = yield* tokenizeLine(foldedText);
  const profile: LineProfile = {
    text,
    words: [],
    features: new Map(),
    featureWeight: 0,
    compactText: '',
  };
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (token.isWord) profile.words.push(token);
    if (!profile.features.has(token.text)) {
      const weight = Math.min(token.weight, MAX_FEATURE_WEIGHT);
      profile.features.set(token.text, weight);
      profile.featureWeight += weight;
    }
    if ((index + 1) % TOKENS_PER_YIELD === 0) yield;
  }
  profile.compactText = tokens.map((token) => token.text).join('');
  return profile;
}
