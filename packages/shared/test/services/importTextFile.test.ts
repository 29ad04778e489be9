import { deflateRawSync } from 'node:zlib';

import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, it, vi } from 'vitest';

import { MAX_TEXT_BYTE_COUNT } from '../../src/constants/limits';
import { importTextFile } from '../../src/services/importTextFile';

const BOM = '\ufeff';

function createPickedFile(content, overrides = {}) {
  const bytes = Buffer.from(content);
  return {
    name: 'contract.txt',
    reportedByteCount: bytes.length,
    readBytes: vi.fn(async (maxByteCount) => bytes.subarray(0, maxByteCount)),
    deleteTemporaryCopy: vi.fn(async () => undefined),
    ...overrides,
  };
}

function importFile(pickedFile, onFilePicked?) {
  return importTextFile({ pickTextFile: async () => pickedFile }, onFilePicked);
}

async function importText(content, overrides = {}) {
  return (await importFile(createPickedFile(content, overrides))).text;
}

function rejectCall() {
  return Promise.reject(new Error('native failure'));
}

describe('accepted files', () => {
  it('returns the file name and the text', async () => {
    expect(await importFile(createPickedFile('Año 契約 😀'))).toEqual({
      fileName: 'contract.txt',
      text: 'Año 契約 😀',
    });
  });

  it('removes a leading BOM', async () => {
    expect(await importText(`${BOM}a\nb`)).toBe('a\nb');
  });

  it('keeps every BOM after the first', async () => {
    expect(await importText(`${BOM}${BOM}a${BOM}`)).toBe(`${BOM}a${BOM}`);
  });

  it('keeps line endings and the final newline', async () => {
    expect(await importText('a\r\nb\rc\n')).toBe('a\r\nb\rc\n');
  });

  it.each([
    ['an empty file', ''],
    ['a file that holds only a BOM', BOM],
  ])('reads %s as an empty text', async (_description, content) => {
    expect(await importText(content)).toBe('');
  });
});

describe('files that are not UTF-8 plain text', () => {
  it.each([
    ['UTF-16LE with a BOM', Buffer.from(`${BOM}Fee`, 'utf16le')],
    ['UTF-16BE with a BOM', Buffer.from(`${BOM}Fee`, 'utf16le').swap16()],
    ['UTF-16LE without a BOM', Buffer.from('Fee', 'utf16le')],
    ['UTF-16BE without a BOM', Buffer.from('Fee', 'utf16le').swap16()],
    ['Windows-1252', Buffer.from('café au lait', 'latin1')],
    ['UTF-8 with a NUL', Buffer.from('a\0b')],
    ['UTF-8 that ends inside a character', Buffer.from('契').subarray(0, 2)],
    ['an encoded surrogate', Buffer.from([0xed, 0xa0, 0x80])],
    [
      'DOCX',
      Buffer.concat([
        Buffer.from('PK\x03\x04\x14\x00\x06\x00\x08\x00[Content_Types].xml', 'latin1'),
        deflateRawSync('<Types/>'),
      ]),
    ],
  ])('rejects %s', async (_description, bytes) => {
    await expect(importText(bytes)).rejects.toMatchObject({ code: 'fileNotUtf8' });
  });

  it('rejects PDF', async () => {
    const bytes = await (await PDFDocument.create()).save();
    await expect(importText(bytes)).rejects.toMatchObject({ code: 'fileNotUtf8' });
  });
});

describe('size limit', () => {
  it('accepts 2,097,152 bytes', async () => {
    expect(await importText(Buffer.alloc(2_097_152, 'a'))).toHaveLength(2_097_152);
  });

  it('rejects 2,097,153 bytes', async () => {
    await expect(importText(Buffer.alloc(2_097_153, 'a'))).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });

  it('rejects a 200 MB file without reading it', async () => {
    const pickedFile = createPickedFile('', { reportedByteCount: 200 * 1024 * 1024 });
    await expect(importFile(pickedFile)).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(pickedFile.readBytes).not.toHaveBeenCalled();
  });

  it.each([null, 0, 2, 1_000])(
    'reads the whole file when its reported size is %s',
    async (size) => {
      expect(await importText('abcdef', { reportedByteCount: size })).toBe('abcdef');
    },
  );

  it.each([null, 10])('stops reading an oversized file whose reported size is %s', async (size) => {
    const pickedFile = createPickedFile('é'.repeat(MAX_TEXT_BYTE_COUNT), {
      reportedByteCount: size,
    });
    await expect(importFile(pickedFile)).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(pickedFile.readBytes.mock.calls).toEqual([[MAX_TEXT_BYTE_COUNT + 1]]);
  });
});

describe('picker', () => {
  it('returns null without calling onFilePicked when the user cancels', async () => {
    const onFilePicked = vi.fn();
    expect(await importFile(null, onFilePicked)).toBeNull();
    expect(onFilePicked).not.toHaveBeenCalled();
  });

  it('calls onFilePicked before reading', async () => {
    const pickedFile = createPickedFile('a');
    const onFilePicked = vi.fn();
    await importFile(pickedFile, onFilePicked);
    expect(onFilePicked).toHaveBeenCalledBefore(pickedFile.readBytes);
  });

  it('reports a picker failure as an unreadable file', async () => {
    await expect(importTextFile({ pickTextFile: rejectCall })).rejects.toMatchObject({
      code: 'fileUnreadable',
    });
  });

  it('reports a read failure as an unreadable file', async () => {
    await expect(importText('a', { readBytes: rejectCall })).rejects.toMatchObject({
      code: 'fileUnreadable',
    });
  });
});

describe('temporary copy', () => {
  it.each([
    ['accepted', createPickedFile('a')],
    ['not UTF-8', createPickedFile('\0')],
    ['too large', createPickedFile('', { reportedByteCount: MAX_TEXT_BYTE_COUNT + 1 })],
    ['unreadable', createPickedFile('', { readBytes: rejectCall })],
  ])('is deleted when the file is %s', async (_description, pickedFile) => {
    await Promise.allSettled([importFile(pickedFile)]);
    expect(pickedFile.deleteTemporaryCopy).toHaveBeenCalledOnce();
  });

  it('does not fail the import when it cannot be deleted', async () => {
    expect(await importText('a', { deleteTemporaryCopy: rejectCall })).toBe('a');
  });
});
