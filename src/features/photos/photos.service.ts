import type { Reader } from '@/database/reader';
import { removal, type Photo } from '@/ledger/records';
import { NeedsPremium } from '@/ledger/refusal';
import { fromBase64, toBase64 } from '@/platform/crypto/base64';
import type { OpenVault } from '@/vault/open-vault';
import type { WriteDraft } from '@/vault/records/stamping';

const JPEG = 'data:image/jpeg;base64,';

/** A picture held in memory, in the form that an image view takes. */
export type Picture = `${typeof JPEG}${string}`;

/** What a form wants done with its record's photo. */
export type PhotoChange = 'keep' | 'remove' | Picture;

export const pictureOf = (jpeg: Uint8Array): Picture => `${JPEG}${toBase64(jpeg)}`;

export const photoRemoval = (id: string | null): WriteDraft[] =>
  id ? [removal({ record: 'photo', id })] : [];

/** The id for a record to point at, and the drafts to write together with that record. */
export function planPhoto(
  vault: OpenVault,
  { premium }: Reader,
  { kind, ownerId }: Pick<Photo, 'kind' | 'ownerId'>,
  heldId: string | null,
  change: PhotoChange = 'keep',
): { id: string | null; drafts: WriteDraft[] } {
  if (change === 'keep') return { id: heldId, drafts: [] };
  if (change === 'remove') return { id: null, drafts: photoRemoval(heldId) };
  if (kind === 'receipt' && !premium) throw new NeedsPremium('Receipt photos come with Premium.');

  const id = vault.newId();
  const image = fromBase64(change.slice(JPEG.length));
  const createdAt = vault.device.clock.now();
  return {
    id,
    drafts: [
      { record: 'photo', id, kind, cipherFile: '', createdAt, ownerId, image },
      ...photoRemoval(heldId),
    ],
  };
}
