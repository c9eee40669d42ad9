import { type ApplyOptions, Books } from '@/database/books';
import type { Change } from '@/database/entity-index';
import { upgradeRecord } from '@/ledger/record-codec';
import type { LedgerRecord } from '@/ledger/records';
import type { SqlEngine } from '@/platform/device.types';

import type { SealedSlot } from './sealed-slot';

/** About 500 saves. Past it the image is rewritten, so that unlocking after a crash has little to replay. */
const LOG_LIMIT_BYTES = 256 * 1024;
/** A larger save is quicker to write as a new image. */
const MOST_CHANGES_LOGGED = 20_000;

const utf8 = new TextEncoder();

/** Opens the image, which it zeroes, and plays the log over it. Each line is the JSON of one save. */
export async function replay(engine: SqlEngine, image: Uint8Array, lines: readonly string[]): Promise<Books> {
  const books = await Books.open(engine, image);
  try {
    const changes = lines
      .flatMap((line) => JSON.parse(line) as Change[])
      .map((change) => ({ ...change, record: upgradeRecord(change.record) }));
    await books.apply([...new Map(changes.map((change) => [change.record.id, change])).values()]);
    return books;
  } catch (error) {
    await books.close();
    throw error;
  }
}

async function lastSaved(engine: SqlEngine, sealed: SealedSlot) {
  const { image, log } = await sealed.load();
  const lines = new TextDecoder().decode(log).split('\n').slice(0, -1);
  log.fill(0);
  return replay(engine, image, lines);
}

/** Keeps the books in memory and their sealed slot in step. The caller runs one write at a time. */
export class StoredBooks {
  /** A failed save could not be taken back, so the books are of no more use. */
  closed = false;
  /** The stored image is not a snapshot of these books. */
  outdated: boolean;
  private holdsDeletedName = false;

  private constructor(
    private readonly engine: SqlEngine,
    private readonly sealed: SealedSlot,
    public books: Books,
  ) {
    this.outdated = !books.pristine;
  }

  static load = async (engine: SqlEngine, sealed: SealedSlot) =>
    new StoredBooks(engine, sealed, await lastSaved(engine, sealed));

  /** Whether the image should not wait for the lock. */
  get rewriteDue() {
    return this.holdsDeletedName || this.sealed.manifest.logLength > LOG_LIMIT_BYTES;
  }

  async save(records: readonly LedgerRecord[], local: boolean, options: ApplyOptions = {}) {
    const changes = this.books.number(records, local);
    const line = changes.length <= MOST_CHANGES_LOGGED && utf8.encode(`${JSON.stringify(changes)}\n`);
    if (!line || !this.sealed.hasRoomFor(line.length)) return this.saveAsImage(changes, options);
    await this.books.apply(changes, { ...options, beforeCommit: () => this.sealed.append(line) });
    this.outdated = true;
    this.holdsDeletedName ||= records.some(({ record, deleted }) => deleted && record !== 'transaction');
  }

  /** Replaces the books with new ones that hold just these changes. */
  async rebuild(changes: readonly Change[]) {
    let unused = await Books.open(this.engine);
    try {
      await unused.loadInBulk(() => unused.apply(changes));
      await this.rewrite(await unused.snapshot());
      [this.books, unused] = [unused, this.books];
    } finally {
      await unused.close();
    }
  }

  /** Stores a snapshot of the books in place of the image and the log, and zeroes it. */
  async rewrite(snapshot: Uint8Array) {
    await this.sealed.rewrite(snapshot).finally(() => snapshot.fill(0));
    this.outdated = this.holdsDeletedName = false;
  }

  /** A snapshot can be taken only after the commit in memory, so a failed write is undone by loading the slot again. */
  private async saveAsImage(changes: readonly Change[], options: ApplyOptions) {
    await this.books.apply(changes, options);
    try {
      await this.rewrite(await this.books.snapshot());
    } catch (error) {
      this.closed = true;
      await this.books.close();
      this.books = await lastSaved(this.engine, this.sealed);
      this.closed = false;
      throw error;
    }
  }
}
