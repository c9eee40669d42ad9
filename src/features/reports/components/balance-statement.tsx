import { useCatalog } from '@/hooks/use-vault';
import type { Day } from '@/ledger/calendar';
import type { Flow } from '@/ledger/flows';

import { type Holdings, type Statement, tallyOf } from '../balances.repository';
import { balanceDetail, sideDetail } from '../details';
import { eveOf } from '../periods';
import { valuationOf } from '../selection';
import { StatementCard, type StatementLine } from './statement-card';

const OTHER_MOVES: [string, Flow[]][] = [
  ['Transfers', ['transfersIn', 'transfersOut']],
  ['Loans', ['debtIn', 'debtOut']],
  ['Adjustments', ['adjustedIn', 'adjustedOut']],
];

/** From the opening to the closing balance. A line shows when it has transactions, whatever they add up to. */
export function BalanceStatement({ statement, holdings }: { statement: Statement; holdings: Holdings }) {
  const { wallets, currency } = valuationOf(useCatalog(), holdings);
  const { range } = holdings;
  const { opening, flows, rates, closing } = statement;
  const level = (label: string, day: Day) => ({
    label,
    level: true,
    opens: balanceDetail(label, holdings, day),
  });
  const lines: StatementLine[] = [
    { ...level('Opening balance', eveOf(range)), value: opening },
    { label: 'Income', value: flows.income.value, tone: 'in', opens: sideDetail('income', holdings) },
    { label: 'Spending', value: flows.expense.value, tone: 'out', opens: sideDetail('expense', holdings) },
  ];
  for (const [label, moves] of OTHER_MOVES) {
    const { value, count } = tallyOf(statement, moves);
    const selection = { ...holdings, flows: moves };
    if (count > 0) lines.push({ label, value, opens: { kind: 'moved', title: label, selection } });
  }
  if (wallets.some((wallet) => wallet.currency !== currency)) {
    lines.push({ label: 'Rate changes', value: rates, opens: { kind: 'rates', holdings } });
  }
  lines.push({ ...level('Closing balance', range.to), value: closing, result: true });
  return <StatementCard title={`Statement in ${currency}`} lines={lines} currency={currency} />;
}
