import { FormSheet } from '@/components/forms/form';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import type { DebtHistory } from '@/database/debts';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useVault } from '@/hooks/use-vault';
import type { Transaction } from '@/ledger/records';

import { SIDES } from '../debt-display';
import { deleteRepayment, saveRepayment } from '../debts.service';
import { repayable, repaymentAsInput } from '../repayment-plan';
import { newRepayment, RepaymentFields, type RepaymentValues } from './repayment-fields';

type RepaymentSheetProps = { history: DebtHistory; repayment?: Transaction; onClose: () => void };

/** Records a repayment, or edits the one given. */
export function RepaymentSheet({ history, repayment, onClose }: RepaymentSheetProps) {
  const { debt } = history;
  const vault = useVault();
  const blank = newRepayment(useCatalog(), history, vault.today());
  const form = useEntryForm<RepaymentValues>({
    defaults: { ...blank, ...(repayment && repaymentAsInput(repayment)) },
    listedDay: ({ date }) => date,
    save(values, changed) {
      const input = repayment ? changed : values;
      return saveRepayment(
        vault,
        debt.id,
        values.extent === 'full' ? { ...input, amount: null } : input,
        repayment?.id,
      );
    },
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={repayment ? 'Edit repayment' : 'Record repayment'}
      tone={SIDES[debt.direction].tone}
      onClose={onClose}
    >
      <RepaymentFields
        form={form}
        balance={history}
        most={repayable(history, repayment?.id)}
        onClose={onClose}
      />
      {repayment && (
        <DeleteButton
          label="Delete repayment"
          title="Delete this repayment?"
          message={`It ${debt.forgivenOn ? 'then counts as forgiven' : 'is owed again'}, and the wallet’s balance changes to match.`}
          onDelete={() => deleteRepayment(vault, repayment.id).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
