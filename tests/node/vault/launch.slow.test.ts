import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDecoy } from '@/features/codes/codes.service';
import { finishNewSetup } from '@/features/onboarding/onboarding.service';
import { Gate } from '@/vault/gate';
import { StagedVault } from '@/vault/staged-vault';
import { eraseOldFiles } from '@/vault/storage/vault-files';

import { blankDevice, CODE, DECOY_CODE, install, installed, relaunch, vaultOf } from '../../support/devices';
import { aLedger, aWallet } from '../../support/ledgers';
import { atEveryCrash, openedBy } from './support/crashes';

const named = (name) => aLedger({ wallets: [aWallet({ name })] });
const both = { ledger: named('Real'), decoy: { ledger: named('Decoy') } };
const phaseOf = (gate) => gate.state.getState().phase;
const NEW_CODE = '360581';

test('files without slots: nothing is written until the words open them, and the decoy keeps its data', async () => {
  const setup = await installed(both);
  await setup.gate.stop();
  await setup.device.keychain.remove('slots');
  const before = readFileSync(join(setup.folder, 'store.db'));
  const gate = await relaunch(setup.gate);
  expect(phaseOf(gate)).toBe('needs-words');
  expect(await gate.access(setup.device.crypto.random(32))).toBeNull();
  expect(readFileSync(join(setup.folder, 'store.db')).equals(before)).toBe(true);

  const access = await gate.access(setup.entropy);
  await access.setCode('real', NEW_CODE);
  expect(await access.codeOf('decoy')).toBeNull();
  await expect(access.setCode('decoy', NEW_CODE)).rejects.toThrow('must differ');
  await access.setCode('decoy', DECOY_CODE);
  await gate.openReal(access);
  expect([
    await openedBy(gate, NEW_CODE),
    await openedBy(gate, DECOY_CODE),
    await openedBy(gate, CODE),
  ]).toEqual(['Real', 'Decoy', null]);
});

test('slots without files: a clean first run, in which the old codes open nothing', async () => {
  const { gate, folder, device } = await installed(both);
  await gate.stop();
  for (const name of ['store.db', 'pool.db']) rmSync(join(folder, name));
  expect(phaseOf(await relaunch(gate))).toBe('first-run');
  const second = await install(device, { ledger: named('Second') });
  expect([await openedBy(second.gate, CODE), await openedBy(second.gate, DECOY_CODE)]).toEqual([
    'Second',
    null,
  ]);
});

test.each([
  ['emptied', (path) => truncateSync(path, 0)],
  ['cut short', (path) => truncateSync(path, 1_000_000)],
  ['overwritten', (path) => writeFileSync(path, Buffer.alloc(100_000, 7))],
])(
  'a store that was %s is an error, never a first run, and a restore sets it aside',
  async (_how, damage) => {
    const setup = await installed(both);
    await setup.gate.stop();
    damage(join(setup.folder, 'store.db'));
    const gate = await relaunch(setup.gate);
    expect(gate.state.getState()).toMatchObject({ phase: 'failed', failure: 'unreadable' });
    const damaged = readFileSync(join(setup.folder, 'store.db'));

    const staged = await StagedVault.withStarters(setup.device, 'EUR');
    await gate.setUp({ entropy: setup.entropy, code: CODE, keepWords: true, staged });
    expect(vaultOf(gate).state.getState().catalog.baseCurrency).toBe('EUR');
    const aside = readdirSync(setup.folder).find((name) => /^store\.db\.\d+\.old$/.test(name));
    expect(readFileSync(join(setup.folder, aside)).equals(damaged)).toBe(true);
    await eraseOldFiles(setup.device);
    expect(readdirSync(setup.folder).filter((name) => name.includes('.old'))).toEqual([]);
  },
);

test('the pad shows before the files are open, and a code typed meanwhile waits for them', async () => {
  const { gate, device } = await installed(both);
  await gate.stop();
  const { openFile } = device.sql;
  let letOpen;
  const held = new Promise((resolve) => (letOpen = resolve));
  jest.spyOn(device.sql, 'openFile').mockImplementation((name) => held.then(() => openFile(name)));
  const starting = gate.start();
  await new Promise((resolve) => gate.state.subscribe(resolve));
  expect(phaseOf(gate)).toBe('locked');
  const unlocking = gate.unlock(CODE);
  letOpen();
  await Promise.all([starting, unlocking]);
  expect(phaseOf(gate)).toBe('open');
});

