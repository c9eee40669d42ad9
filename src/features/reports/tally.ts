import { type Money, sum } from '@/ledger/money';

/** A sum, and how many things are in it. */
export type Tally = { value: Money; count: number };

export const noTally = (): Tally => ({ value: 0n, count: 0 });

export const totalOf = (tallies: readonly Tally[]): Tally => ({
  value: sum(tallies.map(({ value }) => value)),
  count: tallies.reduce((total, { count }) => total + count, 0),
});
