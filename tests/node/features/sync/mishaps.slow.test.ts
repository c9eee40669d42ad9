import { randomBytes } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';

import { eraseFromServer } from '@/features/sync/erase.service';
import { requestJson } from '@/features/sync/http';
import { stageSynced } from '@/features/sync/join.service';
import { syncRound } from '@/features/sync/sync-round';
import { startSyncOver, turnSyncOff, turnSyncOn } from '@/features/sync/sync.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { DamagedStore } from '@/vault/errors';
import { syncLinkSchema } from '@/vault/sync-link';

import { anEntry, aWallet, TODAY } from '../../../support/ledgers';
import { addReceipt, deviceFarm } from '../../../support/sync-devices';
import { emptyDatabase, opaqueRecord, startServer, wireClient } from '../../../support/sync-server';
import { startStandIn } from '../../../support/sync-stand-in';
import { balanceOf, pendingIn, preferencesOf, recordsIn } from '../../../support/transfer';

// Half a million real records would take minutes, so the count has some added.
let mockUnseenRecords = 0;
jest.mock('@/database/changes', () => {
  const real = jest.requireActual('@/database/changes');
  return {
    ...real,
    countLiveRecords: async (books) => (await real.countLiveRecords(books)) + mockUnseenRecords,
  };
});

const cash = aWallet({ openingBalance: '100' });
const lunch = anEntry(cash, 'out', '10');
const ROWS = { wallets: [cash], transactions: [lunch] };
const spend = (vault, amount, id?) =>
  saveTransaction(vault, { walletId: cash.id, direction: 'out', amount, date: TODAY }, id);

const farm = deviceFarm();
let server, a, b;
beforeAll(async () => (server = await startStandIn()));
beforeEach(async () => ([a, b] = await farm.synced(server.url, 2, ROWS)));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.behave();
  mockUnseenRecords = 0;
});
afterAll(() => server.stop());

async function settle() {
  for (const { vault } of [a, b, a]) await syncRound(vault);
  expect(await recordsIn(b.vault)).toEqual(await recordsIn(a.vault));
  expect([await pendingIn(a.vault), await pendingIn(b.vault)]).toEqual([0, 0]);
}

async function onRealServer(settings, job) {
  const { env, drop } = await emptyDatabase('sqlite');
  let real = await startServer({ ...env, ...settings });
  async function whileStopped(work) {
    await real.stop();
    work(env.DATA_DIR);
    real = await startServer({ ...env, ...settings, PORT: new URL(real.url).port });
  }
  try {
    [a, b] = await farm.synced(real.url, 2, ROWS);
    await job(whileStopped);
  } finally {
    await real.stop();
    await drop();
  }
}

test('devices converge after an older copy of the database is put back, though one pushes past the other', () =>
  onRealServer({}, async (whileStopped) => {
    await whileStopped((folder) => cpSync(`${folder}/sync.sqlite`, `${folder}/copy`));
    await spend(a.vault, '1');
    await syncRound(a.vault);
    await whileStopped((folder) => {
      cpSync(`${folder}/copy`, `${folder}/sync.sqlite`);
      rmSync(`${folder}/copy`);
    });
    for (const amount of ['2', '4', '8']) await spend(b.vault, amount);
    await syncRound(b.vault);

    const network = jest.spyOn(globalThis, 'fetch');
    await settle();
    expect(await balanceOf(a.vault, cash)).toBe('75');
    // The key directory’s record, and the one entry that the copy lacked.
    expect(network.mock.calls.flatMap(([, { body }]) => (body ? JSON.parse(body).records : []))).toHaveLength(
      2,
    );
  }));

test('a device that release 1.0 synced fetches what that release passed over', async () => {
  await spend(a.vault, '1');
  await syncRound(a.vault);
  const { address, epoch, pulledVersion, seenVersion } = preferencesOf(a.vault).syncLink;
  const stored = { address, epoch, pulledVersion, seenVersion, pushedUpTo: 3, resendUpTo: 0, listed: true };
  await b.vault.setPreferences({ syncLink: syncLinkSchema.parse(stored) });
  await settle();
  expect(await balanceOf(b.vault, cash)).toBe('89');
});

