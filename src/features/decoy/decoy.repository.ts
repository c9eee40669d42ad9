import { ALL_CHANGES, listChanges } from '@/database/changes';
import type { Reader } from '@/database/reader';
import { type Catalog, catalogOf } from '@/ledger/catalog';
import { type Money, toMoney } from '@/ledger/money';
import { type LedgerRecord, type LiveRecord, type Transaction } from '@/ledger/records';

/** All that the decoy holds, tombstones too. `revision` tells whether it has changed since. */
export type Snapshot = { vaultId: string; revision: number; records: ReadonlyMap<string, LedgerRecord> };

export async function takeSnapshot({ books }: Reader, vaultId: string): Promise<Snapshot> {
  const changes = await listChanges(books, ALL_CHANGES, books.lastChange);
  return {
    vaultId,
    revision: books.lastChange,
    records: new Map(changes.map(({ record }) => [record.id, record])),
  };
}

export const isTransaction = (record: LiveRecord): record is Transaction => record.record === 'transaction';

export const firstSavedAt = (record: LiveRecord): number =>
  ('createdAt' in record ? record.createdAt : null) ?? record.updatedAt;

/** What stays when the owner has a fill replace the decoy's books. */
export const outlastsReplacing = ({ record }: LiveRecord): boolean =>
  record === 'profile' || record === 'category' || record === 'merged';

export function addTo(
  balances: Map<string, Money>,
  { walletId, toWalletId, direction, amount, toAmount }: Transaction,
) {
  const add = (id: string, change: Money) => balances.set(id, (balances.get(id) ?? 0n) + change);
  add(walletId, direction === 'in' ? toMoney(amount) : -toMoney(amount));
  if (toWalletId) add(toWalletId, toMoney(toAmount ?? amount));
}

export const openingBalances = ({ wallets }: Catalog) =>
  new Map([...wallets.values()].map(({ id, openingBalance }) => [id, toMoney(openingBalance)]));

/** Books that are not stored yet, as a preview needs them. */
export function booksOf(records: readonly LiveRecord[]) {
  const catalog = catalogOf(records.filter((record) => !isTransaction(record)));
  const transactions = records.filter(isTransaction);
  const balances = openingBalances(catalog);
  for (const transaction of transactions) addTo(balances, transaction);
  return { catalog, transactions, balances };
}
