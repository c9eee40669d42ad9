import * as nodeCrypto from 'node:crypto';

import { pictureOf } from '@/features/photos/photos.service';
import { stageSynced } from '@/features/sync/join.service';
import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';
import { saveTransaction } from '@/features/transactions/transactions.service';
import { nodeStyleCryptography } from '@/platform/crypto/node-style-cryptography';
import { OpenVault } from '@/vault/open-vault';
import { StagedVault } from '@/vault/staged-vault';
import { openFiles } from '@/vault/storage/vault-files';

import { recordsOf } from '../../scripts/support/ledger-file';
import { blankDevice } from './devices';
import { aLedger, TODAY } from './ledgers';

export async function addReceipt(vault, wallet, image) {
  const entry = { walletId: wallet.id, direction: 'out', amount: '1', date: TODAY, photo: pictureOf(image) };
  const id = await saveTransaction(vault, entry);
  const photos = [...vault.state.getState().catalog.photos.values()];
  return { id, photoId: photos.find(({ ownerId }) => ownerId === id).id };
}

/**
 * Devices with their files in memory and no codes, so that a new vault on them costs milliseconds.
 * With a `seed`, every id and nonce follows from it.
 */
export function deviceFarm() {
  let noise;
  const crypto = nodeStyleCryptography({
    ...nodeCrypto,
    randomBytes: (size) => noise.update(Buffer.alloc(size)),
  });
  const machines = [];
  let running = [];

  async function machine() {
    const { device: blank, time } = blankDevice();
    const device = { ...blank, crypto, sql: { ...blank.sql, openFile: () => blank.sql.openMemory() } };
    await device.entitlement.purchase();
    // The files' filling is drawn once, so it must not come from the seed.
    return { device, time, files: await openFiles({ ...device, crypto: blank.crypto }) };
  }

  async function start(header, stage, now) {
    const { device, time, files } = (machines[running.length] ??= await machine());
    time.wall = now;
    const staged = await stage(device);
    await staged.install(files, 0, header, async () => {});
    const vault = await OpenVault.open(device, files, { slot: 0, dataKey: staged.dataKey });
    await staged.close();
    running.push(vault);
    return { vault, time };
  }

  const join = (first, address) =>
    start(
      first.vault.header,
      (device) => stageSynced(device, first.vault.header, { address, signal: new AbortController().signal }),
      first.time.wall,
    );

  return {
    join,
    /** Ends the last vault. A new one with these rows is synced, and joined until `count` devices have it. */
    async synced(address, count, rows = {}, { seed = Math.random(), now = Date.now() } = {}) {
      await Promise.all(running.map((vault) => vault.lock()));
      running = [];
      noise = nodeCrypto.createCipheriv(
        'aes-256-ctr',
        nodeCrypto.hash('sha256', String(seed), 'buffer'),
        Buffer.alloc(16),
      );
      const [otherKey, backupKey, directoryToken] = [1, 2, 3].map(() => crypto.random(32));
      const incoming = recordsOf(aLedger(rows)).map((record) => ({ record }));
      const first = await start(
        { entropy: null, otherKey, backupKey, directoryToken },
        (device) => StagedVault.filled(device, (empty) => empty.add(incoming, { local: true })),
        now,
      );
      await turnSyncOn(first.vault, address);
      await syncRound(first.vault);
      const devices = [first];
      while (devices.length < count) devices.push(await join(first, address));
      return devices;
    },
  };
}
