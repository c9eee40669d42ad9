import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { stageArchive } from '@/features/backup/restore.service';
import { lossText } from '@/features/recovery/loss-text';
import { Gate } from '@/vault/gate';
import { logStart } from '@/vault/storage/slot-layout';

import { fileOf } from '../../../scripts/support/memory-file';
import { CODE, DECOY_CODE, installed, relaunch, save, vaultOf } from '../../support/devices';
import { aLedger, anEntry, aWallet } from '../../support/ledgers';
import { addPhoto, archiveOf, keysOf } from '../../support/transfer';
import { notesIn, ruinPage, withCells } from './support/cells';
import { atEveryCrash, copyOf, openedBy } from './support/crashes';

const wallet = aWallet({ name: 'Real' });
const noted = (word, length) => Array.from({ length }, (_, at) => `${word} ${String(at).padStart(4, '0')}`);
const [inImage, inLog] = [noted('earlier', 1500), noted('later', 100)];
const entryOf = (note) => anEntry(wallet, 'in', '1', { note });
const pictures = [new Uint8Array(randomBytes(900)), new Uint8Array(randomBytes(900))];
const START = new Date('2027-03-01T09:00').getTime();

let killed, entropy, slot, log, backup, decoyBackup, photoIds;

beforeAll(async () => {
  const owner = await installed({
    now: START,
    ledger: aLedger({ wallets: [wallet], transactions: inImage.map(entryOf) }),
    preferences: { startHidden: true },
    decoy: { ledger: aLedger({ wallets: [aWallet({ name: 'Decoy' })] }) },
  });
  const { vault } = owner;
  photoIds = [await addPhoto(vault, pictures[0])];
  backup = await archiveOf(vault);
  decoyBackup = await owner.gate.withOtherVault(vault, archiveOf);
  // The newer photo takes the cell that the backup's had.
  await vault.write(() => [{ record: 'photo', id: photoIds[0], deleted: true }]);
  photoIds.push(await addPhoto(vault, pictures[1]));
  await vault.compact({ always: true });
  for (const note of inLog) {
    await save(vault, { transactions: [entryOf(note)] });
    owner.time.wall += 60_000;
  }
  [killed, entropy, slot, log] = [copyOf(owner), owner.entropy, vault.slot, logStart(vault.sealed.manifest)];
  await owner.gate.stop();
});

const flip = ({ folder }, positions, inSlot = slot) =>
  withCells(folder, 'store.db', ({ all, set }) => {
    const cells = all(inSlot);
    for (const at of positions) set(inSlot, at, cells[at].fill(cells[at][999] ^ 1, 999, 1000));
  });

async function examined(spoil, role = 'real') {
  const copy = copyOf(killed);
  spoil(copy);
  const gate = await relaunch(new Gate(copy.device));
  const access = await gate.access(entropy);
  return { ...copy, gate, access, damage: await access.damageTo(role) };
}

const stage = async ({ device }, bytes) => stageArchive(device, await keysOf(device, entropy), fileOf(bytes));

test.each([
  ['the manifest', (copy) => flip(copy, [0])],
  ['eight blocks of the image', (copy) => flip(copy, [1, 2, 3, 4, 5, 6, 7, 8])],
  ['the page of the manifest and the first blocks', (copy) => ruinPage(copy.folder, slot, 0)],
  ['a page that the log would grow into', (copy) => ruinPage(copy.folder, slot, log + 12)],
])('damage to %s loses nothing', async (_where, spoil) => {
  const { gate, access, damage } = await examined(spoil);
  expect(lossText(damage.loss)).toMatch(/^Nothing is lost/);
  await access.repair('real', damage, damage.remains);
  expect([await openedBy(gate, DECOY_CODE), await openedBy(gate, CODE)]).toEqual(['Decoy', 'Real']);
  const vault = vaultOf(gate);
  expect(await notesIn(vault)).toEqual([...inImage, ...inLog]);
  expect(await vault.readPhoto(photoIds[1])).toEqual(pictures[1]);
  expect([vault.header.entropy, vault.state.getState().preferences.startHidden]).toEqual([entropy, true]);
});

