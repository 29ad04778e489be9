import { classifyCharacter } from './classifyCharacter';

const LEFT_TO_RIGHT_MARK = 0x200e;
const RIGHT_TO_LEFT_MARKS = [0x200f, 0x061c];
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Returns the direction of the first letter or directional mark, or `ltr` without one. */
export function detectTextDirection(text: string): 'ltr' | 'rtl' {
  for (const character of text) {
    const codePoint = character.codePointAt(0)!;
    if (codePoint === LEFT_TO_RIGHT_MARK) return 'ltr';
    if (RIGHT_TO_LEFT_MARKS.includes(codePoint)) return 'rtl';
    const characterClass = classifyCharacter(codePoint);
    if (characterClass === 'letter' || characterClass === 'ideograph') {
      return RIGHT_TO_LEFT_PATTERN.test(character) ? 'rtl' : 'ltr';
    }
  }
  return 'ltr';
}
