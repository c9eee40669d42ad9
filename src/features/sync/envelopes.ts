import { z } from 'zod';

import { encodeRecord } from '@/ledger/record-codec';
import { type WireRecord, wireRecordSchema } from '@/ledger/wire';
import { fromBase64, toBase64 } from '@/platform/crypto/base64';
import type { Cipher } from '@/platform/device.types';
import { purpose } from '@/vault/format';
import { incomingFrom, pack, unpack } from '@/vault/records/packing';
import type { IncomingRecord } from '@/vault/storage/photo-pool';

/** Every kind of record, and a tombstone, comes to the same size, unless its text is long. */
const RECORD_PADDING = 256;
const PHOTO_PADDING = 32 * 1024;

export type Label = Omit<WireRecord, 'blob'>;

/** What the server can read, it cannot change. */
const purposeOf = ({ id, updatedAt, deleted }: Label) => purpose('record', id, updatedAt, Number(deleted));

export const sealEnvelope = async (cipher: Cipher, label: Label, plain: Uint8Array): Promise<WireRecord> => ({
  id: label.id,
  updatedAt: label.updatedAt,
  deleted: label.deleted,
  blob: toBase64(await cipher.seal(plain, purposeOf(label))),
});

const labelSchema = wireRecordSchema.omit({ blob: true });

/** Opening it checks the rest, so the schema, which is slow, is kept for what fails to open. */
function isEnvelope(unchecked: unknown): unchecked is WireRecord {
  const { id, updatedAt, deleted } = Object(unchecked) as Partial<WireRecord>;
  return typeof id === 'string' && typeof updatedAt === 'number' && typeof deleted === 'boolean';
}

/** Empty, which no key opens, if this is not base64. */
function bytesOf(blob: string) {
  try {
    return fromBase64(blob);
  } catch {
    return new Uint8Array();
  }
}

/** `forged` are well formed but not sealed by this vault, so a server may be keeping them. */
export async function openEnvelopes(cipher: Cipher, received: readonly unknown[]) {
  const records = received.filter(isEnvelope);
  const plains = await Promise.all(
    records.map((record) => cipher.open(bytesOf(record.blob), purposeOf(record))),
  );
  const opened: { label: Label; plain: Uint8Array }[] = [];
  const forged: Label[] = [];
  records.forEach((label, at) => {
    const plain = plains[at];
    if (plain) opened.push({ label, plain });
    else if (labelSchema.safeParse(label).success) forged.push(label);
  });
  return { opened, forged };
}

export const sealRecords = (cipher: Cipher, batch: readonly IncomingRecord[]) =>
  Promise.all(
    batch.map(({ record, image }) =>
      sealEnvelope(
        cipher,
        record,
        pack(encodeRecord(record), image ? [image] : [], image ? PHOTO_PADDING : RECORD_PADDING),
      ),
    ),
  );

/** Leaves out what is forged or malformed, and what a newer release wrote in a way that this one cannot read. */
export async function openRecords(cipher: Cipher, received: readonly unknown[]) {
  const { opened, forged } = await openEnvelopes(cipher, received);
  const incoming: IncomingRecord[] = [];
  for (const { label, plain } of opened) {
    const { value, images } = unpack(plain);
    try {
      incoming.push(incomingFrom(label.id, label.updatedAt, value, images));
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
    }
  }
  return { incoming, forged };
}
