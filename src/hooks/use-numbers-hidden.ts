import { NavigationContext } from 'expo-router/react-navigation';
import { use, useSyncExternalStore } from 'react';

import { useVault } from './use-vault';

let coming: Promise<void> | undefined;

/** One promise for all who wait, so that they are drawn together. */
const afterFrame = () =>
  (coming ??= new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve))).finally(
    () => (coming = undefined),
  ));

/** Whether the eye is closed. Screens that lie under the one in front follow straight after its frame, so as not to delay it. */
export function useNumbersHidden(): boolean {
  const { state } = useVault();
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    (notify) =>
      state.subscribe((now, before) => {
        if (now.preferences.hideNumbers === before.preferences.hideNumbers) return;
        if (navigation?.isFocused() ?? true) notify();
        else void afterFrame().then(notify);
      }),
    () => state.getState().preferences.hideNumbers,
  );
}
