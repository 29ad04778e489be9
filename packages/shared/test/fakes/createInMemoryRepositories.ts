import { MAX_SEARCH_RESULT_COUNT } from '../../src/constants/limits';
import { parseStoredOptions } from '../../src/database/parseStoredOptions';
import { LineproofError } from '../../src/errors/LineproofError';
import { parseSummaryJson } from '../../src/schemas/parseSummaryJson';
import { buildSearchExcerpt } from '../../src/text/buildSearchExcerpt';
import { foldSearchText } from '../../src/text/foldSearchText';
import { sanitizeInputText } from '../../src/text/sanitizeInputText';
import { countLines } from '../../src/text/splitLines';
import type {
  Comparison,
  ComparisonListItem,
  SearchExcerpt,
  Snapshot,
  SnapshotListItem,
} from '../../src/types/records';
import type { RecordRepository, Repositories } from '../../src/types/repositories';

const INPUT_FIELDS = ['sourceText', 'revisedText', 'caseMode', 'whitespaceMode'] as const;

interface RecordType<StoredRecord, ListItem> {
  getTimestamp(record: StoredRecord): number;
  getSearchedMetadata(record: StoredRecord): string[];
  buildListItem(record: StoredRecord, excerpt: SearchExcerpt | null): ListItem;
}

/** Passes the same contract tests as the SQLite repositories. */
export function createInMemoryRepositories(): Repositories {
  const comparisons = new Map<string, Comparison>();
  const snapshots = new Map<string, Snapshot>();
  const staleSummaryIds = new Set<string>();

  const comparisonRepository = createRecordRepository<Comparison, ComparisonListItem>(comparisons, {
    getTimestamp: (comparison) => comparison.updatedAt,
    getSearchedMetadata: (comparison) => [comparison.title],
    buildListItem: (comparison, excerpt) => {
      const summary = parseSummaryJson(comparison.lastSummaryJson);
      return {
        id: comparison.id,
        title: comparison.title,
        sourceLineCount: countLines(comparison.sourceText),
        revisedLineCount: countLines(comparison.revisedText),
        summary,
        isSummaryStale: summary !== null && staleSummaryIds.has(comparison.id),
        updatedAt: comparison.updatedAt,
        excerpt,
      };
    },
  });

  const snapshotRepository = createRecordRepository<Snapshot, SnapshotListItem>(snapshots, {
    getTimestamp: (snapshot) => snapshot.frozenAt,
    getSearchedMetadata: (snapshot) => [snapshot.title, snapshot.note],
    buildListItem: (snapshot, excerpt) => ({
      id: snapshot.id,
      title: snapshot.title,
      note: snapshot.note,
      ...parseStoredOptions(snapshot),
      summary: parseSummaryJson(snapshot.summaryJson),
      frozenAt: snapshot.frozenAt,
      excerpt,
    }),
  });

  return {
    comparisons: {
      ...comparisonRepository,
      update: async (id, changes, updatedAt) => {
        const stored = comparisons.get(id);
        if (stored === undefined) return;
        const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
        const updated: Comparison = { ...stored, ...Object.fromEntries(definedChanges), updatedAt };
        if (INPUT_FIELDS.some((field) => updated[field] !== stored[field])) staleSummaryIds.add(id);
        comparisons.set(id, updated);
      },
      saveSummary: async (id, summary, updatedAt) => {
        const stored = comparisons.get(id);
        if (stored === undefined) return;
        staleSummaryIds.delete(id);
        comparisons.set(id, { ...stored, lastSummaryJson: JSON.stringify(summary), updatedAt });
      },
      delete: async (id) => {
        comparisons.delete(id);
        staleSummaryIds.delete(id);
        for (const snapshot of snapshots.values()) {
          if (snapshot.comparisonId === id) snapshot.comparisonId = null;
        }
      },
    },
    snapshots: {
      ...snapshotRepository,
      create: (snapshot) => {
        const hasParent = snapshot.comparisonId !== null && comparisons.has(snapshot.comparisonId);
        return snapshotRepository.create(
          hasParent ? snapshot : { ...snapshot, comparisonId: null },
        );
      },
      listByComparison: async (comparisonId) => {
        const items = await snapshotRepository.list({ offset: 0, limit: snapshots.size });
        return items.filter((item) => snapshots.get(item.id)?.comparisonId === comparisonId);
      },
    },
    getStorageUsage: async () => ({
      byteCount: new TextEncoder().encode(JSON.stringify([...comparisons, ...snapshots])).length,
      comparisonCount: comparisons.size,
      snapshotCount: snapshots.size,
    }),
  };
}

function createRecordRepository<StoredRecord extends Comparison | Snapshot, ListItem>(
  records: Map<string, StoredRecord>,
  recordType: RecordType<StoredRecord, ListItem>,
): RecordRepository<StoredRecord, ListItem> {
  const { getTimestamp, getSearchedMetadata, buildListItem } = recordType;
  const getSortedRecords = (): StoredRecord[] =>
    [...records.values()].reverse().sort((left, right) => getTimestamp(right) - getTimestamp(left));

  return {
    create: async (record) => {
      if (records.has(record.id)) {
        throw new LineproofError('saveFailed', `Record ${record.id} already exists`);
      }
      records.set(record.id, { ...record });
    },
    get: async (id) => {
      const record = records.get(id);
      return record === undefined ? null : { ...record };
    },
    delete: async (id) => {
      records.delete(id);
    },
    list: async ({ offset, limit }) =>
      getSortedRecords()
        .slice(offset, offset + limit)
        .map((record) => buildListItem(record, null)),
    search: async (query) => {
      const foldedQuery = foldSearchText(sanitizeInputText(query));
      const items = getSortedRecords().flatMap((record) => {
        const excerpt =
          buildSearchExcerpt('source', record.sourceText, foldedQuery) ??
          buildSearchExcerpt('revised', record.revisedText, foldedQuery);
        const matchesMetadata = getSearchedMetadata(record).some((value) =>
          foldSearchText(value).includes(foldedQuery),
        );
        return excerpt !== null || matchesMetadata ? [buildListItem(record, excerpt)] : [];
      });
      return items.slice(0, MAX_SEARCH_RESULT_COUNT);
    },
  };
}
