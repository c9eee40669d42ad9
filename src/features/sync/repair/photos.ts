import { findChanges } from '@/database/changes';
import type { Reader } from '@/database/reader';
import { type Draft, type Photo, removal, isLive } from '@/ledger/records';

import { type Outcome } from './outcome';
import { idsNamed, naming } from './repair.repository';

/** The photos that no live record shows, oldest first, each with the record that it was taken for. */
async function loosePhotos({ books, catalog }: Reader) {
  if (catalog.photos.size === 0) return [];
  const shown = new Set([
    ...(await idsNamed(books, 'photo')),
    ...[...catalog.wallets.values()].map(({ locationPhotoId }) => locationPhotoId),
  ]);
  const loose = [...catalog.photos.values()].filter(({ id }) => !shown.has(id));
  const owners = await findChanges(
    books,
    loose.flatMap(({ ownerId }) => ownerId ?? []),
  );
  return loose.map((photo) => ({ photo, owner: owners.get(photo.ownerId ?? '')?.record }));
}

/** A record shows the last photo taken for it, though an edit made elsewhere knew only an earlier one, or none. */
export async function reattachPhotos(reader: Reader): Promise<Draft[]> {
  const drafts = new Map<string, Draft>();
  for (const { photo, owner } of await loosePhotos(reader)) {
    const replaces = (shownId: string | null) => {
      const shown = reader.catalog.photos.get(shownId ?? '');
      return !shown?.ownerId || shown.createdAt < photo.createdAt;
    };
    if (isLive(owner, 'wallet') && replaces(owner.locationPhotoId))
      drafts.set(owner.id, { ...owner, locationPhotoId: photo.id });
    if (isLive(owner, 'transaction') && replaces(owner.receiptPhotoId))
      drafts.set(owner.id, { ...owner, receiptPhotoId: photo.id });
  }
  return [...drafts.values()];
}

/** One whose record is still on its way stays. */
export const eraseLoosePhotos = async (reader: Reader): Promise<Draft[]> =>
  (await loosePhotos(reader))
    .filter(({ photo, owner }) => owner || !photo.ownerId)
    .map(({ photo }) => removal(photo));

/** A photo that was deleted elsewhere stays while a live record shows it. It gives up its owner, so it goes when that stops. */
export async function keepNeededPhotos(
  outcome: Outcome,
  imageOf: (photo: Photo) => Promise<Uint8Array | null>,
) {
  const { books } = outcome;
  const going = [...books.catalog.photos.keys()].filter(outcome.isDeleted);
  if (going.length === 0) return;
  const shown = new Set([
    ...(await outcome.transactions(naming(books, 'photo', going))).map(
      ({ receiptPhotoId }) => receiptPhotoId,
    ),
    ...outcome.live('wallet').map(({ locationPhotoId }) => locationPhotoId),
  ]);
  for (const photo of books.catalog.photos.values()) {
    const tombstone = outcome.get(photo.id);
    const image = tombstone?.deleted && shown.has(photo.id) && (await imageOf(photo));
    if (image) outcome.overrule(tombstone, { ...photo, ownerId: null }, image);
  }
}
