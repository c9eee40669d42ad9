import { selectionAsync } from 'expo-haptics';

/** A light tick. A device without a motor stays silent. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
