import type { FileSharer, SharedFile, SharedFileType } from '@lineproof/shared/adapters/FileSharer';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { deleteCachedFiles, EXPORT_DIRECTORY_NAME } from './cachedFiles';
import { cryptography } from './cryptography';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  bin: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

let isShareSheetOpen = false;

export const fileSharer: FileSharer = {
  async shareFile(sharedFile) {
    // Android rejects a concurrent request, and iOS would stack a second sheet.
    if (isShareSheetOpen) return;
    isShareSheetOpen = true;
    try {
      await deleteCachedFiles();
      await shareAsync(writeExportFile(sharedFile).uri, SHARING_OPTIONS[sharedFile.type]);
    } finally {
      isShareSheetOpen = false;
    }
  },
};

/**
 * A receiving app on Android can read the file after the sheet closes. Each export therefore has
 * its own directory, where a later export of the same name cannot overwrite it, and remains until
 * the next launch.
 */
function writeExportFile({ name, bytes }: SharedFile): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, cryptography.createUuid());
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.write(bytes);
  return file;
}
