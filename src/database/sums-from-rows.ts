import { type Day, type Month, monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { type Flow, FLOWS } from '@/ledger/flows';
import { memoized } from '@/ledger/memoized';
import type { Money } from '@/ledger/money';
import { currencyOf } from '@/ledger/wallet-rules';

import { fromLimbs, fromWeightedLimbs, type Limbs, limbWeight, unpackDate } from './columns';
import type { Reader } from './reader';

export type Grouping = {
  /** `net` adds all of a wallet's flows together and converts nothing: `Sum.flow` and `Sum.worth` then mean nothing. */
  by: 'net' | 'flow' | 'category' | 'person';
  /** The whole range, unless given. */
  per?: 'rate' | 'year' | 'month' | 'day';
};

/** A signed sum. Several may share a group, so add them up. */
export type Sum = {
  /** May name a deleted wallet. */
  walletId: string;
  flow: Flow;
  /** The category or person; null for none or a deleted one. */
  key: string | null;
  /** The day, or one of the months. */
  when: Month | Day;
  count: number;
  /** In the wallet's own currency. */
  amount: Money;
  /** In the base currency, each month at its own rate. Null for a wallet that has none. */
  worth: Money | null;
};

export type SumRow = [wallet: number, flow: number, key: number, when: number, count: number, ...Limbs];

/** Whether two rows differ in nothing that the grouping asks about. */
const together = (one: SumRow, other: SumRow, per: Grouping['per']) =>
  one[0] === other[0] &&
  one[1] === other[1] &&
  one[2] === other[2] &&
  (per === 'year' ? Math.floor(one[3] / 100) === Math.floor(other[3] / 100) : !per || one[3] === other[3]);

/**
 * Converts rows that each have one rate, and merges neighbours. With a rate a month there may be nearly as many
 * rows as transactions, so the inner loop makes no objects and as few bigints as it can.
 */
export function sumsFrom({ books, catalog }: Reader, rows: readonly SumRow[], { by, per }: Grouping): Sum[] {
  const { idOf } = books.index;
  const labels = by === 'category' ? catalog.categories : catalog.people;
  const keyOf = memoized((ref: number) => (labels.has(idOf(ref) ?? '') ? idOf(ref) : null));
  const dateOf = memoized(unpackDate);
  const weightsOf = memoized((currency: string) =>
    memoized((date: number) => limbWeight(rateIn(catalog, currency, monthOf(dateOf(date))) ?? 0n)),
  );
  const walletOf = memoized((ref: number) => {
    const walletId = idOf(ref) as string;
    const currency = currencyOf(catalog, walletId) ?? '';
    const inBase = currency === catalog.baseCurrency;
    const converts = by !== 'net' && !inBase && catalog.rateSteps.has(currency);
    return { walletId, inBase, weightOn: converts ? weightsOf(currency) : null };
  });

  const sums: Sum[] = [];
  for (let at = 0, first = rows[0]; first; first = rows[at]) {
    const { walletId, inBase, weightOn } = walletOf(first[0]);
    let [count, l0, l1, l2, l3] = [0, 0, 0, 0, 0];
    let [w0, w1, w2, w3] = [0n, 0n, 0n, 0n];
    for (let row = rows[at]; row && together(first, row, per); row = rows[++at]) {
      count += row[4];
      l0 += row[5];
      l1 += row[6];
      l2 += row[7];
      l3 += row[8];
      if (!weightOn) continue;
      const weight = weightOn(row[3]);
      if (row[5]) w0 += BigInt(row[5]) * weight;
      if (row[6]) w1 += BigInt(row[6]) * weight;
      if (row[7]) w2 += BigInt(row[7]) * weight;
      if (row[8]) w3 += BigInt(row[8]) * weight;
    }
    const amount = fromLimbs(l0, l1, l2, l3);
    sums.push({
      walletId,
      flow: FLOWS[first[1]] as Flow,
      key: keyOf(first[2]),
      when: dateOf(first[3]),
      count,
      amount,
      worth: inBase ? amount : weightOn && fromWeightedLimbs(w0, w1, w2, w3),
    });
  }
  return sums;
}
