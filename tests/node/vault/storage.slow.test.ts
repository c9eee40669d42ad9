import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { Gate } from '@/vault/gate';

import { CODE, installed, relaunch, save, vaultOf } from '../../support/devices';
import { aLedger, anEntry, aWallet } from '../../support/ledgers';
import { dyingDevice, notesIn, withCells } from './support/cells';

const wallet = aWallet({ name: 'Under the floorboards', openingBalance: '73914.62' });
const ledger = aLedger({ wallets: [wallet] });
const spend = (vault, note) => save(vault, { transactions: [anEntry(wallet, 'out', '4821.37', { note })] });

async function reopened(gate) {
  const fresh = await relaunch(gate);
  await fresh.unlock(CODE);
  return fresh;
}

test('saves survive a relaunch across log blocks and image rewrites', async () => {
  const { gate, vault } = await installed({ ledger });
  const notes = Array.from({ length: 700 }, (_, at) => `note ${at} ☕`).sort();
  const generations = new Set();
  for (const note of notes) {
    await spend(vault, note);
    generations.add(vault.sealed.manifest.generation);
  }
  expect(generations.size).toBe(2);
  expect(await notesIn(vaultOf(await reopened(gate)))).toEqual(notes);
});

test('both slots grow together when one is full', async () => {
  const { gate, vault, folder } = await installed({ ledger });
  const transactions = Array.from({ length: 62_000 }, () =>
    anEntry(wallet, 'in', '1', { note: 'x'.repeat(200) }),
  );
  await save(vault, { transactions });
  const again = await reopened(gate);
  expect(await notesIn(vaultOf(again))).toHaveLength(62_000);
  await again.stop();
  expect(withCells(folder, 'store.db', ({ all }) => [all(0).length, all(1).length])).toEqual([1536, 1536]);
});

test('no name, note or amount is in any stored byte', async () => {
  const { vault, folder } = await installed({ ledger });
  await spend(vault, 'deposit for the flat');
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const stored = Buffer.concat(files.map((entry) => readFileSync(join(entry.parentPath, entry.name))));
  expect(stored.length).toBeGreaterThan(40_000_000);
  expect(
    ['floorboards', 'deposit', '73914.62', '4821.37', wallet.id].filter((text) => stored.includes(text)),
  ).toEqual([]);
});

test.each([1, 20_001])(
  'a failed disk gives an error and leaves the last saved state (%i entries)',
  async (length) => {
    const first = await installed({ ledger });
    await first.gate.stop();
    const { device, life } = dyingDevice(first.device, Infinity);
    const gate = await reopened(new Gate(device));
    await spend(vaultOf(gate), 'before');
    life.left = 0;
    const rows = {
      wallets: [aWallet()],
      transactions: Array.from({ length }, () => anEntry(wallet, 'out', '1')),
    };
    await expect(save(vaultOf(gate), rows)).rejects.toThrow();
    expect(await notesIn(vaultOf(gate))).toEqual(['before']);
    expect(await vaultOf(gate).read(({ catalog }) => catalog.wallets.size)).toBe(1);
    life.left = Infinity;
    await spend(vaultOf(gate), 'after');
    expect(await notesIn(vaultOf(await reopened(gate)))).toEqual(['after', 'before']);
  },
);

test('a flipped, stale or swapped block is reported, never read as a shorter ledger', async () => {
  const { gate, vault, folder, device } = await installed({ ledger });
  const { slot } = vault;
  const snapshots = [];
  for (const always of [true, true, false, false]) {
    await spend(vault, 'entry');
    await vault.compact({ always });
    snapshots.push(await vault.files.blocks.read(slot, 0, 40, async (cell) => cell));
  }
  await gate.stop();
  const [olderImage, emptyLog, shorterLog, current] = snapshots;
  const tail = current.findLastIndex((block, at) => !block.equals(shorterLog[at]));
  const flipped = (at) => Buffer.from(current[at]).map((byte, index) => (index === 999 ? byte ^ 1 : byte));
  const faults = {
    'flipped manifest': { 0: flipped(0) },
    'flipped image': { 2: flipped(2) },
    'flipped log': { [tail]: flipped(tail) },
    'stale manifest': { 0: shorterLog[0] },
    'manifest from before the log': { 0: emptyLog[0] },
    'stale image': { 1: olderImage[1] },
    'stale log': { [tail]: shorterLog[tail] },
    'swapped image': { 1: current[2], 2: current[1] },
    'swapped log': { 1: current[tail], [tail]: current[1] },
    none: {},
  };
  const outcomes = {};
  for (const [fault, blocks] of Object.entries(faults)) {
    withCells(folder, 'store.db', ({ set }) =>
      current.slice(0, tail + 1).forEach((block, at) => set(slot, at, blocks[at] ?? block)),
    );
    const tried = await reopened(new Gate(device));
    outcomes[fault] = tried.state.getState().phase;
    await tried.stop();
  }
  expect(outcomes).toEqual({
    ...Object.fromEntries(Object.keys(faults).map((fault) => [fault, 'failed'])),
    none: 'open',
  });
});

test('killing a writer 200 times loses no acknowledged save', async () => {
  // Inside the project, so that the bundle finds better-sqlite3.
  const script = join(__dirname, '../../../node_modules/.cache', `endless-writer-${process.pid}.cjs`);
  const entryPoints = [join(__dirname, 'support/endless-writer.ts')];
  buildSync({ entryPoints, outfile: script, bundle: true, platform: 'node', external: ['better-sqlite3'] });

  async function killRepeatedly(times) {
    const { gate, vault, folder } = await installed();
    const input = [script, folder, String(vault.slot), Buffer.from(vault.keys.dataKey).toString('hex')];
    await gate.stop();
    let printed = '';
    for (let kill = 0; kill < times; kill++) {
      const writer = spawn(process.execPath, input, { stdio: ['ignore', 'pipe', 'inherit'] });
      writer.stdout.on('data', (chunk) => (printed += chunk));
      writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), Math.random() * 15));
      expect((await once(writer, 'close'))[1]).toBe('SIGKILL');
    }
    const { people } = vaultOf(await reopened(gate)).state.getState().catalog;
    const acknowledged = printed.trim().split('\n');
    expect(acknowledged.length).toBeGreaterThanOrEqual(times);
    expect(acknowledged.filter((id) => !people.has(id))).toEqual([]);
  }
  await Promise.all([killRepeatedly(100), killRepeatedly(100)]).finally(() => rmSync(script));
}, 400_000);
