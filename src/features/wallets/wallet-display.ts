import type { IconName } from '@/constants/icons';
import type { Catalog } from '@/ledger/catalog';
import { codeText } from '@/ledger/currency';
import type { Wallet, WalletType } from '@/ledger/records';
import { nameKey } from '@/ledger/text-match';

export const WALLET_DISPLAY: Record<WalletType, { label: string; icon: IconName }> = {
  cash: { label: 'Cash', icon: 'cash' },
  bank: { label: 'Bank', icon: 'bank' },
  ewallet: { label: 'E-wallet', icon: 'ewallet' },
  giftcard: { label: 'Gift card', icon: 'giftcard' },
  crypto: { label: 'Crypto', icon: 'crypto' },
  gold: { label: 'Gold', icon: 'gold' },
  savings: { label: 'Savings', icon: 'savings' },
  other: { label: 'Other', icon: 'wallet' },
};

/** "Gift card · USD". Wallets that would look the same are numbered, oldest first. */
export function walletCaption(
  { wallets }: Catalog,
  { id, name, type, currency }: Wallet,
  withCurrency = true,
): string {
  const alike = [...wallets.values()].filter(
    (other) => other.type === type && other.currency === currency && nameKey(other.name) === nameKey(name),
  );
  const place = alike.length > 1 && `${alike.findIndex((other) => other.id === id) + 1} of ${alike.length}`;
  return [WALLET_DISPLAY[type].label, withCurrency && codeText(currency), place].filter(Boolean).join(' · ');
}
