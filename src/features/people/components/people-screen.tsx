import { router } from 'expo-router';
import { useState } from 'react';

import { CardList } from '@/components/cards/card-list';
import { FigureCard } from '@/components/cards/figure-card';
import { IconButton } from '@/components/controls/button';
import { Segment } from '@/components/controls/segment';
import { AddTile } from '@/components/controls/tile';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text/text';
import { OlderWithheld } from '@/features/premium/components/older-withheld';
import { NotInTotal } from '@/features/rates/components/not-in-total';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';

import { SIDES } from '../debt-display';
import { type DebtOverview, debtOverview } from '../debt-views';
import { DebtRow } from './debt-row';

const DIRECTIONS = ['lent', 'borrowed'] as const;
const LISTS = [
  { value: 'unsettled', label: 'Outstanding' },
  { value: 'settled', label: 'Settled' },
] as const;

type ListName = (typeof LISTS)[number]['value'];

const addDebt = () => router.navigate('/debt-form');

function Totals({ overview: { totals, unrated } }: { overview: DebtOverview }) {
  const { baseCurrency } = useCatalog();
  const column = (direction: keyof typeof SIDES) => {
    const { group, tone } = SIDES[direction];
    return { label: group, icon: tone, tone, value: totals[direction], currency: baseCurrency };
  };
  return (
    <>
      <FigureCard left={column('lent')} right={column('borrowed')} />
      <NotInTotal wallets={unrated.flatMap((currency) => (currency ? { name: currency } : []))} />
      {unrated.includes(null) && (
        <Text variant="caption" tone="soft" centered>
          Debts of a deleted wallet are not in total.
        </Text>
      )}
    </>
  );
}

function Ending({ overview, list }: { overview: DebtOverview; list: ListName }) {
  if (list === 'settled') return overview.hasOlder && <OlderWithheld what="Settled debts" />;
  if (overview.unsettled.length > 0) return <AddTile label="Lend or borrow" onPress={addDebt} />;
  return (
    <EmptyState
      icon="loan"
      title="No one owes anything"
      message="Note what you lend or borrow, and when it is due."
      action={{ label: 'Lend or borrow', onPress: addDebt }}
    />
  );
}

type DebtsProps = { overview: DebtOverview; chosen: ListName; onChoose: (list: ListName) => void };

function Debts({ overview, chosen, onChoose }: DebtsProps) {
  const anySettled = overview.settled.length > 0 || overview.hasOlder;
  const list = anySettled ? chosen : 'unsettled';
  const groups =
    list === 'settled'
      ? [{ title: 'Repaid in full', rows: overview.settled }]
      : DIRECTIONS.map((direction) => ({
          title: SIDES[direction].group,
          rows: overview.unsettled.filter(({ debt }) => debt.direction === direction),
        }));
  return (
    <CardList
      groups={groups}
      keyOf={({ debt }) => debt.id}
      renderRow={(balance) => <DebtRow balance={balance} />}
      header={
        <>
          <Totals overview={overview} />
          {anySettled && <Segment label="Show" options={LISTS} value={list} onChange={onChoose} />}
        </>
      }
      footer={<Ending overview={overview} list={list} />}
    />
  );
}

export function PeopleScreen() {
  const [chosen, setChosen] = useState<ListName>('unsettled');
  const query = useLedgerQuery(['debts'], debtOverview);
  return (
    <Screen
      title="People"
      actions={<IconButton icon="personAdd" label="Add debt" onPress={addDebt} />}
      eye
      lock
      scroll={query.isError || !query.data}
    >
      <Loaded query={query}>
        {(overview) => <Debts overview={overview} chosen={chosen} onChoose={setChosen} />}
      </Loaded>
    </Screen>
  );
}
