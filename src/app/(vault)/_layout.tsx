import { Stack } from 'expo-router';

import { VaultScope } from '@/features/lock/components/vault-scope';

export const unstable_settings = { anchor: '(tabs)' };

export default function VaultLayout() {
  return (
    <VaultScope>
      <Stack screenOptions={{ headerShown: false }} />
    </VaultScope>
  );
}
