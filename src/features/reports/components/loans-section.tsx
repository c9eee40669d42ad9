import { useState } from 'react';

import { Section } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Chip, ChipRow } from '@/components/controls/chip';
import { Notice } from '@/components/feedback/notice';
import { Amount } from '@/components/text/amount';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useToday } from '@/hooks/use-vault';
import type { Catalog } from '@/ledger/catalog';
import { codeText } from '@/ledger/currency';
import type { Debt } from '@/ledger/records';

import type { Holdings } from '../balances.repository';
import { DEBT_SIDES, personOf } from '../debt-wording';
import { type Detail, owedDetail } from '../details';
import { type Loan, loanTotal } from '../loans.repository';
import { useOpenDetail } from '../use-details';
import { LoanStatements } from './loan-statements';

/** Each person's loans in each direction, by name. A person who has been deleted keeps a row. */
function accountsOf(catalog: Catalog, loans: readonly Loan[]) {
  const accounts = new Map<string, { key: string; name: string; debt: Debt; loans: Loan[] }>();
  for (const loan of loans) {
    const { debt } = loan;
    const key = `${debt.personId} ${debt.direction}`;
    const account = accounts.get(key) ?? { key, name: personOf(catalog, debt), debt, loans: [] };
    accounts.set(key, account);
    account.loans.push(loan);
  }
  return [...accounts.values()].sort(
    (one, other) => one.name.localeCompare(other.name) || other.key.localeCompare(one.key),
  );
}

/** The loans of one currency at a time: their statements, and then who owes whom at the end. */
export function LoansSection({
  loans,
  holdings: { range, walletIds },
}: {
  loans: readonly Loan[];
  holdings: Holdings;
}) {
  const catalog = useCatalog();
  const today = useToday();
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

  const selection = { range, currency };
  const own = loans.filter((loan) => loan.currency === currency);

  return (
    <Section title="Loans" caption="Kept apart from income and spending">
      {currencies.length > 1 && (
        <ChipRow label="Currency" scroll>
          {currencies.map((each) => (
            <Chip
              key={each}
              label={codeText(each)}
              selected={each === currency}
              onPress={() => setWanted(each)}
            />
          ))}
        </ChipRow>
      )}
      <LoanStatements loans={own} selection={selection} />
      <GrowingCard>
        {accountsOf(catalog, own).map(({ key, name, debt: { personId, direction }, loans: theirs }) => {
          const closing = loanTotal(theirs, 'closing');
          // A person's page says all that is owed today, which an earlier period or a filter does not.
          const opens: Detail =
            range.to >= today && !walletIds && catalog.people.has(personId)
              ? { kind: 'person', id: personId, range }
              : owedDetail(DEBT_SIDES[direction], 'closing', theirs, selection);
          return (
            <ListRow
              key={key}
              icon="loan"
              tone={direction === 'lent' ? 'in' : 'out'}
              title={name}
              subtitle={DEBT_SIDES[direction]}
              label={figures.spoken(
                `${name}, ${DEBT_SIDES[direction]}, ${figures.amount(closing, currency)}`,
              )}
              trailing={<Amount value={closing} currency={currency} />}
              onPress={() => open(opens)}
            />
          );
        })}
      </GrowingCard>
    </Section>
  );
}
