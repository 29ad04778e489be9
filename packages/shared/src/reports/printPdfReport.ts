import type { TFunction } from 'i18next';

import type { PdfPrinter } from '../adapters/PdfPrinter';
import type { StepRunner } from './createStepRunner';
import { PAGE_LAYOUT } from './pageLayout';
import { appendPages, drawFooters, parsePdf, serializePdf, type PdfDocument } from './pdfDocument';
import { renderHtmlReportBatches } from './renderHtmlReport';
import type { HtmlReportOptions, ReportContent } from './types';

/** The progress at the end of each phase. */
const END_FRACTIONS = { render: 0.15, print: 0.9, footers: 0.95, serialize: 0.99 };

/** Prints the report in batches, then merges and numbers the pages. */
export async function printPdfReport(
  { pdfPrinter, stepRunner }: { pdfPrinter: PdfPrinter; stepRunner: StepRunner },
  content: ReportContent,
  options: HtmlReportOptions,
  t: TFunction,
): Promise<Uint8Array> {
  const { runTask, runOperation } = stepRunner;
  const batches = await runTask(renderHtmlReportBatches(content, options, t), END_FRACTIONS.render);

  function getEndFraction(batchIndex: number): number {
    const { render, print } = END_FRACTIONS;
    return render + ((print - render) * (batchIndex + 1)) / batches.length;
  }

  async function printBatch(batchIndex: number): Promise<PdfDocument> {
    const endFraction = getEndFraction(batchIndex);
    const html = batches[batchIndex];
    const bytes = await runOperation(() => pdfPrinter.printHtml(html, PAGE_LAYOUT), endFraction);
    return runOperation(() => parsePdf(bytes), endFraction);
  }

  const document = await printBatch(0);
  for (let batchIndex = 1; batchIndex < batches.length; batchIndex++) {
    const batchDocument = await printBatch(batchIndex);
    await runOperation(() => appendPages(document, batchDocument), getEndFraction(batchIndex));
  }

  const { contentHash, title } = content.snapshot;
  await runTask(drawFooters(document, contentHash), END_FRACTIONS.footers);
  return runOperation(() => serializePdf(document, title), END_FRACTIONS.serialize);
}
