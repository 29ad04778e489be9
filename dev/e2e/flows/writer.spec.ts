import { expect, test } from '../support/fixtures';
import { generatePriceLists } from '../support/generateTexts';

test('a typed draft is there after a reload', async ({ app }) => {
  await app.createComparison();
  await app.page.getByRole('textbox', { name: 'Title' }).fill('Lease');
  await app.getInput('source').pressSequentially('The rent is 5 a week');
  await expect(app.getText('Saved')).toBeVisible();
  await app.open('/');
  await app.getCard('Lease').tap();
  await expect(app.getInput('source')).toHaveValue('The rent is 5 a week');
});

test('files saved on Windows and macOS compare as equal', async ({ app }) => {
  await app.importTexts('Lease', '\ufeffДоговор\r\n賃料\r\n', 'Договор\n賃料\n');
  await app.compare();
  await expect(app.getText('No differences')).toBeVisible();
});

test('"Edit this line" puts the caret at that line', async ({ app }) => {
  await app.importTexts('Lease', 'Term\nRent is 5\n', 'Term\nRent is 6\n');
  await app.compare();
  await app.tapButton('Inserted, revised line 2. Rent is 6');
  await app.tapButton('Edit this line in Revised');
  await expect(app.getInput('revised')).toBeFocused();
  await app.page.keyboard.type('Weekly ');
  await expect(app.getInput('revised')).toHaveValue('Term\nWeekly Rent is 6\n');
});

test('typing in a section of a CRLF file changes no other byte', async ({ app }) => {
  const text = generatePriceLists(5_000, 1).sourceText.replaceAll('\n', '\r\n');
  await app.importTexts('Price list', text, text);
  await app.tapButton('Lines 1–400 · Go to line');
  await app.page.getByRole('textbox', { name: 'Line number' }).fill('4000');
  await app.tapButton('Go');
  await expect(app.getInput('revised')).toBeFocused();
  await app.page.keyboard.type('New\n');
  await app.tapButton('More actions');
  const { bytes } = await app.download('Share Revised text');
  expect(bytes.toString() === text.replace('A-4000;', 'New\r\nA-4000;')).toBe(true);
});
