import { randomUUID } from 'node:crypto';

import { syncRound } from '@/features/sync/sync-round';
import { turnSyncOn } from '@/features/sync/sync.service';
import { saveTransaction } from '@/features/transactions/transactions.service';
import { saveWallet } from '@/features/wallets/wallets.service';
import { decodeRecord, encodeRecord } from '@/ledger/record-codec';
import { RECORD_FIELDS } from '@/ledger/records';

import { CODE, installed, relaunch, vaultOf } from '../../support/devices';
import { aLedger, anEntry, aWallet } from '../../support/ledgers';
import { startStandIn } from '../../support/sync-stand-in';
import { archiveOf, joined, recordsIn, restored } from '../../support/transfer';

const NEW_VALUES = ['tag', null, { nested: [1] }];

test('an unknown field and an unknown kind survive an edit, a relaunch, a backup and sync', async () => {
  const wallet = aWallet();
  const entry = anEntry(wallet, 'out', '4');
  const [budget, gone] = [randomUUID(), randomUUID()];
  const { gate, vault, entropy } = await installed({
    premium: true,
    ledger: aLedger({ wallets: [wallet], transactions: [entry] }),
  });
  const extended = (await recordsIn(vault))
    .filter(({ id }) => id === wallet.id || id === entry.id)
    .map((record) =>
      decodeRecord(record.id, record.updatedAt + 1, [
        record.record,
        ...RECORD_FIELDS.get(record.record).map(([name]) => record[name]),
        ...NEW_VALUES,
      ]),
    );
  const unknown = [decodeRecord(budget, 7, ['budget', '120', null]), decodeRecord(gone, 8, ['budget'])];
  await vault.merge([...extended, ...unknown].map((record) => ({ record })));

  await saveTransaction(vault, { ...entry, amount: '5' }, entry.id);
  await saveWallet(vault, { ...wallet, name: 'Tin', unitNote: null }, wallet.id);
  const again = await relaunch(gate);
  await again.unlock(CODE);
  const reopened = vaultOf(again);
  const server = await startStandIn();
  await turnSyncOn(reopened, server.url);
  await syncRound(reopened);
  const copies = [await restored(entropy, await archiveOf(reopened)), await joined(entropy, server.url)];
  await server.stop();

  for (const copy of [reopened, ...copies.map((device) => device.vault)]) {
    const records = new Map((await recordsIn(copy)).map((record) => [record.id, record]));
    expect([records.get(wallet.id).name, records.get(entry.id).amount]).toEqual(['Tin', '5']);
    for (const { id } of [wallet, entry]) expect(encodeRecord(records.get(id)).slice(-3)).toEqual(NEW_VALUES);
    expect([records.get(budget), records.get(gone)].map(encodeRecord)).toEqual([
      ['budget', '120', null],
      ['budget'],
    ]);
  }
});
