import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { GrowingCard } from '@/components/cards/growing-card';
import { ListRow } from '@/components/cards/list-row';
import { AmountField } from '@/components/forms/amount-field';
import { FormSheet } from '@/components/forms/form';
import { PickerField } from '@/components/forms/picker-field';
import type { PickerOption } from '@/components/forms/picker-sheet';
import { TextField } from '@/components/forms/text-field';
import { Amount } from '@/components/text/amount';
import { countText } from '@/features/reports/wording';
import { WALLET_DISPLAY } from '@/features/wallets/wallet-display';
import { useEntryForm } from '@/hooks/use-entry-form';
import { useFigures } from '@/hooks/use-figures';
import { useCatalog } from '@/hooks/use-vault';
import { walletSchema } from '@/ledger/records';

import {
  LEAVE_OUT,
  NEW_WALLET,
  type WalletChoice,
  type WalletChoices,
  type WalletPlan,
} from '../plan/wallet-plans';

type ChoiceSheetProps = {
  wallet: WalletPlan;
  choice?: WalletChoice;
  onChoose: (choice: WalletChoice) => void;
  onClose: () => void;
};

function ChoiceSheet({ wallet, choice, onChoose, onClose }: ChoiceSheetProps) {
  const { currency } = wallet.account;
  const title = wallet.account.name || wallet.name;
  const options: PickerOption[] = [
    { value: NEW_WALLET, title: 'A new wallet', icon: 'add' },
    ...[...useCatalog().wallets.values()]
      .filter((held) => held.currency === currency)
      .map(({ id, name, type }) => ({ value: id, title: name, icon: WALLET_DISPLAY[type].icon })),
    { value: LEAVE_OUT, title: 'Leave it out', icon: 'close' },
  ];
  const form = useEntryForm({
    defaults: { into: wallet.existing?.id ?? NEW_WALLET, name: title, actual: '', ...choice },
    save: (values) => onChoose({ ...values, ...walletSchema.pick({ name: true }).parse(values) }),
    onSaved: onClose,
  });
  const into = useWatch({ control: form.control, name: 'into' });

  return (
    <FormSheet form={form} title={title} saveLabel="Done" onClose={onClose}>
      <PickerField control={form.control} name="into" label="Import into" options={options} />
      {into === NEW_WALLET && <TextField control={form.control} name="name" label="Name" />}
      {into !== LEAVE_OUT && (
        <AmountField
          control={form.control}
          name="actual"
          label="Balance today (optional)"
          hint="The opening balance is then set so that the transactions lead to it."
          currency={currency}
          balance
          optional
        />
      )}
    </FormSheet>
  );
}

function statusOf({ id, existing, archived, legs }: WalletPlan): string {
  if (!id) return 'Left out';
  return `${existing ? 'Yours' : archived ? 'New, archived' : 'New'} · ${countText(legs.length)}`;
}

type ImportedWalletsProps = {
  wallets: WalletPlan[];
  choices: WalletChoices;
  onChoose: (key: string, choice: WalletChoice) => void;
};

export function ImportedWallets({ wallets, choices, onChoose }: ImportedWalletsProps) {
  const figures = useFigures();
  const [open, setOpen] = useState<WalletPlan | null>(null);
  const spokenBalance = (wallet: WalletPlan) =>
    figures.spoken(figures.amount(wallet.balance, wallet.account.currency));
  return (
    <>
      <GrowingCard first={20}>
        {wallets.map((wallet) => (
          <ListRow
            key={wallet.account.key}
            title={wallet.name}
            subtitle={statusOf(wallet)}
            label={[wallet.name, statusOf(wallet), wallet.id && spokenBalance(wallet)]
              .filter(Boolean)
              .join(', ')}
            trailing={wallet.id ? <Amount value={wallet.balance} currency={wallet.account.currency} /> : null}
            chevron
            onPress={() => setOpen(wallet)}
          />
        ))}
      </GrowingCard>
      {open && (
        <ChoiceSheet
          wallet={open}
          choice={choices[open.account.key]}
          onChoose={(choice) => onChoose(open.account.key, choice)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
