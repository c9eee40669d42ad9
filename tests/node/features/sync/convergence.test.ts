import * as fc from 'fast-check';

import { SyncError } from '@/features/sync/remote';
import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';
import { deleteTransaction, saveTransaction } from '@/features/transactions/transactions.service';

import { installed } from '../../../support/devices';
import { aLedger, aWallet, TODAY } from '../../../support/ledgers';
import { startStandIn } from '../../../support/sync-stand-in';
import { joined, pendingIn, preferencesOf, recordsIn } from '../../../support/transfer';

const HOUR = 3_600_000;
const cash = aWallet();

const who = fc.nat(2);
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ act: fc.constant('add'), who }) },
  { weight: 5, arbitrary: fc.record({ act: fc.constant('edit'), who, back: fc.nat(2) }) },
  { weight: 1, arbitrary: fc.record({ act: fc.constant('delete'), who, back: fc.nat(2) }) },
  {
    weight: 1,
    arbitrary: fc.record({ act: fc.constant('clock'), who, by: fc.integer({ min: -HOUR, max: HOUR }) }),
  },
  {
    weight: 5,
    // `lose` is the call of the round whose reply never arrives.
    arbitrary: fc.record({
      act: fc.constant('sync'),
      order: fc.shuffledSubarray([0, 1, 2]),
      lose: fc.nat(6),
    }),
  },
);

test('three devices with skewed clocks, lost replies and any order end up the same, and lose nothing', async () => {
  const server = await startStandIn();
  const start = Date.now();
  const first = await installed({
    premium: true,
    now: start + 24 * HOUR,
    ledger: aLedger({ wallets: [cash] }),
  });
  await turnSyncOn(first.vault, server.url);
  await syncRound(first.vault);
  // Two clocks stand behind the stamps that they meet, so their edits often tie.
  const devices = [
    first,
    await joined(first.entropy, server.url, { now: start }),
    await joined(first.entropy, server.url, { now: start - 9000 * HOUR }),
  ];

  const realFetch = fetch;
  let untilLoss = -1;
  const network = jest.spyOn(globalThis, 'fetch').mockImplementation(async (...call) => {
    const lost = untilLoss-- === 0;
    const response = await realFetch(...call);
    if (lost) throw new TypeError('The reply was lost.');
    return response;
  });

  /** Every version of every transaction that any device made. */
  const versions = new Map();
  let made = 0;

  async function perform({ act, who, back, by, order, lose }) {
    if (act === 'sync') {
      untilLoss = lose;
      const rounds = order.map((at) =>
        syncRound(devices[at].vault).catch((error) => expect(error).toBeInstanceOf(SyncError)),
      );
      return Promise.all(rounds);
    }
    const { vault, time } = devices[who];
    if (act === 'clock') return (time.wall += by);
    const held = new Map((await recordsIn(vault)).map((record) => [record.id, record]));
    let id = [...versions.keys()].filter((known) => held.get(known)?.deleted === false).at(-1 - back);
    const input = { walletId: cash.id, direction: 'in', amount: String(++made), date: TODAY };
    if (act === 'add' || !id) id = await saveTransaction(vault, input);
    else await (act === 'edit' ? saveTransaction(vault, input, id) : deleteTransaction(vault, id));
    versions.set(id, [
      ...(versions.get(id) ?? []),
      (await recordsIn(vault)).find((record) => record.id === id),
    ]);
  }

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 30 }),
    fc.nat(5),
    async (steps, wipe) => {
      for (const next of steps) await perform(next);
      if (wipe === 0) server.wipe();
      untilLoss = -1;
      for (const { vault } of [...devices, ...devices]) await syncRound(vault);

      const [records, ...others] = await Promise.all(devices.map(({ vault }) => recordsIn(vault)));
      expect(others).toEqual([records, records]);
      for (const [id, all] of versions) {
        const newest = Math.max(...all.map(({ updatedAt }) => updatedAt));
        expect(all.filter(({ updatedAt }) => updatedAt === newest)).toContainEqual(
          records.find((record) => record.id === id),
        );
      }
      for (const { vault } of devices)
        expect([await pendingIn(vault), preferencesOf(vault).syncSkipped]).toEqual([0, 0]);
    },
  );

  // The devices carry on from run to run, so a failure is not shrunk.
  await fc.assert(property, { seed: 20270106, numRuns: 20, endOnFailure: true }).finally(() => {
    network.mockRestore();
    return server.stop();
  });
  const tied = [...versions.values()].filter(
    (all) => new Set(all.map(({ updatedAt }) => updatedAt)).size < all.length,
  );
  expect(tied.length).toBeGreaterThan(0);
});
