import { useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/controls/chip';
import { AmountField } from '@/components/forms/amount-field';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form';
import { CurrencyField } from '@/components/forms/picker-field';
import { NoteField, TextField } from '@/components/forms/text-field';
import { PhotoField } from '@/features/photos/components/photo-field';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useCatalog, useLedgerQuery, useVault } from '@/hooks/use-vault';
import { WALLET_TYPES, type Wallet, type WalletType } from '@/ledger/records';
import { takesTicker } from '@/ledger/wallet-rules';

import { WALLET_DISPLAY } from '../wallet-display';
import { hasTransactions } from '../wallets.repository';
import { saveWallet, type WalletInput } from '../wallets.service';
import { WalletGone } from './wallet-gone';

const TICKERS: Partial<Record<WalletType, { usual: string[]; hint: string }>> = {
  crypto: { usual: ['BTC', 'ETH', 'USDT', 'USDC', 'SOL', 'XMR'], hint: 'Choose a coin, or type any ticker.' },
  gold: { usual: ['GOLD-G', 'GOLD-OZ'], hint: 'The unit is part of the ticker: GOLD-G counts grams.' },
};

export function WalletFormScreen({ id }: { id?: string }) {
  const wallet = useCatalog().wallets.get(id ?? '');
  return id && !wallet ? <WalletGone /> : <WalletForm wallet={wallet} />;
}

function WalletForm({ wallet }: { wallet?: Wallet }) {
  const vault = useVault();
  const { baseCurrency, wallets } = useCatalog();
  const form = useEntryForm<WalletInput>({
    defaults: {
      name: wallet?.name ?? '',
      type: wallet?.type ?? 'cash',
      currency: wallet?.currency ?? baseCurrency,
      openingBalance: wallet?.openingBalance ?? '',
      unitNote: wallet?.unitNote ?? '',
      photo: 'keep',
    },
    save: (input) => saveWallet(vault, input, wallet?.id),
  });
  const { control } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const used = useLedgerQuery(['wallet-used', wallet?.id], (reader) =>
    wallet ? hasTransactions(reader, wallet.id) : false,
  ).data;
  const held = [...wallets.values()].filter((other) => takesTicker(other.type) === takesTicker(type));
  const usualFor = (kind: WalletType) => TICKERS[kind]?.usual ?? [baseCurrency];

  function chooseType(next: WalletType) {
    form.setValue('type', next, { shouldDirty: true });
    // A new wallet's currency follows its type until the owner has chosen another.
    if (!wallet && currency === usualFor(type)[0])
      form.setValue('currency', usualFor(next)[0] ?? baseCurrency);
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
      <CurrencyField
        control={control}
        name="currency"
        label="Currency"
        hint={used ? 'Fixed, because this wallet has transactions.' : TICKERS[type]?.hint}
        suggested={[currency, ...usualFor(type), ...held.map((other) => other.currency)]}
        freeTicker={takesTicker(type)}
        disabled={used}
      />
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
