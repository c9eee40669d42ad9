export const defaultSyncAddress = () => process.env.EXPO_PUBLIC_SYNC_URL || window.location.origin;

export function watchReconnects(onReconnect: () => void): () => void {
  window.addEventListener('online', onReconnect);
  return () => window.removeEventListener('online', onReconnect);
}
