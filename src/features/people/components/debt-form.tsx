import { useWatch } from 'react-hook-form';

import { Segment } from '@/components/controls/segment';
import { AmountCard } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form';
import { NoteField } from '@/components/forms/text-field';
import { PersonField } from '@/features/labels/components/person-field';
import { WalletField } from '@/features/wallets/components/wallet-field';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useVault } from '@/hooks/use-vault';

import { blankDebt, debtAsInput, type DebtInput } from '../debt-plan';
import type { DebtView } from '../debt-views';
import { saveDebt } from '../debts.service';

const DIRECTIONS = [
  { value: 'lent', label: 'I lent', tone: 'out' },
  { value: 'borrowed', label: 'I borrowed', tone: 'in' },
] as const;

export type DebtFormStart = { view?: DebtView; walletId: string };

export function DebtForm({ view, walletId: firstWalletId }: DebtFormStart) {
  const vault = useVault();
  const { wallets, baseCurrency } = useCatalog();
  const debt = view?.debt;
  const dateWithheld = view?.hasOlder && !view.opening;
  const form = useEntryForm<DebtInput>({
    defaults: view ? debtAsInput(view) : { ...blankDebt(vault.today()), walletId: firstWalletId },
    save: ({ date, ...rest }) => saveDebt(vault, dateWithheld ? rest : { ...rest, date }, debt?.id),
  });
  const { control } = form;
  const [direction, walletId] = useWatch({ control, name: ['direction', 'walletId'] });
  const lent = direction === 'lent';
  const tone = lent ? 'out' : 'in';
  const hasRepayments = Boolean(view?.repayments.length);
  const fixedCurrency = (hasRepayments && view?.currency) || undefined;

  return (
    <FormScreen form={form} title={debt ? 'Edit debt' : 'New debt'} tone={tone}>
      <AmountCard
        control={control}
        name="amount"
        label="Amount"
        currency={wallets.get(walletId)?.currency ?? view?.currency ?? baseCurrency}
        tone={tone}
        icon={lent ? 'remove' : 'add'}
        autoFocus={!debt}
        onSubmitEditing={form.submit}
      />
      {!hasRepayments && (
        <Segment
          label="Direction"
          options={DIRECTIONS}
          value={direction}
          onChange={(next) => form.setValue('direction', next, { shouldDirty: true })}
        />
      )}
      <PersonField control={control} name="personId" label="Person" />
      <WalletField
        control={control}
        name="walletId"
        label={lent ? 'From wallet' : 'Into wallet'}
        currency={fixedCurrency}
        hint={fixedCurrency && `It has repayments, so it stays in ${fixedCurrency}.`}
      />
      {!dateWithheld && <DateField control={control} name="date" label="Date" />}
      <DateField control={control} name="dueDate" label="Due date" optional />
      <NoteField control={control} name="note" label="Note" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
