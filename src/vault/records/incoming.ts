import type { Books } from '@/database/books';
import { countLiveRecords, weighIncoming } from '@/database/changes';
import type { Change } from '@/database/entity-index';
import type { Photo } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';

import type { IncomingRecord } from '../storage/photo-pool';

/**
 * Of live records. It keeps the image in a phone's memory, and far from where an SQL sum would stop being exact.
 * Only this device's own writes are held to it: two devices must be able to meet, whatever each has added.
 */
const RECORD_LIMIT = 500_000;

/** Decides what becomes of records from elsewhere. `overruling` are stamped answers of this device, saved first. */
export type Weigh = (
  books: Books,
  incoming: readonly IncomingRecord[],
  imageOf: (photo: Photo) => Promise<Uint8Array | null>,
) => Promise<{ newer: readonly IncomingRecord[]; outranking: Change[]; overruling?: IncomingRecord[] }>;

/** The incoming that are newer than what the books hold, and the held changes that outrank the others. */
export async function keepNewer(books: Books, incoming: readonly IncomingRecord[]) {
  const { winners, outranking } = await weighIncoming(
    books,
    incoming.map(({ record }) => record),
  );
  const won = new Set(winners);
  return { newer: incoming.filter(({ record }) => won.has(record)), outranking };
}

/** How many more records a write may add. */
export const roomLeft = async (books: Books) => Math.max(0, RECORD_LIMIT - (await countLiveRecords(books)));

/** Throws if this many more live records would not fit. */
export async function assertRoomFor(books: Books, added: number) {
  // Every record has had a change of its own, so most vaults never need counting.
  if (added <= 0 || books.lastChange + added <= RECORD_LIMIT) return;
  if (added > (await roomLeft(books)))
    throw new Refusal(
      'This vault is full: it holds at most half a million records. Delete some to make room.',
    );
}
