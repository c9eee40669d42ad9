import { useLocalSearchParams } from 'expo-router';

import { DebtFormScreen } from '@/features/people/components/debt-form-screen';

export default function DebtFormPage() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <DebtFormScreen key={id} id={id} />;
}
