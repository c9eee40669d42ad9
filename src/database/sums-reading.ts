import { type SQL, sql } from 'drizzle-orm';

import { type Day, type Month, monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { type Flow, FLOWS } from '@/ledger/flows';
import { memoized } from '@/ledger/memoized';
import type { Money } from '@/ledger/money';
import { currencyOf } from '@/ledger/wallet-rules';

import { fromLimbs, fromWeightedLimbs, limbWeight, unpackDate } from './columns';
import type { Reader } from './reader';

export type Grouping = {
  /** `net` adds all of a wallet's flows together and converts nothing: `Sum.flow` and `Sum.worth` then mean nothing. */
  by: 'net' | 'flow' | 'category' | 'person';
  /** The whole range, unless given. */
  per?: 'year' | 'month' | 'day';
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

/** What a query for `readSums` selects, in order. */
const COLUMNS = ['wallet', 'flow', 'key', 'date', 'count', 'l0', 'l1', 'l2', 'l3'];
const [WALLET, FLOW, KEY, DATE, COUNT, L0, L1, L2, L3] = [0, 1, 2, 3, 4, 5, 6, 7, 8];
/** A count, the limbs of an amount, and those limbs times their rates. */
const NOTHING = { count: 0, l0: 0, l1: 0, l2: 0, l3: 0, w0: 0n, w1: 0n, w2: 0n, w3: 0n };

/** What a packed date is divided by, to leave the part that tells two sums apart. */
const DATE_DIVISORS = { year: 100, month: 1, day: 1 };

/** `weightOn` gives a wallet's rate on a packed date, unless there is nothing to convert. */
function walletsByRef({ books, catalog }: Reader, converting: boolean) {
  const weightsOf = memoized((currency: string) =>
    memoized((date: number) => limbWeight(rateIn(catalog, currency, monthOf(unpackDate(date))) ?? 0n)),
  );
  return memoized((ref: number) => {
    const walletId = books.index.idOf(ref) as string;
    const currency = currencyOf(catalog, walletId) ?? '';
    const inBase = currency === catalog.baseCurrency;
    const converts = converting && !inBase && catalog.rateSteps.has(currency);
    return { walletId, inBase, weightOn: converts ? weightsOf(currency) : null };
  });
}

/**
 * Runs a query whose rows each have one rate, converts them, and merges neighbours. With a rate a month there may be
 * nearly as many rows as transactions, so they come as one flat list, and a row makes no object and few bigints.
 */
export async function readSums(reader: Reader, query: SQL, { by, per }: Grouping): Promise<Sum[]> {
  const { books, catalog } = reader;
  const columns = sql.raw(COLUMNS.join());
  const [list] = await books.db.get<[string | null]>(
    sql`WITH sums (${columns}) AS (${query}) SELECT group_concat(concat_ws(',', ${columns})) FROM sums`,
  );
  const cells = JSON.parse(`[${list ?? ''}]`) as number[];
  const cell = (row: number, column: number) => cells[row * COLUMNS.length + column] as number;
  const divisor = per ? DATE_DIVISORS[per] : Infinity;
  const together = (one: number, other: number) =>
    cell(one, WALLET) === cell(other, WALLET) &&
    cell(one, FLOW) === cell(other, FLOW) &&
    cell(one, KEY) === cell(other, KEY) &&
    Math.floor(cell(one, DATE) / divisor) === Math.floor(cell(other, DATE) / divisor);

  const { idOf } = books.index;
  const labels = by === 'category' ? catalog.categories : catalog.people;
  const keyOf = memoized((ref: number) => (labels.has(idOf(ref) ?? '') ? idOf(ref) : null));
  const dateOf = memoized(unpackDate);
  const walletOf = walletsByRef(reader, by !== 'net');

  const sums: Sum[] = [];
  const rows = cells.length / COLUMNS.length;
  for (let row = 0, first = 0; first < rows; first = row) {
    const { walletId, inBase, weightOn } = walletOf(cell(first, WALLET));
    let { count, l0, l1, l2, l3, w0, w1, w2, w3 } = NOTHING;
    for (; row < rows && together(first, row); row++) {
      count += cell(row, COUNT);
      l0 += cell(row, L0);
      l1 += cell(row, L1);
      l2 += cell(row, L2);
      l3 += cell(row, L3);
      if (!weightOn) continue;
      const weight = weightOn(cell(row, DATE));
      if (cell(row, L0)) w0 += BigInt(cell(row, L0)) * weight;
      if (cell(row, L1)) w1 += BigInt(cell(row, L1)) * weight;
      if (cell(row, L2)) w2 += BigInt(cell(row, L2)) * weight;
      if (cell(row, L3)) w3 += BigInt(cell(row, L3)) * weight;
    }
    const amount = fromLimbs(l0, l1, l2, l3);
    sums.push({
      walletId,
      flow: FLOWS[cell(first, FLOW)] as Flow,
      key: keyOf(cell(first, KEY)),
      when: dateOf(cell(first, DATE)),
      count,
      amount,
      worth: inBase ? amount : weightOn && fromWeightedLimbs(w0, w1, w2, w3),
    });
  }
  return sums;
}
