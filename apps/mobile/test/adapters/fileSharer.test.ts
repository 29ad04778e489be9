import { shareAsync } from 'expo-sharing';

import { resetFileSystem, storedFiles } from './fakeFileSystem';
import { deleteCachedFiles } from '../../src/adapters/cachedFiles';
import { fileSharer } from '../../src/adapters/fileSharer';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { name: 'report.txt', type: 'txt', bytes: Uint8Array.of(1) };

function getSharedUri(callIndex) {
  return jest.mocked(shareAsync).mock.calls[callIndex][0];
}

beforeEach(() => {
  resetFileSystem();
  jest.mocked(shareAsync).mockReset();
});

test('a clean-up that starts during the first export keeps the exported file', async () => {
  jest.mocked(shareAsync).mockImplementation(deleteCachedFiles);

  await fileSharer.shareFile(REPORT);

  expect(storedFiles.has(getSharedUri(0))).toBe(true);
});

test('shares a cache file with the given name and bytes', async () => {
  await fileSharer.shareFile(REPORT);

  expect(getSharedUri(0)).toMatch(/\/Caches\/Exports\/[^/]+\/report\.txt$/);
  expect(storedFiles.get(getSharedUri(0)).bytes).toEqual(REPORT.bytes);
});

test.each([
  ['txt', 'text/plain', 'public.plain-text'],
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['bin', 'application/octet-stream', 'public.data'],
])('shares a %s file as %s and %s', async (type, mimeType, UTI) => {
  await fileSharer.shareFile({ ...REPORT, name: `report.${type}`, type });

  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType, UTI });
});

test('a later export of the same name leaves the earlier file intact', async () => {
  await fileSharer.shareFile(REPORT);
  await fileSharer.shareFile({ ...REPORT, bytes: Uint8Array.of(2) });

  expect(storedFiles.get(getSharedUri(0)).bytes).toEqual(REPORT.bytes);
});

test('concurrent calls open one sheet', async () => {
  await Promise.all([fileSharer.shareFile(REPORT), fileSharer.shareFile(REPORT)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failed share does not block the next one', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));
  await expect(fileSharer.shareFile(REPORT)).rejects.toThrow('No activity');

  await fileSharer.shareFile(REPORT);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
