import { useState } from 'react';

import { edited, mask, type MaskedText, NUMBER_IN_TEXT, unmask } from '@/ledger/masked-text';

import { useNumbersHidden } from './use-numbers-hidden';

/**
 * Lets a field edit `text` while numbers are hidden. Only what is being typed shows its digits, until the field
 * is left or the eye is pressed. `edit` turns what the field now holds into the true text.
 */
export function useMaskedText(text: string, secret = NUMBER_IN_TEXT, normalise = (typed: string) => typed) {
  const hidden = useNumbersHidden();
  const [typing, setTyping] = useState<(MaskedText & { text: string }) | null>(null);
  if (typing && !hidden) setTyping(null);
  const view = typing?.text === text ? typing : mask(text, secret);
  return {
    shown: hidden ? view.shown : text,
    masked: hidden && view.shown !== text,
    edit(typed: string) {
      if (!hidden) return normalise(typed);
      const next = edited(view, typed);
      const result = normalise(unmask(next));
      setTyping({ ...next, text: result });
      return result;
    },
    stop: () => setTyping(null),
  };
}
