import { type SQL, sql } from 'drizzle-orm';

import {
  type Day,
  type DayRange,
  daysFrom,
  earlierOf,
  FIRST_DAY,
  LAST_DAY,
  type Month,
  monthEnd,
  monthOf,
  monthStart,
  shiftDay,
} from '@/ledger/calendar';
import { EARNED_AND_SPENT, type Flow, FLOWS } from '@/ledger/flows';
import { memoized } from '@/ledger/memoized';
import { type Money, toMoney } from '@/ledger/money';

import { fromLimbs, LIMB_SUMS, type Limbs, packDate, unpackDate } from './columns';
import { dateWithin, matching, needsRows, type PostingFilter, visibleRange } from './posting-filter';
import { type Reader, wholeHistory } from './reader';
import { AXES, postings, rollups } from './schema';

export type Grouping = {
  /** `net` adds all of a wallet's flows together, and then `Sum.flow` means nothing. */
  by: 'net' | 'flow' | 'category' | 'person';
  /**
   * `all` merges every month, so its sums cannot be converted. `rate` merges those that share a rate, and `year`
   * does so within each year. `Sum.when` is then one of the months.
   */
  per: 'all' | 'rate' | 'year' | 'month' | 'day';
};

/** A signed sum in the wallet's own currency. Several may share a group, so add them up. */
export type Sum = {
  /** May name a deleted wallet. */
  walletId: string;
  flow: Flow;
  /** The category or person; null for none or a deleted one. */
  key: string | null;
  when: Month | Day;
  count: number;
  amount: Money;
};

const ERA = rollups.ratePeriod.name;
const ROLLUP_SPANS = {
  all: '',
  rate: `, ${ERA}`,
  year: `, ${ERA}, month / 100`,
  month: `, ${ERA}, month`,
  day: '',
};
const SUM_COLUMNS = sql.raw('wallet, flow, key, date, count, l0, l1, l2, l3');

type SumRow = [wallet: number, flow: number, key: number, when: number, count: number, ...Limbs];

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

/** Sums what `listPostings` would list, within the free window. Whole months come from the rollups. */
export async function sumPostings(reader: Reader, filter: PostingFilter, grouping: Grouping): Promise<Sum[]> {
  const { by, per } = grouping;
  const range = visibleRange(reader, filter.range);
  const axis = axisFor(filter, grouping);
  const { whole, ends } = split(range);
  const keyed = by === 'category' || by === 'person';

  const queries: SQL[] = (axis === null ? [range] : ends)
    .filter(({ from, to }) => from <= to)
    .map(
      (
        part,
      ) => sql`SELECT wallet, ${sql.raw(`${by === 'net' ? 0 : 'flow'}, ${keyed ? by : 0}, date / ${per === 'day' ? 1 : 100}`)},
                      count(*), ${LIMB_SUMS}
                    FROM ${sourceFor(filter, part)} WHERE ${dateWithin(part)} AND ${matching(reader, filter)} GROUP BY 1, 2, 3, 4`,
    );
  if (axis !== null && whole.from <= whole.to) {
    queries.push(
      sql`SELECT wallet, flow, key, min(month), sum(count), ${LIMB_SUMS} FROM ${rollups}
          WHERE axis = ${axis} AND month BETWEEN ${packDate(monthOf(whole.from))} AND ${packDate(monthOf(whole.to))}
            AND ${matching(reader, filter, 'key')}
          GROUP BY wallet, flow, key ${sql.raw(ROLLUP_SPANS[per])}`,
    );
  }
  if (queries.length === 0) return [];

  // One JSON text, since singly each value would cross between SQLite and JavaScript.
  const [json] = await reader.books.db.get<[string]>(
    sql`WITH sums (${SUM_COLUMNS}) AS (${sql.join(queries, sql` UNION ALL `)})
        SELECT json_group_array(json_array(${SUM_COLUMNS})) FROM sums`,
  );
  const { idOf } = reader.books.index;
  const live = by === 'category' ? reader.catalog.categories : reader.catalog.people;
  const keyOf = memoized((ref: number) => (live.has(idOf(ref) ?? '') ? idOf(ref) : null));
  const dateOf = memoized(unpackDate);
  return (JSON.parse(json) as SumRow[]).map((row) => ({
    walletId: idOf(row[0]) as string,
    flow: FLOWS[row[1]] as Flow,
    key: keyOf(row[2]),
    when: dateOf(row[3]),
    count: row[4],
    amount: fromLimbs(row[5], row[6], row[7], row[8]),
  }));
}

/**
 * The day from which each live wallet's opening balance counts: `heldSince`, or its first transaction if that is
 * earlier. `FIRST_DAY` for a wallet that has always been held.
 */
export async function openingDays({ books, catalog }: Reader): Promise<Map<string, Day>> {
  const wallets = [...catalog.wallets.values()];
  const refs = JSON.stringify(wallets.map(({ id }) => books.index.refOf(id)));
  const firstDates = await books.db.values<[number | null]>(
    sql`SELECT (SELECT min(date) FROM ${postings} WHERE wallet = value) FROM json_each(${refs}) ORDER BY key`,
  );
  return new Map(
    wallets.map(({ id, heldSince }, at) => {
      const first = firstDates[at]?.[0];
      return [id, earlierOf(heldSince ?? FIRST_DAY, first ? unpackDate(first) : LAST_DAY)];
    }),
  );
}

/** Each live wallet's balance at the end of a day, or with everything entered. Balances ignore the free window. */
export async function walletBalances(reader: Reader, through: Day = LAST_DAY): Promise<Map<string, Money>> {
  const [opened, moved] = await Promise.all([
    through < LAST_DAY ? openingDays(reader) : null,
    sumPostings(wholeHistory(reader), { range: { from: FIRST_DAY, to: through } }, { by: 'net', per: 'all' }),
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
