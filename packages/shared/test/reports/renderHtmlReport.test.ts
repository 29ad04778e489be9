import { describe, expect, it } from 'vitest';

import { buildReportHeader } from '../../src/reports/buildReportHeader';
import { renderHtmlReport, renderHtmlReportBatches } from '../../src/reports/renderHtmlReport';
import { MAX_BATCH_ROW_COUNT } from '../../src/reports/splitIntoBatches';
import { runToCompletion } from '../../src/scheduling/slicedTask';
import { createNumberedText, createReportContent, t } from './support';

const DEFAULT_OPTIONS = { palette: 'greenRed', isAbridged: false };

function renderContent(content, options = {}) {
  return runToCompletion(renderHtmlReport(content, { ...DEFAULT_OPTIONS, ...options }, t));
}

async function renderReport(fields = {}, options = {}) {
  return renderContent(await createReportContent(fields), options);
}

function getRowTexts(html) {
  const [, rowsHtml] = html.match(/<main>\n(.*)\n<\/main>/s);
  return rowsHtml.split('\n').map((row) => row.replace(/<[^>]*>/g, ''));
}

describe('content', () => {
  it('has every header value of the text report', async () => {
    const content = await createReportContent({ note: 'First\nSecond' });
    const html = renderContent(content);
    for (const { value } of buildReportHeader(content, t)) expect(html).toContain(`>${value}<`);
  });

  it('shows both line numbers, the marker and the text of each line', async () => {
    expect(getRowTexts(await renderReport())).toEqual([
      ' 1 1   a',
      ' 2   - b',
      '   2 + B',
      ' 3 3   c',
      '   4 + d',
    ]);
  });

  it('warns about a mismatch', async () => {
    const html = renderContent(await createReportContent({}, { revisedText: 'x' }));
    expect(html).toContain('Do not rely on this report.');
  });

  it('highlights the changed words', async () => {
    const html = await renderReport({
      sourceText: 'Pay within 30 days',
      revisedText: 'Pay within 45 days',
    });
    expect(html.match(/<(ins|del)>.*?<\/\1>/g)).toEqual(['<del>30</del>', '<ins>45</ins>']);
  });

  it('respects the case mode in highlights', async () => {
    const html = await renderReport({
      sourceText: 'PAY within 30 days',
      revisedText: 'pay within 45 days',
      caseMode: 'insensitive',
    });
    expect(html.match(/<del>.*?<\/del>/g)).toEqual(['<del>30</del>']);
  });

  it('labels an invisible character and keeps it', async () => {
    const html = await renderReport({ sourceText: 'pay 30 days', revisedText: 'pay 30\u00a0days' });
    expect(html).toContain('<ins>\u00a0<bdi class="label">NBSP</bdi></ins>');
  });

  it('gives each line its own direction', async () => {
    const text = 'Contract\nعقد إيجار';
    const html = await renderReport({ sourceText: text, revisedText: text });
    expect(html.match(/(?<=class="text" dir=")\w+/g)).toEqual(['ltr', 'rtl']);
  });

  it('has no red or green tint in the blue and orange palette', async () => {
    expect(await renderReport({}, { palette: 'blueOrange' })).not.toMatch(/#E6FFEC|#FFEBE9/);
  });
});

describe('abridged report', () => {
  const sourceText = createNumberedText(6);
  const fields = { sourceText, revisedText: sourceText.replace('line 2\n', '') };

  it('replaces each run of equal lines with its count', async () => {
    expect(getRowTexts(await renderReport(fields, { isAbridged: true }))).toEqual([
      '1 equal line omitted',
      ' 2   - line 2',
      '4 equal lines omitted',
    ]);
  });

  it('says that it is abridged and how many lines it omits', async () => {
    expect(await renderReport(fields, { isAbridged: true })).toContain(
      'Abridged report: changed lines only. 5 equal lines are omitted.',
    );
  });
});

describe('user text', () => {
  const markup = `</style><img src="x" onerror='y'>&amp;`;
  const escapedMarkup = '&lt;/style&gt;&lt;img src=&quot;x&quot; onerror=&#39;y&#39;&gt;&amp;amp;';

  it.each([
    ['the title', { title: markup }],
    ['the note', { note: markup }],
    ['a deleted line', { sourceText: markup, revisedText: '' }],
    ['an inserted line', { sourceText: '', revisedText: markup }],
    ['an equal line', { sourceText: markup, revisedText: markup }],
  ])('is escaped in %s', async (_description, fields) => {
    const html = await renderReport(fields);
    expect(html).toContain(escapedMarkup);
    expect(html).not.toContain('<img');
  });

  it('is escaped in a highlighted span', async () => {
    const html = await renderReport({
      sourceText: 'the fee is due today',
      revisedText: 'the fee is due <img> today',
    });
    expect(html).toMatch(/<ins> ?&lt;img&gt; ?<\/ins>/);
  });

  it('cannot reorder the header with a bidi control', async () => {
    expect(await renderReport({ title: 'a\u202eb' })).toContain('a&lt;U+202E&gt;b');
  });
});

describe('resources', () => {
  it('refers to none', async () => {
    expect(await renderReport()).not.toMatch(/src=|href=|url\(|@import|<script|<link/);
  });

  it('forbids loading any', async () => {
    expect(await renderReport()).toContain(
      `<meta http-equiv="Content-Security-Policy" content="default-src 'none';`,
    );
  });
});

describe('batches', async () => {
  const text = createNumberedText(MAX_BATCH_ROW_COUNT + 1);
  const content = await createReportContent({ sourceText: text, revisedText: text });
  const batches = runToCompletion(renderHtmlReportBatches(content, DEFAULT_OPTIONS, t));

  it('hold the same rows as the whole report', () => {
    expect(batches.flatMap(getRowTexts)).toEqual(getRowTexts(renderContent(content)));
  });

  it('have the header in the first only', () => {
    expect(batches.map((html) => html.includes('<header>'))).toEqual([true, false]);
  });

  it('say whether the report continues', () => {
    expect(batches.map((html) => html.match(/<footer>(.*)<\/footer>/)[1])).toEqual([
      'Continued on the next page',
      'End of report',
    ]);
  });
});
