import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { last30Days } from '@/ledger/calendar';
import { rangeText } from '@/ledger/day-text';

import { aCategory, aLedger, aLoan, anEntry, aPerson, aWallet, daysAgo, TODAY } from '../../support/ledgers';
import { button, openApp, openTab } from '../support/app';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
async function choosePeriod(page, name) {
  await button(page, /^Period,/).click();
  await choose(page, name);
}
const figure = (page) => page.getByRole('group', { name: 'Figure' });
const back = (page) => button(page, 'Back').click();

const cash = aWallet({ openingBalance: '1000', heldSince: daysAgo(70) });
const euros = aWallet({ name: 'Euros', currency: 'EUR', openingBalance: '100' });
const gold = aWallet({ name: 'Coins', type: 'gold', currency: 'XAU-G', openingBalance: '10' });
const [food, rent, ana] = [aCategory('Food'), aCategory('Rent'), aPerson('Ana')];
const loan = aLoan(cash, ana, 'lent', '250', { date: daysAgo(40), dueDate: daysAgo(2) });

const ledgerWith = ({ wages = '900', housing = '300' } = {}) =>
  aLedger({
    wallets: [cash, euros, gold],
    categories: [food, rent],
    people: [ana],
    debts: [loan.debt],
    rates: { EUR: { '2020-01': '2' } },
    transactions: [
      loan.entry,
      anEntry(cash, 'in', '100', { debtId: loan.debt.id, personId: ana.id, date: daysAgo(3) }),
      anEntry(cash, 'in', wages, { date: daysAgo(9) }),
      anEntry(cash, 'out', housing, {
        categoryId: rent.id,
        date: daysAgo(8),
        note: `${housing} for the deposit`,
      }),
      anEntry(cash, 'out', '40', { categoryId: food.id, personId: ana.id, date: daysAgo(5) }),
      anEntry(euros, 'out', '30', { categoryId: food.id, date: daysAgo(4) }),
      anEntry(cash, 'out', '80', { categoryId: food.id, date: daysAgo(45) }),
    ],
  });

async function openReports(page, seed = {}) {
  await openApp(page, { ledger: ledgerWith(), premium: true, ...seed });
  await openTab(page, 'Reports');
  await choosePeriod(page, 'Last 30 days');
}

async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations.map(({ id }) => id)).toEqual([]);
}

test('every view gives its figures, and each opens the transactions behind it', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openReports(page);
  await expect(button(page, 'Spending, $400.00, +400% vs before')).toBeVisible();
  await expect(button(page, /^Report in XAU-G, Coins/)).toBeVisible();
  const controls = await page.getByRole('group', { name: 'Report controls' }).boundingBox();
  expect(controls.y + controls.height).toBeLessThanOrEqual(844 / 4);
  const chart = page.getByRole('slider', { name: /^Balance chart\. Starts at \$870\.00/ });
  await chart.click({ position: { x: 14, y: 60 } });
  await expect(button(page, /^Balance, .*\$870\.00$/)).toBeVisible();
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuenow', '1');
  await expectAccessible(page);

  await choose(page, 'Category');
  await expect(
    page.getByRole('img', { name: 'Spending by category chart. Rent 75%, Food 25%.' }),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Food, $100.00, 25% of spending, 2 transactions, +25% vs before').click();
  await expect(figure(page)).toContainText('$100.00');
  await expect(button(page, /^Food, minus/)).toHaveText([/−€30\.00−\$60\.00/, /−\$40\.00/]);
  await expectAccessible(page);
  await back(page);
  await expect(page.getByRole('radio', { name: 'Category' })).toBeChecked();
  await expect(button(page, /^Period,/)).toContainText(rangeText(last30Days(TODAY)));

  await choose(page, 'Person');
  await button(page, /^Ana, \$40\.00, 100% of total/).click();
  await expect(button(page, 'Spent with, $40.00')).toBeVisible();
  await back(page);
  await expect(button(page, 'Ana, Owed to me, $150.00')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Owed to me' }).getByRole('button')).toHaveText([
    /\$250\.00/,
    /\$0\.00/,
    /−\$100\.00/,
    /\$150\.00/,
    /\$150\.00/,
  ]);
  await button(page, 'Overdue to me, $150.00').click();
  await expect(figure(page)).toContainText(/\$150\.00.*2 changes/);
  await back(page);

  await choose(page, 'Wallet');
  await button(page, /^Euros, \$140\.00, €70\.00/).click();
  await expect(page.getByRole('group', { name: 'Statement in EUR' }).getByRole('button')).toHaveText([
    /€100\.00/,
    /€0\.00/,
    /−€30\.00/,
    /€70\.00/,
  ]);
  await button(page, 'Share statement').click();
  await button(page, 'Copy').click();
  await expect(page.getByRole('alert')).toContainText('Copied');
  await expectAccessible(page);
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain('Closing balance: €70.00');
  await expect(page.getByRole('group', { name: 'Preview' })).toHaveText(copied);
  await button(page, 'Close').click();
  await button(page, 'Rate changes, $0.00').click();
  await expect(button(page, 'Euros, $0.00')).toBeVisible();
});

