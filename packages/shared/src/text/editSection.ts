import { findTextEdit } from './findTextEdit';
import { sanitizeInputText } from './sanitizeInputText';
import {
  createMeasuredText,
  isSectioned,
  MAX_UNSECTIONED_BYTE_COUNT,
  type SectionedText,
} from './sectionedText';

/** Exceeds the size of any newly opened section, so that typing does not divide it again at once. */
const MAX_SECTION_BYTE_COUNT = 2 * MAX_UNSECTIONED_BYTE_COUNT;

/** The section with LF line endings. Text inputs differ in how they treat CR, so they get none. */
export function getInputValue({ section }: SectionedText): string {
  return section.text.replace(/\r\n?/g, '\n');
}

/**
 * Applies the difference between `getInputValue(sectionedText)` and `inputValue` to the section.
 * Text outside the edited range keeps its line endings; a new LF takes the section's line ending.
 */
export function editSection(sectionedText: SectionedText, inputValue: string): SectionedText {
  const { prefix, section, suffix } = sectionedText;
  const edit = findTextEdit(getInputValue(sectionedText), sanitizeInputText(inputValue));
  const lineEnding = /\r\n?|\n/.exec(section.text)?.[0] ?? '\n';

  const before = section.text.slice(0, toStoredOffset(section.text, edit.start));
  const inserted = edit.insertedText.replace(/\r?\n/g, (match) =>
    match === '\n' ? lineEnding : match,
  );
  const after = section.text.slice(toStoredOffset(section.text, edit.end));

  let sectionText = separateLineBreaks(before, inserted) + inserted;
  sectionText = separateLineBreaks(sectionText, after) + after;
  sectionText = separateLineBreaks(sectionText, suffix.text);
  const prefixText = separateLineBreaks(prefix.text, sectionText || suffix.text);
  return {
    prefix: prefixText.length === prefix.text.length ? prefix : createMeasuredText(prefixText),
    section: createMeasuredText(sectionText),
    suffix,
  };
}

/** True when an edit has made the section too large for the input. */
export function isSectionOversized(sectionedText: SectionedText): boolean {
  const maxByteCount = isSectioned(sectionedText)
    ? MAX_SECTION_BYTE_COUNT
    : MAX_UNSECTIONED_BYTE_COUNT;
  return sectionedText.section.metrics.byteCount > maxByteCount;
}

/** Converts an offset in the input value, where each CRLF is one code unit, to one in `text`. */
function toStoredOffset(text: string, inputOffset: number): number {
  let offset = inputOffset;
  let crlfOffset = text.indexOf('\r\n');
  while (crlfOffset !== -1 && crlfOffset < offset) {
    offset++;
    crlfOffset = text.indexOf('\r\n', crlfOffset + 2);
  }
  return offset;
}

/** Completes a final CR of `left` to CRLF when it would merge with an initial LF of `right`. */
function separateLineBreaks(left: string, right: string): string {
  return left.endsWith('\r') && right.startsWith('\n') ? `${left}\n` : left;
}
