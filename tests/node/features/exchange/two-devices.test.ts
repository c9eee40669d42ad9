import { walletBalances } from '@/database/sums';
import { applyImport, openFile, previewImport } from '@/features/exchange/import.service';
import { listImports } from '@/features/exchange/imports.repository';
import { undoImport } from '@/features/exchange/undo-import.service';
import { syncRound } from '@/features/sync/sync-round';
import { toDecimal } from '@/ledger/money';

import { deviceFarm } from '../../../support/sync-devices';
import { startStandIn } from '../../../support/sync-stand-in';
import { aFile } from './support/files';

const SHEET = `Date,Wallet,Category,Amount,Currency
  2026-03-14,Cash,Pets,-5,EUR
  2026-03-14,Cash,Pets,-5,EUR`;

async function importOn({ vault, time }, text) {
  time.wall += 60_000;
  const [table] = await openFile(vault, aFile(text));
  await applyImport(vault, await previewImport(vault, { table, answers: {}, choices: {} }));
}

const summaryOf = ({ vault }) =>
  vault.read(async (reader) => ({
    balances: [...(await walletBalances(reader)).values()].map(toDecimal),
    categories: reader.catalog.categories.size,
    imports: (await listImports(reader)).map(({ entries }) => entries),
  }));

test('one file imported on two devices counts once, and either can undo it and import it again', async () => {
  const server = await startStandIn();
  const [one, other] = await deviceFarm().synced(server.url, 2);
  async function expectOnBoth(summary) {
    for (const { vault } of [one, other, one, other]) await syncRound(vault);
    expect([await summaryOf(one), await summaryOf(other)]).toMatchObject([summary, summary]);
    one.time.wall = other.time.wall += 600_000;
  }

  try {
    other.time.wall += 1000;
    await importOn(one, SHEET);
    await importOn(other, `Title\r\n${SHEET.replaceAll(',', ';')}`);
    await expectOnBoth({ balances: ['-10'], categories: 1, imports: [2] });

    await undoImport(one.vault, (await one.vault.read(listImports))[0].id);
    await expectOnBoth({ balances: [], imports: [] });

    await importOn(other, SHEET);
    await expectOnBoth({ balances: ['-10'], categories: 1, imports: [2] });
  } finally {
    await server.stop();
  }
});
