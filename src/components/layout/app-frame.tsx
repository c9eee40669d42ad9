import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { OverlayHost } from '../overlays/overlay';
import { TouchSurface } from '../overlays/touch-surface';

/** Wraps the whole app: a centred phone-width column in a wide window, and a place for sheets. */
export function AppFrame({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const wide = useWindowDimensions().width > size.column;
  return (
    <TouchSurface style={[styles.window, { backgroundColor: palette.page }]}>
      <View role="main" style={[styles.column, wide && styles.edged, { borderColor: palette.line }]}>
        <OverlayHost>{children}</OverlayHost>
      </View>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' },
  edged: { borderLeftWidth: 1, borderRightWidth: 1 },
});
