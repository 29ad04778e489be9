import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';
import { compareTexts } from '@lineproof/shared/diff/compareTexts';
import { createComparison } from '@lineproof/shared/services/createComparison';
import { buildSnapshot } from '@lineproof/shared/services/freezeSnapshot';

import { SAMPLE_RECORDS, type SampleRecord } from './sampleRecords';

const HOUR_MS = 3_600_000;

/** Adds the sample records to the database through the app's own services. */
export async function loadSampleRecords(dependencies: AppDependencies): Promise<void> {
  for (const record of SAMPLE_RECORDS) await storeSampleRecord(dependencies, record);
}

async function storeSampleRecord(
  { openRepositories, cryptography, uiScheduler }: AppDependencies,
  { title, input, ageHours, isCompared, snapshotNote }: SampleRecord,
): Promise<void> {
  const { comparisons, snapshots } = await openRepositories();
  const updatedAt = Math.round(Date.now() - ageHours * HOUR_MS);
  const { id } = await createComparison({ comparisons, cryptography }, { title, ...input });
  await comparisons.update(id, { title }, updatedAt);
  if (!isCompared) return;

  const result = await compareTexts(input, {
    ...uiScheduler,
    isCancelled: () => false,
    reportProgress: () => undefined,
  });
  if (result.status !== 'completed') {
    throw new Error(`Comparing the sample "${title}" ended with status ${result.status}.`);
  }
  await comparisons.saveSummary(id, result.summary, updatedAt);
  if (snapshotNote === undefined) return;

  const run = { comparisonId: id, title, input, lines: result.lines, summary: result.summary };
  await snapshots.create(await buildSnapshot(cryptography, run, snapshotNote, updatedAt));
}
