import { router } from 'expo-router';

import { EmptyState, NotHere } from '@/components/feedback/states';

export function DebtAbsent({ why }: { why: 'missing' | 'beforeWindow' }) {
  return why === 'missing' ? (
    <NotHere icon="loan" what="debt" />
  ) : (
    <EmptyState
      icon="done"
      title="This debt is settled"
      message="That was over 30 days ago. It is kept, and Premium shows it."
      action={{ label: 'See Premium', onPress: () => router.navigate('/premium') }}
    />
  );
}
