import { type Cipher, type Cryptography, KEY_BYTES } from '@/platform/device.types';
import type { ReadableFile } from '@/platform/files/file.types';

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
  headPurpose,
  lengthPurpose,
  MARKER,
  numberAt,
  SALT_AT,
} from './archive-format';

/** Null after the last. */
export type NextFrame = () => Promise<Uint8Array | null>;
/** Is told how much of the file lies behind each frame. */
type OnFrame = (fraction: number) => void | Promise<void>;

export type Archive = {
  version: number;
  dataKey: Uint8Array;
  /** Opens the frames in order, from the first. */
  frames(onFrame: OnFrame): NextFrame;
  /** Opens every frame, and keeps none. */
  check(onFrame: OnFrame): Promise<void>;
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

function framesOf(file: ReadableFile, cipher: Cipher, onFrame: OnFrame): NextFrame {
  let at = FRAMES_AT;
  let frame = 0;
  async function open(length: number, use: string) {
    const plain = await cipher.open(await file.read(at, length), use);
    if (!plain) throw new ArchiveError('altered');
    at += length;
    return plain;
  }
  return async () => {
    if (at >= file.size) return null;
    const length = numberAt(await open(FRAME_LENGTH_BYTES, lengthPurpose(frame)));
    const plain = await open(length, framePurpose(frame++));
    await onFrame(at / file.size);
    return plain;
  };
}

/** Lends an opened backup. Whatever is wrong with the file is an `ArchiveError`. */
export async function withArchive<T>(
  crypto: Cryptography,
  backupKey: Uint8Array,
  file: ReadableFile,
  job: (archive: Archive) => Promise<T>,
): Promise<T> {
  const start = await soundStart(crypto, file);
  const version = start[MARKER.length] as number;
  const cipher = await archiveCipher(crypto, backupKey, start.subarray(SALT_AT, HEAD_AT));
  const head = await cipher.open(start.subarray(HEAD_AT, CHECKSUM_AT), headPurpose(version));
  try {
    if (!head) throw new ArchiveError('words');
    const size = numberAt(head, KEY_BYTES);
    if (file.size !== size) throw new ArchiveError(file.size < size ? 'truncated' : 'altered');
    return await job({
      version,
      dataKey: head.subarray(0, KEY_BYTES),
      frames: (onFrame) => framesOf(file, cipher, onFrame),
      async check(onFrame) {
        const next = framesOf(file, cipher, onFrame);
        for (let frame = await next(); frame; frame = await next()) frame.fill(0);
      },
    });
  } finally {
    head?.fill(0);
    cipher.destroy();
  }
}
