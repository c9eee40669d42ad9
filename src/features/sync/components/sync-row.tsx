import { router } from 'expo-router';

import { SettingsRow } from '@/components/cards/list-row';

import { pendingText, type SyncPhase, useSyncStatus } from '../use-sync';

export const PHASE_TITLES: Record<SyncPhase, string> = {
  off: 'Off',
  lapsed: 'Paused without Premium',
  refused: 'Paused by the server',
  erased: 'Erased on the server',
  full: 'The server is full',
  stalled: 'Sync has stalled',
  retrying: 'Waiting to try again',
  working: 'Syncing',
  settled: 'Up to date',
};

export function SyncRow() {
  const { phase, pending } = useSyncStatus();
  return (
    <SettingsRow
      icon="sync"
      title="Sync"
      tone={pending > 0 ? 'warning' : undefined}
      subtitle={pending > 0 ? pendingText(pending) : PHASE_TITLES[phase]}
      onPress={() => router.push('/sync')}
    />
  );
}
