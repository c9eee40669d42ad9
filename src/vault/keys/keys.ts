import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 } from 'uuid';

import type { Cipher, Cryptography } from '@/platform/device.types';

import { MASTER_COST, purpose } from '../format';

export type Role = 'real' | 'decoy';

/** What one vault's data key opens. */
export type Keyring = {
  dataKey: Uint8Array;
  blocks: Cipher;
  photos: Cipher;
  /** Seals records for the sync server. */
  sync: Cipher;
  /** The bearer token on the sync server: 64 hex digits. */
  vaultId: string;
  /** A record id that is the same on every device of this vault, and looks random to anyone else. */
  idFor(text: string): string;
  destroy(): void;
};

const utf8 = new TextEncoder();

export const sameKey = (one: Uint8Array, other: Uint8Array) => one.every((byte, at) => byte === other[at]);

/** Runs one job with a key, then forgets the cipher's copy of it. */
export async function withCipher<T>(
  crypto: Cryptography,
  key: Uint8Array,
  job: (cipher: Cipher) => Promise<T>,
) {
  const cipher = await crypto.cipher(key);
  try {
    return await job(cipher);
  } finally {
    cipher.destroy();
  }
}

export async function subkeyCipher(crypto: Cryptography, key: Uint8Array, use: string, salt?: Uint8Array) {
  const subkey = await crypto.hkdf(key, purpose(use), salt);
  const cipher = await crypto.cipher(subkey);
  subkey.fill(0);
  return cipher;
}

export async function keyringOf(crypto: Cryptography, key: Uint8Array): Promise<Keyring> {
  const dataKey = new Uint8Array(key);
  const [blocks, photos, sync, id, idKey] = await Promise.all([
    subkeyCipher(crypto, dataKey, 'blocks'),
    subkeyCipher(crypto, dataKey, 'photos'),
    subkeyCipher(crypto, dataKey, 'sync'),
    crypto.hkdf(dataKey, purpose('vault-id')),
    crypto.hkdf(dataKey, purpose('record-ids')),
  ]);
  const ids = crypto.hmac(idKey);
  idKey.fill(0);
  return {
    dataKey,
    blocks,
    photos,
    sync,
    vaultId: bytesToHex(id),
    idFor: (text) => v4({ random: ids.sign(text) }),
    destroy() {
      dataKey.fill(0);
      for (const keyed of [blocks, photos, sync, ids]) keyed.destroy();
    },
  };
}

/** `entropy` is the 32 bytes that the 24 words spell. */
export const masterKeyOf = (crypto: Cryptography, entropy: Uint8Array) =>
  crypto.scrypt(entropy, utf8.encode(purpose('master')), MASTER_COST, 32);

/** What the words alone must be able to find again: a backup, and the key directory that names a synced vault. */
export type RestoreKeys = { backupKey: Uint8Array; directoryToken: Uint8Array };

/**
 * Where to look for a vault. With `others`, a decoy's backup opens too. Restored by itself it takes the `standalone`
 * keys, so that on a server it displaces neither vault, and a decoy that it is given later shares no key with it.
 */
export type SourceKeys = RestoreKeys & { others?: Record<'decoy' | 'standalone', RestoreKeys> };

export const deriveRestoreKeys = async (
  crypto: Cryptography,
  master: Uint8Array,
  role: Role | 'standalone',
): Promise<RestoreKeys> => ({
  backupKey: await crypto.hkdf(master, purpose('backup', role)),
  directoryToken: await crypto.hkdf(master, purpose('mailbox', role)),
});
