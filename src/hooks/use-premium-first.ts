import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useVault } from './use-vault';

/** Runs a step that needs Premium: at once, or on coming back from the Paywall with it. */
export function usePremiumFirst() {
  const { isPremium } = useVault();
  const waiting = useRef<() => void>(null);
  useFocusEffect(
    useCallback(() => {
      const step = waiting.current;
      waiting.current = null;
      if (isPremium()) step?.();
    }, [isPremium]),
  );
  return (step: () => void) => {
    if (isPremium()) return step();
    waiting.current = step;
    router.navigate('/premium');
  };
}
