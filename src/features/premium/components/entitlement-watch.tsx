import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useGate } from '@/hooks/use-gate';

/** Asks the store again at unlock and at each return to the foreground: Premium may have lapsed meanwhile. */
export function EntitlementWatch() {
  const { entitlement } = useGate().device;
  useEffect(() => {
    void entitlement.isPremium();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void entitlement.isPremium();
    });
    return () => subscription.remove();
  }, [entitlement]);
  return null;
}
