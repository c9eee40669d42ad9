import { type Day, type DayRange, daysFrom, shiftDay } from '@/ledger/calendar';
import { monthText } from '@/ledger/day-text';
import { magnitude, type Money, sum } from '@/ledger/money';

import type { Entry, Wish } from '../plan';
import { dueDays, MONTH_DAYS, type Period, PERIOD_DAYS, periodsOn, workdayBy } from './days';
import { type Prices, scaled } from './prices';
import type { Rng } from './rng';

/** Pay, rent or a bill: an entry that comes again every period after its date. `spread` is 0 for a fixed amount. */
export type Recurring = Entry & { period: Period; spread: number };

const MONTH_NAME = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)$/i;
const SLACK_DAYS: Record<Period, number> = { month: 5, fortnight: 2, week: 1 };

/** What they add to a month's money, or take from it. */
export const monthlyNet = (all: readonly Recurring[]): Money =>
  sum(
    all.map(({ direction, amount, period }) =>
      scaled(direction === 'in' ? amount : -amount, MONTH_DAYS / PERIOD_DAYS[period]),
    ),
  );

/** A note that ends in a month's name moves on with the months. */
const noteOn = (day: Day, note: string | null) =>
  note?.replace(MONTH_NAME, (old) =>
    old === old.toLowerCase() ? monthText(day, 'name').toLowerCase() : monthText(day, 'name'),
  ) ?? null;

/** Each time that one falls due in the range, unless `history` shows that it was entered by hand. */
export function occurrences(
  all: readonly Recurring[],
  range: DayRange,
  { history, prices, rng }: { history: readonly Entry[]; prices: Prices; rng: Rng },
): Wish[] {
  const isEntered = (due: Wish) =>
    history.some(
      ({ categoryId, amount, date }) =>
        categoryId === due.categoryId &&
        magnitude(amount - due.amount) * 8n < amount &&
        Math.abs(daysFrom(date, due.date)) < 4,
    );
  return all
    .flatMap(({ period, spread, ...entry }, number) =>
      dueDays(entry.date, period, shiftDay(range.to, 3)).map((due) => ({
        ...entry,
        date: entry.direction === 'in' ? workdayBy(due, prices.currency) : due,
        amount: spread ? prices.exact(scaled(entry.amount, rng.factor(spread))) : entry.amount,
        note: noteOn(due, entry.note),
        series: `due ${number}`,
      })),
    )
    .filter((due) => due.date >= range.from && due.date <= range.to && !isEntered(due));
}

function scheduleOf(rows: readonly Entry[]): Recurring[] {
  const last = rows.slice(-3);
  const newest = last.at(-1);
  if (!newest || last.length < (newest.direction === 'in' ? 2 : 3)) return [];
  const gaps = last.slice(1).map(({ date }, at) => daysFrom(last[at]?.date ?? date, date));
  const period = (['month', 'fortnight', 'week'] as const).find((one) =>
    gaps.every((gap) => Math.abs(gap - PERIOD_DAYS[one]) <= SLACK_DAYS[one]),
  );
  if (!period) return [];
  // Pay is only ever early, and February is short, so the row that points furthest ahead has the true day.
  const pointsTo = (row: Entry) => periodsOn(row.date, last.length - last.indexOf(row), period);
  const { date } = last.reduce((one, other) => (pointsTo(other) > pointsTo(one) ? other : one));
  const isFixed = newest.amount === last.at(-2)?.amount;
  return [{ ...newest, date, period, spread: isFixed ? 0 : newest.direction === 'in' ? 0.02 : 0.1 }];
}

/** Finds the pay, rent and bills among rows, oldest first, whoever wrote them. */
export function findRecurring(rows: readonly Entry[]): Recurring[] {
  const alike = new Map<string, Entry[]>();
  for (const row of rows) {
    const { walletId, direction, categoryId, note, amount } = row;
    const mark = direction === 'in' ? '' : (note?.replace(MONTH_NAME, '').toLowerCase() ?? amount);
    const key = [walletId, direction, categoryId, mark].join();
    alike.set(key, [...(alike.get(key) ?? []).slice(-2), row]);
  }
  return [...alike.values()].flatMap(scheduleOf);
}
