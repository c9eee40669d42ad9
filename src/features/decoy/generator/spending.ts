import { type Day, shiftDay } from '@/ledger/calendar';
import { type Money, sum } from '@/ledger/money';

import { byDate, isHoliday, isRestDay, MONTH_DAYS } from './days';
import type { Topic } from './persona';
import { scaled } from './prices';
import type { Rng } from './rng';

/** `later` is the hours after its episode began. */
export type Purchase = {
  topic: Topic;
  amount: Money;
  note: string | null;
  later?: number;
  refund?: boolean;
  person?: string;
};

export type Habit = {
  perMonth: number;
  /** The share of people who have it at all. */
  takers?: number;
  hour: number;
  on?: 'workdays' | 'rest days';
  /** The fewest days between two episodes. */
  pause?: number;
  cashOdds?: number;
  /** Purchases that belong together, and happen all or not at all. */
  episode: () => Purchase[];
};

type DatedPurchase = Purchase & { date: Day; hour: number; series: string; inCash: boolean };

/** More is wished for than the money covers, so that the budget decides how full the days are. */
const TEMPTATION = 1.15;

function weightOn(isRest: boolean, { on }: Habit) {
  if (on === 'workdays') return isRest ? 0.15 : 1.35;
  return on === 'rest days' ? (isRest ? 2.3 : 0.5) : 1;
}

/** How busy each day is. Busy and quiet days come in spells, but the last days must look current. */
function moodsOf(days: readonly Day[], rng: Rng) {
  let spell = 1;
  return days.map((_, at) => {
    if (rng.happens(0.25)) spell = rng.happens(0.08) ? 0.05 : rng.factor(0.3);
    return days.length - at <= 3 ? 1.2 : spell * rng.factor(0.45);
  });
}

/** What these habits buy on these days for about `monthly` a month, in order of time. */
export function drawSpending(
  habits: readonly Habit[],
  days: readonly Day[],
  { monthly, currency, rng }: { monthly: Money; currency: string; rng: Rng },
) {
  const moods = moodsOf(days, rng);
  const restDays = days.map((day) => isRestDay(day, currency));
  const episodes = habits.flatMap((habit, number) => {
    let [phase, next] = [1, 0];
    return days.flatMap((day, at) => {
      // People take things up and tire of them.
      if (rng.happens(0.06)) phase = rng.factor(0.45);
      const rate = (TEMPTATION * phase * habit.perMonth) / MONTH_DAYS;
      if (at < next || !rng.happens(rate * (moods[at] ?? 1) * weightOn(restDays[at] ?? false, habit)))
        return [];
      next = at + (habit.pause ?? 0);
      const began = habit.hour + rng.between(-2, 2);
      const inCash = rng.happens(habit.cashOdds ?? 0);
      const dated = habit.episode().map((purchase): DatedPurchase => {
        const hour = began + (purchase.later ?? 0);
        const date = hour < 24 ? day : shiftDay(day, Math.floor(hour / 24));
        return {
          ...purchase,
          date,
          hour: hour % 24,
          inCash,
          series: [number, purchase.topic, purchase.refund].join(),
        };
      });
      // Shops are shut then, and everyone remembers where they were.
      return dated.some(({ date }) => isHoliday(date)) ? [] : [dated];
    });
  });

  let left = scaled(monthly, days.length / MONTH_DAYS);
  const afforded: DatedPurchase[] = [];
  const isSpent = rng.shuffled(episodes).some((episode) => {
    const cost = sum(episode.map(({ amount, refund }) => (refund ? -amount : amount)));
    if (cost * 3n > monthly) return false;
    if (cost > left * 2n) return true;
    left -= cost;
    afforded.push(...episode);
    return false;
  });
  const purchases = afforded
    .filter(({ date }) => date <= (days.at(-1) ?? ''))
    .sort((one, other) => byDate(one, other) || one.hour - other.hour);
  return { purchases, isSpent };
}
