import { randomBytes, randomUUID } from 'node:crypto';

import { debtBalances } from '@/database/debts';
import { readHome } from '@/features/home/home.repository';
import { saveRepayment } from '@/features/people/debts.service';
import { readServerAddress } from '@/features/sync/server-address';
import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOff, turnSyncOn } from '@/features/sync/sync.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { deleteWallet } from '@/features/wallets/wallet-deletion.service';
import { toDecimal } from '@/ledger/money';
import { NeedsPremium } from '@/ledger/refusal';
import { PHOTO_BYTE_LIMIT } from '@/vault/storage/photo-pool';

import { CODE, installed, relaunch, vaultOf } from '../../../support/devices';
import { aLedger, aLoan, anEntry, aPerson, aWallet, TODAY } from '../../../support/ledgers';
import { addReceipt } from '../../../support/sync-devices';
import { opaqueRecord, wireClient } from '../../../support/sync-server';
import { startStandIn } from '../../../support/sync-stand-in';
import {
  archiveOf,
  balanceOf,
  joined,
  pendingIn,
  preferencesOf,
  recordsIn,
  restored,
} from '../../../support/transfer';

const YEAR = 365 * 86_400_000;
const cash = aWallet({ openingBalance: '100' });
const spend = (vault, amount, id?) =>
  saveTransaction(vault, { walletId: cash.id, direction: 'out', amount, date: TODAY }, id);

let server;
beforeEach(async () => (server = await startStandIn()));
afterEach(() => {
  jest.restoreAllMocks();
  return server.stop();
});

async function synced(rows = {}, now = Date.now()) {
  const owner = await installed({ premium: true, now, ledger: aLedger({ wallets: [cash], ...rows }) });
  await turnSyncOn(owner.vault, server.url);
  await syncRound(owner.vault);
  return owner;
}

async function pair(rows?, now?) {
  const a = await synced(rows, now);
  return [a, await joined(a.entropy, server.url)];
}

async function settle(a, b) {
  for (const { vault } of [a, b, a]) await syncRound(vault);
  expect(await recordsIn(b.vault)).toEqual(await recordsIn(a.vault));
  expect([await pendingIn(a.vault), await pendingIn(b.vault)]).toEqual([0, 0]);
}

/** Puts a server of the test's own making in place of the network. */
const answerWith = (reply) =>
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => Response.json(reply(new URL(url))));

test('offline spending on two devices adds up, across a restart', async () => {
  const [a, b] = await pair();
  await spend(a.vault, '12');
  await spend(b.vault, '30');
  server.behave({ drop: 'request' });
  await expect(syncRound(a.vault)).rejects.toMatchObject({ reason: 'unreachable' });

  const gate = await relaunch(a.gate);
  await gate.unlock(CODE);
  a.vault = vaultOf(gate);
  expect(await pendingIn(a.vault)).toBe(1);
  server.behave();
  await settle(a, b);
  expect(await balanceOf(a.vault, cash)).toBe('58');
});

test('a correction wins over a clock that is a year ahead', async () => {
  const [a, b] = await pair({}, Date.now() + YEAR);
  const id = await spend(a.vault, '10');
  await settle(a, b);
  await spend(b.vault, '15', id);
  await settle(a, b);
  expect(await balanceOf(a.vault, cash)).toBe('85');
});

test('every digit and every photo travels, and a deleted photo goes everywhere', async () => {
  const ether = aWallet({ type: 'crypto', currency: 'ETH', openingBalance: '12.000000000000000001' });
  const a = await synced({
    wallets: [ether, cash],
    transactions: [anEntry(ether, 'out', '0.000000000000000002')],
  });
  const images = Array.from({ length: 22 }, (_, at) => new Uint8Array(randomBytes(PHOTO_BYTE_LIMIT - at)));
  const ids = [];
  for (const image of images.slice(1)) ids.push((await addReceipt(a.vault, cash, image)).photoId);
  await syncRound(a.vault);
  const b = await joined(a.entropy, server.url);
  expect(await balanceOf(b.vault, ether)).toBe('11.999999999999999999');
  for (const [at, id] of ids.entries())
    expect(Buffer.compare(await b.vault.readPhoto(id), images[at + 1])).toBe(0);

  const { photoId: later } = await addReceipt(b.vault, cash, images[0]);
  await deleteTransaction(b.vault, b.vault.state.getState().catalog.photos.get(ids[0]).ownerId);
  await settle(a, b);
  expect(Buffer.compare(await a.vault.readPhoto(later), images[0])).toBe(0);
  expect(await a.vault.readPhoto(ids[0])).toBeNull();
});

