import type { Device } from '@/platform/device.types';

import { isCorruption } from '../errors';
import { BLOCK_FILE, PHOTO_FILE } from '../format';
import { CellFile } from './cell-file';

/** The two files that every install has, whatever is in them. */
export type VaultFiles = { blocks: CellFile; photos: CellFile };

const asideName = (device: Device, name: string) => `${name}.${device.clock.now()}.old`;

/** A ruined photo file must not keep the owner from the books, so it is set aside. Any other error may pass, and is thrown. */
async function openPhotoFile(device: Device) {
  try {
    return await CellFile.open(device, PHOTO_FILE);
  } catch (error) {
    if (!isCorruption(error)) throw error;
    await device.sql.discard(PHOTO_FILE.name, asideName(device, PHOTO_FILE.name));
    return CellFile.open(device, PHOTO_FILE);
  }
}

export async function openFiles(device: Device): Promise<VaultFiles> {
  const blocks = await CellFile.open(device, BLOCK_FILE);
  try {
    return { blocks, photos: await openPhotoFile(device) };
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
  for (const { name } of [BLOCK_FILE, PHOTO_FILE])
    await device.sql.discard(name, keep ? asideName(device, name) : undefined);
}

export const listOldFiles = async (device: Device) =>
  (await device.sql.list()).filter((name) => name.endsWith('.old'));

export async function eraseOldFiles(device: Device) {
  for (const name of await listOldFiles(device)) await device.sql.discard(name);
}
