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

type Label = Omit<WireRecord, 'blob'>;

/** What the server can read, it cannot change. */
const purposeOf = ({ id, updatedAt, deleted }: Label) => purpose('record', id, updatedAt, Number(deleted));

export const sealEnvelope = async (cipher: Cipher, label: Label, plain: Uint8Array): Promise<WireRecord> => ({
  id: label.id,
  updatedAt: label.updatedAt,
  deleted: label.deleted,
  blob: toBase64(await cipher.seal(plain, purposeOf(label))),
});

/** Reads what is authentic, and leaves out whatever is malformed, forged or refused by `read`. */
export async function openEnvelopes<T>(
  cipher: Cipher,
  received: readonly unknown[],
  read: (label: Label, plain: Uint8Array) => T,
): Promise<T[]> {
  const opened = await Promise.allSettled(
    received.map(async (unchecked) => {
      const record = wireRecordSchema.parse(unchecked);
      const plain = await cipher.open(fromBase64(record.blob), purposeOf(record));
      if (!plain) throw new Error('Not sealed by this vault.');
      return read(record, plain);
    }),
  );
  return opened.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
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

export const openRecords = (cipher: Cipher, received: readonly unknown[]) =>
  openEnvelopes(cipher, received, ({ id, updatedAt }, plain) => {
    const { value, images } = unpack(plain);
    return incomingFrom(id, updatedAt, value, images);
  });
