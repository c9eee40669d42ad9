import { hash, randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ARCHIVE_LIMIT_BYTES } from '@/features/backup/archive-format';
import { writeArchive } from '@/features/backup/export.service';
import { stageArchive } from '@/features/backup/restore.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';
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
import {
  addPhoto,
  archiveOf,
  balanceOf,
  keysOf,
  recordsIn,
  restored,
  withLaterFields,
} from '../../../support/transfer';

const cash = aWallet({ name: 'Tin ☕', openingBalance: '100', unitNote: 'under the "stairs"' });
const ether = aWallet({ type: 'crypto', currency: 'ETH', openingBalance: '12.000000000000000001' });
const food = aCategory('Food');
const mira = aPerson('Mira');
const loan = aLoan(cash, mira, 'lent', '25', { dueDate: TODAY });
const mistake = anEntry(cash, 'out', '9');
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

const digest = (image) => hash('sha256', image);

let owner, photoIds, bytes;

beforeAll(async () => {
  owner = await installed({ ledger, decoy: { ledger: aLedger({ wallets: [decoyCash] }) } });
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
});

test('an independent reader finds the same content', async () => {
  const { dataKey, rows, pictures } = readBackup(bytes, owner.entropy);
  expect(new Uint8Array(dataKey)).toEqual(owner.vault.keys.dataKey);
  expect([...rows.keys()].sort()).toEqual((await recordsIn(owner.vault)).map(({ id }) => id).sort());
  expect(rows.get(mistake.id).slice(2)).toEqual(['transaction']);
  expect(rows.get(lunch.id).slice(2)).toEqual([
    'transaction',
    cash.id,
    null,
    'out',
    '12.5',
    null,
    food.id,
    null,
    lunch.date,
    'Crêpes',
    null,
    null,
    false,
  ]);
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

test('a decoy’s backup holds the decoy alone, and opens only in that role', async () => {
  const decoyBytes = await owner.gate.withOtherVault(owner.vault, archiveOf);
  await expect(restored(owner.entropy, decoyBytes)).rejects.toMatchObject({ reason: 'words' });
  await expect(restored(owner.entropy, bytes, { role: 'decoy' })).rejects.toMatchObject({ reason: 'words' });
  const { rows } = readBackup(decoyBytes, owner.entropy, 'decoy');
  expect([...rows.values()].map((row) => row[3]).sort()).toEqual(['Purse', 'USD']);
});

test('each bad file is refused by its cause, before any vault is staged', async () => {
  const { device } = blankDevice();
  const keys = await keysOf(device, owner.entropy);
  const openMemory = jest.spyOn(device.sql, 'openMemory');
  const faultOf = (file, withKeys = keys) =>
    stageArchive(device, withKeys, file).catch((error) => error.reason);
  const flipped = (at) => fileOf(bytes.map((byte, index) => (index === at ? byte ^ 2 : byte)));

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
    await expect(limited.writeArchive(vault, memoryFile())).rejects.toThrow('at most 500 MB');
  });
});

test('changes made during an export are in it, and a damaged photo does not stop it', async () => {
  const many = Array.from({ length: 4100 }, () => anEntry(cash, 'in', '1'));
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
  expect(await balanceOf(copy, cash)).toBe('4209');
  expect([damagedPhotos, await copy.readPhoto(damaged)]).toEqual([1, null]);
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

test('a backup made by release 1.0 still restores', async () => {
  const fixture = (name) => readFileSync(join(__dirname, '../../../fixtures', name));
  const { words, records, photos } = JSON.parse(fixture('backup-1.0.json'));
  const { vault } = await restored(entropyOf(words.split(' ')), fixture('backup-1.0.bin'));
  expect(await recordsIn(vault)).toEqual(records.map(withLaterFields));
  for (const [id, hex] of Object.entries(photos))
    expect(Buffer.from(await vault.readPhoto(id)).toString('hex')).toBe(hex);
});
