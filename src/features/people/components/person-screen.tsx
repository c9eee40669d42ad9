import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/controls/button';
import { Loaded, NotHere } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { OlderWithheld } from '@/features/history/components/older-withheld';
import { PostingList } from '@/features/history/components/posting-list';
import { LabelSheet } from '@/features/labels/components/label-sheet';
import { EventRow } from '@/features/reports/components/event-row';
import { goBack } from '@/hooks/go-back';
import { useFigures } from '@/hooks/use-figures';
import { useLedgerQuery, useVault } from '@/hooks/use-vault';
import { ZERO } from '@/ledger/money';
import { daySchema } from '@/ledger/records';

import { SIDES } from '../debt-display';
import { type PersonView, readPerson } from '../person.repository';
import { PersonSummary } from './person-summary';
import { RecordPayment } from './record-payment';

function PersonDetail({ view }: { view: PersonView }) {
  const { person, unsettled, unmoved } = view;
  const vault = useVault();
  const figures = useFigures();
  const [editing, setEditing] = useState(false);
  const owed = unsettled.filter(({ remaining }) => remaining > ZERO);
  const extraRows = unmoved.map(({ event, currency }) => {
    const { id, direction, note } = event.debt;
    const details = [SIDES[direction].opening, note && figures.note(note)];
    return {
      key: id + event.kind,
      day: event.day,
      node: (
        <EventRow
          event={event}
          currency={currency}
          details={details}
          onPress={() => router.navigate(`/debts/${id}`)}
        />
      ),
    };
  });
  return (
    <Screen
      title={person.name}
      leading="back"
      actions={<IconButton icon="edit" label="Edit person" onPress={() => setEditing(true)} />}
      scroll={false}
      footer={owed.length > 0 && <RecordPayment person={person} balances={owed} />}
    >
      <PostingList
        filter={{ personIds: [person.id] }}
        extraRows={extraRows}
        empty={view.hasOlder ? <OlderWithheld what="Settled debts" /> : undefined}
        header={<PersonSummary view={view} />}
      />
      {editing && (
        <LabelSheet
          kind="person"
          label={person}
          onClose={() => setEditing(false)}
          onGone={() => vault.signal.aborted || goBack()}
        />
      )}
    </Screen>
  );
}

/** Reports pass their period, so that the figure tapped there is on the page. */
export type PersonParams = { id: string; from?: string; to?: string };

export function PersonScreen({ id, ...given }: PersonParams) {
  const [from, to] = [given.from, given.to].map((day) => daySchema.safeParse(day).data);
  const period = from && to ? { from, to } : undefined;
  const query = useLedgerQuery(['person', id, period], (reader) => readPerson(reader, id, period), {
    keepPrevious: true,
  });
  if (query.data && !query.isError) return <PersonDetail view={query.data} />;
  return (
    <Screen title="Person" leading="back">
      <Loaded query={query}>{() => <NotHere icon="person" what="person" />}</Loaded>
    </Screen>
  );
}
