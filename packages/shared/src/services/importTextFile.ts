import type { FilePicker, PickedFile } from '../adapters/FilePicker';
import { MAX_TEXT_BYTE_COUNT } from '../constants/limits';
import { LineproofError } from '../errors/LineproofError';
import { decodeTextFile } from '../text/decodeTextFile';

export interface ImportedFile {
  fileName: string;
  text: string;
}

/**
 * Resolves with null when the user cancels the picker. `onFilePicked` is awaited before reading
 * starts. Rejects with the `fileTooLarge`, `fileNotUtf8` or `fileUnreadable` error.
 */
export async function importTextFile(
  filePicker: FilePicker,
  onFilePicked?: () => Promise<void>,
): Promise<ImportedFile | null> {
  const pickedFile = await filePicker.pickTextFile().catch((error: unknown) => {
    throw new LineproofError('fileUnreadable', 'pickTextFile failed', error);
  });
  if (pickedFile === null) return null;

  try {
    await onFilePicked?.();
    return { fileName: pickedFile.name, text: await readTextFile(pickedFile) };
  } finally {
    // A failed deletion must not replace the result. `deleteCachedFiles` removes the copy later.
    await pickedFile.deleteTemporaryCopy().catch(() => undefined);
  }
}

/** Rejects with the `fileTooLarge`, `fileNotUtf8` or `fileUnreadable` error. */
export async function readTextFile(pickedFile: PickedFile): Promise<string> {
  checkByteCount(pickedFile.reportedByteCount ?? 0);
  // One byte more than the limit reveals an oversized file whose reported size is absent or wrong.
  const bytes = await pickedFile.readBytes(MAX_TEXT_BYTE_COUNT + 1).catch((error: unknown) => {
    throw new LineproofError('fileUnreadable', 'readBytes failed', error);
  });
  checkByteCount(bytes.length);
  return decodeTextFile(bytes);
}

function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_TEXT_BYTE_COUNT) {
    throw new LineproofError(
      'fileTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_TEXT_BYTE_COUNT}`,
    );
  }
}
