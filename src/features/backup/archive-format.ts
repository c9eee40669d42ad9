import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { Refusal } from '@/ledger/refusal';
import { type Cipher, type Cryptography, KEY_BYTES, SEAL_OVERHEAD } from '@/platform/device.types';
import { purpose } from '@/vault/format';
import { subkeyCipher } from '@/vault/keys/keys';
import { settingsSchema } from '@/vault/preferences';

// The bytes of a backup file. docs/backup-format.md gives the layout and its reasons.

export const MARKER = Uint8Array.of(0x89, 0x41, 0x4c, 0x43, 0x0d, 0x0a, 0x1a);
export const ARCHIVE_VERSION = 2;
export const SALT_BYTES = 32;
const NUMBER_BYTES = 4;
const CHECKSUM_BYTES = 16;

export const SALT_AT = MARKER.length + 1;
export const HEAD_AT = SALT_AT + SALT_BYTES;
export const CHECKSUM_AT = HEAD_AT + SEAL_OVERHEAD + KEY_BYTES + NUMBER_BYTES;
export const FRAMES_AT = CHECKSUM_AT + CHECKSUM_BYTES;
export const FRAME_LENGTH_BYTES = SEAL_OVERHEAD + NUMBER_BYTES;

/** As much as the sync server holds of one vault. */
export const ARCHIVE_LIMIT_BYTES = 2 ** 31;
export const ARCHIVE_LIMIT_TEXT = '2\u00a0GB';

/** What the first frame says of the rest. */
export const contentsSchema = z.object({
  imageLength: z.int().positive(),
  /** The names of each kind's fields, by place, as the release that wrote the image knew them. */
  fields: z.record(z.string(), z.array(z.string())),
  // A newer release may offer a choice that this one does not, which is no reason to refuse the books.
  settings: settingsSchema.catch(settingsSchema.parse({})),
});

export type Contents = z.infer<typeof contentsSchema>;

const MESSAGES = {
  foreign: 'This is not an Alcove backup. Choose the file that “Export a backup” made.',
  newer: 'A newer version of Alcove made this backup. Update the app, then try again.',
  large: `This file is larger than ${ARCHIVE_LIMIT_TEXT}, the most that a backup can be.`,
  truncated: 'This backup is cut short. Copy or download the whole file again.',
  altered: 'This backup has been altered or damaged. Try another copy.',
  words: 'These 24 words do not open this backup. Check the words, or choose another file.',
};

export class ArchiveError extends Refusal {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}

export const headPurpose = (version: number) => purpose('backup-head', ...(version > 1 ? [version] : []));
export const lengthPurpose = (frame: number) => purpose('backup-length', frame);
export const framePurpose = (frame: number) => purpose('backup-frame', frame);

export const archiveCipher = (crypto: Cryptography, backupKey: Uint8Array, salt: Uint8Array) =>
  subkeyCipher(crypto, backupKey, 'backup-file', salt);

/** Needs no key, and so tells a damaged head from the wrong words. */
export const checksumOf = async (crypto: Cryptography, start: Uint8Array) =>
  (await crypto.sha256(start)).subarray(0, CHECKSUM_BYTES);

export function numberBytes(value: number) {
  const bytes = new Uint8Array(NUMBER_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export const numberAt = (bytes: Uint8Array, at = 0) =>
  new DataView(bytes.buffer, bytes.byteOffset).getUint32(at);

/** Even the length is sealed, so that two backups of one vault have no bytes in common. */
export async function sealFrame(cipher: Cipher, frame: number, plain: Uint8Array) {
  const sealed = await cipher.seal(plain, framePurpose(frame));
  return concatBytes(await cipher.seal(numberBytes(sealed.length), lengthPurpose(frame)), sealed);
}
