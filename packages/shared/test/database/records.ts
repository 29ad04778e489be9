import { compareTexts } from '../../src/diff/compareTexts';
import type { Comparison, Snapshot } from '../../src/types/records';

export const FIRST_PAGE = { offset: 0, limit: 50 };

export const SUMMARY = {
  sourceLines: 1,
  revisedLines: 1,
  inserted: 1,
  deleted: 1,
  equal: 0,
  similarityPct: 0,
  elapsedMs: 3,
};

export function buildComparisonRecord(overrides: Partial<Comparison> = {}): Comparison {
  return {
    id: 'comparison',
    title: 'Lease',
    sourceText: 'old',
    revisedText: 'new',
    caseMode: 'sensitive',
    whitespaceMode: 'exact',
    lastSummaryJson: null,
    createdAt: 1_800_000_000_000,
    updatedAt: 1_800_000_000_001,
    ...overrides,
  };
}

/** The hash is arbitrary: repositories store it without checking it. */
export function buildSnapshotRecord(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    id: 'snapshot',
    comparisonId: null,
    title: 'Lease',
    note: 'Signed',
    sourceText: 'old',
    revisedText: 'new',
    caseMode: 'insensitive',
    whitespaceMode: 'trimBoth',
    diffJson: JSON.stringify([
      { type: 'delete', sourceLineNo: 1, revisedLineNo: null, text: 'old' },
      { type: 'insert', sourceLineNo: null, revisedLineNo: 1, text: 'new' },
    ]),
    summaryJson: JSON.stringify(SUMMARY),
    algorithmVersion: 'myers-1',
    contentHash: 'f'.repeat(64),
    frozenAt: 1_800_000_000_002,
    ...overrides,
  };
}

export async function runComparison(comparison: Comparison) {
  const { id, title, sourceText, revisedText, caseMode, whitespaceMode } = comparison;
  const input = { sourceText, revisedText, caseMode, whitespaceMode };
  const result = await compareTexts(input, {
    getTimeMs: () => 0,
    yieldToUi: async () => {},
    isCancelled: () => false,
    reportProgress: () => {},
  });
  if (result.status !== 'completed') throw new Error(`Comparison status is ${result.status}`);
  return { comparisonId: id, title, input, lines: result.lines, summary: result.summary };
}

export function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}
