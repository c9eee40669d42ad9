import { router } from 'expo-router';

import { RowCard } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { usePreference, useToday } from '@/hooks/use-vault';
import { dayAt, shiftDay } from '@/ledger/calendar';
import { storageMayBeEvicted } from '@/platform/system/storage-eviction';

const BACKUP_LASTS_DAYS = 30;

/** Where a browser has refused persistent storage, this stays until the vault has a recent backup. */
export function EvictionNotice() {
  const today = useToday();
  const backupAt = usePreference('lastBackupAt');
  const backedUp = backupAt !== null && dayAt(backupAt) > shiftDay(today, -BACKUP_LASTS_DAYS);
  if (backedUp || !storageMayBeEvicted()) return null;
  return (
    <RowCard>
      <SettingsRow
        icon="warning"
        tone="warning"
        title="Keep a backup"
        subtitle="This browser may erase the vault"
        onPress={() => router.navigate('/backup')}
      />
    </RowCard>
  );
}
