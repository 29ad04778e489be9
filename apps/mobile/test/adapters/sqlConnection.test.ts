import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from '../../src/adapters/sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let database;
let connection;

beforeEach(async () => {
  database = new Database(':memory:');
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(parameters),
    closeAsync: async () => void database.close(),
  });
  connection = await openSqlConnection();
  await connection.execute('CREATE TABLE items (value); INSERT INTO items VALUES (1), (2), (3);');
});

test('opens the file that installed versions use', () => {
  expect(openDatabaseAsync).toHaveBeenCalledWith('lineproof.db');
});

test('run reports the number of changed rows', async () => {
  const result = await connection.run('DELETE FROM items WHERE value > ?', [1]);

  expect(result).toEqual({ changedRowCount: 2 });
});

test('getRows binds its parameters', async () => {
  const rows = await connection.getRows('SELECT value FROM items WHERE value = ?', [2]);

  expect(rows).toEqual([{ value: 2 }]);
});

test('close closes the database', async () => {
  await connection.close();

  expect(database.open).toBe(false);
});
