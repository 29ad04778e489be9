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
  press,
  pressTwice,
  storeSnapshot,
  suspendNextCall,
} from '../support/app';
import { createPickedFile } from '../support/createTestDependencies';

function getInputValue(label = 'Source text') {
  return screen.getByLabelText(label).props.value;
}

test('the counter follows the text', async () => {
  await launchEditor();
  await enterText('Source text', 'é\n三\n');
  expect(screen.getByText('2 / 50,000 lines')).toBeOnTheScreen();
  expect(screen.getByText('7 B / 2 MB')).toBeOnTheScreen();
});

describe('import', () => {
  test('replaces a non-empty side after confirmation', async () => {
    await launchEditor();
    await importFile('lease.txt', 'imported');
    await answerDialog('Replace');
    expect(getInputValue()).toBe('imported');
  });

  test('keeps the side when the confirmation is cancelled', async () => {
    await launchEditor({ sourceText: 'original' });
    await importFile('lease.txt', 'imported');
    await answerDialog('Cancel');
    expect(getInputValue()).toBe('original');
  });

  test.each([
    ['Untitled comparison', 'Lease v1.2'],
    ['Contract v2', 'Contract v2'],
  ])('turns the title "%s" into "%s"', async (title, expectedTitle) => {
    await launchEditor({ title, sourceText: '' });
    await importFile('Lease v1.2.txt', 'imported');
    expect(getInputValue('Title')).toBe(expectedTitle);
  });

  test('goes to the side that asked for it', async () => {
    const getStoredComparison = await launchEditor({ sourceText: '', revisedText: 'revised' });
    const pickFile = suspendNextCall(app.dependencies.filePicker.pickTextFile);
    await press('Import file');
    await press('Revised', 'tab');
    await pickFile(createPickedFile('lease.txt', 'imported'));
    await advanceTime(800);
    expect(await getStoredComparison()).toMatchObject({
      sourceText: 'imported',
      revisedText: 'revised',
    });
  });

  test('is dropped when it finishes after the Editor has closed', async () => {
    const getStoredComparison = await launchEditor({ sourceText: '' });
    const pickFile = suspendNextCall(app.dependencies.filePicker.pickTextFile);
    await press('Import file');
    await press('Back');
    await pickFile(createPickedFile('lease.txt', 'imported'));
    await advanceTime(800);
    expect((await getStoredComparison()).sourceText).toBe('');
  });

  test('shows a busy state while the file is read', async () => {
    await launchEditor();
    app.dependencies.filePicker.pickTextFile.mockResolvedValueOnce({
      ...createPickedFile('cloud.txt', 'text'),
      readBytes: () => new Promise(() => {}),
    });
    await press('Import file');
    expect(getControl('Importing…')).toBeBusy();
  });

  test('opens one picker on a double tap', async () => {
    await launchEditor();
    await pressTwice('Import file');
    expect(app.dependencies.filePicker.pickTextFile).toHaveBeenCalledTimes(1);
  });

  test('names the size limit of a large file', async () => {
    await launchEditor();
    await importFile('archive.txt', 'x'.repeat(2_097_153));
    expect(screen.getByText('File exceeds 2 MB')).toBeOnTheScreen();
  });
});

test('Paste replaces a non-empty side after confirmation', async () => {
  await launchEditor();
  app.dependencies.clipboard.getText.mockResolvedValue('pasted\0');
  await press('Paste');
  await answerDialog('Replace');
  expect(getInputValue()).toBe('pasted\ufffd');
});

test('Paste with an empty clipboard says so', async () => {
  await launchEditor();
  await press('Paste');
  expect(screen.getByText('No text to paste')).toBeOnTheScreen();
});

test('Clear empties the side after confirmation', async () => {
  await launchEditor();
  await press('Clear');
  await answerDialog('Clear');
  expect(getInputValue()).toBe('');
});

test('Swap sides shows the other text', async () => {
  await launchEditor({ revisedText: 'revised' });
  await press('Swap sides');
  expect(getInputValue()).toBe('revised');
});

describe('a large text', () => {
  const sourceText = generateLines(5_000).replaceAll('\n', '\r\n');

  test('stores an edit in a later section and keeps every other byte', async () => {
    const getStoredComparison = await launchEditor({ sourceText });
    await press('Next section');
    await enterText('Source text', getInputValue().replace('line 500\n', 'edited\n'));
    await advanceTime(800);
    const expectedText = sourceText.replace('line 500\r', 'edited\r');
    expect((await getStoredComparison()).sourceText).toBe(expectedText);
  });

  test('"Go to line" opens the section at that line', async () => {
    await launchEditor({ sourceText });
    await press('Lines 1–400 · Go to line');
    await enterText('Line number', '4321');
    await press('Go');
    expect(getInputValue()).toMatch(/^line 4321\n/);
  });

  test('"Go to line" refuses a line past the end', async () => {
    await launchEditor({ sourceText });
    await press('Lines 1–400 · Go to line');
    await enterText('Line number', '5001');
    expect(getControl('Go')).toBeDisabled();
  });

  test('the long-line message opens that line on its side', async () => {
    await launchEditor({ revisedText: sourceText + 'x'.repeat(10_001) });
    expect(screen.getByText('Revised line 5001 exceeds 10,000 characters')).toBeOnTheScreen();
    await press('Show line');
    expect(getInputValue('Revised text')).toBe('x'.repeat(10_001));
  });
});

describe('the menu', () => {
  test('copies the text of the side', async () => {
    await launchEditor({ sourceText: 'a\r\nb' });
    await press('More actions');
    await press('Copy Source text');
    expect(app.dependencies.clipboard.setText).toHaveBeenCalledWith('a\r\nb');
  });

  test('shares the text of the side', async () => {
    await launchEditor({ sourceText: 'a\r\nb' });
    await press('More actions');
    await press('Share Source text');
    expect(getLastSharedFile().text).toBe('a\r\nb');
  });

  test('starts the next round from the revised text', async () => {
    await launchEditor({ revisedText: 'second draft' });
    await press('More actions');
    await press('Start next round');
    expect([getInputValue('Title'), getInputValue()]).toEqual([
      'Contract v2 (next round)',
      'second draft',
    ]);
  });

  test('opens a snapshot of the comparison', async () => {
    const snapshot = await storeSnapshot({ note: 'As signed' });
    await launchApp(`/comparison/${snapshot.comparisonId}/edit`);
    await press('More actions');
    await press('As signed');
    expect(screen).toHavePathname(`/snapshot/${snapshot.id}`);
  });
});
