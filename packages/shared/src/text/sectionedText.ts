import { concatenateMetrics, measureText, type TextMetrics } from './measureText';
import { findLineStart, findSectionEnd, findSectionStart } from './sectionBounds';
import { endsWithLineBreak } from './splitLines';

/** A native text input lags on longer values, so a larger text is edited one section at a time. */
export const MAX_UNSECTIONED_BYTE_COUNT = 30 * 1024;

export interface MeasuredText {
  text: string;
  metrics: TextMetrics;
}

/**
 * A text divided around the section that the input shows. An edit measures the section alone, so
 * its cost is independent of the text's size. No boundary lies inside a CRLF or a surrogate pair.
 */
export interface SectionedText {
  prefix: MeasuredText;
  section: MeasuredText;
  suffix: MeasuredText;
}

export interface SectionPosition {
  firstLineNo: number;
  lastLineNo: number;
  hasPrevious: boolean;
  hasNext: boolean;
}

export function createMeasuredText(text: string): MeasuredText {
  return { text, metrics: measureText(text) };
}

function divideText(text: string, start: number, end: number): SectionedText {
  return {
    prefix: createMeasuredText(text.slice(0, start)),
    section: createMeasuredText(text.slice(start, end)),
    suffix: createMeasuredText(text.slice(end)),
  };
}

/** Opens the section that begins at line `lineNo`, or the whole text when it is small. */
export function openSectionAtLine(text: string, lineNo: number): SectionedText {
  // A code unit takes at least one byte, so the length check avoids measuring a large text twice.
  if (text.length <= MAX_UNSECTIONED_BYTE_COUNT) {
    const wholeText = divideText(text, 0, text.length);
    if (wholeText.section.metrics.byteCount <= MAX_UNSECTIONED_BYTE_COUNT) return wholeText;
  }
  const start = findLineStart(text, lineNo);
  return divideText(text, start, findSectionEnd(text, start));
}

export function openNextSection(sectionedText: SectionedText): SectionedText {
  const text = joinSections(sectionedText);
  const start = text.length - removeLeadingLineBreak(sectionedText.suffix.text).length;
  return divideText(text, start, findSectionEnd(text, start));
}

export function openPreviousSection(sectionedText: SectionedText): SectionedText {
  const text = joinSections(sectionedText);
  const end = removeTrailingLineBreak(sectionedText.prefix.text).length;
  return divideText(text, findSectionStart(text, end), end);
}

export function joinSections({ prefix, section, suffix }: SectionedText): string {
  return prefix.text + section.text + suffix.text;
}

export function isSectioned({ prefix, suffix }: SectionedText): boolean {
  return prefix.text !== '' || suffix.text !== '';
}

export function getTotalMetrics({ prefix, section, suffix }: SectionedText): TextMetrics {
  return concatenateMetrics(concatenateMetrics(prefix.metrics, section.metrics), suffix.metrics);
}

export function getSectionPosition(sectionedText: SectionedText): SectionPosition {
  const { prefix, section, suffix } = sectionedText;
  const firstLineNo = prefix.metrics.lineBreakCount + 1;
  const lineCount =
    suffix.text === ''
      ? Math.max(1, section.metrics.lineCount)
      : section.metrics.lineBreakCount + 1;
  return {
    firstLineNo,
    lastLineNo: firstLineNo + lineCount - 1,
    hasPrevious: prefix.text !== '',
    hasNext: suffix.metrics.lineCount > 1 || suffix.metrics.leadingCharacterCount > 0,
  };
}

function removeLeadingLineBreak(text: string): string {
  return text.replace(/^(\r\n?|\n)/, '');
}

function removeTrailingLineBreak(text: string): string {
  if (text.endsWith('\r\n')) return text.slice(0, -2);
  return endsWithLineBreak(text) ? text.slice(0, -1) : text;
}
