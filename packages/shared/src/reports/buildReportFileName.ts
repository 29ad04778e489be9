import type { Snapshot } from '../types/records';
import { formatFileNameTimestamp } from './timestamps';

const MAX_FILE_NAME_BYTE_COUNT = 255;
const DEFAULT_STEM = 'comparison';

/** Includes letters and marks that have no glyph, such as fillers and variation selectors. */
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const WORD_PATTERN = /[\p{L}\p{Nd}_][\p{L}\p{M}\p{Nd}_]*/gu;

/** `<title>-<yyyyMMdd-HHmm><suffix>`, where `suffix` ends with the extension. */
export function buildReportFileName(
  { title, frozenAt }: Pick<Snapshot, 'title' | 'frozenAt'>,
  suffix: string,
): string {
  return buildFileName(title, `-${formatFileNameTimestamp(frozenAt)}${suffix}`);
}

/** Joins the words of `title` with hyphens and appends `suffix`, which must be safe ASCII. */
export function buildFileName(title: string, suffix: string): string {
  const words = title.replace(INVISIBLE_CHARACTER_PATTERN, '').match(WORD_PATTERN);
  const stem = words?.join('-') ?? DEFAULT_STEM;
  return truncateBytes(stem, MAX_FILE_NAME_BYTE_COUNT - suffix.length).replace(/-$/, '') + suffix;
}

/** Keeps the longest sequence of leading code points that fits in `maxByteCount` of UTF-8. */
function truncateBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}
