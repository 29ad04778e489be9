import type { SerialDatabase } from './createSerialDatabase';
import { parseStoredOptions, type StoredOptions } from './parseStoredOptions';
import { addPrefixSql, removePrefix, type PrefixedText } from './prefixedText';
import { searchRecords, type SearchSource } from './searchRecords';
import { readTexts, writeText } from './textRows';
import type { SqlConnection } from '../adapters/SqlConnection';
import { parseSummaryJson } from '../schemas/parseSummaryJson';
import { foldSearchText } from '../text/foldSearchText';
import { countLines } from '../text/splitLines';
import { SIDES, TEXT_FIELDS } from '../types/diff';
import type {
  Comparison,
  ComparisonChanges,
  ComparisonListItem,
  SearchExcerpt,
} from '../types/records';
import type { ComparisonRepository } from '../types/repositories';

interface ComparisonRow extends StoredOptions {
  id: string;
  title: PrefixedText;
  sourceLineCount: number;
  revisedLineCount: number;
  lastSummaryJson: string | null;
  isSummaryStale: number;
  createdAt: number;
  updatedAt: number;
}

const TEXT_TABLE = 'comparison_texts';

const COLUMNS = `
  id, ${addPrefixSql('title')} AS title, case_mode AS caseMode, whitespace_mode AS whitespaceMode,
  source_line_count AS sourceLineCount, revised_line_count AS revisedLineCount,
  last_summary_json AS lastSummaryJson, is_summary_stale AS isSummaryStale,
  created_at AS createdAt, updated_at AS updatedAt`;

const LIST_ORDER = 'updated_at DESC, comparisons.rowid DESC';

const SELECT_BY_ID = `SELECT ${COLUMNS} FROM comparisons WHERE id = ?`;

const SELECT_PAGE = `SELECT ${COLUMNS} FROM comparisons ORDER BY ${LIST_ORDER} LIMIT ? OFFSET ?`;

const INSERT_COMPARISON = `
  INSERT INTO comparisons (id, title, folded_title, case_mode, whitespace_mode,
    source_line_count, revised_line_count, last_summary_json, created_at, updated_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

// A null parameter keeps the stored value.
const UPDATE_METADATA = `
  UPDATE comparisons SET
    title = coalesce(?, title),
    folded_title = coalesce(?, folded_title),
    case_mode = ?,
    whitespace_mode = ?,
    source_line_count = coalesce(?, source_line_count),
    revised_line_count = coalesce(?, revised_line_count),
    is_summary_stale = is_summary_stale OR ?,
    updated_at = ?
  WHERE id = ?`;

const UPDATE_SUMMARY = `
  UPDATE comparisons SET last_summary_json = ?, is_summary_stale = 0, updated_at = ? WHERE id = ?`;

const DELETE_BY_ID = 'DELETE FROM comparisons WHERE id = ?';

const SEARCH_SOURCE: SearchSource = {
  table: 'comparisons',
  textTable: TEXT_TABLE,
  listColumns: COLUMNS,
  listOrder: LIST_ORDER,
  foldedColumns: ['folded_title'],
};

export function createComparisonRepository(database: SerialDatabase): ComparisonRepository {
  return {
    create: (comparison) =>
      database.write((connection) => insertComparison(connection, comparison)),
    get: (id) => database.read((connection) => readComparison(connection, id)),
    update: (id, changes, updatedAt) =>
      database.write((connection) => updateComparison(connection, id, changes, updatedAt)),
    saveSummary: (id, summary, updatedAt) =>
      database.write(async (connection) => {
        await connection.run(UPDATE_SUMMARY, [JSON.stringify(summary), updatedAt, id]);
      }),
    delete: (id) =>
      database.write(async (connection) => {
        await connection.run(DELETE_BY_ID, [id]);
      }),
    list: ({ offset, limit }) =>
      database.read(async (connection) => {
        const rows = await connection.getRows<ComparisonRow>(SELECT_PAGE, [limit, offset]);
        return rows.map((row) => buildListItem(row, null));
      }),
    search: (query) =>
      database.read(async (connection) => {
        const rows = await searchRecords<ComparisonRow>(connection, SEARCH_SOURCE, query);
        return rows.map((row) => buildListItem(row, row.excerpt));
      }),
  };
}

async function insertComparison(connection: SqlConnection, comparison: Comparison): Promise<void> {
  await connection.run(INSERT_COMPARISON, [
    comparison.id,
    comparison.title,
    foldSearchText(comparison.title),
    comparison.caseMode,
    comparison.whitespaceMode,
    countLines(comparison.sourceText),
    countLines(comparison.revisedText),
    comparison.lastSummaryJson,
    comparison.createdAt,
    comparison.updatedAt,
  ]);
  for (const side of SIDES) {
    await writeText(connection, TEXT_TABLE, comparison.id, side, comparison[TEXT_FIELDS[side]]);
  }
}

async function readComparison(connection: SqlConnection, id: string): Promise<Comparison | null> {
  const [row] = await connection.getRows<ComparisonRow>(SELECT_BY_ID, [id]);
  if (row === undefined) return null;
  return {
    id,
    title: removePrefix(row.title),
    ...(await readTexts(connection, TEXT_TABLE, id)),
    ...parseStoredOptions(row),
    lastSummaryJson: row.lastSummaryJson,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

async function updateComparison(
  connection: SqlConnection,
  id: string,
  changes: ComparisonChanges,
  updatedAt: number,
): Promise<void> {
  const [row] = await connection.getRows<ComparisonRow>(SELECT_BY_ID, [id]);
  if (row === undefined) return;

  const { title, sourceText, revisedText } = changes;
  const { caseMode = row.caseMode, whitespaceMode = row.whitespaceMode } = changes;
  let hasInputChanged = caseMode !== row.caseMode || whitespaceMode !== row.whitespaceMode;
  for (const side of SIDES) {
    const text = changes[TEXT_FIELDS[side]];
    if (text === undefined) continue;
    const hasTextChanged = await writeText(connection, TEXT_TABLE, id, side, text);
    hasInputChanged ||= hasTextChanged;
  }
  await connection.run(UPDATE_METADATA, [
    title ?? null,
    title === undefined ? null : foldSearchText(title),
    caseMode,
    whitespaceMode,
    sourceText === undefined ? null : countLines(sourceText),
    revisedText === undefined ? null : countLines(revisedText),
    Number(hasInputChanged),
    updatedAt,
    id,
  ]);
}

function buildListItem(row: ComparisonRow, excerpt: SearchExcerpt | null): ComparisonListItem {
  const summary = parseSummaryJson(row.lastSummaryJson);
  return {
    id: row.id,
    title: removePrefix(row.title),
    sourceLineCount: row.sourceLineCount,
    revisedLineCount: row.revisedLineCount,
    summary,
    isSummaryStale: summary !== null && row.isSummaryStale !== 0,
    updatedAt: row.updatedAt,
    excerpt,
  };
}
