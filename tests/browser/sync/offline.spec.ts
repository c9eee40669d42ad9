import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, openApp, openTab, unlock } from '../support/app';
import { finishRestore, startRestore } from '../support/first-run';
import { anotherDevice, total, turnOnSync } from '../support/transfer';

async function spend(page, amount, note) {
  await button(page, 'Add transaction').click();
  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill(amount);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Save').click();
}

test('11. Offline sync: a transaction made offline is pending, and reaches a second device after reconnecting', async ({
  page,
  browser,
}) => {
  const { entropy } = await openApp(page, {
    premium: true,
    ledger: aLedger({ wallets: [aWallet({ openingBalance: '100' })] }),
  });
  await turnOnSync(page);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Back').click();
  await openTab(page, 'Home');

  const second = await anotherDevice(browser);
  await startRestore(second, 'Join a synced vault', entropy);
  await button(second, 'Restore purchase').click();
  await expect(second.getByRole('alert')).toContainText('no purchase');
  await button(second, /^Buy Premium/).click();
  await button(second, 'Join').click();
  await finishRestore(second, '260817');
  await expect(total(second)).toContainText('$100.00');

  for (const [device, amount, note] of [
    [page, '12', 'Ferry'],
    [second, '30', 'Market'],
  ]) {
    await device.context().setOffline(true);
    await spend(device, amount, note);
    await expect(button(device, 'Sync pending (1)')).toBeVisible();
  }

  // The first device restarts while the server is still out of reach.
  await page.route('**/sync/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await unlock(page);
  await expect(button(page, 'Sync pending (1)')).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();

  for (const device of [page, second]) {
    await device.context().setOffline(false);
    await expect(button(device, /Sync pending/)).toBeHidden();
  }
  for (const device of [second, page])
    await expect(total(device)).toContainText('$58.00', { timeout: 30_000 });
  await button(second, /^Cash,/).click();
  await expect(button(second, /Ferry/)).toBeVisible();
  await second.context().close();
});
