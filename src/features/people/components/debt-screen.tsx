import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/cards/card-list';
import { ListRow } from '@/components/cards/list-row';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import { Loaded } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { Amount } from '@/components/text/amount';
import { space } from '@/constants/theme';
import type { Posting } from '@/database/posting-rows';
import { OlderWithheld } from '@/features/premium/components/older-withheld';
import { goBack } from '@/hooks/go-back';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog, useLedgerQuery, useToday, useVault } from '@/hooks/use-vault';
import { dayText } from '@/ledger/day-text';
import { ZERO } from '@/ledger/money';
import type { Transaction } from '@/ledger/records';
import { walletName } from '@/ledger/wallet-rules';

import { inCurrency, personOf, SIDES } from '../debt-display';
import { type DebtView, debtView } from '../debt-views';
import { deleteDebt } from '../debts.service';
import { DebtAbsent } from './debt-absent';
import { DebtCard } from './debt-card';
import { RepaymentSheet } from './repayment-sheet';

function EntryRow({ view, posting, onPress }: { view: DebtView; posting: Posting; onPress: () => void }) {
  const figures = useFigures();
  const { date, note, direction } = posting.transaction;
  const opens = posting === view.opening;
  const title = opens ? SIDES[view.debt.direction].opening : 'Repayment';
  const details = [
    dayText(date, useToday()),
    walletName(useCatalog(), posting.walletId),
    !opens && note && figures.note(note),
  ].filter(Boolean);
  const { currency, bare } = inCurrency(view.currency);
  const shape = { signed: true, bare };
  return (
    <ListRow
      icon={direction}
      tone={direction}
      title={title}
      subtitle={details.join(' · ')}
      label={figures.spoken([title, figures.amount(posting.amount, currency, shape), ...details].join(', '))}
      trailing={<Amount value={posting.amount} currency={currency} tone={direction} {...shape} />}
      onPress={onPress}
    />
  );
}

function DebtDetail({ view }: { view: DebtView }) {
  const { debt, opening, repayments, remaining } = view;
  const vault = useVault();
  const [sheet, setSheet] = useState<{ repayment?: Transaction } | null>(null);
  const edit = () => router.navigate({ pathname: '/debt-form', params: { id: debt.id } });
  return (
    <Screen
      title={personOf(useCatalog(), debt)}
      leading="back"
      eye
      lock
      scroll={false}
      footer={
        remaining > ZERO && <Button pill icon="add" label="Record repayment" onPress={() => setSheet({})} />
      }
    >
      <CardList
        groups={[{ title: 'Transactions', rows: opening ? [...repayments, opening] : repayments }]}
        keyOf={({ transaction }) => transaction.id}
        renderRow={(posting) => (
          <EntryRow
            view={view}
            posting={posting}
            onPress={posting === opening ? edit : () => setSheet({ repayment: posting.transaction })}
          />
        )}
        header={
          <>
            <DebtCard balance={view} />
            {remaining < ZERO && (
              <Notice
                kind="warning"
                message="The repayments add up to more than the loan. Two devices may have recorded the same one: open it to change or delete it."
              />
            )}
            <View style={styles.actions}>
              <Button variant="secondary" icon="edit" label="Edit" onPress={edit} style={styles.action} />
              <DeleteButton
                label="Delete"
                title="Delete this debt?"
                message="The loan and its repayments are removed from your wallets, whose balances change to match. This cannot be undone."
                confirmLabel="Delete debt"
                onDelete={() => deleteDebt(vault, debt.id).then(() => vault.signal.aborted || goBack())}
                style={styles.action}
              />
            </View>
          </>
        }
        footer={view.hasOlder && <OlderWithheld what="Transactions" />}
      />
      {sheet && <RepaymentSheet history={view} repayment={sheet.repayment} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

export function DebtScreen({ id }: { id: string }) {
  const query = useLedgerQuery(['debt', id], (reader) => debtView(reader, id), { keepPrevious: true });
  if (typeof query.data === 'object' && !query.isError) return <DebtDetail view={query.data} />;
  return (
    <Screen title="Debt" leading="back" lock>
      <Loaded query={query}>{(why) => typeof why === 'string' && <DebtAbsent why={why} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
});
