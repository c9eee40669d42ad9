import { useLocalSearchParams } from 'expo-router';

import { DebtScreen } from '@/features/people/components/debt-screen';

export default function DebtPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DebtScreen key={id} id={id} />;
}
