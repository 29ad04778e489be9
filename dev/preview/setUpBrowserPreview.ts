import { deviceDependencies } from '@lineproof/mobile/src/adapters/deviceDependencies';
import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';

import { browserDialogs } from '../fakes/browserDialogs';
import { browserFilePicker } from '../fakes/browserFilePicker';
import { browserFileSharer } from '../fakes/browserFileSharer';
import { browserPdfPrinter } from '../fakes/browserPdfPrinter';
import { setBrowserAppearance } from '../fakes/setBrowserAppearance';
import { injectFaults } from './injectFaults';
import { createPreviewApi } from './previewApi';
import { showPreviewControl } from './previewControl';
import { shareRepositories } from './shareRepositories';

/** Installs the preview's tools and returns the real adapters, with fakes where a browser needs them. */
export function setUpBrowserPreview(): AppDependencies {
  const dependencies = shareRepositories({
    ...deviceDependencies,
    // The fakes write no files, and a browser has no haptics.
    deleteCachedFiles: async () => undefined,
    playLightHaptic: () => undefined,
    setSystemAppearance: setBrowserAppearance,
    dialogs: browserDialogs,
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    pdfPrinter: browserPdfPrinter,
  });
  window.lineproofPreview = createPreviewApi(dependencies);
  showPreviewControl(window.lineproofPreview.loadSampleRecords);
  return injectFaults(dependencies);
}
