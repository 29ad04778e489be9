import { expect, it } from 'vitest';

import { DEFAULT_SETTINGS, loadSettings, saveSetting } from '../../src/services/settings';
import { createInMemoryKeyValueStore } from '../fakes/createInMemoryKeyValueStore';

it('loads the defaults from an empty store', async () => {
  expect(await loadSettings(createInMemoryKeyValueStore())).toEqual({
    defaultCaseMode: 'sensitive',
    defaultWhitespaceMode: 'exact',
    lastExportFormat: 'pdf',
    appearance: 'system',
    textSize: 'medium',
    textFont: 'monospace',
    showsCharacterLabels: true,
    diffPalette: 'greenRed',
    diffLayout: 'automatic',
  });
});

it.each([
  ['defaultCaseMode', 'insensitive'],
  ['defaultWhitespaceMode', 'trimBoth'],
  ['lastExportFormat', 'txt'],
  ['appearance', 'dark'],
  ['textSize', 'extraLarge'],
  ['textFont', 'reading'],
  ['showsCharacterLabels', false],
  ['diffPalette', 'blueOrange'],
  ['diffLayout', 'sideBySide'],
])('loads a saved %s', async (key, value) => {
  const store = createInMemoryKeyValueStore();
  await saveSetting(store, key, value);
  expect(await loadSettings(store)).toEqual({ ...DEFAULT_SETTINGS, [key]: value });
});

it.each(['', '{', 'null', '"huge"', '3'])(
  'replaces only the damaged value %j',
  async (textSize) => {
    const store = createInMemoryKeyValueStore({ textSize, appearance: '"dark"' });
    expect(await loadSettings(store)).toEqual({ ...DEFAULT_SETTINGS, appearance: 'dark' });
  },
);

it('replaces only the value that cannot be read', async () => {
  const store = createInMemoryKeyValueStore({ textSize: '"large"', appearance: '"dark"' });
  const getItem = (key) =>
    key === 'textSize' ? Promise.reject(new Error('I/O')) : store.getItem(key);
  expect(await loadSettings({ ...store, getItem })).toEqual({
    ...DEFAULT_SETTINGS,
    appearance: 'dark',
  });
});

it('rejects a failed write with saveFailed', async () => {
  const store = {
    ...createInMemoryKeyValueStore(),
    setItem: () => Promise.reject(new Error('I/O')),
  };
  await expect(saveSetting(store, 'appearance', 'dark')).rejects.toMatchObject({
    code: 'saveFailed',
  });
});
