import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar date as YYYY-MM-DD. It belongs to no time zone, and sorts as text. */
export type Day = string;
/** YYYY-MM */
export type Month = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The date on this device's wall calendar at a moment. */
export const dayAt = (milliseconds: number): Day => dayjs(milliseconds).format(DAY_FORMAT);

export const shiftDay = (day: Day, count: number, unit: 'day' | 'month' | 'year' = 'day'): Day =>
  dayjs.utc(day).add(count, unit).format(DAY_FORMAT);

export const daysFrom = (from: Day, to: Day): number => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const monthStart = (dayOrMonth: Day | Month): Day => `${monthOf(dayOrMonth)}-01`;

export const monthEnd = (dayOrMonth: Day | Month): Day =>
  dayjs.utc(monthStart(dayOrMonth)).endOf('month').format(DAY_FORMAT);

/** Today and the 29 days before. */
export const last30Days = (today: Day): DayRange => ({ from: shiftDay(today, -29), to: today });

export const earlierOf = (one: Day, other: Day): Day => (one < other ? one : other);

export const laterOf = (one: Day, other: Day): Day => (one > other ? one : other);

export const compareDays = (one: Day, other: Day): number => Number(one > other) - Number(one < other);
