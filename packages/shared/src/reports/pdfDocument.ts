import type * as PdfLib from '@cantoo/pdf-lib';

import type { SlicedTask } from '../scheduling/slicedTask';
import { PAGE_LAYOUT } from './pageLayout';

declare function require(moduleName: '@cantoo/pdf-lib'): typeof PdfLib;

export type PdfDocument = PdfLib.PDFDocument;

/** pdf-lib yields to the event loop each time that it has parsed or written this many objects. */
const OBJECTS_PER_TICK = 50;
const FOOTER_FONT_SIZE = 8;
const FOOTER_HASH_DIGIT_COUNT = 16;

/** Evaluates the library on first use. Unlike `import()`, it never requests a separate bundle. */
function loadPdfLib(): typeof PdfLib {
  return require('@cantoo/pdf-lib');
}

/** Rejects unless `bytes` hold a PDF with at least one page. */
export async function parsePdf(bytes: Uint8Array): Promise<PdfDocument> {
  const document = await loadPdfLib().PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK });
  if (document.getPageCount() === 0) throw new Error('bytes hold a PDF with no pages');
  return document;
}

export async function appendPages(target: PdfDocument, source: PdfDocument): Promise<void> {
  // One call copies a font once for all the pages that share it.
  const pages = await target.copyPages(source, source.getPageIndices());
  for (const page of pages) target.addPage(page);
}

/** Draws the start of `contentHash` and "Page n of N" in the bottom margin of every page. */
export function* drawFooters(document: PdfDocument, contentHash: string): SlicedTask<void> {
  const { StandardFonts, rgb } = loadPdfLib();
  const { margins } = PAGE_LAYOUT;
  // A standard font needs no font file, but it cannot encode a damaged hash outside Latin text.
  const font = document.embedStandardFont(StandardFonts.Courier);
  const hashPrefix = contentHash.slice(0, FOOTER_HASH_DIGIT_COUNT).replace(/[^0-9a-f]/g, '?');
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
}

export function serializePdf(document: PdfDocument, title: string): Promise<Uint8Array> {
  document.setTitle(title);
  document.setCreator('Lineproof');
  return document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
