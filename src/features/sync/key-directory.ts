import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 } from 'uuid';

import type { Cipher, Cryptography } from '@/platform/device.types';
import { purpose } from '@/vault/format';
import { subkeyCipher, type RestoreKeys } from '@/vault/keys/keys';
import type { OpenVault } from '@/vault/open-vault';

import { type Label, openEnvelopes, sealEnvelope } from './envelopes';
import { Remote } from './remote';

// The key directory is how 24 words find a vault: a tiny vault on the same API, whose records hold data keys.

type Entry = Label & { dataKey: Uint8Array };
type KeyDirectory = { remote: Remote; cipher: Cipher; newestFirst: Entry[]; forged: Label[] };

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
  const forged: Label[] = [];
  try {
    await remote.pullAll(
      (records) => openEnvelopes(cipher, records),
      async (page) => {
        entries.push(...page.opened.map(({ label, plain }) => ({ ...label, dataKey: plain })));
        forged.push(...page.forged);
      },
    );
    return await job({
      remote,
      cipher,
      forged,
      newestFirst: entries.sort((a, b) => b.updatedAt - a.updatedAt),
    });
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

/** Each vault has an id of its own here, so none overwrites another. */
function putEntry(vault: OpenVault, address: string, signal: AbortSignal, { deleted }: { deleted: boolean }) {
  const { crypto, clock } = vault.device;
  return withKeyDirectory(crypto, vault.header, address, signal, async (directory) => {
    const updatedAt = Math.max(clock.now(), (directory.newestFirst[0]?.updatedAt ?? 0) + 1);
    // Inside `read`, so that a lock cannot zero the key halfway.
    const entry = await vault.read(async () => {
      const random = (await crypto.hkdf(vault.keys.dataKey, purpose('mailbox-id'))).slice(0, 16);
      const content = deleted ? new Uint8Array() : vault.keys.dataKey;
      return sealEnvelope(directory.cipher, { id: v4({ random }), updatedAt, deleted }, content);
    });
    if (deleted && !directory.newestFirst.some(({ id }) => id === entry.id)) return;
    const replaces = directory.forged.find(({ id }) => id === entry.id)?.updatedAt;
    await directory.remote.push({ records: [{ ...entry, replaces }] });
  });
}

/** Makes this vault the one that its words find. */
export const publishVaultKey = (vault: OpenVault, address: string, signal: AbortSignal) =>
  putEntry(vault, address, signal, { deleted: false });

export const withdrawVaultKey = (vault: OpenVault, address: string, signal: AbortSignal) =>
  putEntry(vault, address, signal, { deleted: true });
