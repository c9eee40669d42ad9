import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { type Cryptography, KEY_BYTES, NONCE_BYTES } from '../device.types';
import type { ScryptJob } from './scrypt.worker';

const RANDOM_VALUES_LIMIT = 65_536;
const utf8 = new TextEncoder();
const view = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;

function random(length: number) {
  const bytes = new Uint8Array(length);
  for (let at = 0; at < length; at += RANDOM_VALUES_LIMIT) {
    crypto.getRandomValues(bytes.subarray(at, at + RANDOM_VALUES_LIMIT));
  }
  return bytes;
}

export const cryptography: Cryptography = {
  random,

  sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', view(bytes))),

  async hkdf(key, info, salt = new Uint8Array(KEY_BYTES)) {
    const material = await crypto.subtle.importKey('raw', view(key), 'HKDF', false, ['deriveBits']);
    const algorithm = { name: 'HKDF', hash: 'SHA-256', salt: view(salt), info: utf8.encode(info) };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, material, KEY_BYTES * 8));
  },

  hmac(key) {
    const keyed = hmac.create(sha256, key);
    return {
      sign: (text) => keyed.clone().update(utf8.encode(text)).digest(),
      destroy: () => keyed.destroy(),
    };
  },

  scrypt(secret, salt, cost, length) {
    // One worker a job: both slots derive side by side, and ending it frees scrypt's memory.
    const worker = new Worker(new URL('./scrypt.worker', window.location.href));
    return new Promise<Uint8Array>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Uint8Array | Error>) =>
        data instanceof Uint8Array ? resolve(data) : reject(data);
      worker.onerror = () => reject(new Error('The key could not be derived.'));
      worker.postMessage({ secret, salt, cost, length } satisfies ScryptJob);
    }).finally(() => worker.terminate());
  },

  async cipher(source) {
    let held: CryptoKey | null = await crypto.subtle.importKey('raw', view(source), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    const key = () => {
      if (!held) throw new Error('The key is gone.');
      return held;
    };
    const gcm = (nonce: Uint8Array, purpose: string) => ({
      name: 'AES-GCM',
      iv: view(nonce),
      additionalData: utf8.encode(purpose),
    });
    return {
      async seal(plain, purpose) {
        const nonce = random(NONCE_BYTES);
        return concatBytes(
          nonce,
          new Uint8Array(await crypto.subtle.encrypt(gcm(nonce, purpose), key(), view(plain))),
        );
      },
      open: async (sealed, purpose) =>
        crypto.subtle
          .decrypt(gcm(sealed.subarray(0, NONCE_BYTES), purpose), key(), view(sealed.subarray(NONCE_BYTES)))
          .then(
            (plain) => new Uint8Array(plain),
            () => null,
          ),
      destroy() {
        held = null;
      },
    };
  },
};
