import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { listChanges } from '@/database/changes';
import { readHome } from '@/features/home/home.repository';
import { toDecimal } from '@/ledger/money';
import { Gate } from '@/vault/gate';
import { entropyOf } from '@/vault/keys/recovery-words';

import { blankDevice, vaultOf } from '../../support/devices';
import { withLaterFields } from '../../support/transfer';
import { fixture, fixturesOf } from './support/fixtures';

const BALANCES_OF_1_0 = ['1458.25', '13900', '12.00500001', '12.5'];

const recordsIn = (vault) =>
  vault.read(async ({ books }) =>
    (await listChanges(books, { after: 0, localOnly: false }, 1000)).map(({ record }) => record),
  );

// An install's unused cells are zeroed, so that it compresses.
test.each(fixturesOf('vault'))('%s opens whole with either code and with the words', async (release) => {
  const {
    words,
    codes,
    slots,
    photo,
    records,
    balances = BALANCES_OF_1_0,
  } = JSON.parse(fixture(`${release}.json`));
  const { device, folder } = blankDevice();
  for (const name of ['store.db', 'pool.db'])
    writeFileSync(join(folder, name), brotliDecompressSync(fixture(`${release}.${name}.br`)));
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
  expect((await vault.read(readHome)).holdings.map(({ balance }) => toDecimal(balance))).toEqual(balances);
});
