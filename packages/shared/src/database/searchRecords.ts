import { readExcerpts } from './readExcerpts';
import type { TextTable } from './textRows';
import type { SqlConnection, SqlValue } from '../adapters/SqlConnection';
import { MAX_SEARCH_RESULT_COUNT } from '../constants/limits';
import { truncateCharacters } from '../text/characters';
import { foldSearchText } from '../text/foldSearchText';
import { sanitizeInputText } from '../text/sanitizeInputText';
import type { SearchExcerpt } from '../types/records';

/** SQL fragments that describe one record type. None may contain user text. */
export interface SearchSource {
  table: string;
  textTable: TextTable;
  listColumns: string;
  listOrder: string;
  /** The folded columns of `table`. */
  foldedColumns: string[];
}

export type SearchRow<Row> = Row & { excerpt: SearchExcerpt | null };

/** SQLite rejects a LIKE pattern above 50,000 bytes, and its cost grows with the pattern. */
const MAX_PATTERN_CHARACTER_COUNT = 64;

/** LIKE tests the start of the query. `instr` confirms the full query when that is longer. */
const buildMatchSql = (column: string): string =>
  `(${column} LIKE ? ESCAPE '\\' AND (? OR instr(${column}, ?) > 0))`;

function buildMatchParameters(foldedQuery: string): SqlValue[] {
  const queryStart = truncateCharacters(foldedQuery, MAX_PATTERN_CHARACTER_COUNT);
  const pattern = `%${queryStart.replace(/[\\%_]/g, '\\$&')}%`;
  const isPatternComplete = queryStart === foldedQuery;
  return [pattern, Number(isPatternComplete), foldedQuery];
}

// The scan follows the list's index and stops at the limit. `side DESC` tests the source first.
const buildSearchSql = (source: SearchSource): string => `
  SELECT ${source.listColumns}, matched_text.rowid AS textRowId
  FROM ${source.table}
  LEFT JOIN ${source.textTable} AS matched_text ON matched_text.rowid = (
    SELECT rowid FROM ${source.textTable}
    WHERE record_id = ${source.table}.id AND ${buildMatchSql('folded_text')}
    ORDER BY side DESC LIMIT 1)
  WHERE matched_text.rowid IS NOT NULL OR ${source.foldedColumns.map(buildMatchSql).join(' OR ')}
  ORDER BY ${source.listOrder} LIMIT ${MAX_SEARCH_RESULT_COUNT}`;

/** Returns the list rows that contain `query` in a folded column or in a text. */
export async function searchRecords<Row extends { id: string }>(
  connection: SqlConnection,
  source: SearchSource,
  query: string,
): Promise<SearchRow<Row>[]> {
  const foldedQuery = foldSearchText(sanitizeInputText(query));
  const matchParameters = buildMatchParameters(foldedQuery);
  const rows = await connection.getRows<Row & { textRowId: number | null }>(
    buildSearchSql(source),
    [...matchParameters, ...source.foldedColumns.flatMap(() => matchParameters)],
  );
  const textRowIds = rows.flatMap((row) => row.textRowId ?? []);
  const excerpts = await readExcerpts(connection, source.textTable, textRowIds, foldedQuery);
  return rows.map((row) => ({ ...row, excerpt: excerpts.get(row.id) ?? null }));
}
