import { blockAt, PAYLOAD } from './slot-layout';

/** Any run of this many blocks can be rebuilt, which is two pages of the file. */
export const PARITY_BLOCKS = 8;

const WORDS = PAYLOAD / Int32Array.BYTES_PER_ELEMENT;

/** As in RAID: every eighth block is of one stripe, and the blocks of a stripe, with its parity, XOR to zero. */
export class Parity {
  private readonly sums = new Int32Array(PARITY_BLOCKS * WORDS);

  add(index: number, block: Uint8Array) {
    const { sums } = this;
    const words = new Int32Array(block.buffer, block.byteOffset, WORDS);
    const stripe = (index % PARITY_BLOCKS) * WORDS;
    for (let at = 0; at < WORDS; at++)
      sums[stripe + at] = (sums[stripe + at] as number) ^ (words[at] as number);
    return block;
  }

  /** The block at `index`, once every other of its stripe has been added. */
  missing = (index: number) => blockAt(new Uint8Array(this.sums.buffer), index % PARITY_BLOCKS);

  clear = () => this.sums.fill(0);
}
