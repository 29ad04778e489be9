import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';

import type { PickedFile } from '@lineproof/shared/adapters/FilePicker';

/** Presents the file or named pipe at `path` as the document picker would. */
export async function openLocalFile(path: string): Promise<PickedFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    reportedByteCount: size,
    readBytes: (maxByteCount) => buffer(createReadStream(path, { end: maxByteCount - 1 })),
    deleteTemporaryCopy: async () => undefined,
  };
}
