import type { Tone } from '@/constants/theme';
import type { Catalog } from '@/ledger/catalog';
import type { Flow } from '@/ledger/flows';
import type { Money } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

import type { Holdings, Statement } from './balances.repository';
import {
  aheadDetail,
  balanceDetail,
  closingDetail,
  type Detail,
  type LoanSelection,
  owedDetail,
  sideDetail,
} from './details';
import { type Loan, LOAN_LINES, type LoanLine, loanTotal } from './loans.repository';
import { eveOf } from './periods';
import { valuationOf } from './selection';
import { totalOf } from './tally';

export type StatementLine = {
  label: string;
  value: Money;
  /** A level stands at a date. Any other line moves it, and shows its sign. */
  level?: boolean;
  /** Draws the rule of a sum above the line. */
  result?: boolean;
  tone?: Tone | 'bySign';
  opens?: Detail;
};

const OTHER_MOVES: [Flow, string][] = [
  ['transfersIn', 'Transfers in'],
  ['transfersOut', 'Transfers out'],
  ['debtIn', 'Loans in'],
  ['debtOut', 'Loans out'],
];
// One line, since the way an adjustment went depends on amounts, which may be hidden.
const ADJUSTMENTS: Flow[] = ['adjustedIn', 'adjustedOut'];

/** From the opening to the closing balance. A line shows when something is behind it, whatever that adds up to. */
export function balanceLines(catalog: Catalog, statement: Statement, holdings: Holdings): StatementLine[] {
  const { wallets, currency } = valuationOf(catalog, holdings);
  const { opening, opened, flows, ahead, rates, closing } = statement;
  const titled = (opens: Detail & { title: string }, value: Money) => ({ label: opens.title, value, opens });
  function moved(title: string, chosen: Flow[]) {
    const { value, count } = totalOf(chosen.map((flow) => flows[flow]));
    return count > 0 && titled({ kind: 'moved', title, selection: { ...holdings, flows: chosen } }, value);
  }
  const lines: (StatementLine | false)[] = [
    { ...titled(balanceDetail('Opening balance', holdings, eveOf(holdings.range)), opening), level: true },
    opened.count > 0 && {
      label: opened.count > 1 ? 'Wallets opened' : 'Wallet opened',
      value: opened.value,
      opens: { kind: 'opened', holdings },
    },
    { ...titled(sideDetail('income', holdings), flows.income.value), tone: 'in' },
    { ...titled(sideDetail('expense', holdings), flows.expense.value), tone: 'out' },
    ...OTHER_MOVES.map(([flow, title]) => moved(title, [flow])),
    moved('Adjustments', ADJUSTMENTS),
    ahead.count > 0 && titled(aheadDetail(holdings), ahead.value),
    wallets.some((wallet) => wallet.currency !== currency) && {
      label: 'Rate changes',
      value: rates,
      opens: { kind: 'rates', holdings },
    },
    { ...titled(closingDetail('Closing balance', holdings, statement), closing), level: true, result: true },
  ];
  return lines.filter((line) => line !== false);
}

const LOAN_LABELS: Record<Debt['direction'], Record<LoanLine, string>> = {
  lent: {
    opening: 'Owed to me at the start',
    earlier: 'Already owed to me',
    loan: 'Lent',
    repayment: 'Repaid to me',
    forgiven: 'Forgiven by me',
    ahead: 'Dated ahead',
    closing: 'Owed to me at the end',
    overdue: 'Overdue to me',
  },
  borrowed: {
    opening: 'I owed at the start',
    earlier: 'I already owed',
    loan: 'Borrowed',
    repayment: 'Repaid by me',
    forgiven: 'I was forgiven',
    ahead: 'Dated ahead',
    closing: 'I owe at the end',
    overdue: 'Overdue from me',
  },
};
const RARE_LINES: LoanLine[] = ['earlier', 'forgiven', 'ahead'];
const LEVELS: LoanLine[] = ['opening', 'closing', 'overdue'];

/** The statement of loans that share a currency and a direction. */
export function loanLines(
  loans: readonly Loan[],
  direction: Debt['direction'],
  selection: LoanSelection,
): StatementLine[] {
  return LOAN_LINES.flatMap((line) => {
    const [label, value] = [LOAN_LABELS[direction][line], loanTotal(loans, line)];
    const opens = owedDetail(label, line, loans, selection);
    if (RARE_LINES.includes(line) && opens.debtIds.length === 0) return [];
    const tone = line !== 'overdue' ? undefined : value > 0n ? 'warning' : 'soft';
    return { label, value, opens, tone, level: LEVELS.includes(line), result: line === 'closing' };
  });
}
