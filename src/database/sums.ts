import { type SQL, sql } from 'drizzle-orm';

import {
  type Day,
  type DayRange,
  daysFrom,
  earlierOf,
  FIRST_DAY,
  LAST_DAY,
  monthEnd,
  monthOf,
  monthStart,
  shiftDay,
} from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import { EARNED_AND_SPENT } from '@/ledger/flows';
import { memoized } from '@/ledger/memoized';
import { type Money, toMoney } from '@/ledger/money';

import { LIMB_SUMS, packDate, unpackDate } from './columns';
import { dateWithin, matching, needsRows, type PostingFilter, visibleRange } from './posting-filter';
import { type Reader, wholeHistory } from './reader';
import { AXES, postings, rollups } from './schema';
import { type Grouping, readSums, type Sum } from './sums-reading';

/** Rates are dense when they last fewer days than this, on average. */
const DENSE_RATE_DAYS = 61;

/** The rollup that can answer, if one can: none holds both the category and the person. */
function axisFor(filter: PostingFilter, { by, per }: Grouping) {
  if (per === 'day' || needsRows(filter)) return null;
  const { categoryIds, personIds, flows } = filter;
  const byCategory = by === 'category' || categoryIds;
  const byPerson = by === 'person' || personIds;
  if (!byCategory && !byPerson) return by === 'net' && !flows ? AXES.balance : AXES.flow;
  if ((byCategory && byPerson) || !flows?.every((flow) => EARNED_AND_SPENT.includes(flow))) return null;
  return byCategory ? AXES.category : AXES.person;
}

/** The whole months of a range, and its ragged ends. Any of them may be empty. */
function split({ from, to }: DayRange): { whole: DayRange; ends: DayRange[] } {
  const whole = {
    from: from === monthStart(from) ? from : shiftDay(monthEnd(from), 1),
    to: to === monthEnd(to) ? to : shiftDay(monthStart(to), -1),
  };
  if (whole.from > whole.to) return { whole, ends: [{ from, to }] };
  return {
    whole,
    ends: [
      { from, to: shiftDay(whole.from, -1) },
      { from: shiftDay(whole.to, 1), to },
    ],
  };
}

/** Over years of several wallets, reading the table straight through beats visiting it from an index. */
function sourceFor({ walletIds, debtIds }: PostingFilter, { from, to }: DayRange): SQL {
  const broad = !debtIds && walletIds?.length !== 1 && daysFrom(from, to) > 366;
  return broad ? sql`${postings} NOT INDEXED` : sql`${postings}`;
}

function fromPostings(reader: Reader, filter: PostingFilter, range: DayRange, { by, per }: Grouping): SQL {
  const flow = by === 'net' ? 0 : 'flow';
  const key = by === 'category' || by === 'person' ? by : 0;
  return sql`SELECT wallet, ${sql.raw(`${flow}, ${key}, date / ${per === 'day' ? 1 : 100}`)}, count(*), ${LIMB_SUMS}
    FROM ${sourceFor(filter, range)} WHERE ${dateWithin(range)} AND ${matching(reader, filter)} GROUP BY 1, 2, 3, 4`;
}

/** Whether most months have a rate of their own, so that merging the others would cost more than it saves. */
export function ratesAreDense({ wallets, rateSteps }: Catalog, { from, to }: DayRange): boolean {
  const changesOf = memoized(
    (currency: string) =>
      rateSteps.get(currency)?.filter(({ month }) => month > from && month < to).length ?? 0,
  );
  let changes = 0;
  for (const { currency } of wallets.values()) changes += changesOf(currency);
  return changes * DENSE_RATE_DAYS > wallets.size * daysFrom(from, to);
}

function fromRollups(
  reader: Reader,
  filter: PostingFilter,
  range: DayRange,
  { by, per }: Grouping,
  axis: number,
): SQL {
  const source = sql`${rollups} WHERE axis = ${axis} AND ${matching(reader, filter, 'key')}
    AND month BETWEEN ${packDate(monthOf(range.from))} AND ${packDate(monthOf(range.to))}`;
  const converts = by !== 'net';
  if (per === 'month' || (converts && ratesAreDense(reader.catalog, range)))
    return sql`SELECT wallet, flow, key, month, count, l0, l1, l2, l3 FROM ${source}`;
  const groups = ['wallet, flow, key', converts && rollups.ratePeriod.name, per === 'year' && 'month / 100'];
  return sql`SELECT wallet, flow, key, month, sum(count), ${LIMB_SUMS} FROM ${source}
    GROUP BY ${sql.raw(groups.filter(Boolean).join())}`;
}

/** Sums what `listPostings` would list, within the free window. Whole months come from the rollups. */
export async function sumPostings(reader: Reader, filter: PostingFilter, grouping: Grouping): Promise<Sum[]> {
  const range = visibleRange(reader, filter.range);
  const axis = axisFor(filter, grouping);
  const { whole, ends } = split(range);
  const queries = (axis === null ? [range] : ends)
    .filter(({ from, to }) => from <= to)
    .map((part) => fromPostings(reader, filter, part, grouping));
  if (axis !== null && whole.from <= whole.to)
    queries.push(fromRollups(reader, filter, whole, grouping, axis));
  return queries.length > 0 ? readSums(reader, sql.join(queries, sql` UNION ALL `), grouping) : [];
}

/**
 * The day from which each live wallet's opening balance counts: `heldSince`, or its first transaction if that is
 * earlier. `FIRST_DAY` for a wallet that has always been held, and today for one that sync brought from tomorrow.
 */
export async function openingDays({ books, catalog, today }: Reader): Promise<Map<string, Day>> {
  const wallets = [...catalog.wallets.values()];
  const refs = JSON.stringify(wallets.map(({ id }) => books.index.refOf(id)));
  const firstDates = await books.db.values<[number | null]>(
    sql`SELECT (SELECT min(date) FROM ${postings} WHERE wallet = value) FROM json_each(${refs}) ORDER BY key`,
  );
  return new Map(
    wallets.map(({ id, heldSince }, at) => {
      const first = firstDates[at]?.[0];
      return [id, earlierOf(heldSince ?? FIRST_DAY, first ? earlierOf(unpackDate(first), today) : today)];
    }),
  );
}

/** Each live wallet's balance at the end of a day, or with everything entered. Balances ignore the free window. */
export async function walletBalances(reader: Reader, through: Day = LAST_DAY): Promise<Map<string, Money>> {
  const [opened, moved] = await Promise.all([
    through < LAST_DAY ? openingDays(reader) : null,
    sumPostings(wholeHistory(reader), { range: { from: FIRST_DAY, to: through } }, { by: 'net' }),
  ]);
  const balances = new Map<string, Money>();
  for (const { id, openingBalance } of reader.catalog.wallets.values()) {
    const day = opened?.get(id) ?? FIRST_DAY;
    balances.set(id, day === FIRST_DAY || day <= through ? toMoney(openingBalance) : 0n);
  }
  for (const { walletId, amount } of moved) {
    const balance = balances.get(walletId);
    if (balance !== undefined) balances.set(walletId, balance + amount);
  }
  return balances;
}