test('clashes keep the money: two last repayments, and an entry that outlives its wallet', async () => {
  const [mira, jar] = [aPerson('Mira'), aWallet({ name: 'Jar', openingBalance: '40' })];
  const { debt, entry } = aLoan(cash, mira, 'lent', '20');
  const [a, b] = await pair({ wallets: [cash, jar], people: [mira], debts: [debt], transactions: [entry] });
  for (const { vault } of [a, b])
    await saveRepayment(vault, debt.id, { walletId: cash.id, amount: null, date: TODAY, note: null });
  await deleteWallet(a.vault, jar.id);
  const orphan = await saveTransaction(b.vault, {
    walletId: jar.id,
    direction: 'in',
    amount: '5',
    date: TODAY,
  });
  await settle(a, b);

  expect(toDecimal((await a.vault.read(debtBalances))[0].remaining)).toBe('-20');
  const { total, orphans } = await a.vault.read(readHome);
  expect([toDecimal(total), orphans]).toEqual(['120', true]);
  expect(await recordsIn(a.vault)).toContainEqual(expect.objectContaining({ id: orphan, amount: '5' }));
});

test('a push is not pulled back, and never hides what another device pushed just before it', async () => {
  const [a, b] = await pair();
  const pulledFrom = () => server.requests.at(-1).url.split('&')[0];
  await spend(a.vault, '1');
  await syncRound(a.vault);
  expect(pulledFrom()).toBe(`/sync/pull?since=${preferencesOf(a.vault).syncLink.pulledVersion}`);

  await spend(a.vault, '2');
  await spend(b.vault, '4');
  const { fetch } = globalThis;
  const network = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    if (request.method === 'POST') {
      network.mockRestore();
      await syncRound(b.vault);
    }
    return fetch(url, request);
  });
  await syncRound(a.vault);
  expect([await balanceOf(a.vault, cash), preferencesOf(a.vault).syncSkipped]).toEqual(['93', 0]);
});

test('a server that lost its data, and then a new server, get everything from a device that only joined', async () => {
  const [a, b] = await pair({ transactions: [anEntry(cash, 'out', '1')] });
  server.wipe();
  await syncRound(b.vault);
  expect(await recordsIn((await joined(a.entropy, server.url)).vault)).toEqual(await recordsIn(a.vault));
  await spend(a.vault, '2');
  await settle(a, b);
  expect(preferencesOf(a.vault).syncSkipped + preferencesOf(b.vault).syncSkipped).toBe(0);

  await server.stop();
  server = await startStandIn();
  await turnSyncOn(b.vault, server.url);
  await syncRound(b.vault);
  expect(await balanceOf((await joined(a.entropy, server.url)).vault, cash)).toBe('97');
});

test('a version that falls within one epoch queues everything again', async () => {
  const { vault } = await synced();
  const { epoch, pulledVersion } = preferencesOf(vault).syncLink;
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(Response.json({ records: [], version: pulledVersion - 1, epoch, more: false }));
  server.behave({ drop: 'request' });
  await expect(syncRound(vault)).rejects.toMatchObject({ reason: 'unreachable' });
  expect(await pendingIn(vault)).toBe((await recordsIn(vault)).length);
});

test('forged and replayed records are skipped and counted, and the rest arrives', async () => {
  const [a, b] = await pair();
  const wire = wireClient(server.url, a.vault.keys.vaultId);
  const id = await spend(a.vault, '10');
  await syncRound(a.vault);
  const old = (await wire.pullAll()).find((record) => record.id === id);
  await deleteTransaction(a.vault, id);
  await settle(a, b);
  await spend(a.vault, '3');
  await syncRound(a.vault);

  const page = await wire.pull(preferencesOf(b.vault).syncLink.pulledVersion);
  const wallet = (await wire.pullAll()).find((record) => record.id === cash.id);
  const bad = [
    old,
    { ...old, updatedAt: old.updatedAt + YEAR },
    { ...old, id: randomUUID() },
    { ...wallet, deleted: true },
    opaqueRecord({ id: cash.id, deleted: true }),
    { id: 7, blob: { toString: 1 } },
    null,
  ];
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(Response.json({ ...page, records: [...bad, ...page.records] }));
  await syncRound(b.vault);
  await settle(a, b);
  expect(preferencesOf(b.vault).syncSkipped).toBe(bad.length);
  expect(await balanceOf(b.vault, cash)).toBe('97');
});

