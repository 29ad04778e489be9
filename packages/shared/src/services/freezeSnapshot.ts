import { encodeHashedContent, type HashedContent } from './encodeHashedContent';
import type { Cryptography } from '../adapters/Cryptography';
import { ALGORITHM_VERSION } from '../constants/algorithm';
import { sanitizeInputText } from '../text/sanitizeInputText';
import type { ComparisonRun, DiffLine } from '../types/diff';
import type { Snapshot } from '../types/records';
import type { SnapshotRepository } from '../types/repositories';

interface Dependencies {
  snapshots: SnapshotRepository;
  cryptography: Cryptography;
}

/** The keys of a line in the diff JSON, in order. The hash depends on this order. */
const DIFF_LINE_KEYS: (keyof DiffLine)[] = ['type', 'sourceLineNo', 'revisedLineNo', 'text'];

/** Stores `run` as a snapshot. A failed write rejects with the `saveFailed` error. */
export async function freezeSnapshot(
  { snapshots, cryptography }: Dependencies,
  run: ComparisonRun,
  note: string,
): Promise<Snapshot> {
  const snapshot = await buildSnapshot(cryptography, run, note, Date.now());
  await snapshots.create(snapshot);
  return snapshot;
}

/** Builds and hashes a snapshot without storing it. */
export async function buildSnapshot(
  cryptography: Cryptography,
  run: ComparisonRun,
  note: string,
  frozenAt: number,
): Promise<Snapshot> {
  const { sourceText, revisedText, caseMode, whitespaceMode } = run.input;
  const diffJson = JSON.stringify(run.lines, DIFF_LINE_KEYS);
  const content: HashedContent = { sourceText, revisedText, caseMode, whitespaceMode, diffJson };
  return {
    id: cryptography.createUuid(),
    comparisonId: run.comparisonId,
    title: run.title,
    note: sanitizeInputText(note),
    ...content,
    summaryJson: JSON.stringify(run.summary),
    algorithmVersion: ALGORITHM_VERSION,
    contentHash: await cryptography.computeSha256(encodeHashedContent(content)),
    frozenAt,
  };
}
