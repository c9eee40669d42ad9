import { type DayRange, daysFrom, monthEnd, monthStart, shiftDay } from '@/ledger/calendar';
import { dayText, monthText } from '@/ledger/day-text';

import { monthNumber, monthsIn } from './periods';

/** A chart's column: YYYY-MM-DD, YYYY-MM or YYYY. Every day in it starts with this text. */
export type Bucket = string;
export type Grain = 'day' | 'month' | 'year';

const LENGTHS = { day: 10, month: 7, year: 4 };
const MOST_DAYS = 62;
const MOST_MONTHLY_BARS = 36;

export const lineGrain = ({ from, to }: DayRange) => (daysFrom(from, to) < MOST_DAYS ? 'day' : 'month');

export const barGrain = (range: DayRange): Grain =>
  monthsIn(range) > MOST_MONTHLY_BARS ? 'year' : lineGrain(range);

export const bucketOf = (dayOrMonth: string, grain: Grain): Bucket => dayOrMonth.slice(0, LENGTHS[grain]);

export function bucketsOf(range: DayRange, grain: Grain): Bucket[] {
  const { from, to } = range;
  if (from > to) return [];
  if (grain === 'day') return Array.from({ length: daysFrom(from, to) + 1 }, (_, at) => shiftDay(from, at));
  const first = monthNumber(from) - 1;
  const months = Array.from({ length: monthsIn(range) }, (_, at) => {
    const month = first + at;
    return bucketOf(`${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}`, grain);
  });
  return [...new Set(months)];
}

/** The days of a bucket that lie within the range. */
export function daysOf(bucket: Bucket, range: DayRange): DayRange {
  if (bucket.length === LENGTHS.day) return { from: bucket, to: bucket };
  const isYear = bucket.length === LENGTHS.year;
  const from = monthStart(isYear ? `${bucket}-01` : bucket);
  const to = monthEnd(isYear ? `${bucket}-12` : bucket);
  return { from: from > range.from ? from : range.from, to: to < range.to ? to : range.to };
}

/** An axis label. Months are named without their year while no name repeats. */
export function bucketLabel(bucket: Bucket, among: number): string {
  if (bucket.length === LENGTHS.year) return bucket;
  return bucket.length === LENGTHS.day
    ? dayText(bucket, bucket)
    : monthText(bucket, among > 12 ? 'short' : 'name');
}