test('no answer of a server keeps a round going for ever, or empties the queue', async () => {
  const { vault } = await synced();
  const { epoch } = preferencesOf(vault).syncLink;
  await spend(vault, '1');
  const before = await recordsIn(vault);
  // Saving a cursor for each of thousands of pages is all that would make this slow.
  jest
    .spyOn(vault, 'setPreferences')
    .mockImplementation(async (change) =>
      vault.state.setState(({ preferences }) => ({ preferences: { ...preferences, ...change } })),
    );
  const since = (url) => Number(url.searchParams.get('since'));
  for (const reply of [
    (url) => ({ records: [opaqueRecord()], version: since(url), epoch, more: true }),
    (url) => ({ records: [], version: since(url) + 1, epoch, more: true }),
    (url) => ({ records: [null], version: since(url) + 1, epoch, more: true }),
    () => ({ records: [], version: 0, epoch: randomUUID(), more: false }),
    () => '<html>',
  ]) {
    answerWith(reply);
    await expect(syncRound(vault)).rejects.toMatchObject({ reason: 'strange' });
    expect(await pendingIn(vault)).toBeGreaterThan(0);
  }
  expect(await recordsIn(vault)).toEqual(before);
});

test('a refusal rechecks Premium, and a lapse, a lock or the switch stops all calls', async () => {
  const { vault, device } = await synced();
  await spend(vault, '1');
  device.entitlement.simulation.setState({ owned: false });
  server.behave({ status: 403 });
  await expect(syncRound(vault)).rejects.toMatchObject({ reason: 'refused' });
  expect(vault.isPremium()).toBe(false);
  await expect(turnSyncOn(vault, server.url)).rejects.toThrow(NeedsPremium);

  server.behave();
  server.requests.length = 0;
  await syncRound(vault);
  await device.entitlement.purchase();
  await turnSyncOff(vault);
  await syncRound(vault);
  expect(server.requests).toEqual([]);

  await turnSyncOn(vault, server.url);
  expect(await pendingIn(vault)).toBe(1);
  server.behave({ delayMs: 50 });
  await Promise.allSettled([syncRound(vault), vault.lock()]);
  expect(server.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

test('an idle round makes one call and writes nothing', async () => {
  const { vault } = await synced();
  const writes = jest.spyOn(vault.files.blocks, 'write');
  server.requests.length = 0;
  await syncRound(vault);
  expect([server.requests.length, writes.mock.calls.length]).toEqual([1, 0]);
});

test('an old backup rejoins without undoing what came after it', async () => {
  const a = await synced();
  const id = await spend(a.vault, '10');
  const b = await restored(a.entropy, await archiveOf(a.vault));
  await deleteTransaction(a.vault, id);
  await syncRound(a.vault);
  await b.device.entitlement.purchase();
  await turnSyncOn(b.vault, server.url);
  await settle(a, b);
  expect([await balanceOf(b.vault, cash), preferencesOf(b.vault).syncSkipped]).toEqual(['100', 0]);
});

test('the words find the vault listed last, whatever the clocks say, and other words find none', async () => {
  const first = await synced({}, Date.now() + YEAR);
  const second = await installed({ premium: true, entropy: first.entropy });
  await turnSyncOn(second.vault, server.url);
  await syncRound(second.vault);
  expect((await joined(first.entropy, server.url)).vault.keys.vaultId).toBe(second.vault.keys.vaultId);
  await expect(joined(randomBytes(32), server.url)).rejects.toThrow('no vault for these 24 words');
  await expect(joined(first.entropy, server.url, { role: 'decoy' })).rejects.toThrow('no vault');
});

test('a decoy restored by itself is found by the words, unless the real vault is on that server', async () => {
  const owner = await installed({ premium: true, decoy: {} });
  const alone = await restored(
    owner.entropy,
    await owner.gate.withOtherVault(owner.vault, (decoy) => archiveOf(decoy)),
  );
  await alone.device.entitlement.purchase();
  for (const { vault } of [alone, owner]) {
    await turnSyncOn(vault, server.url);
    await syncRound(vault);
    const found = (await joined(owner.entropy, server.url)).vault;
    expect([found.keys.vaultId, found.header.directoryToken]).toEqual([
      vault.keys.vaultId,
      vault.header.directoryToken,
    ]);
  }
});

test('addresses are read as people type them, and must be HTTPS except on loopback', () => {
  expect(
    [' Sync.Example.com/ ', 'HTTPS://example.com:443/alcove//', 'localhost:8420', 'http://127.0.0.1:1'].map(
      readServerAddress,
    ),
  ).toEqual([
    'https://sync.example.com',
    'https://example.com/alcove',
    'http://localhost:8420',
    'http://127.0.0.1:1',
  ]);
  for (const typed of [
    'http://example.com',
    'http://localhost.example.com',
    'http://127.0.0.1.example.com',
    'ftp://localhost',
  ])
    expect(() => readServerAddress(typed)).toThrow('must start with https://');
  for (const typed of [
    '',
    'my server',
    'https://',
    'https:/example.com',
    'https://me:pw@example.com',
    'example.com?x=1',
  ])
    expect(() => readServerAddress(typed)).toThrow(/^Enter /);
});
