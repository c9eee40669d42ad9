import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Props for a dialog's panel. On a phone, Android's back button and VoiceOver's escape close it. */
export function useModalKeys(onClose: () => void): object {
  const navigation = use(NavigationContext);
  const closeIfInFront = useEffectEvent(() => {
    const inFront = navigation?.isFocused() ?? true;
    if (inFront) onClose();
    return inFront;
  });
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => closeIfInFront());
    return () => listener.remove();
  }, []);
  return { onAccessibilityEscape: onClose };
}

/** Called as a dialog opens, before its own fields can take the focus. */
export const releaseFocus = (): (() => void) | undefined => void Keyboard.dismiss();
