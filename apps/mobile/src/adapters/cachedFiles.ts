import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const EXPORT_DIRECTORY_NAME = 'Exports';

/** Chosen by expo-print. */
const PRINT_DIRECTORY_NAME = 'Print';

let hasDeletedCachedFiles = false;

/**
 * Deletes the temporary files of earlier launches. Only the first call has an effect, and each
 * adapter calls this before it creates a file, so no file of the current launch is deleted.
 */
export async function deleteCachedFiles(): Promise<void> {
  if (hasDeletedCachedFiles) return;
  hasDeletedCachedFiles = true;
  deleteTemporaryEntry(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  deleteTemporaryEntry(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  if (Platform.OS === 'ios') listPickerCopies().forEach(deleteTemporaryEntry);
}

/** Never throws: an entry that cannot be deleted now is deleted on a later launch. */
export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // `delete` also throws when the entry does not exist.
  }
}

/** The iOS picker copies each document to `tmp/<bundle identifier>-Inbox` in the app's container. */
function listPickerCopies(): (File | Directory)[] {
  try {
    return new Directory(Paths.document.parentDirectory, 'tmp')
      .list()
      .flatMap((entry) =>
        entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : [],
      );
  } catch {
    // The system can purge `tmp` at any time.
    return [];
  }
}
