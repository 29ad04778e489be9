import type * as PdfLib from '@cantoo/pdf-lib';

import type { SlicedTask } from '../scheduling/slicedTask';
import type { Snapshot } from '../types/records';
import { PAGE_LAYOUT } from './pageLayout';

declare function require(moduleName: '@cantoo/pdf-lib'): typeof PdfLib;

export interface PdfMerger {
  /** Appends every page of the PDF in `bytes`. Rejects if it has none. */
  appendPages(bytes: Uint8Array): Promise<void>;
  /** Draws the hash prefix and "Page n of N" in the bottom margin of every page. */
  drawFooters(): SlicedTask<void>;
  serialize(): Promise<Uint8Array>;
}

/** pdf-lib yields to the event loop each time that it has parsed or written this many objects. */
const OBJECTS_PER_TICK = 100;
const FOOTER_FONT_SIZE = 8;
const FOOTER_HASH_DIGIT_COUNT = 16;

export async function createPdfMerger(
  snapshot: Pick<Snapshot, 'title' | 'contentHash'>,
): Promise<PdfMerger> {
  // Evaluates the library on first use. Unlike `import()`, this never requests a separate bundle.
  const { PDFDocument, StandardFonts, rgb } = require('@cantoo/pdf-lib');

  const document = await PDFDocument.create();
  document.setTitle(snapshot.title);
  document.setCreator('Lineproof');
  // A standard font needs no font file, but encodes only Latin text.
  const font = await document.embedFont(StandardFonts.Courier);
  const hashPrefix = snapshot.contentHash
    .replace(/[^0-9a-f]/g, '?')
    .slice(0, FOOTER_HASH_DIGIT_COUNT);

  return {
    async appendPages(bytes) {
      const batch = await PDFDocument.load(bytes, {
        parseSpeed: OBJECTS_PER_TICK,
        updateMetadata: false,
      });
      if (batch.getPageCount() === 0) throw new Error('bytes hold a PDF with no pages');
      const pages = await document.copyPages(batch, batch.getPageIndices());
      for (const page of pages) document.addPage(page);
    },

    *drawFooters() {
      const { margins } = PAGE_LAYOUT;
      const style = { y: margins.bottom / 2, size: FOOTER_FONT_SIZE, color: rgb(0.2, 0.23, 0.28) };
      const pages = document.getPages();
      for (const [pageIndex, page] of pages.entries()) {
        const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;
        const labelWidth = font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);
        page.setFont(font);
        page.drawText(`Lineproof · SHA-256 ${hashPrefix}…`, { ...style, x: margins.left });
        page.drawText(pageLabel, { ...style, x: page.getWidth() - margins.right - labelWidth });
        yield pageIndex / pages.length;
      }
    },

    serialize: () => document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK }),
  };
}
