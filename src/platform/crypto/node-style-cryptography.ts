import type * as NodeCrypto from 'node:crypto';

import { concatBytes } from '@noble/hashes/utils.js';

import { type Cryptography, KEY_BYTES, NONCE_BYTES, SEAL_OVERHEAD, TAG_BYTES } from '../device.types';

export type NodeStyleLibrary = Pick<
  typeof NodeCrypto,
  'randomBytes' | 'createHash' | 'createHmac' | 'hkdfSync' | 'scrypt' | 'createCipheriv' | 'createDecipheriv'
>;

const GCM = { authTagLength: TAG_BYTES };
const NONCES_AT_ONCE = 256;
const utf8 = new TextEncoder();

/** Its own copy, which throws once destroyed, where a zeroed key would go on working. */
function heldKey(source: Uint8Array) {
  let held: Uint8Array | null = new Uint8Array(source);
  return {
    key() {
      if (!held) throw new Error('The key is gone.');
      return held;
    },
    destroy() {
      held?.fill(0);
      held = null;
    },
  };
}

/** Asking the library for each by itself would be a quarter of the cost of sealing a record. */
function* randomNonces(library: NodeStyleLibrary): Generator<Uint8Array, never> {
  for (;;) {
    const bytes = new Uint8Array(library.randomBytes(NONCE_BYTES * NONCES_AT_ONCE));
    for (let at = 0; at < bytes.length; at += NONCE_BYTES) yield bytes.slice(at, at + NONCE_BYTES);
  }
}

/** react-native-quick-crypto has Node's interface, so the phone and the Node scripts run this same code. */
export const nodeStyleCryptography = (library: NodeStyleLibrary): Cryptography => ({
  random: (length) => new Uint8Array(library.randomBytes(length)),

  sha256: async (bytes) => new Uint8Array(library.createHash('sha256').update(bytes).digest()),

  hkdf: async (key, info, salt = new Uint8Array(KEY_BYTES)) =>
    new Uint8Array(library.hkdfSync('sha256', key, salt, info, KEY_BYTES)),

  scrypt: (secret, salt, { n, r, p }, length) =>
    new Promise((resolve, reject) => {
      const options = { N: n, r, p, maxmem: 256 * r * (n + p) };
      library.scrypt(secret, salt, length, options, (error, key) =>
        error ? reject(error) : resolve(new Uint8Array(key)),
      );
    }),

  hmac(source) {
    const { key, destroy } = heldKey(source);
    return { sign: (text) => library.createHmac('sha256', key()).update(text, 'utf8').digest(), destroy };
  },

  async cipher(source) {
    const { key, destroy } = heldKey(source);
    const nonces = randomNonces(library);
    return {
      async seal(plain, purpose) {
        const nonce = nonces.next().value;
        const gcm = library.createCipheriv('aes-256-gcm', key(), nonce, GCM).setAAD(utf8.encode(purpose));
        return concatBytes(nonce, gcm.update(plain), gcm.final(), gcm.getAuthTag());
      },
      async open(sealed, purpose) {
        if (sealed.length < SEAL_OVERHEAD) return null;
        const gcm = library.createDecipheriv('aes-256-gcm', key(), sealed.subarray(0, NONCE_BYTES), GCM);
        gcm.setAAD(utf8.encode(purpose)).setAuthTag(sealed.subarray(-TAG_BYTES));
        const plain = gcm.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
        try {
          gcm.final();
        } catch {
          return null;
        }
        return new Uint8Array(plain.buffer, plain.byteOffset, plain.length);
      },
      destroy,
    };
  },
});
