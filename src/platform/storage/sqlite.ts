import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, SqlEngine, SqlValue } from '../device.types';
import { discardDatabase, listDatabases } from './database-files';
import { statementCache } from './statement-cache';

// Without this, opening ":memory:" hands back the vault that is already open.
const OWN_CONNECTION = { useNewConnection: true };

function connectionTo(database: SQLiteDatabase): SqlConnection {
  const statements = statementCache<SQLiteStatement>({
    prepare: (source) => database.prepareAsync(source),
    finalize: (statement) => statement.finalizeAsync(),
  });
  return {
    exec: (script) => database.execAsync(script),
    rows: <Row extends SqlValue[]>(source: string, parameters: SqlValue[] = []) =>
      statements.run(source, async (statement) => {
        const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
        return (await result.getAllAsync()) as unknown as Row[];
      }),
    serialize: () => database.serializeAsync(),
    close: () => statements.clear().then(() => database.closeAsync()),
  };
}

export const sqlite: SqlEngine = {
  openMemory: async (image) =>
    connectionTo(
      await (image
        ? deserializeDatabaseAsync(image, OWN_CONNECTION)
        : openDatabaseAsync(':memory:', OWN_CONNECTION)),
    ),
  openFile: async (name) => connectionTo(await openDatabaseAsync(name, OWN_CONNECTION)),
  async overwrite(name, image) {
    const sourceDatabase = await deserializeDatabaseAsync(image, OWN_CONNECTION);
    const destDatabase = await openDatabaseAsync(name, OWN_CONNECTION);
    try {
      // A browser has no shared memory, and without it a write-ahead log needs this lock.
      await destDatabase.execAsync('PRAGMA locking_mode = EXCLUSIVE');
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await sourceDatabase.closeAsync();
      await destDatabase.closeAsync();
    }
  },
  list: listDatabases,
  discard: discardDatabase,
};
