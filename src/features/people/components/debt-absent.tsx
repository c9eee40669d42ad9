import { router } from 'expo-router';

import { EmptyState, NotHere } from '@/components/feedback/states';

export function DebtAbsent({ why }: { why: 'missing' | 'beforeWindow' }) {
  return why === 'missing' ? (
    <NotHere icon="loan" what="debt" />
  ) : (
    <EmptyState
      icon="done"
      title="This debt is settled"
      message="Its last repayment is older than 30 days. It is kept, and Premium shows it."
      action={{ label: 'See Premium', onPress: () => router.navigate('/premium') }}
    />
  );
}
