import type { TFunction } from 'i18next';

import type { SlicedTask } from '../scheduling/slicedTask';
import { buildReportStyles } from './buildReportStyles';
import { escapeHtml } from './escapeHtml';
import { renderHtmlHeader } from './renderHtmlHeader';
import { renderHtmlRows } from './renderHtmlRows';
import { splitIntoBatches } from './splitIntoBatches';
import type { HtmlReportOptions, ReportContent } from './types';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/** The whole report as one document. */
export function* renderHtmlReport(
  content: ReportContent,
  options: HtmlReportOptions,
  t: TFunction,
): SlicedTask<string> {
  const [html] = yield* renderDocuments(content, options, t, (rows) => [rows]);
  return html;
}

/** The report as consecutive documents, each small enough for a phone's web view to print. */
export function renderHtmlReportBatches(
  content: ReportContent,
  options: HtmlReportOptions,
  t: TFunction,
): SlicedTask<string[]> {
  return renderDocuments(content, options, t, splitIntoBatches);
}

function* renderDocuments(
  content: ReportContent,
  { palette, isAbridged }: HtmlReportOptions,
  t: TFunction,
  splitRows: (rows: string[]) => string[][],
): SlicedTask<string[]> {
  const { rows, gutterLength } = yield* renderHtmlRows(content, isAbridged, t);
  const styles = buildReportStyles(palette, gutterLength);
  const batches = splitRows(rows);
  const documents: string[] = [];
  for (const [batchIndex, batchRows] of batches.entries()) {
    yield;
    const isLastBatch = batchIndex === batches.length - 1;
    documents.push(`<!DOCTYPE html>
<html lang="${escapeHtml(t('report.language'))}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(t('report.heading'))}</title>
<style>${styles}</style>
</head>
<body>
${batchIndex === 0 ? renderHtmlHeader(content, isAbridged, t) : ''}
<main>
${batchRows.join('\n')}
</main>
<footer>${escapeHtml(t(isLastBatch ? 'report.end' : 'report.continued'))}</footer>
</body>
</html>
`);
  }
  return documents;
}
