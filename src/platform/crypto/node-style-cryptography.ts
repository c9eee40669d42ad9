import type * as NodeCrypto from 'node:crypto';

import { concatBytes } from '@noble/hashes/utils.js';

import { type Cryptography, KEY_BYTES, NONCE_BYTES, SEAL_OVERHEAD, TAG_BYTES } from '../device.types';

export type NodeStyleLibrary = Pick<
  typeof NodeCrypto,
  'randomBytes' | 'createHash' | 'hkdfSync' | 'scrypt' | 'createCipheriv' | 'createDecipheriv'
>;

const GCM = { authTagLength: TAG_BYTES };
const utf8 = new TextEncoder();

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

  async cipher(source) {
    let key = new Uint8Array(source);
    return {
      async seal(plain, purpose) {
        const nonce = library.randomBytes(NONCE_BYTES);
        const gcm = library.createCipheriv('aes-256-gcm', key, nonce, GCM).setAAD(utf8.encode(purpose));
        return concatBytes(nonce, gcm.update(plain), gcm.final(), gcm.getAuthTag());
      },
      async open(sealed, purpose) {
        if (sealed.length < SEAL_OVERHEAD) return null;
        const gcm = library.createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES), GCM);
        gcm.setAAD(utf8.encode(purpose)).setAuthTag(sealed.subarray(-TAG_BYTES));
        const plain = gcm.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
        try {
          gcm.final();
        } catch {
          return null;
        }
        return new Uint8Array(plain.buffer, plain.byteOffset, plain.length);
      },
      destroy() {
        key.fill(0);
        // An empty key is refused, where a zeroed one would go on sealing.
        key = new Uint8Array();
      },
    };
  },
});
