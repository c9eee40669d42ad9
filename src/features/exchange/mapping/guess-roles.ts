import type { Cell } from '../sheets/sheet';
import { isBlankAmount, looksLikeAmount } from '../values/amounts';
import { currenciesFor } from '../values/currencies';
import { lacksYear, looksLikeDate } from '../values/dates';
import { looksLikeMoney } from '../values/shapes';
import { shareOf } from '../values/tally';
import { keyword, wordsIn } from '../values/words';
import type { Table } from './tables';
import {
  hintedMeaning,
  meaningOf,
  MONEY_ROLES,
  PARTIAL,
  type Role,
  rolesFor,
  saysWayToPay,
} from './vocabulary';

const SAMPLE_ROWS = 200;

type Column = { at: number; values: Cell[]; filled: number; suggested: ReturnType<typeof rolesFor> };

/** Each column with its values in rows taken from all through the table. */
export function sampleColumns({ headings, rows }: Table): Column[] {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const sample = rows.filter((_, at) => at < 10 || at % step === 0);
  return headings.map((heading, at) => {
    const values = sample
      .map(({ cells }) => cells[at] ?? '')
      .filter((cell) => cell !== '' && cell !== heading);
    return { at, values, filled: values.length / sample.length, suggested: rolesFor(heading) };
  });
}

const mostly = ({ values }: Column, test: (cell: Cell) => unknown, share = 0.5) =>
  shareOf(values, test) >= share;
const distinct = ({ values }: Column) => new Set(values.map(keyword)).size;
const isEmpty = ({ values }: Column) => values.length === 0;
const isNumeric = (column: Column) => mostly(column, (cell) => isBlankAmount(cell) || looksLikeAmount(cell));
const isText = (column: Column) => !mostly(column, (cell) => looksLikeMoney(cell) || looksLikeDate(cell));
const isCurrency = (column: Column) => mostly(column, (cell) => currenciesFor(String(cell)).length, 0.8);
const saysInOrOut = (cell: Cell) => ['in', 'out'].includes(hintedMeaning(String(cell)) ?? '');

/** "Credit", "Debit" and "Transfer" are also ways to pay. */
const isWayToPay = ({ values }: Column) =>
  values.some((cell) => wordsIn(String(cell)).some(saysWayToPay) && !meaningOf(String(cell))) ||
  (!values.some(saysInOrOut) && values.some((cell) => hintedMeaning(String(cell))));

/** Whatever its heading: a column of words for in and out, or of yes and no under "Is expense". */
function holdsDirections(column: Column): boolean {
  const sided = column.suggested.some(({ key }) => key === 'outflow' || key === 'inflow');
  const tells = (cell: Cell) =>
    meaningOf(String(cell)) ?? (sided && /^(true|false|yes|no|[yn01])$/i.test(String(cell)));
  return column.filled > 0.8 && mostly(column, tells, sided ? 1 : 0.8) && !isWayToPay(column);
}

/** Row numbers, quantities and years are numbers too. */
const isCounter = ({ values }: Column) =>
  values.length > 2 &&
  shareOf(
    values.slice(1).map((value, at) => Math.abs(Number(value) - Number(values[at]))),
    (step) => step === 0 || step === 1,
  ) > 0.7;

/** Whether a column's values bear out what its heading suggests. */
export function fits(column: Column, role: Role): boolean {
  switch (role) {
    case 'date':
      return mostly(column, (cell) => looksLikeDate(cell, true) || lacksYear(cell), 0.3);
    case 'amount':
      return isNumeric(column);
    case 'outflow':
    case 'inflow':
      return isEmpty(column) || isNumeric(column);
    case 'direction':
      return mostly(column, (cell) => hintedMeaning(String(cell))) && !isWayToPay(column);
    case 'currency':
      return isCurrency(column) || mostly(column, (cell) => /^\D{1,10}$/.test(String(cell)));
    default:
      return column.suggested.some((match) => match.rank < PARTIAL) || (!isEmpty(column) && isText(column));
  }
}

