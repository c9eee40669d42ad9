import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '@/components/layout/screen';
import { Overlay } from '@/components/overlays/overlay';
import { releaseFocus, useModalKeys } from '@/hooks/use-modal-keys';

type Props = ScreenProps & { title: string; onLeave: () => void };

/** A whole screen above the present one. It has no route, and so leaves nothing in the history. */
export function FullOverlay(props: Props) {
  const keys = useModalKeys(props.onLeave);
  useLayoutEffect(() => releaseFocus(), []);
  return (
    <Overlay>
      <View {...keys} role="dialog" aria-label={props.title} style={styles.panel}>
        <Screen leading="close" {...props} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
