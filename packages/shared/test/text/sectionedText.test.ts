import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { editSection, getInputValue } from '../../src/text/editSection';
import { measureText } from '../../src/text/measureText';
import {
  getSectionPosition,
  getTotalMetrics,
  isSectioned,
  joinSections,
  openNextSection,
  openPreviousSection,
  openSectionAtLine,
} from '../../src/text/sectionedText';

const PARAMETERS = { seed: 7, numRuns: 60 };

/** Repeats a short pattern, so that CRLF and surrogate pairs fall on every kind of boundary. */
const largeText = fc
  .string({ unit: fc.constantFrom('a', '😊', '\r\n', '\r', '\n'), minLength: 1, maxLength: 7 })
  .chain((pattern) =>
    fc.constantFrom('', 'x').map((lead) => lead + pattern.repeat(33_000 / pattern.length)),
  );
const openedText = fc
  .tuple(largeText, fc.integer({ min: 1, max: 2_000 }))
  .map(([text, lineNo]) => openSectionAtLine(text, lineNo));
const inputEdit = fc.record({
  position: fc.oneof(fc.constantFrom(0, 1), fc.double({ min: 0, max: 1, noNaN: true })),
  deletedCount: fc.constantFrom(0, 1, 2, Infinity),
  insertedText: fc.string({ unit: fc.constantFrom('b', '😢', '\n'), maxLength: 3 }),
});

function applyInputEdit(value, { position, deletedCount, insertedText }) {
  const characters = Array.from(value);
  characters.splice(Math.floor(position * characters.length), deletedCount, insertedText);
  return characters.join('');
}

function listSections(firstSection, openAdjacentSection, positionKey) {
  const sections = [firstSection];
  while (getSectionPosition(sections.at(-1))[positionKey]) {
    sections.push(openAdjacentSection(sections.at(-1)));
  }
  return sections;
}

function normalizeLineEndings(text) {
  return text.replace(/\r\n?/g, '\n');
}

describe('opening sections', () => {
  const numberedLines = Array.from({ length: 5_000 }, (_, index) => `line ${index + 1}\r\n`).join(
    '',
  );

  test('a text of 30 KB is one section', () => {
    expect(isSectioned(openSectionAtLine('a\n'.repeat(15 * 1024), 900))).toBe(false);
  });

  test('a section begins at the requested line', () => {
    expect(getInputValue(openSectionAtLine(numberedLines, 812))).toMatch(/^line 812\n/);
  });

  test('the next section continues at the following line', () => {
    const position = getSectionPosition(openNextSection(openSectionAtLine(numberedLines, 1)));
    expect(position).toMatchObject({ firstLineNo: 401, lastLineNo: 800 });
  });

  test('a line number past the end opens the last line', () => {
    expect(getInputValue(openSectionAtLine(numberedLines, 9_999))).toBe('line 5000\n');
  });

  test.each([
    ['forwards', 1, openNextSection, 'hasNext'],
    ['backwards', Infinity, openPreviousSection, 'hasPrevious'],
  ])('stepping %s splits no CRLF and no surrogate pair', (_name, lineNo, openSection, key) => {
    fc.assert(
      fc.property(largeText, (text) => {
        const expectedMetrics = measureText(text);
        for (const section of listSections(openSectionAtLine(text, lineNo), openSection, key)) {
          expect(getTotalMetrics(section)).toEqual(expectedMetrics);
        }
      }),
      { ...PARAMETERS, numRuns: 10 },
    );
  });

  test('stepping forwards shows every character once', () => {
    fc.assert(
      fc.property(largeText, (text) => {
        const sections = listSections(openSectionAtLine(text, 1), openNextSection, 'hasNext');
        const shownText = sections.map(getInputValue).join('');
        expect(shownText.replace(/\n/g, '')).toBe(text.replace(/[\r\n]/g, ''));
      }),
      { ...PARAMETERS, numRuns: 10 },
    );
  });
});

describe('editSection', () => {
  test('the text reads as the input shows it', () => {
    fc.assert(
      fc.property(openedText, inputEdit, (opened, edit) => {
        const value = applyInputEdit(getInputValue(opened), edit);
        expect(normalizeLineEndings(joinSections(editSection(opened, value)))).toBe(
          normalizeLineEndings(opened.prefix.text) +
            value +
            normalizeLineEndings(opened.suffix.text),
        );
      }),
      PARAMETERS,
    );
  });

  test('the incremental metrics equal a full measurement', () => {
    fc.assert(
      fc.property(openedText, inputEdit, (opened, edit) => {
        const edited = editSection(opened, applyInputEdit(getInputValue(opened), edit));
        expect(getTotalMetrics(edited)).toEqual(measureText(joinSections(edited)));
      }),
      PARAMETERS,
    );
  });

  test('typing a character changes no other byte', () => {
    fc.assert(
      fc.property(openedText, inputEdit, (opened, { position }) => {
        const edit = { position, deletedCount: 0, insertedText: 'Z' };
        const edited = editSection(opened, applyInputEdit(getInputValue(opened), edit));
        expect(joinSections(edited).replace('Z', '')).toBe(joinSections(opened));
      }),
      PARAMETERS,
    );
  });

  test('a new line takes the line ending of the text', () => {
    const edited = editSection(openSectionAtLine('ab\r\nc', 1), 'a\nb\nc');
    expect(joinSections(edited)).toBe('a\r\nb\r\nc');
  });

  test('pasted CRLF line endings are kept', () => {
    expect(joinSections(editSection(openSectionAtLine('', 1), 'a\r\nb'))).toBe('a\r\nb');
  });

  test('emptying the line between a CR and an LF keeps that line', () => {
    const edited = editSection(openSectionAtLine('a\rb\nc', 1), 'a\n\nc');
    expect(getTotalMetrics(edited).lineCount).toBe(3);
  });
});
