import type { SerialDatabase } from './createSerialDatabase';
import { parseStoredOptions, type StoredOptions } from './parseStoredOptions';
import { addPrefixSql, removePrefix, type PrefixedText } from './prefixedText';
import { searchRecords, type SearchSource } from './searchRecords';
import { readTexts, writeText } from './textRows';
import type { SqlConnection } from '../adapters/SqlConnection';
import { parseSummaryJson } from '../schemas/parseSummaryJson';
import { foldSearchText } from '../text/foldSearchText';
import { SIDES, TEXT_FIELDS, type CaseMode, type WhitespaceMode } from '../types/diff';
import type { SearchExcerpt, Snapshot, SnapshotListItem } from '../types/records';
import type { SnapshotRepository } from '../types/repositories';

interface ListRow extends StoredOptions {
  id: string;
  title: PrefixedText;
  note: PrefixedText;
  summaryJson: string;
  frozenAt: number;
}

interface DetailRow extends ListRow {
  comparisonId: string | null;
  algorithmVersion: string;
  contentHash: string;
  diffJson: string;
}

const TEXT_TABLE = 'snapshot_texts';

const LIST_COLUMNS = `
  id, ${addPrefixSql('title')} AS title, ${addPrefixSql('note')} AS note, case_mode AS caseMode,
  whitespace_mode AS whitespaceMode, summary_json AS summaryJson, frozen_at AS frozenAt`;

const LIST_ORDER = 'frozen_at DESC, snapshots.rowid DESC';

const SELECT_BY_ID = `
  SELECT ${LIST_COLUMNS}, comparison_id AS comparisonId, algorithm_version AS algorithmVersion,
    content_hash AS contentHash, coalesce(diff_json, '') AS diffJson
  FROM snapshots LEFT JOIN snapshot_diffs ON record_id = id
  WHERE id = ?`;

const SELECT_PAGE = `SELECT ${LIST_COLUMNS} FROM snapshots ORDER BY ${LIST_ORDER} LIMIT ? OFFSET ?`;

const SELECT_BY_COMPARISON = `
  SELECT ${LIST_COLUMNS} FROM snapshots WHERE comparison_id = ? ORDER BY ${LIST_ORDER}`;

// The subquery yields NULL when the comparison was deleted after its run.
const INSERT_SNAPSHOT = `
  INSERT INTO snapshots (id, comparison_id, title, folded_title, note, folded_note, case_mode,
    whitespace_mode, summary_json, algorithm_version, content_hash, frozen_at)
  VALUES (?, (SELECT id FROM comparisons WHERE id = ?), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

const INSERT_DIFF = 'INSERT INTO snapshot_diffs (record_id, diff_json) VALUES (?, ?)';

const DELETE_BY_ID = 'DELETE FROM snapshots WHERE id = ?';

const SEARCH_SOURCE: SearchSource = {
  table: 'snapshots',
  textTable: TEXT_TABLE,
  listColumns: LIST_COLUMNS,
  listOrder: LIST_ORDER,
  foldedColumns: ['folded_title', 'folded_note'],
};

export function createSnapshotRepository(database: SerialDatabase): SnapshotRepository {
  return {
    create: (snapshot) => database.write((connection) => insertSnapshot(connection, snapshot)),
    get: (id) => database.read((connection) => readSnapshot(connection, id)),
    delete: (id) =>
      database.write(async (connection) => {
        await connection.run(DELETE_BY_ID, [id]);
      }),
    list: ({ offset, limit }) =>
      database.read(async (connection) => {
        const rows = await connection.getRows<ListRow>(SELECT_PAGE, [limit, offset]);
        return rows.map((row) => buildListItem(row, null));
      }),
    listByComparison: (comparisonId) =>
      database.read(async (connection) => {
        const rows = await connection.getRows<ListRow>(SELECT_BY_COMPARISON, [comparisonId]);
        return rows.map((row) => buildListItem(row, null));
      }),
    search: (query) =>
      database.read(async (connection) => {
        const rows = await searchRecords<ListRow>(connection, SEARCH_SOURCE, query);
        return rows.map((row) => buildListItem(row, row.excerpt));
      }),
  };
}

async function insertSnapshot(connection: SqlConnection, snapshot: Snapshot): Promise<void> {
  await connection.run(INSERT_SNAPSHOT, [
    snapshot.id,
    snapshot.comparisonId,
    snapshot.title,
    foldSearchText(snapshot.title),
    snapshot.note,
    foldSearchText(snapshot.note),
    snapshot.caseMode,
    snapshot.whitespaceMode,
    snapshot.summaryJson,
    snapshot.algorithmVersion,
    snapshot.contentHash,
    snapshot.frozenAt,
  ]);
  for (const side of SIDES) {
    await writeText(connection, TEXT_TABLE, snapshot.id, side, snapshot[TEXT_FIELDS[side]]);
  }
  await connection.run(INSERT_DIFF, [snapshot.id, snapshot.diffJson]);
}

async function readSnapshot(connection: SqlConnection, id: string): Promise<Snapshot | null> {
  const [row] = await connection.getRows<DetailRow>(SELECT_BY_ID, [id]);
  if (row === undefined) return null;
  return {
    ...row,
    title: removePrefix(row.title),
    note: removePrefix(row.note),
    ...(await readTexts(connection, TEXT_TABLE, id)),
    // Verification hashes the stored options, so a default must not conceal an invalid value.
    caseMode: row.caseMode as CaseMode,
    whitespaceMode: row.whitespaceMode as WhitespaceMode,
  };
}

function buildListItem(row: ListRow, excerpt: SearchExcerpt | null): SnapshotListItem {
  return {
    id: row.id,
    title: removePrefix(row.title),
    note: removePrefix(row.note),
    ...parseStoredOptions(row),
    summary: parseSummaryJson(row.summaryJson),
    frozenAt: row.frozenAt,
    excerpt,
  };
}
