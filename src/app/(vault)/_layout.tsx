import { Stack } from 'expo-router';

import { EntitlementWatch } from '@/features/premium/components/entitlement-watch';
import { ReminderScheduler } from '@/features/reminders/components/reminder-scheduler';
import { VaultScope } from '@/features/shell/components/vault-scope';
import { SyncRunner } from '@/features/sync/components/sync-runner';
import { STACKING } from '@/platform/ui/screen-stacking';

export const unstable_settings = { anchor: '(tabs)' };

export default function VaultLayout() {
  return (
    <VaultScope>
      <EntitlementWatch />
      <ReminderScheduler />
      <SyncRunner />
      <Stack screenOptions={{ headerShown: false, ...STACKING }} />
    </VaultScope>
  );
}