test('periods step, filters combine, and a reversed range is refused', async ({ page }) => {
  await openReports(page);
  await button(page, 'Earlier period').click();
  await expect(button(page, /^Spending, \$80\.00/)).toBeVisible();
  await button(page, 'Later period').click();
  await expect(button(page, 'Later period')).toBeDisabled();

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Cash, USD' }).click();
  await choose(page, 'Categories');
  await page.getByRole('checkbox', { name: 'Food, Spending' }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Spending, $40.00, minus 50% vs before')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Cash', exact: true }).click();
  await expect(button(page, 'Spending, $100.00, +25% vs before')).toBeVisible();

  await choosePeriod(page, 'Custom');
  await page.getByLabel('First day').fill(daysAgo(5));
  await page.getByLabel('Last day').fill(daysAgo(45));
  await button(page, 'Show').click();
  await expect(page.getByText('The last day is before the first day.')).toBeVisible();
  await page.getByLabel('First day').fill(daysAgo(45));
  await page.getByLabel('Last day').fill(daysAgo(5));
  await button(page, 'Show').click();
  await expect(button(page, /^Spending, \$120\.00/)).toBeVisible();
});

test('hidden, reports of different amounts look and read the same, under the finger too', async ({
  browser,
}) => {
  async function tour(amounts) {
    const page = await browser.newPage();
    await openReports(page, { ledger: ledgerWith(amounts), preferences: { hideNumbers: true } });
    const seen = [];
    async function look(sign) {
      await expect(sign).toBeVisible();
      const pixels = await page.screenshot({ animations: 'disabled' });
      seen.push(await page.locator('body').ariaSnapshot(), pixels.toString('base64'));
      await expect(page.locator('body')).not.toContainText(/7,?391|\$|%/);
    }
    await page
      .getByRole('img', { name: 'Chart hidden' })
      .first()
      .dragTo(button(page, /^Net, hidden/).first());
    await page.evaluate(() => getSelection().removeAllRanges());
    await look(button(page, 'Closing balance, hidden'));
    for (const [name, row] of [
      ['Wallet', /^Euros, hidden, hidden of spending/],
      ['Person', /^Ana, Owed/],
      ['Category', /^Rent, hidden/],
    ]) {
      await choose(page, name);
      await look(button(page, row));
    }
    await button(page, /^Rent, hidden/).click();
    await look(page.getByText('••••• for the deposit · Cash', { exact: true }));
    await page.close();
    return seen;
  }
  expect(await tour({ wages: '1', housing: '7391.46' })).toEqual(
    await tour({ wages: '98765', housing: '2' }),
  );
});
