import type { Day } from '@/ledger/calendar';
import { placesOf } from '@/ledger/currency';
import { CURRENCY_NAMES } from '@/ledger/currency-names';
import { memoized } from '@/ledger/memoized';
import { type Money, toMoney } from '@/ledger/money';
import { currencySchema } from '@/ledger/records';

import type { Fields } from '../mapping/fields';
import type { Interview } from '../mapping/interview';
import { saysTotal } from '../mapping/vocabulary';
import type { Cell } from '../sheets/sheet';
import {
  type DecimalMark,
  decimalMarks,
  decimalOf,
  looksLikeAmount,
  type WrittenAmount,
} from '../values/amounts';
import { currenciesFor } from '../values/currencies';
import { dateColumn, type DateOrder, lacksYear, looksLikeDate } from '../values/dates';
import { commonest, shareOf } from '../values/tally';
import type { Priced } from './directions';
import { RowError } from './history.types';

const ORDER_NAMES: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const CURRENCY_OPTIONS = Object.fromEntries(
  [...CURRENCY_NAMES].map(([code, name]) => [code, `${code} · ${name}`]),
);
const YEARS_OFFERED = 8;

export const UNREADABLE_AMOUNT = 'Its amount is not a number.';

/** A sheet kept for one year may not name it. */
function yearGiver(cells: readonly Cell[], interview: Interview, today: Day) {
  if (shareOf(cells.filter(Boolean).slice(0, 50), lacksYear) < 0.5) return (cell: Cell) => cell;
  const years = Array.from({ length: YEARS_OFFERED }, (_, ago) => String(parseInt(today, 10) - ago));
  const year = interview.ask(
    'year',
    'Which year are the dates in?',
    Object.fromEntries(years.map((one) => [one, one])),
  );
  return memoized((cell: Cell) => (lacksYear(cell) ? `${cell} ${year ?? years[0]}` : cell));
}

export function dateReader(cells: readonly Cell[], interview: Interview, today: Day) {
  const withYear = yearGiver(cells, interview, today);
  const { orders, reader } = dateColumn([...new Set(cells)].map(withYear), today);
  const options = Object.fromEntries(orders.map((order) => [order, ORDER_NAMES[order]]));
  const chosen =
    orders.length > 1 && interview.ask<DateOrder>('dates', 'How are the dates written?', options);
  const read = reader(chosen || orders[0] || 'dmy');
  return (cell: Cell) => read(withYear(cell));
}

/** People write the date once for a day's rows. Such a row may as well be a subtotal, so the owner decides. */
export function fillDates(rows: readonly Fields[], interview: Interview) {
  const isUndated = ({ date, amount, category, note }: Fields) =>
    date === '' && looksLikeAmount(amount) && (category || note) && !saysTotal(category) && !saysTotal(note);
  const last = rows.findLastIndex(({ date }) => looksLikeDate(date, true) || lacksYear(date));
  if (!rows.slice(1, Math.max(last, 0)).some(isUndated)) return;
  const options = { skip: 'Leave them out', above: 'Use the date above' };
  if (interview.ask('undated', 'What about rows without a date?', options, 'skip') === 'skip') return;
  rows.forEach((fields, at) => isUndated(fields) && (fields.date = rows[at - 1]?.date ?? ''));
}

/**
 * Reads a row's currency from its own column, or from the sign beside its amount. Rows that name none share
 * one currency, which a heading or their commonest sign may give, and the owner otherwise.
 * An `exact` column holds codes and tickers only.
 */
export function currencyReader(
  rows: readonly Priced[],
  interview: Interview,
  { unit: headingUnit, exact }: { unit: string; exact: boolean },
) {
  const meanings = memoized(currenciesFor);
  const certain = (unit: string) => (meanings(unit).length === 1 ? meanings(unit)[0] : undefined);
  const named = memoized((text: string) =>
    meanings(text).length > 0 && !exact ? certain(text) : currencySchema.safeParse(text).data,
  );
  const usual = commonest(
    rows
      .filter(({ fields }) => !named(fields.currency))
      .map(({ fields, written }) => fields.currency || written.unit),
  );
  const inColumn = new Set(rows.flatMap(({ fields }) => named(fields.currency) ?? []));
  const likely =
    certain(usual || headingUnit) ?? (!usual && inColumn.size === 1 ? [...inColumn][0] : undefined);
  const shared =
    usual === undefined
      ? undefined
      : interview.ask('currency', 'Which currency are the amounts in?', CURRENCY_OPTIONS, likely);

  function currency(text: string, unit = ''): string {
    const sign = text || unit;
    const agrees = sign === '' || sign === usual || meanings(sign).includes(shared ?? '');
    const code = named(text) ?? (agrees ? shared : certain(sign));
    if (code) return code;
    throw new RowError(text || meanings(sign).length > 0 ? 'Its currency is not clear.' : UNREADABLE_AMOUNT);
  }
  return { currency, currencies: shared ? [...inColumn, shared] : [...inColumn] };
}

/** For amounts like 1,200: few currencies have three places, though an app may not round. */
function likelyMark(
  doubtful: readonly WrittenAmount[],
  currencies: readonly string[],
): DecimalMark | undefined {
  const places = currencies.map(placesOf);
  const allHave = (mark: string) => doubtful.every(({ digits }) => digits.includes(mark));
  if (places.some((count) => count >= 3))
    return allHave('.') && places.every((count) => count >= 3) ? '.' : undefined;
  if (allHave(',')) return '.';
  if (!allHave('.')) return undefined;
  return !places.some(Boolean) || doubtful.every(({ digits }) => digits.endsWith('0')) ? ',' : undefined;
}

/** `expected` is the mark to take where the amounts fit either. */
export function sizeReader(
  amounts: readonly WrittenAmount[],
  interview: Interview,
  { currencies, expected }: { currencies: readonly string[]; expected?: DecimalMark },
) {
  const { marks, doubtful } = decimalMarks(amounts);
  const options = { '.': 'A point', ',': 'A comma' };
  const chosen =
    marks.length > 1 &&
    doubtful.length > 0 &&
    (expected ??
      interview.ask(
        'decimal',
        'What stands before the decimals?',
        options,
        likelyMark(doubtful, currencies),
      ));
  const mark = chosen || marks[0] || '.';

  return (written: WrittenAmount | null): Money => {
    // A slip such as 80,00 among points can be read in one way only.
    const decimal = written && (decimalOf(written, mark) ?? decimalOf(written, mark === '.' ? ',' : '.'));
    if (!decimal) throw new RowError(UNREADABLE_AMOUNT);
    return toMoney(decimal);
  };
}
