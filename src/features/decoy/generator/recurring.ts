import { type Day, daysFrom, shiftDay } from '@/ledger/calendar';
import { proportion } from '@/ledger/money';

import type { Entry } from '../plan';
import { MONTH_DAYS, type Period, periodsOn } from './days';

/** Rows that come round on a schedule, newest first. `anchor` is when the newest was due. */
export type Series = { rows: Entry[]; period: Period; anchor: Day; slips: number[] };

export const median = <Value extends number | bigint | string>(values: readonly Value[]): Value =>
  [...values].sort((one, other) => (one < other ? -1 : Number(one > other)))[
    Math.floor(values.length / 2)
  ] as Value;

/** A series whose newest row is older than this has ended. */
const ALIVE_DAYS = 65;
const LOOKED_BACK = 6;
/** How far the amounts of a varying series may lie apart, as a logarithm. */
const VARYING = 0.8;

const unlikeness = (one: Entry, other: Entry) => Math.abs(Math.log(proportion(one.amount, other.amount)));

/** Follows a row back through earlier periods. It may miss one, but stops at two in a row. */
function follow(newest: Entry, rows: readonly Entry[], period: Period): Series {
  // Pay on the last workday of the month moves furthest.
  const slack = period !== 'month' ? 1 : newest.direction === 'in' ? 7 : 4;
  const found = [{ row: newest, due: newest.date }];
  for (let back = 1, missed = 0; missed < 2; back += 1) {
    const expected = periodsOn(newest.date, -back, period);
    const [from, to] = [shiftDay(expected, -slack), shiftDay(expected, slack)];
    const [row] = rows
      .filter((one) => one.date >= from && one.date <= to)
      .sort((one, other) => unlikeness(one, newest) - unlikeness(other, newest));
    missed = row ? 0 : missed + 1;
    if (row) found.push({ row, due: periodsOn(row.date, back, period) });
  }
  const dues = found.slice(0, LOOKED_BACK).map(({ due }) => due);
  const anchor = median(dues);
  return {
    rows: found.map(({ row }) => row),
    period,
    anchor,
    slips: dues.map((due) => daysFrom(anchor, due)),
  };
}

/** Whether the rows are about as many as the schedule would give, and few others are like them. */
function isConvincing({ rows, period, anchor }: Series, alike: readonly Entry[], span: number) {
  const days = period === 'month' ? MONTH_DAYS : period;
  const oldest = rows.at(-1)?.date ?? anchor;
  const possible = Math.floor(span / days);
  const rivals = alike.filter(({ date }) => date >= oldest).length - rows.length;
  // Pay that comes every other week also fits a weekly schedule with every other one missed.
  if (rows.length < 0.75 * (1 + daysFrom(oldest, anchor) / days)) return false;
  if (period !== 'month')
    return rows.length >= Math.max(3, Math.min(6, possible - 1)) && rivals <= rows.length / 2;
  // In the first weeks of a ledger a lone row of its kind, such as the rent, is taken to be monthly.
  if (possible < 2 && rows.length === 1) return alike.length === 1;
  return rows.length >= Math.max(2, Math.min(4, possible)) && rivals <= rows.length;
}

/** Finds the pay, rent and bills among rows of one kind, which cover `span` days up to `lastDay`. */
export function findSeries(kind: readonly Entry[], lastDay: Day, span: number): Series[] {
  const isIncome = kind[0]?.direction === 'in';
  const periods: Period[] = isIncome ? [7, 14, 'month'] : ['month'];
  const earliest = shiftDay(lastDay, -ALIVE_DAYS);
  const found: Series[] = [];
  let left = [...kind].reverse();
  // Equal amounts are claimed first, so that a fixed bill is not mixed up with a varying one.
  for (const tolerance of isIncome ? [VARYING] : [0, VARYING]) {
    for (const newest of left.filter(({ date }) => date >= earliest)) {
      if (!left.includes(newest)) continue;
      const alike = left.filter((one) => unlikeness(one, newest) <= tolerance);
      // Among everyday purchases, some are a month apart by chance.
      const isEveryday = !isIncome && left.length > (3.5 * span) / MONTH_DAYS + 2;
      if (tolerance === 0 ? alike.length < 2 : isEveryday) continue;
      const series = periods
        .map((period) => follow(newest, alike, period))
        .find((one) => isConvincing(one, alike, span));
      if (!series) continue;
      found.push(series);
      left = left.filter((row) => !series.rows.includes(row));
    }
  }
  return found;
}
