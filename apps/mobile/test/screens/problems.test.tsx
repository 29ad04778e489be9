import { screen } from 'expo-router/testing-library';

import { LineproofError } from '@lineproof/shared/errors/LineproofError';

import { app, launchApp, press, storeComparison } from '../support/app';

function failOpeningOnce(code) {
  app.dependencies.openRepositories.mockRejectedValueOnce(new LineproofError(code, 'test fault'));
}

test.each([
  ['databaseUnreadable', 'Could not open your library'],
  ['databaseTooNew', 'Update Lineproof to open your library'],
])('%s gets its own screen', async (code, expectedTitle) => {
  failOpeningOnce(code);
  await launchApp();
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Retry opens the database again', async () => {
  failOpeningOnce('databaseUnreadable');
  await launchApp();
  await press('Retry');
  expect(screen.getByText('No comparisons yet')).toBeOnTheScreen();
});

test('the cache is cleaned on launch', async () => {
  await launchApp();
  expect(app.dependencies.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test.each([
  ['/comparison/deleted/edit', 'Comparison not found'],
  ['/snapshot/deleted', 'Snapshot not found'],
  ['/unknown', 'This link leads nowhere'],
])('%s explains itself and leads to the Library', async (url, expectedTitle) => {
  await launchApp(url);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  await press('Go to Library');
  expect(screen.getByText('No comparisons yet')).toBeOnTheScreen();
});

test('Results without a result leads to the Editor', async () => {
  const { id } = await storeComparison();
  await launchApp(`/comparison/${id}/results`);
  await press('Back to edit');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Contract v2');
});

test('a render error gets a screen that leads to the Library', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(app.repositories.comparisons, 'get').mockResolvedValue({ sourceText: null });
  await launchApp('/comparison/damaged/edit');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Go to Library');
  expect(screen.getByText('No comparisons yet')).toBeOnTheScreen();
});
