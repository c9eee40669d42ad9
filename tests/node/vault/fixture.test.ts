import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { listChanges } from '@/database/changes';
import { readHome } from '@/features/home/home.repository';
import { toDecimal } from '@/ledger/money';
import { Gate } from '@/vault/gate';
import { entropyOf } from '@/vault/keys/recovery-words';

import { blankDevice, vaultOf } from '../../support/devices';
import { withLaterFields } from '../../support/transfer';

// An install made by release 1.0, never to be made again. Its unused cells are zeroed so that it compresses.
const fixture = (ending) => readFileSync(join(__dirname, `../../fixtures/vault-1.0.${ending}`));
const { words, codes, slots, photo, records } = JSON.parse(fixture('json').toString());

const recordsIn = (vault) =>
  vault.read(async ({ books }) =>
    (await listChanges(books, { after: 0, localOnly: false }, 1000)).map(({ record }) => record),
  );

test('an install of release 1.0 opens whole with either code and with the words', async () => {
  const { device, folder } = blankDevice();
  for (const name of ['store.db', 'pool.db'])
    writeFileSync(join(folder, name), brotliDecompressSync(fixture(`${name}.br`)));
  await device.keychain.set('slots', slots);
  const gate = new Gate(device);
  await gate.start();

  for (const role of ['real', 'decoy']) {
    await gate.unlock(codes[role]);
    expect(await recordsIn(vaultOf(gate))).toEqual(records[role].map(withLaterFields));
    gate.lock();
  }
  await gate.openReal(await gate.access(entropyOf(words.split(' '))));
  const vault = vaultOf(gate);
  expect(Buffer.from(await vault.readPhoto(photo.id)).toString('base64')).toBe(photo.image);
  expect(vault.state.getState().preferences).toMatchObject({ startHidden: true, hideNumbers: true });
  expect((await vault.read(readHome)).holdings.map(({ balance }) => toDecimal(balance))).toEqual([
    '1458.25',
    '13900',
    '12.00500001',
    '12.5',
  ]);
});
