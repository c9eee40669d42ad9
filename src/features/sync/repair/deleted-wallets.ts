import { sql } from 'drizzle-orm';

import type { Reader } from '@/database/reader';
import { type Draft, removal, isLive } from '@/ledger/records';
import type { OpenVault } from '@/vault/open-vault';

import { type Outcome } from './outcome';
import { entitiesOf, idsNamed, naming, transactionsWhere } from './repair.repository';

/** What one wallet's deletion left in another goes too, if that one was deleted meanwhile. */
export async function clearDeletedWallets({ books, catalog }: Reader): Promise<Draft[]> {
  const deleted = entitiesOf(books).flatMap((one) =>
    one.record === 'wallet' && one.deleted ? [one.id] : [],
  );
  const left = await transactionsWhere(
    books,
    sql`${naming(books, 'wallet', deleted)} AND rest ->> 'origin' = 'deletedWallet'`,
  );
  // A repayment stays while its debt does, or that would be owed again.
  return left
    .filter(({ debtId, toWalletId }) => !toWalletId && !catalog.debts.has(debtId ?? ''))
    .map(removal);
}

/** A tombstone holds no currency, so the device that has money in the wallet notes it while it still can. */
export async function keepFormerCurrencies(outcome: Outcome, vault: OpenVault) {
  const { books } = outcome;
  const known = [...books.catalog.wallets, ...books.catalog.formerWallets];
  for (const [walletId, { currency }] of known) {
    const tombstone = outcome.get(walletId);
    if (!tombstone?.deleted) continue;
    const id = vault.derivedId('former wallet', walletId);
    const noted = outcome.get(id);
    if (isLive(noted, 'formerWallet')) continue;
    const transactions = await outcome.transactions(naming(books, 'wallet', [walletId]));
    const holdsMoney =
      transactions.some((one) => one.walletId === walletId || one.toWalletId === walletId) ||
      outcome.live('debt').some((debt) => debt.walletId === walletId);
    if (holdsMoney)
      outcome.overrule(noted ?? tombstone, {
        record: 'formerWallet',
        id,
        updatedAt: 0,
        deleted: false,
        walletId,
        currency,
      });
  }
}

/** Once nothing waits in a deleted wallet, its currency is forgotten too. */
export async function dropFormerWallets({ books, catalog }: Reader): Promise<Draft[]> {
  const inUse = new Set([
    ...(await idsNamed(books, 'wallet', naming(books, 'wallet', [...catalog.formerWallets.keys()]))),
    ...[...catalog.debts.values()].map(({ walletId }) => walletId),
  ]);
  return [...catalog.formerWallets.values()].filter(({ walletId }) => !inUse.has(walletId)).map(removal);
}
