import { classifyCharacter } from './classifyCharacter';
import { computeClusterMask, findClusterEnd } from './graphemes';
import type { TextSpan } from './types';
import type { SlicedTask } from '../scheduling/slicedTask';

/** A word, a number or one other grapheme cluster. Spaces and tabs lie between tokens. */
export interface Token extends TextSpan {
  text: string;
  /** False for punctuation, symbols and invisible characters. */
  isWord: boolean;
  /** The amount of content, in Latin letters. */
  weight: number;
}

const IDEOGRAPH_WEIGHT = 2;
const TOKENS_PER_YIELD = 500;

// A comma joins digits only as a thousands or decimal separator, and never in a number that follows
// a comma, so that CSV fields stay apart.
const GROUPED_NUMBER_PATTERN = /\d{1,3}(?:,\d{3})+(?!\d)(?:\.\d+)?/;
const DECIMAL_COMMA_PATTERN = /\d+(?:\.\d{3})*,\d\d?(?![\d,])/;
const PLAIN_NUMBER_PATTERN = /\d+(?:\.\d+|:\d\d)*/;
const NUMBER_PATTERN = new RegExp(
  `(?<!,)(?:${GROUPED_NUMBER_PATTERN.source}|${DECIMAL_COMMA_PATTERN.source})|${PLAIN_NUMBER_PATTERN.source}`,
  'y',
);

export function* tokenizeLine(text: string): SlicedTask<Token[]> {
  const tokens: Token[] = [];
  const mask = yield* computeClusterMask(text);
  let start = 0;
  while (start < text.length) {
    const character = text[start];
    if ((character === ' ' || character === '\t') && mask[start + 1] === 0) {
      start++;
      continue;
    }
    const characterClass = classifyCharacter(text.codePointAt(start)!);
    const isAlphanumeric = characterClass === 'letter' || characterClass === 'digit';
    const end = findClusterEnd(mask, isAlphanumeric ? findWordEnd(text, start) : start + 1);
    const isIdeograph = characterClass === 'ideograph';
    tokens.push({
      start,
      end,
      text: text.slice(start, end),
      isWord: isAlphanumeric || isIdeograph,
      weight: isAlphanumeric ? end - start : isIdeograph ? IDEOGRAPH_WEIGHT : 1,
    });
    start = end;
    if (tokens.length % TOKENS_PER_YIELD === 0) yield;
  }
  return tokens;
}

export function sumWeights(tokens: readonly Token[], start = 0, end = tokens.length): number {
  let weight = 0;
  for (let index = start; index < end; index++) weight += tokens[index].weight;
  return weight;
}

function findWordEnd(text: string, start: number): number {
  let end = start;
  while (end < text.length) {
    const character = text[end];
    if (character >= 'a' && character <= 'z') {
      end++;
    } else if (character >= '0' && character <= '9') {
      NUMBER_PATTERN.lastIndex = end;
      NUMBER_PATTERN.test(text);
      end = NUMBER_PATTERN.lastIndex;
    } else {
      const codePoint = text.codePointAt(end)!;
      const characterClass = classifyCharacter(codePoint);
      if (characterClass === 'ideograph') break;
      if (characterClass === 'other' && !isInnerApostrophe(text, end)) break;
      end += codePoint > 0xffff ? 2 : 1;
    }
  }
  return end;
}

function isInnerApostrophe(text: string, offset: number): boolean {
  if (text[offset] !== "'" && text[offset] !== '’') return false;
  const nextCodePoint = text.codePointAt(offset + 1);
  return nextCodePoint !== undefined && classifyCharacter(nextCodePoint) === 'letter';
}
