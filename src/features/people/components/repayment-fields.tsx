import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { Segment } from '@/components/controls/segment';
import { Notice } from '@/components/feedback/notice';
import { AmountField } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { NoteField } from '@/components/forms/text-field';
import type { DebtBalance } from '@/database/debts';
import { WalletField } from '@/features/wallets/components/wallet-field';
import type { EntryForm } from '@/hooks/use-entry-form';
import { useCatalog } from '@/hooks/use-vault';
import type { Day } from '@/ledger/calendar';
import type { Catalog } from '@/ledger/catalog';
import type { Money } from '@/ledger/money';
import { currencyOf, walletsInUse } from '@/ledger/wallet-rules';

import { SIDES } from '../debt-display';
import { currenciesDiffer } from '../debt-rules';
import { blankRepayment, type RepaymentInput } from '../repayment-plan';
import { RemainingCard } from './remaining-card';

const EXTENTS = [
  { value: 'typed', label: 'An amount' },
  { value: 'full', label: 'Repay in full' },
] as const;

export type RepaymentValues = Required<RepaymentInput> & { extent: (typeof EXTENTS)[number]['value'] };

/** It starts in the debt's own wallet, or else in another of that currency. */
export function newRepayment(catalog: Catalog, { debt, currency }: DebtBalance, today: Day): RepaymentValues {
  const alike = walletsInUse(catalog).filter((wallet) => !currenciesDiffer(wallet.currency, currency));
  const wallet = alike.find(({ id }) => id === debt.walletId) ?? alike[0];
  return { ...blankRepayment(today), extent: 'typed', walletId: wallet?.id ?? '' };
}

type RepaymentFieldsProps = {
  form: EntryForm<RepaymentValues>;
  /** The debt, or any one of those that are being paid. */
  balance: DebtBalance;
  /** What repaying in full comes to. */
  most: Money;
  onClose: () => void;
  /** Shown under the amounts. */
  children?: ReactNode;
};

/** The first amount is always in the debt's currency. A wallet in another asks for a second. */
export function RepaymentFields({
  form,
  balance: { debt, currency },
  most,
  onClose,
  children,
}: RepaymentFieldsProps) {
  const catalog = useCatalog();
  const { control, setValue } = form;
  const [extent, walletId] = useWatch({ control, name: ['extent', 'walletId'] });
  const { tone, repaidVia, moved } = SIDES[debt.direction];
  const paidIn = currencyOf(catalog, walletId) ?? currency ?? catalog.baseCurrency;
  const converted = currenciesDiffer(paidIn, currency);
  // Its field must not come back, for a third currency, with the number of the second.
  useEffect(() => {
    if (!converted) setValue('walletAmount', '');
  }, [converted, setValue]);

  function addWallet() {
    onClose();
    router.navigate('/wallet-form');
  }

  return (
    <>
      {!walletId && walletsInUse(catalog).length === 0 && (
        <Notice
          kind="warning"
          message="A repayment needs a wallet that is not archived."
          action={{ label: 'Add wallet', onPress: addWallet }}
        />
      )}
      <Segment
        label="How much"
        options={EXTENTS.map((option) => ({ ...option, tone }))}
        value={extent}
        onChange={(next) => setValue('extent', next)}
      />
      {extent === 'full' ? (
        <RemainingCard value={most} currency={currency} />
      ) : (
        <AmountField
          control={control}
          name="amount"
          label={converted ? 'Counts as' : 'Amount'}
          currency={currency ?? paidIn}
          onSubmitEditing={form.submit}
        />
      )}
      <WalletField control={control} name="walletId" label={repaidVia} />
      {converted && (
        <AmountField
          control={control}
          name="walletAmount"
          label={moved}
          currency={paidIn}
          tiedToCurrency
          onSubmitEditing={form.submit}
        />
      )}
      {children}
      <DateField control={control} name="date" label="Date" />
      <NoteField control={control} name="note" label="Note" onSubmitEditing={form.submit} />
    </>
  );
}
