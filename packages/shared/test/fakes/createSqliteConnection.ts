import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../../src/adapters/SqlConnection';

/** Real SQLite, with the defaults and the string conversions of expo-sqlite. */
export function createSqliteConnection(path: string = ':memory:'): SqlConnection {
  const database = new Database(path);
  database.pragma('foreign_keys = OFF');
  return {
    execute: async (sql) => {
      database.exec(sql);
    },
    run: async (sql, parameters) => ({
      changedRowCount: database.prepare(sql).run(parameters.map(truncateAtNul)).changes,
    }),
    getRows: async <Row>(sql: string, parameters: SqlValue[]) => {
      const rows = database.prepare(sql).all(parameters.map(truncateAtNul));
      return (rows as Record<string, SqlValue>[]).map(removeLeadingBoms) as Row[];
    },
    close: async () => {
      database.close();
    },
  };
}

/** iOS and the web build bind a string as a C string. */
function truncateAtNul(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.split('\0', 1)[0] : value;
}

/** The web build decodes each column with a default TextDecoder. */
function removeLeadingBoms(row: Record<string, SqlValue>): Record<string, SqlValue> {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      typeof value === 'string' && value.startsWith('\ufeff') ? value.slice(1) : value,
    ]),
  );
}
