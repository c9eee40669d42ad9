import { router } from 'expo-router';

import { SettingsRow } from '@/components/cards/list-row';
import { usePremium } from '@/hooks/use-gate';

export function PremiumRow() {
  return (
    <SettingsRow
      icon="premium"
      title="Premium"
      subtitle={usePremium() ? 'On' : 'More wallets, full history, photos and sync'}
      onPress={() => router.push('/premium')}
    />
  );
}
