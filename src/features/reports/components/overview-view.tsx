import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, Section } from '@/components/cards/card';
import { Pair } from '@/components/cards/figure-card';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { BelowFold } from '@/components/layout/below-fold';
import { useLedgerQuery } from '@/hooks/use-vault';

import { netDetail, SIDE_NAMES, sideDetail } from '../details';
import { netOf } from '../flows.repository';
import { periodText } from '../periods';
import { isNarrowed } from '../selection';
import { type Overview, readOverview, type Scope } from '../views.repository';
import { BalanceChart } from './balance-chart';
import { BalanceStatement } from './balance-statement';
import { FigureButton } from './figure-button';
import { StatementCard } from './statement-card';
import { SIDE_TONES, TrendChart } from './trend-chart';

const SIDES = ['income', 'expense'] as const;

type Props = { overview: Overview };

function Summary({ overview: { now, before, selection, currency } }: Props) {
  const [income, spending] = SIDES.map((side) => (
    <FigureButton
      key={side}
      label={SIDE_NAMES[side]}
      swatch={SIDE_TONES[side]}
      value={now[side].value}
      currency={currency}
      change={
        before && { now: now[side].value, before: before[side].value, lessIsBetter: side === 'expense' }
      }
      opens={sideDetail(side, selection)}
    />
  ));
  return (
    <Card hero role="group" aria-label="Summary" style={styles.summary}>
      <FigureButton
        label="Net"
        variant="hero"
        signed
        tone="bySign"
        value={netOf(now)}
        currency={currency}
        change={before && { now: netOf(now), before: netOf(before) }}
        opens={netDetail(selection)}
      />
      <Divider />
      <Pair left={income} right={spending} />
    </Card>
  );
}

function PeriodBefore({ overview: { before, earlier: selection, currency } }: Props) {
  if (!before || !selection) return null;
  return (
    <Section title="Period before" caption={periodText(selection.range)}>
      <StatementCard
        title="Period before"
        currency={currency}
        lines={[
          { label: 'Income', value: before.income.value, opens: sideDetail('income', selection) },
          { label: 'Spending', value: -before.expense.value, opens: sideDetail('expense', selection) },
          { label: 'Net', value: netOf(before), result: true, opens: netDetail(selection) },
        ]}
      />
    </Section>
  );
}

function Figures({ overview, unrated }: Props & { unrated: ReactNode }) {
  const { selection, holdings, now, line, bars, statement } = overview;
  const caption = isNarrowed(selection) ? 'Whole wallets, whatever the category or person' : undefined;
  return (
    <>
      <Summary overview={overview} />
      <Section title="Balance" caption={caption}>
        <BalanceChart points={line} holdings={holdings} ahead={statement.ahead} />
      </Section>
      <BelowFold>
        {unrated}
        <Section title="Income and spending">
          {now.income.count + now.expense.count > 0 ? (
            <TrendChart points={bars} sides={SIDES} selection={selection} />
          ) : (
            <EmptyState
              icon="reports"
              title="Nothing in this period"
              message="Income and spending are drawn here. Transfers and loans are neither."
              action={{ label: 'Add a transaction', onPress: () => router.navigate('/transaction-form') }}
            />
          )}
        </Section>
        <Section title="What moved the balance" caption={caption}>
          <BalanceStatement statement={statement} holdings={holdings} />
        </Section>
        <PeriodBefore overview={overview} />
      </BelowFold>
    </>
  );
}

export function OverviewView({ scope, unrated }: { scope: Scope; unrated: ReactNode }) {
  const query = useLedgerQuery(['report', 'overview', scope], (reader) => readOverview(reader, scope), {
    keepPrevious: true,
  });
  return <Loaded query={query}>{(overview) => <Figures overview={overview} unrated={unrated} />}</Loaded>;
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
});
