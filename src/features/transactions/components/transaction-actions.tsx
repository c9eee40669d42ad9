import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { space } from '@/constants/theme';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useKeepRouteData } from '@/hooks/use-route-data';
import { useVault } from '@/hooks/use-vault';
import type { Debt, Transaction } from '@/ledger/records';

import type { FormRequest, FormValues } from '../form-start';
import { deleteTransaction } from '../transactions.service';

/** What else can be done with a stored entry. */
export function TransactionActions({
  transaction,
  onDeleted,
}: {
  transaction: Transaction;
  onDeleted: () => void;
}) {
  const vault = useVault();
  const { id, direction, adjustment, debtId } = transaction;
  const start = (make: FormRequest['make']) => () =>
    router.replace({ pathname: '/transaction-form', params: { id, make } });
  return (
    <View style={styles.actions}>
      {!adjustment && !debtId && (
        <>
          <Button
            variant="secondary"
            icon="copy"
            label="Copy to today"
            onPress={start('copy')}
            style={styles.action}
          />
          {direction === 'out' && (
            <Button
              variant="secondary"
              icon="undo"
              label="Refund"
              onPress={start('refund')}
              style={styles.action}
            />
          )}
        </>
      )}
      <DeleteButton
        label="Delete transaction"
        title="Delete this transaction?"
        message="The balance changes to match."
        onDelete={() => deleteTransaction(vault, id).then(onDeleted)}
        style={styles.action}
      />
    </View>
  );
}

/** Leads from a new entry to a loan instead, which takes over what has been typed. */
export function LoanLinks({ form }: { form: EntryForm<FormValues> }) {
  const keep = useKeepRouteData();
  const start = (direction: Debt['direction']) => () => {
    const { walletId, personId, amount, date, note, photo } = form.getValues();
    const open = () =>
      router.replace({
        pathname: '/debt-form',
        params: { direction, walletId, personId: personId ?? '', typedId: keep({ amount, date, note }) },
      });
    // A debt takes no photo, so losing one is asked about.
    if (photo === 'keep') form.leave(open);
    else open();
  };
  return (
    <View style={styles.actions}>
      <Button variant="secondary" icon="loan" label="Lend" onPress={start('lent')} style={styles.action} />
      <Button
        variant="secondary"
        icon="loan"
        label="Borrow"
        onPress={start('borrowed')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
