import * as nodeCrypto from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { nodeStyleCryptography } from '@/platform/crypto/node-style-cryptography';
import type { Clock, Device, KeyValueStore } from '@/platform/device.types';
import { LocalEntitlements } from '@/platform/purchases/local-entitlements';

import { nodeSqlite } from './node-sqlite';

function folderStore(folder: string): KeyValueStore {
  mkdirSync(folder, { recursive: true });
  return {
    get: async (key) => (existsSync(join(folder, key)) ? readFileSync(join(folder, key), 'utf8') : null),
    async set(key, value) {
      writeFileSync(join(folder, `${key}.new`), value);
      renameSync(join(folder, `${key}.new`), join(folder, key));
    },
    remove: async (key) => rmSync(join(folder, key), { force: true }),
  };
}

const SYSTEM_CLOCK: Clock = { now: () => Date.now(), uptime: async () => performance.now() };

/** A device in a folder: the vault's files, with `keychain/` and `storage/` beside them. */
export function nodeDevice(
  folder: string,
  clock = SYSTEM_CLOCK,
): Device & { entitlement: LocalEntitlements } {
  const storage = folderStore(join(folder, 'storage'));
  return {
    crypto: nodeStyleCryptography(nodeCrypto),
    sql: nodeSqlite(folder),
    keychain: folderStore(join(folder, 'keychain')),
    storage,
    clock,
    entitlement: new LocalEntitlements(storage, clock),
  };
}
