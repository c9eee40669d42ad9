import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStore } from '../device.types';

const THIS_DEVICE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keychain: KeyValueStore = {
  get: (key) => getItemAsync(key, THIS_DEVICE_ONLY),
  set: (key, value) => setItemAsync(key, value, THIS_DEVICE_ONLY),
  remove: (key) => deleteItemAsync(key, THIS_DEVICE_ONLY),
};
