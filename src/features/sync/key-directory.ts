import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 } from 'uuid';

import type { Cipher, Cryptography } from '@/platform/device.types';
import { purpose } from '@/vault/format';
import { subkeyCipher, type RestoreKeys } from '@/vault/keys/keys';
import type { OpenVault } from '@/vault/open-vault';

import { openEnvelopes, sealEnvelope } from './envelopes';
import { Remote } from './remote';

// The key directory is how 24 words find a vault: a tiny vault on the same API, whose records hold data keys.

type Entry = { updatedAt: number; deleted: boolean; dataKey: Uint8Array };
type KeyDirectory = { remote: Remote; cipher: Cipher; newestFirst: Entry[] };

async function withKeyDirectory<T>(
  crypto: Cryptography,
  keys: RestoreKeys,
  address: string,
  signal: AbortSignal,
  job: (directory: KeyDirectory) => Promise<T>,
) {
  const remote = new Remote(address, bytesToHex(keys.directoryToken), signal);
  const cipher = await subkeyCipher(crypto, keys.backupKey, 'mailbox-entry');
  const entries: Entry[] = [];
  try {
    await remote.pullAll(
      (records) => openEnvelopes(cipher, records, (label, dataKey) => ({ ...label, dataKey })),
      async (page) => void entries.push(...page),
    );
    return await job({ remote, cipher, newestFirst: entries.sort((a, b) => b.updatedAt - a.updatedAt) });
  } finally {
    for (const { dataKey } of entries) dataKey.fill(0);
    cipher.destroy();
  }
}

/** The key of the vault that was listed last, or null. */
export const findPublishedKey = (
  crypto: Cryptography,
  keys: RestoreKeys,
  address: string,
  signal: AbortSignal,
) =>
  withKeyDirectory(
    crypto,
    keys,
    address,
    signal,
    async ({ newestFirst }) => newestFirst.find(({ deleted }) => !deleted)?.dataKey.slice() ?? null,
  );

/** Makes this vault the one that its words find. Each vault has an id of its own here, so none overwrites another. */
export function publishVaultKey(vault: OpenVault, address: string, signal: AbortSignal) {
  const { crypto, clock } = vault.device;
  return withKeyDirectory(crypto, vault.header, address, signal, async ({ remote, cipher, newestFirst }) => {
    const updatedAt = Math.max(clock.now(), (newestFirst[0]?.updatedAt ?? 0) + 1);
    // Inside `read`, so that a lock cannot zero the key halfway.
    const entry = await vault.read(async () => {
      const random = (await crypto.hkdf(vault.keys.dataKey, purpose('mailbox-id'))).slice(0, 16);
      return sealEnvelope(cipher, { id: v4({ random }), updatedAt, deleted: false }, vault.keys.dataKey);
    });
    await remote.push([entry]);
  });
}
