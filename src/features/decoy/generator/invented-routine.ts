import { type Day, shiftDay } from '@/ledger/calendar';
import { type Money, ONE } from '@/ledger/money';

import { daysOf, dueDays, isRestDay, MONTH_DAYS, restDays, weekdayOf } from './days';
import { inventCommitments } from './invented-commitments';
import { type Circumstances, type Life, lifeOf } from './life';
import { type Purchase, PURCHASES } from './purchases';
import type { Refill, Routine, Wish } from './routine';

const monthlyCost = (basket: readonly Purchase[]) =>
  basket.reduce(
    (cost, { price, perMonth, spread }) => cost + price * perMonth * Math.exp(spread ** 2 / 2),
    0,
  );

/** This person's own mix of purchases, made to cost about `budget` lunches a month. */
function basketFor({ rng, buys }: Life, budget: number): Purchase[] {
  const tastes = PURCHASES.filter(
    ({ category, takers, price }) => buys(category) && price * 6 < budget + 4 && rng.happens(takers),
  ).map((one) => ({
    ...one,
    price: one.price * rng.factor(0.18),
    perMonth: one.perMonth * (one.days === 'weekly' ? 1 : rng.factor(0.4)),
  }));
  const at = (means: number) =>
    tastes.map((one) => ({
      ...one,
      price: one.price * means ** one.give,
      perMonth: one.perMonth * (one.days === 'weekly' ? 1 : Math.min(1.7, means ** 0.45)),
    }));
  let means = 1;
  for (let round = 0; round < 8; round += 1) means = Math.min(6, (means * budget) / monthlyCost(at(means)));
  return at(means);
}

/** The days on which it may be bought, each with its whim. Twice too many are drawn, since half are for flush times. */
function occasions({ rng, prices, range }: Life, { days, perMonth }: Purchase): [Day, number][] {
  if (days === 'weekly') {
    const weekday = rng.happens(0.65) ? rng.pick(restDays(prices.currency)) : rng.whole(0, 6);
    return dueDays(shiftDay(range.from, weekday - weekdayOf(range.from) - 7), 7, range.to)
      .filter(() => rng.happens(0.9))
      .map((day) => [shiftDay(day, rng.pick([-2, -1, 0, 0, 0, 0, 0, 1])), rng.between(0, 0.5)]);
  }
  const [onWorkday, onRestDay] = days === 'work' ? [1.36, 0.1] : days === 'rest' ? [0.4, 2.5] : [0.9, 1.25];
  return daysOf(range)
    .filter((day) =>
      rng.happens(((2 * perMonth) / MONTH_DAYS) * (isRestDay(day, prices.currency) ? onRestDay : onWorkday)),
    )
    .map((day) => [day, rng.between(0, 2)]);
}

function spending(life: Life, basket: readonly Purchase[]): Wish[] {
  const { rng, prices, persona, cast } = life;
  // Some write down what the receipt says, and some what left their pocket.
  const roundsCash = rng.pick([0.1, 0.4, 0.7, 0.95]);
  const likesCash = rng.between(0.3, 0.9);

  function priced(value: Money, { rounding, spread }: Purchase, inCash: boolean) {
    if (spread === 0)
      return prices.round(value, prices.step * 500n > prices.lunch || value > 100n * ONE ? 6 : 20);
    if (rounding === 'notes' && rng.happens(0.7)) return prices.round(value, 4);
    if (inCash && rng.happens(roundsCash)) return prices.round(value, 9);
    if (rounding === 'tag' && rng.happens(0.7)) return prices.tagged(value);
    return rounding === 'menu' && rng.happens(0.65) ? prices.round(value, 22) : prices.exact(value);
  }

  return basket.flatMap((purchase) => {
    const entry = life.habit('out', purchase.category, purchase.words);
    const small = cast.phone && rng.happens(0.4) ? cast.phone : cast.pocket;
    const cashOdds = purchase.price < 1.6 ? likesCash : purchase.price < 4 ? likesCash / 4 : 0;
    // A fare or a coffee is paid for in the same way every time.
    const loyalty = purchase.spread === 0 ? Number(rng.happens(cashOdds)) : cashOdds;
    return occasions(life, purchase).map(([day, whim]) => {
      const walletId = small && rng.happens(loyalty) ? small : cast.main;
      const inCash = walletId === cast.pocket || (walletId === cast.main && !persona.salaried);
      const value = prices.lunches(purchase.price * rng.factor(purchase.spread));
      return entry(day, priced(value, purchase, inCash), { walletId, whim });
    });
  });
}

function windfalls(life: Life): Wish[] {
  const { rng, prices, persona, cast, range } = life;
  const kinds = [
    { category: 'Side work', share: 0.07, perMonth: rng.pick([0, 0, 0.5, 1]), to: cast.pocket },
    { category: 'Gifts received', share: 0.04, perMonth: 0.15, to: cast.pocket },
    { category: 'Refunds', share: 0.012, perMonth: persona.salaried ? 0.25 : 0, to: cast.main },
  ] as const;
  return kinds
    .filter(({ category }) => life.buys(category))
    .flatMap(({ category, share, perMonth, to = cast.main }) => {
      const entry = life.habit('in', category);
      return daysOf(range)
        .filter(() => rng.happens(perMonth / MONTH_DAYS))
        .map((day) => {
          const value = prices.lunches(Math.max(1.5, persona.income * share) * rng.factor(0.4));
          const amount = category === 'Refunds' ? prices.tagged(value) : prices.round(value, 2);
          return entry(day, amount, { walletId: to, whim: rng.between(0, 1) });
        });
    });
}

/** Spells when nothing but the bills got written down. None reaches the last days, which must look current. */
function lapses({ rng, range }: Life): Set<Day> {
  const starts = daysOf({ from: shiftDay(range.from, 14), to: shiftDay(range.to, -12) });
  return new Set(
    starts
      .filter(() => rng.happens(1 / 55))
      .flatMap((from) => daysOf({ from, to: shiftDay(from, rng.whole(2, 6)) })),
  );
}

function refillOf({ rng, prices, cast }: Life, to: string | undefined, budget: number): Refill[] {
  if (!to) return [];
  const usual = prices.round(prices.lunches(Math.max(1.5, budget / 16) * rng.factor(0.3)), 1);
  return [
    { from: cast.main, to, amounts: [usual, usual, usual, usual * 2n, prices.round((usual * 3n) / 5n, 2)] },
  ];
}

/** A way of life made up from nothing but the persona. */
export function inventRoutine(circumstances: Circumstances): Routine {
  const life = lifeOf(circumstances);
  const { rng, prices, persona, cast } = life;
  const commitments = inventCommitments(life);
  const budget = commitments.monthly * rng.between(0.95, 1.08);
  const forgotten = lapses(life);
  return {
    wishes: [
      ...commitments.wishes,
      ...[...spending(life, basketFor(life, budget)), ...windfalls(life)].filter(
        ({ date }) => !forgotten.has(date),
      ),
    ],
    refills: [cast.pocket, cast.phone].flatMap((to) => refillOf(life, to, budget)),
    monthly: prices.lunches(persona.income),
  };
}
