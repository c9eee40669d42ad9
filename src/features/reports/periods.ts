import {
  type Day,
  type DayRange,
  daysFrom,
  FIRST_DAY,
  LAST_DAY,
  last30Days,
  monthEnd,
  monthOf,
  monthStart,
  shiftDay,
} from '@/ledger/calendar';
import { monthText, rangeText } from '@/ledger/day-text';
import { Refusal } from '@/ledger/refusal';

export const PERIOD_NAMES = {
  last30: 'Last 30 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  threeMonths: '3 months',
  sixMonths: '6 months',
  thisYear: 'This year',
  allTime: 'All time',
  custom: 'Custom',
};

export type PeriodKind = keyof typeof PERIOD_NAMES;

/** `steps` counts the presses of the arrows, and is negative towards the past. */
export type Period = { steps: number } & (
  { kind: Exclude<PeriodKind, 'custom'> } | { kind: 'custom'; range: DayRange }
);

/** Today, and the days from the first transaction to the last or to today. */
export type Timeline = DayRange & { today: Day };

const isWholeMonths = ({ from, to }: DayRange) => from === monthStart(from) && to === monthEnd(to);

export const monthNumber = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

export const monthsIn = ({ from, to }: DayRange) => monthNumber(to) - monthNumber(from) + 1;

function unstepped(period: Period, { today, from, to }: Timeline): DayRange {
  const months = (first: number, last: number) => ({
    from: shiftDay(monthStart(today), first, 'month'),
    to: monthEnd(shiftDay(monthStart(today), last, 'month')),
  });
  switch (period.kind) {
    case 'last30':
      return last30Days(today);
    case 'thisMonth':
      return months(0, 0);
    case 'lastMonth':
      return months(-1, -1);
    case 'threeMonths':
      return months(-2, 0);
    case 'sixMonths':
      return months(-5, 0);
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` };
    case 'allTime':
      return { from: monthStart(from), to: monthEnd(to) };
    case 'custom':
      return period.range;
  }
}

/** Calendar months step by months, so that February follows January; anything else steps by its days. */
export function rangeOf(period: Period, timeline: Timeline): DayRange {
  const range = unstepped(period, timeline);
  if (period.kind === 'last30' || !isWholeMonths(range)) {
    const days = period.steps * (daysFrom(range.from, range.to) + 1);
    return { from: shiftDay(range.from, days), to: shiftDay(range.to, days) };
  }
  const months = period.steps * monthsIn(range);
  return { from: shiftDay(range.from, months, 'month'), to: monthEnd(shiftDay(range.to, months, 'month')) };
}

/** The period before or after; null for all time, and where the calendar or the history ends. */
export function stepped(period: Period, by: -1 | 1, timeline: Timeline): Period | null {
  const next = { ...period, steps: period.steps + by };
  const { from, to } = rangeOf(next, timeline);
  const pastTheEnd = by > 0 && next.steps > 0 && from > timeline.to;
  return period.kind === 'allTime' || from < FIRST_DAY || to > LAST_DAY || pastTheEnd ? null : next;
}

/** The day on whose end a range's opening figures are read. The free window may have emptied the range. */
export const eveOf = ({ from, to }: DayRange): Day => (from > to ? to : shiftDay(from, -1));

export function customPeriod(range: DayRange): Period & { kind: 'custom' } {
  if (range.from > range.to) throw new Refusal('The last day is before the first day.', 'to');
  return { kind: 'custom', range, steps: 0 };
}

/** "2026", "March 2026", "Jan – Mar 2026" or "2 Mar – 31 Mar 2026". */
export function periodText(range: DayRange): string {
  const { from, to } = range;
  if (!isWholeMonths(range)) return rangeText(range);
  if (monthOf(from) === monthOf(to)) return monthText(from);
  const oneYear = from.slice(0, 4) === to.slice(0, 4);
  if (oneYear && monthsIn(range) === 12) return from.slice(0, 4);
  return `${monthText(from, oneYear ? 'name' : 'short')} – ${monthText(to, 'short')}`;
}
