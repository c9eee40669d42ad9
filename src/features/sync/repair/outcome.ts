import type { SQL } from 'drizzle-orm';

import type { Books } from '@/database/books';
import { isLive, type LedgerRecord, type LiveRecord, type Transaction } from '@/ledger/records';
import type { IncomingRecord } from '@/vault/storage/photo-pool';

import { entitiesOf, transactionsWhere } from './repair.repository';

/** The books as a page from the server is about to leave them. */
export class Outcome {
  readonly overruling = new Map<string, IncomingRecord>();
  private readonly changed: Map<string, LedgerRecord>;

  constructor(
    /** As they still are. */
    readonly books: Books,
    winners: readonly IncomingRecord[],
  ) {
    this.changed = new Map(winners.map(({ record }) => [record.id, record]));
  }

  /** Finds no transaction that the page leaves alone. */
  get = (id: string | null) => this.changed.get(id ?? '') ?? this.books.index.changes.get(id ?? '')?.record;

  isDeleted = (id: string | null) => this.get(id)?.deleted === true;

  live<Kind extends LiveRecord['record']>(kind: Kind, held: LedgerRecord[] = entitiesOf(this.books)) {
    const kept = held.filter(({ id }) => !this.changed.has(id));
    return [...kept, ...this.changed.values()].filter((record) => isLive(record, kind));
  }

  /** The held ones that meet the condition and stay, and all that change. */
  transactions = async (condition: SQL): Promise<Transaction[]> =>
    this.live('transaction', await transactionsWhere(this.books, condition));

  /** Makes `record` the newest version, as a change of this device's. */
  overrule(winner: Pick<LedgerRecord, 'updatedAt'>, record: LedgerRecord, image?: Uint8Array) {
    const newest = { ...record, updatedAt: winner.updatedAt + 1 };
    this.changed.set(record.id, newest);
    this.overruling.set(record.id, { record: newest, image });
  }
}
