import { useLocalSearchParams } from 'expo-router';

import { WalletFormScreen } from '@/features/wallets/components/wallet-form';

export default function WalletFormPage() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <WalletFormScreen key={id} id={id} />;
}
