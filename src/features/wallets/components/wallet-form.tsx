import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/controls/chip';
import { AmountField } from '@/components/forms/amount-field';
import { DateField } from '@/components/forms/date-field';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form';
import { NoteField, TextField } from '@/components/forms/text-field';
import { PhotoField } from '@/features/photos/components/photo-field';
import { RateField } from '@/features/rates/components/rate-field';
import { goBack } from '@/hooks/go-back';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useLedgerQuery, useToday, useVault } from '@/hooks/use-vault';
import { monthOf } from '@/ledger/calendar';
import { rateIn } from '@/ledger/catalog';
import { WALLET_TYPES, type Wallet, type WalletType } from '@/ledger/records';

import { WALLET_DISPLAY } from '../wallet-display';
import { hasEntries } from '../wallets.repository';
import { saveWallet, type WalletInput } from '../wallets.service';
import { usualCurrency, WalletCurrencyField } from './wallet-currency-field';
import { WalletGone } from './wallet-gone';

export function WalletFormScreen({ id }: { id?: string }) {
  // Held, since a save in another currency replaces the wallet while its form is still open.
  const [wallet] = useState(useCatalog().wallets.get(id ?? ''));
  return id && !wallet ? <WalletGone /> : <WalletForm wallet={wallet} />;
}

function WalletForm({ wallet }: { wallet?: Wallet }) {
  const vault = useVault();
  const today = useToday();
  const catalog = useCatalog();
  const { baseCurrency } = catalog;
  const savedId = useRef(wallet?.id);
  const form = useEntryForm<WalletInput>({
    defaults: {
      name: wallet?.name ?? '',
      type: wallet?.type ?? 'cash',
      currency: wallet?.currency ?? baseCurrency,
      openingBalance: wallet?.openingBalance ?? '',
      unitNote: wallet?.unitNote ?? '',
      heldSince: wallet ? wallet.heldSince : today,
      rate: '',
      photo: 'keep',
    },
    async save(values, changed) {
      savedId.current = await saveWallet(vault, wallet ? changed : values, wallet?.id);
    },
    onSaved() {
      goBack();
      if (wallet && savedId.current !== wallet.id) router.replace(`/wallets/${savedId.current}`);
    },
  });
  const { control, setValue } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const used = useLedgerQuery(['wallet-used', wallet?.id], (reader) =>
    wallet ? hasEntries(reader, wallet.id) : false,
  ).data;
  const unrated = rateIn(catalog, currency, monthOf(today)) === null;
  // A rate belongs to the currency that it was typed for.
  useEffect(() => setValue('rate', ''), [currency, setValue]);

  function chooseType(next: WalletType) {
    setValue('type', next, { shouldDirty: true });
    // A new wallet's currency follows its type until the owner has chosen another.
    if (!wallet && currency === usualCurrency(type, baseCurrency))
      setValue('currency', usualCurrency(next, baseCurrency));
  }

  return (
    <FormScreen form={form} title={wallet ? 'Edit wallet' : 'New wallet'}>
      <TextField control={control} name="name" label="Name" placeholder="Cash at home" autoFocus={!wallet} />
      <Field label="Type">
        <ChipRow label="Type">
          {WALLET_TYPES.map((option) => (
            <Chip
              key={option}
              label={WALLET_DISPLAY[option].label}
              selected={option === type}
              onPress={() => chooseType(option)}
            />
          ))}
        </ChipRow>
      </Field>
      <WalletCurrencyField control={control} type={type} fixed={used} />
      <AmountField
        control={control}
        name="openingBalance"
        label="Opening balance"
        hint="What it holds before its first transaction."
        currency={currency}
        balance
        optional
        onSubmitEditing={form.submit}
      />
      {unrated && (
        <RateField
          key={currency}
          control={control}
          name="rate"
          of={currency}
          hint="With a rate, it counts in your total."
          optional
          onSubmitEditing={form.submit}
        />
      )}
      <DateField
        control={control}
        name="heldSince"
        label="Held since"
        hint="The opening balance counts from this day. With no date, it was always there."
        optional
      />
      <NoteField control={control} name="unitNote" label="Note" />
      <PhotoField
        control={control}
        name="photo"
        label="Location photo"
        hint="A reminder of where it is kept."
        addLabel="Add photo"
        heldId={wallet?.locationPhotoId ?? null}
      />
    </FormScreen>
  );
}
