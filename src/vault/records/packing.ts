import { portable } from '@/database/changes';
import type { Change } from '@/database/entity-index';
import { decodeRecord } from '@/ledger/record-codec';

import { DamagedStore } from '../errors';
import type { OpenVault } from '../open-vault';
import { type IncomingRecord, isPhoto, PHOTO_BYTE_LIMIT } from '../storage/photo-pool';

// How records are laid out when they leave the device, through sync or in a backup (docs/backup-format.md).

const LENGTH_BYTES = 4;
/** Keeps a batch near 1 MB. */
const PHOTOS_PER_BATCH = 5;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** Throws unless this is a valid record. A photo takes the first of `images`. */
export function incomingFrom(
  id: unknown,
  updatedAt: unknown,
  content: unknown[],
  images: Uint8Array[],
): IncomingRecord {
  const record = decodeRecord(id, updatedAt, content);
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
  take: (batch: IncomingRecord[], upTo: number) => Promise<void>,
): Promise<number> {
  let batch: IncomingRecord[] = [];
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
