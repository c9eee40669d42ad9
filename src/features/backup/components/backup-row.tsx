import { router } from 'expo-router';

import { SettingsRow } from '@/components/cards/list-row';
import { usePreference } from '@/hooks/use-vault';
import { dayAt } from '@/ledger/calendar';
import { dayText } from '@/ledger/day-text';

export function useLastExportText() {
  const at = usePreference('lastBackupAt');
  return at === null ? 'Never exported' : `Last exported ${dayText(dayAt(at))}`;
}

export function BackupRow() {
  return (
    <SettingsRow
      icon="backup"
      title="Backup"
      subtitle={useLastExportText()}
      onPress={() => router.push('/backup')}
    />
  );
}
