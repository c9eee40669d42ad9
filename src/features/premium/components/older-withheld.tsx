import { router } from 'expo-router';

import { Notice } from '@/components/feedback/notice';

/** Ends a list that the free window has cut short. */
export function OlderWithheld({ what }: { what: string }) {
  return (
    <Notice
      icon="history"
      message={`${what} older than 30 days are kept, and Premium shows them.`}
      action={{ label: 'See Premium', onPress: () => router.navigate('/premium') }}
    />
  );
}
