import { useWatch, type FieldValues } from 'react-hook-form';

import { PickerField } from '@/components/forms/picker-field';
import type { Bound } from '@/components/forms/text-field';
import { useCatalog } from '@/hooks/use-vault';
import { DELETED_WALLET } from '@/ledger/wallet-rules';

import { WALLET_DISPLAY } from '../wallet-display';

type WalletFieldProps<Values extends FieldValues> = Bound<Values> & {
  /** Offers only the wallets in this currency. */
  currency?: string;
  /** Leaves out this wallet. */
  except?: string | null;
  inline?: boolean;
};

/** A wallet's id in a form. An archived wallet is offered only while it is the chosen one. */
export function WalletField<Values extends FieldValues>({
  currency,
  except,
  ...rest
}: WalletFieldProps<Values>) {
  const { wallets } = useCatalog();
  const chosen = useWatch({ control: rest.control, name: rest.name });
  const options = [...wallets.values()]
    .filter(
      (wallet) =>
        wallet.id === chosen ||
        (!wallet.archived && wallet.id !== except && wallet.currency === (currency ?? wallet.currency)),
    )
    .map(({ id, name, type, currency: own }) => ({
      value: id,
      title: name,
      subtitle: `${WALLET_DISPLAY[type].label} · ${own}`,
      icon: WALLET_DISPLAY[type].icon,
    }));
  return (
    <PickerField
      {...rest}
      icon="wallet"
      missing="Choose a wallet."
      options={options}
      describe={(id) => wallets.get(id)?.name ?? DELETED_WALLET}
    />
  );
}
