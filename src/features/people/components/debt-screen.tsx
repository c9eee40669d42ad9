import { router } from 'expo-router';
import { useState } from 'react';

import { RowCard } from '@/components/cards/card';
import { CardList } from '@/components/cards/card-list';
import { SettingsRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import type { DebtEvent } from '@/database/debts';
import { OlderWithheld } from '@/features/history/components/older-withheld';
import { EventRow } from '@/features/reports/components/event-row';
import { personOf } from '@/features/reports/debt-wording';
import { goBack } from '@/hooks/go-back';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useLedgerQuery, useToday, useVault } from '@/hooks/use-vault';
import { dayText } from '@/ledger/day-text';
import { ZERO } from '@/ledger/money';
import { walletName } from '@/ledger/wallet-rules';

import { type DebtView, debtView } from '../debt-views';
import { deleteDebt } from '../debts.service';
import { ButtonPair } from './button-pair';
import { DebtAbsent } from './debt-absent';
import { DebtCard } from './debt-card';
import { ForgiveSheet, UnforgiveDialog } from './forgiving';
import { RepaymentSheet } from './repayment-sheet';

type SummaryProps = { view: DebtView; onEdit: () => void; onForgiving: () => void };

function Summary({ view, onEdit, onForgiving }: SummaryProps) {
  const { debt, remaining } = view;
  const person = useCatalog().people.get(debt.personId);
  const forgiving = debt.forgivenOn
    ? ({ icon: 'undo', label: 'Reopen' } as const)
    : ({ icon: 'done', label: debt.direction === 'lent' ? 'Forgive' : 'Mark forgiven' } as const);
  return (
    <>
      <DebtCard balance={view} />
      {remaining < ZERO && (
        <Notice
          kind="warning"
          message="The repayments add up to more than the loan. Two devices may have recorded the same one: open it to change or delete it."
        />
      )}
      <ButtonPair
        left={{ icon: 'edit', label: 'Edit', onPress: onEdit }}
        right={debt.forgivenOn || remaining > ZERO ? { ...forgiving, onPress: onForgiving } : undefined}
      />
      {person ? (
        <RowCard>
          <SettingsRow
            icon="person"
            title={`Everything with ${person.name}`}
            onPress={() => router.dismissTo(`/person/${person.id}`)}
          />
        </RowCard>
      ) : (
        <Notice
          kind="warning"
          message="The person of this debt has been deleted."
          action={{ label: 'Choose a person', onPress: onEdit }}
        />
      )}
    </>
  );
}

type OpenSheet = { kind: 'repayment' | 'forgive' | 'forgiven'; posting?: DebtEvent['posting'] };

function DebtDetail({ view }: { view: DebtView }) {
  const { debt, remaining } = view;
  const vault = useVault();
  const catalog = useCatalog();
  const today = useToday();
  const figures = useFigures();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = () => setSheet(null);
  const edit = () => router.navigate({ pathname: '/debt-form', params: { id: debt.id } });

  function renderEvent(event: DebtEvent) {
    const { kind, day, posting } = event;
    const note = kind === 'repayment' && posting?.transaction.note;
    return (
      <EventRow
        event={event}
        currency={view.currency}
        details={[
          dayText(day, today),
          posting && walletName(catalog, posting.walletId),
          note && figures.note(note),
        ]}
        onPress={kind === 'loan' || kind === 'earlier' ? edit : () => setSheet({ kind, posting })}
      />
    );
  }

  return (
    <Screen
      title={personOf(catalog, debt)}
      leading="back"
      scroll={false}
      footer={
        remaining > ZERO && (
          <Button pill icon="add" label="Record repayment" onPress={() => setSheet({ kind: 'repayment' })} />
        )
      }
    >
      <CardList
        groups={[{ title: 'History', rows: view.events }]}
        keyOf={({ kind, posting }) => posting?.transaction.id ?? kind}
        renderRow={renderEvent}
        header={
          <Summary
            view={view}
            onEdit={edit}
            onForgiving={() => setSheet({ kind: debt.forgivenOn ? 'forgiven' : 'forgive' })}
          />
        }
        footer={
          <>
            {view.hasOlder && <OlderWithheld what="Transactions" />}
            <DeleteButton
              label="Delete"
              title="Delete this debt?"
              message="The loan and its repayments are removed from your wallets, whose balances change to match. This cannot be undone."
              confirmLabel="Delete debt"
              onDelete={() => deleteDebt(vault, debt.id).then(() => vault.signal.aborted || goBack())}
            />
          </>
        }
      />
      {sheet?.kind === 'repayment' && (
        <RepaymentSheet history={view} repayment={sheet.posting?.transaction} onClose={close} />
      )}
      {sheet?.kind === 'forgive' && <ForgiveSheet balance={view} onClose={close} />}
      {sheet?.kind === 'forgiven' && <UnforgiveDialog balance={view} onClose={close} />}
    </Screen>
  );
}

export function DebtScreen({ id }: { id: string }) {
  const query = useLedgerQuery(['debt', id], (reader) => debtView(reader, id), { keepPrevious: true });
  if (typeof query.data === 'object' && !query.isError) return <DebtDetail view={query.data} />;
  return (
    <Screen title="Debt" leading="back">
      <Loaded query={query}>{(why) => typeof why === 'string' && <DebtAbsent why={why} />}</Loaded>
    </Screen>
  );
}
