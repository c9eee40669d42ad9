import {
  type Day,
  type DayRange,
  daysFrom,
  earlierOf,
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
  twelveMonths: '12 months',
  thisYear: 'This year',
  allTime: 'All time',
  custom: 'Custom',
};

export type PeriodKind = keyof typeof PERIOD_NAMES;

/** `steps` counts the presses of the arrows, and is negative towards the past. */
export type Period = { steps: number } & (
  { kind: Exclude<PeriodKind, 'custom'> } | { kind: 'custom'; range: DayRange }
);

/** `began` is the first day that the books know anything of, and `visibleFrom` the start of the free window. */
export type Timeline = { today: Day; began: Day; visibleFrom: Day | null };

const isWholeMonths = ({ from, to }: DayRange) => from === monthStart(from) && to === monthEnd(to);

export const monthNumber = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

export const monthsIn = ({ from, to }: DayRange) => monthNumber(to) - monthNumber(from) + 1;

function unstepped(period: Period, { today, began }: Timeline): DayRange {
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
    case 'twelveMonths':
      return months(-11, 0);
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` };
    case 'allTime':
      return { from: monthStart(began), to: monthEnd(today) };
    case 'custom':
      return period.range;
  }
}

/** Calendar months step by months, so that February follows January; anything else steps by its days. */
function strideOf(period: Period, timeline: Timeline): [length: number, unit: 'day' | 'month'] {
  const range = unstepped(period, timeline);
  return period.kind !== 'last30' && isWholeMonths(range)
    ? [monthsIn(range), 'month']
    : [daysFrom(range.from, range.to) + 1, 'day'];
}

export function rangeOf(period: Period, timeline: Timeline): DayRange {
  const { from, to } = unstepped(period, timeline);
  const [length, unit] = strideOf(period, timeline);
  const moved = (day: Day) => shiftDay(day, period.steps * length, unit);
  return { from: moved(from), to: unit === 'month' ? monthEnd(moved(to)) : moved(to) };
}

/** The period before or after; null for all time, and where the calendar or the history ends. */
export function stepped(period: Period, by: -1 | 1, timeline: Timeline): Period | null {
  const next = { ...period, steps: period.steps + by };
  const { from, to } = rangeOf(next, timeline);
  const pastTheEnd = from > timeline.today;
  return period.kind === 'allTime' || from < FIRST_DAY || to > LAST_DAY || pastTheEnd ? null : next;
}

/**
 * What a period is compared with: the one before, and no more of it than has run of this one. Null if that would
 * begin before the books or the free window, since a part of a stretch says nothing about a change.
 */
export function stretchBefore(period: Period, timeline: Timeline): DayRange | null {
  const { today, began } = timeline;
  const earlier = stepped(period, -1, timeline);
  if (!earlier || needsPremium(earlier, timeline)) return null;
  const { from, to } = rangeOf(earlier, timeline);
  const [length, unit] = strideOf(period, timeline);
  const running = today < rangeOf(period, timeline).to;
  return from < began ? null : { from, to: running ? shiftDay(today, -length, unit) : to };
}

export const needsPremium = (period: Period, timeline: Timeline): boolean =>
  rangeOf(period, timeline).from < (timeline.visibleFrom ?? FIRST_DAY);

export const untilToday = ({ from, to }: DayRange, today: Day): DayRange => ({
  from,
  to: earlierOf(to, today),
});

export const daysAfter = ({ to }: DayRange): DayRange => ({ from: shiftDay(to, 1), to: LAST_DAY });

/** The day on whose end a range's opening figures are read. The free window may have emptied the range. */
export const eveOf = ({ from, to }: DayRange): Day => (from > to ? to : shiftDay(from, -1));

export function customPeriod(range: DayRange): Period & { kind: 'custom' } {
  if (range.from > range.to) throw new Refusal('The last day is before the first day.', 'to');
  return { kind: 'custom', range, steps: 0 };
}

/** The period that a report's days came from. Months that were cut short at today step by months again. */
export function periodOf({ from, to }: DayRange, today: Day): Period {
  return customPeriod({ from, to: to === today && from === monthStart(from) ? monthEnd(to) : to });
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
