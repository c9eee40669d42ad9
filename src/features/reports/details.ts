import { type DayRange, type Day, FIRST_DAY, LAST_DAY } from '@/ledger/calendar';

import type { Holdings, Statement } from './balances.repository';
import type { Side } from './flows.repository';
import type { Loan, LoanLine, OwedSelection } from './loans.repository';
import { daysAfter, eveOf } from './periods';
import type { Selection } from './selection';

/** A figure, and the way to the transactions that make it. */
export type FigureDetail = {
  /** `moved` is a sum over the range. A `balance` stands at its end, and ignores the free window. */
  kind: 'moved' | 'balance';
  title: string;
  selection: Selection;
  /** Money that left is shown as a positive figure. */
  outgoing?: boolean;
  /** Makes the figure income or spending, which has a trend. */
  side?: Side;
};

export type OwedDetail = OwedSelection & { kind: 'owed'; title: string; currency: string };

export type LoanSelection = { range: DayRange; currency: string };

export type ByWalletDetail = { kind: 'rates' | 'opened'; holdings: Holdings };

export type ReportPage = FigureDetail | OwedDetail | ByWalletDetail;

/** What a figure opens: the entries behind it, a wallet's statement or a person's page. */
export type Detail = ReportPage | { kind: 'wallet' | 'person'; id: string; range: DayRange };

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

export const closingDetail = (title: string, holdings: Holdings, { ahead }: Statement): FigureDetail =>
  balanceDetail(title, holdings, ahead.count > 0 ? LAST_DAY : holdings.range.to);

export const aheadDetail = (holdings: Holdings): FigureDetail => ({
  kind: 'moved',
  title: 'Dated ahead',
  selection: { ...holdings, range: daysAfter(holdings.range) },
});

/** A debt that adds nothing to the line, such as one settled by then, is left out with its events. */
export function owedDetail(
  title: string,
  line: LoanLine,
  loans: readonly Loan[],
  { range, currency }: LoanSelection,
): OwedDetail {
  const debtIds = loans.filter((loan) => loan[line] !== 0n).map(({ debt }) => debt.id);
  const detail = { kind: 'owed', title, currency, debtIds } as const;
  switch (line) {
    case 'opening':
      return { ...detail, range: { from: FIRST_DAY, to: eveOf(range) } };
    case 'ahead':
      return { ...detail, range: daysAfter(range) };
    case 'closing':
    case 'overdue':
      return {
        ...detail,
        range: { from: FIRST_DAY, to: loans.some(({ ahead }) => ahead) ? LAST_DAY : range.to },
      };
    default:
      return { ...detail, range, only: line };
  }
}
