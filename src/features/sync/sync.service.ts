import { type ChangeFilter, countChanges } from '@/database/changes';
import type { Reader } from '@/database/reader';
import { NeedsPremium } from '@/ledger/refusal';
import type { OpenVault } from '@/vault/open-vault';
import { type SyncLink, syncLinkSchema } from '@/vault/sync-link';

import { readServerAddress } from './server-address';

/** The queue is no list of its own, only a place in the books' changes, so it cannot part from them in a crash. */
export const queueOf = ({ pushedUpTo, resendUpTo }: SyncLink): ChangeFilter => ({
  after: pushedUpTo,
  localOnly: true,
  resendUpTo,
});

export const countPending = ({ books }: Reader, link: SyncLink) => countChanges(books, queueOf(link));

/** For a server of which nothing is known: pull from the start, and push everything. */
export const freshLink = (vault: OpenVault, address: string): SyncLink =>
  syncLinkSchema.parse({
    address,
    epoch: null,
    history: '',
    pulledVersion: 0,
    seenVersion: 0,
    pushedUpTo: 0,
    resendUpTo: vault.state.getState().lastChange,
    listed: false,
    repairDue: false,
    syncedAt: vault.device.clock.now(),
  });

/** Also moves to another server. With the same one, it goes on from where it stopped. */
export async function turnSyncOn(vault: OpenVault, typedAddress: string) {
  const address = readServerAddress(typedAddress);
  if (!vault.isPremium()) throw new NeedsPremium('Sync needs Premium.');
  const { syncLink } = vault.state.getState().preferences;
  await vault.setPreferences({
    syncOn: true,
    syncLink: syncLink?.address === address ? syncLink : { ...freshLink(vault, address), mayReopen: true },
  });
}

export const turnSyncOff = (vault: OpenVault) => vault.setPreferences({ syncOn: false });

/** Fetches what was skipped, and sends whatever the server lacks. `mayReopen` undoes an erasure there. */
export async function startSyncOver(vault: OpenVault, { mayReopen = false } = {}) {
  const { syncLink } = vault.state.getState().preferences;
  if (syncLink)
    await vault.setPreferences({
      syncLink: { ...freshLink(vault, syncLink.address), mayReopen },
      syncSkipped: 0,
    });
}
