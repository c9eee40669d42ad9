import { hash, randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ARCHIVE_LIMIT_BYTES } from '@/features/backup/archive-format';
import { writeArchive } from '@/features/backup/export.service';
import { FIELD_NAMES } from '@/features/backup/newer-fields';
import { stageArchive } from '@/features/backup/restore.service';
import { createDecoy } from '@/features/codes/codes.service';
import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
import { encodeRecord } from '@/ledger/record-codec';
import { DamagedStore } from '@/vault/errors';
import { Gate } from '@/vault/gate';
import { entropyOf } from '@/vault/keys/recovery-words';
import { PHOTO_BYTE_LIMIT } from '@/vault/storage/photo-pool';

import { fileOf, memoryFile } from '../../../../scripts/support/memory-file';
import { blankDevice, installed, relaunch, vaultOf } from '../../../support/devices';
import {
  aCategory,
  aLedger,
  aLoan,
  anEntry,
  aPerson,
  aWallet,
  daysAgo,
  TODAY,
} from '../../../support/ledgers';
import { readBackup } from '../../../support/read-backup';
import { startStandIn } from '../../../support/sync-stand-in';
import {
  addPhoto,
  archiveOf,
  balanceOf,
  joined,
  keysOf,
  recordsIn,
  restored,
  withLaterFields,
} from '../../../support/transfer';
import { fixture, fixturesOf } from '../../vault/support/fixtures';

const cash = aWallet({ name: 'Tin ☕', openingBalance: '100', unitNote: 'under the "stairs"' });
const ether = aWallet({ type: 'crypto', currency: 'ETH', openingBalance: '12.000000000000000001' });
const food = aCategory('Food');
const mira = aPerson('Mira');
const loan = aLoan(cash, mira, 'lent', '25', { dueDate: TODAY });
const mistake = anEntry(cash, 'out', '9', { note: 'bus to the shelter' });
const lunch = anEntry(cash, 'out', '12.5', { categoryId: food.id, note: 'Crêpes', date: daysAgo(400) });
const ledger = aLedger({
  rates: { ETH: { '2026-01': '3000' } },
  wallets: [cash, ether],
  categories: [food],
  people: [mira],
  debts: [loan.debt],
  transactions: [loan.entry, lunch, mistake, anEntry(ether, 'out', '0.000000000000000002')],
});
const decoyCash = aWallet({ name: 'Purse', openingBalance: '7' });
const images = [PHOTO_BYTE_LIMIT, 1, 900, 5000, 70_000, 3, 4096].map(
  (length) => new Uint8Array(randomBytes(length)),
);

const settings = {
  startHidden: true,
  shakeLock: false,
  remindersOn: false,
  lockOnLeaving: 'at-once',
  idleLockMinutes: 1,
};

const digest = (image) => hash('sha256', image);

let owner, photoIds, bytes;

beforeAll(async () => {
  owner = await installed({
    ledger,
    preferences: { ...settings, lastBackupAt: 5 },
    decoy: { ledger: aLedger({ wallets: [decoyCash] }) },
  });
  await deleteTransaction(owner.vault, mistake.id);
  photoIds = [];
  for (const image of images) photoIds.push(await addPhoto(owner.vault, image));
  bytes = await archiveOf(owner.vault);
});

test('the words alone bring back every record, photo and digit, on the free tier and after a change of code', async () => {
  await (await owner.gate.access(owner.entropy)).setCode('real', '918273');
  const { vault } = await restored(owner.entropy, bytes);
  expect(await recordsIn(vault)).toEqual(await recordsIn(owner.vault));
  expect((await Promise.all(photoIds.map(vault.readPhoto))).map(digest)).toEqual(images.map(digest));
  expect(await balanceOf(vault, ether)).toBe('11.999999999999999999');
  expect(vault.keys.vaultId).toBe(owner.vault.keys.vaultId);
  expect(vault.state.getState().preferences).toMatchObject({ ...settings, hideNumbers: true, syncOn: false });
});

test('an independent reader finds the same content, and nothing that was deleted', async () => {
  const { dataKey, contents, records, pictures, plain } = readBackup(bytes, owner.entropy);
  expect(new Uint8Array(dataKey)).toEqual(owner.vault.keys.dataKey);
  expect(contents.settings).toEqual(settings);
  expect([...records.keys()].sort()).toEqual((await recordsIn(owner.vault)).map(({ id }) => id).sort());
  expect(records.get(mistake.id).deleted).toBe(true);
  expect(records.get(lunch.id)).toEqual({
    id: lunch.id,
    deleted: false,
    walletId: cash.id,
    categoryId: food.id,
    units: -125n * 10n ** 17n,
    date: Number(lunch.date.replaceAll('-', '')),
    note: 'Crêpes',
  });
  expect(['Crêpes', 'shelter', 'Purse'].filter((text) => plain.includes(text))).toEqual(['Crêpes']);
  expect(photoIds.map((id) => digest(pictures.get(id)))).toEqual(images.map(digest));
});

