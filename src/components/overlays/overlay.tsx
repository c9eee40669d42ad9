import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInFront } from '@/hooks/use-in-front';
import { VaultContext } from '@/hooks/use-vault';

import { VaultControls } from '../controls/vault-controls';
import { useDoubleTapGuard } from './touch-surface';

type Layer = { id: string; content: ReactNode };

const SetLayers = createContext<((change: (layers: Layer[]) => Layer[]) => void) | null>(null);

/** Takes what lies under an overlay away from screen readers and, in a browser, from the keyboard. */
const coveredIf = (covered: boolean) => (covered ? { 'aria-hidden': true, inert: true } : {});

/**
 * Draws the overlays of everything inside it. A native Modal is a window of its own, which would stay above
 * the app-switcher cover; these are ordinary views. Overlays see the contexts above their nearest host.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const inVault = use(VaultContext) !== null;
  return (
    <SetLayers value={setLayers}>
      {inVault && <VaultControls />}
      <View collapsable={false} style={styles.fill} {...coveredIf(layers.length > 0)}>
        {children}
      </View>
      {layers.map(({ id, content }, index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          {...coveredIf(index < layers.length - 1)}
        >
          {content}
        </View>
      ))}
    </SetLayers>
  );
}

/** Shows its children over the app for as long as it is mounted and its screen is in front. */
export function Overlay({ children }: { children: ReactNode }) {
  const setLayers = use(SetLayers);
  if (!setLayers) throw new Error('An overlay needs an OverlayHost above it.');
  const id = useId();
  const inFront = useInFront();

  useDoubleTapGuard();
  useLayoutEffect(() => {
    if (!inFront) return;
    setLayers((layers) => [...layers, { id, content: null }]);
    return () => setLayers((layers) => layers.filter((layer) => layer.id !== id));
  }, [id, inFront, setLayers]);
  useLayoutEffect(() => {
    setLayers((layers) => layers.map((layer) => (layer.id === id ? { id, content: children } : layer)));
  }, [id, inFront, children, setLayers]);

  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
