import { MAX_LINE_CHARACTER_COUNT } from '../constants/limits';
import { countCharacters } from './characters';
import { endsWithLineBreak, splitLines } from './splitLines';

export interface TextMetrics {
  /** In UTF-8. */
  byteCount: number;
  lineCount: number;
  lineBreakCount: number;
  /** The first line that exceeds `MAX_LINE_CHARACTER_COUNT`. */
  firstLongLineNo: number | null;
  /** Code points before the first line break. */
  leadingCharacterCount: number;
  /** Code points after the last line break. */
  trailingCharacterCount: number;
}

export function measureText(text: string): TextMetrics {
  const lines = splitLines(text);
  const isLastLineOpen = text !== '' && !endsWithLineBreak(text);
  const longLineIndex = lines.findIndex(
    // A line has at most as many code points as code units, so most lines need no count.
    (line) =>
      line.length > MAX_LINE_CHARACTER_COUNT && countCharacters(line) > MAX_LINE_CHARACTER_COUNT,
  );
  return {
    byteCount: new TextEncoder().encode(text).length,
    lineCount: lines.length,
    lineBreakCount: isLastLineOpen ? lines.length - 1 : lines.length,
    firstLongLineNo: longLineIndex === -1 ? null : longLineIndex + 1,
    leadingCharacterCount: countCharacters(lines[0] ?? ''),
    trailingCharacterCount: isLastLineOpen ? countCharacters(lines[lines.length - 1]) : 0,
  };
}

/**
 * Returns the metrics of two concatenated texts in constant time. The boundary between them must
 * not lie inside a CRLF or a surrogate pair.
 */
export function concatenateMetrics(left: TextMetrics, right: TextMetrics): TextMetrics {
  const joinedCharacterCount = left.trailingCharacterCount + right.leadingCharacterCount;
  const lineBreakCount = left.lineBreakCount + right.lineBreakCount;
  const trailingCharacterCount =
    right.lineBreakCount === 0 ? joinedCharacterCount : right.trailingCharacterCount;
  const rightLongLineNo =
    joinedCharacterCount > MAX_LINE_CHARACTER_COUNT ? 1 : right.firstLongLineNo;
  return {
    byteCount: left.byteCount + right.byteCount,
    lineCount: lineBreakCount + (trailingCharacterCount > 0 ? 1 : 0),
    lineBreakCount,
    firstLongLineNo:
      left.firstLongLineNo ??
      (rightLongLineNo === null ? null : left.lineBreakCount + rightLongLineNo),
    leadingCharacterCount:
      left.lineBreakCount === 0 ? joinedCharacterCount : left.leadingCharacterCount,
    trailingCharacterCount,
  };
}
