import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { v4 } from 'uuid';

import { readHome } from '@/features/home/home.repository';
import { setRate } from '@/features/rates/rates.service';
import { repair } from '@/features/sync/repair/repair';
import { SyncError } from '@/features/sync/sync-error';
import { syncRound } from '@/features/sync/sync-round';
import { monthOf } from '@/ledger/calendar';
import { decodeRecord } from '@/ledger/record-codec';
import { RECORD_FIELDS } from '@/ledger/records';
import { Refusal } from '@/ledger/refusal';

import { aCategory, aLoan, anEntry, aPerson, aWallet, daysAgo, TODAY } from '../../../support/ledgers';
import { deviceFarm } from '../../../support/sync-devices';
import { startStandIn } from '../../../support/sync-stand-in';
import { pendingIn, preferencesOf, recordsIn } from '../../../support/transfer';
import { expectBooksToAddUp } from '../reports/adds-up';
import { actionsOn } from './support/actions';
import { witness } from './support/witness';

// RUNS=2000 tries more seeds, and SEED=n starts at another.
const RUNS = Number(process.env.RUNS ?? 12);
const FIRST_SEED = Number(process.env.SEED ?? 1);
const STEPS = 45;
const HOUR = 3_600_000;
const NOON = new Date(`${TODAY}T12:00`).getTime();

function rowsAtStart() {
  const newer = (kind) => ({
    unknownValues: { [RECORD_FIELDS.get(kind).length + 1]: 'from a newer release' },
  });
  const wallets = [
    aWallet({ openingBalance: '100', ...newer('wallet') }),
    aWallet({ name: 'Jar' }),
    aWallet({ name: 'Euros', currency: 'EUR' }),
    aWallet({ name: 'Empty' }),
  ];
  const [cash, jar, euros] = wallets;
  const people = [aPerson('Mira'), aPerson('Noor')];
  const date = daysAgo(410);
  const loans = [
    aLoan(cash, people[0], 'lent', '50', { date }),
    aLoan(jar, people[0], 'lent', '20', { date }),
  ];
  const rows = {
    wallets,
    people,
    categories: [aCategory('Shoes'), aCategory('Boots'), aCategory('Wages', 'income')],
    debts: loans.map(({ debt }) => debt),
    transactions: [
      ...loans.map(({ entry }) => entry),
      anEntry(jar, 'in', '5', { date, debtId: loans[0].debt.id, personId: people[0].id }),
      anEntry(cash, 'out', '7', { date, ...newer('transaction') }),
      anEntry(cash, 'transfer', '11', { date, toWalletId: euros.id, toAmount: '10' }),
    ],
  };
  // The same ids in every run, so that a seed repeats.
  const ids = new Map();
  const fixed = (id) =>
    ids.get(id) ?? ids.set(id, v4({ random: new Uint8Array(16).fill(ids.size * 15) })).get(id);
  return JSON.parse(JSON.stringify(rows).replace(/[\da-f-]{36}/g, fixed));
}

const farm = deviceFarm();
const realFetch = fetch;
/** Whether each action has ever been accepted. A refusal is passed over, so a broken one could hide. */
const accepted = new Map();
let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.stop());

