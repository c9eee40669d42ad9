import { expect, test } from '@playwright/test';

import { aLedger, aLoan, aPerson, aWallet, daysAgo } from '../../support/ledgers';
import { button, openApp, openTab } from '../support/app';

test('7. Repayments: a lent debt of 200 refuses 250 and is settled by 200', async ({ page }) => {
  await openApp(page, { ledger: aLedger({ wallets: [aWallet({ openingBalance: '1000' })] }) });
  const amount = page.getByRole('textbox', { name: 'Amount' });
  await openTab(page, 'People');
  await button(page, 'Lend or borrow').click();
  await amount.fill('200');
  await button(page, /^Person/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Ana');
  await button(page, /^Add .*Ana/).click();
  await button(page, 'Save').click();
  await button(page, /^Ana, \$200.00, Open/).click();

  await button(page, 'Record repayment').click();
  await amount.fill('250');
  await button(page, 'Save').click();
  await expect(page.getByText('That is more than remains to be repaid.')).toBeVisible();
  await amount.fill('200');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Debt' })).toContainText('Settled');
  await expect(button(page, /^Repayment/)).toHaveAccessibleName(/\+\$200.00/);
  await expect(button(page, 'Record repayment')).toBeHidden();

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Settled' }).click();
  await expect(button(page, /^Ana, \$200.00, Settled/)).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, /^Cash.*\$1,000.00/)).toBeVisible();
});

test('a last repayment is refused ahead of today, asked about before the free window, and can be corrected', async ({
  page,
}) => {
  const [cash, ana] = [aWallet(), aPerson('Ana')];
  const { debt, entry } = aLoan(cash, ana, 'lent', '80', { date: daysAgo(400) });
  await openApp(page, {
    ledger: aLedger({
      today: daysAgo(400),
      wallets: [cash],
      people: [ana],
      debts: [debt],
      transactions: [entry],
    }),
  });
  async function saveDated(day) {
    await page.getByLabel('Date', { exact: true }).fill(day);
    await button(page, 'Save').click();
  }
  await openTab(page, 'People');
  await button(page, /^Ana/).click();
  await button(page, 'Record repayment').click();
  await page.getByRole('radio', { name: 'Repay in full' }).click();
  await saveDated(daysAgo(-60));
  await expect(page.getByText('Choose today or an earlier day.')).toBeVisible();
  await saveDated(daysAgo(365));
  await button(page, 'Save with this date').click();

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Settled' }).click();
  await button(page, 'Correct an entry').click();
  await button(page, /^Repaid by Ana/).click();
  await button(page, /^Repayment/).click();
  await saveDated(daysAgo(1));
  await button(page, 'Back').click();
  await expect(button(page, /^Ana, \$80.00, Settled/)).toBeVisible();
});
