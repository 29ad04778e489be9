import type { PdfPrinter } from '@lineproof/shared/adapters/PdfPrinter';
import type { Browser } from '@playwright/test';

const POINTS_PER_INCH = 72;

/** Prints as expo-print does on Android: the page size is an option, the margins come from CSS. */
export function createChromiumPdfPrinter(browser: Browser): PdfPrinter {
  return {
    async printHtml(html, { width, height }) {
      const page = await browser.newPage();
      try {
        await page.setContent(html);
        const pdf = await page.pdf({
          width: `${width / POINTS_PER_INCH}in`,
          height: `${height / POINTS_PER_INCH}in`,
        });
        return new Uint8Array(pdf);
      } finally {
        await page.close();
      }
    },
  };
}
