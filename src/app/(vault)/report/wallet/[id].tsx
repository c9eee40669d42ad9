import { useLocalSearchParams } from 'expo-router';

import { WalletPage } from '@/features/reports/components/wallet-page';

export default function WalletStatementPage() {
  const { id, from, to } = useLocalSearchParams<{ id: string; from?: string; to?: string }>();
  return <WalletPage key={id} walletId={id} range={from && to ? { from, to } : undefined} />;
}
