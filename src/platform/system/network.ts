import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** The server that a build offers. A phone has none unless it was built with one. */
export const defaultSyncAddress = () => process.env.EXPO_PUBLIC_SYNC_URL ?? '';

/** Calls back whenever the device finds a network after having none. Returns how to stop. */
export function watchReconnects(onReconnect: () => void): () => void {
  // iOS reports the present state to a new listener, and Android each change of signal strength.
  let wasConnected = true;
  const subscription = addNetworkStateListener(({ isConnected = false }) => {
    if (isConnected && !wasConnected) onReconnect();
    wasConnected = isConnected;
  });
  // Android reports nothing at first.
  void getNetworkStateAsync().then(({ isConnected = false }) => (wasConnected &&= isConnected));
  return () => subscription.remove();
}
