import type { Books } from '@/database/books';
import { findChanges } from '@/database/changes';
import type { OnProgress } from '@/ledger/progress';
import { isLive, type LedgerRecord, type Transaction } from '@/ledger/records';

import { type Account, type Leg, legsOf } from '../history/history.types';
import { type Identified, LOOKING } from './identities';

const ENTRIES_PER_QUERY = 1000;

/** An export of this very vault knows its entries by their own ids. */
const idsOf = ({ id, arrival, own }: Leg) => [id, arrival?.id, own?.id];

/** The first unused id of a series, and the records before it: a deleted wallet or debt never returns under its id. */
export function nextInLine(books: Books, idAt: (turn: string) => string) {
  const earlier: LedgerRecord[] = [];
  for (;;) {
    const id = idAt(String(earlier.length));
    const record = books.index.changes.get(id)?.record;
    if (!record) return { id, earlier };
    earlier.push(record);
  }
}

/** What the vault has, or once had, of a file's entries. */
export async function findHeld(books: Books, { entries }: Identified, report: OnProgress) {
  const records = new Map<string | undefined, LedgerRecord>();
  for (let at = 0; at < entries.length; at += ENTRIES_PER_QUERY) {
    await report({ label: LOOKING, fraction: at / entries.length });
    const wanted: string[] = [];
    for (const entry of entries.slice(at, at + ENTRIES_PER_QUERY))
      for (const id of idsOf(entry)) if (id) wanted.push(id);
    for (const [id, { record }] of await findChanges(books, wanted)) records.set(id, record);
  }
  const recordsOf = (entry: Leg) =>
    idsOf(entry)
      .map((id) => records.get(id))
      .filter((record) => record !== undefined);

  /** Where each account's latest entry is now, whatever that wallet has since been named. */
  const walletIds = new Map<Account, string>();
  for (const entry of entries) {
    for (const { direction, walletId, toWalletId } of recordsOf(entry).filter((record) =>
      isLive(record, 'transaction'),
    )) {
      walletIds.set(((direction === 'in' && entry.arrival) || entry).account, walletId);
      if (toWalletId && entry.arrival) walletIds.set(entry.arrival.account, toWalletId);
    }
  }

  // Undoing an import stamps all that it deletes alike, its own record too.
  const undoneAt = new Set(
    [...books.index.changes.values()].flatMap(({ record }) =>
      record.record === 'import' && record.deleted ? [record.updatedAt] : [],
    ),
  );
  const deletedByOwner = ({ deleted, updatedAt }: LedgerRecord) => deleted && !undoneAt.has(updatedAt);

  /** The legs of an entry that are still to be written, and the id for them. */
  function missing(entry: Leg): { legs: Leg[]; id: string } | 'held' | 'deleted' {
    const found = recordsOf(entry);
    if (found.length === 0) return { legs: legsOf(entry), id: entry.id };
    const live = found.filter((record) => isLive(record, 'transaction'));
    // If the whole wallet was deleted, importing its file again can only mean that it is wanted back.
    if (live.length === 0 && found.some(deletedByOwner) && walletIds.has(entry.account)) return 'deleted';
    // One leg of a transfer may be here as an adjustment, from a file that lacked the other.
    const covers = (leg: Leg) => (record: Transaction) =>
      !entry.arrival || !record.adjustment || (record.direction === 'in') === leg.amount > 0n;
    const legs = legsOf(entry).filter((leg) => !live.some(covers(leg)));
    const id = legsOf(entry).find((leg) => !live.some((record) => record.id === leg.id))?.id;
    return id && legs.length > 0 ? { legs, id } : 'held';
  }

  return { walletIds, deletedByOwner, missing };
}

export type Held = Awaited<ReturnType<typeof findHeld>>;
