import { Stack } from 'expo-router';

import { VaultScope } from '@/features/lock/components/vault-scope';
import { EntitlementWatch } from '@/features/premium/components/entitlement-watch';
import { ReminderScheduler } from '@/features/reminders/components/reminder-scheduler';
import { SyncRunner } from '@/features/sync/components/sync-runner';
import { STACKING } from '@/platform/screen-stacking';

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
