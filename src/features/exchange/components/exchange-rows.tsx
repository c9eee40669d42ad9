import { router } from 'expo-router';

import { SettingsRow } from '@/components/cards/list-row';

export const ImportRow = () => (
  <SettingsRow
    icon="import"
    title="Import"
    subtitle="From another app or a spreadsheet"
    onPress={() => router.push('/import')}
  />
);

export const ExportRow = () => (
  <SettingsRow
    icon="table"
    title="Export"
    subtitle="A file that a spreadsheet opens"
    onPress={() => router.push('/export')}
  />
);
