import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useInFront } from '@/hooks/use-in-front';
import { usePaint } from '@/hooks/use-palette';
import { useVault } from '@/hooks/use-vault';

import { Button } from '../controls/button';
import { Text } from '../text/text';

function Offer({ label }: { label: string }) {
  const vault = useVault();
  const { fill } = usePaint();
  const { run, busy, failure } = useAction(() => vault.undo());
  return (
    <View style={[styles.bar, fill.raised]}>
      <Text
        role="status"
        aria-live="polite"
        variant="captionBold"
        tone={failure ? 'danger' : 'strong'}
        style={styles.label}
      >
        {failure ?? label}
      </Text>
      <Button variant="quiet" icon="undo" label="Undo" busy={busy} onPress={run} />
    </View>
  );
}

/** Offers to take the last write back. It has a row of its own at the foot of the screen, and so covers nothing. */
export function UndoBar() {
  const undoable = useStore(useVault().state, (state) => state.undoable);
  return useInFront() && undoable && <Offer label={undoable.label} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.sm },
  label: { flex: 1 },
});
