import { writeSync } from 'node:fs';

import { OpenVault } from '@/vault/open-vault';
import { openFiles } from '@/vault/storage/vault-files';

import { nodeDevice } from '../../../../scripts/support/node-device';

// Saves until it is killed, and prints each person's id once its save is acknowledged.
async function main([folder, slot, key]) {
  const device = nodeDevice(folder);
  const vault = await OpenVault.open(device, await openFiles(device), {
    slot: Number(slot),
    dataKey: Buffer.from(key, 'hex'),
  });
  for (;;) {
    const id = vault.newId();
    await vault.write(() => [{ record: 'person', id, name: 'Saved' }]);
    writeSync(1, `${id}\n`);
    await vault.compact({ always: Math.random() < 0.2 });
  }
}

void main(process.argv.slice(2));
