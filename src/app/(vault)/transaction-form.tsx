import { useLocalSearchParams } from 'expo-router';

import { TransactionScreen } from '@/features/transactions/components/transaction-screen';
import type { FormRequest } from '@/features/transactions/form-start';

export default function TransactionFormRoute() {
  return <TransactionScreen {...useLocalSearchParams<FormRequest>()} />;
}