async function run(seed, done) {
  const rng = xoroshiro128plus(seed).jump();
  const int = (below) => unsafeUniformIntDistribution(0, below - 1, rng);
  const pick = (choices) => choices[int(choices.length)];
  server.wipe();
  const copies = [server.backUp()];
  const devices = await farm.synced(server.url, 3, rowsAtStart(), { seed, now: NOON });
  const [{ vault: first }] = devices;
  const budget = { record: decodeRecord(first.newId(), 1, ['budget', '120']) };
  await first.merge([], async () => ({ newer: [], outranking: [], overruling: [budget] }));
  const watch = witness(first, await recordsIn(first));
  for (const { time } of devices) time.wall += pick([0, 0, HOUR, -HOUR, 8000 * HOUR, -8000 * HOUR]);

  async function act({ vault }) {
    for (const { time } of devices) time.wall += 1000;
    const before = await recordsIn(vault);
    const actions = Object.entries(actionsOn(vault, before, { int, pick }));
    const [name, [, action]] = pick(actions.flatMap((one) => Array(one[1][0]).fill(one)));
    accepted.set(name, accepted.get(name) ?? false);
    try {
      await action();
      accepted.set(name, true);
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    }
    const stamps = new Map(before.map(({ id, updatedAt }) => [id, updatedAt]));
    const changed = (await recordsIn(vault)).filter(({ id, updatedAt }) => stamps.get(id) !== updatedAt);
    done.push(
      `${devices.findIndex((one) => one.vault === vault)} ${name} ${changed.map(({ id }) => id.slice(0, 6))}`,
    );
    watch.saw(vault, changed);
  }

  /** At one of its calls, a round may lose the request or the reply, or be overtaken by another device or the owner. */
  async function sync(device) {
    let callsBefore = int(6);
    const mishap = pick(['request', 'reply', 'other', 'owner']);
    done.push(`${devices.indexOf(device)} sync, ${mishap} at ${callsBefore}`);
    globalThis.fetch = async (...call) => {
      const now = callsBefore-- === 0 && mishap;
      if (now === 'other') await syncRound(pick(devices.filter((other) => other !== device)).vault);
      if (now === 'owner') await act(device);
      const response = now !== 'request' && (await realFetch(...call));
      if (!response || now === 'reply') throw new TypeError('Lost.');
      return response;
    };
    await syncRound(device.vault)
      .catch((error) => expect(error).toBeInstanceOf(SyncError))
      .finally(() => (globalThis.fetch = realFetch));
  }

  const syncShare = pick([10, 25, 40]);
  for (let step = 0; step < STEPS; step++) {
    const chance = int(100);
    if (chance < syncShare) await sync(pick(devices));
    else if (chance < 94) await act(pick(devices));
    else if (chance < 98) copies.push(server.backUp());
    else {
      done.push('the server is rolled back');
      pick(copies)();
    }
  }

  // One pass spreads the owner's changes, and each further one the answers to those before it.
  for (let pass = 0; pass === 0 || server.requests.some(({ method }) => method === 'POST'); pass++) {
    expect(pass).toBeLessThan(5);
    server.requests.length = 0;
    for (const { vault } of devices) await syncRound(vault);
  }

  devices.push(await farm.join(devices[0], server.url));
  const [records, ...others] = await Promise.all(devices.map(({ vault }) => recordsIn(vault)));
  expect(others).toEqual([records, records, records]);
  for (const { vault } of devices)
    expect([await pendingIn(vault), preferencesOf(vault).syncSkipped]).toEqual([0, 0]);
  await watch.expectRulesToHold(first, records);
  // Sums are kept as records arrive, so equal records alone would not prove equal figures.
  const homes = await Promise.all(
    devices.map(({ vault }) => vault.read((reader) => readHome({ ...reader, today: daysAgo(385) }))),
  );
  expect(new Set(homes.map(({ total, income, spending }) => `${total} ${income} ${spending}`)).size).toBe(1);
  await repair(first, 0);
  expect(await pendingIn(first)).toBe(0);

  // With no rate at all, Reports are in the wallets' own currency, and cannot be set against Home's total.
  const { baseCurrency } = first.state.getState().catalog;
  for (const currency of ['USD', 'EUR', 'JPY'].filter((code) => code !== baseCurrency))
    await setRate(first, { currency, month: monthOf(daysAgo(360)), rate: '1.5' });
  await expectBooksToAddUp(first);
}

test(
  'three devices with offline spells, skewed clocks, lost replies and server rollbacks end with the same sound books',
  async () => {
    const failures = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
      const done = [];
      await run(seed, done).catch(({ stack }) =>
        failures.push(`SEED=${seed}: ${stack}\nafter: ${done.join('; ')}`),
      );
    }
    if (failures.length > 0) throw new Error(failures.join('\n\n'));
    if (RUNS >= 100) expect([...accepted].filter(([, ever]) => !ever)).toEqual([]);
  },
  240_000 + RUNS * 10_000,
);
