import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import pLimit from 'p-limit';

import type { Driver, Query, SqlValue } from './driver';

/** Each size of push has statements of its own. */
const MOST_PREPARED = 64;

export function openSqlite(folder: string): Driver {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const db = new Sqlite(join(folder, 'sync.sqlite'));
  // A new database takes this size, at which a push makes a quarter of the writes.
  db.pragma('page_size = 16384');
  db.pragma('cache_size = -65536');
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  // Ids are random, so one push touches hundreds of index pages; rarer checkpoints copy each just once.
  db.pragma('wal_autocheckpoint = 5000');
  // A statement of many rows keeps its own undo log, which would otherwise be a file.
  db.pragma('temp_store = MEMORY');
  // A replaced record's ciphertext should not linger in free pages.
  db.pragma('secure_delete = ON');

  const prepared = new Map<string, Sqlite.Statement>();
  const query: Query = async <Row>(sql: string, values: SqlValue[] = []) => {
    const statement = prepared.get(sql) ?? db.prepare(sql);
    if (prepared.size >= MOST_PREPARED) prepared.clear();
    prepared.set(sql, statement);
    if (statement.reader) return statement.all(values) as Row[];
    statement.run(values);
    return [];
  };

  // There is one connection, so transactions take turns.
  const exclusive = pLimit(1);

  return {
    serialKey: 'INTEGER PRIMARY KEY',
    forSending: (expression) => `CAST(${expression} AS BLOB)`,
    transaction: (access, work) =>
      exclusive(async () => {
        db.exec(access === 'read' ? 'BEGIN' : 'BEGIN IMMEDIATE');
        try {
          const value = await work(query);
          db.exec('COMMIT');
          if (access === 'erase') db.pragma('wal_checkpoint(TRUNCATE)');
          return value;
        } finally {
          if (db.inTransaction) db.exec('ROLLBACK');
        }
      }),
    close: () => exclusive(() => void db.close()),
  };
}
