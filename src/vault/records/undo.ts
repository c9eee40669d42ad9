import type { Books } from '@/database/books';
import { findChanges } from '@/database/changes';
import { firstSavedAt, type KnownRecord, type Photo, removal } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';

import type { WriteDraft } from './stamping';

/** A plan that takes back one write. It lives in memory only. */
export type Inverse = (books: Books) => Promise<WriteDraft[]>;

/** Call it before `records` land. The inverse refuses once any of them has changed again, as sync may make it. */
export async function inverseOf(
  books: Books,
  records: readonly KnownRecord[],
  imageOf: (photo: Photo) => Promise<Uint8Array | null>,
): Promise<Inverse> {
  const ids = records.map(({ id }) => id);
  const held = await findChanges(books, ids);
  const drafts: WriteDraft[] = [];
  for (const record of records) {
    const before = held.get(record.id)?.record as KnownRecord | undefined;
    if (!before || before.deleted) drafts.push(removal(record));
    else if (before.record === 'transaction') drafts.push({ ...before, createdAt: firstSavedAt(before) });
    else if (before.record !== 'photo') drafts.push(before);
    else {
      const image = await imageOf(before);
      if (image) drafts.push({ ...before, image });
    }
  }
  return async (later) => {
    const now = await findChanges(later, ids);
    if (records.some(({ id, updatedAt }) => now.get(id)?.record.updatedAt !== updatedAt))
      throw new Refusal('This has changed again, so it cannot be undone.');
    return drafts;
  };
}
