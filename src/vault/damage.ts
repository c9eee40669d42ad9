import type { Device } from '@/platform/device.types';

import { DamagedStore } from './errors';
import { keyringOf } from './keys/keys';
import type { VaultKey } from './keys/recovery-wraps';
import { StagedVault } from './staged-vault';
import { type Loss, salvageSlot } from './storage/salvage';
import { SealedSlot } from './storage/sealed-slot';
import { replay } from './storage/stored-books';
import type { VaultFiles } from './storage/vault-files';

/** What is left of a damaged vault, if anything. Whoever is handed it closes `remains`. */
export type Damage = { remains: StagedVault | null; loss: Loss | null };

/** An error that is not damage may pass, and is thrown. */
async function loads(sealed: SealedSlot) {
  try {
    for (const plain of Object.values(await sealed.load())) plain.fill(0);
    return true;
  } catch (error) {
    if (error instanceof DamagedStore) return false;
    throw error;
  }
}

/** Null if the vault can be both read and written. */
export async function examine(
  device: Device,
  files: VaultFiles,
  { slot, dataKey }: VaultKey,
): Promise<Damage | null> {
  const keys = await keyringOf(device.crypto, dataKey);
  try {
    const sealed = new SealedSlot(device.crypto, files.blocks, slot, keys.blocks);
    if ((await loads(sealed)) && !(await files.blocks.hasDamagedPage())) return null;
    const found = await salvageSlot(files.blocks, slot, keys.blocks);
    if (!found) return { remains: null, loss: null };
    const { manifest, image, lines, loss } = found;
    const remains = new StagedVault(device, await replay(device.sql, image, lines), dataKey);
    remains.header = manifest.header;
    // Sync's place may lie past what is lost. Turned on afresh, it brings back whatever the server has.
    remains.preferences = { ...manifest.preferences, ...(loss && { syncOn: false, syncLink: null }) };
    return { remains, loss };
  } finally {
    keys.destroy();
  }
}
