import { Stack } from 'expo-router';

import { VaultScope } from '@/features/lock/components/vault-scope';
import { EntitlementWatch } from '@/features/premium/components/entitlement-watch';

export const unstable_settings = { anchor: '(tabs)' };

export default function VaultLayout() {
  return (
    <VaultScope>
      <EntitlementWatch />
      <Stack screenOptions={{ headerShown: false }} />
    </VaultScope>
  );
}
