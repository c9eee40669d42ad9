import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/constants/theme';
import { usePaint } from '@/hooks/use-palette';
import { usePreference, useVault } from '@/hooks/use-vault';
import { tick } from '@/platform/ui/haptics';

import { IconButton } from './button';

/** What a header leaves free at its right. */
export const VAULT_CONTROLS_WIDTH = 2 * size.target;

function EyeButton() {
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

/** The eye and the padlock. A vault has one pair, above its screens and overlays, so nothing can cover them. */
export function VaultControls() {
  const vault = useVault();
  const { fill } = usePaint();
  const { top, right } = useSafeAreaInsets();
  return (
    <View style={[styles.pair, fill.page, { top, right }]}>
      <EyeButton />
      <IconButton icon="lock" label="Lock" onPress={() => void vault.lock()} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    margin: space.xs,
    borderRadius: radius.round,
  },
});
