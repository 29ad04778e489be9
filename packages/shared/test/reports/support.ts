import { compareTexts } from '../../src/diff/compareTexts';
import { createTranslator } from '../../src/i18n/createTranslator';
import { loadReportContent } from '../../src/services/exportSnapshot';
import { buildSnapshot } from '../../src/services/freezeSnapshot';
import { nodeCryptography } from '../fakes/nodeCryptography';

export const { t } = createTranslator('en');

/** 14:07:09 on 10 January 2027 in the local time zone. */
export const FROZEN_AT = new Date(2027, 0, 10, 14, 7, 9).getTime();

export function createScheduler(overrides = {}) {
  return {
    getTimeMs: () => 0,
    yieldToUi: async () => undefined,
    isCancelled: () => false,
    reportProgress: () => undefined,
    ...overrides,
  };
}

export async function createSnapshot({
  title = 'Contract v2',
  note = '',
  sourceText = 'a\nb\nc',
  revisedText = 'a\nB\nc\nd',
  caseMode = 'sensitive',
  frozenAt = FROZEN_AT,
} = {}) {
  const input = { sourceText, revisedText, caseMode, whitespaceMode: 'exact' };
  const { lines, summary } = await compareTexts(input, createScheduler());
  const run = { comparisonId: 'comparison-1', title, input, lines, summary };
  return buildSnapshot(nodeCryptography, run, note, frozenAt);
}

/** `storedChanges` are applied after freezing, as damage to the database would be. */
export async function createReportContent(fields = {}, storedChanges = {}) {
  const snapshot = await createSnapshot(fields);
  return loadReportContent(nodeCryptography, { ...snapshot, ...storedChanges });
}

export function createNumberedText(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `line ${index + 1}`).join('\n');
}
