import type { TFunction } from 'i18next';

import { MAX_LINE_COUNT, MAX_TEXT_BYTE_COUNT } from '../constants/limits';
import type { Side } from '../types/diff';
import type { TextMetrics } from './measureText';

export type LimitViolation =
  | { side: Side; limit: 'byteCount' | 'lineCount' }
  | { side: Side; limit: 'lineLength'; lineNo: number };

export function findLimitViolation(side: Side, metrics: TextMetrics): LimitViolation | null {
  if (metrics.byteCount > MAX_TEXT_BYTE_COUNT) return { side, limit: 'byteCount' };
  if (metrics.lineCount > MAX_LINE_COUNT) return { side, limit: 'lineCount' };
  if (metrics.firstLongLineNo !== null) {
    return { side, limit: 'lineLength', lineNo: metrics.firstLongLineNo };
  }
  return null;
}

export function describeLimitViolation(violation: LimitViolation, t: TFunction): string {
  const side = t(`sides.${violation.side}`);
  return violation.limit === 'lineLength'
    ? t('limits.lineLength', { side, lineNo: violation.lineNo })
    : t(`limits.${violation.limit}`, { side });
}
