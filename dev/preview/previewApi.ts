import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';
import type { Repositories } from '@lineproof/shared/types/repositories';

import { loadSampleRecords } from '../samples/loadSampleRecords';
import { delegateRepositories } from './delegateRepositories';
import { type FaultMode, type FaultName, setFault } from './faults';
import { hidePreviewControl } from './previewControl';

/** For end-to-end tests, screenshots and the browser console. No member reloads the page. */
export interface PreviewApi {
  /** The app's database, unaffected by faults. */
  repositories: Repositories;
  loadSampleRecords(): Promise<void>;
  setFault(name: FaultName, mode: FaultMode | null): void;
  /** Changes the snapshot's stored revised text and keeps its hash, which gives "Mismatch". */
  tamperWithSnapshot(id: string): Promise<void>;
  /** Hides the edge tab until the browser tab is closed. */
  hideControl(): void;
}

declare global {
  interface Window {
    lineproofPreview: PreviewApi;
  }
}

export function createPreviewApi(dependencies: AppDependencies): PreviewApi {
  const repositories = delegateRepositories(dependencies.openRepositories);
  return {
    repositories,
    loadSampleRecords: () => loadSampleRecords(dependencies),
    setFault,
    tamperWithSnapshot: (id) => tamperWithSnapshot(repositories, id),
    hideControl: hidePreviewControl,
  };
}

/** The database refuses updates to a snapshot, so the record is replaced. */
async function tamperWithSnapshot({ snapshots }: Repositories, id: string): Promise<void> {
  const snapshot = await snapshots.get(id);
  if (!snapshot) throw new Error(`No snapshot has the id ${id}.`);
  await snapshots.delete(id);
  await snapshots.create({ ...snapshot, revisedText: `${snapshot.revisedText}Added later.\n` });
}
