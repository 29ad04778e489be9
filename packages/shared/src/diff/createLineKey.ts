import type { ComparisonOptions } from '../types/diff';

/** Returns the form of `line` that is used for matching. Only U+0020 and U+0009 are trimmed. */
export function createLineKey(line: string, options: ComparisonOptions): string {
  const { caseMode, whitespaceMode } = options;
  let start = 0;
  let end = line.length;
  // Index loops, because `/[ \t]+$/` takes quadratic time on a long run of inner spaces.
  if (whitespaceMode === 'trimLeading' || whitespaceMode === 'trimBoth') {
    while (line[start] === ' ' || line[start] === '\t') start++;
  }
  if (whitespaceMode === 'trimTrailing' || whitespaceMode === 'trimBoth') {
    while (end > start && (line[end - 1] === ' ' || line[end - 1] === '\t')) end--;
  }
  const trimmedLine = end - start === line.length ? line : line.slice(start, end);
  return caseMode === 'insensitive' ? trimmedLine.toLowerCase() : trimmedLine;
}
