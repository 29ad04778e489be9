import type { TFunction } from 'i18next';

import type { Summary } from '../types/diff';

const BYTES_PER_KILOBYTE = 1024;

export function hasDifferences(summary: Summary): boolean {
  return summary.inserted + summary.deleted > 0;
}

/** Never presents texts that differ as 100% similar. */
export function formatSimilarity(summary: Summary, t: TFunction): string {
  return summary.similarityPct === 100 && hasDifferences(summary)
    ? t('format.percentAbove', { value: 99.9 })
    : t('format.percent', { value: summary.similarityPct });
}

/** Rounds up, so that a size above a limit is never displayed as equal to it. */
export function formatByteCount(byteCount: number, t: TFunction): string {
  if (byteCount < BYTES_PER_KILOBYTE) return t('format.bytes', { value: byteCount });
  const kilobytes = byteCount / BYTES_PER_KILOBYTE;
  return kilobytes < BYTES_PER_KILOBYTE
    ? t('format.kilobytes', { value: Math.ceil(kilobytes * 10) / 10 })
    : t('format.megabytes', { value: Math.ceil((kilobytes / BYTES_PER_KILOBYTE) * 100) / 100 });
}

export function formatExactDate(timeMs: number, t: TFunction): string {
  return t('format.dateTime', { value: new Date(timeMs) });
}

/** The time for today, "Yesterday", the day and month for this year, else the full date. */
export function formatRelativeDate(timeMs: number, nowMs: number, t: TFunction): string {
  const value = new Date(timeMs);
  const now = new Date(nowMs);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (value.toDateString() === now.toDateString()) return t('format.time', { value });
  if (value.toDateString() === yesterday.toDateString()) return t('format.yesterday');
  if (value.getFullYear() === now.getFullYear()) return t('format.dayAndMonth', { value });
  return t('format.date', { value });
}

/** The summary as one sentence, for screen readers. */
export function describeSummary(summary: Summary, t: TFunction): string {
  const { inserted, deleted, equal } = summary;
  const counts = t('summary.counts', { inserted, deleted, equal });
  return hasDifferences(summary)
    ? t('summary.description', { similarity: formatSimilarity(summary, t), counts })
    : t('summary.identicalDescription', { counts });
}
