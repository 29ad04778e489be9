import { screen } from 'expo-router/testing-library';

import { app, getControl, launchApp, press, relaunchApp, storeSnapshot } from '../support/app';

test('a new comparison takes the default options', async () => {
  await launchApp();
  await press('Settings');
  await press('Case sensitive', 'switch');
  await press('Trim both', 'radio');
  await press('Back');
  await press('New');
  expect(getControl('Options: Ignore case, Trim both')).toBeOnTheScreen();
});

test('the appearance is remembered after a restart', async () => {
  await launchApp('/settings');
  await press('Dark', 'radio');
  await relaunchApp();
  expect(screen.getByText('No comparisons yet')).toHaveStyle({ color: '#FFFFFF' });
});

test('the appearance also applies to system dialogs', async () => {
  await launchApp('/settings');
  await press('Dark', 'radio');
  expect(app.dependencies.setSystemAppearance).toHaveBeenLastCalledWith('dark', '#000000');
});

test('a failed write is reported', async () => {
  await launchApp('/settings');
  jest.spyOn(app.dependencies.settingsStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await press('Dark', 'radio');
  expect(app.openDialogs).toMatchObject([{ title: 'Could not save' }]);
});

test('the storage used is shown', async () => {
  await storeSnapshot();
  await launchApp('/settings');
  expect(screen.getByText(/^[\d.]+ KB$/)).toBeOnTheScreen();
});

test('the privacy statement mentions device backups', async () => {
  await launchApp('/settings');
  expect(screen.getByText(/Backups of your device may include them/)).toBeOnTheScreen();
});

test('a licence expands to its text', async () => {
  await launchApp('/settings');
  await press('Open-source licences');
  await press(/ · MIT$/);
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