test.each([
  [0, /^\d+ saves made since the app was last locked and before 1 Mar 2027, 09:\d\d cannot/],
  [1, /^\d+ saves made after 1 Mar 2027, 09:\d\d and before 1 Mar 2027, (09|10):\d\d cannot/],
])('a flipped bit in block %i of the log costs that block’s saves, and says which', async (block, text) => {
  const { gate, access, damage, folder } = await examined((copy) => flip(copy, [log + block]));
  const before = readFileSync(join(folder, 'store.db'));
  expect(await openedBy(gate, CODE)).toBe('failed');
  const again = await gate.access(entropy);
  await again.damageTo('real');
  expect(readFileSync(join(folder, 'store.db')).equals(before)).toBe(true);
  await expect(access.repair('real', damage, damage.remains)).rejects.toThrow();

  await again.repair('real', damage, damage.remains);
  await gate.openReal(again);
  const kept = new Set(await notesIn(vaultOf(gate)));
  const lost = [...inImage, ...inLog].filter((note) => !kept.has(note));
  const { saves, after, before: next } = damage.loss;
  expect(lost).toEqual(inLog.filter((_, at) => START + at * 60_000 > after && START + at * 60_000 < next));
  expect(lost).toHaveLength(saves);
  expect(saves).toBeLessThan(45);
  expect(lossText(damage.loss)).toMatch(text);
});

test('a damaged decoy is repaired in its turn', async () => {
  const { gate, access, damage } = await examined((copy) => flip(copy, [2], 1 - slot), 'decoy');
  expect(await access.damageTo('real')).toBeNull();
  await access.repair('decoy', damage, damage.remains);
  expect([await openedBy(gate, DECOY_CODE), await openedBy(gate, CODE)]).toEqual(['Decoy', 'Real']);
});

test('the real vault looks after a decoy that was replaced from the backup of an earlier one', async () => {
  const earlier = await installed({ entropy, decoy: {} });
  const bytes = await earlier.gate.withOtherVault(earlier.vault, archiveOf);
  const found = await examined((copy) => flip(copy, [2], 1 - slot), 'decoy');
  const { gate, access, damage } = found;
  await access.repair('decoy', damage, await stage(found, bytes));
  await gate.openReal(access);
  expect(await openedBy(gate, CODE)).toBe('Real');
  expect(await gate.withOtherVault(vaultOf(gate), async () => 'lent')).toBe('lent');
});

test('a vault beyond repair is replaced from a backup, which keeps the decoy and leaves no old file', async () => {
  const found = await examined((copy) => flip(copy, [1, 9]));
  const { gate, access, damage, folder } = found;
  expect(damage.remains).toBeNull();
  await expect(access.repair('real', damage, await stage(found, decoyBackup))).rejects.toThrow('already');
  await access.repair('real', damage, await stage(found, backup));
  expect([await openedBy(gate, DECOY_CODE), await openedBy(gate, CODE)]).toEqual(['Decoy', 'Real']);
  expect(await notesIn(vaultOf(gate))).toEqual(inImage);
  expect(await gate.withOtherVault(vaultOf(gate), async () => 'lent')).toBe('lent');
  expect(readdirSync(folder).filter((name) => name.includes('.old'))).toEqual([]);
});

test('a crash between any two steps of a repair loses nothing more', async () => {
  const source = copyOf(killed);
  ruinPage(source.folder, slot, 5);
  const outcomes = new Set();
  async function replace(gate, startDying) {
    const access = await gate.access(entropy);
    const [damage, staged] = [await access.damageTo('real'), await stage(gate, backup)];
    startDying();
    await access.repair('real', damage, staged);
  }
  await atEveryCrash(source, replace, async (gate) => {
    const access = await gate.access(entropy);
    expect(await access.damageTo('decoy')).toBeNull();
    expect([await access.codeOf('real'), await access.codeOf('decoy')]).toEqual([CODE, DECOY_CODE]);
    const damage = await access.damageTo('real');
    if (damage) await access.repair('real', damage, damage.remains);
    await gate.openReal(access);
    const [notes, photo] = damage ? [[...inImage, ...inLog], 1] : [inImage, 0];
    expect(await notesIn(vaultOf(gate))).toEqual(notes);
    expect(await vaultOf(gate).readPhoto(photoIds[photo])).toEqual(pictures[photo]);
    outcomes.add(damage ? 'as before' : 'replaced');
  });
  expect([...outcomes]).toEqual(['as before', 'replaced']);
});
