import { existsSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { SqlConnection, SqlEngine, SqlValue } from '@/platform/device.types';
import { statementCache } from '@/platform/storage/statement-cache';

const asBuffer = (bytes: Uint8Array) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

// Whole numbers are bound as integers, as expo-sqlite binds them; better-sqlite3 would bind floats.
const bindable = (value: SqlValue) => (Number.isInteger(value) ? BigInt(value as number) : value);

function connectionTo(database: Database.Database): SqlConnection {
  const statements = statementCache<Database.Statement>({ prepare: (source) => database.prepare(source) });
  return {
    exec: async (script) => void database.exec(script),
    rows: <Row extends SqlValue[]>(source: string, parameters: SqlValue[] = []) =>
      statements.run(source, (statement) => {
        if (statement.reader) return statement.raw().all(parameters.map(bindable)) as Row[];
        statement.run(parameters.map(bindable));
        return [];
      }),
    serialize: async () => database.serialize(),
    close: async () => void database.close(),
  };
}

export const nodeSqlite = (folder: string): SqlEngine => ({
  openMemory: async (image) => connectionTo(new Database(image ? asBuffer(image) : ':memory:')),
  openFile: async (name) => connectionTo(new Database(join(folder, name))),
  list: async () => readdirSync(folder),
  async overwrite(name, image) {
    writeFileSync(join(folder, `${name}.tmp`), image, { flush: true });
    renameSync(join(folder, `${name}.tmp`), join(folder, name));
  },
  async discard(name, keepAs) {
    for (const suffix of ['-wal', '']) {
      const path = join(folder, name + suffix);
      if (keepAs && existsSync(path)) renameSync(path, join(folder, keepAs + suffix));
      else rmSync(path, { force: true });
    }
  },
});
