import { parseJson } from './parseJson';
import type { DiffLine } from '../types/diff';

/**
 * Returns null when `json` is malformed or not a `DiffLine[]`. The check does not use zod, which
 * would copy each of up to 70,000 lines.
 */
export function parseDiffJson(json: string): DiffLine[] | null {
  const value = parseJson(json);
  return Array.isArray(value) && value.every(isDiffLine) ? value : null;
}

function isDiffLine(value: unknown): value is DiffLine {
  if (typeof value !== 'object' || value === null) return false;
  const { type, sourceLineNo, revisedLineNo, text } = value as Record<keyof DiffLine, unknown>;
  if (typeof text !== 'string') return false;
  switch (type) {
    case 'equal':
      return isLineNumber(sourceLineNo) && isLineNumber(revisedLineNo);
    case 'delete':
      return isLineNumber(sourceLineNo) && revisedLineNo === null;
    case 'insert':
      return sourceLineNo === null && isLineNumber(revisedLineNo);
    default:
      return false;
  }
}

function isLineNumber(value: unknown): boolean {
  return typeof value === 'number' && value >= 1 && value % 1 === 0;
}
