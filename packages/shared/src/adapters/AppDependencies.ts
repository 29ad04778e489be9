import type { Cryptography } from './Cryptography';
import type { Dialogs } from './Dialogs';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { KeyValueStore } from './KeyValueStore';
import type { PdfPrinter } from './PdfPrinter';
import type { TextClipboard } from './TextClipboard';
import type { UiScheduler } from './UiScheduler';
import type { Repositories } from '../types/repositories';
import type { Appearance } from '../types/settings';

/** Everything that the app needs from the platform. Each entry point supplies one. */
export interface AppDependencies {
  /** Rejects with the `databaseUnreadable` or `databaseTooNew` error. */
  openRepositories(): Promise<Repositories>;
  /** Deletes the exports, picker copies and print batches of earlier launches. */
  deleteCachedFiles(): Promise<void>;
  playLightHaptic(): void;
  /** Applies the app's appearance to dialogs, pickers and the window behind the screens. */
  setSystemAppearance(appearance: Appearance, backgroundColor: string): void;
  clipboard: TextClipboard;
  cryptography: Cryptography;
  dialogs: Dialogs;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  pdfPrinter: PdfPrinter;
  settingsStore: KeyValueStore;
  uiScheduler: UiScheduler;
}
