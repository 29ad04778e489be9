import { addPrefixSql, removePrefix, type PrefixedText } from './prefixedText';
import type { TextTable } from './textRows';
import type { SqlConnection } from '../adapters/SqlConnection';
import { buildSearchExcerpt } from '../text/buildSearchExcerpt';
import type { Side } from '../types/diff';
import type { SearchExcerpt } from '../types/records';

interface WindowRow {
  recordId: string;
  side: Side;
  text: PrefixedText;
}

/** Exceeds the context of an excerpt at four bytes per character. */
const CONTEXT_BYTE_COUNT = 400;

// Selects the whole blocks of each original text that surround its first match. On a BLOB, instr
// and substr count bytes. A malformed offset map yields an empty window.
const buildSelectWindowsSql = (table: TextTable): string => `
  WITH matches AS MATERIALIZED (
    SELECT rowid AS text_row_id,
      iif(json_valid(offset_map_json), offset_map_json, '{}') AS offset_map,
      instr(CAST(folded_text AS BLOB), CAST(? AS BLOB)) - 1 AS match_offset
    FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))
  ), windows AS MATERIALIZED (
    SELECT text_row_id,
      (SELECT coalesce(max(value), 0) FROM json_each(offset_map)
        WHERE CAST(key AS INTEGER) <= match_offset - ${CONTEXT_BYTE_COUNT}) AS start_offset,
      (SELECT coalesce(
          min(value) FILTER (
            WHERE CAST(key AS INTEGER) >= match_offset + octet_length(?) + ${CONTEXT_BYTE_COUNT}),
          max(value), 0)
        FROM json_each(offset_map)) AS end_offset
    FROM matches
  )
  SELECT record_id AS recordId, side,
    ${addPrefixSql('substr(CAST(text AS BLOB), start_offset + 1, end_offset - start_offset)')} AS text
  FROM windows CROSS JOIN ${table} ON ${table}.rowid = text_row_id
  WHERE octet_length(${table}.text) > 0`;

/** Returns the excerpts by record ID. Reads a few kilobytes of each text, whatever its size. */
export async function readExcerpts(
  connection: SqlConnection,
  table: TextTable,
  textRowIds: number[],
  foldedQuery: string,
): Promise<Map<string, SearchExcerpt | null>> {
  const parameters = [foldedQuery, JSON.stringify(textRowIds), foldedQuery];
  const rows = await connection.getRows<WindowRow>(buildSelectWindowsSql(table), parameters);
  return new Map(
    rows.map((row) => [
      row.recordId,
      buildSearchExcerpt(row.side, removePrefix(row.text), foldedQuery),
    ]),
  );
}
