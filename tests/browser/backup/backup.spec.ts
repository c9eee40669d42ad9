import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { aLedger, anEntry, aWallet } from '../../support/ledgers';
import { readBackup } from '../../support/read-backup';
import { button, openApp, unlock } from '../support/app';
import { finishRestore, startRestore } from '../support/first-run';
import { anotherDevice, chooseFile, openSetting, total } from '../support/transfer';

const RESTORE = 'Restore from a backup';

test('a downloaded backup restores from the words alone, and each bad try is refused by its cause', async ({
  page,
  browser,
}) => {
  const cash = aWallet({ openingBalance: '100' });
  const ether = aWallet({
    name: 'Cold',
    type: 'crypto',
    currency: 'ETH',
    openingBalance: '12.000000000000000001',
  });
  const transactions = [anEntry(cash, 'out', '12.5'), anEntry(ether, 'out', '0.000000000000000002')];
  const { entropy } = await openApp(page, { ledger: aLedger({ wallets: [cash, ether], transactions }) });
  await openSetting(page, 'Backup');
  const downloading = page.waitForEvent('download');
  await button(page, 'Export a backup').click();
  const download = await downloading;
  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^archive-[0-9a-f]{6}\.bin$/);
  expect(readBackup(bytes, entropy).records.size).toBe(5);
  await expect(page.getByRole('alert')).toContainText('Backup made and checked');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Back').click();
  await expect(button(page, /^Backup, Last exported/)).toBeVisible();

  const blank = await anotherDevice(browser);
  const choose = (buffer) =>
    chooseFile(blank, { name: 'file', mimeType: 'application/octet-stream', buffer });
  await startRestore(blank, RESTORE, randomBytes(32));
  await choose(bytes);
  await expect(blank.getByRole('alert')).toContainText('These 24 words do not open');

  await startRestore(blank, RESTORE, entropy);
  for (const [buffer, cause] of [
    [bytes.subarray(0, bytes.length >> 1), 'cut short'],
    [Buffer.from(bytes).fill(0, 900, 916), 'altered or damaged'],
    [Buffer.from('date,amount'), 'not an Alcove backup'],
  ]) {
    await choose(buffer);
    await expect(blank.getByRole('alert')).toContainText(cause);
  }
  await choose(bytes);
  await finishRestore(blank, '260817');
  await blank.reload();
  await unlock(blank, '260817');
  await expect(total(blank)).toContainText('$87.50');
  await button(blank, /^Cold,/).click();
  await expect(blank.getByText(/11\.999999999999999999/).first()).toBeVisible();
  await blank.context().close();
});
