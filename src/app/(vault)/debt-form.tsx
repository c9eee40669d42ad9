import { useLocalSearchParams } from 'expo-router';

import { type DebtFormParams, DebtFormScreen } from '@/features/people/components/debt-form-screen';

export default function DebtFormPage() {
  const params = useLocalSearchParams<DebtFormParams>();
  return <DebtFormScreen key={params.id} {...params} />;
}
