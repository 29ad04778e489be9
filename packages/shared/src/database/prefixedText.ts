// The web build of expo-sqlite decodes each column with a TextDecoder that removes a leading
// U+FEFF. Queries therefore select user text with a one-character prefix.

/** A column value selected through `addPrefixSql`. */
export type PrefixedText = `>${string}`;

export function addPrefixSql(expression: string): string {
  return `'>' || ${expression}`;
}

export function removePrefix(text: PrefixedText): string {
  return text.slice(1);
}
