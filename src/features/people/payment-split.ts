import type { DebtBalance } from '@/database/debts';
import { compareDays, type Day, LAST_DAY } from '@/ledger/calendar';
import { type Money, ONE, roundTo, sum } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

/** The debts that one payment can go to. */
export type PaymentTarget = Pick<Debt, 'personId' | 'direction'> & { currency: string | null };

export const byDueDate = (one: DebtBalance, other: DebtBalance) =>
  compareDays(one.debt.dueDate ?? LAST_DAY, other.debt.dueDate ?? LAST_DAY);

/** Those that are still owed and had begun by `day`: earliest due first, and then oldest first. */
export const payableDebts = (balances: readonly DebtBalance[], target: PaymentTarget, day: Day) =>
  balances
    .filter(
      ({ debt, currency, remaining, firstDay }) =>
        debt.personId === target.personId &&
        debt.direction === target.direction &&
        currency === target.currency &&
        remaining > 0n &&
        (firstDay ?? day) <= day,
    )
    .sort((one, other) => byDueDate(one, other) || compareDays(one.firstDay ?? day, other.firstDay ?? day));

const least = (one: Money, other: Money) => (one < other ? one : other);

export const totalRemaining = (debts: readonly DebtBalance[]) => sum(debts.map(({ remaining }) => remaining));

/** Fills each debt in turn. One that the payment does not reach has a share of zero. */
export function splitPayment(debts: readonly DebtBalance[], amount: Money) {
  let left = amount;
  return debts.map((balance) => {
    const share = least(left, balance.remaining);
    left -= share;
    return { balance, share };
  });
}

/**
 * Divides `total` in proportion to the weights, into parts of `places` decimals that add up to it exactly.
 * Each part is above zero, as a transaction must be; null if the total is too small for that.
 */
export function apportion(total: Money, weights: readonly Money[], places: number): Money[] | null {
  const unit = ONE / 10n ** BigInt(places);
  if (total < unit * BigInt(weights.length)) return null;
  let [left, weightLeft] = [total, sum(weights)];
  return weights.map((weight, at) => {
    const reserved = unit * BigInt(weights.length - 1 - at);
    const part = least(roundTo((left * weight) / weightLeft, places) || unit, left - reserved);
    left -= part;
    weightLeft -= weight;
    return part;
  });
}
