import { type Day, type DayRange, daysFrom, shiftDay } from '@/ledger/calendar';

import { FRIDAY_OFF } from './price-levels';

export const MONTH_DAYS = 30.4;

export const daysOf = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: Math.max(0, daysFrom(from, to) + 1) }, (_, index) => shiftDay(from, index));

export const isRestDay = (day: Day, currency: string): boolean =>
  (FRIDAY_OFF.includes(currency) ? [5, 6] : [6, 0]).includes(new Date(day).getUTCDay());

export const isHoliday = (day: Day): boolean => ['01-01', '12-25'].includes(day.slice(5));

/** Pay that falls due on a weekend or a holiday comes before it. */
export const workdayBy = (day: Day, currency: string): Day =>
  isRestDay(day, currency) || isHoliday(day) ? workdayBy(shiftDay(day, -1), currency) : day;

export const PERIOD_DAYS = { month: MONTH_DAYS, fortnight: 14, week: 7 };
export type Period = keyof typeof PERIOD_DAYS;

export const periodsOn = (day: Day, count: number, period: Period): Day =>
  period === 'month' ? shiftDay(day, count, 'month') : shiftDay(day, count * PERIOD_DAYS[period]);

/** The days after `anchor` on which something falls due, up to `last`. */
export function dueDays(anchor: Day, period: Period, last: Day): Day[] {
  const due: Day[] = [];
  for (let day = periodsOn(anchor, 1, period); day <= last; day = periodsOn(anchor, due.length + 1, period))
    due.push(day);
  return due;
}

export const byDate = (one: { date: Day }, other: { date: Day }): number =>
  one.date < other.date ? -1 : Number(one.date > other.date);
