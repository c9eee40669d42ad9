import type { Cipher, Device } from '@/platform/device.types';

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

async function withBlockKey<T>(
  { crypto }: Device,
  { dataKey }: VaultKey,
  job: (cipher: Cipher) => Promise<T>,
) {
  const keys = await keyringOf(crypto, dataKey);
  return job(keys.blocks).finally(keys.destroy);
}

/** An error that is not damage may pass, and is thrown. */
export const loads = (device: Device, { blocks }: VaultFiles, key: VaultKey) =>
  withBlockKey(device, key, (cipher) => new SealedSlot(device.crypto, blocks, key.slot, cipher).load()).then(
    ({ image, log }) => {
      for (const plain of [image, log]) plain.fill(0);
      return true;
    },
    (error: unknown) => {
      if (error instanceof DamagedStore) return false;
      throw error;
    },
  );

export async function assessDamage(device: Device, { blocks }: VaultFiles, key: VaultKey): Promise<Damage> {
  const found = await withBlockKey(device, key, (cipher) => salvageSlot(blocks, key.slot, cipher));
  if (!found) return { remains: null, loss: null };
  const { manifest, image, lines, loss } = found;
  const remains = new StagedVault(device, await replay(device.sql, image, lines), key.dataKey);
  remains.header = manifest.header;
  // Sync's place may lie past what is lost. Turned on afresh, it brings back whatever the server has.
  remains.preferences = { ...manifest.preferences, ...(loss && { syncOn: false, syncLink: null }) };
  return { remains, loss };
}
