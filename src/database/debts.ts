import { sql } from 'drizzle-orm';

import type { Day } from '@/ledger/calendar';
import { type Flow, FLOWS } from '@/ledger/flows';
import type { Money } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

import { fromLimbs, LIMB_SUMS, type Limbs, unpackDate } from './columns';
import type { Posting } from './posting-rows';
import { listPostings } from './postings';
import { type Reader, wholeHistory } from './reader';
import { postings } from './schema';

type DebtStatus = 'open' | 'overdue' | 'settled';

export type DebtBalance = {
  debt: Debt;
  /** Null once every wallet that it touched has been deleted on another device. */
  currency: string | null;
  repaid: Money;
  /** Below zero when two devices each recorded the same repayment while offline. */
  remaining: Money;
  status: DebtStatus;
  /** The date of its latest transaction; null if it has none. */
  lastDay: Day | null;
};

type SumRow = [debt: number, flow: number, wallet: number, lastDate: number, ...Limbs];

/** The flow of the transaction that starts a debt. Its repayments run the other way. */
export const openingFlow = ({ direction }: Pick<Debt, 'direction'>): Flow =>
  direction === 'lent' ? 'debtOut' : 'debtIn';

/** What a signed change to a wallet adds to the debt. */
export const owedFor = ({ direction }: Debt, change: Money): Money =>
  direction === 'lent' ? -change : change;

function balanceFrom({ books, catalog, today }: Reader, debt: Debt, rows: readonly SumRow[]): DebtBalance {
  let currency = catalog.wallets.get(debt.walletId)?.currency;
  let remaining = 0n;
  let repaid = 0n;
  let lastDate = 0;
  for (const [, flow, wallet, date, ...limbs] of rows) {
    const owed = owedFor(debt, fromLimbs(...limbs));
    remaining += owed;
    if (FLOWS[flow] !== openingFlow(debt)) repaid -= owed;
    lastDate = Math.max(lastDate, date);
    currency ??= catalog.wallets.get(books.index.idOf(wallet) as string)?.currency;
  }
  const late = debt.dueDate !== null && debt.dueDate < today;
  return {
    debt,
    currency: currency ?? null,
    repaid,
    remaining,
    status: remaining === 0n ? 'settled' : late ? 'overdue' : 'open',
    lastDay: lastDate ? unpackDate(lastDate) : null,
  };
}

/** Every live debt, oldest first, or only the one asked for. It ignores the free window. */
export async function debtBalances(reader: Reader, only?: Debt): Promise<DebtBalance[]> {
  const { db, index } = reader.books;
  // Grouped in the order of postings_by_debt, which then answers alone and without sorting.
  const rows = await db.values<SumRow>(
    sql`SELECT debt, flow, wallet, max(date), ${LIMB_SUMS} FROM ${postings}
        WHERE debt > 0 ${only ? sql`AND debt = ${index.refOf(only.id)}` : sql``} GROUP BY debt, flow, wallet`,
  );
  const byDebt = new Map<number, SumRow[]>();
  for (const row of rows) byDebt.set(row[0], [...(byDebt.get(row[0]) ?? []), row]);
  return (only ? [only] : [...reader.catalog.debts.values()]).map((debt) =>
    balanceFrom(reader, debt, byDebt.get(index.refOf(debt.id)) ?? []),
  );
}

export type DebtHistory = DebtBalance & {
  /** Missing only if another device deleted it. */
  opening: Posting | undefined;
  /** Newest first. */
  repayments: Posting[];
};

/** A debt with all of its transactions, whatever the free window; null if it is deleted or unknown. */
export async function debtHistory(reader: Reader, id: string): Promise<DebtHistory | null> {
  const debt = reader.catalog.debts.get(id);
  if (!debt) return null;
  const [balance] = (await debtBalances(reader, debt)) as [DebtBalance];
  const all = await listPostings(wholeHistory(reader), { debtIds: [id] });
  const opening = all.findLast(({ flow }) => flow === openingFlow(debt));
  return { ...balance, opening, repayments: all.filter((posting) => posting !== opening) };
}