test('in a full vault, edits and deletions pass the queue, and the room that they free lets it through', () =>
  onRealServer({ VAULT_QUOTA_MB: '1' }, async () => {
    const receipts = [];
    const addAndSync = async (count) => {
      while (count--) receipts.push(await addReceipt(a.vault, cash, randomBytes(180_000)));
      await syncRound(a.vault);
    };
    await addAndSync(3);
    await expect(addAndSync(2)).rejects.toMatchObject({ reason: 'full' });
    await spend(a.vault, '20', lunch.id);
    await deleteTransaction(a.vault, receipts[0].id);
    await expect(syncRound(a.vault)).rejects.toMatchObject({ reason: 'full' });
    await syncRound(b.vault);
    expect(await balanceOf(b.vault, cash)).toBe('78');

    await deleteTransaction(a.vault, receipts[1].id);
    await settle();
    expect([await balanceOf(b.vault, cash), b.vault.state.getState().catalog.photos.size]).toEqual(['77', 3]);
  }));

test('a reply may take any time while its bytes flow, and only silence times out', async () => {
  jest.useFakeTimers();
  const page = JSON.stringify({ blob: 'A'.repeat(4 * 2 ** 20) });
  /** 256 kbit/s, until it falls silent after `last` bytes. */
  const slowly = (last) =>
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, { signal }) => {
      let sent = 0;
      const read = () =>
        new Promise((resolve, reject) => {
          signal.onabort = reject;
          const value = Buffer.from(page.slice(sent, (sent += 32_000)));
          if (sent < last) setTimeout(() => resolve({ done: value.length === 0, value }), 1000);
        });
      return { ok: true, body: { getReader: () => ({ read }) } };
    });
  async function outcome() {
    const call = requestJson(server.url, { token: '', signal: a.vault.signal }).catch(({ reason }) => reason);
    await jest.advanceTimersByTimeAsync(200_000);
    return call;
  }
  slowly(Infinity);
  expect((await outcome()).blob).toHaveLength(4 * 2 ** 20);
  slowly(2 ** 20);
  expect(await outcome()).toBe('unreachable');
});

test('two devices that each take a vault’s last place converge, and deleting makes room', async () => {
  mockUnseenRecords = 499_999 - (await recordsIn(a.vault)).length;
  for (const { vault } of [a, b]) await vault.read(({ books }) => (books.lastChange += mockUnseenRecords));
  const added = [await spend(a.vault, '1'), await spend(b.vault, '2')];
  await settle();
  await expect(spend(b.vault, '4')).rejects.toThrow('This vault is full');
  for (const id of added) await deleteTransaction(b.vault, id);
  await spend(b.vault, '4');
  await settle();
  expect(await balanceOf(a.vault, cash)).toBe('86');
});

test.each(['AB==', opaqueRecord().blob])(
  'junk under the largest stamp is replaced, and the entry can be changed (%#)',
  async (blob) => {
    const junk = opaqueRecord({ id: lunch.id, updatedAt: Number.MAX_SAFE_INTEGER, blob });
    await wireClient(server.url, a.vault.keys.vaultId).push([junk]);
    await settle();
    await spend(b.vault, '15', lunch.id);
    await settle();
    const { vault } = await farm.join(a, server.url);
    expect([await balanceOf(vault, cash), preferencesOf(vault).syncSkipped]).toEqual(['85', 0]);
  },
);

