import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Chip, ChipRow } from '@/components/controls/chip';
import { Segment } from '@/components/controls/segment';
import { AmountCard, AmountField } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form';
import { NoteField } from '@/components/forms/text-field';
import { BelowFold } from '@/components/layout/below-fold';
import { CategoryTiles } from '@/features/labels/components/category-tiles';
import { PersonField } from '@/features/labels/components/person-field';
import { PhotoField } from '@/features/photos/components/photo-field';
import { ScanButton, ScanNotice, type Scan } from '@/features/photos/components/receipt-scanner';
import { WalletField } from '@/features/wallets/components/wallet-field';
import { useEntryForm } from '@/hooks/use-entry-form';
import { usePremium } from '@/hooks/use-gate';
import { useCatalog, useVault } from '@/hooks/use-vault';
import { Refusal } from '@/ledger/refusal';
import { currencyOf } from '@/ledger/wallet-rules';

import { BLANK, type FormStart, type FormValues } from '../form-start';
import { saveTransaction } from '../transactions.service';
import { LoanLinks, TransactionActions } from './transaction-actions';

const DIRECTIONS = [
  { value: 'out', label: 'Out', tone: 'out' },
  { value: 'in', label: 'In', tone: 'in' },
  { value: 'transfer', label: 'Transfer', tone: 'transfer' },
] as const;
const SIGNS = { out: 'remove', in: 'add', transfer: 'transfer' } as const;
const BY_OWNER = { shouldDirty: true, shouldValidate: true };

const kindOffered = ({ direction, refund }: Pick<FormValues, 'direction' | 'refund'>) =>
  direction === 'in' && !refund ? 'income' : 'expense';

export function TransactionForm(first: FormStart) {
  const [next, setNext] = useState({ count: 0, values: first.values });
  // Another entry is another form, which starts at its top with the amount in focus.
  return (
    <Fields
      key={next.count}
      {...first}
      values={next.values}
      onAnother={(last) => setNext({ count: next.count + 1, values: { ...last, ...BLANK } })}
    />
  );
}

function Fields({
  transaction,
  values,
  uses,
  onAnother,
}: FormStart & { onAnother: (last: FormValues) => void }) {
  const vault = useVault();
  const catalog = useCatalog();
  const premium = usePremium();
  const [scan, setScan] = useState<Scan | null>(null);
  const form = useEntryForm<FormValues>({
    defaults: values,
    listedDay: (changed) => changed.date,
    save(all, changed) {
      // A category that was chosen under another direction is no longer on screen.
      const shown = catalog.categories.get(all.categoryId ?? '')?.kind === kindOffered(all);
      if (!shown && all.direction === 'in' && all.refund)
        throw new Refusal('Choose the category that this refund lowers.');
      return saveTransaction(
        vault,
        { ...(transaction ? changed : all), ...(all.categoryId && !shown && { categoryId: null }) },
        transaction?.id,
      );
    },
  });
  const { control, setValue } = form;
  const [direction, walletId, toWalletId, categoryId, refund] = useWatch({
    control,
    name: ['direction', 'walletId', 'toWalletId', 'categoryId', 'refund'],
  });
  const currency = currencyOf(catalog, walletId) ?? catalog.baseCurrency;
  const toCurrency = currencyOf(catalog, toWalletId) ?? currency;
  const transfer = direction === 'transfer';
  const adjustment = Boolean(transaction?.adjustment || transaction?.debtId);
  const noun = adjustment ? 'adjustment' : refund && direction === 'in' ? 'refund' : 'transaction';

  function fillFrom(found: Scan) {
    setScan(found);
    for (const name of ['amount', 'date', 'photo'] as const)
      if (found[name]) setValue(name, found[name], BY_OWNER);
    if (found.direction !== 'in' || transfer) return;
    setValue('direction', 'in', BY_OWNER);
    setValue('refund', true, BY_OWNER);
  }

  return (
    <FormScreen
      form={form}
      title={`${transaction ? 'Edit' : 'New'} ${noun}`}
      tone={direction}
      besideSave={
        !transaction && (
          <Button
            variant="quiet"
            label="Save and add another"
            onPress={() => form.submitThen(() => onAnother(form.getValues()))}
          />
        )
      }
    >
      {/* Kept short, so that the first categories show above the keypad, and the note without scrolling. */}
      <View style={styles.top}>
        <AmountCard
          control={control}
          name="amount"
          label="Amount"
          currency={currency}
          tone={direction}
          icon={SIGNS[direction]}
          corner={<ScanButton currency={currency} onScan={fillFrom} />}
          autoFocus={!values.amount}
          onSubmitEditing={form.submit}
        />
        <ScanNotice scan={scan} onDismiss={() => setScan(null)} />
        <Segment
          label="Direction"
          options={adjustment ? DIRECTIONS.slice(0, 2) : DIRECTIONS}
          value={direction}
          onChange={(next) => setValue('direction', next, BY_OWNER)}
        />
        <WalletField control={control} name="walletId" label={transfer ? 'From' : 'Wallet'} inline />
        {transfer && <WalletField control={control} name="toWalletId" label="To" except={walletId} inline />}
        {/* Mounted even while it is not needed, so that it follows every change of currency. */}
        <AmountField
          control={control}
          name="toAmount"
          label="Amount received"
          currency={toCurrency}
          tiedToCurrency
          unused={!transfer || toCurrency === currency}
        />
        {direction === 'in' && !adjustment && (
          <ChipRow label="Kind of money in">
            <Chip label="Income" selected={!refund} onPress={() => setValue('refund', false, BY_OWNER)} />
            <Chip label="Refund" selected={refund} onPress={() => setValue('refund', true, BY_OWNER)} />
          </ChipRow>
        )}
        {!transfer && !adjustment && (
          <CategoryTiles
            uses={uses}
            kind={kindOffered({ direction, refund })}
            tone={direction}
            value={categoryId}
            onChange={(id) => setValue('categoryId', id, BY_OWNER)}
          />
        )}
        <NoteField
          control={control}
          name="note"
          label="Note"
          inline
          icon="note"
          placeholder="Note"
          onSubmitEditing={form.submit}
        />
        <DateField control={control} name="date" label="Date" quick />
      </View>
      <BelowFold>
        {!transfer && <PersonField control={control} name="personId" label="Person" optional />}
        <PhotoField
          control={control}
          name="photo"
          label="Receipt photo"
          heldId={transaction?.receiptPhotoId ?? null}
          canRetake={premium}
        />
        {transaction ? (
          <TransactionActions transaction={transaction} onDeleted={() => form.leave()} />
        ) : (
          !values.amount && <LoanLinks form={form} />
        )}
      </BelowFold>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ top: { gap: 10, marginBottom: -8 } });
