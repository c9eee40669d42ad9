import { type Device, KEY_BYTES } from '@/platform/device.types';

import { type Slot, SLOTS } from './format';
import { CodeSlots } from './keys/code-slots';
import { masterKeyOf, deriveRestoreKeys } from './keys/keys';
import { putUnusedWrap, putWrap, type VaultKey } from './keys/recovery-wraps';
import type { StagedVault } from './staged-vault';
import type { VaultFiles } from './storage/vault-files';

export type NewVault = {
  entropy: Uint8Array;
  code: string;
  /** True if the Codes page is to ask for the unlock code; false erases the words, and it asks for them. */
  keepWords: boolean;
  staged: StagedVault;
};

/** Fills new files with the real vault, in a slot chosen by chance. The files come first and the code last. */
export async function installVault(
  device: Device,
  files: VaultFiles,
  { entropy, code, keepWords, staged }: NewVault,
) {
  const { crypto } = device;
  const key: VaultKey = { slot: ((crypto.random(1)[0] as number) % 2) as Slot, dataKey: staged.dataKey };
  const master = await masterKeyOf(crypto, entropy);
  try {
    const header = {
      entropy: keepWords ? entropy : null,
      otherKey: crypto.random(KEY_BYTES),
      ...(await deriveRestoreKeys(crypto, master, 'real')),
    };
    await staged.install(files, key.slot, header, async (writer) => {
      // Both rows exist before the real one is written, so their order in the file does not tell which it is.
      for (const slot of SLOTS) await putUnusedWrap(crypto, writer, slot);
      await putWrap(crypto, writer, master, 'real', key);
    });
  } finally {
    master.fill(0);
  }
  await new CodeSlots(device).set(key, code);
  return key;
}
