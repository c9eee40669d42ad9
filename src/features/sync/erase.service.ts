import type { OpenVault } from '@/vault/open-vault';

import { withdrawVaultKey } from './key-directory';
import { Remote } from './remote';

/** The server that may hold a copy of this vault, whether or not sync is on. */
export const syncedAddress = (vault: OpenVault): string | null =>
  vault.state.getState().preferences.syncLink?.address ?? null;

/** Erases the vault's records and its key on the server, and turns sync off. It needs no Premium, and is safe to repeat. */
export async function eraseFromServer(vault: OpenVault, signal: AbortSignal = vault.signal) {
  const { syncLink } = vault.state.getState().preferences;
  if (!syncLink) return;
  // This ends the round under way, which could otherwise put the vault back.
  await vault.setPreferences({ syncLink: { ...syncLink, mayReopen: false } });
  await new Remote(syncLink.address, vault.keys.vaultId, signal).erase();
  await withdrawVaultKey(vault, syncLink.address, signal);
  await vault.setPreferences({ syncOn: false, syncLink: null, syncSkipped: 0 });
}
