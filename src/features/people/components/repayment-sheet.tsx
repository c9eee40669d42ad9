import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/cards/card';
import { Segment } from '@/components/controls/segment';
import { Notice } from '@/components/feedback/notice';
import { AmountField } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { FormSheet } from '@/components/forms/form';
import { NoteField } from '@/components/forms/text-field';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { Amount } from '@/components/text/amount';
import { Text } from '@/components/text/text';
import type { DebtHistory } from '@/database/debts';
import { WalletField } from '@/features/wallets/components/wallet-field';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useVault } from '@/hooks/use-vault';
import type { Transaction } from '@/ledger/records';

import { inCurrency, SIDES } from '../debt-display';
import { deleteRepayment, saveRepayment } from '../debts.service';
import { repayable } from '../repayment-plan';

const EXTENTS = [
  { value: 'typed', label: 'An amount' },
  { value: 'full', label: 'Repay in full' },
] as const;

type RepaymentSheetProps = { history: DebtHistory; repayment?: Transaction; onClose: () => void };

/** Records a repayment, or edits the one given. */
export function RepaymentSheet({ history, repayment, onClose }: RepaymentSheetProps) {
  const { debt, currency } = history;
  const vault = useVault();
  const { wallets, baseCurrency } = useCatalog();
  const usable = [...wallets.values()].filter(
    (wallet) => !wallet.archived && wallet.currency === (currency ?? wallet.currency),
  );
  const form = useEntryForm({
    defaults: {
      extent: 'typed' as (typeof EXTENTS)[number]['value'],
      amount: repayment?.amount ?? '',
      walletId: repayment?.walletId ?? (usable.find(({ id }) => id === debt.walletId) ?? usable[0])?.id ?? '',
      date: repayment?.date ?? vault.today(),
      note: repayment?.note ?? '',
    },
    async save({ extent, amount, ...rest }) {
      await saveRepayment(
        vault,
        debt.id,
        { ...rest, amount: extent === 'full' ? null : amount },
        repayment?.id,
      );
    },
    onSaved: onClose,
  });
  const { control } = form;
  const [extent, walletId] = useWatch({ control, name: ['extent', 'walletId'] });
  const { tone, repaidVia } = SIDES[debt.direction];

  function addWallet() {
    onClose();
    router.navigate('/wallet-form');
  }

  return (
    <FormSheet
      form={form}
      title={repayment ? 'Edit repayment' : 'Record repayment'}
      tone={tone}
      eye
      onClose={onClose}
    >
      {!walletId && usable.length === 0 && (
        <Notice
          kind="warning"
          message={`A repayment needs a wallet${currency ? ` in ${currency}` : ''} that is not archived.`}
          action={{ label: 'Add wallet', onPress: addWallet }}
        />
      )}
      <Segment
        label="How much"
        options={EXTENTS.map((option) => ({ ...option, tone }))}
        value={extent}
        onChange={(next) => form.setValue('extent', next)}
      />
      {extent === 'full' ? (
        <Card raised>
          <Text variant="caption" tone="soft">
            Everything that remains
          </Text>
          <Amount variant="amount" value={repayable(history, repayment?.id)} {...inCurrency(currency)} />
        </Card>
      ) : (
        <AmountField
          control={control}
          name="amount"
          label="Amount"
          currency={currency ?? wallets.get(walletId)?.currency ?? baseCurrency}
          onSubmitEditing={form.submit}
        />
      )}
      <WalletField control={control} name="walletId" label={repaidVia} currency={currency ?? undefined} />
      <DateField control={control} name="date" label="Date" />
      <NoteField control={control} name="note" label="Note" onSubmitEditing={form.submit} />
      {repayment && (
        <DeleteButton
          label="Delete repayment"
          title="Delete this repayment?"
          message="It is owed again, and the wallet’s balance changes to match."
          onDelete={() => deleteRepayment(vault, repayment.id).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
