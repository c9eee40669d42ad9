import { type DayRange, type Day, FIRST_DAY } from '@/ledger/calendar';
import type { Debt } from '@/ledger/records';

import type { Holdings } from './balances.repository';
import type { Side } from './flows.repository';
import { type Loan, type LoanStatement, owedAtEnd } from './loans.repository';
import { eveOf } from './periods';
import type { Selection } from './selection';

/** A figure, and the way to the transactions that make it. */
export type FigureDetail = {
  /** `moved` is a sum over the range. `owed` and `balance` stand at its end, and ignore the free window. */
  kind: 'moved' | 'owed' | 'balance';
  title: string;
  selection: Selection;
  /** Money that left is shown as a positive figure. */
  outgoing?: boolean;
  /** Makes the figure income or spending, which has a trend. */
  side?: Side;
};

/** A page that a report opens. */
export type Detail =
  | FigureDetail
  | { kind: 'rates'; holdings: Holdings }
  | { kind: 'wallet'; walletId: string; range: DayRange }
  | { kind: 'loans'; title: string; selection: Selection & { currency: string } };

export const SIDE_NAMES = { income: 'Income', expense: 'Spending' };

export const sideDetail = (side: Side, selection: Selection, title = SIDE_NAMES[side]): FigureDetail => ({
  kind: 'moved',
  title,
  selection: { ...selection, flows: [side] },
  outgoing: side === 'expense',
  side,
});

export const netDetail = (selection: Selection): FigureDetail => ({
  kind: 'moved',
  title: 'Net',
  selection: { ...selection, flows: ['income', 'expense'] },
});

export const balanceDetail = (title: string, { walletIds, currency }: Holdings, to: Day): FigureDetail => ({
  kind: 'balance',
  title,
  selection: { walletIds, currency, range: { from: FIRST_DAY, to } },
});

export const LOAN_LINES = {
  lent: {
    opening: 'Owed to me at the start',
    added: 'Lent',
    repaid: 'Repaid to me',
    closing: 'Owed to me at the end',
    overdue: 'Overdue to me',
  },
  borrowed: {
    opening: 'I owed at the start',
    added: 'Borrowed',
    repaid: 'Repaid by me',
    closing: 'I owe at the end',
    overdue: 'Overdue from me',
  },
} satisfies Record<Debt['direction'], Record<keyof LoanStatement, string>>;

/** A debt that was settled by then adds nothing to what is owed, so its transactions are left out. */
const BEHIND_LINE: Record<keyof LoanStatement, (loan: Loan) => boolean> = {
  opening: (loan) => loan.opening !== 0n,
  added: () => true,
  repaid: () => true,
  closing: (loan) => owedAtEnd(loan) !== 0n,
  overdue: (loan) => loan.pastDue && owedAtEnd(loan) !== 0n,
};

export function loanDetail(
  line: keyof LoanStatement,
  direction: Debt['direction'],
  loans: readonly Loan[],
  { range, currency }: Selection,
): FigureDetail {
  const title = LOAN_LINES[direction][line];
  const debtIds = loans.filter(BEHIND_LINE[line]).map(({ debt }) => debt.id);
  if (line === 'added' || line === 'repaid') {
    const outgoing = (line === 'added') === (direction === 'lent');
    const flows = [outgoing ? 'debtOut' : 'debtIn'] as const;
    return { kind: 'moved', title, selection: { debtIds, currency, range, flows }, outgoing };
  }
  const to = line === 'opening' ? eveOf(range) : range.to;
  const selection = { debtIds, currency, range: { from: FIRST_DAY, to } };
  return { kind: 'owed', title, selection, outgoing: direction === 'lent' };
}
