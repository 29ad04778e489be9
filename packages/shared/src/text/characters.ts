const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts Unicode code points. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Keeps the first `maxCharacterCount` code points. */
export function truncateCharacters(text: string, maxCharacterCount: number): string {
  if (text.length <= maxCharacterCount) return text;
  return Array.from(text.slice(0, 2 * maxCharacterCount))
    .slice(0, maxCharacterCount)
    .join('');
}

/** True when `offset` lies between the two UTF-16 code units of one code point. */
export function isInsideSurrogatePair(text: string, offset: number): boolean {
  return offset > 0 && (text.codePointAt(offset - 1) ?? 0) > 0xffff;
}

/** The standard notation, such as `U+00A0`. */
export function formatCodePoint(codePoint: number): string {
  return `U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}`;
}
