import { DEBT_SIDES, DIRECTIONS } from '../debt-wording';
import type { LoanSelection } from '../details';
import type { Loan } from '../loans.repository';
import { loanLines } from '../statement-lines';
import { StatementCard } from './statement-card';

/** A statement for each direction in which these loans of one currency run. */
export function LoanStatements({ loans, selection }: { loans: readonly Loan[]; selection: LoanSelection }) {
  return DIRECTIONS.map((direction) => {
    const own = loans.filter(({ debt }) => debt.direction === direction);
    return (
      own.length > 0 && (
        <StatementCard
          key={direction}
          title={DEBT_SIDES[direction]}
          currency={selection.currency}
          lines={loanLines(own, direction, selection)}
        />
      )
    );
  });
}
