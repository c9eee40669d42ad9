import { useState } from 'react';

import { usePreference, useVault } from '@/hooks/use-vault';
import { tick } from '@/platform/ui/haptics';

import { IconButton } from './button';

/** Hides or shows every number in the app. */
export function EyeButton() {
  const vault = useVault();
  const hidden = usePreference('hideNumbers');
  const [unsaved, setUnsaved] = useState(false);
  const action = hidden ? 'Show numbers' : 'Hide numbers';
  return (
    <IconButton
      icon={hidden ? 'eyeOff' : 'eye'}
      tone={unsaved ? 'danger' : hidden ? 'accent' : 'strong'}
      label={unsaved ? `${action}. The last choice could not be saved, and lasts until the lock.` : action}
      onPress={() => {
        setUnsaved(false);
        vault.setPreferences({ hideNumbers: !hidden }).catch(() => setUnsaved(true));
        tick();
      }}
    />
  );
}

export function LockButton() {
  const vault = useVault();
  return <IconButton icon="lock" label="Lock" onPress={() => void vault.lock()} />;
}
