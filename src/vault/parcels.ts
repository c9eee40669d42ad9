import { portable } from '@/database/changes';
import type { Change } from '@/database/entity-index';
import { type LedgerRecord, type LiveRecord, recordSchema } from '@/ledger/records';

import { DamagedStore } from './errors';
import type { OpenVault } from './open-vault';
import { type Arrival, PHOTO_BYTE_LIMIT } from './photo-pool';

// How records are laid out when they leave the device, in a backup or through sync (docs/backup-format.md).

type Kind = LedgerRecord['record'];

/** Values travel without their names, which halves a ledger. The order is part of the format: only append. */
const FIELDS: { [Of in Kind]: readonly (keyof Extract<LiveRecord, { record: Of }>)[] } = {
  profile: ['baseCurrency'],
  wallet: [
    'name',
    'type',
    'currency',
    'openingBalance',
    'unitNote',
    'locationPhotoId',
    'archived',
    'createdAt',
  ],
  transaction: [
    'walletId',
    'toWalletId',
    'direction',
    'amount',
    'toAmount',
    'categoryId',
    'personId',
    'date',
    'note',
    'receiptPhotoId',
    'debtId',
    'adjustment',
  ],
  category: ['name', 'kind'],
  person: ['name'],
  debt: ['personId', 'direction', 'principal', 'dueDate', 'walletId', 'note', 'createdAt'],
  rate: ['base', 'currency', 'month', 'rate'],
  photo: ['kind', 'cipherFile', 'createdAt'],
};

const LENGTH_BYTES = 4;
/** Keeps a batch near 1 MB. */
const PHOTOS_PER_BATCH = 5;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

const isPhoto = (record: LedgerRecord) => record.record === 'photo' && !record.deleted;

/** The kind, then the values. A tombstone has the kind alone. */
export const contentOf = (record: LedgerRecord): unknown[] =>
  record.deleted
    ? [record.record]
    : [record.record, ...FIELDS[record.record].map((name) => (record as Record<string, unknown>)[name])];

/** Throws unless this is a valid record. A photo takes the first of `images`. */
export function arrivalFrom(
  id: unknown,
  updatedAt: unknown,
  content: unknown[],
  images: Uint8Array[],
): Arrival {
  const kind = content[0] as Kind;
  const fields: Record<string, unknown> = { record: kind, id, updatedAt, deleted: content.length === 1 };
  FIELDS[kind].forEach((name, at) => (fields[name] = content[at + 1]));
  const record = recordSchema.parse(fields);
  if (!isPhoto(record)) return { record };
  const image = images.shift();
  if (!image || image.length > PHOTO_BYTE_LIMIT) throw new Error('A photo lacks its picture.');
  return { record, image };
}

/** JSON and then each picture, every one after its length, and zeros up to a multiple of `padTo`. */
export function pack(value: unknown[], images: readonly Uint8Array[], padTo: number): Uint8Array {
  const parts = [encoder.encode(JSON.stringify(value)), ...images];
  const length = parts.reduce((sum, part) => sum + LENGTH_BYTES + part.length, 0);
  const bytes = new Uint8Array(Math.ceil(length / padTo) * padTo);
  const view = new DataView(bytes.buffer);
  let at = 0;
  for (const part of parts) {
    view.setUint32(at, part.length);
    bytes.set(part, at + LENGTH_BYTES);
    at += LENGTH_BYTES + part.length;
  }
  return bytes;
}

export function unpack(bytes: Uint8Array): { value: unknown[]; images: Uint8Array[] } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const parts: Uint8Array[] = [];
  for (let at = 0; at + LENGTH_BYTES <= bytes.length && view.getUint32(at) > 0;) {
    const start = at + LENGTH_BYTES;
    at = start + view.getUint32(at);
    parts.push(bytes.subarray(start, at));
  }
  return { value: JSON.parse(decoder.decode(parts.shift())) as unknown[], images: parts };
}

/**
 * Hands changes over with their pictures, `most` at a time or fewer; `upTo` is the last change that a batch covers.
 * A damaged picture must not hold back everything else, so it is left out. Returns how many were.
 */
export async function inBatches(
  vault: OpenVault,
  changes: readonly Change[],
  most: number,
  take: (batch: Arrival[], upTo: number) => Promise<void>,
): Promise<number> {
  let batch: Arrival[] = [];
  let photos = 0;
  let damaged = 0;
  for (const change of changes) {
    const record = portable(change.record);
    if (isPhoto(record)) {
      // Null if it was deleted just now, and then its tombstone is among the later changes.
      const image = await vault.readPhoto(record.id).catch((error: unknown) => {
        if (!(error instanceof DamagedStore)) throw error;
        damaged++;
      });
      if (image) batch.push({ record, image });
      photos++;
    } else batch.push({ record });
    if (photos === PHOTOS_PER_BATCH || batch.length === most || change === changes.at(-1)) {
      await take(batch, change.number);
      [batch, photos] = [[], 0];
    }
  }
  return damaged;
}
