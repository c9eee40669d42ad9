import { listedWord, splitWords, WORD_COUNT, wordsStartingWith } from '@/vault/keys/recovery-words';

const SUGGESTIONS = 4;

/** The 24 places, the one being filled, and what has been typed for it so far. */
export type WordSlots = { words: string[]; at: number; typed: string };

export const slotsOf = (words: readonly string[] = []): WordSlots => ({
  words: Array.from({ length: WORD_COUNT }, (_, at) => words[at] ?? ''),
  at: 0,
  typed: '',
});

/** Puts words in from the current place on, or from the first if they are the whole code. Null if they do not fit. */
export function place({ words, at }: WordSlots, entered: readonly string[]): WordSlots | null {
  const start = entered.length >= WORD_COUNT ? 0 : at;
  if (start + entered.length > WORD_COUNT) return null;
  const filled = words.map((word, index) => {
    const fresh = entered[index - start];
    return fresh === undefined ? word : (listedWord(fresh) ?? fresh);
  });
  return { words: filled, at: Math.min(start + entered.length, WORD_COUNT - 1), typed: '' };
}

/** A word is taken once something follows it. Pasted text is taken whole. */
export function typeInto(slots: WordSlots, typed: string): WordSlots | null {
  const entered = splitWords(typed);
  const finished = entered.length > 1 || (entered.length === 1 && !/[\p{L}\p{M}]$/u.test(typed));
  return finished ? place(slots, entered) : { ...slots, typed };
}

/** Listed words that start as this does, or as much of it as any does. */
export function suggestionsFor(typed: string): string[] {
  const [word = ''] = splitWords(typed);
  for (let length = word.length; length > 0; length--) {
    const found = wordsStartingWith(word.slice(0, length));
    if (found.length > 0) return found.slice(0, SUGGESTIONS);
  }
  return [];
}

/** The first place that keeps these words from being a Recovery Code. */
export function firstError(words: readonly string[]): { at: number; message: string } | null {
  const unknown = words.findIndex((word) => word && !listedWord(word));
  if (unknown >= 0)
    return { at: unknown, message: `Word ${unknown + 1}, “${words[unknown]}”, is not on the word list.` };
  const missing = words.indexOf('');
  return missing < 0
    ? null
    : { at: missing, message: `Word ${missing + 1} is missing. The code has ${WORD_COUNT} words.` };
}
