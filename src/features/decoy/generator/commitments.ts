import { type Day, shiftDay } from '@/ledger/calendar';
import { type Money, proportion, toMoney } from '@/ledger/money';

import { MONTH_DAYS, type Period, PERIOD_DAYS, periodsOn, workdayBy } from './days';
import type { Life } from './life';
import type { Topic } from './persona';
import { scaled } from './prices';
import type { Recurring } from './recurring';

/** A day in step with this one, and before any history that is invented. */
const longBefore = (day: Day, period: Period) => periodsOn(day, period === 'month' ? -12 : -52, period);

function dueEntry({ rng, persona, cast }: Life, words: string, day: Day, period: Period) {
  const what = period === 'month' && rng.happens(0.3) ? `${words} Jan` : words;
  const note = persona.voice.note(rng, { what, unusual: true });
  const date = longBefore(day, period);
  return { walletId: cast.main, toWalletId: null, personId: null, note, date, period };
}

/** The rent if there is one, and such bills as a `monthly` budget can bear. Only a tenant pays for the home's. */
export function inventBills(life: Life, monthly: Money): Recurring[] {
  const { rng, prices, persona, brief, labels, today } = life;
  const bill = (topic: Topic, what: string, amount: Money, spread = 0, day?: Day | null): Recurring => ({
    ...dueEntry(life, what, day ?? shiftDay(today, -rng.whole(0, 30)), 'month'),
    direction: 'out',
    categoryId: labels.idOf('expense', persona.categories[topic]),
    amount,
    // Without a note, only its amount tells a later top-up that it is one bill.
    spread: brief.english ? spread : 0,
  });
  const near = (dollars: number) => prices.tagged(prices.dollars(dollars * rng.factor(0.2)));
  const phone = (rng.happens(0.5) && persona.shops.get('carrier')?.[0]) || rng.pick(['phone bill', 'phone']);
  const tenant = Number(Boolean(brief.rent));
  const possible: [odds: number, bill: Recurring][] = [
    [0.95, bill('phone', phone, near(persona.northAmerican ? 42 : 22), rng.pick([0, 0, 0.03]))],
    [
      0.35,
      bill(
        'subscriptions',
        rng.pick(['Spotify', 'Spotify', 'music subscription']),
        prices.tagged(prices.dollars(13)),
      ),
    ],
    [0.3, bill('subscriptions', rng.pick(['Netflix', 'YouTube Premium', 'Disney+']), near(15))],
    [
      0.3,
      bill(
        'subscriptions',
        rng.pick(['cloud storage', 'Google One', 'photo backup']),
        prices.tagged(prices.dollars(3)),
      ),
    ],
    [0.7 * tenant, bill('bills', rng.pick(['internet', 'wifi']), near(50))],
    [0.8 * tenant, bill('bills', persona.inDialect('electric bill/electricity'), near(75), 0.14)],
  ];
  const rentDay = brief.lastRentDay ?? `${today.slice(0, 7)}-01`;
  return [
    ...possible
      .filter(([odds, { amount }]) => rng.happens(odds) && amount * 5n < monthly)
      .map(([, one]) => one),
    ...(brief.rent ? [bill('rent', 'rent', toMoney(brief.rent), 0, rentDay)] : []),
  ];
}

/** The owner's income. What they left open is made to bring in `monthly`, and to leave about `total` today. */
export function inventIncome(life: Life, monthly: Money, total: Money): Recurring[] {
  const { rng, prices, persona, brief, labels, today } = life;
  if (!brief.income) return [];
  const period =
    brief.paidEvery ?? (persona.northAmerican && !brief.pay && rng.happens(0.7) ? 'fortnight' : 'month');
  const each = scaled(monthly, PERIOD_DAYS[period] / MONTH_DAYS);
  const isExact = brief.income === 'Wages' && persona.western;
  const amount = brief.pay ? toMoney(brief.pay) : isExact ? prices.exact(each) : prices.round(each, 20);
  // Someone who holds much less than their pay is near the next pay day.
  const spent = Math.max(0, 1 - proportion(total, amount) / 2);
  const daysAgo = Math.floor((PERIOD_DAYS[period] - 4) * rng.between(spent, 1));
  const lastPaid = brief.lastPayDay ?? workdayBy(shiftDay(today, -daysAgo), prices.currency);
  const words =
    brief.income === 'Wages' ? [persona.inDialect('paycheck/salary'), 'pay', 'salary'] : [brief.income];
  return [
    {
      ...dueEntry(life, rng.pick(words), lastPaid, period),
      direction: 'in',
      categoryId: labels.idOf('income', brief.income),
      amount,
      spread: isExact && !brief.pay ? rng.pick([0, 0.01, 0.05]) : 0,
    },
  ];
}
