import { router } from 'expo-router';

import { Section } from '@/components/cards/card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Amount } from '@/components/text/amount';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';

import { type Filters, valuationOf } from '../selection';
import { readUnrated, type Scope } from '../views.repository';

/** What a report leaves out for want of a rate. A row filters the report to that currency's wallets. */
export function UnratedSection({ scope, onFilter }: { scope: Scope; onFilter: (filters: Filters) => void }) {
  const catalog = useCatalog();
  const figures = useFigures();
  const { data: rows } = useLedgerQuery(
    ['report', 'unrated', scope],
    (reader) => readUnrated(reader, scope),
    {
      keepPrevious: true,
    },
  );
  if (!rows?.length) return null;
  return (
    <Section title="Not in total" caption="Reported in their own currency">
      <GrowingCard first={3}>
        {rows.map(({ selection, income, expense }) => {
          const { wallets, currency, filter } = valuationOf(catalog, selection);
          const names = wallets.map(({ name }) => name).join(', ');
          const said = `spending ${figures.amount(expense.value, currency)}, income ${figures.amount(income.value, currency)}`;
          return (
            <ListRow
              key={currency}
              icon="rate"
              tone="warning"
              title={codeText(currency)}
              subtitle={names}
              label={figures.spoken(`Report in ${codeText(currency)}, ${names}, ${said}`)}
              trailing={
                <>
                  {expense.count > 0 && (
                    <Amount signed tone="out" value={-expense.value} currency={currency} />
                  )}
                  {income.count > 0 && <Amount signed tone="in" value={income.value} currency={currency} />}
                </>
              }
              chevron
              onPress={() => onFilter({ ...scope.filters, walletIds: filter.walletIds })}
            />
          );
        })}
      </GrowingCard>
      <Button variant="secondary" icon="rate" label="Add a rate" onPress={() => router.navigate('/rates')} />
    </Section>
  );
}
