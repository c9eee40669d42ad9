import { type Day, type DayRange, shiftDay } from '@/ledger/calendar';
import { magnitude, type Money, proportion, sum } from '@/ledger/money';

import { type Balances, type PlannedEntry, post } from '../plan';
import { daysOf } from './days';
import { least, most, type Prices, scaled } from './prices';
import type { Rng } from './rng';

export type UnkeyedEntry = Omit<PlannedEntry, 'key'>;

/**
 * An entry that may happen. It does if the day's pace reaches its `whim`: 0 for a bill, up to 1 for usual
 * spending, and up to 2 for what is bought only when there is more money than usual.
 */
export type Wish = UnkeyedEntry & { whim: number };

/** How a wallet is filled when it runs low, as a purse is from a cash machine. */
export type Refill = { from: string; to: string; amounts: Money[] };

export type Routine = {
  wishes: Wish[];
  refills: Refill[];
  /** What goes out in an ordinary month. */
  monthly: Money;
};

export type Setting = { rng: Rng; prices: Prices; range: DayRange };

const SLOWEST_PACE = 0.35;
/** Months of spending above the usual total, past which no more income is entered. */
const CEILING_MONTHS = 2.5;

const isPay = ({ direction, whim }: Wish) => direction === 'in' && whim === 0;

/** Whether the last entry is within two days of the day. */
export const endsNear = (entries: readonly UnkeyedEntry[], day: Day): boolean =>
  entries.some(({ date }, index) => index === entries.length - 1 && date >= shiftDay(day, -2));

export const keyed = (entries: readonly UnkeyedEntry[]): PlannedEntry[] =>
  entries.map((entry, key) => ({ ...entry, key }));

/**
 * Lives through the days. Spending quickens when the total is above `level` and slows below it, so it
 * neither piles up nor runs dry; what no wallet can pay for is left out.
 */
export function liveThrough(
  { wishes, refills, monthly }: Routine,
  opening: Balances,
  level: Money,
  { rng, prices, range }: Setting,
): UnkeyedEntry[] {
  const balances = new Map(opening);
  const entries: UnkeyedEntry[] = [];
  const held = (id: string) => balances.get(id) ?? 0n;
  const surplus = () => proportion(sum([...balances.values()]) - level, monthly);

  function enter(entry: UnkeyedEntry) {
    post(balances, entry);
    entries.push(entry);
  }

  function move(date: Day, from: string, to: string, amount: Money) {
    if (held(from) < amount) return false;
    const blank = { categoryId: null, personId: null, note: null, series: null };
    enter({ ...blank, date, direction: 'transfer', walletId: from, toWalletId: to, amount });
    return true;
  }

  function cover({ date, walletId, amount }: UnkeyedEntry) {
    const short = amount - held(walletId);
    const usual = refills.find(({ to }) => to === walletId);
    if (usual) {
      const lot = rng.pick(usual.amounts);
      if (move(date, usual.from, walletId, ((short + lot - 1n) / lot) * lot)) return true;
    }
    const lot = prices.round(most(short * 2n, scaled(monthly, rng.between(0.1, 0.3))), 2);
    const richest = [...balances.keys()].reduce((one, other) => (held(other) > held(one) ? other : one));
    return richest !== walletId && move(date, richest, walletId, lot);
  }

  /** Nobody fills the tank on two days running, or pays the same fare a third time in a day. */
  function isTooSoon({ date, series, amount }: UnkeyedEntry) {
    const isLarge = amount > prices.lunch * 2n;
    const since = isLarge ? shiftDay(date, -3) : date;
    const alike = entries
      .slice(-20)
      .filter(
        (one) => one.series === series && one.date >= since && magnitude(one.amount - amount) * 2n < amount,
      );
    return alike.length >= (isLarge ? 1 : 2);
  }

  /** Cash that has piled up in a purse gets spent before the card. */
  function payerOf({ walletId, amount }: UnkeyedEntry) {
    const full = refills.find(
      ({ from, to, amounts }) =>
        from === walletId && held(to) - amount > amounts.reduce(least) * 4n && held(to) * 8n > monthly,
    );
    return full?.to ?? walletId;
  }

  function isPossible(entry: UnkeyedEntry) {
    if (entry.direction === 'in') return surplus() < CEILING_MONTHS;
    return held(entry.walletId) >= entry.amount || (entry.direction === 'out' && cover(entry));
  }

  for (const date of daysOf(range)) {
    const pace = Math.max(SLOWEST_PACE, 1 + surplus());
    const due = rng.shuffled(wishes.filter((wish) => wish.date === date));
    for (const { whim, ...entry } of [...due.filter(isPay), ...due.filter((wish) => !isPay(wish))]) {
      if (whim > 0 && isTooSoon(entry)) continue;
      if (whim > 0 && entry.direction === 'out' && rng.happens(0.5)) entry.walletId = payerOf(entry);
      // Odd jobs are passed up when money is plentiful.
      if (whim <= (entry.direction === 'in' ? Math.min(1, 1 / pace) : pace) && isPossible(entry))
        enter(entry);
    }
    for (const { from, to, amounts } of refills) {
      const lot = rng.pick(amounts);
      if (held(to) * 3n < lot && rng.happens(0.25)) move(date, from, to, lot);
    }
  }
  return entries;
}
