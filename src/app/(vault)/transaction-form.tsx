import { useLocalSearchParams } from 'expo-router';

import { TransactionScreen } from '@/features/transactions/components/transaction-screen';

export default function TransactionFormPage() {
  const { id, walletId } = useLocalSearchParams<{ id?: string; walletId?: string }>();
  return <TransactionScreen key={id} id={id} walletId={walletId} />;
}
