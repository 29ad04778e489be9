import type { TFunction } from 'i18next';

import type { SlicedTask } from '../scheduling/slicedTask';
import { buildReportHeader } from './buildReportHeader';
import { LINE_MARKERS } from './lineMarkers';
import type { ReportContent } from './types';

const LINES_PER_STEP = 5_000;

/** The header, an empty line, then one line per diff line. Every line ends with LF. */
export function* renderTextReport(content: ReportContent, t: TFunction): SlicedTask<string> {
  const { lines } = content;
  const parts = [
    t('report.heading'),
    ...buildReportHeader(content, t).map(({ label, value }) => `${label}: ${value}`),
    '',
  ];
  for (let startIndex = 0; startIndex < lines.length; startIndex += LINES_PER_STEP) {
    yield startIndex / lines.length;
    const stepLines = lines.slice(startIndex, startIndex + LINES_PER_STEP);
    parts.push(stepLines.map(({ type, text }) => `${LINE_MARKERS[type]} ${text}`).join('\n'));
  }
  return `${parts.join('\n')}\n`;
}
