import type { TFunction } from 'i18next';

import type { AppDependencies } from '../adapters/AppDependencies';
import type { Cryptography } from '../adapters/Cryptography';
import type { SharedFileType } from '../adapters/FileSharer';
import { LineproofError } from '../errors/LineproofError';
import { buildReportFileName } from '../reports/buildReportFileName';
import { createStepRunner, StepCancelledError, type StepRunner } from '../reports/createStepRunner';
import { printPdfReport } from '../reports/printPdfReport';
import { renderTextReport } from '../reports/renderTextReport';
import type { ReportContent } from '../reports/types';
import type { TaskScheduler } from '../scheduling/slicedTask';
import type { Snapshot } from '../types/records';
import type { DiffPalette } from '../types/settings';
import { encodeHashedContent } from './encodeHashedContent';
import { parseSnapshot } from './parseSnapshot';
import { verifySnapshot } from './verifySnapshot';

export type ExportKind =
  'txt' | 'pdf' | 'changesPdf' | 'sourceText' | 'revisedText' | 'verificationFile';

export type ExportDependencies = Pick<
  AppDependencies,
  'fileSharer' | 'pdfPrinter' | 'cryptography'
>;

export interface ExportRequest {
  snapshot: Snapshot;
  kind: ExportKind;
  t: TFunction;
  palette: DiffPalette;
}

const EXPORT_FILES: Record<ExportKind, { nameSuffix: string; type: SharedFileType }> = {
  txt: { nameSuffix: '', type: 'txt' },
  pdf: { nameSuffix: '', type: 'pdf' },
  changesPdf: { nameSuffix: '-changes', type: 'pdf' },
  sourceText: { nameSuffix: '-source', type: 'txt' },
  revisedText: { nameSuffix: '-revised', type: 'txt' },
  verificationFile: { nameSuffix: '-verification', type: 'bin' },
};

const VERIFICATION_END_FRACTION = 0.05;
const TEXT_REPORT_END_FRACTION = 0.95;

/**
 * Creates the file and opens the share sheet. Progress reaches 1 just before the sheet opens.
 * `'shared'` means that the sheet opened, whatever the user did in it; `'cancelled'` means that
 * `scheduler` was cancelled before then. Rejects with the `reportFailed` error.
 */
export async function exportSnapshot(
  dependencies: ExportDependencies,
  request: ExportRequest,
  scheduler: TaskScheduler,
): Promise<'shared' | 'cancelled'> {
  const { snapshot, kind } = request;
  const { nameSuffix, type } = EXPORT_FILES[kind];
  try {
    const name = buildReportFileName(snapshot, `${nameSuffix}.${type}`);
    const bytes = await createFileBytes(dependencies, request, createStepRunner(scheduler));
    if (scheduler.isCancelled()) return 'cancelled';
    scheduler.reportProgress(1);
    await dependencies.fileSharer.shareFile({ name, type, bytes });
    return 'shared';
  } catch (error) {
    if (error instanceof StepCancelledError) return 'cancelled';
    throw new LineproofError('reportFailed', `export of kind ${kind} failed`, error);
  }
}

/** Parses and verifies `snapshot`. Rejects if its diff is unparsable. */
export async function loadReportContent(
  cryptography: Cryptography,
  snapshot: Snapshot,
): Promise<ReportContent> {
  const { lines, summary } = parseSnapshot(snapshot);
  if (lines === null) throw new Error('snapshot.diffJson is unparsable');
  const verificationStatus = await verifySnapshot(cryptography, snapshot, { lines, summary });
  return { snapshot, lines, summary, verificationStatus };
}

async function createFileBytes(
  { cryptography, pdfPrinter }: ExportDependencies,
  { snapshot, kind, t, palette }: ExportRequest,
  stepRunner: StepRunner,
): Promise<Uint8Array> {
  if (kind === 'verificationFile') return encodeHashedContent(snapshot);
  if (kind === 'sourceText' || kind === 'revisedText') {
    return new TextEncoder().encode(snapshot[kind]);
  }

  const content = await stepRunner.runOperation(
    () => loadReportContent(cryptography, snapshot),
    VERIFICATION_END_FRACTION,
  );
  if (kind === 'txt') {
    const text = await stepRunner.runTask(renderTextReport(content, t), TEXT_REPORT_END_FRACTION);
    return new TextEncoder().encode(text);
  }
  const options = { palette, isAbridged: kind === 'changesPdf' };
  return printPdfReport({ pdfPrinter, stepRunner }, content, options, t);
}
