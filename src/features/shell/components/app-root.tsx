import { Stack } from 'expo-router';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/layout/app-frame';
import { DisplaySettings } from '@/components/layout/display-settings';
import { SuspendedVaultGuard } from '@/features/codes/components/unlock-screen';
import { homeQuery } from '@/features/home/use-home';
import { Cover } from '@/features/lock/components/cover';
import { GateContext } from '@/hooks/use-gate';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { thisDevice } from '@/platform/device';
import { sweepScratchFiles } from '@/platform/files/scratch-files';
import { blockScreenCapture } from '@/platform/privacy/screen-privacy';
import { GestureRoot } from '@/platform/ui/gesture-root';
import { Gate } from '@/vault/gate';
import type { OpenVault } from '@/vault/open-vault';

import { watchUpdates } from '../browser-updates';
import { useAppFonts } from '../use-app-fonts';
import { queriesOf } from '../vault-queries';

/** After a crash, the next gate must not open the files before the last has written and closed them. */
const inTurn = pLimit(1);

/** With its figures read beforehand, Home is drawn once, and without a skeleton. */
const prepareHome = (vault: OpenVault) => queriesOf(vault).prefetchQuery(homeQuery(vault));

/** True for a moment when one vault takes another's place, so that the routes go as at a lock and it opens on Home. */
function useChangingVaults(gate: Gate) {
  const [changing, setChanging] = useState(false);
  useEffect(
    () =>
      gate.state.subscribe((now, before) => {
        if (now.phase !== 'open' || before.phase !== 'open' || now.vault === before.vault) return;
        setChanging(true);
        setTimeout(() => setChanging(false));
      }),
    [gate],
  );
  return changing;
}

function GatedApp() {
  const [gate] = useState(() => new Gate(thisDevice(), prepareHome));
  const { phase, visit } = useStore(gate.state);
  const inVault = !useChangingVaults(gate) && phase === 'open';
  const fontsReady = useAppFonts();
  const { page } = usePalette();
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void blockScreenCapture();
    void inTurn(() => gate.start());
    return () => {
      gate.lock();
      void inTurn(() => gate.stop());
    };
  }, [gate]);
  useEffect(sweepScratchFiles, [visit]);
  useEffect(() => watchUpdates(gate), [gate]);

  return (
    <GateContext value={gate}>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: page } }}>
        <GestureRoot style={styles.fill}>
          <AppFrame>
            {/* A guarded route leaves the history when its guard falls, and a link to one is dropped. */}
            <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
              <Stack.Protected guard={inVault}>
                <Stack.Screen name="(vault)" />
              </Stack.Protected>
              <Stack.Protected guard={!inVault}>
                <Stack.Screen name="start" />
              </Stack.Protected>
            </Stack>
            <SuspendedVaultGuard />
          </AppFrame>
          <Cover starting={!fontsReady || phase === 'starting'} />
          <StatusBar style="auto" />
        </GestureRoot>
      </ThemeProvider>
    </GateContext>
  );
}

export const AppRoot = () => (
  <DisplaySettings>
    <GatedApp />
  </DisplaySettings>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
