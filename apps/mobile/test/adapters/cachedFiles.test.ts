import { Platform } from 'react-native';

import * as mockFileSystem from './fakeFileSystem';

jest.mock('expo-file-system', () => mockFileSystem);

const { CONTAINER_URI, resetFileSystem, storedFiles } = mockFileSystem;

function storeFile(path) {
  const uri = `${CONTAINER_URI}/${path}`;
  storedFiles.set(uri, { bytes: Uint8Array.of(1) });
  return uri;
}

let deleteCachedFiles;

beforeEach(() => {
  resetFileSystem();
  // A new module instance is a new launch.
  jest.resetModules();
  ({ deleteCachedFiles } = jest.requireActual('../../src/adapters/cachedFiles'));
});

test.each(['Caches/Exports/1/report.txt', 'Caches/Print/1.pdf'])('deletes %s', async (path) => {
  const uri = storeFile(path);

  await deleteCachedFiles();

  expect(storedFiles.has(uri)).toBe(false);
});

test('deletes picker copies on iOS, the only platform that makes them', async () => {
  const uri = storeFile('tmp/app-Inbox/draft.txt');

  await deleteCachedFiles();

  expect(storedFiles.has(uri)).toBe(Platform.OS !== 'ios');
});

test.each(['Documents/SQLite/lineproof.db', 'Caches/font.ttf', 'tmp/WebKit/state'])(
  'keeps %s',
  async (path) => {
    const uri = storeFile(path);

    await deleteCachedFiles();

    expect(storedFiles.has(uri)).toBe(true);
  },
);

test('keeps a file that was created after the first call', async () => {
  await deleteCachedFiles();
  const uri = storeFile('Caches/Exports/1/report.txt');

  await deleteCachedFiles();

  expect(storedFiles.has(uri)).toBe(true);
});

test('resolves when none of the directories exists', async () => {
  await expect(deleteCachedFiles()).resolves.toBeUndefined();
});
