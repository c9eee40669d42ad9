import { ZodError } from 'zod';

import { Books } from '@/database/books';
import { portable } from '@/database/changes';
import { NewerFormat } from '@/database/migrations';
import type { OnProgress } from '@/ledger/progress';
import type { Device } from '@/platform/device.types';
import type { ReadableFile } from '@/platform/files/file.types';
import type { RestoreKeys, SourceKeys } from '@/vault/keys/keys';
import { incomingFrom, unpack } from '@/vault/records/packing';
import { StagedVault } from '@/vault/staged-vault';

import { ArchiveError, type Contents, contentsSchema } from './archive-format';
import { type Archive, type NextFrame, withArchive } from './archive-reader';
import { keepNewerFields } from './newer-fields';

/** About the share of the time that checking takes. */
const CHECKING = 0.3;

/** Version 1 is rows of records, with their pictures. */
const stageRows = (device: Device, archive: Archive, next: NextFrame) =>
  StagedVault.filled(
    device,
    async (staged) => {
      for (let frame = await next(); frame; frame = await next()) {
        const { value, images } = unpack(frame);
        const rows = (value as unknown[][]).map(([id, at, ...content]) =>
          incomingFrom(id, at, content, images),
        );
        await staged.add(rows, { local: true });
      }
    },
    archive.dataKey,
  );

async function imageOf({ imageLength }: Contents, next: NextFrame) {
  const image = new Uint8Array(imageLength);
  for (let at = 0; at < imageLength;) {
    const frame = await next();
    if (!frame) throw new ArchiveError('altered');
    image.set(frame, at);
    at += frame.fill(0).length;
  }
  return image;
}

/** Version 2 is its contents, the database as it was, and the pictures. */
async function stageImage(device: Device, archive: Archive, next: NextFrame) {
  const contents = contentsSchema.parse(unpack((await next()) as Uint8Array).value[0]);
  const books = await Books.open(device.sql, await imageOf(contents, next), (connection) =>
    keepNewerFields(connection, contents.fields),
  );
  const staged = new StagedVault(device, books, archive.dataKey);
  staged.preferences = { ...staged.preferences, ...contents.settings };
  return staged.preparedBy(async () => {
    await staged.relocate([...books.catalog.photos.values()].map(portable));
    for (let frame = await next(); frame; frame = await next()) {
      const { value, images } = unpack(frame);
      await staged.pictures.put(value[0] as string, images[0] as Uint8Array);
    }
  });
}

function stageWith(device: Device, keys: RestoreKeys, file: ReadableFile, report: OnProgress) {
  return withArchive(device.crypto, keys.backupKey, file, async (archive) => {
    // Opening every frame is quick, so damage near the end is told before anything is built.
    await archive.check((fraction) => report({ label: 'Checking the file', fraction: fraction * CHECKING }));
    const next = archive.frames((fraction) =>
      report({ label: 'Restoring', fraction: CHECKING + fraction * (1 - CHECKING) }),
    );
    return (archive.version === 1 ? stageRows : stageImage)(device, archive, next).catch((error: unknown) => {
      // It was sealed with the right key, so an app wrote it: one that knows more than this one.
      throw error instanceof NewerFormat || error instanceof ZodError ? new ArchiveError('newer') : error;
    });
  });
}

/** Builds the vault beside the files, which it leaves alone. The caller closes it. */
export async function stageArchive(
  device: Device,
  keys: SourceKeys,
  file: ReadableFile,
  report: OnProgress = () => {},
) {
  for (const tried of [keys, ...Object.values(keys.others ?? {})]) {
    try {
      const staged = await stageWith(device, tried, file, report);
      if (tried !== keys) staged.header = { ...keys.others?.standalone };
      return staged;
    } catch (error) {
      if (!(error instanceof ArchiveError && error.reason === 'words')) throw error;
    }
  }
  throw new ArchiveError('words');
}
