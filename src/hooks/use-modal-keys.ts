import { Keyboard } from 'react-native';

import { useBackButton } from './use-back-button';

/** Props for a dialog's panel. On a phone, Android's back button and VoiceOver's escape close it. */
export function useModalKeys(onClose: () => void): object {
  useBackButton(onClose);
  return { onAccessibilityEscape: onClose };
}

/** Called as a dialog opens, before its own fields can take the focus. */
export const releaseFocus = (): (() => void) | undefined => void Keyboard.dismiss();
