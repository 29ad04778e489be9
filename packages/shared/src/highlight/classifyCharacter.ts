/** `ideograph` covers every script that is highlighted by character instead of by word. */
export type CharacterClass = 'letter' | 'digit' | 'mark' | 'ideograph' | 'other';

// Thai, Lao, Myanmar, Hangul jamo, Khmer, kana, Han and Hangul, in code point order.
const IDEOGRAPH_PATTERN =
  /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3005-\u9fff\uac00-\ud7ff\uf900-\ufaff\uff66-\uffdc\u{20000}-\u{3ffff}]/u;
const LETTER_PATTERN = /\p{L}/u;
const DIGIT_PATTERN = /\p{Nd}/u;
// ZWNJ and ZWJ are part of the spelling of Persian and Indic words.
const MARK_PATTERN = /\p{M}|\u200c|\u200d/u;

// Hermes matches a Unicode property by a linear search of its ranges, so results are memoized.
const classesByCodePoint = new Map<number, CharacterClass>();

export function classifyCharacter(codePoint: number): CharacterClass {
  let characterClass = classesByCodePoint.get(codePoint);
  if (characterClass === undefined) {
    characterClass = matchCharacterClass(String.fromCodePoint(codePoint));
    classesByCodePoint.set(codePoint, characterClass);
  }
  return characterClass;
}

function matchCharacterClass(character: string): CharacterClass {
  if (LETTER_PATTERN.test(character)) {
    return IDEOGRAPH_PATTERN.test(character) ? 'ideograph' : 'letter';
  }
  if (DIGIT_PATTERN.test(character)) return 'digit';
  return MARK_PATTERN.test(character) ? 'mark' : 'other';
}
