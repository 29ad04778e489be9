import type { TFunction } from 'i18next';

import type { PdfPrinter } from '../adapters/PdfPrinter';
import { createPdfMerger } from './createPdfMerger';
import type { StepRunner } from './createStepRunner';
import { PAGE_LAYOUT } from './pageLayout';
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
  const merger = await runOperation(() => createPdfMerger(content.snapshot), END_FRACTIONS.render);

  const batchFraction = (END_FRACTIONS.print - END_FRACTIONS.render) / batches.length;
  for (const [batchIndex, html] of batches.entries()) {
    const endFraction = END_FRACTIONS.render + (batchIndex + 1) * batchFraction;
    const bytes = await runOperation(() => pdfPrinter.printHtml(html, PAGE_LAYOUT), endFraction);
    await runOperation(() => merger.appendPages(bytes), endFraction);
  }

  await runTask(merger.drawFooters(), END_FRACTIONS.footers);
  return runOperation(() => merger.serialize(), END_FRACTIONS.serialize);
}
