import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { removal } from '@/ledger/records';
import { VaultLocked } from '@/vault/errors';
import { OpenVault } from '@/vault/open-vault';

import { CODE, DECOY_CODE, installed, relaunch, save, vaultOf } from '../../support/devices';
import { aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { notesIn, walletNames, withCells } from './support/cells';

const wallet = aWallet({ name: 'Real' });
const ledgerOf = (size) =>
  aLedger({
    wallets: [wallet],
    transactions: Array.from({ length: size }, (_, at) =>
      anEntry(wallet, 'out', `${at + 1}.25`, { date: daysAgo(at % 3000), note: `n${at}` }),
    ),
  });
const PAGE = 65_536;
const digest = (...parts) => createHash('sha256').update(Buffer.concat(parts)).digest('hex');
const aPhoto = (vault) => ({
  record: 'photo',
  id: vault.newId(),
  kind: 'location',
  cipherFile: '',
  createdAt: 1,
  image: vault.device.crypto.random(50_000),
});

/** Every file of an install, by name. */
function filesIn(folder) {
  const names = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  return Object.fromEntries(
    names.map((entry) => [entry.name, readFileSync(join(entry.parentPath, entry.name))]),
  );
}

/** The file with the content of every cell and extra zeroed in place, leaving SQLite's own bytes. */
function withoutPayload(folder, name) {
  const file = readFileSync(join(folder, name));
  const extras = name === 'store.db' ? ['touch', 'wrap-0', 'wrap-1'] : ['touch'];
  const payloads = withCells(folder, name, ({ all, extra }) => [...all(0), ...all(1), ...extras.map(extra)]);
  // A payload lies in runs, cut by SQLite's page headers. Each is found by its first bytes and followed to its end.
  let last = 0;
  for (const payload of payloads) {
    for (let done = 0; done < payload.length;) {
      const start = payload.subarray(done, done + 16);
      let at = file.indexOf(start, Math.max(0, last - 2 * PAGE));
      if (at < 0) at = file.indexOf(start);
      if (at < 0) throw new Error('A payload is not in the file.');
      last = at;
      // On a leaf page, a row that overflows keeps 8,194 bytes.
      const room = done === 0 && payload.length > PAGE ? 8194 : PAGE - (at % PAGE);
      const run = Math.min(room, payload.length - done);
      if (!file.subarray(at, at + run).equals(payload.subarray(done, done + run)))
        throw new Error('A run ends early.');
      file.fill(0, at, at + run);
      done += run;
    }
  }
  return file;
}

test('installs with no decoy, a small decoy and 50,000 transactions have the same files, but for sealed bytes', async () => {
  const shapes = [];
  for (const seed of [{}, { decoy: { ledger: ledgerOf(40) } }, { ledger: ledgerOf(50_000), decoy: {} }]) {
    const { gate, vault, folder } = await installed(seed);
    if (seed.ledger) {
      await save(vault, { transactions: [anEntry(wallet, 'in', '5')] });
      await vault.write(() => [aPhoto(vault), aPhoto(vault)]);
    }
    await (await relaunch(gate)).stop();
    const files = filesIn(folder);
    shapes.push({
      sizes: Object.entries(files).map(([name, bytes]) => [name, bytes.length]),
      slots: files.slots.toString().replace(/"[A-Za-z0-9+/=]{24,}"/g, (text) => text.length),
      store: digest(withoutPayload(folder, 'store.db')),
      pool: digest(withoutPayload(folder, 'pool.db')),
    });
  }
  expect(shapes[1]).toEqual(shapes[0]);
  expect(shapes[2]).toEqual(shapes[0]);
});

test('all that the decoy’s key decrypts has the form of an ordinary vault', async () => {
  async function formOf(seed, code) {
    const { gate } = await installed(seed);
    gate.lock();
    await gate.unlock(code);
    const vault = vaultOf(gate);
    const { header, generation, ...manifest } = vault.sealed.manifest;
    const records = await vault.read(({ books }) => [...books.index.changes.values()]);
    const tries = [0, 1].map((slot) =>
      OpenVault.open(gate.device, vault.files, { slot, dataKey: header.otherKey }),
    );
    return {
      manifest: { ...manifest, generation: generation.length },
      header: Object.values(header).map((field) => field && [field.length, field.some(Boolean)]),
      otherKeyOpens: (await Promise.allSettled(tries)).map(({ status }) => status),
      records: records.map(({ record: { id, updatedAt, ...rest }, ...change }) => ({
        ...change,
        ...rest,
        early: updatedAt < 2 ** 32,
        id: id.length,
      })),
    };
  }
  expect(await formOf({ ledger: ledgerOf(5), decoy: {} }, DECOY_CODE)).toEqual(
    await formOf({ keepWords: false }, CODE),
  );
});

test('which slot is the real one is chance', async () => {
  const slots = new Set();
  for (let tries = 0; tries < 30 && slots.size < 2; tries++) slots.add((await installed()).vault.slot);
  expect(slots.size).toBe(2);
});

test('nothing done in the decoy, with locks in mid-save, changes a byte of the real vault', async () => {
  const { gate, vault, folder, device, entropy } = await installed({ ledger: ledgerOf(30), decoy: {} });
  await vault.write(() => [aPhoto(vault)]);
  const { slot } = vault;
  const notes = await notesIn(vault);
  async function realBytes() {
    await gate.stop();
    const blocks = withCells(folder, 'store.db', ({ all, extra }) => [...all(slot), extra(`wrap-${slot}`)]);
    const photos = withCells(folder, 'pool.db', ({ all }) => all(slot).slice(0, 24));
    const codeSlot = JSON.parse(await device.keychain.get('slots'))[slot];
    await gate.start();
    return { files: digest(...blocks, ...photos), codeSlot };
  }
  const before = await realBytes();

  const everything = (kind) => (decoy) =>
    decoy.write(({ catalog }) => [...catalog[kind].values()].map(removal));
  const ACTIONS = {
    // The same ids as in the real vault, in case anything were looked up across the two.
    wallet: (decoy) => save(decoy, { wallets: [wallet] }),
    entries: (decoy) => save(decoy, { transactions: ledgerOf(900).transactions }),
    photo: (decoy) => decoy.write(() => [aPhoto(decoy)]),
    deleteWallets: everything('wallets'),
    deletePhotos: everything('photos'),
    settings: (decoy) => decoy.setPreferences({ hideNumbers: true, shakeLock: false, startHidden: true }),
    premium: () => device.entitlement.simulate({ owned: true }),
    reachOther: (decoy) => gate.withOtherVault(decoy, everything('wallets')),
    codesPage: async (decoy) => expect(await gate.access(decoy.header.otherKey)).toBeNull(),
  };
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    lockAfterTicks: fc.option(fc.nat(400), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 8 }), async (steps) => {
      for (const { action, lockAfterTicks } of steps) {
        if (gate.state.getState().phase !== 'open') await gate.unlock(DECOY_CODE);
        const work = ACTIONS[action](vaultOf(gate)).catch((error) =>
          expect(error).toBeInstanceOf(VaultLocked),
        );
        if (lockAfterTicks !== null) {
          for (let tick = 0; tick < lockAfterTicks; tick++) await null;
          gate.lock();
        }
        await work;
      }
      expect(await realBytes()).toEqual(before);
    }),
    { seed: 20270106, numRuns: 8 },
  );

  await gate.unlock(CODE);
  expect(await notesIn(vaultOf(gate))).toEqual(notes);
  await gate.openReal(await gate.access(entropy));
  expect(walletNames(vaultOf(gate))).toEqual(['Real']);
});

