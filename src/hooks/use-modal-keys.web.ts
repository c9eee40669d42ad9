import { useBackButton } from './use-back-button';

function takeFocus(panel: HTMLElement | null) {
  if (!panel?.contains(document.activeElement)) panel?.focus({ preventScroll: true });
}

/** Props for a dialog's panel, which takes the focus and closes on Escape or Back. */
export function useModalKeys(onClose: () => void): object {
  useBackButton(onClose);
  return {
    ref: takeFocus,
    tabIndex: -1,
    onKeyUp: (event: KeyboardEvent) => event.key === 'Escape' && onClose(),
  };
}

/** Called as a dialog opens. Returns what gives the focus back once the page is no longer inert. */
export function releaseFocus(): (() => void) | undefined {
  const opener = document.activeElement;
  if (!(opener instanceof HTMLElement)) return undefined;
  return () =>
    requestAnimationFrame(
      () => document.activeElement === document.body && opener.focus({ preventScroll: true }),
    );
}
