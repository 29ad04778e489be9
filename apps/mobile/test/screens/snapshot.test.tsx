import { createHash } from 'node:crypto';

import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  answerDialog,
  app,
  generateLines,
  getControl,
  getLastSharedFile,
  launchApp,
  launchSnapshot,
  listDiffLines,
  press,
  pressTwice,
  relaunchApp,
  storeSnapshot,
  suspendNextCall,
} from '../support/app';

/** The database refuses updates to a snapshot, so the record is replaced. */
async function launchTamperedSnapshot(getChanges) {
  const snapshot = await storeSnapshot();
  await app.repositories.snapshots.delete(snapshot.id);
  await app.repositories.snapshots.create({ ...snapshot, ...getChanges(snapshot) });
  await launchApp(`/snapshot/${snapshot.id}`);
}

async function selectMenuItem(label) {
  await press('More actions');
  await press(label);
}

describe('verification', () => {
  test.each([
    ['source text', () => ({ sourceText: 'forged' })],
    ['revised text', () => ({ revisedText: 'forged' })],
    ['option', () => ({ caseMode: 'insensitive' })],
    ['diff', ({ diffJson }) => ({ diffJson: diffJson.replace('"d"', '"e"') })],
    [
      'summary',
      ({ summaryJson }) => ({ summaryJson: summaryJson.replace('"equal":2', '"equal":3') }),
    ],
    ['summary that is unparsable', () => ({ summaryJson: '{' })],
  ])('a changed %s shows Mismatch', async (_name, getChanges) => {
    await launchTamperedSnapshot(getChanges);
    expect(screen.getByText('Mismatch')).toBeOnTheScreen();
  });

  test('an unparsable diff shows Mismatch with the texts still readable', async () => {
    await launchTamperedSnapshot(() => ({ diffJson: '[{' }));
    await press('Revised', 'tab');
    expect(screen.getByText('Mismatch')).toBeOnTheScreen();
    expect(screen.getByLabelText('Line 4. d')).toBeOnTheScreen();
  });

  test('the diff appears before verification ends', async () => {
    const { id } = await storeSnapshot();
    suspendNextCall(jest.spyOn(app.dependencies.cryptography, 'computeSha256'));
    await launchApp(`/snapshot/${id}`);
    expect(screen.getByText('Verifying…')).toBeOnTheScreen();
    expect(listDiffLines()).toHaveLength(5);
  });

  test('the hash can be copied', async () => {
    const { contentHash } = await launchSnapshot();
    await press('Copy hash');
    expect(app.dependencies.clipboard.setText).toHaveBeenCalledWith(contentHash);
  });

  test('the verification file has the hash of the snapshot', async () => {
    const { contentHash } = await launchSnapshot();
    await selectMenuItem('Export verification file');
    expect(createHash('sha256').update(getLastSharedFile().bytes).digest('hex')).toBe(contentHash);
  });
});

test('a long frozen text mounts a bounded number of lines', async () => {
  const text = generateLines(50_000);
  await launchSnapshot({ sourceText: text, revisedText: text });
  await press('Source', 'tab');
  expect(screen.getAllByLabelText(/^Line \d+\./).length).toBeLessThanOrEqual(200);
});

describe('export', () => {
  test('the source text is exported byte for byte', async () => {
    await launchSnapshot({ sourceText: 'a \r\nb\r' });
    await selectMenuItem('Export Source text');
    expect(getLastSharedFile().text).toBe('a \r\nb\r');
  });

  test('the last format is the primary button after a restart', async () => {
    const { id } = await launchSnapshot();
    await press('Export text');
    await relaunchApp(`/snapshot/${id}`);
    expect(getControl('Export text')).toHaveStyle({ backgroundColor: '#2563EB' });
  });

  test('a double tap shares one file', async () => {
    await launchSnapshot();
    await pressTwice('Export text');
    expect(app.dependencies.fileSharer.shareFile).toHaveBeenCalledTimes(1);
  });

  test('a print failure is reported', async () => {
    await launchSnapshot();
    app.dependencies.pdfPrinter.printHtml.mockRejectedValue(new Error('ERR_PRINT_FAILED'));
    await press('Export PDF');
    expect(app.openDialogs).toMatchObject([{ title: 'Could not create report' }]);
  });

  test('Cancel ends a print that hangs, without an error', async () => {
    await launchSnapshot();
    suspendNextCall(app.dependencies.pdfPrinter.printHtml);
    await press('Export PDF');
    await advanceTime(250);
    await press('Cancel');
    await advanceTime(100);
    expect(getControl('Export PDF')).not.toBeBusy();
    expect(app.openDialogs).toEqual([]);
  });
});

test('Delete removes the snapshot and leaves its screen', async () => {
  const { id } = await launchSnapshot();
  await press('Delete');
  await answerDialog('Delete');
  expect(await app.repositories.snapshots.get(id)).toBeNull();
  expect(screen).toHavePathname('/');
});

test('the snapshot links to its comparison', async () => {
  const { comparisonId } = await launchSnapshot();
  await selectMenuItem('Open comparison');
  expect(screen).toHavePathname(`/comparison/${comparisonId}/edit`);
});

test('the link is gone once the comparison is deleted', async () => {
  const { id, comparisonId } = await storeSnapshot();
  await app.repositories.comparisons.delete(comparisonId);
  await launchApp(`/snapshot/${id}`);
  await press('More actions');
  expect(screen.queryByText('Open comparison')).toBeNull();
});

test('a new comparison starts with the frozen texts', async () => {
  const { comparisonId } = await launchSnapshot({ sourceText: 'frozen' });
  await app.repositories.comparisons.update(comparisonId, { sourceText: 'edited' }, Date.now());
  await selectMenuItem('New comparison from this snapshot');
  expect(screen.getByLabelText('Source text')).toHaveDisplayValue('frozen');
});
