import { sql } from 'drizzle-orm';

import type { Books } from '@/database/books';
import { fromLimbs, LIMB_SUMS, type Limbs } from '@/database/columns';
import { type Posting, postingFrom, selectPostings } from '@/database/posting-rows';
import { FIRST_SAVED_AT } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { postings } from '@/database/schema';
import { SETS_BALANCE } from '@/features/wallets/balance-turns';
import { magnitude, type Money, toDecimal, toMoney } from '@/ledger/money';
import { type Draft, removal, transactionSchema, type Wallet } from '@/ledger/records';

import { changedSince, idsNamed, naming } from './repair.repository';

const turnOf = ({ transaction }: Posting) => transaction.balanceTurn ?? 0;
const targetOf = ({ transaction }: Posting) => toMoney(transaction.balanceSet ?? '0');

/** The adjustments from the first turn that two devices both took, in the order in which they were made. */
async function clashingIn(books: Books, walletId: string): Promise<Posting[]> {
  const rows = await selectPostings(
    books.db,
    sql`${naming(books, 'wallet', [walletId])} AND ${SETS_BALANCE} ORDER BY ${FIRST_SAVED_AT}, id`,
  );
  const all = rows.map((row) => postingFrom(row, books.index));
  const turns = all.map(turnOf).sort((a, b) => a - b);
  const shared = turns.find((turn, at) => turn === turns[at + 1]) ?? Infinity;
  return all.filter((posting) => turnOf(posting) >= shared);
}

/** The wallet's balance just before this adjustment was made, without the clashing ones. */
async function balanceBefore(books: Books, wallet: Wallet, { transaction }: Posting, clashing: Posting[]) {
  const [limbs] = await books.db.values<Limbs>(
    sql`SELECT ${LIMB_SUMS} FROM ${postings}
        WHERE ${naming(books, 'wallet', [wallet.id])} AND ${FIRST_SAVED_AT} < ${transaction.createdAt}
          AND seq NOT IN ${clashing.map(({ seq }) => seq)} GROUP BY wallet`,
  );
  return toMoney(wallet.openingBalance) + (limbs ? fromLimbs(...limbs) : 0n);
}

function adjusted({ transaction }: Posting, change: Money, balanceTurn: number): Draft {
  const amount = toDecimal(magnitude(change));
  if (!transactionSchema.shape.amount.safeParse(amount).success) return removal(transaction);
  return { ...transaction, amount, direction: change > 0n ? 'in' : 'out', balanceTurn };
}

async function reconcile({ books, catalog }: Reader, walletId: string): Promise<Draft[]> {
  const clashing = await clashingIn(books, walletId);
  const [first, ...later] = clashing;
  if (!first) return [];
  const isTwin = (next: Posting) =>
    next.amount === first.amount && targetOf(next) === targetOf(first) && turnOf(next) === turnOf(first);
  if (later.every(isTwin)) return later.map(({ transaction }) => removal(transaction));

  const wallet = catalog.wallets.get(walletId);
  // A deleted wallet has no balance to work from.
  if (!wallet) return clashing.slice(0, -1).map(({ transaction }) => removal(transaction));

  const firstTurn = Math.min(...clashing.map(turnOf));
  const drafts = turnOf(first) === firstTurn ? [] : [adjusted(first, first.amount, firstTurn)];
  let soFar = first.amount;
  for (const [at, next] of later.entries()) {
    const change = targetOf(next) - (await balanceBefore(books, wallet, next, clashing)) - soFar;
    soFar += change;
    drafts.push(adjusted(next, change, firstTurn + 1 + at));
  }
  return drafts;
}

/**
 * A balance that two devices set alike counts once. Otherwise each adjustment becomes what it would have been on one
 * device, so the balance that was set last is the one that holds.
 */
export async function reconcileSetBalances(reader: Reader, since: number): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const walletId of await idsNamed(
    reader.books,
    'wallet',
    sql`${changedSince(since)} AND ${SETS_BALANCE}`,
  ))
    drafts.push(...(await reconcile(reader, walletId)));
  return drafts;
}
