import { concatBytes } from '@noble/hashes/utils.js';

import { type Cryptography, KEY_BYTES, SEAL_OVERHEAD } from '@/platform/device.types';

import { purpose, type Slot, SLOTS } from '../format';
import type { CellFile, CellWriter } from '../storage/cell-file';
import { type Role, withCipher } from './keys';

/** Where a vault lies and what opens it. */
export type VaultKey = { slot: Slot; dataKey: Uint8Array };

const ROLES: Role[] = ['real', 'decoy'];
const WRAP_BYTES = 1 + KEY_BYTES + SEAL_OVERHEAD;
const extraName = (slot: Slot) => `wrap-${slot}`;

export const putWrap = (
  crypto: Cryptography,
  writer: CellWriter,
  master: Uint8Array,
  role: Role,
  key: VaultKey,
) =>
  withCipher(crypto, master, async (cipher) => {
    const plain = concatBytes(Uint8Array.of(ROLES.indexOf(role)), key.dataKey);
    await writer.putExtra(extraName(key.slot), await cipher.seal(plain, purpose('wrap', key.slot)));
    plain.fill(0);
  });

export const putUnusedWrap = (crypto: Cryptography, writer: CellWriter, slot: Slot) =>
  writer.putExtra(extraName(slot), crypto.random(WRAP_BYTES));

export const openWraps = (crypto: Cryptography, file: CellFile, master: Uint8Array) =>
  withCipher(crypto, master, async (cipher) => {
    const found: Partial<Record<Role, VaultKey>> = {};
    for (const slot of SLOTS) {
      const plain = await cipher.open(await file.readExtra(extraName(slot)), purpose('wrap', slot));
      const role = plain && ROLES[plain[0] as number];
      if (plain && role) found[role] = { slot, dataKey: plain.subarray(1) };
    }
    return found;
  });

export const wrapsReadable = (file: CellFile) =>
  Promise.all(SLOTS.map((slot) => file.readExtra(extraName(slot)))).then(
    () => true,
    () => false,
  );
