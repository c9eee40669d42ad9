import { useWatch, type FieldValues } from 'react-hook-form';

import { PickerField } from '@/components/forms/picker-field';
import type { Bound } from '@/components/forms/text-field';
import { useCatalog } from '@/hooks/use-vault';
import { walletName } from '@/ledger/wallet-rules';

import { WALLET_DISPLAY, walletCaption } from '../wallet-display';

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
  const catalog = useCatalog();
  const chosen = useWatch({ control: rest.control, name: rest.name });
  const options = [...catalog.wallets.values()]
    .filter(
      (wallet) =>
        wallet.id === chosen ||
        (!wallet.archived && wallet.id !== except && wallet.currency === (currency ?? wallet.currency)),
    )
    .map((wallet) => ({
      value: wallet.id,
      title: wallet.name,
      subtitle: walletCaption(catalog, wallet),
      icon: WALLET_DISPLAY[wallet.type].icon,
    }));
  return (
    <PickerField
      {...rest}
      icon="wallet"
      missing="Choose a wallet."
      options={options}
      describe={(id) => walletName(catalog, id)}
    />
  );
}
