import { type DayRange, daysFrom, monthEnd, monthStart, shiftDay } from '@/ledger/calendar';
import { dayText, monthText } from '@/ledger/day-text';

import { monthNumber, monthsIn } from './periods';

/** A chart's column: YYYY-MM-DD, YYYY-MM or YYYY. Every day in it starts with this text. */
export type Slot = string;
export type Grain = 'day' | 'month' | 'year';

const LENGTHS = { day: 10, month: 7, year: 4 };
const MOST_DAYS = 62;
const MOST_MONTHLY_BARS = 36;

export const lineGrain = ({ from, to }: DayRange) => (daysFrom(from, to) < MOST_DAYS ? 'day' : 'month');

export const barGrain = (range: DayRange): Grain =>
  monthsIn(range) > MOST_MONTHLY_BARS ? 'year' : lineGrain(range);

export const slotOf = (dayOrMonth: string, grain: Grain): Slot => dayOrMonth.slice(0, LENGTHS[grain]);

export function slotsOf(range: DayRange, grain: Grain): Slot[] {
  const { from, to } = range;
  if (grain === 'day') return Array.from({ length: daysFrom(from, to) + 1 }, (_, at) => shiftDay(from, at));
  const first = monthNumber(from) - 1;
  const months = Array.from({ length: monthsIn(range) }, (_, at) => {
    const month = first + at;
    return slotOf(`${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}`, grain);
  });
  return [...new Set(months)];
}

/** The days of a slot that lie within the range. */
export function daysOf(slot: Slot, range: DayRange): DayRange {
  if (slot.length === LENGTHS.day) return { from: slot, to: slot };
  const isYear = slot.length === LENGTHS.year;
  const from = monthStart(isYear ? `${slot}-01` : slot);
  const to = monthEnd(isYear ? `${slot}-12` : slot);
  return { from: from > range.from ? from : range.from, to: to < range.to ? to : range.to };
}

/** An axis label. Months are named without their year while no name repeats. */
export function slotLabel(slot: Slot, among: number): string {
  if (slot.length === LENGTHS.year) return slot;
  return slot.length === LENGTHS.day ? dayText(slot, slot) : monthText(slot, among > 12 ? 'short' : 'name');
}
