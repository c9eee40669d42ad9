import type { IconName } from '@/constants/icons';
import type { WalletType } from '@/ledger/records';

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
