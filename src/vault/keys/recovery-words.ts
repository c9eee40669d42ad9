import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { entropyToMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

export const WORD_COUNT = 24;
export const ENTROPY_BYTES = 32;
const SIGNIFICANT_LETTERS = 4;
const BITS_A_WORD = 11n;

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

/** Each word's place in the list. Empty unless these are 24 listed words. */
function indicesOf(words: readonly string[]): number[] {
  const indices = words.map((word) => wordlist.indexOf(word));
  return indices.length === WORD_COUNT && !indices.includes(-1) ? indices : [];
}

/** BIP-39's decoding. The library's indexes the whole list at each call, too slow for the 782 orders below. */
function decode(indices: readonly number[]): Uint8Array | null {
  const bits = indices.reduce((packed, index) => (packed << BITS_A_WORD) | BigInt(index), 0n);
  const bytes = hexToBytes(bits.toString(16).padStart(2 * (ENTROPY_BYTES + 1), '0'));
  const entropy = bytes.slice(0, ENTROPY_BYTES);
  return sha256(entropy)[0] === bytes[ENTROPY_BYTES] ? entropy : null;
}

/** Null unless the words are listed and their checksum holds. */
export function entropyOf(words: readonly string[]): Uint8Array | null {
  const indices = indicesOf(words);
  return indices.length > 0 ? decode(indices) : null;
}

/**
 * The orders that one slip would have put wrong: two words swapped, or one out of place. The checksum is a single
 * byte, so several pass it by chance, and only the vault can say which is right.
 */
export function* nearbyOrders(words: readonly string[]) {
  const indices = indicesOf(words);
  for (let first = 0; first < indices.length; first++) {
    for (let second = first + 1; second < indices.length; second++) {
      const span = indices.slice(first, second + 1);
      const [head, inner, tail] = [span.slice(0, 1), span.slice(1, -1), span.slice(-1)];
      const fixes = [
        { slip: 'swapped', places: [first, second], order: [...tail, ...inner, ...head] },
        { slip: 'misplaced', places: [first], order: [...inner, ...tail, ...head] },
        { slip: 'misplaced', places: [second], order: [...tail, ...head, ...inner] },
      ] as const;
      for (const { slip, places, order } of fixes.slice(0, inner.length === 0 ? 1 : undefined)) {
        const entropy = decode([...indices.slice(0, first), ...order, ...indices.slice(second + 1)]);
        if (entropy) yield { slip, places, entropy };
      }
    }
  }
}
