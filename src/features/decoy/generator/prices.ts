import { type Money, ONE, toMoney } from '@/ledger/money';

import { PRICE_LEVELS } from './price-levels';

const PRECISION = 1_000_000;
const US_LUNCH = Number(PRICE_LEVELS.get('USD')?.lunch);

export const scaled = (value: Money, factor: number): Money =>
  (value * BigInt(Math.round(factor * PRECISION))) / BigInt(PRECISION);

export const least = (one: Money, other: Money): Money => (one < other ? one : other);
export const most = (one: Money, other: Money): Money => (one > other ? one : other);

/** The nearest multiple of the step, and never zero. */
export const toStep = (value: Money, step: Money): Money => most(step, ((value + step / 2n) / step) * step);

/** 0.01, 0.05, 0.1, 0.5, 1, 5, 10… */
const ROUND_STEPS = Array.from({ length: 17 }, (_, power) => (ONE / 100n) * 10n ** BigInt(power)).flatMap(
  (step) => [step, step * 5n],
);

/** What things cost in a currency, and how they are rounded. Null for a ticker, which buys no lunch. */
export function pricesIn(currency: string) {
  const level = PRICE_LEVELS.get(currency);
  if (!level) return null;
  const lunch = toMoney(level.lunch);
  const step = toMoney(level.step);
  const hasCents = step * 20n <= ONE;
  const steps = ROUND_STEPS.filter((candidate) => candidate % step === 0n);

  /** Rounded to a step that fits into it at least `parts` times: 47.30 is 50 in 4 parts, and 47 in 25. */
  const round = (value: Money, parts: number) =>
    toStep(value, steps.findLast((candidate) => candidate * BigInt(parts) <= value) ?? step);

  return {
    currency,
    lunch,
    step,
    round,
    lunches: (count: number) => scaled(lunch, count),
    /** What costs this much in the United States. */
    dollars: (count: number) => scaled(lunch, count / US_LUNCH),
    /** As a till prints it. */
    exact: (value: Money) => toStep(value, step),
    /** As a menu has it: 3.20, or 45 where cents are not counted. */
    onMenu: (value: Money) => round(value, hasCents || lunch >= step * 1000n ? 22 : 5),
    /** As a price tag has it: 2.49, 12.99 or 499. */
    tagged(value: Money) {
      const tag = round(value, hasCents ? 9 : 6);
      return tag > step * (hasCents ? 50n : 190n) ? tag - (hasCents ? step : most(step, ONE)) : tag;
    },
    /** The roundest step that an amount is a few of. */
    grainOf: (value: Money) =>
      steps.findLast((candidate) => value % candidate === 0n && candidate * 4n <= value) ?? step,
  };
}

export type Prices = NonNullable<ReturnType<typeof pricesIn>>;
