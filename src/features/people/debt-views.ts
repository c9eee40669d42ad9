import {
  type DebtBalance,
  debtBalances,
  type DebtEvent,
  debtEvents,
  type DebtHistory,
  debtHistory,
} from '@/database/debts';
import { visibleRange } from '@/database/posting-filter';
import { correctableEntries } from '@/database/postings';
import type { Reader } from '@/database/reader';
import { compareDays, type Day, dayAt, daysFrom, monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { convert, type Money } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

import { byDueDate } from './payment-split';

export type DebtLists = {
  /** By due date, and so overdue first. */
  unsettled: DebtBalance[];
  /** Last settled first. */
  settled: DebtBalance[];
  /** Whether the free window keeps settled debts out. */
  hasOlder: boolean;
};

export const inWindow = (reader: Reader, day: Day | null) => !day || day >= visibleRange(reader).from;

/** A forgiving is no transaction, so one that was dated outside the window is corrected from the settled debts. */
const justForgiven = ({ today }: Reader, { forgivenOn, updatedAt }: Debt) =>
  forgivenOn !== null && daysFrom(dayAt(updatedAt), today) < 7;

/** No order here depends on an amount, so none gives one away while numbers are hidden. */
export function debtLists(reader: Reader, balances: readonly DebtBalance[]): DebtLists {
  const newestFirst = [...balances].reverse();
  const unsettled = newestFirst.filter(({ status }) => status !== 'settled').sort(byDueDate);
  const settled = newestFirst
    .filter(
      ({ debt, status, lastDay }) =>
        status === 'settled' && (inWindow(reader, lastDay) || justForgiven(reader, debt)),
    )
    .sort((one, other) => compareDays(other.lastDay ?? '', one.lastDay ?? ''));
  return { unsettled, settled, hasOlder: unsettled.length + settled.length < balances.length };
}

export type DebtOverview = DebtLists & {
  /** What remains on each side, in the base currency. */
  totals: Record<Debt['direction'], Money>;
  /** The currencies left out of the totals for want of a rate; null is one that is no longer known. */
  unrated: (string | null)[];
};

export async function debtOverview(reader: Reader): Promise<DebtOverview> {
  const lists = debtLists(reader, await debtBalances(reader));
  const totals = { lent: 0n, borrowed: 0n };
  const unrated = new Set<string | null>();
  for (const { debt, currency, remaining } of lists.unsettled) {
    const rate = currency === null ? null : rateIn(reader.catalog, currency, monthOf(reader.today));
    if (rate === null) unrated.add(currency);
    else totals[debt.direction] += convert(remaining, rate);
  }
  return { ...lists, totals, unrated: [...unrated].sort() };
}

export type DebtView = DebtHistory & {
  /** Those that may be shown, newest first. */
  events: DebtEvent[];
  /** Whether the free window keeps some of them out. */
  hasOlder: boolean;
};

/** A debt as this owner may see it. The free window applies once it is settled, except to what can still be corrected. */
export async function debtView(reader: Reader, id: string): Promise<DebtView | 'missing' | 'beforeWindow'> {
  const history = await debtHistory(reader, id);
  if (!history) return 'missing';
  const all = debtEvents(history);
  if (history.status !== 'settled') return { ...history, events: all, hasOlder: false };
  const correctable = new Set((await correctableEntries(reader)).map(({ transaction }) => transaction.id));
  const events = all.filter(
    ({ kind, day, posting }) =>
      inWindow(reader, day) ||
      (kind === 'forgiven'
        ? justForgiven(reader, history.debt)
        : correctable.has(posting?.transaction.id ?? '')),
  );
  const hasOlder = events.length < all.length;
  return hasOlder && events.length === 0 ? 'beforeWindow' : { ...history, events, hasOlder };
}
