import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { saveWallet } from '@/features/wallets/wallets.service';

import { installed } from '../../../support/devices';
import { TODAY } from '../../../support/ledgers';
import { addReceipt } from '../../../support/sync-devices';
import { emptyDatabase, startServer } from '../../../support/sync-server';
import { joined, recordsIn } from '../../../support/transfer';

const PICTURE = 'a picture of the loose floorboard';
const SECRETS = ['Floorboard', '7391.46', 'for the deposit', 'Groceries', 'transaction', TODAY, PICTURE];

test('the real server’s database, log and requests hold no plaintext, and nothing common to two vaults', async () => {
  const database = await emptyDatabase('sqlite');
  const server = await startServer(database.env);
  const owner = await installed({ premium: true, decoy: {} });
  const network = jest.spyOn(globalThis, 'fetch');

  /** Gives a vault the same content as the other, syncs it, and returns what it sent. */
  async function syncFully(vault) {
    network.mockClear();
    owner.time.wall += 60_000;
    const wallet = { name: 'Floorboard', type: 'cash', currency: 'USD', openingBalance: '0', unitNote: null };
    const entry = {
      walletId: await saveWallet(vault, wallet),
      direction: 'in',
      amount: '7391.46',
      date: TODAY,
    };
    await saveTransaction(vault, { ...entry, note: 'for the deposit' });
    await deleteTransaction(vault, await saveTransaction(vault, entry));
    await addReceipt(vault, { id: entry.walletId }, Buffer.from(PICTURE));
    await turnSyncOn(vault, server.url);
    await syncRound(vault);
    const calls = network.mock.calls.map(([, options]) => options);
    for (const { headers, credentials } of calls) {
      expect(Object.keys(headers).filter((name) => name !== 'content-type')).toEqual(['authorization']);
      expect(credentials).toBe('omit');
    }
    return {
      text: JSON.stringify(network.mock.calls),
      tokens: [...new Set(calls.map(({ headers }) => headers.authorization.slice(7)))],
      records: calls.flatMap(({ body }) => (body ? JSON.parse(body).records : [])),
      dataKey: Buffer.from(vault.keys.dataKey),
      held: await recordsIn(vault),
    };
  }

  try {
    const real = await syncFully(owner.vault);
    const decoy = await owner.gate.withOtherVault(owner.vault, syncFully);
    expect(await recordsIn((await joined(owner.entropy, server.url)).vault)).toEqual(real.held);
    expect(await recordsIn((await joined(owner.entropy, server.url, { role: 'decoy' })).vault)).toEqual(
      decoy.held,
    );

    const valuesOf = ({ tokens, records }) => [
      ...tokens,
      ...records.flatMap(({ id, updatedAt, blob }) => [id, updatedAt, blob.slice(0, 16), blob.slice(16, 32)]),
    ];
    expect(valuesOf(real).filter((value) => valuesOf(decoy).includes(value))).toEqual([]);
    // The key directory’s entry and the photo stand out by their size. No other kind does, nor a tombstone.
    expect(new Set(real.records.map(({ blob }) => blob.length)).size).toBe(3);

    const folder = database.env.DATA_DIR;
    const kept = Buffer.concat([
      ...readdirSync(folder).map((name) => readFileSync(join(folder, name))),
      Buffer.from(server.output()),
    ]);
    const blobs = [...real.records, ...decoy.records].map(({ blob }) => Buffer.from(blob, 'base64'));
    const seen = Buffer.concat([kept, Buffer.from(real.text + decoy.text), ...blobs]);
    expect(kept.includes(hash('sha256', real.tokens[0]))).toBe(true);
    for (const secret of [...SECRETS, real.dataKey, decoy.dataKey, Buffer.from(owner.entropy)])
      expect(seen.includes(secret)).toBe(false);
    for (const token of [...real.tokens, ...decoy.tokens]) expect(kept.includes(token)).toBe(false);
  } finally {
    await server.stop();
    await database.drop();
  }
});
