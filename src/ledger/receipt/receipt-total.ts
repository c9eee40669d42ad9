import type { Money } from '../money';
import {
  type Candidate,
  closingsOf,
  isEvident,
  isSuperseded,
  LARGEST_ROUNDING,
  type Receipt,
} from './receipt-evidence';
import { type Figure, hasPrices } from './receipt-figures';
import { type Role, TOTALS } from './receipt-labels';
import { closingsIn, columnOf, netPayments, sumsOf, withRole } from './receipt-sums';

// Points for a value printed under each label. Roles not named here say nothing for it.
const LABEL_POINTS: Partial<Record<Role, number>> = {
  payable: 6,
  total: 5,
  refund: 5,
  card: 3,
  subtotal: 1.5,
  count: 1.5,
  cash: 1.5,
};

function labelPoints({ prints }: Candidate): number {
  const [best = 0, second = 0] = prints
    .map(({ role, tabled }) => (LABEL_POINTS[role] ?? 0) * (tabled ? 0.4 : 1))
    .sort((one, other) => other - one);
  return best + second / 2;
}

function pointsOf(candidate: Candidate, receipt: Receipt): number {
  const { value, prints } = candidate;
  const largest = withRole(receipt.figures, 'subtotal', ...TOTALS).every(
    (other) => other.value <= value + LARGEST_ROUNDING,
  );
  return (
    labelPoints(candidate) +
    (receipt.payments.includes(value) ? 4 : 0) +
    (closingsOf(candidate, receipt).length > 0 ? 3 : 0) +
    (largest ? 1 : 0) +
    Math.min(prints.length - 1, 3) * 0.5 -
    (isSuperseded(candidate, receipt) ? 6 : 0)
  );
}

/** A total that is not legible, but on which the bill and the payment agree. */
function impliedTotal({ figures, payments }: Receipt): Money | undefined {
  const column = columnOf(figures);
  const [end] = withRole(column, 'cash', 'card', ...TOTALS);
  const bill = column.filter(({ row }) => row < (end?.row ?? 0));
  return sumsOf(bill).find(({ value }) => value > 0n && payments.includes(value))?.value;
}

function receiptOf(printed: readonly Figure[]): Receipt {
  const closings = closingsIn(printed);
  const payments = netPayments(printed);
  // Among prices, a bare number under "total" is a count or a scrap, unless a sum bears it out.
  const isStray = (figure: Figure) =>
    TOTALS.includes(figure.role) &&
    !figure.priced &&
    !payments.includes(figure.value) &&
    !closings.some(({ result }) => result === figure);
  const figures = hasPrices(printed) ? printed.filter((figure) => !isStray(figure)) : printed;
  return { figures, closings, payments };
}

/** What was paid, negative for a refund. Null unless a label or the receipt's own arithmetic vouches for it. */
export function totalAmong(printed: readonly Figure[]): Money | null {
  const receipt = receiptOf(printed);
  const { figures } = receipt;
  const [best] = [...new Set(figures.map(({ value }) => value))]
    .filter((value) => value > 0n)
    .map((value) => ({ value, prints: figures.filter((figure) => figure.value === value) }))
    .map((candidate) => ({ ...candidate, points: pointsOf(candidate, receipt) }))
    .sort((one, other) => other.points - one.points || (other.value > one.value ? 1 : -1));
  if (!best || !isEvident(best, receipt)) return impliedTotal(receipt) ?? null;

  // Many tills print a payment with a minus, so only the total's own sign counts.
  const totals = withRole(best.prints, ...TOTALS);
  return totals[0]?.negative || totals.some(({ role }) => role === 'refund') ? -best.value : best.value;
}
