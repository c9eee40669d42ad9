import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Segment } from '@/components/controls/segment';
import { AmountCard } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form';
import { NoteField } from '@/components/forms/text-field';
import { PersonField } from '@/features/labels/components/person-field';
import { WalletField } from '@/features/wallets/components/wallet-field';
import { goBack } from '@/hooks/go-back';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useRouteData } from '@/hooks/use-route-data';
import { useCatalog, useVault } from '@/hooks/use-vault';
import { LAST_DAY } from '@/ledger/calendar';
import { codeText } from '@/ledger/currency';
import { currencyOf } from '@/ledger/wallet-rules';

import type { DebtInput } from '../debt-plan';
import type { DebtView } from '../debt-views';
import { saveDebt } from '../debts.service';

const DIRECTION_OPTIONS = [
  { value: 'lent', label: 'I lent', tone: 'out' },
  { value: 'borrowed', label: 'I borrowed', tone: 'in' },
] as const;

export type DebtFormStart = { view?: DebtView; defaults: DebtInput };

export function DebtForm({ view, defaults, typedId }: DebtFormStart & { typedId?: string }) {
  const vault = useVault();
  const catalog = useCatalog();
  const id = view?.debt.id;
  const savedId = useRef(id);
  const form = useEntryForm<DebtInput>({
    defaults,
    listedDay: ({ date }, values) => (values.earlier ? null : date),
    async save(values, changed) {
      savedId.current = await saveDebt(vault, id ? changed : values, id);
    },
    onSaved() {
      goBack();
      if (id && savedId.current !== id) router.replace(`/debts/${savedId.current}`);
    },
  });
  const { control, setValue } = form;
  const [direction, walletId, earlier] = useWatch({ control, name: ['direction', 'walletId', 'earlier'] });
  // What was typed in the transaction form is unsaved here too, and so is no default.
  const typed = useRouteData<Partial<DebtInput>>(typedId);
  useEffect(() => {
    for (const name of ['amount', 'date', 'note'] as const)
      if (typed?.[name]) setValue(name, typed[name], { shouldDirty: true });
  }, [typed, setValue]);
  const lent = direction === 'lent';
  const tone = lent ? 'out' : 'in';
  const hasRepayments = Boolean(view?.repayments.length);
  const fixedCurrency = (hasRepayments && view?.currency) || undefined;
  const walletHints = [
    earlier && 'Its balance does not change.',
    fixedCurrency && `With repayments, the debt stays in ${codeText(fixedCurrency)}.`,
  ];
  const dateWithheld =
    view?.hasOlder && !view.events.some(({ kind }) => kind === 'loan' || kind === 'earlier');

  return (
    <FormScreen form={form} title={id ? 'Edit debt' : 'New debt'} tone={tone}>
      <AmountCard
        control={control}
        name="amount"
        label="Amount"
        currency={currencyOf(catalog, walletId) ?? view?.currency ?? catalog.baseCurrency}
        tone={tone}
        icon={earlier ? 'history' : lent ? 'remove' : 'add'}
        autoFocus={!id}
        onSubmitEditing={form.submit}
      />
      {!hasRepayments && (
        <Segment
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={(next) => setValue('direction', next, { shouldDirty: true })}
        />
      )}
      <PersonField control={control} name="personId" label="Person" />
      <WalletField
        control={control}
        name="walletId"
        label={lent ? 'From wallet' : 'Into wallet'}
        currency={fixedCurrency}
        hint={walletHints.filter(Boolean).join(' ')}
      />
      <RowCard>
        <SettingsRow
          icon="history"
          title="An earlier debt"
          subtitle="Already counted in my balances"
          value={earlier}
          onValueChange={(next) => setValue('earlier', next, { shouldDirty: true })}
        />
      </RowCard>
      {!dateWithheld && <DateField control={control} name="date" label={earlier ? 'Owed since' : 'Date'} />}
      <DateField control={control} name="dueDate" label="Due date" optional max={LAST_DAY} />
      <NoteField control={control} name="note" label="Note" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
