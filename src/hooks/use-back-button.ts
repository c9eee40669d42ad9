import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

import { onBackPress } from '@/platform/ui/back-button';

/** Takes Android's or the browser's Back from the router, while this screen is in front. */
export function useBackButton(onBack: () => void): void {
  const navigation = use(NavigationContext);
  const takeIfInFront = useEffectEvent(() => {
    const inFront = navigation?.isFocused() ?? true;
    if (inFront) onBack();
    return inFront;
  });
  useEffect(() => onBackPress(() => takeIfInFront()), []);
}
