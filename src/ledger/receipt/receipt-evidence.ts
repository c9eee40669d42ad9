import { magnitude, type Money, toDecimal, toMoney } from '../money';
import type { Figure } from './receipt-figures';
import { type Role, TOTALS } from './receipt-labels';
import { type Closing, columnOf, sumsOf, withRole } from './receipt-sums';

export type Receipt = { figures: readonly Figure[]; closings: Closing[]; payments: Money[] };

/** A value, and the places where it is printed. */
export type Candidate = { value: Money; prints: Figure[] };

export const LARGEST_ROUNDING = toMoney('0.05');

export const closingsOf = ({ value }: Candidate, { closings }: Receipt) =>
  closings.filter(({ result }) => result.value === value && result.role !== 'subtotal');

/** The receipt goes on from it to another total: after a discount, a tip, or rounding for cash. */
export function isSuperseded({ value, prints }: Candidate, { figures, closings }: Receipt): boolean {
  const last = withRole(prints, 'subtotal', ...TOTALS).at(-1);
  if (!last) return false;
  const below = figures.filter(({ row }) => row > last.row);
  const paidAt = withRole(below, 'cash', 'card')[0]?.row ?? Infinity;
  return withRole(below, 'rounding', 'item', 'card', ...TOTALS).some(
    (later) =>
      later.value !== value &&
      later.value > 0n &&
      later.row <= paidAt &&
      (later.role === 'payable' ||
        (later.role !== 'card' && magnitude(later.value - value) <= LARGEST_ROUNDING) ||
        closings.some(({ result, parts }) => result === later && parts.includes(last))),
  );
}

const digitsOf = (value: Money) => toDecimal(value * 1000n);

/** As when a recogniser adds, drops or mistakes one digit. */
function oneDigitApart(one: Money, other: Money): boolean {
  const [short, long] = one < other ? [digitsOf(one), digitsOf(other)] : [digitsOf(other), digitsOf(one)];
  const at = [...long].findIndex((digit, index) => digit !== short[index]);
  return at >= 0 && long.slice(at + 1) === short.slice(short.length < long.length ? at : at + 1);
}

/** Whether the rest of the receipt speaks against a figure that has only its label to stand on. */
function isContradicted(print: Figure, { figures, payments }: Receipt): boolean {
  const { value, row } = print;
  if (!print.priced && figures.some(({ priced }) => priced)) return true;
  const differs = (other: Money) => magnitude(other - value) > LARGEST_ROUNDING;
  const column = columnOf(figures);
  const above = column.filter((figure) => figure.row < row);
  const sums = sumsOf(above);
  const reduced = above.some(
    ({ role, negative }) => negative || ['discount', 'aside', 'rounding'].includes(role),
  );
  return (
    (payments.length > 0 && payments.every(differs)) ||
    withRole(column, 'card', ...TOTALS).some(
      (other) => (other.row > row || print.role === 'total') && other.priced && differs(other.value),
    ) ||
    (!reduced &&
      withRole(column, 'item', 'subtotal', 'tax').some((part) => part.priced && part.value > value)) ||
    sums.some(({ parts }) => parts[0]?.role === 'subtotal' && parts.length > 1) ||
    sums.some(
      (whole) => whole.parts[0] === above[0] && whole.parts.length > 1 && oneDigitApart(whole.value, value),
    )
  );
}

const figureAfter = ({ prints }: Candidate, { figures }: Receipt) =>
  columnOf(figures).find(({ row, priced }) =>
    prints.every((print) => print.row < row && (priced || !print.priced)),
  );

/** With no label to say so, a value is the total only if the receipt does not go on to add to it. */
function endsTheBill(candidate: Candidate, receipt: Receipt): boolean {
  const { value, prints } = candidate;
  const next = figureAfter(candidate, receipt);
  return (
    (!next ||
      ['cash', 'change'].includes(next.role) ||
      withRole(prints.slice(1), 'cash', 'card').length > 0) &&
    withRole(receipt.figures, 'item', 'subtotal', ...TOTALS).every(
      (other) => !other.priced || other.value <= value,
    )
  );
}

/** Two figures below it differ by it, as cash and change do under labels that are not understood. */
function looksPaid({ value, prints }: Candidate, { figures }: Receipt): boolean {
  const below = columnOf(figures).filter(({ row }) => prints.some((print) => print.row < row));
  return below.some((cash, index) => {
    const change = below[index + 1];
    return (
      change && change.role !== 'tax' && !TOTALS.includes(cash.role) && cash.value - change.value === value
    );
  });
}

const isRepeated = ({ prints }: Candidate) => new Set(prints.map(({ row }) => row)).size > 1;

const standsAlone = (print: Figure, receipt: Receipt) => !print.doubtful && !isContradicted(print, receipt);

function isEvidentUnlabelled(candidate: Candidate, receipt: Receipt): boolean {
  const closings = closingsOf(candidate, receipt);
  const printedAs = (role: Role) => withRole(candidate.prints, role)[0];
  const card = printedAs('card');
  if (closings.some(({ result }) => result === card)) return true;
  if (!endsTheBill(candidate, receipt)) return false;

  const repeated = isRepeated(candidate);
  // One price among many is often the sum of the two before it.
  const closes = closings.some(
    ({ result, parts }) =>
      repeated || parts.length > 2 || [result, ...parts].some(({ role }) => role !== 'item'),
  );
  if (closes || (printedAs('subtotal') && printedAs('cash'))) return true;
  // Among goods, a card may be a birthday card.
  const listsGoods = withRole(receipt.figures, 'item').some(({ priced }) => priced);
  return card !== undefined && (repeated || (!listsGoods && standsAlone(card, receipt)));
}

/** Whether a label or arithmetic that closes shows this value to be what was paid. */
export function isEvident(candidate: Candidate, receipt: Receipt): boolean {
  if (receipt.payments.includes(candidate.value)) return true;
  if (isSuperseded(candidate, receipt)) return false;
  const [total] = withRole(candidate.prints, ...TOTALS);
  const closes = closingsOf(candidate, receipt).length > 0;
  if ((total || closes) && looksPaid(candidate, receipt)) return true;
  if (!total) return isEvidentUnlabelled(candidate, receipt);

  const awaitsDiscount =
    candidate.prints.at(-1)?.role === 'total' && figureAfter(candidate, receipt)?.role === 'discount';
  return !awaitsDiscount && (closes || isRepeated(candidate) || standsAlone(total, receipt));
}
