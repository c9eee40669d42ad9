import dayjs from 'dayjs';

import { type Day, FIRST_DAY, LAST_DAY } from '@/ledger/calendar';
import { memoized } from '@/ledger/memoized';
import { westernDigits } from '@/ledger/number-style';
import { daySchema } from '@/ledger/records';

import type { Cell } from '../sheets/sheet';
import { monthReader } from './month-names';
import { possibleForms } from './tally';
import { wordsIn } from './words';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** `second` counts on the owner's wall clock from 1970. It orders rows, and pairs the legs of a transfer. */
export type Moment = { date: Day; second: number };

type DateParts = { numbers: string[]; words: string[] };
type Spread = { span: number; recent: boolean };
type MonthReader = ReturnType<typeof monthReader>;

const ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];
const DAY_MS = 86_400_000;
const YEAR_MS = 365 * DAY_MS;
const SERIAL_OF_1970 = 25_569;
const BUDDHIST_ERA = 543;
/** A time of day, with any half of the day, zone, or closing word such as "Uhr". */
const TIME =
  /(?:(?<=\d)T)?(오전|오후|上午|下午|午前|午後)? ?(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*([ap]\.?\s?m\b\.?)?\s*(Z\b|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?(?:[a-z]{1,4}\.?(?= \d{4}$|$))?/i;
const AFTERNOON = /p|오후|下午|午後/i;

/** A spreadsheet's count of days as an ISO date and time, or null if it is no day of a living person's books. */
export function serialDateText(serial: number): string | null {
  if (!(serial > 10_000 && serial < 100_000)) return null;
  return new Date(Math.round((serial - SERIAL_OF_1970) * DAY_MS)).toISOString().slice(0, 19);
}

/** A bare number in a column of dates is a spreadsheet's serial, or Unix time in seconds or milliseconds. */
function textOf(cell: Cell): string {
  const text = /^[ -~]*$/.test(String(cell)) ? String(cell) : westernDigits(String(cell).normalize('NFKC'));
  if (/^\d{5}([.,]\d+)?$/.test(text)) return serialDateText(Number(text.replace(',', '.'))) ?? '';
  if (/^1\d{9}(\d{3})?$/.test(text)) return new Date(Number(text.padEnd(13, '0'))).toISOString();
  // Some regions write a time as 10.30 or 10h30.
  return text.replace(/(\d{4},? \d\d?)[.h](\d\d)(?:\.\d\d)?$/, '$1:$2');
}

function partsOf(text: string): DateParts {
  const bare = text.replace(/\(.*\)/, '').replace(/^\s*(\d{4})(\d\d)(\d\d)\s*$/, '$1-$2-$3');
  return { numbers: bare.match(/\d+/g) ?? [], words: wordsIn(bare) };
}

function fullYear(year: string): number {
  const written = Number(year);
  if (year.length === 2) return written + (written < 70 ? 2000 : 1900);
  return written > 2500 && written < 2600 ? written - BUDDHIST_ERA : written;
}

function dayOf({ numbers, words }: DateParts, order: DateOrder, monthOf: MonthReader): Day | null {
  const months = words.map(monthOf);
  // A weekday comes first, and may be spelt like a month.
  const named = months.findLast(Boolean);
  const [first = '', ...rest] = numbers;
  if (months.includes(undefined) || rest.length > 2) return null;
  const byName = rest.length === 1 && named;
  const parts = byName ? [first, String(named), ...rest] : numbers;
  const form = first.length === 4 ? 'ymd' : byName ? 'dmy' : order;
  const [year = '', month = '', day = ''] = [...'ymd'].map((unit) => parts[form.indexOf(unit)]);
  return (
    daySchema.safeParse(`${fullYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null
  );
}

function momentOf(date: Day, time: RegExpExecArray | null): Moment {
  const [, before, hours = 0, minutes = 0, seconds = 0, after, utc, sign, zoneHours = 0, zoneMinutes = 0] =
    time ?? [];
  const half = before ?? after;
  const hour = half ? (Number(hours) % 12) + (AFTERNOON.test(half) ? 12 : 0) : Number(hours);
  const second = Date.parse(date) / 1000 + hour * 3600 + Number(minutes) * 60 + Number(seconds);
  if (!utc && !sign) return { date, second };
  const offset = (sign === '-' ? -60 : 60) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  const local = second - offset + dayjs.unix(second - offset).utcOffset() * 60;
  return { date: new Date(local * 1000).toISOString().slice(0, 10), second: local };
}

/** Whether a cell is a date in any order. A bare number counts only under a heading that says so. */
export function looksLikeDate(cell: Cell, headed = false): boolean {
  if (String(cell).length > 70 || (!headed && /^\d*[.,]?\d*$/.test(String(cell)))) return false;
  const parts = partsOf(textOf(cell).replace(TIME, ' '));
  if (parts.numbers.length < 2 || parts.numbers.length > 3) return false;
  const monthOf = monthReader(parts.words);
  return ORDERS.some((order) => dayOf(parts, order, monthOf));
}

export const lacksYear = (cell: Cell) => !looksLikeDate(cell, true) && looksLikeDate(`${cell} 2000`);

/**
 * In 26-02-25 the year may stand at either end. Books cover a stretch of the recent past, and the wrong end
 * scatters them over the decades.
 */
function likelyOrders(orders: DateOrder[], daysIn: (order: DateOrder) => Day[], today: Day): DateOrder[] {
  const yearLast = orders.filter((order) => order !== 'ymd');
  if (!yearLast[0] || !orders.includes('ymd')) return orders;
  const [first, last] = (['ymd', yearLast[0]] as const).map((order) => {
    const days = daysIn(order).sort();
    const [from, to] = [Date.parse(days[0] ?? ''), Date.parse(days.at(-1) ?? '')];
    return {
      span: to - from,
      recent: from > Date.parse(today) - 15 * YEAR_MS && to < Date.parse(today) + YEAR_MS,
    };
  }) as [Spread, Spread];
  const scattered = (one: Spread, other: Spread) => one.span >= Math.max(YEAR_MS, 5 * other.span);
  if (!first.recent || scattered(first, last)) return yearLast;
  return !last.recent || scattered(last, first) ? ['ymd'] : orders;
}

/** Studies a whole column: the orders that it may be in, and a reader for the one that is chosen. */
export function dateColumn(cells: readonly Cell[], today: Day) {
  const written = [...new Set(cells.map((cell) => textOf(cell).replace(TIME, ' ')))].map(partsOf);
  const monthOf = monthReader([
    ...new Set(written.flatMap(({ numbers, words }) => (numbers[1] ? words : []))),
  ]);
  const read = (parts: DateParts, order: DateOrder) => dayOf(parts, order, monthOf);
  return {
    orders: likelyOrders(
      possibleForms(ORDERS, written, read),
      (order) => written.flatMap((parts) => read(parts, order) ?? []),
      today,
    ),
    reader(order: DateOrder) {
      const dayIn = memoized((text: string) => read(partsOf(text), order));
      return (cell: Cell): Moment | null => {
        const text = textOf(cell);
        const date = dayIn(text.replace(TIME, ' '));
        const moment = date && momentOf(date, TIME.exec(text));
        return moment && moment.date >= FIRST_DAY && moment.date <= LAST_DAY ? moment : null;
      };
    },
  };
}
