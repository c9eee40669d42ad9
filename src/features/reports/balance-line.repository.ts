import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { openingDays, sumPostings, walletBalances } from '@/database/sums';
import { type Day, earlierOf, FIRST_DAY, LAST_DAY } from '@/ledger/calendar';
import { type Money, sum } from '@/ledger/money';

import { type Holdings, walletsOpened } from './balances.repository';
import { type Bucket, bucketOf, bucketsOf } from './buckets';
import { eveOf } from './periods';
import { valuationOf } from './selection';

export type BalancePoint = { bucket: Bucket; value: Money };

type Move = { walletId: string; amount: Money };

/** The first day on which any of these wallets was held. */
export async function firstHolding(reader: Reader, holdings: Holdings): Promise<Day> {
  const days = await openingDays(reader);
  const { wallets } = valuationOf(reader.catalog, holdings);
  return wallets.reduce((first, { id }) => earlierOf(first, days.get(id) ?? FIRST_DAY), LAST_DAY);
}

/** The balance at the end of each day or month, at that month's rates. */
export async function balanceLine(
  reader: Reader,
  { walletIds, currency, ...holdings }: Holdings,
  grain: 'day' | 'month',
): Promise<BalancePoint[]> {
  const range = visibleRange(reader, holdings.range);
  const { wallets, filter, worth } = valuationOf(reader.catalog, { range, walletIds, currency });
  const [openings, opened, moved] = await Promise.all([
    walletBalances(reader, eveOf(range)),
    walletsOpened(reader, filter),
    sumPostings(reader, filter, { by: 'net', per: grain }),
  ]);

  // Wallets of one currency share a level, so that each point converts once a currency.
  const levels = new Map(wallets.map((wallet) => [wallet.currency, { walletId: wallet.id, amount: 0n }]));
  const levelOf = new Map(wallets.map((wallet) => [wallet.id, levels.get(wallet.currency)]));
  function apply({ walletId, amount }: Move) {
    const level = levelOf.get(walletId);
    if (level) level.amount += amount;
  }
  for (const [walletId, amount] of openings) apply({ walletId, amount });

  const moves = new Map(bucketsOf(range, grain).map((bucket): [Bucket, Move[]] => [bucket, []]));
  for (const move of opened) moves.get(bucketOf(move.when, grain))?.push(move);
  for (const move of moved) moves.get(move.when)?.push(move);
  return [...moves].map(([bucket, within]) => {
    within.forEach(apply);
    return {
      bucket,
      value: sum([...levels.values()].map(({ walletId, amount }) => worth(amount, walletId, bucket))),
    };
  });
}
