import { sql } from 'drizzle-orm';

import { fromLimbs, LIMB_SUMS, type Limbs } from '@/database/columns';
import { openingFlow } from '@/database/debts';
import { dateWithin, matching, visibleRange } from '@/database/posting-filter';
import type { Reader } from '@/database/reader';
import { postings } from '@/database/schema';
import { FIRST_DAY } from '@/ledger/calendar';
import { FLOWS } from '@/ledger/flows';
import { type Money, sum } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

import { eveOf } from './periods';
import type { Selection } from './selection';

/** One debt within a period. What is owed is positive, whichever way the debt runs. */
export type Loan = {
  debt: Debt;
  /** Null for a deleted person. */
  personId: string | null;
  currency: string;
  opening: Money;
  added: Money;
  repaid: Money;
  /** Past its due date at the end of the period, or today if that is sooner. */
  pastDue: boolean;
};

export type LoanStatement = Record<'opening' | 'added' | 'repaid' | 'closing' | 'overdue', Money>;

export const owedAtEnd = ({ opening, added, repaid }: Loan): Money => opening + added - repaid;

/**
 * The debts that were unsettled at some time in the period. A wallet filter keeps the debts made from those
 * wallets, with their repayments into any wallet. What was owed at the start is a balance, and ignores the free window.
 */
export async function loansIn(reader: Reader, { walletIds, personIds, ...rest }: Selection): Promise<Loan[]> {
  const { catalog, books, today } = reader;
  const range = visibleRange(reader, rest.range);
  const live = matching(reader, { walletIds: [...catalog.wallets.keys()] });
  // Both are grouped in the order of postings_by_debt, which then answers alone and without sorting.
  const source = sql`${postings} INDEXED BY postings_by_debt WHERE debt > 0 AND ${live}`;
  const rows = await books.db.values<[debt: number, flow: number | null, ...Limbs]>(
    sql`SELECT debt, NULL, ${LIMB_SUMS} FROM ${source} AND ${dateWithin({ from: FIRST_DAY, to: eveOf(range) })}
        GROUP BY debt HAVING sum(l0) OR sum(l1) OR sum(l2) OR sum(l3)
        UNION ALL
        SELECT debt, flow, ${LIMB_SUMS} FROM ${source} AND ${dateWithin(range)} GROUP BY debt, flow`,
  );
  const asOf = range.to < today ? range.to : today;
  const loans = new Map<Debt, Loan>();
  for (const row of rows) {
    const debt = catalog.debts.get(books.index.idOf(row[0]) ?? '');
    const wallet = debt && catalog.wallets.get(debt.walletId);
    if (!wallet) continue;
    let loan = loans.get(debt);
    if (!loan) {
      const personId = catalog.people.has(debt.personId) ? debt.personId : null;
      const pastDue = debt.dueDate !== null && debt.dueDate < asOf;
      loan = { debt, personId, currency: wallet.currency, opening: 0n, added: 0n, repaid: 0n, pastDue };
      loans.set(debt, loan);
    }
    const moved = fromLimbs(row[2], row[3], row[4], row[5]);
    const owed = debt.direction === 'lent' ? -moved : moved;
    if (row[1] === null) loan.opening += owed;
    else if (FLOWS[row[1]] === openingFlow(debt)) loan.added += owed;
    else loan.repaid -= owed;
  }
  return [...loans.values()].filter(
    ({ debt, personId, opening, added, repaid }) =>
      (opening || added || repaid) &&
      (walletIds?.includes(debt.walletId) ?? true) &&
      (personIds?.includes(personId) ?? true),
  );
}

/** For loans of one currency and one direction. */
export const loanStatement = (loans: readonly Loan[]): LoanStatement => ({
  opening: sum(loans.map(({ opening }) => opening)),
  added: sum(loans.map(({ added }) => added)),
  repaid: sum(loans.map(({ repaid }) => repaid)),
  closing: sum(loans.map(owedAtEnd)),
  overdue: sum(loans.filter(({ pastDue }) => pastDue).map(owedAtEnd)),
});
