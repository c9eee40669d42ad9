import type { ScryptCost } from '@/platform/device.types';

/** docs/vault-format.md gives the reason for each of these. Changing one needs a new version and a migration. */
export const FORMAT_VERSION = 2;

export const CODE_COST: ScryptCost = { n: 2 ** 16, r: 8, p: 1 };
export const MASTER_COST: ScryptCost = { n: 2 ** 14, r: 8, p: 1 };

// 16 bytes short of 16 KiB, so that four blocks and SQLite's row headers fill a page.
export const BLOCK_FILE = { name: 'store.db', cellBytes: 16 * 1024 - 16, initialCells: 1024 };
export const PHOTO_FILE = { name: 'pool.db', cellBytes: 192 * 1024, initialCells: 24 };
export const PHOTO_GROWTH = 128;

/** 0 is slot A and 1 is slot B. */
export type Slot = 0 | 1;
export const SLOTS = [0, 1] as const;
export const otherSlot = (slot: Slot): Slot => (slot === 0 ? 1 : 0);

/** Never changes, whatever the format's version: every stored key and seal depends on it. */
const LABEL = 'alcove/1';

/** Authenticated data and HKDF labels, so that nothing sealed for one use opens for another. */
export const purpose = (...parts: (string | number)[]) => [LABEL, ...parts].join('/');
