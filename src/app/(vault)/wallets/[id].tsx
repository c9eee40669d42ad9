import { useLocalSearchParams } from 'expo-router';

import { WalletScreen } from '@/features/wallets/components/wallet-screen';

export default function WalletPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WalletScreen id={id} />;
}
