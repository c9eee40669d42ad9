import { max } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { type Catalog, catalogOf } from '@/ledger/catalog';
import { upgradeRecord } from '@/ledger/record-codec';
import { isLive, type LedgerRecord } from '@/ledger/records';
import type { SqlConnection, SqlEngine } from '@/platform/device.types';

import { loadInBulk } from './bulk-load';
import { type Change, EntityIndex } from './entity-index';
import { migrate } from './migrations';
import { INSERT_POSTINGS, rowsFor } from './posting-rows';
import { realignRatePeriods } from './rate-periods';
import { fileRefunds } from './refunds';
import { entities, postings } from './schema';

const ROWS_PER_STATEMENT = 4000;
/** A write of more than this share of the books is quicker if all of them are indexed and summed afresh. */
const BULK_SHARE = 0.3;
/** Where SQLite's file header counts commits and schema changes, and notes what wrote it last. */
const HEADER_TRACES = [24, 40, 92, 96];
const DECIDES_RATES = new Set<LedgerRecord['record']>(['wallet', 'rate', 'profile']);
// Sorting must never spill plaintext into a temporary file, and a deleted row must leave no trace in the image.
const SETTINGS = 'PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON; PRAGMA cache_size = -24000;';
const DELETE_POSTINGS = `DELETE FROM postings WHERE id IN (SELECT unhex(value, '-') FROM json_each(?))`;
const PUT_ENTITIES = `REPLACE INTO entities
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`;

type EntityRow = [ref: number, id: string, change: number | null, local: number | null, body: string | null];

/** If either function throws, nothing is applied. */
export type ApplyOptions = {
  /** The caller knows that the books hold none of these transactions, so none is looked for. */
  allNew?: boolean;
  onProgress?: (fraction: number) => void | Promise<void>;
  beforeCommit?: () => Promise<void>;
};

/** One ledger in an in-memory database. The caller keeps reads and writes from overlapping. */
export class Books {
  readonly db: SqliteRemoteDatabase;
  index = new EntityIndex();
  lastChange = 0;
  /** False once the database differs from the snapshot that it was opened from, or that was last taken. */
  pristine = true;
  private cachedCatalog: Catalog | null = null;
  private inBulk = false;

