import { type DebtBalance, debtEvents, debtHistories, debtsWith } from '@/database/debts';
import { visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { incomeAndSpending } from '@/features/reports/flows.repository';
import { reportCurrencies } from '@/features/reports/selection';
import { readTimeline } from '@/features/reports/views.repository';
import type { DayRange } from '@/ledger/calendar';

import { debtLists, inWindow } from './debt-views';

/** Each currency's debts by direction, with the base currency first. */
export function byCurrency<Balance extends DebtBalance>(balances: readonly Balance[], base: string) {
  const currencies = [...new Set(balances.map(({ currency }) => currency))].sort();
  currencies.sort((one, other) => Number(other === base) - Number(one === base));
  return currencies.map((currency) => {
    const own = balances.filter((balance) => balance.currency === currency);
    return {
      currency,
      lent: own.filter(({ debt }) => debt.direction === 'lent'),
      borrowed: own.filter(({ debt }) => debt.direction === 'borrowed'),
    };
  });
}

/** Spent with and received from a person: in the base currency, and apart for each currency that has no rate. */
async function dealingsWith(reader: Reader, personId: string, period?: DayRange) {
  const { from, to } = period ? visibleRange(reader, period) : await readTimeline(reader);
  const dealings = [];
  for (const currency of reportCurrencies(reader.catalog, {})) {
    const selection = { range: { from, to }, personIds: [personId], currency };
    const sides = await incomeAndSpending(reader, selection);
    if (sides.income.count + sides.expense.count > 0) dealings.push({ selection, ...sides });
  }
  return dealings;
}

/** A person's page, but for its transactions. A `period` narrows only spending and income. Null if the person is deleted or unknown. */
export async function readPerson(reader: Reader, id: string, period?: DayRange) {
  const person = reader.catalog.people.get(id);
  if (!person) return null;
  const histories = await debtHistories(reader, debtsWith(reader.catalog, id));
  return {
    person,
    ...debtLists(reader, histories),
    dealings: await dealingsWith(reader, id, period),
    /** What the timeline shows beside the transactions. */
    unmoved: histories.flatMap((history) =>
      debtEvents(history)
        .filter(({ posting, day }) => !posting && inWindow(reader, day))
        .map((event) => ({ event, currency: history.currency })),
    ),
  };
}

export type PersonView = NonNullable<Awaited<ReturnType<typeof readPerson>>>;
