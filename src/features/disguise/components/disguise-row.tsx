import { router } from 'expo-router';

import { SettingsRow } from '@/components/cards/list-row';

export function DisguiseRow() {
  return (
    <SettingsRow
      icon="disguise"
      title="App icon"
      subtitle="Look like a calculator, clock or notes app"
      onPress={() => router.navigate('/app-icon')}
    />
  );
}
