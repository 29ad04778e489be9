import { createHash } from 'node:crypto';

import { extractText } from 'unpdf';

import { expect, test } from '../support/fixtures';
import { generatePriceLists } from '../support/generateTexts';

/** More rows than one print batch holds, so that the report is merged from several. */
const LINE_COUNT = 7_000;

async function freezePriceLists(app, lineCount) {
  const { sourceText, revisedText } = generatePriceLists(lineCount, 50);
  await app.importTexts('Price list', sourceText, revisedText);
  await app.compare();
  await app.freeze('Checked against the invoice.');
}

async function extractPages(bytes) {
  return (await extractText(new Uint8Array(bytes))).text;
}

test('the PDF has the first line, the last line and a number on each page', async ({ app }) => {
  await freezePriceLists(app, LINE_COUNT);
  const pages = await extractPages((await app.download('Export PDF')).bytes);
  expect(pages[0]).toContain('A-1;Hex bolt');
  expect(pages.slice(-2).join()).toContain(`A-${LINE_COUNT};Hex bolt`);
  expect(pages.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
    pages.map((_text, index) => `Page ${index + 1} of ${pages.length}`),
  );
});

test('the changes-only PDF omits the unchanged lines', async ({ app }) => {
  await freezePriceLists(app, 100);
  await app.tapButton('More actions');
  const pages = await extractPages((await app.download('Export changes-only PDF')).bytes);
  expect(pages.join().match(/A-\d+(?=;)/g)).toEqual(['A-50', 'A-50', 'A-100', 'A-100']);
});

test('the verification file has the hash that the text report states', async ({ app }) => {
  await freezePriceLists(app, 100);
  const report = await app.download('Export text');
  await app.tapButton('More actions');
  const { bytes } = await app.download('Export verification file');
  expect(report.bytes.toString()).toContain(createHash('sha256').update(bytes).digest('hex'));
});

test('a snapshot is still verified after a reload', async ({ app, page }) => {
  await freezePriceLists(app, 100);
  await app.open(page.url());
  await expect(app.getText('Verified')).toBeVisible();
});

test('no log holds user text', async ({ app, page }) => {
  const logMessages = [];
  page.on('console', (message) => logMessages.push(message.text()));
  await freezePriceLists(app, 100);
  await app.setFault('print', 'fail');
  await app.tapButton('Export PDF');
  await expect(app.getDialog()).toContainText('Could not create report');
  expect(logMessages.join()).not.toMatch(/Price list|Hex bolt|invoice/);
});
