import { useState } from 'react';

import { Section } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Chip, ChipRow } from '@/components/controls/chip';
import { Notice } from '@/components/feedback/notice';
import { Amount } from '@/components/text/amount';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog } from '@/hooks/use-vault';

import { type Loan, loanStatement } from '../loans.repository';
import { useOpenDetail } from '../use-details';
import type { Scope } from '../views.repository';
import { nameOf } from '../wording';
import { DEBT_SIDES, LoanStatements } from './loan-statements';

/** The loans of one currency at a time: their statements, and then who owes whom at the end. */
export function LoansSection({ loans, scope }: { loans: readonly Loan[]; scope: Scope }) {
  const catalog = useCatalog();
  const figures = useFigures();
  const open = useOpenDetail();
  const [wanted, setWanted] = useState(catalog.baseCurrency);
  const currencies = [...new Set(loans.map((loan) => loan.currency))].sort(
    (one, other) =>
      Number(other === catalog.baseCurrency) - Number(one === catalog.baseCurrency) ||
      one.localeCompare(other),
  );
  const currency = currencies.includes(wanted) ? wanted : currencies[0];
  if (!currency) {
    return (
      <Section title="Loans">
        <Notice icon="loan" message="No loans were open in this period. Record one on the People tab." />
      </Section>
    );
  }

  const selection = { ...scope.filters, range: scope.range, currency };
  const own = loans.filter((loan) => loan.currency === currency);
  const rows = [...catalog.people.keys(), null].flatMap((personId) =>
    (['lent', 'borrowed'] as const).flatMap((direction) => {
      const theirs = own.filter((loan) => loan.personId === personId && loan.debt.direction === direction);
      return theirs.length > 0 ? { personId, direction, closing: loanStatement(theirs).closing } : [];
    }),
  );

  return (
    <Section title="Loans" caption="Kept apart from income and spending">
      {currencies.length > 1 && (
        <ChipRow label="Currency" scroll>
          {currencies.map((each) => (
            <Chip key={each} label={each} selected={each === currency} onPress={() => setWanted(each)} />
          ))}
        </ChipRow>
      )}
      <LoanStatements loans={own} selection={selection} />
      <GrowingCard>
        {rows.map(({ personId, direction, closing }) => {
          const title = nameOf(catalog, 'person', personId);
          return (
            <ListRow
              key={`${personId} ${direction}`}
              icon="loan"
              tone={direction === 'lent' ? 'in' : 'out'}
              title={title}
              subtitle={DEBT_SIDES[direction]}
              label={figures.spoken(
                `${title}, ${DEBT_SIDES[direction]}, ${figures.amount(closing, currency)}`,
              )}
              trailing={<Amount value={closing} currency={currency} />}
              onPress={() =>
                open({ kind: 'loans', title, selection: { ...selection, personIds: [personId] } })
              }
            />
          );
        })}
      </GrowingCard>
    </Section>
  );
}
