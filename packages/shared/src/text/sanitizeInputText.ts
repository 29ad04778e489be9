const NUL_OR_SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Replaces each NUL and lone surrogate, which storage cannot preserve, with U+FFFD. */
export function sanitizeInputText(text: string): string {
  return text.replace(NUL_OR_SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}
