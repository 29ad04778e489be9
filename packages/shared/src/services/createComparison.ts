import type { Cryptography } from '../adapters/Cryptography';
import type { ComparisonInput } from '../types/diff';
import type { Comparison } from '../types/records';
import type { ComparisonRepository } from '../types/repositories';

interface Dependencies {
  comparisons: ComparisonRepository;
  cryptography: Cryptography;
}

/** Stores a new comparison. Rejects with the `saveFailed` error. */
export async function createComparison(
  { comparisons, cryptography }: Dependencies,
  initial: ComparisonInput & { title: string },
): Promise<Comparison> {
  const createdAt = Date.now();
  const comparison: Comparison = {
    id: cryptography.createUuid(),
    title: initial.title,
    sourceText: initial.sourceText,
    revisedText: initial.revisedText,
    caseMode: initial.caseMode,
    whitespaceMode: initial.whitespaceMode,
    lastSummaryJson: null,
    createdAt,
    updatedAt: createdAt,
  };
  await comparisons.create(comparison);
  return comparison;
}
