import { type SQL, sql } from 'drizzle-orm';

import {
  type Day,
  type DayRange,
  daysFrom,
  FIRST_DAY,
  LAST_DAY,
  type Month,
  monthEnd,
  monthOf,
  monthStart,
  shiftDay,
} from '@/ledger/calendar';
import { EARNED_AND_SPENT, type Flow, FLOWS } from '@/ledger/flows';
import { type Money, toMoney } from '@/ledger/money';

import { fromLimbs, LIMB_SUMS, type Limbs, packDate, unpackDate } from './columns';
import { dateWithin, matching, type PostingFilter, visibleRange } from './posting-filter';
import { type Reader, wholeHistory } from './reader';
import { AXES, postings, rollups } from './schema';

export type Grouping = {
  /** `net` adds all of a wallet's flows together, and then `Sum.flow` means nothing. */
  by: 'net' | 'flow' | 'category' | 'person';
  /** `rate` merges months that share a rate, and `year` does so within each year; `Sum.when` is then one of them. */
  per: 'rate' | 'year' | 'month' | 'day';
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

const ROLLUP_SPANS = { rate: '', year: ', month / 100', month: ', month', day: '' };

type SumRow = [wallet: number, flow: number, key: number, when: number, count: number, ...Limbs];

/** The rollup that can answer, if one can: none holds both the category and the person. */
function axisFor({ categoryIds, personIds, debtIds, flows }: PostingFilter, { by, per }: Grouping) {
  if (per === 'day' || debtIds) return null;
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
          GROUP BY wallet, flow, key, ${rollups.ratePeriod} ${sql.raw(ROLLUP_SPANS[per])}`,
    );
  }
  if (queries.length === 0) return [];

  const { idOf } = reader.books.index;
  const live = by === 'category' ? reader.catalog.categories : reader.catalog.people;
  const rows = await reader.books.db.values<SumRow>(sql.join(queries, sql` UNION ALL `));
  return rows.map((row) => {
    const key = keyed ? idOf(row[2]) : null;
    return {
      walletId: idOf(row[0]) as string,
      flow: FLOWS[row[1]] as Flow,
      key: key !== null && live.has(key) ? key : null,
      when: unpackDate(row[3]),
      count: row[4],
      amount: fromLimbs(row[5], row[6], row[7], row[8]),
    };
  });
}

/** Each live wallet's balance at the end of a day, or with everything entered. Balances ignore the free window. */
export async function walletBalances(reader: Reader, through: Day = LAST_DAY): Promise<Map<string, Money>> {
  const balances = new Map(
    [...reader.catalog.wallets.values()].map(({ id, openingBalance }) => [id, toMoney(openingBalance)]),
  );
  const range = { from: FIRST_DAY, to: through };
  for (const { walletId, amount } of await sumPostings(
    wholeHistory(reader),
    { range },
    { by: 'net', per: 'rate' },
  )) {
    const balance = balances.get(walletId);
    if (balance !== undefined) balances.set(walletId, balance + amount);
  }
  return balances;
}
