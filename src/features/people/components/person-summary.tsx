import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Section } from '@/components/cards/card';
import { Pair } from '@/components/cards/figure-card';
import { GrowingCard } from '@/components/cards/growing-card';
import { ShareTextButton } from '@/components/overlays/share-text-sheet';
import { FigureText } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import { space } from '@/constants/theme';
import type { DebtBalance } from '@/database/debts';
import { FigureButton } from '@/features/reports/components/figure-button';
import { sideDetail } from '@/features/reports/details';
import { periodText } from '@/features/reports/periods';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useToday } from '@/hooks/use-vault';
import { magnitude, ZERO } from '@/ledger/money';
import type { Debt } from '@/ledger/records';

import { debtTitle } from '../debt-display';
import { totalRemaining } from '../payment-split';
import { personStatement } from '../person-statement';
import { byCurrency, type PersonView } from '../person.repository';
import { ButtonPair } from './button-pair';
import { DebtRow } from './debt-row';
import { OwedCard } from './owed-card';

/** What each owes the other, a currency at a time. */
function Standing({ unsettled }: { unsettled: readonly DebtBalance[] }) {
  const { baseCurrency } = useCatalog();
  const figures = useFigures();
  if (unsettled.length === 0) return <OwedCard lent={ZERO} borrowed={ZERO} currency={baseCurrency} />;
  return byCurrency(unsettled, baseCurrency).map(({ currency, lent, borrowed }) => {
    const net = totalRemaining(lent) - totalRemaining(borrowed);
    const who = figures.hidden || net === ZERO ? '' : net < ZERO ? ', I owe' : ', owes me';
    return (
      currency && (
        <Fragment key={currency}>
          <OwedCard lent={totalRemaining(lent)} borrowed={totalRemaining(borrowed)} currency={currency} />
          {lent.length > 0 && borrowed.length > 0 && (
            <FigureText variant="caption" tone="soft" centered>
              {`On balance${who} ${figures.amount(magnitude(net), currency)}`}
            </FigureText>
          )}
        </Fragment>
      )
    );
  });
}

function DebtSection({ title, balances, first }: { title: string; balances: DebtBalance[]; first: number }) {
  const today = useToday();
  if (balances.length === 0) return null;
  return (
    <Section title={title}>
      <GrowingCard first={first}>
        {balances.map((balance) => (
          <DebtRow key={balance.debt.id} balance={balance} title={debtTitle(balance, today)} />
        ))}
      </GrowingCard>
    </Section>
  );
}

const DEALINGS = {
  expense: { label: 'Spent with', tone: 'out' },
  income: { label: 'Received from', tone: 'in' },
} as const;

function Dealings({ view: { person, dealings } }: { view: PersonView }) {
  const { baseCurrency } = useCatalog();
  if (!dealings[0]) return null;
  return (
    <Section title="Spending and income" caption={periodText(dealings[0].selection.range)}>
      {dealings.map(({ selection, ...sides }) => {
        const currency = selection.currency ?? baseCurrency;
        const figure = (side: keyof typeof DEALINGS) => (
          <FigureButton
            {...DEALINGS[side]}
            value={sides[side].value}
            currency={currency}
            opens={sideDetail(side, selection, `${DEALINGS[side].label} ${person.name}`)}
          />
        );
        return (
          <Card key={currency}>
            <Pair left={figure('expense')} right={figure('income')} />
          </Card>
        );
      })}
    </Section>
  );
}

/** All of a person's page above the timeline. */
export function PersonSummary({ view }: { view: PersonView }) {
  const add = (direction: Debt['direction']) =>
    router.navigate({ pathname: '/debt-form', params: { direction, personId: view.person.id } });
  return (
    <View style={styles.sections}>
      <View style={styles.top}>
        <Standing unsettled={view.unsettled} />
        <ButtonPair
          left={{ icon: 'out', label: 'Lend', onPress: () => add('lent') }}
          right={{ icon: 'in', label: 'Borrow', onPress: () => add('borrowed') }}
        />
        {view.unsettled.length + view.settled.length > 0 && (
          <ShareTextButton
            title="Share statement"
            compose={(reader, figures) => personStatement(reader, figures, view.person)}
          />
        )}
      </View>
      <DebtSection title="Open debts" balances={view.unsettled} first={8} />
      <DebtSection title="Settled debts" balances={view.settled} first={3} />
      <Dealings view={view} />
      <Text role="heading" aria-level={2} variant="section" style={styles.timeline}>
        Timeline
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.lg },
  top: { gap: 12 },
  timeline: { marginBottom: -space.sm },
});
