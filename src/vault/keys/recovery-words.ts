import { entropyToMnemonic, mnemonicToEntropy } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

export const WORD_COUNT = 24;
export const ENTROPY_BYTES = 32;
const SIGNIFICANT_LETTERS = 4;

export const wordsOf = (entropy: Uint8Array): string[] => entropyToMnemonic(entropy, wordlist).split(' ');

/** The words in typed or pasted text, whatever its case, spacing, punctuation or numbering. */
export function splitWords(typed: string): string[] {
  const text = typed.normalize('NFKC').toLowerCase();
  const words = text.match(/[\p{L}\p{M}]+/gu) ?? [];
  // A sheet written in columns and copied row by row has its numbers out of order.
  const numbered = [...text.matchAll(/(\d+)[^\p{L}\d]*([\p{L}\p{M}]+)/gu)].sort(
    (a, b) => Number(a[1]) - Number(b[1]),
  );
  const complete =
    numbered.length === words.length && numbered.every((match, at) => Number(match[1]) === at + 1);
  return complete ? numbered.map((match) => match[2] as string) : words;
}

export const wordsStartingWith = (start: string): string[] =>
  wordlist.filter((word) => word.startsWith(start));

/** The listed word that this is or abbreviates: no two share their first four letters. */
export function listedWord(typed: string): string | null {
  if (wordlist.includes(typed)) return typed;
  return typed.length >= SIGNIFICANT_LETTERS ? (wordsStartingWith(typed)[0] ?? null) : null;
}

export function entropyOf(words: readonly string[]): Uint8Array | null {
  try {
    return mnemonicToEntropy(words.join(' '), wordlist);
  } catch {
    return null;
  }
}

/**
 * The orders that one slip would have put wrong: two words swapped, or one out of place. The checksum is a single
 * byte, so several pass it by chance, and only the vault can say which is right.
 */
export function* nearbyOrders(words: readonly string[]) {
  for (let first = 0; first < words.length; first++) {
    for (let second = first + 1; second < words.length; second++) {
      const span = words.slice(first, second + 1);
      const [head, inner, tail] = [span.slice(0, 1), span.slice(1, -1), span.slice(-1)];
      const fixes = [
        { slip: 'swapped', places: [first, second], order: [...tail, ...inner, ...head] },
        { slip: 'misplaced', places: [first], order: [...inner, ...tail, ...head] },
        { slip: 'misplaced', places: [second], order: [...tail, ...head, ...inner] },
      ] as const;
      for (const { slip, places, order } of fixes.slice(0, inner.length === 0 ? 1 : undefined)) {
        const entropy = entropyOf([...words.slice(0, first), ...order, ...words.slice(second + 1)]);
        if (entropy) yield { slip, places, entropy };
      }
    }
  }
}
