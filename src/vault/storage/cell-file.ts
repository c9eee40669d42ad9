import pLimit from 'p-limit';

import { NewerFormat } from '@/database/migrations';
import type { Device, SqlConnection } from '@/platform/device.types';

import { DamagedStore } from '../errors';
import { FORMAT_VERSION, type Slot, SLOTS } from '../format';

export type CellLayout = { name: string; cellBytes: number; initialCells: number };

/** Writes that commit together or not at all. */
export type CellWriter = {
  /** Overwrites whole cells from `start` on. */
  put(slot: Slot, start: number, bytes: Uint8Array): Promise<void>;
  randomise(slot: Slot, start: number, count: number): Promise<void>;
  /** Adds random cells to both slots. */
  grow(count: number): Promise<void>;
  putExtra(name: string, bytes: Uint8Array): Promise<void>;
};

// With these, in this order, and same-length updates only, no byte outside the cells tells which slot was used.
// Pages are as large as they come, because a browser takes up to 2 ms for each read or write, whatever its size.
const SETTINGS = `PRAGMA page_size = 65536; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;`;
const CREATE = `${SLOTS.map((slot) => `CREATE TABLE cells_${slot} (id INTEGER PRIMARY KEY, data BLOB NOT NULL);`).join(' ')}
  CREATE TABLE extras (name TEXT PRIMARY KEY, data BLOB NOT NULL); PRAGMA user_version = ${FORMAT_VERSION};`;
const BATCH_BYTES = 2 * 1024 * 1024;

/** A SQLite file used only as a crash-safe store of equal, random-looking cells, the same number in each slot. */
export class CellFile {
  /** Cells in each slot; 0 in a file whose creation never finished. */
  count = 0;
  private readonly exclusive = pLimit(1);
  private ahead: Uint8Array[][] | null = null;

  private constructor(
    private readonly device: Device,
    private readonly layout: CellLayout,
    private readonly connection: SqlConnection,
  ) {}

  static async open(device: Device, layout: CellLayout) {
    const file = new CellFile(device, layout, await device.sql.openFile(layout.name));
    try {
      await file.connection.exec(SETTINGS);
      const version = await file.number('PRAGMA user_version');
      if (version > FORMAT_VERSION) throw new NewerFormat();
      if (version > 0) file.count = await file.number('SELECT max(id) + 1 FROM cells_0');
      return file;
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** How many cells to read or seal at a time, so that memory stays flat. */
  get batch() {
    return Math.floor(BATCH_BYTES / this.layout.cellBytes);
  }

  /** Hands each cell to `take`. The batches are asked for together, so that one is read while the last is used. */
  read<T>(
    slot: Slot,
    start: number,
    count: number,
    take: (cell: Uint8Array, position: number) => Promise<T>,
  ): Promise<T[]> {
    const readBatch = async (from: number) => {
      const end = Math.min(from + this.batch, start + count);
      const early = this.ahead?.[slot];
      const cells =
        early && early.length >= end ? early.slice(from, end) : await this.select(slot, from, end);
      return Promise.all(cells.map((cell, at) => take(cell, from + at)));
    };
    return this.exclusive(async () => {
      const batches = Array.from({ length: Math.ceil(count / this.batch) }, (_, at) =>
        readBatch(start + at * this.batch),
      );
      // No statement may still be running when the file is next used, even after a failure.
      await Promise.allSettled(batches);
      return (await Promise.all(batches)).flat();
    });
  }

  /**
   * Reads both slots' first cells while `key` is being worked out, so that `take` finds them waiting.
   * They are still sealed, and it does the same whichever slot will open.
   */
  async readingAhead<Key, T>(key: Promise<Key>, take: (key: Key) => Promise<T>): Promise<T> {
    const ahead: Uint8Array[][] = (this.ahead = [[], []]);
    let waiting = true;
    const fill = async () => {
      for (let from = 0; waiting && from < this.layout.initialCells; from += this.batch) {
        for (const slot of SLOTS) ahead[slot]?.push(...(await this.select(slot, from, from + this.batch)));
      }
    };
    // The proper read reports any damage.
    void this.exclusive(fill).catch(() => {});
    try {
      return await take(await key.finally(() => (waiting = false)));
    } finally {
      this.ahead = null;
    }
  }

  readExtra(name: string): Promise<Uint8Array> {
    return this.exclusive(async () => {
      const [row] = await this.connection.rows<[Uint8Array]>('SELECT data FROM extras WHERE name = ?', [
        name,
      ]);
      if (!row) throw new DamagedStore();
      return row[0];
    });
  }

  /** The first write to a new file also lays it out, so a file is either whole or empty. */
  write(work: (writer: CellWriter) => Promise<void>): Promise<void> {
    return this.exclusive(async () => {
      const before = this.count;
      this.ahead = null;
      await this.connection.exec('BEGIN IMMEDIATE');
      try {
        if (before === 0) {
          await this.connection.exec(CREATE);
          await this.writer.grow(this.layout.initialCells);
        }
        await work(this.writer);
        await this.connection.exec('COMMIT');
      } catch (error) {
        this.count = before;
        // A full disk has already rolled back.
        await this.connection.exec('ROLLBACK').catch(() => {});
        throw error;
      }
      // The save is durable by now, so a failed checkpoint must not fail it. The next write tries again.
      await this.connection.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});
    });
  }

  /** Moves the file's date on without changing a cell, so that the date says nothing of the last save. */
  touch = () => this.write((writer) => writer.putExtra('touch', this.device.crypto.random(16)));

  close = () => this.exclusive(() => this.connection.close());

  private readonly writer: CellWriter = {
    put: async (slot, start, bytes) => {
      const size = this.layout.cellBytes;
      await this.connection.rows(
        `UPDATE cells_${slot} SET data = substr(?, (id - ${start}) * ${size} + 1, ${size})
         WHERE id >= ${start} AND id < ${start + bytes.length / size}`,
        [bytes],
      );
    },
    randomise: async (slot, start, count) => {
      for (let done = 0; done < count; done += this.batch) {
        await this.writer.put(slot, start + done, this.noise(Math.min(this.batch, count - done)));
      }
    },
    grow: async (count) => {
      const size = this.layout.cellBytes;
      for (const slot of SLOTS) {
        for (let done = 0; done < count; done += this.batch) {
          const cells = Math.min(this.batch, count - done);
          await this.connection.rows(
            `WITH RECURSIVE added (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM added WHERE n < ${cells - 1})
             INSERT INTO cells_${slot} SELECT ${this.count + done} + n, substr(?, n * ${size} + 1, ${size}) FROM added`,
            [this.noise(cells)],
          );
        }
      }
      this.count += count;
    },
    putExtra: async (name, bytes) => {
      await this.connection.rows(
        'INSERT INTO extras VALUES (?, ?) ON CONFLICT DO UPDATE SET data = excluded.data',
        [name, bytes],
      );
    },
  };

  private async select(slot: Slot, from: number, end: number) {
    const rows = await this.connection.rows<[Uint8Array]>(
      `SELECT data FROM cells_${slot} WHERE id >= ? AND id < ? ORDER BY id`,
      [from, end],
    );
    if (rows.length !== end - from) throw new DamagedStore();
    return rows.map(([cell]) => cell);
  }

  private noise = (cells: number) => this.device.crypto.random(cells * this.layout.cellBytes);

  private number = async (query: string) => (await this.connection.rows<[number | null]>(query))[0]?.[0] ?? 0;
}
