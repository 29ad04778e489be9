import { screen, within } from 'expo-router/testing-library';

import {
  app,
  enterText,
  generateLines,
  getControl,
  launchResults,
  listDiffLines,
  press,
  relaunchApp,
} from '../support/app';

const LARGE_TEXTS = {
  sourceText: generateLines(34_000),
  revisedText: generateLines(34_000, (lineNo) =>
    [9_000, 20_000, 34_000].includes(lineNo) ? `line ${lineNo} edited` : `line ${lineNo}`,
  ),
};

function getCurrentChangeLabel() {
  const [firstRow] = screen.getAllByTestId('current-change-row');
  return within(firstRow).getByRole('button').props.accessibilityLabel;
}

describe('filters', () => {
  test.each([
    ['Changes', ['b', 'B', 'd']],
    ['Inserted', ['B', 'd']],
    ['Deleted', ['b']],
    ['Equal', ['a', 'c']],
  ])('%s shows the lines %j', async (filter, expectedTexts) => {
    await launchResults();
    await press(filter, 'radio');
    expect(listDiffLines().map((label) => label.at(-1))).toEqual(expectedTexts);
  });

  test('an omitted run expands', async () => {
    await launchResults({ sourceText: 'a\nb\nc', revisedText: 'a\nb' });
    await press('Changes', 'radio');
    await press('Show 2 unchanged lines');
    expect(listDiffLines()).toHaveLength(3);
  });

  test('a filter without lines says so', async () => {
    await launchResults({ sourceText: 'a', revisedText: 'a\nb' });
    await press('Deleted', 'radio');
    expect(screen.getByText('No deleted lines')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  beforeEach(() => launchResults(LARGE_TEXTS));

  test('Results opens at the first change', () => {
    expect(getCurrentChangeLabel()).toBe('Deleted, source line 9000. line 9000');
  });

  test('"Jump to next change" reaches row 34,000', async () => {
    await press('Jump to next change');
    await press('Jump to next change');
    expect(getCurrentChangeLabel()).toBe('Deleted, source line 34000. line 34000');
  });

  test('the position counts blocks', async () => {
    await press('Jump to previous change');
    expect(getControl('Jump to next change')).toHaveTextContent(/3 of 3/);
  });

  test('a filter keeps the current change', async () => {
    await press('Jump to next change');
    await press('Inserted', 'radio');
    expect(getCurrentChangeLabel()).toBe('Inserted, revised line 20000. line 20000 edited');
  });

  test('Find steps to a distant match', async () => {
    await press('Find');
    await enterText('Find in lines', 'EDITED');
    await press('Next match');
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(listDiffLines()).toContain('Inserted, revised line 20000. line 20000 edited');
  });

  test('a similarity that rounds to 100 is shown as above 99.9', () => {
    expect(screen.getByText('>99.9%')).toBeOnTheScreen();
  });
});

test('two empty texts get their own message', async () => {
  await launchResults({ sourceText: '', revisedText: '' });
  expect(screen.getByText('Both texts are empty')).toBeOnTheScreen();
});

test('a changed word is highlighted', async () => {
  await launchResults({ sourceText: 'due in 30 days', revisedText: 'due in 45 days' });
  expect(screen.getByText('45')).toHaveStyle({ backgroundColor: '#ABF2BC' });
});

test('a line-ending difference is reported', async () => {
  await launchResults({ sourceText: 'a\r\nb', revisedText: 'a\nb' });
  expect(screen.getByText('Line endings differ: CRLF in Source, LF in Revised')).toBeOnTheScreen();
});

test('a block whose lines were only joined says so', async () => {
  await launchResults({ sourceText: 'due in\n30 days', revisedText: 'due in 30 days' });
  expect(screen.getByText('Same words, different line breaks')).toBeOnTheScreen();
});

test('ignored differences are counted', async () => {
  await launchResults({ caseMode: 'insensitive' });
  expect(screen.getByText('1 equal line differs in case or spacing')).toBeOnTheScreen();
});

test('the label of a moved line jumps to its other location', async () => {
  const clause = 'Notices must be sent to the registered office.\n';
  const body = generateLines(2_000);
  await launchResults({ sourceText: clause + body, revisedText: body + clause });
  await press('Moved to line 2001', 'link');
  expect(screen.getByText('Moved from line 1')).toBeOnTheScreen();
});

describe('with a no-break space in the revised line', () => {
  beforeEach(() =>
    launchResults({ sourceText: 'Fees\npay in 30 days', revisedText: 'Fees\npay in 30\u00a0days' }),
  );

  test('a label stands beside the character', () => {
    expect(screen.getByText('pay in 30\u00a0NBSPdays', { normalizer: String })).toBeOnTheScreen();
  });

  test('labels can be turned off', async () => {
    await press('View options');
    await press('Label invisible characters', 'switch');
    await press('Done');
    expect(screen.queryByText('NBSP')).toBeNull();
  });

  test('the inspector names the character', async () => {
    await press(/^Deleted, source line 2/);
    expect(screen.getByText(/No-break space · U\+00A0/i)).toBeOnTheScreen();
  });

  test('the inspector copies the line without labels', async () => {
    await press(/^Deleted, source line 2/);
    await press('Copy Revised line');
    expect(app.dependencies.clipboard.setText).toHaveBeenCalledWith('pay in 30\u00a0days');
  });
});

test('"Edit this line" opens the Editor at that line', async () => {
  await launchResults(LARGE_TEXTS);
  await press(/^Inserted, revised line 9000/);
  await press('Edit this line in Revised');
  expect(screen.getByLabelText('Revised text').props.value).toMatch(/^line 9000 edited\n/);
});

test('side by side is remembered after a restart', async () => {
  await launchResults({ sourceText: 'a', revisedText: 'a' });
  await press('View options');
  await press('Side by side', 'radio');
  await relaunchApp();
  await press('Contract v2');
  await press('Compare');
  expect(screen.getAllByText('a')).toHaveLength(2);
});
