import dayjs from 'dayjs';

import { daysFrom, monthStart, type Day, type DayRange, type Month } from './calendar';

const NEAR_DAYS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

const sameYear = (one: Day, other: Day) => one.slice(0, 4) === other.slice(0, 4);

/** "6 Jan 2027", or "6 Jan" when `today` is given and lies in the same year. */
export const dayText = (day: Day, today?: Day): string =>
  dayjs.utc(day).format(today && sameYear(day, today) ? 'D MMM' : 'D MMM YYYY');

/** "Today", "Yesterday", "Tomorrow" or "Mon 4 Jan". */
export const nearDayText = (day: Day, today: Day): string =>
  NEAR_DAYS.get(daysFrom(today, day)) ?? `${dayjs.utc(day).format('ddd')} ${dayText(day, today)}`;

const MONTH_FORMATS = { long: 'MMMM YYYY', short: 'MMM YYYY', name: 'MMM' };

/** "January 2027", "Jan 2027" or "Jan". */
export const monthText = (month: Month | Day, length: keyof typeof MONTH_FORMATS = 'long'): string =>
  dayjs.utc(monthStart(month)).format(MONTH_FORMATS[length]);

/** "2 Mar – 31 Mar 2027". */
export const rangeText = ({ from, to }: DayRange): string =>
  from === to ? dayText(to) : `${dayText(from, to)} – ${dayText(to)}`;
