import { listChanges } from '@/database/changes';
import { listPostings } from '@/database/postings';
import { type Reader, wholeHistory } from '@/database/reader';
import { walletBalances } from '@/database/sums';
import { type Day, FIRST_DAY, LAST_DAY, shiftDay } from '@/ledger/calendar';
import { sum, toMoney } from '@/ledger/money';
import { FREE_WALLETS, walletsInUse } from '@/ledger/wallet-rules';

import type { Holdings } from './plan';

/** The latest date up to today that has an entry. */
export async function lastEntryDay(reader: Reader): Promise<Day | null> {
  const range = { from: FIRST_DAY, to: reader.today };
  const [latest] = await listPostings(wholeHistory(reader), { range }, { limit: 1 });
  return latest?.transaction.date ?? null;
}

/** When the vault was last written to; 0 if never. */
export async function lastWriteTime({ books }: Reader): Promise<number> {
  const [change] = await listChanges(books, { after: books.lastChange - 1, localOnly: false }, 1);
  return change?.record.updatedAt ?? 0;
}

export async function readHoldings(reader: Reader): Promise<Holdings> {
  const { catalog, today } = reader;
  const lastDay = await lastEntryDay(reader);
  const range = { from: shiftDay(lastDay ?? today, -1, 'year'), to: LAST_DAY };
  const postings = (await listPostings(wholeHistory(reader), { range })).reverse();
  const future = postings.filter(({ transaction }) => transaction.date > today);
  const balances = await walletBalances(reader);
  const open = walletsInUse(catalog);
  return {
    catalog,
    lastDay,
    // Premium may lapse, so the free limit holds either way.
    room: FREE_WALLETS - open.length,
    wallets: open.map(({ id, name, type, currency }) => ({
      id,
      name,
      type,
      currency,
      start: balances.get(id) ?? 0n,
      awaited: sum(
        future.filter(({ walletId, amount }) => walletId === id && amount > 0n).map(({ amount }) => amount),
      ),
      origin: 'kept',
    })),
    unused: open
      .filter(({ id }) => !lastDay && !future.some(({ walletId }) => walletId === id))
      .map(({ id }) => id),
    history: postings
      .filter(({ flow, transaction }) => flow !== 'transfersIn' && transaction.date <= today)
      .map(
        ({
          transaction: { walletId, toWalletId, direction, categoryId, personId, date, note, ...rest },
        }) => ({
          walletId,
          toWalletId,
          direction,
          date,
          note,
          amount: toMoney(rest.amount),
          categoryId: catalog.categories.has(categoryId ?? '') ? categoryId : null,
          personId: catalog.people.has(personId ?? '') ? personId : null,
          everyday: !rest.debtId && !rest.adjustment && !rest.toAmount,
        }),
      ),
  };
}
