import type { Device } from '@/platform/device.types';

import { CellFile } from './cell-file';
import { BLOCK_FILE, PHOTO_FILE } from './format';

/** The two files that every install has, whatever is in them. */
export type VaultFiles = { blocks: CellFile; photos: CellFile };

export async function openFiles(device: Device): Promise<VaultFiles> {
  const blocks = await CellFile.open(device, BLOCK_FILE);
  try {
    return { blocks, photos: await CellFile.open(device, PHOTO_FILE) };
  } catch (error) {
    await blocks.close();
    throw error;
  }
}

export async function closeFiles({ blocks, photos }: VaultFiles) {
  await blocks.close();
  await photos.close();
}

/** Clears the way for a new install. Files that may hold data are kept under another name. */
export async function discardFiles(device: Device, { keep }: { keep: boolean }) {
  const suffix = `.${device.clock.now()}.old`;
  for (const { name } of [BLOCK_FILE, PHOTO_FILE])
    await device.sql.discard(name, keep ? name + suffix : undefined);
}
