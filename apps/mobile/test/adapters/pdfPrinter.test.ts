import { printToFileAsync } from 'expo-print';

import { CONTAINER_URI, File, resetFileSystem, storedFiles } from './fakeFileSystem';
import { pdfPrinter } from '../../src/adapters/pdfPrinter';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const OUTPUT_URI = `${CONTAINER_URI}/Caches/Print/1.pdf`;
const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const LAYOUT = { width: 595.28, height: 841.89, margins: { top: 1, right: 2, bottom: 3, left: 4 } };

beforeEach(() => {
  resetFileSystem();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    storedFiles.set(OUTPUT_URI, { bytes: PDF_BYTES });
    return { uri: OUTPUT_URI, numberOfPages: 1 };
  });
});

test('resolves with the bytes of the printed file', async () => {
  expect(await pdfPrinter.printHtml('<p>a</p>', LAYOUT)).toEqual(PDF_BYTES);
});

test('prints at an integer page size, with the margins and without the system font scale', async () => {
  await pdfPrinter.printHtml('<p>a</p>', LAYOUT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>a</p>',
    width: 595,
    height: 842,
    margins: LAYOUT.margins,
    textZoom: 100,
  });
});

test('deletes the printed file', async () => {
  await pdfPrinter.printHtml('<p>a</p>', LAYOUT);

  expect(storedFiles.has(OUTPUT_URI)).toBe(false);
});

test('deletes the printed file when reading it fails', async () => {
  jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('Out of memory'));

  await expect(pdfPrinter.printHtml('<p>a</p>', LAYOUT)).rejects.toThrow('Out of memory');
  expect(storedFiles.has(OUTPUT_URI)).toBe(false);
});
