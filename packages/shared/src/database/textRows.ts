import { buildSearchColumns } from './buildSearchColumns';
import { addPrefixSql, removePrefix, type PrefixedText } from './prefixedText';
import type { SqlConnection } from '../adapters/SqlConnection';
import type { ComparisonInput, Side } from '../types/diff';

/** Both tables have the same columns and one row per record and side. */
export type TextTable = 'comparison_texts' | 'snapshot_texts';

interface TextRow {
  side: string;
  text: PrefixedText;
}

const buildUpsertTextSql = (table: TextTable): string => `
  INSERT INTO ${table} (record_id, side, offset_map_json, folded_text, text)
  VALUES (?, ?, ?, ?, ?)
  ON CONFLICT (record_id, side) DO UPDATE SET
    offset_map_json = excluded.offset_map_json,
    folded_text = excluded.folded_text,
    text = excluded.text
  WHERE text <> excluded.text`;

const buildSelectTextsSql = (table: TextTable): string => `
  SELECT side, ${addPrefixSql('text')} AS text FROM ${table} WHERE record_id = ?`;

/** Resolves with false when `text` equals the stored text. */
export async function writeText(
  connection: SqlConnection,
  table: TextTable,
  recordId: string,
  side: Side,
  text: string,
): Promise<boolean> {
  const { offsetMapJson, foldedText } = buildSearchColumns(text);
  const parameters = [recordId, side, offsetMapJson, foldedText, text];
  const { changedRowCount } = await connection.run(buildUpsertTextSql(table), parameters);
  return changedRowCount > 0;
}

/** A side whose row is missing is read as an empty text. */
export async function readTexts(
  connection: SqlConnection,
  table: TextTable,
  recordId: string,
): Promise<Pick<ComparisonInput, 'sourceText' | 'revisedText'>> {
  const rows = await connection.getRows<TextRow>(buildSelectTextsSql(table), [recordId]);
  const getText = (side: Side): string => {
    const row = rows.find((candidate) => candidate.side === side);
    return row === undefined ? '' : removePrefix(row.text);
  };
  return { sourceText: getText('source'), revisedText: getText('revised') };
}
