import { BackHandler } from 'react-native';

/** The newest handler is asked first, and returns true if it took the press. The router is asked last. */
export function onBackPress(handler: () => boolean): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => listener.remove();
}

/** Android's back button reaches the app by itself. */
export function captureBackButton(): void {}
