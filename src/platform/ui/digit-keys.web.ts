/** Reports digits and Backspace from a physical keyboard until the returned function is called. */
export function watchDigitKeys(onKey: (key: string) => void): (() => void) | undefined {
  const listener = ({ key, ctrlKey, metaKey, altKey, repeat }: KeyboardEvent) => {
    if (ctrlKey || metaKey || altKey) return;
    if (key === 'Backspace' || (/^\d$/.test(key) && !repeat)) onKey(key);
  };
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
}
