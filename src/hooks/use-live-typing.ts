import { useState } from 'react';

import { usePreference } from './use-vault';

/** Whether a field is being typed in, which alone may show digits while hidden. The eye ends it too. */
export function useLiveTyping() {
  const hidden = usePreference('hideNumbers');
  const [typedWhile, setTypedWhile] = useState<boolean | null>(null);
  if (typedWhile === !hidden) setTypedWhile(null);
  return { live: typedWhile === hidden, start: () => setTypedWhile(hidden), stop: () => setTypedWhile(null) };
}
