import type { Summary } from './diff';
import type {
  Comparison,
  ComparisonChanges,
  ComparisonListItem,
  Snapshot,
  SnapshotListItem,
} from './records';

export interface PageRange {
  offset: number;
  limit: number;
}

/** Lists are ordered newest first. A failed write rejects with the `saveFailed` error. */
export interface RecordRepository<StoredRecord, ListItem> {
  create(record: StoredRecord): Promise<void>;
  get(id: string): Promise<StoredRecord | null>;
  delete(id: string): Promise<void>;
  /** Reads no text column. */
  list(range: PageRange): Promise<ListItem[]>;
  /** Returns at most `MAX_SEARCH_RESULT_COUNT` items. */
  search(query: string): Promise<ListItem[]>;
}

export interface ComparisonRepository extends RecordRepository<Comparison, ComparisonListItem> {
  /** Writes only the fields in `changes`, atomically. Has no effect on a deleted comparison. */
  update(id: string, changes: ComparisonChanges, updatedAt: number): Promise<void>;
  /** Stores the summary of the currently stored texts and options. */
  saveSummary(id: string, summary: Summary, updatedAt: number): Promise<void>;
}

export interface SnapshotRepository extends RecordRepository<Snapshot, SnapshotListItem> {
  listByComparison(comparisonId: string): Promise<SnapshotListItem[]>;
}

export interface StorageUsage {
  byteCount: number;
  comparisonCount: number;
  snapshotCount: number;
}

export interface Repositories {
  comparisons: ComparisonRepository;
  snapshots: SnapshotRepository;
  getStorageUsage(): Promise<StorageUsage>;
}
