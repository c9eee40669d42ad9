import { shake256 } from '@noble/hashes/sha3.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

/**
 * Repeatable randomness. The seed is long and the stream one-way, because finding a seed that
 * reproduces a ledger would prove that it was drawn.
 */
export function seededRng(seed: string) {
  const stream = shake256.create().update(utf8ToBytes(seed));
  const word = new DataView(new ArrayBuffer(4));
  const bytes = new Uint8Array(word.buffer);

  function between(low: number, high: number) {
    stream.xofInto(bytes);
    return low + ((high - low) * word.getUint32(0)) / 2 ** 32;
  }
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));

  return {
    between,
    /** Both ends are included. */
    whole,
    happens: (odds: number) => between(0, 1) < odds,
    pick: <Item>(items: readonly Item[]) => items[whole(0, items.length - 1)] as Item,
    /** The earlier an item, the likelier. */
    favourite: <Item>(items: readonly Item[]) => items[Math.floor(items.length * between(0, 1) ** 2)] as Item,
    shuffled: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, turn: between(0, 1) }))
        .sort((one, other) => one.turn - other.turn)
        .map(({ item }) => item),
    /** A factor around 1, as likely to halve as to double. `width` is the deviation of its logarithm. */
    factor: (width: number) => Math.exp(width * (between(-1, 1) + between(-1, 1) + between(-1, 1))),
  };
}

export type Rng = ReturnType<typeof seededRng>;
