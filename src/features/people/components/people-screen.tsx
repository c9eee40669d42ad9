import { router } from 'expo-router';
import { useState } from 'react';

import { CardList } from '@/components/cards/card-list';
import { IconButton } from '@/components/controls/button';
import { Segment } from '@/components/controls/segment';
import { AddTile } from '@/components/controls/tile';
import { EmptyState, Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text/text';
import { OlderWithheld } from '@/features/history/components/older-withheld';
import { LabelList } from '@/features/labels/components/label-list';
import { NotInTotal } from '@/features/rates/components/not-in-total';
import { DEBT_SIDES, DIRECTIONS, personOf } from '@/features/reports/debt-wording';
import { useCatalog, useLedgerQuery } from '@/hooks/use-vault';
import { codeText } from '@/ledger/currency';

import { SIDES } from '../debt-display';
import { type DebtOverview, debtOverview } from '../debt-views';
import { DebtRow } from './debt-row';
import { OwedCard } from './owed-card';

const LISTS = [
  { value: 'unsettled', label: 'Open' },
  { value: 'settled', label: 'Settled' },
  { value: 'everyone', label: 'Everyone' },
] as const;

type ListName = (typeof LISTS)[number]['value'];

const addDebt = () => router.navigate('/debt-form');

function Totals({ overview: { totals, unrated } }: { overview: DebtOverview }) {
  const { baseCurrency } = useCatalog();
  return (
    <>
      <OwedCard {...totals} currency={baseCurrency} />
      <NotInTotal wallets={unrated.flatMap((currency) => (currency ? { name: codeText(currency) } : []))} />
      {unrated.includes(null) && (
        <Text variant="caption" tone="soft" centered>
          Debts of a deleted wallet are not in total.
        </Text>
      )}
    </>
  );
}

function Ending({ overview, list }: { overview: DebtOverview; list: ListName }) {
  const { people } = useCatalog();
  if (list === 'everyone')
    return <LabelList labels={[...people.values()]} onOpen={({ id }) => router.navigate(`/person/${id}`)} />;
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

/** The chosen list, until a debt is added or reopened while Settled shows, where it would not be seen. */
function useChosenList(openCount: number | undefined) {
  const [chosen, onChoose] = useState<ListName>('unsettled');
  const [known, setKnown] = useState(0);
  if (openCount !== undefined && openCount !== known) {
    setKnown(openCount);
    if (openCount > known && chosen === 'settled') onChoose('unsettled');
  }
  return { chosen, onChoose };
}

type DebtsProps = { overview: DebtOverview; chosen: ListName; onChoose: (list: ListName) => void };

function Debts({ overview, chosen, onChoose }: DebtsProps) {
  const catalog = useCatalog();
  const offered = {
    unsettled: true,
    settled: overview.settled.length > 0 || overview.hasOlder,
    everyone: catalog.people.size > 0,
  };
  const options = LISTS.filter(({ value }) => offered[value]);
  const list = offered[chosen] ? chosen : 'unsettled';
  return (
    <CardList
      groups={DIRECTIONS.map((direction) => ({
        title: list === 'settled' ? SIDES[direction].opening : DEBT_SIDES[direction],
        rows: list === 'everyone' ? [] : overview[list].filter(({ debt }) => debt.direction === direction),
      }))}
      keyOf={({ debt }) => debt.id}
      renderRow={(balance) => <DebtRow balance={balance} title={personOf(catalog, balance.debt)} />}
      header={
        <>
          <Totals overview={overview} />
          {options.length > 1 && <Segment label="Show" options={options} value={list} onChange={onChoose} />}
        </>
      }
      footer={<Ending overview={overview} list={list} />}
    />
  );
}

export function PeopleScreen() {
  const query = useLedgerQuery(['debts'], debtOverview);
  const choice = useChosenList(query.data?.unsettled.length);
  function add() {
    choice.onChoose('unsettled');
    addDebt();
  }
  return (
    <Screen
      title="People"
      actions={<IconButton icon="personAdd" label="Add debt" onPress={add} />}
      scroll={query.isError || !query.data}
    >
      <Loaded query={query}>{(overview) => <Debts overview={overview} {...choice} />}</Loaded>
    </Screen>
  );
}