test('an erased vault cannot be found, and its other devices send nothing until the owner asks', async () => {
  await turnSyncOff(a.vault);
  server.behave({ drop: 'reply' });
  await expect(eraseFromServer(a.vault)).rejects.toMatchObject({ reason: 'unreachable' });
  server.behave();
  await eraseFromServer(a.vault);
  expect(preferencesOf(a.vault)).toMatchObject({ syncOn: false, syncLink: null });
  await expect(farm.join(a, server.url)).rejects.toThrow('no vault for these 24 words');

  await spend(b.vault, '1');
  server.requests.length = 0;
  await expect(syncRound(b.vault)).rejects.toMatchObject({ reason: 'erased' });
  await turnSyncOff(b.vault);
  await turnSyncOn(b.vault, server.url);
  await expect(syncRound(b.vault)).rejects.toMatchObject({ reason: 'erased' });
  expect(server.requests.map(({ method }) => method)).toEqual(['GET', 'GET']);

  await startSyncOver(b.vault, { mayReopen: true });
  await syncRound(b.vault);
  expect(await balanceOf((await farm.join(a, server.url)).vault, cash)).toBe('89');
  await eraseFromServer(b.vault);
  await turnSyncOn(a.vault, server.url);
  await syncRound(a.vault);
  expect(await wireClient(server.url, a.vault.keys.vaultId).pullAll()).toHaveLength(3);
});

test('a damaged photo is fetched again, and one that the server lacks is not asked for twice', async () => {
  const { photoId } = await addReceipt(a.vault, cash, Buffer.from('a receipt'));
  await settle();
  const unsent = await addReceipt(b.vault, cash, Buffer.from('another'));
  await b.vault.files.photos.write((writer) => writer.randomise(b.vault.slot, 0, 2));
  for (const id of [photoId, unsent.photoId])
    await expect(b.vault.readPhoto(id)).rejects.toThrow(DamagedStore);
  await syncRound(b.vault);
  expect(Buffer.from(await b.vault.readPhoto(photoId)).toString()).toBe('a receipt');
  await syncRound(b.vault);
  expect(b.vault.state.getState().damagedPhotos).toEqual([]);
});

test('sync counts as stalled once it has failed for an hour, until a round succeeds', async () => {
  const stalledAfter = async (minutes) => {
    a.time.wall += minutes * 60_000;
    await syncRound(a.vault).catch(() => {});
    return preferencesOf(a.vault).syncLink.stalled;
  };
  expect(await stalledAfter(600)).toBe(false);
  server.behave({ drop: 'request' });
  expect([await stalledAfter(30), await stalledAfter(40)]).toEqual([false, true]);
  server.behave();
  expect(await stalledAfter(1)).toBe(false);
});

test('deleting a large wallet tells its progress, changes nothing if cancelled, and reaches the other device', async () => {
  const transactions = Array.from({ length: 5_001 }, () => anEntry(cash, 'out', '1'));
  [a, b] = await farm.synced(server.url, 2, { wallets: [cash], transactions });
  const cancelled = deleteWallet(a.vault, cash.id, ({ fraction }) => {
    if (fraction > 0) throw new Error('Cancelled');
  });
  await expect(cancelled).rejects.toThrow('Cancelled');
  expect(await balanceOf(a.vault, cash)).toBe('-4901');
  await deleteWallet(a.vault, cash.id);
  for (const { vault } of [a, b]) await syncRound(vault);
  expect((await recordsIn(b.vault)).filter(({ deleted }) => !deleted)).toMatchObject([{ record: 'profile' }]);
});

test('an unknown error is passed on as itself, and skips no record', async () => {
  await spend(a.vault, '1');
  await syncRound(a.vault);
  const fault = new RangeError('Out of memory');
  jest.spyOn(b.vault.keys.sync, 'open').mockRejectedValueOnce(fault);
  await expect(syncRound(b.vault)).rejects.toBe(fault);
  jest.spyOn(TextDecoder.prototype, 'decode').mockImplementationOnce(() => {
    throw fault;
  });
  await expect(
    stageSynced(b.vault.device, b.vault.header, { address: server.url, signal: b.vault.signal }),
  ).rejects.toBe(fault);
  await settle();
  expect(preferencesOf(b.vault).syncSkipped).toBe(0);
});
