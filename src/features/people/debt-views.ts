import { type DebtHistory, debtHistory, type DebtBalance, debtBalances } from '@/database/debts';
import type { Posting } from '@/database/posting-rows';
import { type Reader } from '@/database/reader';
import { type Day, LAST_DAY, monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { convert, type Money } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

export type DebtOverview = {
  /** What remains on each side, in the base currency. */
  totals: Record<Debt['direction'], Money>;
  /** The currencies left out of the totals for want of a rate; null is one that is no longer known. */
  unrated: (string | null)[];
  /** By due date, and so overdue first. */
  unsettled: DebtBalance[];
  /** Last repaid first. */
  settled: DebtBalance[];
  /** Whether the free window keeps settled debts out. */
  hasOlder: boolean;
};

const compareDays = (one: Day, other: Day) => Number(one > other) - Number(one < other);

const inWindow = ({ visibleFrom }: Reader, day: Day | null) => !visibleFrom || !day || day >= visibleFrom;

/** No order here depends on an amount, so none gives one away while numbers are hidden. */
export async function debtOverview(reader: Reader): Promise<DebtOverview> {
  const newestFirst = (await debtBalances(reader)).reverse();
  const unsettled = newestFirst.filter(({ status }) => status !== 'settled');
  const settled = newestFirst.filter(
    ({ status, lastDay }) => status === 'settled' && inWindow(reader, lastDay),
  );
  unsettled.sort((one, other) => compareDays(one.debt.dueDate ?? LAST_DAY, other.debt.dueDate ?? LAST_DAY));
  settled.sort((one, other) => compareDays(other.lastDay ?? '', one.lastDay ?? ''));

  const totals = { lent: 0n, borrowed: 0n };
  const unrated = new Set<string | null>();
  for (const { debt, currency, remaining } of unsettled) {
    const rate = currency === null ? null : rateIn(reader.catalog, currency, monthOf(reader.today));
    if (rate === null) unrated.add(currency);
    else totals[debt.direction] += convert(remaining, rate);
  }
  const hasOlder = unsettled.length + settled.length < newestFirst.length;
  return { totals, unrated: [...unrated].sort(), unsettled, settled, hasOlder };
}

export type DebtView = DebtHistory & {
  /** Whether the free window keeps some of its transactions out. */
  hasOlder: boolean;
};

/** A debt as this owner may see it. The free window applies once it is settled. */
export async function debtView(reader: Reader, id: string): Promise<DebtView | 'missing' | 'beforeWindow'> {
  const history = await debtHistory(reader, id);
  if (!history) return 'missing';
  if (history.status !== 'settled') return { ...history, hasOlder: false };
  if (!inWindow(reader, history.lastDay)) return 'beforeWindow';
  const shown = (posting?: Posting) => inWindow(reader, posting?.transaction.date ?? null);
  const { opening, repayments } = history;
  return {
    ...history,
    opening: shown(opening) ? opening : undefined,
    repayments: repayments.filter(shown),
    hasOlder: ![opening, ...repayments].every(shown),
  };
}
