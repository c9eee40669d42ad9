import { magnitude, type Money, sum } from '../money';
import type { Figure } from './receipt-figures';
import type { Role } from './receipt-labels';

/** What some figures come to. `parts` run from the top down. */
export type Sum = { value: Money; parts: Figure[] };

/** A printed figure that equals the sum of those just above it. */
export type Closing = { result: Figure; parts: Figure[] };

// How a figure may enter the sum below it. Tax may be in the prices already, and so may a discount.
const FACTORS: Partial<Record<Role, bigint[]>> = {
  item: [1n],
  discount: [-1n, 0n],
  rounding: [1n, -1n, 0n],
  aside: [0n, -1n, 1n],
};
const ADDED_OR_NOT = [1n, 0n];
const NEVER_THE_BILL: Role[] = ['change', 'tax', 'discount', 'aside'];
// With more ways than this to add the figures up, one would fit by chance.
const MOST_WAYS = 48;
const MOST_PARTS = 60;

export const withRole = (figures: readonly Figure[], ...roles: Role[]): Figure[] =>
  figures.filter(({ role, tabled }) => roles.includes(role) && !tabled);

/** The last figure of each row. */
export const columnOf = (figures: readonly Figure[]): Figure[] =>
  figures.filter(({ row, value }, index) => figures[index + 1]?.row !== row && value > 0n);

/** Each way to add up the foot of a column, as far up as the nearest subtotal. Shorter sums come first. */
export function sumsOf(column: readonly Figure[]): Sum[] {
  const sums: Sum[] = [];
  let ways: Sum[] = [{ value: 0n, parts: [] }];
  const upwards = column.slice(-MOST_PARTS).reverse();
  for (const [index, figure] of upwards.entries()) {
    const term = figure.negative && figure.role !== 'discount' ? -figure.value : figure.value;
    const below = ways;
    ways = (FACTORS[figure.role] ?? ADDED_OR_NOT)
      .flatMap((factor) =>
        below.map((way) =>
          factor ? { value: way.value + factor * term, parts: [figure, ...way.parts] } : way,
        ),
      )
      .slice(0, MOST_WAYS);
    sums.push(...ways.filter(({ parts }) => parts[0] === figure));
    if (figure.role === 'subtotal' && upwards[index + 1]?.role !== 'subtotal') break;
  }
  return sums.map(({ value, parts }) => ({ value: magnitude(value), parts }));
}

export function closingsIn(figures: readonly Figure[]): Closing[] {
  const column = columnOf(figures);
  return column.flatMap((result, index) => {
    if (NEVER_THE_BILL.includes(result.role)) return [];
    // Just above a card's line stands the total, which may be misread along with its label.
    const ends = result.role === 'card' && index > 0 ? [index, index - 1] : [index];
    const closing = ends
      .flatMap((end) => sumsOf(column.slice(0, end)))
      .find(({ value, parts }) => value === result.value && parts.length > 1);
    return closing ? [{ result, parts: closing.parts }] : [];
  });
}

/** What was handed over, less the change. A tender whose label is unknown stands just above the change. */
export function netPayments(figures: readonly Figure[]): Money[] {
  const tenders = withRole(figures, 'cash', 'card').map(({ value }) => value);
  const split = new Set(tenders).size > 1 ? [sum(tenders)] : [];
  const changes = withRole(figures, 'change');
  if (changes.length === 0) return split;
  return changes.flatMap((change) => {
    const above = figures
      .filter(({ row, role }) => row === change.row - 1 && !NEVER_THE_BILL.includes(role))
      .map(({ value }) => value);
    return [...tenders, ...split, ...above].map((tender) => tender - change.value);
  });
}
