import { createDecipheriv, hash, hkdfSync } from 'node:crypto';

import { countChanges } from '@/database/changes';
import { freshLink } from '@/features/sync/sync.service';
import { removal } from '@/ledger/records';
import { Gate } from '@/vault/gate';

import { recordsOf } from '../../../scripts/support/ledger-file';
import { CODE, installed, relaunch, save, vaultOf } from '../../support/devices';
import { aLedger, anEntry, aPerson, aWallet } from '../../support/ledgers';
import { balanceOf } from '../../support/transfer';
import { copyOf } from './support/crashes';

const wallet = aWallet({ name: 'Under the floorboards' });

async function unlocked(gate) {
  gate.lock();
  await gate.unlock(CODE);
  return vaultOf(gate);
}

/** Every cell of the slot under its key, in use or not. GCM's keystream needs no purpose and no valid tag. */
async function allTheKeyReads({ files, slot, keys }) {
  const key = Buffer.from(hkdfSync('sha256', keys.dataKey, Buffer.alloc(32), 'alcove/1/blocks', 32));
  const open = async (cell) =>
    createDecipheriv('aes-256-gcm', key, cell.subarray(0, 12)).update(cell.subarray(12, -16));
  return Buffer.concat(await files.blocks.read(slot, 0, files.blocks.count, open));
}

test('text that was deleted or edited is gone from the files after a lock, and a wallet’s at once', async () => {
  const entries = Array.from({ length: 600 }, (_, at) =>
    anEntry(wallet, 'out', '1', { note: `${at % 3 ? 'shelter' : 'bread'} ${at}` }),
  );
  const { gate, vault } = await installed({
    ledger: aLedger({ wallets: [wallet], transactions: entries.slice(0, 500) }),
  });
  await save(vault, { transactions: entries.slice(500) });
  await vault.write(() =>
    entries.filter((_, at) => at % 3 === 1).map(({ id }) => removal({ record: 'transaction', id })),
  );
  await save(vault, {
    transactions: entries.filter((_, at) => at % 3 === 2).map((entry) => ({ ...entry, note: 'milk' })),
  });
  const found = async (open) => {
    const plain = await allTheKeyReads(open);
    return ['bread', 'milk', 'shelter', 'floorboards'].filter((text) => plain.includes(text));
  };
  expect(await found(vault)).toContain('shelter');

  const again = await unlocked(gate);
  expect(await found(again)).toEqual(['bread', 'milk', 'floorboards']);
  await again.write(() => [removal({ record: 'wallet', id: wallet.id })]);
  await again.write(() => []);
  expect(await found(again)).toEqual(['bread', 'milk']);
});

test('back-dated batches leave the same bytes as the same records typed one by one', async () => {
  const start = Date.now();
  const typist = await installed({ now: start });
  await typist.gate.stop();
  const filler = copyOf(typist);
  const [tin, mira] = [aWallet({ name: 'Tin' }), aPerson('Mira')];
  const spends = (from, length) =>
    Array.from({ length }, (_, at) => anEntry(from, 'out', `${at + 1}`, { note: `shop ${at}` }));
  const drafts = [
    { wallets: [wallet], transactions: spends(wallet, 150) },
    { people: [mira], transactions: spends(wallet, 40) },
    { wallets: [tin], transactions: spends(tin, 1) },
    { transactions: spends(wallet, 40) },
  ]
    .flatMap((rows, part) =>
      recordsOf(aLedger(rows))
        .filter(({ record }) => record !== 'profile')
        .map((record) => ({ record, part })),
    )
    .map(({ record, part }, at) => {
      const madeAt = start + at * 60_000;
      return { part, madeAt, ...record, ...(record.record === 'wallet' && { createdAt: madeAt }) };
    });
  async function type({ time }, vault, some) {
    for (const { madeAt, ...draft } of some) {
      time.wall = madeAt;
      await vault.write(() => [draft]);
    }
  }
  const parts = (...wanted) => drafts.filter(({ part }) => wanted.includes(part));
  const [typed, filled] = [await relaunch(typist.gate), await relaunch(new Gate(filler.device))];
  await type(typist, await unlocked(typed), parts(0));
  await type(typist, await unlocked(typed), parts(1, 2, 3));
  await (await unlocked(filled)).write(() => parts(0));
  await type(filler, await unlocked(filled), parts(2));
  await (await unlocked(filled)).write(() => parts(1, 3));

  async function atRest(gate) {
    const { sealed } = await unlocked(gate);
    const { image, log } = await sealed.load();
    return { ...sealed.manifest, generation: null, image: hash('sha256', image), log };
  }
  expect(await atRest(filled)).toEqual(await atRest(typed));

  const vault = vaultOf(filled);
  await vault.setPreferences({ syncLink: freshLink(vault, 'http://127.0.0.1') });
  const after = vault.state.getState().lastChange;
  await vault.write(() => [{ ...drafts.at(-1), id: vault.newId(), madeAt: drafts.at(-2).madeAt + 1 }]);
  expect(await vault.read(({ books }) => countChanges(books, { after, localOnly: true }))).toBe(2);
});

test('a large write sums as small ones do, and one that is cancelled leaves no trace', async () => {
  const { gate, vault } = await installed({
    ledger: aLedger({ wallets: [wallet], transactions: [anEntry(wallet, 'in', '7')] }),
  });
  const transactions = Array.from({ length: 4500 }, () => anEntry(wallet, 'in', '2'));
  await expect(
    save(vault, { transactions }, { onProgress: () => Promise.reject(new Error('Cancelled')) }),
  ).rejects.toThrow('Cancelled');
  await save(vault, { transactions: [anEntry(wallet, 'in', '1')] });
  expect(await balanceOf(vault, wallet)).toBe('8');
  await save(vault, { transactions });
  await save(vault, { transactions: [anEntry(wallet, 'in', '1')] });
  expect([await balanceOf(vault, wallet), await balanceOf(await unlocked(gate), wallet)]).toEqual([
    '9009',
    '9009',
  ]);
});
