import { isInsideSurrogatePair } from './characters';

// A section is a run of whole lines without its last line break. Only a line longer than
// MAX_SECTION_LENGTH is divided between sections. All offsets are UTF-16 offsets.

const MAX_SECTION_LINE_COUNT = 400;
const MAX_SECTION_LENGTH = 16_000;

interface LineBreak {
  start: number;
  end: number;
}

function findLineBreaks(text: string, start: number, end: number): LineBreak[] {
  return Array.from(text.slice(start, end).matchAll(/\r\n?|\n/g), (match) => ({
    start: start + match.index,
    end: start + match.index + match[0].length,
  }));
}

function alignToCodePoint(text: string, offset: number): number {
  return isInsideSurrogatePair(text, offset) ? offset - 1 : offset;
}

/** Returns the end of the section that begins at `start`. */
export function findSectionEnd(text: string, start: number): number {
  const maxEnd = start + MAX_SECTION_LENGTH;
  const lineBreaks = findLineBreaks(text, start, maxEnd).slice(0, MAX_SECTION_LINE_COUNT);
  if (maxEnd >= text.length && lineBreaks.length < MAX_SECTION_LINE_COUNT) return text.length;
  return lineBreaks.at(-1)?.start ?? alignToCodePoint(text, maxEnd);
}

/** Returns the start of the section that ends at `end`. */
export function findSectionStart(text: string, end: number): number {
  const minStart = Math.max(0, end - MAX_SECTION_LENGTH);
  const lineBreaks = findLineBreaks(text, minStart, end).slice(-MAX_SECTION_LINE_COUNT);
  if (minStart === 0 && lineBreaks.length < MAX_SECTION_LINE_COUNT) return 0;
  return lineBreaks.at(0)?.end ?? alignToCodePoint(text, minStart);
}

/** Returns the start of line `lineNo`, or of the last line when the text has fewer lines. */
export function findLineStart(text: string, lineNo: number): number {
  const lineBreakPattern = /\r\n?|\n/g;
  let lineStart = 0;
  for (let currentLineNo = 1; currentLineNo < lineNo; currentLineNo++) {
    if (!lineBreakPattern.test(text) || lineBreakPattern.lastIndex === text.length) break;
    lineStart = lineBreakPattern.lastIndex;
  }
  return lineStart;
}
