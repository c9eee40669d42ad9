import AsyncStorage from '@react-native-async-storage/async-storage';

import { cryptography } from './crypto/cryptography';
import type { Device, KeyValueStore } from './device.types';
import { LocalEntitlements } from './purchases/local-entitlements';
import { keychain } from './storage/keychain';
import { sqlite } from './storage/sqlite';
import { uptime } from './system/uptime';

export function thisDevice(): Device {
  const clock = { now: () => Date.now(), uptime };
  const storage: KeyValueStore = {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  };
  const entitlement = new LocalEntitlements(storage, clock);
  return { crypto: cryptography, sql: sqlite, keychain, storage, clock, entitlement };
}
