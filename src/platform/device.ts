import AsyncStorage from '@react-native-async-storage/async-storage';

import { cryptography } from './cryptography';
import type { Device, KeyValueStore } from './device.types';
import { keychain } from './keychain';
import { LocalEntitlements } from './local-entitlements';
import { sqlite } from './sqlite';
import { uptime } from './uptime';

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
