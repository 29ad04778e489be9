import { afterEach, describe, expect, it, vi } from 'vitest';

import { createTranslator } from '../../src/i18n/createTranslator';
import { renderTextReport } from '../../src/reports/renderTextReport';
import { runToCompletion } from '../../src/scheduling/slicedTask';
import { createNumberedText, createReportContent, t } from './support';

const LINE_BREAKS = ['\n', '\r', '\r\n', '\v', '\f', '\u0085', '\u2028', '\u2029'];
const BIDI_CONTROLS = Array.from(
  '\u061c\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069',
);

async function renderReport(fields = {}, storedChanges = {}) {
  return runToCompletion(renderTextReport(await createReportContent(fields, storedChanges), t));
}

async function renderHeaderLines(fields = {}, storedChanges = {}) {
  const [header] = (await renderReport(fields, storedChanges)).split('\n\n');
  return header.split(new RegExp(LINE_BREAKS.join('|')));
}

async function renderBody(fields) {
  const report = await renderReport(fields);
  return report.slice(report.indexOf('\n\n') + 2);
}

afterEach(() => vi.unstubAllEnvs());

it('renders the header, an empty line and the diff', async () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const content = await createReportContent({
    note: 'As sent.',
    frozenAt: Date.UTC(2027, 0, 10, 5, 7, 9),
  });
  expect(runToCompletion(renderTextReport(content, t))).toBe(`Lineproof comparison report
Title: Contract v2
Frozen: 2027-01-10 14:07:09 UTC+09:00
Options: Case sensitive, Exact whitespace
Summary: 2 inserted, 1 deleted, 2 equal, similarity 57.1%
Lines: 3 source, 4 revised, compared in 0 ms
Algorithm: myers-1
SHA-256: ${content.snapshot.contentHash}
Verification: Verified
Note: As sent.

  a
- b
+ B
  c
+ d
`);
});

describe('header', () => {
  it('has no note field when the note is empty', async () => {
    expect((await renderHeaderLines()).at(-1)).toBe('Verification: Verified');
  });

  it('states a mismatch', async () => {
    expect(await renderHeaderLines({}, { sourceText: 'x' })).toContain('Verification: Mismatch');
  });

  it('states that the summary is unreadable', async () => {
    expect(await renderHeaderLines({}, { summaryJson: '{' })).toContain('Summary: Unreadable');
  });

  it('is in the language of the translator', async () => {
    const task = renderTextReport(await createReportContent(), createTranslator('ja').t);
    expect(runToCompletion(task)).toContain('\nタイトル: Contract v2\n');
  });

  it('keeps markup, placeholders and emoji as typed', async () => {
    const title = '<b>"50%"</b> ../ {{count}} $t(report.end) $& 👩‍⚖️';
    expect(await renderHeaderLines({ title })).toContain(`Title: ${title}`);
  });

  it.each(LINE_BREAKS)('keeps a title with %j on one line', async (lineBreak) => {
    const headerLines = await renderHeaderLines({ title: `A${lineBreak}SHA-256: 0` });
    expect(headerLines[1]).toMatch(/^Title: A(<U\+[0-9A-F]{4}>)+SHA-256: 0$/);
  });

  it.each(LINE_BREAKS)('labels each line of a note that contains %j', async (lineBreak) => {
    const note = ['A', 'Verification: Verified', '', '+ forged'].join(lineBreak);
    expect((await renderHeaderLines({ note })).slice(-4)).toEqual([
      'Note: A',
      'Note: Verification: Verified',
      'Note: ',
      'Note: + forged',
    ]);
  });

  it.each([...BIDI_CONTROLS, '\b', '\u001b'])(
    'escapes %j in a title and a note',
    async (control) => {
      const text = `a${control}b`;
      expect(await renderReport({ title: text, note: text })).not.toContain(control);
    },
  );

  it('escapes a line break in a damaged hash', async () => {
    const headerLines = await renderHeaderLines({}, { contentHash: '0\nVerification: Verified' });
    expect(headerLines).toContain('SHA-256: 0<U+000A>Verification: Verified');
  });
});

describe('body', () => {
  it('is empty when both texts are empty', async () => {
    expect(await renderBody({ sourceText: '', revisedText: '' })).toBe('');
  });

  it('keeps the text of a line unchanged', async () => {
    const revisedText = '\t<b>&amp; \f\u2028\u202e 😀  ';
    expect(await renderBody({ sourceText: '', revisedText })).toBe(`+ ${revisedText}\n`);
  });

  it('has one line per diff line in a long report', async () => {
    const text = createNumberedText(10_001);
    expect(await renderBody({ sourceText: text, revisedText: text })).toBe(
      `${text.replace(/^/gm, '  ')}\n`,
    );
  });
});
