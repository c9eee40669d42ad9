import { expect, test } from '@playwright/test';

import { aLedger, aWallet } from '../../support/ledgers';
import { button, openApp, openTab, unlock } from '../support/app';

function failIconStorage() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key === 'icon') throw new Error('Marguerite owes 4,871.25');
    return getItem.call(this, key);
  };
}

test('a crash shows a neutral screen, and Retry leads through the code to a vault that saves', async ({
  page,
}) => {
  await openApp(page, { ledger: aLedger({ wallets: [aWallet({ name: 'Tin', openingBalance: '100' })] }) });
  await page.evaluate(failIconStorage);
  await openTab(page, 'Settings');
  await button(page, /^App icon/).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(/Marguerite|Tin|Settings|vault/);

  await button(page, 'Retry').click();
  await unlock(page);
  await button(page, 'Add transaction').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('12');
  await button(page, 'Save').click();
  await expect(button(page, 'Tin, Cash, $88.00')).toBeVisible();
  await page.reload();
  await unlock(page);
  await expect(button(page, 'Tin, Cash, $88.00')).toBeVisible();
});
