import type { Books } from '@/database/books';
import { countChanges, weighIncoming } from '@/database/changes';
import { Refusal } from '@/ledger/refusal';

import type { IncomingRecord } from '../storage/photo-pool';

/** Deleted records count too. The limit keeps the image in a phone's memory and each SQL sum exact. */
const RECORD_LIMIT = 500_000;

/** The incoming that are newer than what the books hold, and the held changes that outrank the others. */
export async function keepNewer(books: Books, incoming: readonly IncomingRecord[]) {
  const { winners, outranking, added } = await weighIncoming(
    books,
    incoming.map(({ record }) => record),
  );
  await assertRoomFor(books, added);
  const won = new Set(winners);
  return { newer: incoming.filter(({ record }) => won.has(record)), outranking };
}

/** Throws if this many new records would not fit. */
export async function assertRoomFor(books: Books, added: number) {
  // Every record has had a change of its own, so most vaults never need counting.
  if (added === 0 || books.lastChange + added <= RECORD_LIMIT) return;
  if ((await countChanges(books, { after: 0, localOnly: false })) + added > RECORD_LIMIT) {
    throw new Refusal('This vault is full: it holds at most half a million records.');
  }
}
