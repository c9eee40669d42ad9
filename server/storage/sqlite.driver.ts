import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import pLimit from 'p-limit';

import type { Driver, Query, SqlValue } from './driver';

export function openSqlite(folder: string): Driver {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const db = new Sqlite(join(folder, 'sync.sqlite'));
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  // Ids are random, so one push touches hundreds of index pages; rarer checkpoints copy each just once.
  db.pragma('wal_autocheckpoint = 10000');
  // A statement of many rows keeps its own undo log, which would otherwise be a file.
  db.pragma('temp_store = MEMORY');
  // A replaced record's ciphertext should not linger in free pages.
  db.pragma('secure_delete = ON');

  const query: Query = async <Row>(sql: string, values: SqlValue[] = []) => {
    const statement = db.prepare<[SqlValue[]], Row>(sql);
    if (statement.reader) return statement.all(values);
    statement.run(values);
    return [];
  };

  // There is one connection, so transactions take turns.
  const exclusive = pLimit(1);

  return {
    serialKey: 'INTEGER PRIMARY KEY',
    transaction: (access, work) =>
      exclusive(async () => {
        db.exec(access === 'read' ? 'BEGIN' : 'BEGIN IMMEDIATE');
        try {
          const value = await work(query);
          db.exec('COMMIT');
          return value;
        } finally {
          if (db.inTransaction) db.exec('ROLLBACK');
        }
      }),
    close: () => exclusive(() => void db.close()),
  };
}
