import type { PageLayout } from '../adapters/PdfPrinter';

/**
 * A4. Android takes only whole points for the size, and reads the margins from the `@page` rule;
 * iOS takes the margins as a print option. The bottom margin holds the footer.
 */
export const PAGE_LAYOUT: PageLayout = {
  width: 595,
  height: 842,
  margins: { top: 46, right: 42, bottom: 60, left: 42 },
};