test('two backups share nothing after the marker, and hold no text', async () => {
  const [one, other] = await owner.gate.withOtherVault(owner.vault, async (decoy) => [
    await archiveOf(decoy),
    await archiveOf(decoy),
  ]);
  expect(one.length).toBe(other.length);
  for (let at = 8; at + 6 <= one.length; at++) expect(other.includes(one.subarray(at, at + 6))).toBe(false);
  for (const text of ['Crêpes', 'wallet', cash.id]) expect(bytes.includes(text)).toBe(false);
});

test('a decoy’s backup restores at first run, and on a server leaves the real vault in its place', async () => {
  const decoyBytes = await owner.gate.withOtherVault(owner.vault, archiveOf);
  const { records } = readBackup(decoyBytes, owner.entropy, 'decoy');
  expect([...records.values()].map((record) => record.name ?? record.baseCurrency).sort()).toEqual([
    'Purse',
    'USD',
  ]);
  await expect(restored(owner.entropy, bytes, { role: 'decoy' })).rejects.toMatchObject({ reason: 'words' });

  const server = await startStandIn();
  const [real, alone] = [await restored(owner.entropy, bytes), await restored(owner.entropy, decoyBytes)];
  expect(await balanceOf(alone.vault, decoyCash)).toBe('7');
  for (const { device, vault } of [real, alone]) {
    await device.entitlement.purchase();
    await turnSyncOn(vault, server.url);
    await syncRound(vault);
  }
  const third = await joined(owner.entropy, server.url).finally(() => server.stop());
  expect(third.vault.keys.vaultId).toBe(owner.vault.keys.vaultId);

  const stage = async (file, role?) =>
    stageArchive(alone.device, await keysOf(alone.device, owner.entropy, role), fileOf(file));
  const access = await alone.gate.access(owner.entropy);
  await expect(createDecoy(alone.vault, access, '135790', await stage(decoyBytes, 'decoy'))).rejects.toThrow(
    'on this device already',
  );
  const ownBytes = await archiveOf(alone.vault);
  await expect(stage(ownBytes, 'decoy')).rejects.toMatchObject({ reason: 'words' });
  expect((await stage(ownBytes)).header.directoryToken).toEqual(alone.vault.header.directoryToken);
});

test('a newer release’s backup keeps the fields and kinds that it stored by name', async () => {
  const { vault, entropy } = await installed({ ledger });
  const [budget, gone] = [randomUUID(), randomUUID()];
  await vault.read(async ({ books }) => {
    const wallet = { ...books.catalog.wallets.get(cash.id), shared: null, colour: { hue: [1] } };
    const kinds = [
      { record: 'budget', id: budget, updatedAt: 7, deleted: false, limit: '120', rolls: true },
      { record: 'budget', id: gone, updatedAt: 8, deleted: true },
    ];
    await books.apply(books.number([wallet, ...kinds], true));
    await books.connection.exec(`UPDATE postings SET rest = '{"tag":"5"}' WHERE note = 'Crêpes'`);
  });
  const known = { ...FIELD_NAMES };
  Object.assign(FIELD_NAMES, {
    wallet: [...known.wallet, 'shared', 'colour'],
    transaction: [...known.transaction, 'tag'],
    budget: ['limit', 'rolls'],
  });
  const newer = await archiveOf(vault);
  delete Object.assign(FIELD_NAMES, known).budget;

  const records = await recordsIn((await restored(entropy, newer)).vault);
  const sent = (id) => encodeRecord(records.find((record) => record.id === id));
  expect(sent(cash.id).slice(1 + known.wallet.length)).toEqual([null, { hue: [1] }]);
  expect(sent(lunch.id).slice(1 + known.transaction.length)).toEqual(['5']);
  expect([sent(budget), sent(gone)]).toEqual([['budget', '120', true], ['budget']]);
});

test('a staged vault’s pictures wait sealed on disk, and a crash or a close leaves none', async () => {
  const { device, folder } = blankDevice();
  const stage = async () => stageArchive(device, await keysOf(device, owner.entropy), fileOf(bytes));
  const files = () => readdirSync(folder).filter((name) => name.includes('.'));
  const staged = await stage();
  const waiting = Buffer.concat(files().map((name) => readFileSync(join(folder, name))));
  expect(waiting.length).toBeGreaterThan(PHOTO_BYTE_LIMIT + 70_000);
  expect(waiting.includes(Buffer.from(images[2]))).toBe(false);
  await staged.close();
  expect(files()).toEqual([]);
  await stage();
  await new Gate(device).start();
  expect(files()).toEqual([]);
});

test('an error that is not the file’s fault is passed on as it is', async () => {
  const { device } = blankDevice();
  const failure = new RangeError('Out of memory');
  jest.spyOn(device.sql, 'openMemory').mockRejectedValue(failure);
  await expect(stageArchive(device, await keysOf(device, owner.entropy), fileOf(bytes))).rejects.toBe(
    failure,
  );
  const unreadable = { ...memoryFile(), finish: () => ({ size: 200, read: () => Promise.reject(failure) }) };
  await expect(writeArchive(owner.vault, unreadable)).rejects.toBe(failure);
});

