import { DateField } from '@/components/forms/date-field';
import { FormSheet } from '@/components/forms/form';
import { ConfirmDialog } from '@/components/overlays/sheet';
import { Text } from '@/components/text/text';
import type { DebtBalance } from '@/database/debts';
import { useAction } from '@/hooks/use-action';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useVault } from '@/hooks/use-vault';

import { forgiveDebt, unforgiveDebt } from '../debts.service';
import { RemainingCard } from './remaining-card';

type ForgivingProps = { balance: DebtBalance; onClose: () => void };

export function ForgiveSheet({ balance: { debt, remaining, currency }, onClose }: ForgivingProps) {
  const vault = useVault();
  const form = useEntryForm({
    defaults: { date: vault.today() },
    save: ({ date }) => forgiveDebt(vault, debt.id, date),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={debt.direction === 'lent' ? 'Forgive debt' : 'Mark as forgiven'}
      onClose={onClose}
    >
      <RemainingCard value={remaining} currency={currency} />
      <Text tone="soft">
        This is no longer owed from the day you choose. No wallet changes, and you can undo it.
      </Text>
      <DateField control={form.control} name="date" label="Forgiven on" />
    </FormSheet>
  );
}

export function UnforgiveDialog({ balance: { debt }, onClose }: ForgivingProps) {
  const vault = useVault();
  const { run, busy, failure } = useAction(() => unforgiveDebt(vault, debt.id).then(onClose));
  return (
    <ConfirmDialog
      title="Reopen this debt?"
      message="What was forgiven is owed again. No wallet changes."
      actions={[{ label: 'Reopen debt', busy, onPress: run }]}
      failure={failure}
      onCancel={onClose}
    />
  );
}
