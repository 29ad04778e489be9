import type { TFunction } from 'i18next';

import { buildReportHeader, type HeaderField } from './buildReportHeader';
import { escapeHtml } from './escapeHtml';
import { LINE_MARKERS } from './lineMarkers';
import type { ReportContent } from './types';

export function renderHtmlHeader(
  content: ReportContent,
  isAbridged: boolean,
  t: TFunction,
): string {
  const [titleField, ...otherFields] = buildReportHeader(content, t);
  const notices: string[] = [];
  if (content.verificationStatus === 'mismatch') notices.push(t('report.mismatchNotice'));
  if (isAbridged) {
    const count = content.lines.filter(({ type }) => type === 'equal').length;
    notices.push(t('report.abridgedNotice', { count }));
  }

  return `<header>
<p class="heading">${escapeHtml(t('report.heading'))}</p>
<h1><bdi>${escapeHtml(titleField.value)}</bdi></h1>
<dl>${otherFields.map(renderField).join('\n')}</dl>
${notices.map((notice) => `<p class="notice">${escapeHtml(notice)}</p>`).join('\n')}
<p class="explanation">${escapeHtml(t('report.hashCoverage'))}</p>
${renderLegend(t)}
</header>`;
}

function renderField({ name, label, value }: HeaderField): string {
  return `<div class="field ${name}"><dt>${escapeHtml(label)}</dt><dd><bdi>${escapeHtml(value)}</bdi></dd></div>`;
}

function renderLegend(t: TFunction): string {
  return `<p class="legend">
<span class="delete">${LINE_MARKERS.delete} ${escapeHtml(t('report.legend.deleted'))}</span>
<span class="insert">${LINE_MARKERS.insert} ${escapeHtml(t('report.legend.inserted'))}</span>
${escapeHtml(t('report.legend.explanation'))}
</p>`;
}
