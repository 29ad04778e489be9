import { countCharacters, truncateCharacters } from './characters';
import { findTextEdit } from './findTextEdit';

const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Replaces each NUL and lone surrogate with U+FFFD, because SQLite and UTF-8 would alter them. */
export function sanitizeInputText(text: string): string {
  return text.replace(SURROGATE_OR_NUL_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}

/**
 * Sanitises a field's new value and limits it to `maxCharacterCount` code points. Only the inserted
 * text is truncated, so typing in the middle of a full field does not remove its end.
 */
export function limitInputText(
  previousText: string,
  enteredText: string,
  maxCharacterCount: number,
): string {
  const { start, end, insertedText } = findTextEdit(previousText, sanitizeInputText(enteredText));
  const before = previousText.slice(0, start);
  const after = previousText.slice(end);
  const availableCount = Math.max(0, maxCharacterCount - countCharacters(before + after));
  return before + truncateCharacters(insertedText, availableCount) + after;
}