  private constructor(private readonly connection: SqlConnection) {
    this.db = drizzle(async (statement, parameters, method) => {
      const rows = await connection.rows(statement, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }

  /** Zeroes `image`. `adapt` may change the rows before any is read. */
  static async open(
    engine: SqlEngine,
    image?: Uint8Array,
    adapt?: (connection: SqlConnection) => Promise<void>,
  ) {
    // A browser moves the image to SQLite's worker, which zeroes it, and leaves nothing here.
    const books = new Books(await engine.openMemory(image).finally(() => image?.length && image.fill(0)));
    try {
      await books.connection.exec(SETTINGS);
      const schema = await books.pragma('user_version');
      await migrate(books.connection);
      books.pristine = schema === (await books.pragma('user_version'));
      await adapt?.(books.connection);
      await books.loadIndex();
      return books;
    } catch (error) {
      await books.close();
      throw error;
    }
  }

  /** Built when first read, so that a run of changes pays for it once. */
  get catalog(): Catalog {
    return (this.cachedCatalog ??= catalogOf(
      [...this.index.changes.values()].map(({ record }) => record).filter((record) => isLive(record)),
    ));
  }

  /** Gives records the next change numbers. Of several with one id, the last is kept. */
  number(records: readonly LedgerRecord[], local: boolean): Change[] {
    const latest = new Map(records.map((record) => [record.id, record]));
    return [...latest.values()].map((record, at) => ({ number: this.lastChange + 1 + at, local, record }));
  }

  /** The only way that rows change. No id may appear twice. */
  async apply(changes: readonly Change[], { allNew, onProgress, beforeCommit }: ApplyOptions = {}) {
    if (changes.length === 0) return;
    this.pristine = false;
    await this.connection.exec('BEGIN');
    try {
      await this.putEntities(changes.filter(({ record }) => record.record !== 'transaction'));
      const transactions = changes.filter(({ record }) => record.record === 'transaction');
      const putAll = async () => {
        for (let at = 0; at < transactions.length; at += ROWS_PER_STATEMENT) {
          const some = transactions.slice(at, at + ROWS_PER_STATEMENT);
          if (!allNew)
            await this.connection.rows(DELETE_POSTINGS, [
              JSON.stringify(some.map(({ record }) => record.id)),
            ]);
          await this.insertTransactions(some);
          await onProgress?.(Math.min(1, (at + ROWS_PER_STATEMENT) / transactions.length));
        }
        await fileRefunds(this.db, this.index, changes);
      };
      const many = transactions.length > Math.max(ROWS_PER_STATEMENT, this.lastChange * BULK_SHARE);
      await (many && !this.inBulk ? this.loadInBulk(putAll) : putAll());
      await beforeCommit?.();
      await this.connection.exec('COMMIT');
      for (const { number } of changes) this.lastChange = Math.max(this.lastChange, number);
    } catch (error) {
      // SQLite has already rolled back after some errors, and then refuses to again.
      await this.connection.exec('ROLLBACK').catch(() => {});
      await this.loadIndex();
      throw error;
    }
  }

  loadInBulk(fill: () => Promise<void>) {
    this.inBulk = true;
    return loadInBulk(this.db, fill).finally(() => (this.inBulk = false));
  }

  /** An image that depends on the rows alone: not on what they replaced, nor on how many writes brought them. */
  async snapshot() {
    if (!this.pristine) await this.connection.exec('VACUUM');
    this.pristine = true;
    const image = await this.connection.serialize();
    for (const offset of HEADER_TRACES) image.set([0, 0, 0, 1], offset);
    return image;
  }

  /** In bytes. */
  size = async () => (await this.pragma('page_count')) * (await this.pragma('page_size'));

  close = () => this.connection.close();

  private async putEntities(changes: readonly Change[]) {
    if (changes.length === 0) return;
    const rows = changes.map((change): EntityRow => {
      const { id } = change.record;
      this.index.changes.set(id, change);
      const ref = this.index.refOf(id) > 0 ? this.index.refOf(id) : this.index.register(id);
      return [ref, id, change.number, Number(change.local), JSON.stringify(change.record)];
    });
    await this.connection.rows(PUT_ENTITIES, [JSON.stringify(rows)]);
    this.cachedCatalog = null;
    if (changes.some(({ record }) => DECIDES_RATES.has(record.record)))
      await realignRatePeriods(this.db, this.catalog, this.index);
  }

  private async insertTransactions(changes: readonly Change[]) {
    const awaited: [ref: number, id: string][] = [];
    const refOf = (id: string | null) => {
      if (id !== null && this.index.refOf(id) < 0) awaited.push([this.index.register(id), id]);
      return this.index.refOf(id);
    };
    const rows = changes.flatMap((change) => rowsFor(change, refOf));
    if (awaited.length > 0) await this.connection.rows(PUT_ENTITIES, [JSON.stringify(awaited)]);
    await this.connection.rows(INSERT_POSTINGS, [JSON.stringify(rows)]);
  }

  private async loadIndex() {
    const rows = (await this.db.select().from(entities).values()) as EntityRow[];
    const last = await this.db
      .select({ seq: max(postings.seq) })
      .from(postings)
      .get();
    this.index = new EntityIndex();
    this.lastChange = Math.floor((last?.seq ?? 0) / 2);
    for (const [ref, id, number, local, body] of rows) {
      this.index.register(id, ref);
      if (number === null || body === null) continue;
      this.index.changes.set(id, {
        number,
        local: local === 1,
        record: upgradeRecord(JSON.parse(body) as LedgerRecord),
      });
      this.lastChange = Math.max(this.lastChange, number);
    }
    this.cachedCatalog = null;
  }

  private pragma = async (name: string) =>
    (await this.connection.rows<[number]>(`PRAGMA ${name}`))[0]?.[0] ?? 0;
}
