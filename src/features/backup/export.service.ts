import { concatBytes } from '@noble/hashes/utils.js';

import { countChanges, listChanges } from '@/database/changes';
import type { OnProgress } from '@/ledger/progress';
import { encodeRecord } from '@/ledger/record-codec';
import { Refusal } from '@/ledger/refusal';
import type { Cipher } from '@/platform/device.types';
import type { ReadableFile, WritableFile } from '@/platform/files/file.types';
import type { OpenVault } from '@/vault/open-vault';
import { inBatches, pack } from '@/vault/records/packing';

import {
  ARCHIVE_LIMIT_BYTES,
  ARCHIVE_LIMIT_MB,
  ARCHIVE_VERSION,
  archiveCipher,
  checksumOf,
  FRAMES_AT,
  HEAD_PURPOSE,
  MARKER,
  numberBytes,
  SALT_BYTES,
  sealFrame,
} from './archive-format';
import { recordsIn, withArchive } from './archive-reader';

const RECORDS_PER_FRAME = 4_000;
/** So that a file's size does not count its records. */
const FRAME_PADDING = 4_096;

const TOO_LARGE = `A backup holds at most ${ARCHIVE_LIMIT_MB} MB, and this vault has more. Remove some photos, or keep it safe with sync.`;
const UNSOUND =
  'The backup did not read back as it was written, so it was not kept. Check the free space and try again.';

/** A record that changes meanwhile is met again further on, so the file ends up as the vault stands at the end. */
async function writeFrames(vault: OpenVault, cipher: Cipher, file: WritableFile, report: OnProgress) {
  const everything = { after: 0, localOnly: false };
  const expected = await vault.read(({ books }) => countChanges(books, everything));
  const written = { size: FRAMES_AT, records: 0, damagedPhotos: 0 };
  let frame = 0;
  for (;;) {
    const changes = await vault.read(({ books }) => listChanges(books, everything, RECORDS_PER_FRAME));
    if (changes.length === 0) return written;
    written.damagedPhotos += await inBatches(vault, changes, RECORDS_PER_FRAME, async (batch, upTo) => {
      const rows = batch.map(({ record }) => [record.id, record.updatedAt, ...encodeRecord(record)]);
      const images = batch.flatMap(({ image }) => (image ? [image] : []));
      const sealed = await sealFrame(cipher, frame++, pack(rows, images, FRAME_PADDING));
      if (written.size + sealed.length > ARCHIVE_LIMIT_BYTES) throw new Refusal(TOO_LARGE);
      file.write(written.size, sealed);
      written.size += sealed.length;
      written.records += batch.length;
      everything.after = upTo;
      await report({ label: 'Encrypting', fraction: Math.min(1, written.records / expected) / 2 });
    });
  }
}

/** Reads the file as a restore would, and counts its records. */
function readBack(vault: OpenVault, file: ReadableFile, report: OnProgress) {
  return withArchive(vault.device.crypto, vault.header.backupKey, file, async (archive) => {
    let records = 0;
    await archive.eachFrame((frame, fraction) => {
      records += recordsIn(frame).length;
      return report({ label: 'Reading it back', fraction: (1 + fraction) / 2 });
    });
    return records;
  }).catch(() => null);
}

/** Writes the open vault, whatever the tier, and proves that the file can be restored. */
export async function writeArchive(vault: OpenVault, file: WritableFile, report: OnProgress = () => {}) {
  const { crypto } = vault.device;
  await report({ label: 'Encrypting', fraction: 0 });
  const salt = crypto.random(SALT_BYTES);
  const cipher = await archiveCipher(crypto, vault.header.backupKey, salt);
  try {
    // The head is written last, since it holds the size. Its place is kept, for files that cannot have gaps.
    file.write(0, new Uint8Array(FRAMES_AT));
    const written = await writeFrames(vault, cipher, file, report);
    // Inside `read`, which refuses once a lock has begun to zero the key.
    const head = await vault.read(() => concatBytes(vault.keys.dataKey, numberBytes(written.size)));
    const sealedHead = await cipher.seal(head, HEAD_PURPOSE).finally(() => head.fill(0));
    const start = concatBytes(MARKER, Uint8Array.of(ARCHIVE_VERSION), salt, sealedHead);
    file.write(0, concatBytes(start, await checksumOf(crypto, start)));
    if ((await readBack(vault, file.finish(), report)) !== written.records) throw new Refusal(UNSOUND);
    return written;
  } finally {
    cipher.destroy();
  }
}
