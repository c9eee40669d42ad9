import { bytesToHex } from '@noble/hashes/utils.js';

import type { OnProgress } from '@/ledger/progress';
import { outgoingFile } from '@/platform/files/sharing';
import type { OpenVault } from '@/vault/open-vault';

import { writeArchive } from './export.service';

/** Writes, checks and hands over a backup, under a name that tells neither the app nor the day. */
export async function shareArchive(vault: OpenVault, report: OnProgress) {
  const name = `archive-${bytesToHex(vault.device.crypto.random(3))}.bin`;
  const { lastBackupAt } = vault.state.getState().preferences;
  const file = outgoingFile(name);
  try {
    const { damagedPhotos } = await writeArchive(vault, file, report);
    // Noted first, since the vault may lock behind the share sheet.
    await vault.setPreferences({ lastBackupAt: vault.device.clock.now() });
    await file.share();
    return { name, damagedPhotos };
  } catch (error) {
    file.discard();
    await vault.setPreferences({ lastBackupAt }).catch(() => {});
    throw error;
  }
}
