import { type Money, sum } from '@/ledger/money';

/** A share is counted in tenths of a percent. */
export const WHOLE_SHARE = 1000n;

/**
 * Gives each row its share, so that they add up to exactly 100%: the tenths that rounding down leaves over
 * go to the largest remainders. A value below zero has no share.
 */
export function withShares<Row>(rows: readonly Row[], valueOf: (row: Row) => Money) {
  const held = rows.map((row) => (valueOf(row) > 0n ? valueOf(row) : 0n));
  const whole = sum(held);
  if (whole === 0n) return rows.map((row) => ({ ...row, share: 0n }));
  const parts = held.map((value) => ({
    share: (value * WHOLE_SHARE) / whole,
    rest: (value * WHOLE_SHARE) % whole,
  }));
  const spare = Number(WHOLE_SHARE - sum(parts.map(({ share }) => share)));
  const neediest = [...parts].sort((one, other) => Math.sign(Number(other.rest - one.rest)));
  for (const part of neediest.slice(0, spare)) part.share += 1n;
  return rows.map((row, at) => ({ ...row, share: parts[at]?.share ?? 0n }));
}
