import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  answerDialog,
  app,
  enterText,
  generateLines,
  getControl,
  getLastSharedFile,
  importFile,
  launchApp,
  launchEditor,
  launchSnapshot,
  listDiffLines,
  press,
  requestDeletion,
  search,
  storeComparison,
} from '../support/app';

async function createComparisonWithTexts(sourceText, revisedText) {
  await launchApp();
  await press('New');
  await enterText('Source text', sourceText);
  await press('Revised', 'tab');
  await enterText('Revised text', revisedText);
}

async function selectOption(name, role) {
  await press(/^Options/);
  await press(name, role);
  await press('Done');
}

test('1. a fresh install shows both empty states', async () => {
  await launchApp();
  expect(screen.getByText('No comparisons yet')).toBeOnTheScreen();
  await press('Snapshots', /button|tab/);
  expect(screen.getByText('Freeze a comparison to keep a report here.')).toBeOnTheScreen();
});

test('2. a basic comparison shows its lines and summary', async () => {
  await createComparisonWithTexts('a\nb\nc', 'a\nB\nc\nd');
  await press('Compare');
  expect(listDiffLines()).toEqual([
    'Equal, source line 1, revised line 1. a',
    'Deleted, source line 2. b',
    'Inserted, revised line 2. B',
    'Equal, source line 3, revised line 3. c',
    'Inserted, revised line 4. d',
  ]);
  expect(screen.getByLabelText('57.1% similar. 2 inserted, 1 deleted, 2 equal')).toHaveTextContent(
    /^57\.1%similar · \d+ ms\+2inserted−1deleted2equal$/,
  );
});

test('3. ignoring case makes b and B equal and still shows B', async () => {
  await createComparisonWithTexts('a\nb\nc', 'a\nB\nc\nd');
  await selectOption('Case sensitive', 'switch');
  await press('Compare');
  expect(listDiffLines()[1]).toMatch(/^Equal, source line 2, revised line 2\. B\b/);
  await press('Back to edit');
  expect(screen.getByLabelText('Revised text')).toHaveDisplayValue('a B c d');
});

test('4. trimming trailing whitespace matches the line and keeps the stored spaces', async () => {
  await createComparisonWithTexts('x  ', 'x');
  await selectOption('Trim trailing', 'radio');
  await press('Compare');
  expect(listDiffLines()).toEqual([expect.stringMatching(/^Equal/)]);
  const [{ id }] = await app.repositories.comparisons.list({ offset: 0, limit: 1 });
  expect((await app.repositories.comparisons.get(id)).sourceText).toBe('x  ');
});

test('5. an imported UTF-8 file appears without its BOM', async () => {
  await launchEditor({ sourceText: '' });
  await importFile('lease.txt', '\ufeffДоговор');
  expect(screen.getByLabelText('Source text').props.value).toBe('Договор');
});

test('6. a binary file is rejected and the text is unchanged', async () => {
  await launchEditor({ sourceText: 'original' });
  await importFile('photo.png', [0x89, 0x50, 0x4e, 0x47, 0, 0]);
  expect(screen.getByText('File is not UTF-8 plain text')).toBeOnTheScreen();
  expect(screen.getByLabelText('Source text').props.value).toBe('original');
});

test('7. a side of 50,001 lines disables Compare and shows the limit', async () => {
  await createComparisonWithTexts(generateLines(50_001), '');
  expect(getControl('Compare')).toBeDisabled();
  expect(screen.getByText('Source exceeds 50,000 lines')).toBeOnTheScreen();
});

test('8. a snapshot survives the edit and deletion of its comparison', async () => {
  await createComparisonWithTexts('a\nb', 'a\nc');
  await press('Compare');
  const frozenLines = listDiffLines();
  await press('Freeze snapshot');
  await press('Freeze snapshot');
  await press('Back');
  await press('Back to edit');
  await enterText('Revised text', 'rewritten');
  await press('Back');
  await requestDeletion('Untitled comparison');
  await answerDialog('Delete');
  expect(screen.getByText('No comparisons yet')).toBeOnTheScreen();

  await press('Snapshots', /button|tab/);
  await press('Untitled comparison');
  expect(listDiffLines()).toEqual(frozenLines);
  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

describe('9. report export', () => {
  test('the text report has the header and the diff', async () => {
    const { contentHash } = await launchSnapshot();
    await press('Export text');
    const { name, text } = getLastSharedFile();
    expect(name).toMatch(/^Contract-v2-\d{8}-\d{4}\.txt$/);
    expect(text).toMatch(new RegExp(`Contract v2[^]*${contentHash}`));
    expect(text).toContain('  a\n- b\n+ B\n  c\n+ d');
  });

  test('the PDF report is printed from the header and the diff', async () => {
    const { contentHash } = await launchSnapshot({ revisedText: 'inserted clause' });
    await press('Export PDF');
    await advanceTime(1_000);
    expect(getLastSharedFile()).toMatchObject({
      name: expect.stringMatching(/\.pdf$/),
      text: expect.stringMatching(/^%PDF-/),
    });
    const [html] = app.dependencies.pdfPrinter.printHtml.mock.lastCall;
    expect(html).toMatch(new RegExp(`Contract v2[^]*${contentHash}[^]*inserted clause`));
  });

  test('a closed share sheet leaves no error and changes no record', async () => {
    const snapshot = await launchSnapshot();
    await press('Export text');
    expect(app.openDialogs).toEqual([]);
    expect(await app.repositories.snapshots.get(snapshot.id)).toEqual(snapshot);
  });
});

test('10. a search lists only the matching comparison', async () => {
  for (const title of ['Contract v2', 'Chapter 7', 'Price list']) await storeComparison({ title });
  await launchApp();
  await search('Search titles and text', 'contract');
  expect(screen.getAllByText(/Contract v2|Chapter 7|Price list/)).toHaveLength(1);
  expect(screen.getByText('Contract v2')).toBeOnTheScreen();
});

describe('11. delete with confirmation', () => {
  beforeEach(async () => {
    await storeComparison();
    await launchApp();
    await requestDeletion('Contract v2');
  });

  test('Cancel keeps the record', async () => {
    await answerDialog('Cancel');
    expect(screen.getByText('Contract v2')).toBeOnTheScreen();
  });

  test('Delete removes the record', async () => {
    await answerDialog('Delete');
    expect(screen.getByText('No comparisons yet')).toBeOnTheScreen();
  });
});
