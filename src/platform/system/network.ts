import { addNetworkStateListener } from 'expo-network';

/** The server that a build offers. A phone has none unless it was built with one. */
export const defaultSyncAddress = () => process.env.EXPO_PUBLIC_SYNC_URL ?? '';

/** Calls back whenever the device finds a network. Returns how to stop. */
export function watchReconnects(onReconnect: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && onReconnect());
  return () => subscription.remove();
}
