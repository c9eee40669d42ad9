import { type Cipher, type Cryptography, KEY_BYTES } from '@/platform/device.types';
import type { ReadableFile } from '@/platform/files/file.types';
import { incomingFrom, unpack } from '@/vault/records/packing';
import type { IncomingRecord } from '@/vault/storage/photo-pool';

import {
  ARCHIVE_LIMIT_BYTES,
  ARCHIVE_VERSION,
  archiveCipher,
  ArchiveError,
  CHECKSUM_AT,
  checksumOf,
  FRAME_LENGTH_BYTES,
  framePurpose,
  FRAMES_AT,
  HEAD_AT,
  HEAD_PURPOSE,
  lengthPurpose,
  MARKER,
  numberAt,
  SALT_AT,
} from './archive-format';

export type Archive = {
  dataKey: Uint8Array;
  /** Opens the frames in order. `fraction` is how much of the file lies behind each. */
  eachFrame(take: (plain: Uint8Array, fraction: number) => void | Promise<void>): Promise<void>;
};

const startsWith = (bytes: Uint8Array, start: Uint8Array) => start.every((byte, at) => bytes[at] === byte);

/** Everything that can be said of a file without its key. */
async function soundStart(crypto: Cryptography, file: ReadableFile) {
  if (file.size > ARCHIVE_LIMIT_BYTES) throw new ArchiveError('large');
  const start = file.size > 0 ? await file.read(0, Math.min(file.size, FRAMES_AT)) : new Uint8Array();
  if (!startsWith(start, MARKER.subarray(0, start.length))) throw new ArchiveError('foreign');
  if ((start[MARKER.length] ?? 0) > ARCHIVE_VERSION) throw new ArchiveError('newer');
  if (start.length < FRAMES_AT) throw new ArchiveError('truncated');
  const checksum = await checksumOf(crypto, start.subarray(0, CHECKSUM_AT));
  if (!startsWith(start.subarray(CHECKSUM_AT), checksum)) throw new ArchiveError('altered');
  return start;
}

async function eachFrame(file: ReadableFile, cipher: Cipher, take: Parameters<Archive['eachFrame']>[0]) {
  let at = FRAMES_AT;
  async function next(length: number, use: string) {
    const plain = await cipher.open(await file.read(at, length), use);
    if (!plain) throw new ArchiveError('altered');
    at += length;
    return plain;
  }
  for (let frame = 0; at < file.size; frame++) {
    const length = numberAt(await next(FRAME_LENGTH_BYTES, lengthPurpose(frame)));
    await take(await next(length, framePurpose(frame)), at / file.size);
  }
}

/** Lends an opened backup. Whatever is wrong with the file is an `ArchiveError`. */
export async function withArchive<T>(
  crypto: Cryptography,
  backupKey: Uint8Array,
  file: ReadableFile,
  job: (archive: Archive) => Promise<T>,
): Promise<T> {
  const start = await soundStart(crypto, file);
  const cipher = await archiveCipher(crypto, backupKey, start.subarray(SALT_AT, HEAD_AT));
  const head = await cipher.open(start.subarray(HEAD_AT, CHECKSUM_AT), HEAD_PURPOSE);
  try {
    if (!head) throw new ArchiveError('words');
    const size = numberAt(head, KEY_BYTES);
    if (file.size !== size) throw new ArchiveError(file.size < size ? 'truncated' : 'altered');
    return await job({
      dataKey: head.subarray(0, KEY_BYTES),
      eachFrame: (take) => eachFrame(file, cipher, take),
    });
  } finally {
    head?.fill(0);
    cipher.destroy();
  }
}

export function recordsIn(frame: Uint8Array): IncomingRecord[] {
  try {
    const { value, images } = unpack(frame);
    return (value as unknown[][]).map((row) => incomingFrom(row[0], row[1], row.slice(2), images));
  } catch {
    // It was sealed with the right key, so an app wrote it: one that knows records which this one does not.
    throw new ArchiveError('newer');
  }
}
