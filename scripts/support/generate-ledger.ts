import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { v4 } from 'uuid';

import { type Day, dayAt, monthOf, shiftDay } from '@/ledger/calendar';
import { STARTER_CATEGORIES } from '@/ledger/starter-records';

import type { LedgerFile } from './ledger-file';

const CURRENCIES =
  'USD EUR GBP CHF CAD AUD SEK NOK DKK PLN CZK HUF RON TRY MXN BRL ARS COP PEN INR PKR THB MYR SGD PHP CNY HKD NZD ZAR KES'.split(
    ' ',
  );
const NOTE_WORDS =
  'bread bus café chemist cinema fuel gift lunch market milk phone rent shoes taxi vet'.split(' ');
const PEOPLE = 40;

export type LedgerShape = {
  transactions: number;
  seed?: number;
  today?: Day;
  days?: number;
  wallets?: number;
  /** At most 30. Each but the first has a rate for every month. */
  currencies?: number;
};

/** A ledger of spending, income, transfers, corrections and loans. The same shape always gives the same one. */
export function generateLedger(shape: LedgerShape): Required<LedgerFile> {
  const { seed = 1, today = dayAt(Date.now()), days = 3652, currencies = 4 } = shape;
  const rng = xoroshiro128plus(seed);
  const below = (limit: number) => unsafeUniformIntDistribution(0, limit - 1, rng);
  const pick = <T>(items: readonly T[]) => items[below(items.length)] as T;
  const times = <T>(length: number, make: (at: number) => T) => Array.from({ length }, (_, at) => make(at));
  const id = () => v4({ random: Uint8Array.from(times(16, () => below(256))) });
  const amount = (limit: number) => `${1 + below(limit)}${pick(['', '.5', '.25', '.99', '.07'])}`;

  const dates = times(days, (at) => shiftDay(today, at + 1 - days));
  const wallets = times(shape.wallets ?? 12, (at) => ({
    id: id(),
    name: `Wallet ${at + 1}`,
    currency: CURRENCIES[at % currencies],
    openingBalance: amount(5000),
  }));
  const categories = Object.entries(STARTER_CATEGORIES).flatMap(([kind, names]) =>
    names.map((name) => ({ id: id(), name, kind })),
  );
  const people = times(PEOPLE, (at) => ({ id: id(), name: `Person ${at + 1}` }));
  const debts: Required<LedgerFile>['debts'] = [];
  const transactions: typeof debts = [];

  while (transactions.length < shape.transactions) {
    const [wallet, other, roll] = [pick(wallets), pick(wallets), below(100)];
    const at = Math.floor((transactions.length * days) / shape.transactions);
    const entry = { id: id(), walletId: wallet.id, date: dates[at], amount: amount(90) };
    if (roll < 6 && other !== wallet) {
      const toAmount = other.currency === wallet.currency ? null : amount(90);
      transactions.push({ ...entry, direction: 'transfer', toWalletId: other.id, toAmount });
    } else if (roll === 6) {
      transactions.push({ ...entry, direction: pick(['in', 'out']), adjustment: true });
    } else if (roll === 7) {
      const [direction, opens, closes] = pick([
        ['lent', 'out', 'in'],
        ['borrowed', 'in', 'out'],
      ]);
      const link = { debtId: id(), personId: pick(people).id };
      debts.push({
        id: link.debtId,
        personId: link.personId,
        walletId: wallet.id,
        direction,
        principal: entry.amount,
      });
      transactions.push({ ...entry, ...link, direction: opens });
      const repaidOn = dates[at + below(200)];
      if (repaidOn && transactions.length < shape.transactions)
        transactions.push({ ...entry, ...link, id: id(), direction: closes, date: repaidOn });
    } else {
      const category = pick(categories);
      transactions.push({
        ...entry,
        ...(category.kind === 'income' ? { direction: 'in', amount: amount(210) } : { direction: 'out' }),
        categoryId: category.id,
        personId: below(5) === 0 ? pick(people).id : null,
        note: times(below(4), () => pick(NOTE_WORDS)).join(' ') || null,
      });
    }
  }

  const months = [...new Set(dates.map(monthOf))];
  const rates = Object.fromEntries(
    CURRENCIES.slice(1, currencies).map((currency) => [
      currency,
      Object.fromEntries(months.map((month) => [month, `0.${500 + below(499)}1`])),
    ]),
  );
  return { baseCurrency: 'USD', today, rates, wallets, categories, people, debts, transactions };
}
