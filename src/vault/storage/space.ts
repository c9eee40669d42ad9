import type { Books } from '@/database/books';

import { BLOCK_FILE, PHOTO_FILE, SLOTS } from '../format';
import { poolSizeFor } from './photo-pool';
import { cellsToHold } from './slot-layout';

const MOST_RESERVED = 128 * 2 ** 20;

/** A browser sets aside up to as much again for a file that is growing. */
const withReserve = (bytes: number) => bytes + Math.min(bytes, MOST_RESERVED);

/** The free space that is enough to install these books. A new file passes through its write-ahead log, so it counts twice. */
export async function megabytesNeeded(books: Books) {
  const blocks = cellsToHold(await books.size()) * BLOCK_FILE.cellBytes;
  const photos = [0, books.catalog.photos.size].map((count) => poolSizeFor(count) * PHOTO_FILE.cellBytes);
  const bytes = [blocks, blocks, ...photos].reduce((sum, half) => sum + withReserve(half * SLOTS.length), 0);
  return Math.ceil(bytes / 10_000_000) * 10;
}
