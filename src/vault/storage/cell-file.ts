import pLimit from 'p-limit';

import { NewerFormat } from '@/database/migrations';
import type { Device, SqlConnection, SqlValue } from '@/platform/device.types';

import { DamagedStore, isCorruption } from '../errors';
import { FORMAT_VERSION, type Slot, SLOTS } from '../format';

type CellLayout = { name: string; cellBytes: number; initialCells: number };

/** Null if it lies on a damaged page. */
type Cell = Uint8Array | null;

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
  PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -2000;`;
const CREATE = `${SLOTS.map((slot) => `CREATE TABLE cells_${slot} (id INTEGER PRIMARY KEY, data BLOB NOT NULL);`).join(' ')}
  CREATE TABLE extras (name TEXT PRIMARY KEY, data BLOB NOT NULL);`;
const BATCH_BYTES = 2 * 1024 * 1024;
/** One is read while the last is used. More would pile up in native memory, where Android copies each blob first. */
const BATCHES_IN_FLIGHT = 2;

/** A SQLite file used only as a crash-safe store of equal, random-looking cells, the same number in each slot. */
export class CellFile {
  /** Cells in each slot; 0 in a file whose creation never finished. */
  count = 0;
  private readonly exclusive = pLimit(1);
  private version = 0;
  private ahead: Cell[][] | null = null;

  private constructor(
    private readonly device: Device,
    private readonly layout: CellLayout,
    private connection: SqlConnection,
  ) {}

  static async open(device: Device, layout: CellLayout) {
    const file = new CellFile(device, layout, await device.sql.openFile(layout.name));
    try {
      await file.prepare();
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

  /** Hands each cell to `take`. */
  read<T>(slot: Slot, start: number, count: number, take: (cell: Cell, position: number) => Promise<T>) {
    const readBatch = async (from: number) => {
      const end = Math.min(from + this.batch, start + count);
      const early = this.ahead?.[slot];
      const cells =
        early && early.length >= end ? early.slice(from, end) : await this.select(slot, from, end);
      return Promise.all(cells.map((cell, at) => take(cell, from + at)));
    };
    return this.exclusive(async (): Promise<T[]> => {
      const inFlight = pLimit(BATCHES_IN_FLIGHT);
      const batches = Array.from({ length: Math.ceil(count / this.batch) }, (_, at) =>
        inFlight(readBatch, start + at * this.batch),
      );
      // No statement may still be running when the file is next used, even after a failure.
      await Promise.allSettled(batches);
      return (await Promise.all(batches)).flat();
    });
  }

  /** Has SQLite read the cell to its end, without fetching it. */
  isSound = (slot: Slot, position: number) =>
    this.exclusive(
      async () => (await this.select(slot, position, position + 1, 'substr(data, -1)'))[0] !== null,
    );

  /**
   * Reads both slots' first cells while `key` is being worked out, so that `take` finds them waiting.
   * They are still sealed, and it does the same whichever slot will open.
   */
  async readingAhead<Key, T>(key: Promise<Key>, take: (key: Key) => Promise<T>): Promise<T> {
    const ahead: Cell[][] = (this.ahead = [[], []]);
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
        if (this.version < FORMAT_VERSION)
          await this.connection.exec(`PRAGMA user_version = ${FORMAT_VERSION}`);
        await work(this.writer);
        await this.connection.exec('COMMIT');
        this.version = FORMAT_VERSION;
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

  hasDamagedPage = () =>
    this.exclusive(async () => (await this.soundRows<[string]>('PRAGMA quick_check(1)'))[0]?.[0] !== 'ok');

  /** A damaged page can take no write, so a file that has one is copied, with noise for what cannot be read. */
  mend = () =>
    this.exclusive(async () => {
      const copy = new CellFile(this.device, this.layout, await this.device.sql.openMemory());
      const image = await this.copyInto(copy).finally(copy.close);
      await this.connection.close();
      try {
        await this.device.sql.overwrite(this.layout.name, image);
      } finally {
        this.connection = await this.device.sql.openFile(this.layout.name);
        await this.prepare();
      }
    });

  close = () => this.exclusive(() => this.connection.close());

  private readonly writer: CellWriter = {
    put: async (slot, start, bytes) => {
      const size = this.layout.cellBytes;
      await this.connection.rows(
        `UPDATE cells_${slot} SET data = substr(?, (id - ?) * ${size} + 1, ${size}) WHERE id >= ? AND id < ?`,
        [bytes, start, start, start + bytes.length / size],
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
            `WITH RECURSIVE added (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM added WHERE n < ?)
             INSERT INTO cells_${slot} SELECT ? + n, substr(?, n * ${size} + 1, ${size}) FROM added`,
            [cells - 1, this.count + done, this.noise(cells)],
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

  private async prepare() {
    await this.connection.exec(SETTINGS);
    this.version = (await this.connection.rows<[number]>('PRAGMA user_version'))[0]?.[0] ?? 0;
    if (this.version > FORMAT_VERSION) throw new NewerFormat();
    if (this.version === 0) return;
    const countIn = async (slot: Slot) =>
      (await this.soundRows<[number]>(`SELECT max(id) + 1 FROM cells_${slot}`))[0]?.[0] ?? 0;
    this.count = (await countIn(0)) || (await countIn(1));
    if (this.count === 0) throw new DamagedStore();
  }

  private async copyInto(copy: CellFile) {
    await copy.prepare();
    await copy.write(async (writer) => {
      await writer.grow(this.count - copy.count);
      for (const slot of SLOTS) {
        for (let at = 0; at < this.count; at++) {
          const [cell] = await this.select(slot, at, at + 1);
          if (cell?.length === this.layout.cellBytes) await writer.put(slot, at, cell);
        }
      }
      for (const [name, bytes] of await this.connection.rows<[string, Uint8Array]>('SELECT * FROM extras'))
        await writer.putExtra(name, bytes);
    });
    return copy.connection.serialize();
  }

  private async select(slot: Slot, from: number, end: number, column = 'data'): Promise<Cell[]> {
    const rows = await this.soundRows<[Uint8Array]>(
      `SELECT ${column} FROM cells_${slot} WHERE id >= ? AND id < ? ORDER BY id`,
      [from, end],
    );
    if (rows.length === end - from) return rows.map(([cell]) => cell);
    if (end - from === 1) return [null];
    const half = (from + end) >> 1;
    return [...(await this.select(slot, from, half)), ...(await this.select(slot, half, end))];
  }

  /** None if the query meets a damaged page. Any other error may pass, and is thrown. */
  private soundRows = <Row extends SqlValue[]>(query: string, parameters?: SqlValue[]) =>
    this.connection.rows<Row>(query, parameters).catch((error: unknown) => {
      if (isCorruption(error)) return [];
      throw error;
    });

  private noise = (cells: number) => this.device.crypto.random(cells * this.layout.cellBytes);
}
