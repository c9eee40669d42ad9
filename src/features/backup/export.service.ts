import { concatBytes } from '@noble/hashes/utils.js';

import type { OnProgress } from '@/ledger/progress';
import { Refusal } from '@/ledger/refusal';
import type { Cipher } from '@/platform/device.types';
import type { ReadableFile, WritableFile } from '@/platform/files/file.types';
import { DamagedStore } from '@/vault/errors';
import type { OpenVault } from '@/vault/open-vault';
import { pack } from '@/vault/records/packing';

import {
  ARCHIVE_LIMIT_BYTES,
  ARCHIVE_LIMIT_TEXT,
  ARCHIVE_VERSION,
  archiveCipher,
  ArchiveError,
  checksumOf,
  contentsSchema,
  FRAMES_AT,
  headPurpose,
  MARKER,
  numberBytes,
  SALT_BYTES,
  sealFrame,
} from './archive-format';
import { withArchive } from './archive-reader';
import { FIELD_NAMES } from './newer-fields';

const IMAGE_FRAME_BYTES = 1024 * 1024;
/** So that a file's size tells little of what it holds. */
const FRAME_PADDING = 4_096;

const TOO_LARGE = `A backup holds at most ${ARCHIVE_LIMIT_TEXT}, and this vault has more. Remove some photos.`;
const UNSOUND = 'The backup did not read back as it was written, so it was not kept. Try again.';

/** The books as they stand now, and then the pictures. A damaged picture must not hold back everything else. */
async function writeFrames(vault: OpenVault, cipher: Cipher, file: WritableFile, report: OnProgress) {
  const { image, photoIds } = await vault.read(async ({ books, catalog }) => ({
    image: await books.snapshot(),
    photoIds: [...catalog.photos.keys()],
  }));
  const frames = 1 + Math.ceil(image.length / IMAGE_FRAME_BYTES) + photoIds.length;
  const written = { size: FRAMES_AT, damagedPhotos: 0 };
  let frame = 0;
  async function put(plain: Uint8Array) {
    const sealed = await sealFrame(cipher, frame++, plain);
    if (written.size + sealed.length > ARCHIVE_LIMIT_BYTES) throw new Refusal(TOO_LARGE);
    file.write(written.size, sealed);
    written.size += sealed.length;
    await report({ label: 'Encrypting', fraction: frame / frames / 2 });
  }

  try {
    const settings = vault.state.getState().preferences;
    const contents = contentsSchema.parse({ imageLength: image.length, fields: FIELD_NAMES, settings });
    await put(pack([contents], [], FRAME_PADDING));
    for (let at = 0; at < image.length; at += IMAGE_FRAME_BYTES)
      await put(image.subarray(at, at + IMAGE_FRAME_BYTES));
  } finally {
    image.fill(0);
  }
  for (const id of photoIds) {
    const picture = await vault.readPhoto(id).catch((error: unknown) => {
      if (!(error instanceof DamagedStore)) throw error;
      written.damagedPhotos++;
    });
    if (picture) await put(pack([id], [picture], FRAME_PADDING));
  }
  return written;
}

const readBack = (vault: OpenVault, file: ReadableFile, report: OnProgress) =>
  withArchive(vault.device.crypto, vault.header.backupKey, file, (archive) =>
    archive.check((fraction) => report({ label: 'Reading it back', fraction: (1 + fraction) / 2 })),
  ).catch((error: unknown) => {
    throw error instanceof ArchiveError ? new Refusal(UNSOUND) : error;
  });

/** Writes the open vault, whatever the tier, and proves that the file reads back. */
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
    const sealedHead = await cipher.seal(head, headPurpose(ARCHIVE_VERSION)).finally(() => head.fill(0));
    const start = concatBytes(MARKER, Uint8Array.of(ARCHIVE_VERSION), salt, sealedHead);
    file.write(0, concatBytes(start, await checksumOf(crypto, start)));
    await readBack(vault, file.finish(), report);
    return written;
  } finally {
    cipher.destroy();
  }
}
