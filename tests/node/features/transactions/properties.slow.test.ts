import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { saveTransaction } from '@/features/transactions/transactions.service';
import { saveWallet } from '@/features/wallets/wallets.service';
import { Refusal } from '@/ledger/refusal';

import { generateLedger } from '../../../../scripts/support/generate-ledger';
import { installed } from '../../../support/devices';
import { anEntry, daysAgo } from '../../../support/ledgers';
import { recordsIn } from '../../../support/transfer';
import { expectBooksToAddUp } from '../reports/adds-up';
import { actionsOn } from '../sync/support/actions';

const SEEDS = Array.from({ length: Number(process.env.RUNS ?? 2) }, (_, at) => at + 1);
const STEPS = 80;

test.each(SEEDS)(
  'after each random act Home equals Reports, and every statement adds up (seed %i)',
  async (seed) => {
    const rng = xoroshiro128plus(seed).jump();
    const int = (below) => unsafeUniformIntDistribution(0, below - 1, rng);
    const pick = (choices) => choices[int(choices.length)];
    const ledger = generateLedger({ seed, transactions: 30, days: 420, wallets: 5, currencies: 2 });
    // As release 1.0 could store it.
    ledger.transactions.push(anEntry(ledger.wallets[0], 'out', '100', { date: daysAgo(-40) }));
    const { vault } = await installed({ ledger, premium: seed % 2 === 0 });
    let done = 0;
    for (let step = 0; step < STEPS; step++) {
      const held = await recordsIn(vault);
      const idOf = (kind) => pick(held.filter(({ record }) => record === kind)).id;
      const acts = [
        ...Object.values(actionsOn(vault, held, { int, pick })),
        [8, () => saveTransaction(vault, { date: daysAgo(int(70) - 5) }, idOf('transaction'))],
        [6, () => saveWallet(vault, { heldSince: pick([null, daysAgo(int(70))]) }, idOf('wallet'))],
      ];
      try {
        await pick(acts.flatMap(([weight, act]) => Array(weight).fill(act)))();
        done++;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      await expectBooksToAddUp(vault);
    }
    expect(done).toBeGreaterThan(STEPS / 4);
  },
);
