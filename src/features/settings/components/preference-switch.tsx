import { SettingsRow } from '@/components/cards/list-row';
import { Notice } from '@/components/feedback/notice';
import type { IconName } from '@/constants/icons';
import { useAction } from '@/hooks/use-action';
import { usePreference, useVault } from '@/hooks/use-vault';

type PreferenceSwitchProps = {
  name: 'shakeLock' | 'startHidden';
  icon: IconName;
  title: string;
  subtitle: string;
};

export function PreferenceSwitch({ name, ...row }: PreferenceSwitchProps) {
  const vault = useVault();
  const save = useAction((value: boolean) => vault.setPreferences({ [name]: value }), { everyTap: true });
  return (
    <>
      <SettingsRow {...row} value={usePreference(name)} onValueChange={save.run} />
      {save.failure ? <Notice kind="error" message={save.failure} /> : null}
    </>
  );
}
