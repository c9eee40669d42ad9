import { ZERO } from '@/ledger/money';

import { LOAN_LINES, loanDetail } from '../details';
import { type Loan, loanStatement } from '../loans.repository';
import type { Selection } from '../selection';
import { StatementCard } from './statement-card';

export const DEBT_SIDES = { lent: 'Owed to me', borrowed: 'I owe' };

/** A statement for each direction in which these loans of one currency run. */
export function LoanStatements({
  loans,
  selection,
}: {
  loans: readonly Loan[];
  selection: Selection & { currency: string };
}) {
  return (['lent', 'borrowed'] as const).map((direction) => {
    const own = loans.filter(({ debt }) => debt.direction === direction);
    if (own.length === 0) return null;
    const statement = loanStatement(own);
    const line = (name: keyof typeof statement) => ({
      label: LOAN_LINES[direction][name],
      value: statement[name],
      opens: loanDetail(name, direction, own, selection),
    });
    return (
      <StatementCard
        key={direction}
        title={DEBT_SIDES[direction]}
        currency={selection.currency}
        lines={[
          { ...line('opening'), level: true },
          line('added'),
          { ...line('repaid'), value: -statement.repaid },
          { ...line('closing'), level: true, result: true },
          { ...line('overdue'), level: true, tone: statement.overdue > ZERO ? 'warning' : 'soft' },
        ]}
      />
    );
  });
}
