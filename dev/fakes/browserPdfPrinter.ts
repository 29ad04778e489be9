import type { PageLayout, PdfPrinter } from '@lineproof/shared/adapters/PdfPrinter';

import { rasterizePages } from './rasterizePages';

declare global {
  interface Window {
    /** A real printer that a test runner can expose. Resolves with the PDF in Base64. */
    printHtmlToPdf?(html: string, layout: PageLayout): Promise<string>;
  }
}

/** A page cannot capture the browser's print output, so by default each PDF page is an image. */
export const browserPdfPrinter: PdfPrinter = {
  async printHtml(html, layout) {
    if (!window.printHtmlToPdf) return printRasterPdf(html, layout);
    const base64 = await window.printHtmlToPdf(html, layout);
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};

async function printRasterPdf(html: string, layout: PageLayout): Promise<Uint8Array> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const { margins } = layout;
  const contentSize = {
    width: layout.width - margins.left - margins.right,
    height: layout.height - margins.top - margins.bottom,
  };
  const pdf = await PDFDocument.create();
  for (const jpegDataUrl of await rasterizePages(html, contentSize)) {
    pdf.addPage([layout.width, layout.height]).drawImage(await pdf.embedJpg(jpegDataUrl), {
      x: margins.left,
      y: margins.bottom,
      ...contentSize,
    });
  }
  return pdf.save();
}
