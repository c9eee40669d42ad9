import { router } from 'expo-router';

import { RowCard, Section } from '@/components/cards/card';
import { SettingsRow } from '@/components/cards/list-row';
import { Screen } from '@/components/layout/screen';
import { BackupRow } from '@/features/backup/components/backup-row';
import { DisguiseRow } from '@/features/disguise/components/disguise-row';
import { ExportRow, ImportRow } from '@/features/exchange/components/exchange-rows';
import { AutoLockRow } from '@/features/lock/components/auto-lock-row';
import { PremiumRow } from '@/features/premium/components/premium-row';
import { RemindersRow } from '@/features/reminders/components/reminders-row';
import { SyncRow } from '@/features/sync/components/sync-row';

import { PreferenceSwitch } from './preference-switch';

/** The same in every vault, and silent about there being more than one. */
export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Section title="Privacy">
        <RowCard>
          <SettingsRow
            icon="key"
            title="Codes and recovery"
            subtitle="Your code and your 24 words"
            onPress={() => router.navigate('/codes')}
          />
          <AutoLockRow />
          <PreferenceSwitch
            name="shakeLock"
            icon="shake"
            title="Shake to lock"
            subtitle="Two firm shakes show the code screen"
          />
          <PreferenceSwitch
            name="startHidden"
            icon="eyeOff"
            title="Always start hidden"
            subtitle="Numbers are hidden after each unlock"
          />
          <DisguiseRow />
        </RowCard>
      </Section>
      <Section title="Books">
        <RowCard>
          <SettingsRow
            icon="rate"
            title="Currency and rates"
            subtitle="What your total is counted in"
            onPress={() => router.navigate('/rates')}
          />
          <SettingsRow
            icon="category"
            title="Categories and people"
            subtitle="Rename, merge or delete them"
            onPress={() => router.navigate('/labels')}
          />
          <RemindersRow />
          <ImportRow />
          <ExportRow />
        </RowCard>
      </Section>
      <Section title="Backup and sync">
        <RowCard>
          <BackupRow />
          <SyncRow />
        </RowCard>
      </Section>
      <Section title="Premium">
        <RowCard>
          <PremiumRow />
        </RowCard>
      </Section>
    </Screen>
  );
}
