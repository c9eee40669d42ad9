import { expect, test } from '@playwright/test';

import { anEntry, daysAgo, loansDueIn, TODAY } from '../../support/ledgers';
import { button, openApp, openTab } from '../support/app';

test('screens left open follow the date past midnight', async ({ page }) => {
  const ledger = loansDueIn(0);
  ledger.transactions.push(anEntry(ledger.wallets[0], 'in', '73', { date: daysAgo(29) }));
  await page.clock.install({ time: new Date(`${TODAY}T23:58`) });
  await openApp(page, { ledger });
  await openTab(page, 'People');
  await expect(button(page, /^Ana, .*Open, Due today/)).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByText('+$73.00')).toHaveCount(2);
  await button(page, /^Cash/).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await page.clock.fastForward('03:00');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'A debt is overdue')).toBeVisible();
  await expect(page.getByText('+$73.00')).toHaveCount(0);
  await openTab(page, 'People');
  await expect(button(page, /^Ana, .*Overdue/)).toBeVisible();
});
