import { del, get, set } from 'idb-keyval';

import type { KeyValueStore } from '../device.types';

/** A browser has no keychain, so the slots lie in IndexedDB, guarded by scrypt alone. */
export const keychain: KeyValueStore = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (key) => del(key),
};
