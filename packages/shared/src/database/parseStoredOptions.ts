import { CASE_MODES, WHITESPACE_MODES, type ComparisonOptions } from '../types/diff';

export interface StoredOptions {
  caseMode: string;
  whitespaceMode: string;
}

/** Replaces an invalid value with the strictest mode, so that a damaged record stays usable. */
export function parseStoredOptions(row: StoredOptions): ComparisonOptions {
  return {
    caseMode: CASE_MODES.find((mode) => mode === row.caseMode) ?? 'sensitive',
    whitespaceMode: WHITESPACE_MODES.find((mode) => mode === row.whitespaceMode) ?? 'exact',
  };
}
