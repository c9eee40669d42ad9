import { magnitude, type Money, sum, toMoney } from '../money';
import type { Figure } from './receipt-figures';
import type { Role } from './receipt-labels';

// Points for a value printed under each label. Roles not named here say nothing for it.
const LABEL_POINTS: Partial<Record<Role, number>> = {
  payable: 6,
  total: 5,
  card: 3,
  subtotal: 1.5,
  count: 1.5,
  cash: 1.5,
};
// With fewer points than this, a guess is more likely wrong than right.
const ENOUGH_POINTS = 2.5;
const LARGEST_ROUNDING = toMoney('0.05');

type Check = (value: Money, figures: readonly Figure[]) => number;

const valuesOf = (figures: readonly Figure[], ...roles: Role[]) =>
  figures.filter(({ role, tabled }) => roles.includes(role) && !tabled).map(({ value }) => value);

const labels: Check = (value, figures) => {
  const hasPrices = figures.filter(({ priced }) => priced).length > 2;
  const [best = 0, second = 0] = figures
    .filter((figure) => figure.value === value)
    .map(
      ({ role, tabled, priced }) =>
        (LABEL_POINTS[role] ?? 0) * (tabled ? 0.4 : 1) * (hasPrices && !priced ? 0.5 : 1),
    )
    .sort((one, other) => other - one);
  return best + second / 2;
};

/** What was handed over, less the change. */
const handedOver: Check = (value, figures) => {
  const changes = valuesOf(figures, 'change');
  const paidExactly = valuesOf(figures, 'cash', 'card').includes(value);
  if (changes.length === 0) return paidExactly ? 1 : 0;
  const given = figures.filter(({ role }) => role !== 'change');
  const fits = (change: Money) =>
    change === 0n ? paidExactly : given.some((figure) => figure.value - change === value);
  return changes.some(fits) ? 4 : 0;
};

/** An earlier sum plus the taxes, service or tip printed after it. */
const addsUp: Check = (value, figures) => {
  const additions = figures.filter(({ role, tabled }) => (role === 'tax' || role === 'extra') && !tabled);
  return figures.some(({ role, row, value: base }) => {
    if (base >= value || !(role === 'subtotal' || role === 'total' || role === 'payable')) return false;
    const added = additions.filter((figure) => figure.row > row).map((figure) => figure.value);
    return added.some(
      (one, index) => base + one === value || base + sum(added.slice(0, index + 1)) === value,
    );
  })
    ? 2.5
    : 0;
};

/** A total restated a few cents off, further down, has been rounded for cash. */
const supersedes: Check = (value, figures) => {
  const totals = figures.filter(({ role, tabled }) => (role === 'total' || role === 'payable') && !tabled);
  const rows = totals.filter((figure) => figure.value === value).map(({ row }) => row);
  const near = totals.filter(
    (other) => other.value !== value && magnitude(other.value - value) <= LARGEST_ROUNDING,
  );
  return rows.length > 0 && near.some((other) => other.row > Math.max(...rows)) ? -3 : 0;
};

/** A total is seldom less than another total or than the goods' subtotal, and is often printed twice. */
const standsOut: Check = (value, figures) => {
  const largest = valuesOf(figures, 'payable', 'total', 'subtotal').every(
    (other) => other <= value + LARGEST_ROUNDING,
  );
  const repeats = figures.filter((figure) => figure.value === value).length - 1;
  return (largest ? 1 : 0) + Math.min(repeats, 3) * 0.5;
};

/** Totals by tax rate or department, followed by their sum. */
const gathers: Check = (value, figures) => {
  const parts = valuesOf(figures, 'total', 'subtotal').filter((part) => part > 0n);
  return parts.some((one, index) =>
    parts.slice(0, index).some((other) => other !== one && one + other === value),
  )
    ? 2.5
    : 0;
};

const CHECKS = [labels, handedOver, addsUp, gathers, supersedes, standsOut];

/** The figure that the labels and the receipt's own arithmetic support best. */
export function totalAmong(figures: readonly Figure[]): Money | null {
  const candidates = [...new Set(figures.map(({ value }) => value))].filter((value) => value > 0n);
  const [best] = candidates
    .map((value) => ({ value, points: CHECKS.reduce((points, check) => points + check(value, figures), 0) }))
    .sort((one, other) => other.points - one.points || (other.value > one.value ? 1 : -1));
  return best && best.points >= ENOUGH_POINTS ? best.value : null;
}
