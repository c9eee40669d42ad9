import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the display on until the returned function is called. A browser may refuse, which costs nothing. */
export function keepAwake(tag: string): () => void {
  const asked = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void asked.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
