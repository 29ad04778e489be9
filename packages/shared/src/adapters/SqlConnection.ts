export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialise transactions; the connection does not. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<{ changedRowCount: number }>;
  getRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
