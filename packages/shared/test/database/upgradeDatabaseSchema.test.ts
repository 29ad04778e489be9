import { beforeEach, describe, expect, it } from 'vitest';

import { upgradeDatabaseSchema } from '../../src/database/upgradeDatabaseSchema';
import { createSqliteConnection } from '../fakes/createSqliteConnection';

const CREATE_TABLE = "CREATE TABLE logs (entry TEXT); INSERT INTO logs VALUES ('1')";
const buildAppendSql = (suffix) => `UPDATE logs SET entry = entry || '${suffix}'`;

describe('upgradeDatabaseSchema', () => {
  let connection;
  beforeEach(async () => {
    connection = createSqliteConnection();
    await upgradeDatabaseSchema(connection, [CREATE_TABLE]);
    return () => connection.close();
  });

  function readState() {
    return connection.getRows('SELECT entry, user_version FROM logs, pragma_user_version', []);
  }

  it('runs only the pending migrations, in order', async () => {
    await upgradeDatabaseSchema(connection, [CREATE_TABLE, buildAppendSql(2), buildAppendSql(3)]);
    expect(await readState()).toEqual([{ entry: '123', user_version: 3 }]);
  });

  it('keeps the original version and data when a later migration fails', async () => {
    const migrations = [CREATE_TABLE, buildAppendSql(2), 'DROP TABLE absent'];
    await expect(upgradeDatabaseSchema(connection, migrations)).rejects.toThrow('no such table');
    expect(await readState()).toEqual([{ entry: '1', user_version: 1 }]);
  });
});
