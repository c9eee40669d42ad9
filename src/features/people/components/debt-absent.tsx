import { router } from 'expo-router';

import { EmptyState } from '@/components/states';
import { goBack } from '@/hooks/go-back';

export function DebtAbsent({ why }: { why: 'missing' | 'beforeWindow' }) {
  return why === 'missing' ? (
    <EmptyState
      icon="loan"
      title="This debt is not here"
      message="It may have been deleted."
      action={{ label: 'Go back', onPress: goBack }}
    />
  ) : (
    <EmptyState
      icon="done"
      title="This debt is settled"
      message="Its last repayment is older than 30 days. It is kept, and Premium shows it."
      action={{ label: 'See Premium', onPress: () => router.navigate('/premium') }}
    />
  );
}