const rank = (column: Column, role: Role) =>
  column.suggested.find(({ key }) => key === role)?.rank ?? Infinity;
const isAside = (column: Column) => rank(column, 'none') < Infinity;

/**
 * The candidates whose headings suggest a role, likeliest first. Where apps repeat a heading for a converted amount,
 * an amount and its own currency stand side by side.
 */
function headedAs(role: Role, candidates: Column[], all: Column[]): Column[] {
  const partners = all.filter((column) => rank(column, role === 'amount' ? 'currency' : 'amount') < PARTIAL);
  const remoteness = (column: Column) =>
    role === 'amount' || role === 'currency'
      ? Math.min(all.length, ...partners.map(({ at }) => Math.abs(at - column.at)))
      : Number(role !== 'date' && !isText(column));
  return candidates
    .filter((column) => rank(column, role) < Infinity)
    .sort(
      (a, b) =>
        Number(isAside(a)) - Number(isAside(b)) ||
        rank(a, role) - rank(b, role) ||
        remoteness(a) - remoteness(b),
    );
}

/** A role for each column: first by headings that the values bear out, then by the values alone. */
export function guessRoles(table: Table): Role[] {
  const columns = sampleColumns(table);
  const roles = new Map<number, Role>();
  const free = () => columns.filter(({ at }) => !roles.has(at));
  const has = (...wanted: Role[]) => [...roles.values()].some((role) => wanted.includes(role));
  const give = (role: Role, column?: Column) => column && !has(role) && roles.set(column.at, role);
  const headed = (role: Role) => headedAs(role, free(), columns);
  // "Payment date" is a date, but "Account number" is no account.
  const best = (role: Role) =>
    headed(role).find(
      (column) => fits(column, role) && (role === 'date' || role === 'amount' || !isAside(column)),
    );
  const unclaimed = (test: (column: Column) => boolean) =>
    free().filter((column) => !isAside(column) && test(column));

  give('date', best('date') ?? free().find((column) => mostly(column, looksLikeDate)));
  const [amount, outflow, inflow] = [best('amount'), best('outflow'), best('inflow')];
  const [outOnly, inOnly] = outflow === inflow ? [] : [outflow, inflow];
  if ((outOnly && inOnly) || !amount || amount === outOnly || amount === inOnly) {
    give('outflow', outOnly);
    give('inflow', inOnly);
  } else give('amount', amount);

  if (!has('outflow') || !has('inflow'))
    give('direction', best('direction') ?? unclaimed(holdsDirections)[0]);
  for (const role of ['currency', 'toAccount', 'account', 'category', 'person'] as const)
    give(role, best(role));
  give('currency', unclaimed((column) => isCurrency(column) && column.filled > 0.8)[0]);

  // "Type" is the category, or beside one and with two values, in or out in a language that is not listed.
  const [type] = headed('direction').filter((column) => !isAside(column) && !isEmpty(column));
  if (type)
    give(
      has('category') && has('amount') && distinct(type) === 2 && !isWayToPay(type)
        ? 'direction'
        : 'category',
      type,
    );

  if (!has(...MONEY_ROLES)) {
    const numbers = unclaimed((column) => mostly(column, looksLikeMoney, 0.7));
    const [first = numbers.at(-1), ...others] = numbers.filter((column) => !isCounter(column));
    // Several may be one for each category, or money out and in. Only a running balance, always filled, is passed over.
    if (others.every(({ at, filled }) => !table.headings[at] && filled === first?.filled))
      give('amount', first);
  }

  for (const column of headed('note'))
    if (!isAside(column) && fits(column, 'note')) roles.set(column.at, 'note');
  const words = unclaimed(
    (column) => !isEmpty(column) && isText(column) && rank(column, 'date') === Infinity,
  );
  words.sort((a, b) => distinct(a) - distinct(b));
  give(
    'category',
    words.find((column) => distinct(column) > 1 && distinct(column) <= column.values.length / 2),
  );
  give(
    'note',
    words.findLast(({ at }) => !roles.has(at)),
  );
  return columns.map(({ at }) => roles.get(at) ?? 'none');
}
