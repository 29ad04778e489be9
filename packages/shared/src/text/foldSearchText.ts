/**
 * Maps the spellings that search treats as equal to one string: lowercase, NFC, final sigma as σ
 * and curly quotes as straight ones. The database stores the result, so a change to this function
 * requires a migration that rewrites the folded columns.
 */
export function foldSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFC')
    .replaceAll('ς', 'σ')
    .replaceAll('\u2018', "'")
    .replaceAll('\u2019', "'")
    .replaceAll('\u201c', '"')
    .replaceAll('\u201d', '"');
}
