import type { PdfPrinter } from '@lineproof/shared/adapters/PdfPrinter';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { deleteCachedFiles, deleteTemporaryEntry } from './cachedFiles';

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, { width, height, margins }) {
    await deleteCachedFiles();
    const { uri } = await printToFileAsync({
      html,
      // Android takes integers.
      width: Math.round(width),
      height: Math.round(height),
      // iOS only. Android takes the margins from the `@page` rule in `html`.
      margins,
      // Without this, the Android web view applies the system font scale to the report.
      textZoom: 100,
    });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      deleteTemporaryEntry(file);
    }
  },
};