test('changing the decoy code keeps its data, and removing it overwrites everything of it', async () => {
  const { gate, vault, folder, entropy, device } = await installed({ decoy: { ledger: ledgerOf(3) } });
  const slot = 1 - vault.slot;
  const access = await gate.access(entropy);
  await expect(access.setCode('decoy', CODE)).rejects.toThrow('must differ');
  await expect(access.setCode('real', DECOY_CODE)).rejects.toThrow('must differ');
  await access.setCode('decoy', '918273');
  gate.lock();
  expect(await gate.unlock(DECOY_CODE)).toBe(false);
  await gate.unlock('918273');
  expect(await notesIn(vaultOf(gate))).toHaveLength(3);

  async function decoyParts() {
    await gate.stop();
    const cells = [
      ...withCells(folder, 'store.db', ({ all, extra }) => [...all(slot), extra(`wrap-${slot}`)]),
      ...withCells(folder, 'pool.db', ({ all }) => all(slot)),
    ];
    await gate.start();
    return [
      ...cells.map((cell) => digest(cell)),
      JSON.parse(await device.keychain.get('slots'))[slot].wrappedKey,
    ];
  }
  const before = new Set(await decoyParts());
  await gate.unlock(CODE);
  await (await gate.access(entropy)).removeDecoy(vaultOf(gate));
  expect((await decoyParts()).filter((part) => before.has(part))).toEqual([]);
  expect(await gate.unlock('918273')).toBe(false);
});
