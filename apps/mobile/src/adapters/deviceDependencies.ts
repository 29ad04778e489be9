import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';
import { openRepositories } from '@lineproof/shared/database/openRepositories';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteCachedFiles } from './cachedFiles';
import { clipboard } from './clipboard';
import { cryptography } from './cryptography';
import { dialogs } from './dialogs';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { playLightHaptic } from './haptics';
import { pdfPrinter } from './pdfPrinter';
import { openSqlConnection } from './sqlConnection';
import { setSystemAppearance } from './systemAppearance';
import { createUiScheduler } from './uiScheduler';

export const deviceDependencies: AppDependencies = {
  openRepositories: () => openRepositories(openSqlConnection),
  deleteCachedFiles,
  playLightHaptic,
  setSystemAppearance,
  clipboard,
  cryptography,
  dialogs,
  filePicker,
  fileSharer,
  pdfPrinter,
  settingsStore: AsyncStorage,
  uiScheduler: createUiScheduler(),
};
