import { expect, test } from '@playwright/test';

import { aCategory, aLedger, anEntry, aWallet, daysAgo } from '../../support/ledgers';
import { button, openApp, openTab } from '../support/app';

const view = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('9. Free report window: a transaction of 60 days ago is not in Reports, and is after upgrading', async ({
  page,
}) => {
  const [cash, rent, food] = [aWallet({ openingBalance: '1000' }), aCategory('Rent'), aCategory('Food')];
  const transactions = [
    anEntry(cash, 'out', '615', { date: daysAgo(60), categoryId: rent.id, note: 'Autumn rent' }),
    anEntry(cash, 'out', '12', { categoryId: food.id }),
  ];
  await openApp(page, { ledger: aLedger({ wallets: [cash], categories: [rent, food], transactions }) });
  await openTab(page, 'Reports');
  await expect(button(page, 'Spending, $12.00')).toBeVisible();
  await button(page, 'Closing balance, $373.00').click();
  await expect(page.getByRole('group', { name: 'How it adds up' })).toContainText(
    /\$385\.00.*−\$12\.00.*\$373\.00/,
  );
  await expect(button(page, /^Food, minus \$12\.00/)).toBeVisible();
  await expect(page.getByText(/615|Autumn rent/)).toHaveCount(0);
  await button(page, 'Back').click();

  await view(page, 'Category');
  await expect(button(page, 'Food, $12.00, 100% of spending, 1 transaction')).toBeVisible();
  await expect(page.getByText(/615|Rent|vs /)).toHaveCount(0);

  await button(page, /^Period,/).click();
  await view(page, 'Custom');
  await page.getByLabel('First day').fill(daysAgo(5));
  await page.getByLabel('Last day').fill(daysAgo(1));
  await button(page, 'Show').click();
  await expect(page.getByText('No spending in this period')).toBeVisible();

  await button(page, /^Period,/).click();
  await view(page, 'All time');
  await button(page, /^Buy for/).click();
  await button(page, 'Continue').click();
  await button(page, 'Rent, $615.00, 98.1% of spending, 1 transaction').click();
  await expect(button(page, /^Rent, minus \$615\.00, Autumn rent/)).toBeVisible();
});
