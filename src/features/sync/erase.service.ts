import type { OpenVault } from '@/vault/open-vault';

import { withdrawVaultKey } from './key-directory';
import { Remote } from './remote';

/** The server that may hold a copy of this vault, whether or not sync is on. */
export const syncedAddress = (vault: OpenVault): string | null =>
  vault.state.getState().preferences.syncLink?.address ?? null;

/** Erases the vault's records and its key on a server, and ends sync with it. It needs no Premium, and is safe to repeat. */
export async function eraseFromServer(
  vault: OpenVault,
  signal = vault.signal,
  address = syncedAddress(vault),
) {
  if (!address) return;
  const { syncLink } = vault.state.getState().preferences;
  const linked = syncLink?.address === address;
  // This ends the round under way, which could otherwise put the vault back.
  if (linked) await vault.setPreferences({ syncLink: { ...syncLink, mayReopen: false } });
  await new Remote(address, vault.keys.vaultId, signal).erase();
  await withdrawVaultKey(vault, address, signal);
  if (linked) await vault.setPreferences({ syncOn: false, syncLink: null, syncSkipped: 0 });
}
