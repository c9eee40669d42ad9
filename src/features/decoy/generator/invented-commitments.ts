import { type Day, monthStart, shiftDay } from '@/ledger/calendar';

import { daysOf, dueDays, MONTH_DAYS, type Period, weekdayOf, workdayBy } from './days';
import type { Life } from './life';
import { BILLS } from './purchases';
import type { Wish } from './routine';

/** Wishes, and what they add to or take from a month's spending money, in lunches. */
type Commitment = { wishes: Wish[]; monthly: number };

const NONE: Commitment = { wishes: [], monthly: 0 };
const PAY_DATES = [1, 1, 5, 7, 10, 15, 20, 24, 25, 25, 26, 27, 28, 30, 31];

/** Counted from a January, which has every date. */
function monthlyOn({ range }: Life, date: number): Day[] {
  const january = monthStart(`${Number(range.from.slice(0, 4)) - 1}-01`);
  return dueDays(shiftDay(january, date - 1), 'month', shiftDay(range.to, 3));
}

function paydays(life: Life, period: Period): Day[] {
  const { rng, prices, range, persona } = life;
  if (period === 'month')
    return monthlyOn(life, rng.pick(PAY_DATES)).map((day) => workdayBy(day, prices.currency));
  const start = shiftDay(range.from, -rng.whole(14, 27));
  const friday = shiftDay(start, 5 - weekdayOf(start));
  const anchor = persona.salaried ? shiftDay(friday, -rng.pick([0, 0, 1])) : start;
  return dueDays(workdayBy(anchor, prices.currency), period, range.to);
}

function pay(life: Life): Commitment & { days: Day[] } {
  const { rng, prices, persona } = life;
  const weeklyPayIsUsual = ['USD', 'CAD', 'AUD', 'NZD'].includes(prices.currency);
  const salaryPeriod = weeklyPayIsUsual ? rng.pick<Period>([14, 14, 'month']) : 'month';
  const period = persona.salaried ? salaryPeriod : rng.pick<Period>([7, 7, 14, 'month']);
  const each = persona.income * (period === 'month' ? 1 : period / MONTH_DAYS);
  const varies = rng.happens(persona.salaried ? 0.35 : 0.7);
  const isRound = rng.happens(prices.step * 500n > prices.lunch ? 0.8 : 0.2);
  const category = persona.salaried || (persona.income > 50 && rng.happens(0.5)) ? 'Wages' : 'Side work';
  const entry = life.habit('in', category);
  const days = paydays(life, period);
  const wishes = days.map((day) => {
    const value = prices.lunches(each * (varies ? rng.factor(persona.salaried ? 0.04 : 0.16) : 1));
    if (!persona.salaried) return entry(shiftDay(day, rng.pick([0, 0, 0, 0, 1])), prices.round(value, 6));
    return entry(day, isRound ? prices.round(value, 40) : prices.exact(value));
  });
  return { wishes, monthly: persona.income, days };
}

function rent(life: Life): Commitment {
  const { rng, prices, persona } = life;
  if (!persona.salaried || !life.buys('Rent') || rng.happens(0.35)) return NONE;
  const cost = persona.income * rng.between(0.22, 0.38);
  const entry = life.habit('out', 'Rent');
  const wishes = monthlyOn(life, rng.pick([1, 1, 1, 2, 3, 5, 10, 15, 27, 28])).map((day) =>
    entry(shiftDay(day, rng.pick([0, 0, 0, 1, 1, 2])), prices.round(prices.lunches(cost), 14)),
  );
  return { wishes, monthly: -cost };
}

function bill(life: Life, { price, spread, takers, ownHome, words }: (typeof BILLS)[number]): Commitment {
  const { rng, prices, persona } = life;
  const cost = price * rng.factor(0.25) * (persona.income / 160) ** 0.35;
  const affordable = ownHome ? persona.salaried : cost * 10 < persona.income;
  if (!affordable || !life.buys('Bills') || !rng.happens(takers)) return NONE;
  const value = prices.lunches(cost);
  const fixed = persona.salaried
    ? rng.pick([prices.tagged(value), prices.round(value, 5), prices.exact(value)])
    : prices.round(value, 3);
  const slips = persona.salaried && rng.happens(0.5) ? [0] : [-1, 0, 0, 1, 2];
  const entry = life.habit('out', 'Bills', words, 2.2);
  const wishes = monthlyOn(life, rng.whole(2, 27)).map((day) =>
    entry(
      shiftDay(day, rng.pick(slips)),
      spread ? prices.exact(prices.lunches(cost * rng.factor(spread))) : fixed,
    ),
  );
  return { wishes, monthly: -cost };
}

/** Money put by after some paydays, and now and then taken back. */
function saving(life: Life, days: Day[], to: string | undefined, share: number): Commitment {
  const { rng, prices, persona, cast, range } = life;
  if (!to) return NONE;
  const paid = days.filter((day) => day >= range.from);
  const habitual = rng.happens(0.4) && paid.length < 7;
  const [putBy, takeBack] = [life.habit('transfer', null), life.habit('transfer', null)];
  const lot = () =>
    prices.round(prices.lunches(persona.income * share * (habitual ? 1 : rng.factor(0.4))), 2);
  const wishes = paid
    .filter(() => habitual || rng.happens(Math.min(0.7, 3.5 / paid.length)))
    .map((day) => putBy(shiftDay(day, rng.whole(0, 2)), lot(), { toWalletId: to }));
  if (rng.happens(0.5))
    wishes.push(takeBack(rng.pick(daysOf(range)), lot(), { walletId: to, toWalletId: cast.main }));
  return { wishes, monthly: -persona.income * share * 0.3 };
}

/** Pay, rent, bills and saving: what comes round whatever the mood. */
export function inventCommitments(life: Life): Commitment {
  const { rng, cast } = life;
  const income = pay(life);
  const all = [
    income,
    rent(life),
    ...BILLS.map((kind) => bill(life, kind)),
    saving(life, income.days, cast.savings, rng.between(0.05, 0.12)),
    saving(life, income.days, cast.home, cast.savings ? 0.04 : rng.between(0.06, 0.14)),
  ];
  return {
    wishes: all.flatMap(({ wishes }) => wishes),
    monthly: all.reduce((left, { monthly }) => left + monthly, 0),
  };
}
