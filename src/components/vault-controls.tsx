import { usePreference, useVault } from '@/hooks/use-vault';
import { tick } from '@/platform/haptics';

import { IconButton } from './button';

/** Hides or shows every number in the app. */
export function EyeButton() {
  const vault = useVault();
  const hidden = usePreference('hideNumbers');
  return (
    <IconButton
      icon={hidden ? 'eyeOff' : 'eye'}
      tone={hidden ? 'accent' : 'strong'}
      label={hidden ? 'Show numbers' : 'Hide numbers'}
      onPress={() => {
        void vault.setPreferences({ hideNumbers: !hidden });
        tick();
      }}
    />
  );
}

export function LockButton() {
  const vault = useVault();
  return <IconButton icon="lock" label="Lock" onPress={() => void vault.lock()} />;
}
