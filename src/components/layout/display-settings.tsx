import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { SchemeContext } from '@/hooks/use-palette';
import { RoomContext } from '@/hooks/use-room';

function roomIn(width: number, fontScale: number) {
  if (width < 280) return 'zoomed';
  const line = width / fontScale;
  return line < 280 ? 'cramped' : line < 330 ? 'narrow' : 'ample';
}

/** Listens to the system once for the whole app, in place of a listener in each text, icon and row. */
export function DisplaySettings({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();
  return (
    <SchemeContext value={scheme}>
      <RoomContext value={roomIn(width, fontScale)}>{children}</RoomContext>
    </SchemeContext>
  );
}
