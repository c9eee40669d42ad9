import { useEffectEvent, useLayoutEffect } from 'react';

/** Takes these keys of a physical keyboard, unless a field has the focus. `held` is true for a key's repeats. */
export function useKeyboard(keys: readonly string[], onKey: (key: string, held: boolean) => void): void {
  const take = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || !keys.includes(event.key)) return;
    if (event.target instanceof Element && event.target.matches('input, textarea')) return;
    // Enter would also press the button that was clicked last, and "/" opens Firefox's search.
    event.preventDefault();
    event.stopPropagation();
    onKey(event.key, event.repeat);
  });
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent) => take(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
