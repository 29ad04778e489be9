import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { CONTAINER_URI, resetFileSystem, statistics, storedFiles } from './fakeFileSystem';
import { deleteCachedFiles } from '../../src/adapters/cachedFiles';
import { filePicker } from '../../src/adapters/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));

const PICKED_URI = Platform.select({
  ios: `${CONTAINER_URI}/tmp/app-Inbox/draft.txt`,
  android: 'content://documents/document/1',
});
const FILE_BYTES = Uint8Array.of(1, 2, 3, 4, 5);

function pickFile({ size = FILE_BYTES.length, ...fileProperties } = {}) {
  storedFiles.set(PICKED_URI, { bytes: FILE_BYTES, ...fileProperties });
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'draft.txt', uri: PICKED_URI, size }],
  });
  return filePicker.pickTextFile();
}

beforeAll(deleteCachedFiles);
beforeEach(resetFileSystem);

describe('pickTextFile', () => {
  test('resolves with null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickTextFile()).toBeNull();
  });

  test('reports the name and size without reading the file', async () => {
    expect(await pickFile()).toMatchObject({ name: 'draft.txt', reportedByteCount: 5 });
    expect(statistics.readByteCount).toBe(0);
  });

  test('requests no cache copy', async () => {
    await pickFile();

    expect(jest.mocked(getDocumentAsync).mock.lastCall[0].copyToCacheDirectory).toBe(false);
  });

  test('accepts application/octet-stream on Android only', async () => {
    await pickFile();

    const [{ type }] = jest.mocked(getDocumentAsync).mock.lastCall;
    expect(type.includes('application/octet-stream')).toBe(Platform.OS === 'android');
  });
});

describe('readBytes', () => {
  test('reads a file that is shorter than maxByteCount', async () => {
    const file = await pickFile();

    expect(await file.readBytes(100)).toEqual(FILE_BYTES);
  });

  test('stops at maxByteCount when the reported size is too small', async () => {
    const file = await pickFile({ size: 1 });

    expect(await file.readBytes(3)).toEqual(Uint8Array.of(1, 2, 3));
    expect(statistics.readByteCount).toBe(3);
  });

  test('reads a file of unknown size', async () => {
    const file = await pickFile({ size: null });

    expect(await file.readBytes(100)).toEqual(FILE_BYTES);
  });

  test('continues after a short read', async () => {
    const file = await pickFile({ maxChunkByteCount: 2 });

    expect(await file.readBytes(100)).toEqual(FILE_BYTES);
  });

  test('reads a pipe whose reported size is within maxByteCount', async () => {
    const file = await pickFile({ isPipe: true });

    expect(await file.readBytes(5)).toEqual(FILE_BYTES);
  });

  test.each([null, 101])('rejects a pipe of reported size %s without reading it', async (size) => {
    const file = await pickFile({ isPipe: true, size });

    await expect(file.readBytes(100)).rejects.toThrow('non-seekable');
    expect(statistics.readByteCount).toBe(0);
  });

  test.each([false, true])('closes the handle when isPipe is %s', async (isPipe) => {
    const file = await pickFile({ isPipe });

    await file.readBytes(100);

    expect(statistics.openHandleCount).toBe(0);
  });
});

describe('deleteTemporaryCopy', () => {
  test('deletes the iOS copy and keeps the Android original', async () => {
    const file = await pickFile();

    await file.deleteTemporaryCopy();

    expect(storedFiles.has(PICKED_URI)).toBe(Platform.OS === 'android');
  });

  test('resolves when the copy no longer exists', async () => {
    const file = await pickFile();
    storedFiles.clear();

    await expect(file.deleteTemporaryCopy()).resolves.toBeUndefined();
  });
});
