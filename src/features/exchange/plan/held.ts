import type { Books } from '@/database/books';
import { findChanges } from '@/database/changes';
import type { OnProgress } from '@/ledger/progress';
import type { LedgerRecord, Transaction } from '@/ledger/records';

import type { Account, Leg } from '../history/history.types';
import { type Identified, LOOKING } from './identities';

const IDS_PER_QUERY = 10_000;

const isLive = (record: LedgerRecord): record is Transaction =>
  record.record === 'transaction' && !record.deleted;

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
export async function findHeld(books: Books, { entries, ids }: Identified, report: OnProgress) {
  const idsOf = (entry: Leg) => [entry, entry.arrival].flatMap((leg) => (leg && ids.get(leg)) ?? []);
  const wanted = [...ids.values(), ...entries.flatMap(({ own }) => own?.id || [])];
  const records = new Map<string | undefined, LedgerRecord>();
  for (let at = 0; at < wanted.length; at += IDS_PER_QUERY) {
    await report({ label: LOOKING, fraction: at / wanted.length });
    for (const [id, { record }] of await findChanges(books, wanted.slice(at, at + IDS_PER_QUERY)))
      records.set(id, record);
  }
  const recordsOf = (entry: Leg) =>
    records.size === 0 ? [] : [...idsOf(entry), entry.own?.id].flatMap((id) => records.get(id) ?? []);

  /** Where each account's latest entry is now, whatever that wallet has since been named. */
  const walletIds = new Map<Account, string>();
  for (const entry of entries) {
    for (const { direction, walletId, toWalletId } of recordsOf(entry).filter(isLive)) {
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
    const live = found.filter(isLive);
    // If the whole wallet was deleted, importing its file again can only mean that it is wanted back.
    if (live.length === 0 && found.some(deletedByOwner) && walletIds.has(entry.account)) return 'deleted';
    // One leg of a transfer may be here as an adjustment, from a file that lacked the other.
    const covers = (leg: Leg) => (record: Transaction) =>
      !entry.arrival || !record.adjustment || (record.direction === 'in') === leg.amount > 0n;
    const legs = [entry, entry.arrival].flatMap((leg) => (leg && !live.some(covers(leg)) ? [leg] : []));
    const id = idsOf(entry).find((free) => !live.some((record) => record.id === free));
    return id && legs.length > 0 ? { legs, id } : 'held';
  }

  return { walletIds, deletedByOwner, missing };
}

export type Held = Awaited<ReturnType<typeof findHeld>>;
