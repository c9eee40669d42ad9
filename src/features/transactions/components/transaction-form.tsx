import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Segment } from '@/components/controls/segment';
import { AmountCard, AmountField } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form';
import { NoteField } from '@/components/forms/text-field';
import { BelowFold } from '@/components/layout/below-fold';
import { DeleteButton } from '@/components/overlays/delete-dialog';
import { CategoryTiles } from '@/features/labels/components/category-tiles';
import { PersonField } from '@/features/labels/components/person-field';
import { PhotoField } from '@/features/photos/components/photo-field';
import { ReceiptScanner, type Scan } from '@/features/photos/components/receipt-scanner';
import { WalletField } from '@/features/wallets/components/wallet-field';
import { useEntryForm } from '@/hooks/use-entry-form';
import { usePremium } from '@/hooks/use-gate';
import { useCatalog, useVault } from '@/hooks/use-vault';
import { last30Days } from '@/ledger/calendar';
import type { Transaction } from '@/ledger/records';

import {
  categoryKindOf,
  deleteTransaction,
  saveTransaction,
  type TransactionInput,
} from '../transactions.service';

export type FormStart = {
  transaction: Transaction | null;
  walletId: string;
  uses: ReadonlyMap<string | null, number>;
};

const DIRECTIONS = [
  { value: 'out', label: 'Out', tone: 'out' },
  { value: 'in', label: 'In', tone: 'in' },
  { value: 'transfer', label: 'Transfer', tone: 'transfer' },
] as const;
const SIGNS = { out: 'remove', in: 'add', transfer: 'transfer' } as const;

export function TransactionForm({ transaction, walletId: firstWalletId, uses }: FormStart) {
  const vault = useVault();
  const { wallets, baseCurrency } = useCatalog();
  const premium = usePremium();
  const today = vault.today();
  const form = useEntryForm<Required<TransactionInput>>({
    defaults: {
      direction: transaction?.direction ?? 'out',
      amount: transaction?.amount ?? '',
      walletId: firstWalletId,
      toWalletId: transaction?.toWalletId ?? null,
      toAmount: transaction?.toAmount ?? '',
      categoryId: transaction?.categoryId ?? null,
      personId: transaction?.personId ?? null,
      date: transaction?.date ?? today,
      note: transaction?.note ?? '',
      photo: 'keep',
    },
    save: (input) => saveTransaction(vault, input, transaction?.id),
  });
  const { control } = form;
  const [direction, walletId, toWalletId, categoryId, date] = useWatch({
    control,
    name: ['direction', 'walletId', 'toWalletId', 'categoryId', 'date'],
  });
  const currency = wallets.get(walletId)?.currency ?? baseCurrency;
  const toCurrency = wallets.get(toWalletId ?? '')?.currency ?? currency;
  const transfer = direction === 'transfer';
  const adjustment = Boolean(transaction?.adjustment || transaction?.debtId);
  const outOfSight = !premium && date < last30Days(today).from;
  const title = adjustment ? 'Edit adjustment' : transaction ? 'Edit transaction' : 'New transaction';

  function fillFrom(scan: Scan) {
    for (const name of ['amount', 'date', 'photo'] as const) {
      const found = scan[name];
      if (found) form.setValue(name, found, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormScreen form={form} title={title} tone={direction}>
      {/* Kept short, so that the first categories show above the keypad. */}
      <View style={styles.top}>
        <AmountCard
          control={control}
          name="amount"
          label="Amount"
          currency={currency}
          tone={direction}
          icon={SIGNS[direction]}
          autoFocus={!transaction}
          onSubmitEditing={form.submit}
        />
        <Segment
          label="Direction"
          options={adjustment ? DIRECTIONS.slice(0, 2) : DIRECTIONS}
          value={direction}
          onChange={(next) => form.setValue('direction', next, { shouldDirty: true })}
        />
        <WalletField control={control} name="walletId" label={transfer ? 'From' : 'Wallet'} inline />
        {transfer && <WalletField control={control} name="toWalletId" label="To" except={walletId} inline />}
      </View>
      {transfer && toCurrency !== currency && (
        <AmountField control={control} name="toAmount" label="Amount received" currency={toCurrency} />
      )}
      {!transfer && !adjustment && (
        <CategoryTiles
          uses={uses}
          kind={categoryKindOf(direction)}
          tone={direction}
          value={categoryId}
          onChange={(id) => form.setValue('categoryId', id, { shouldDirty: true })}
        />
      )}
      <BelowFold>
        <ReceiptScanner onScan={fillFrom} />
        <PhotoField
          control={control}
          name="photo"
          label="Receipt photo"
          heldId={transaction?.receiptPhotoId ?? null}
          canRetake={premium}
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          hint={
            outOfSight
              ? 'Over 30 days back. It will count in the balance, but only Premium can show or change it again.'
              : undefined
          }
        />
        <NoteField control={control} name="note" label="Note" onSubmitEditing={form.submit} />
        {!transfer && <PersonField control={control} name="personId" label="Person" optional />}
        {transaction && (
          <DeleteButton
            label="Delete transaction"
            title="Delete this transaction?"
            message="The balance changes to match. This cannot be undone."
            onDelete={() => deleteTransaction(vault, transaction.id).then(() => form.leave())}
          />
        )}
      </BelowFold>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ top: { gap: 12, marginBottom: -8 } });