test('each bad file is refused by its cause, before any vault is staged', async () => {
  const { device } = blankDevice();
  const keys = await keysOf(device, owner.entropy);
  const openMemory = jest.spyOn(device.sql, 'openMemory');
  const faultOf = (file, withKeys = keys) =>
    stageArchive(device, withKeys, file).catch((error) => error.reason);
  const flipped = (at) => fileOf(bytes.map((byte, index) => (index === at ? byte ^ 4 : byte)));

  expect(await faultOf(fileOf(bytes), await keysOf(device, randomBytes(32)))).toBe('words');
  for (const length of [0, 5, 60, 120, bytes.length >> 1, bytes.length - 1])
    expect(await faultOf(fileOf(bytes.subarray(0, length)))).toBe('truncated');
  for (const at of [8, 45, 103, 110, 125, 160, bytes.length >> 1, bytes.length - 1])
    expect(await faultOf(flipped(at))).toBe('altered');
  expect(await faultOf(fileOf(Buffer.concat([bytes, Buffer.from('\n')])))).toBe('altered');
  expect(await faultOf(fileOf(Buffer.from('date,amount\n')))).toBe('foreign');
  expect(await faultOf(flipped(7))).toBe('newer');
  expect(await faultOf({ ...fileOf(bytes), size: ARCHIVE_LIMIT_BYTES + 1 })).toBe('large');
  expect(openMemory).not.toHaveBeenCalled();
});

test('a file that the disk spoils is not offered', async () => {
  const file = memoryFile();
  const spoiling = { ...file, finish: () => fileOf(file.bytes().fill(0, 5000, 5016)) };
  await expect(writeArchive(owner.vault, spoiling)).rejects.toThrow('did not read back');
});

test('a vault past the size limit is told so at export', async () => {
  const { vault } = await installed();
  await jest.isolateModulesAsync(async () => {
    const format = '@/features/backup/archive-format';
    jest.doMock(format, () => ({ ...jest.requireActual(format), ARCHIVE_LIMIT_BYTES: 2000 }));
    const limited = jest.requireActual('@/features/backup/export.service');
    await expect(limited.writeArchive(vault, memoryFile())).rejects.toThrow(/at most 2\sGB/);
  });
});

test('a backup is the vault as it stood when the export began, and a damaged photo does not stop it', async () => {
  const many = Array.from({ length: 10 }, () => anEntry(cash, 'in', '1'));
  const { vault, entropy } = await installed({ ledger: aLedger({ wallets: [cash], transactions: many }) });
  const damaged = await addPhoto(vault, images[2]);
  await vault.files.photos.write((writer) => writer.randomise(vault.slot, 0, 1));
  const file = memoryFile();
  let edited = false;
  const { damagedPhotos } = await writeArchive(vault, file, async ({ fraction }) => {
    if (edited || fraction === 0) return;
    edited = true;
    await saveTransaction(vault, { ...many[0], amount: '11' }, many[0].id);
    await deleteTransaction(vault, many[1].id);
  });
  const copy = (await restored(entropy, file.bytes())).vault;
  expect(await balanceOf(copy, cash)).toBe('110');
  expect(await balanceOf(vault, cash)).toBe('119');
  expect(damagedPhotos).toBe(1);
  await expect(copy.readPhoto(damaged)).rejects.toThrow(DamagedStore);
});

// Only an overflow page starts with a zero: the top byte of the next page's number.
function breakOverflowChains(file) {
  for (let at = 0; at < file.length; at += 65_536) if (file[at] === 0) file.fill(0x7f, at, at + 4);
  return file;
}

test.each([
  ['broken pages', breakOverflowChains],
  ['only noise', (file) => file.fill(7)],
])('after recovery, a photo file of %s does not stop a backup', async (_, spoil) => {
  const { gate, vault, entropy, folder } = await installed({ ledger: aLedger({ wallets: [cash] }) });
  await addPhoto(vault, images[2]);
  await gate.stop();
  const pool = join(folder, 'pool.db');
  writeFileSync(pool, spoil(readFileSync(pool)));
  await gate.device.keychain.remove('slots');
  const again = await relaunch(gate);
  await again.openReal(await again.access(entropy));
  expect((await writeArchive(vaultOf(again), memoryFile())).damagedPhotos).toBe(1);
});

test.each(fixturesOf('backup'))('%s still restores', async (name) => {
  const { words, records, photos, preferences = {} } = JSON.parse(fixture(`${name}.json`));
  const { vault } = await restored(entropyOf(words.split(' ')), fixture(`${name}.bin`));
  expect(vault.state.getState().preferences).toMatchObject(preferences);
  expect(await recordsIn(vault)).toEqual(records.map(withLaterFields));
  for (const [id, hex] of Object.entries(photos))
    expect(Buffer.from(await vault.readPhoto(id)).toString('hex')).toBe(hex);
});
