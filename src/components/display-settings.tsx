import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { CrampedContext } from '@/hooks/use-cramped';
import { SchemeContext } from '@/hooks/use-palette';

const LEAST_WIDTH = 280;

/** Listens to the system once for the whole app, in place of a listener in each text, icon and row. */
export function DisplaySettings({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();
  return (
    <SchemeContext value={scheme}>
      <CrampedContext value={width / fontScale < LEAST_WIDTH}>{children}</CrampedContext>
    </SchemeContext>
  );
}