test('a full disk at setup says how much is needed and leaves nothing, and a lock waits for a setup', async () => {
  const { device, folder } = blankDevice();
  const { openFile } = device.sql;
  const full = jest.spyOn(device.sql, 'openFile').mockImplementation(async (name) => {
    const connection = await openFile(name);
    await connection.exec('PRAGMA max_page_count = 300');
    return connection;
  });
  const gate = await relaunch(new Gate(device));
  const staged = await StagedVault.withStarters(device, 'EUR');
  const setUp = () => gate.setUp({ entropy: new Uint8Array(32), code: CODE, keepWords: true, staged });
  await expect(setUp()).rejects.toThrow(/needs about 180\sMB/);
  expect(readdirSync(folder).filter((name) => name.includes('.db'))).toEqual([]);
  expect(phaseOf(gate)).toBe('first-run');

  full.mockRestore();
  const second = setUp();
  gate.lock();
  await second;
  expect(phaseOf(gate)).toBe('locked');
  expect(await openedBy(gate, CODE)).toBe('');
});

test('a keychain that fails to read is an error, and Retry gets past it', async () => {
  const { gate, device } = await installed(both);
  jest.spyOn(device.keychain, 'get').mockRejectedValueOnce(new Error('The keychain is busy.'));
  const again = await relaunch(gate);
  expect(phaseOf(again)).toBe('failed');
  await again.start();
  expect(await openedBy(again, CODE)).toBe('Real');
});

test('a damaged photo file keeps nobody out of the books', async () => {
  const { gate, folder } = await installed(both);
  await gate.stop();
  writeFileSync(join(folder, 'pool.db'), Buffer.alloc(100_000, 7));
  expect(await openedBy(await relaunch(gate), CODE)).toBe('Real');
});

test('a lock while the key is being derived drops the unlock', async () => {
  const { gate } = await installed();
  gate.lock();
  const unlocking = gate.unlock(CODE);
  gate.lock();
  await unlocking;
  expect(phaseOf(gate)).toBe('locked');
});

test('locking zeroes the keys and refuses late work', async () => {
  const { gate, vault, entropy } = await installed();
  const access = await gate.access(entropy);
  gate.lock();
  await expect(vault.read(() => 1)).rejects.toThrow();
  await gate.stop();
  const secrets = [vault.keys.dataKey, ...Object.values(vault.header), access.entropy, access.real.dataKey];
  expect(secrets.map((bytes) => bytes.some(Boolean))).toEqual(secrets.map(() => false));
  await expect(vault.keys.blocks.seal(new Uint8Array(1), 'late')).rejects.toThrow();
});

const onCodesPage = (entropy, change) => async (gate, startDying) => {
  await gate.openReal(await gate.access(entropy));
  const access = await gate.access(entropy);
  startDying();
  await change(access, vaultOf(gate));
};

test('a crash at any step of setup leaves a first run, or a vault that the words open', async () => {
  const entropy = new Uint8Array(32).fill(9);
  const setUp = (gate, startDying) => {
    startDying();
    return finishNewSetup(gate, entropy, 'USD', { code: CODE, decoyCode: DECOY_CODE, keepWords: true });
  };
  const phases = new Set();
  await atEveryCrash(blankDevice(), setUp, async (gate) => {
    phases.add(phaseOf(gate));
    if (phaseOf(gate) === 'first-run') await setUp(gate, () => {});
    else await gate.openReal(await gate.access(entropy));
    expect(phaseOf(gate)).toBe('open');
  });
  expect([...phases]).toEqual(['first-run', 'needs-words', 'locked']);
});

test('a crash in a code change leaves the old code or the new one', async () => {
  const source = await installed(both);
  await source.gate.stop();
  await atEveryCrash(
    source,
    onCodesPage(source.entropy, (access) => access.setCode('real', NEW_CODE)),
    async (gate, done) => {
      expect([await openedBy(gate, done ? NEW_CODE : CODE), await openedBy(gate, DECOY_CODE)]).toEqual([
        'Real',
        'Decoy',
      ]);
    },
  );
});

test.each([
  ['adding', { ledger: named('Real') }, (access, vault) => createDecoy(vault, access, DECOY_CODE), ''],
  ['removing', both, (access, vault) => access.removeDecoy(vault), null],
])(
  'a crash in %s the decoy leaves the real vault whole and the decoy absent, whole or only without a code',
  async (_what, seed, change, outcome) => {
    const source = await installed(seed);
    await source.gate.stop();
    await atEveryCrash(source, onCodesPage(source.entropy, change), async (gate, done) => {
      const decoy = await openedBy(gate, DECOY_CODE);
      if (done) expect(decoy).toBe(outcome);
      expect(await openedBy(gate, CODE)).toBe('Real');
      const access = await gate.access(source.entropy);
      expect(await access.codeOf('decoy')).toBe(decoy === null ? null : DECOY_CODE);
      const lent = await gate.withOtherVault(vaultOf(gate), async () => true);
      expect(lent === true).toBe(access.decoy !== undefined);
    });
  },
);
