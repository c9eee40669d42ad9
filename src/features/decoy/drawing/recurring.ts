import { type Day, daysFrom, shiftDay } from '@/ledger/calendar';
import { proportion } from '@/ledger/money';

import type { Entry } from '../plan';
import { MONTH_DAYS, type Period, periodsOn, weekdayOf } from './days';

/** Rows that come round on a schedule, newest first. `anchor` is when the newest was due. */
export type Series = { rows: Entry[]; period: Period; anchor: Day; slips: number[] };

export const median = <Value extends number | bigint | string>(values: readonly Value[]): Value =>
  [...values].sort((one, other) => (one < other ? -1 : Number(one > other)))[
    Math.floor(values.length / 2)
  ] as Value;

/** A series whose newest row is older than this has ended. */
const ALIVE_DAYS = 65;
const LOOKED_BACK = 6;

const unlikeness = (one: Entry, other: Entry) => Math.abs(Math.log(proportion(one.amount, other.amount)));

/** Follows a row back through earlier periods. It may miss one, but stops at two in a row. */
function follow(newest: Entry, rows: readonly Entry[], period: Period, tolerance: number): Series {
  const slack = period === 'month' ? 4 : 1;
  const found = [{ row: newest, due: newest.date }];
  for (let back = 1, missed = 0; missed < 2; back += 1) {
    const expected = periodsOn(newest.date, -back, period);
    const [from, to] = [shiftDay(expected, -slack), shiftDay(expected, slack)];
    const [row] = rows
      .filter((one) => one.date >= from && one.date <= to && unlikeness(one, newest) <= tolerance)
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

/** Whether the rows are as many as the schedule would give, and few others are like them. */
function isConvincing({ rows, period }: Series, alike: readonly Entry[], span: number) {
  const oldest = rows.at(-1)?.date ?? '';
  const expected = Math.floor(span / (period === 'month' ? MONTH_DAYS : period));
  const rivals = alike.filter(({ date }) => date >= oldest).length - rows.length;
  if (period !== 'month')
    return rows.length >= Math.max(3, Math.min(6, expected - 1)) && rivals <= rows.length / 2;
  // In the first weeks of a ledger a lone row of its kind, such as the rent, is taken to be monthly.
  if (expected < 2 && rows.length === 1) return alike.length === 1;
  const byWeekday = rows.length > 2 && new Set(rows.map(({ date }) => weekdayOf(date))).size === 1;
  return (
    rows.length >= Math.max(2, Math.min(4, expected)) &&
    rivals <= rows.length * 1.5 &&
    !(byWeekday && rivals > 0)
  );
}

/** Finds the pay, rent and bills among rows of one kind, which cover `span` days up to `lastDay`. */
export function findSeries(kind: readonly Entry[], lastDay: Day, span: number): Series[] {
  const found: Series[] = [];
  const earliest = shiftDay(lastDay, -ALIVE_DAYS);
  const isIncome = kind[0]?.direction === 'in';
  let left = [...kind].reverse();
  // Equal amounts are claimed first, so that a fixed bill is not mixed up with a varying one.
  for (const tolerance of [0, 0.6]) {
    for (const newest of left.filter(({ date }) => date >= earliest)) {
      if (!left.includes(newest)) continue;
      const rows = left;
      const alike =
        tolerance === 0 && !isIncome && span > 2 * MONTH_DAYS
          ? rows.filter((one) => one.amount === newest.amount)
          : rows.filter((one) => unlikeness(one, newest) <= 0.6);
      const series = (isIncome ? ([7, 14, 'month'] as const) : (['month'] as const))
        .filter(() => tolerance > 0 || !isIncome)
        .map((period) => follow(newest, rows, period, tolerance))
        .find((one) => (tolerance > 0 || one.rows.length > 1) && isConvincing(one, alike, span));
      if (!series) continue;
      found.push(series);
      left = left.filter((row) => !series.rows.includes(row));
    }
  }
  return found;
}
