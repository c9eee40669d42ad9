import { v4 } from 'uuid';

import type { Books } from '@/database/books';
import { findChanges } from '@/database/changes';
import { type Draft, recordSchema } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';
import type { Cryptography } from '@/platform/device.types';

import { assertRoomFor } from './incoming';

/** A new photo brings its `image`. With `madeAt`, the vault is left as if the record had been saved at that moment. */
export type WriteDraft = Draft & { image?: Uint8Array; madeAt?: number };

export const newId = (crypto: Cryptography) => v4({ random: crypto.random(16) });

/** Validates drafts and stamps each later than the version it replaces, however wrong any device's clock is. */
export async function stamp(books: Books, drafts: readonly WriteDraft[], now: number) {
  const previous = await findChanges(
    books,
    drafts.map(({ id }) => id),
  );
  const liveBefore = [...previous.values()].filter(({ record }) => !record.deleted).length;
  const liveAfter = drafts.filter((draft) => !('deleted' in draft && draft.deleted)).length;
  await assertRoomFor(books, liveAfter - liveBefore);
  return drafts.map((draft) => {
    const { image, madeAt = now } = draft;
    const before = previous.get(draft.id)?.record;
    const updatedAt = Math.max(madeAt, (before?.updatedAt ?? 0) + 1);
    const { data: record, error } = recordSchema.safeParse({
      ...before,
      deleted: false,
      ...draft,
      updatedAt,
    });
    if (!record)
      throw new Refusal(
        error.issues[0]?.message ?? error.message,
        error.issues[0]?.path.join('.') || undefined,
      );
    if (record.record === 'transaction' && !record.deleted && before?.deleted === false)
      record.createdAt ??= before.updatedAt;
    return { record, image, replaces: before !== undefined };
  });
}
